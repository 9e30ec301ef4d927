import { type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { OverlayWindowProps } from './overlay-window';

/**
 * No Modal: iOS drops one that opens while another closes, and of two that close together it leaves the outer one
 * behind, unseen, where it takes every touch. This is a plain view on the window, so it also covers the share sheet.
 */
export function OverlayWindow({ label, onClose, children }: OverlayWindowProps): ReactNode {
  // A field beneath would keep its keyboard open over this.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View
        aria-label={label}
        onAccessibilityEscape={onClose}
        // Touches bubble through React's tree, up to the card that opened this.
        onStartShouldSetResponder={() => true}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}
