import { RECEIVING_BIN_ID } from '@/lib/warehouse/founding';
import { LISTED, type Holdings } from '@/lib/warehouse/indexes';
import type { Rejection, SalesOrder, User } from '@/lib/warehouse/records';
import { openRejectionsInOrder } from '@/lib/warehouse/rules/settling';

export interface OpenTasks {
  /** Purchase orders that wait for goods. */
  receive: number;
  /** Packs in RECEIVING, and those of cancelled orders that have to go back. */
  putAway: number;
  pick: number;
  dispatch: number;
  labels: number;
  attention: number;
}

/** An admin sees every rejected action, and staff their own. Oldest first. */
export function needingAttention(records: Holdings, user: User): Rejection[] {
  return openRejectionsInOrder(records).filter((rejection) => user.role === 'admin' || rejection.userId === user.id);
}

export function cancelledWithPacks(records: Holdings): SalesOrder[] {
  return records.find('cancelledOrdersWithPacks', LISTED);
}

export function openTasks(records: Holdings, user: User): OpenTasks {
  const toPutBack = cancelledWithPacks(records).reduce((packs, order) => packs + order.packCount, 0);
  return {
    receive: records.count('purchaseOrdersByStatus', 'open') + records.count('purchaseOrdersByStatus', 'partial'),
    putAway: records.count('packsByBin', RECEIVING_BIN_ID) + toPutBack,
    pick: records.count('salesOrdersByStatus', 'open') + records.count('salesOrdersByStatus', 'picking'),
    dispatch: records.count('salesOrdersByStatus', 'picked'),
    labels: records.count('packsToLabel', LISTED),
    attention: needingAttention(records, user).length,
  };
}
