import type { Entry } from '@/lib/warehouse/entries';
import type { RefusalCode } from '@/lib/warehouse/refusal';

/** An action as the journal keeps it. A `warehouse` is the `warehouseId.epoch` that the server names itself by. */
export interface QueuedAction {
  /** Its place in this device's order of work. */
  number: number;
  id: string;
  warehouse: string;
  userId: string;
  displayName: string;
  entries: Entry[];
  answer?: { verdict: 'applied' | RefusalCode; warehouse: string; at: number };
}

/** True across a restore, which changes only the epoch. */
export function isSameWarehouse(one: string, other: string): boolean {
  return one.split('.')[0] === other.split('.')[0];
}

/** An answer from before a restore no longer counts. */
export function isAcknowledged(action: QueuedAction, warehouse: string | null): boolean {
  return action.answer?.warehouse === warehouse;
}
