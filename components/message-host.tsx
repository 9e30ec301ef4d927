import { type ReactNode, useEffect, useId } from 'react';
import { create } from 'zustand';

import { DialogHost } from './confirm';
import { ToastHost } from './toast';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Shows toasts and dialogs. The app has one host and each sheet another, and the newest speaks: nothing drawn
 * beneath a sheet can be seen, and iOS presents a second modal only from within the first.
 */
export function MessageHost(): ReactNode {
  const id = useId();
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  if (!useHosts(({ ids }) => ids.at(-1) === id)) return null;
  return (
    <>
      <ToastHost />
      <DialogHost />
    </>
  );
}
