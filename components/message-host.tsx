import type { ReactNode } from 'react';

import { DialogHost } from './confirm';
import { createUseIsNewest } from './newest';
import { ToastHost } from './toast';

const useIsNewest = createUseIsNewest();

/**
 * Shows toasts and dialogs. The app has one host and each sheet another, and the newest speaks: nothing drawn
 * beneath a sheet can be seen.
 */
export function MessageHost(): ReactNode {
  if (!useIsNewest()) return null;
  return (
    <>
      <ToastHost />
      <DialogHost />
    </>
  );
}
