import { type ReactNode, useEffect, useRef } from 'react';
import { AppState, Keyboard, StyleSheet, TextInput } from 'react-native';

import { STRAY_KEY_MS } from './key-timing';
import { deliverScan } from './listeners';

let catcher: TextInput | null = null;

/** Gives the keys back to the catcher, once it is clear that no field is taking the focus. */
export function reclaimKeys(): void {
  setTimeout(() => {
    if (!TextInput.State.currentlyFocusedInput()) catcher?.focus();
  }, 50);
}

/**
 * A phone gives hardware keys only to a focused input, so this unseen one holds the focus whenever no field does.
 * It is never cleared, since clearing would race with the keys of the next scan.
 */
export function KeyCatcher(): ReactNode {
  const input = useRef<TextInput>(null);
  const keys = useRef({ text: '', used: 0, at: 0 });

  useEffect(() => {
    const own = input.current;
    catcher = own;
    reclaimKeys();
    const watches = [
      Keyboard.addListener('keyboardDidHide', reclaimKeys),
      AppState.addEventListener('change', reclaimKeys),
    ];
    return () => {
      watches.forEach((watch) => watch.remove());
      if (catcher === own) catcher = null;
    };
  }, []);

  function finish(): void {
    const { text, used } = keys.current;
    keys.current.used = text.length;
    if (text.slice(used).trim()) deliverScan(text.slice(used));
  }

  function take(text: string): void {
    const now = performance.now();
    const stale = now - keys.current.at > STRAY_KEY_MS;
    keys.current = { text, at: now, used: Math.min(text.length, stale ? keys.current.text.length : keys.current.used) };
    if (/[\t\n]$/.test(text)) finish();
  }

  return (
    <TextInput
      ref={input}
      testID="key-catcher"
      aria-hidden
      caretHidden
      showSoftInputOnFocus={false}
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      submitBehavior="submit"
      onChangeText={take}
      onSubmitEditing={finish}
      onBlur={() => {
        // A closing Tab arrives as a loss of focus, and may have handed the focus to a field.
        const { text, used, at } = keys.current;
        if (text.length === used || performance.now() - at > STRAY_KEY_MS) return reclaimKeys();
        finish();
        input.current?.focus();
      }}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
