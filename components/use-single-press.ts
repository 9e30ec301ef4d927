import { useRef, useState } from 'react';

import { messageOf, toast } from './toast';

/** The second half of a double tap can land after a quick save has already finished. */
export const DOUBLE_TAP_MS = 350;

/** Runs an async `action` once however often it is tapped, and shows its failure rather than losing it. */
export function useSinglePress(action: () => unknown): { press: () => void; running: boolean } {
  'use memo';
  const held = useRef(false);
  const [running, setRunning] = useState(false);

  function hold(value: boolean): void {
    held.current = value;
    setRunning(value);
  }

  function press(): void {
    if (held.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    hold(true);
    void Promise.all([
      result.catch((error: unknown) => toast(messageOf(error), 'danger')),
      new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS)),
    ]).then(() => hold(false));
  }

  return { press, running };
}
