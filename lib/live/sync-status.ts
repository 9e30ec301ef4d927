import type { SyncStatus } from '@/lib/sync/status';
import type { Refusal } from '@/lib/warehouse/refusal';
import { useShallow } from 'zustand/react/shallow';
import { rejections, useLive } from './running-device';

export type { SyncStatus };

export function useSyncStatus(): SyncStatus {
  return useLive(useShallow((state) => state.status));
}

export function syncNow(): void {
  useLive.getState().device?.syncNow();
}

/** Hears each time the server refuses one of the signed-in user's own actions. Returns what stops it. */
export function onRejected(listener: (rejection: Refusal) => void): () => void {
  return rejections.listen(listener);
}
