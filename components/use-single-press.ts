import { useRef, useState } from 'react';

import { messageOf, toast } from './toast';

/** The second half of a double tap can land after a quick save has already finished. */
const DOUBLE_TAP_MS = 400;

/** Runs an async `action` once however often it is tapped, and shows its failure rather than losing it. */
export function useSinglePress(action: () => unknown): { press: () => void; running: boolean } {
  const lock = useRef({ held: false, since: -Infinity });
  const [running, setRunning] = useState(false);

  function press(): void {
    const now = performance.now();
    if (lock.current.held || now - lock.current.since < DOUBLE_TAP_MS) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    lock.current = { held: true, since: now };
    setRunning(true);
    result
      .catch((error: unknown) => toast(messageOf(error), 'danger'))
      .finally(() => {
        lock.current.held = false;
        setRunning(false);
      });
  }

  return { press, running };
}
