import { create } from 'zustand';

import { toast } from '@/components/toast';
import { signalRefusal } from '@/lib/device/haptics';

/**
 * What a focused field does with a handheld scan: `keep` it as its text, `pass-on` to the screen's scanner if
 * there is one, or `never` take it, as a quantity must not.
 */
export type FieldScans = 'keep' | 'pass-on' | 'never';

type Listener = { id: string; rank: number; onCode: (code: string) => void };

/** Everything that wants scans just now. The last one gets them. */
export const useListeners = create<{ listeners: Listener[] }>(() => ({ listeners: [] }));

export function listen(listener: Listener): () => void {
  useListeners.setState(({ listeners }) => ({ listeners: [...listeners, listener].sort((a, b) => a.rank - b.rank) }));
  return () => useListeners.setState(({ listeners }) => ({ listeners: listeners.filter((it) => it !== listener) }));
}

export function isAnyoneListening(): boolean {
  return useListeners.getState().listeners.length > 0;
}

/** Otherwise fast keys are just typing, such as a password manager's. */
export function watchesForScans(scans: FieldScans): boolean {
  return scans !== 'pass-on' || isAnyoneListening();
}

export function deliverScan(code: string): void {
  const listener = useListeners.getState().listeners.at(-1);
  if (listener) return listener.onCode(code);
  signalRefusal();
  toast('There is nothing to scan here, so that scan was not used.', 'warning');
}
