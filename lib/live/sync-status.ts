import type { SyncStatus } from '@/lib/sync/status';
import { useShallow } from 'zustand/react/shallow';
import { useLive, type LiveState } from './running-device';
import { useWhileInSight } from './use-while-in-sight';

export type { SyncStatus };

export function useSyncStatus(): SyncStatus {
  const statusOf = useShallow((state: LiveState) => state.status);
  return useWhileInSight(() => statusOf(useLive.getState()));
}

export function syncNow(): void {
  useLive.getState().device?.syncNow();
}
