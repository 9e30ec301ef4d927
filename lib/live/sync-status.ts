import type { SyncStatus } from '@/lib/sync/status';
import { useShallow } from 'zustand/react/shallow';
import { useLive } from './running-device';

export type { SyncStatus };

export function useSyncStatus(): SyncStatus {
  return useLive(useShallow((state) => state.status));
}

export function syncNow(): void {
  useLive.getState().device?.syncNow();
}
