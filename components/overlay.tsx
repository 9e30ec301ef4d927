import { type Context, createContext, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, StyleSheet, type ViewStyle, VirtualizedList } from 'react-native';

import { colors } from '@/lib/theme';

import { OverlayWindow } from './overlay-window';

/** A list in an overlay takes itself for part of the list that opened it, and would not scroll. */
const EnclosingList = VirtualizedList.contextType as Context<null>;

/** How many overlays enclose a part. Scans go to the deepest one. */
export const OverlayDepth = createContext(0);

type Props = { label: string; onClose: () => void; style: ViewStyle; children: ReactNode };

/** The dimmed layer beneath a sheet, dialog or drawer. A tap on it, Back or Escape closes it. */
export function Overlay({ label, onClose, style, children }: Props): ReactNode {
  const depth = useContext(OverlayDepth);
  return (
    <OverlayWindow label={label} onClose={onClose}>
      {/* A browser focuses the first thing that it can. Were that Close, a stray Enter would press it. */}
      <KeyboardAvoidingView
        behavior="padding"
        tabIndex={Platform.OS === 'web' ? -1 : undefined}
        style={[styles.layer, style]}
      >
        <OverlayDepth value={depth + 1}>
          <EnclosingList value={null}>{children}</EnclosingList>
        </OverlayDepth>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      </KeyboardAvoidingView>
    </OverlayWindow>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  scrim: { position: 'absolute', inset: 0, zIndex: -1, backgroundColor: colors.scrim },
});
