import type { QueuedAction } from '@/lib/store/queued-action';
import type { User } from '@/lib/warehouse/records';

export interface SyncStatus {
  online: boolean;
  /** Actions that the server has not acknowledged. */
  pending: number;
  label: 'Synced' | 'Offline' | `Pending ${number}`;
  /** What is going wrong, fit to show. */
  problem: string | null;
}

export function syncStatus(online: boolean, pending: number, problem: string | null): SyncStatus {
  return { online, pending, label: pending > 0 ? `Pending ${pending}` : online ? 'Synced' : 'Offline', problem };
}

export const CRAMPED =
  'This device has no room to keep the warehouse’s records. Scans are saved, but after a restart it needs a connection.';

export interface SessionState {
  phase: 'opening' | 'needs-server' | 'signed-out' | 'first-sync' | 'ready' | 'failed';
  user: User | null;
  /** Why the user was signed out. */
  notice: string | null;
  /** Why the app could not open, or why the first sync is held up. */
  problem: string | null;
  serverUrl: string | null;
  /** Records received so far in the first sync. */
  progress: number;
}

export interface StrandedQueue {
  userId: string;
  displayName: string;
  count: number;
}

export function strandedQueues(actions: QueuedAction[]): StrandedQueue[] {
  const queues = new Map<string, StrandedQueue>();
  for (const { userId, displayName } of actions) {
    queues.set(userId, { userId, displayName, count: (queues.get(userId)?.count ?? 0) + 1 });
  }
  return Array.from(queues.values());
}
