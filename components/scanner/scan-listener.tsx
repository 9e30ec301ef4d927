import { useIsFocused } from 'expo-router';
import { type ReactNode, useContext, useEffect, useEffectEvent, useId } from 'react';

import { OverlayDepth } from '@/components/overlay';

import { KeyCatcher } from './key-catcher';
import { listen, useListeners } from './listeners';

/** Asks for handheld scans while the screen is focused, and says whether it is the one that gets them. */
export function useScanListener(onCode: (code: string) => void, { fallback = false } = {}): boolean {
  const id = useId();
  const focused = useIsFocused();
  const rank = useContext(OverlayDepth) * 2 + (fallback ? 0 : 1);
  const hear = useEffectEvent(onCode);
  useEffect(() => (focused ? listen({ id, rank, onCode: (code) => hear(code) }) : undefined), [focused, id, rank]);
  return useListeners(({ listeners }) => listeners.at(-1)?.id === id);
}

export function ScanListener({ onCode, fallback }: { onCode: (code: string) => void; fallback?: boolean }): ReactNode {
  return useScanListener(onCode, { fallback }) && <KeyCatcher />;
}
