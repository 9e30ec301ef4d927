import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { radii, shadows, sizes, space } from '@/lib/theme';
import type { Tone } from '@/lib/warehouse/statuses';

import { Notice } from './notice';

type Toast = { message: string; tone: Tone };

const useToast = create<{ shown: Toast | null }>(() => ({ shown: null }));

/** A few words over whatever screen comes next. A refusal stays twice as long. */
export function toast(message: string, tone: Tone = 'success'): void {
  useToast.setState({ shown: { message, tone } });
}

export function clearToast(): void {
  useToast.setState({ shown: null });
}

export function messageOf(error: unknown): string {
  return error instanceof Error && error.message ? error.message : 'Something went wrong. Try again.';
}

export function ToastHost(): ReactNode {
  const shown = useToast((state) => state.shown);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(clearToast, shown.tone === 'danger' ? 8000 : 4000);
    return () => clearTimeout(timer);
  }, [shown]);
  if (!shown) return null;
  return (
    <View style={[styles.place, { bottom: bottom + sizes.bar + space.xl }]}>
      <View style={styles.toast}>
        <Notice {...shown} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.gutter, right: space.gutter, alignItems: 'center', pointerEvents: 'none' },
  toast: { width: '100%', maxWidth: sizes.dialog, borderRadius: radii.field, ...shadows.strong },
});
