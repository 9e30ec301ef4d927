import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

import { createUseIsNewest } from './newest';

const useIsOnTop = createUseIsNewest();

export type OverlayWindowProps = { label: string; onClose: () => void; children: ReactNode };

/** Lifts its content above the whole app. */
export function OverlayWindow({ label, onClose, children }: OverlayWindowProps): ReactNode {
  const covered = !useIsOnTop();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && covered}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
