import { useRef } from 'react';
import type { TextInputProps } from 'react-native';

import { reclaimKeys } from './key-catcher';
import { BURST_GAP_MS, isScannerSpeed } from './key-timing';
import { deliverScan, type FieldScans, watchesForScans } from './listeners';

type Contents = { text: string; start: number; end: number };

/** Props for a text input that takes a handheld scanner's burst back out of its text, and passes it on. */
export function useFieldScans(scans: FieldScans, input: TextInputProps & { value: string }): TextInputProps {
  const now = useRef<Contents>({ text: input.value, start: input.value.length, end: input.value.length });
  const burst = useRef({ before: now.current, began: 0, last: -Infinity });

  // A first key that replaces a selected, identical digit changes only the selection, so that counts as a key too.
  function note(change: Partial<Contents>): void {
    const at = performance.now();
    if (at - burst.current.last > BURST_GAP_MS) {
      now.current = { ...now.current, text: input.value };
      burst.current = { before: now.current, began: at, last: at };
    }
    burst.current.last = at;
    now.current = { ...now.current, ...change };
  }

  function endedScan(): boolean {
    const { before, began, last } = burst.current;
    const { text } = now.current;
    const at = performance.now();
    burst.current.last = -Infinity;
    const code = text.slice(before.start, text.length - before.text.slice(before.end).length);
    if (at - last > BURST_GAP_MS || text === before.text || !isScannerSpeed(code.length, at - began)) return false;
    if (!watchesForScans(scans)) return false;
    const passedOn = scans !== 'keep';
    input.onChangeText?.(passedOn ? before.text : code);
    if (passedOn) deliverScan(code);
    return true;
  }

  return {
    onChangeText(text) {
      note({ text });
      input.onChangeText?.(text);
    },
    onSelectionChange: ({ nativeEvent }) => note(nativeEvent.selection),
    onSubmitEditing(event) {
      if (!endedScan()) input.onSubmitEditing?.(event);
    },
    onBlur(event) {
      // A closing Tab arrives as a loss of focus.
      endedScan();
      reclaimKeys();
      input.onBlur?.(event);
    },
  };
}
