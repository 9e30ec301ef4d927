import type { Holdings } from '@/lib/warehouse/indexes';
import { poLinesOf, soLinesOf } from '@/lib/warehouse/lookups';
import type { POLine, PurchaseOrder, SalesOrder, SOLine } from '@/lib/warehouse/records';
import { PURCHASE_ORDER_STATUSES, SALES_ORDER_STATUSES, type Shown } from '@/lib/warehouse/statuses';

export type OrderTable = 'purchaseOrders' | 'salesOrders';
export type Order = PurchaseOrder | SalesOrder;
export type LineOf<T extends OrderTable> = T extends 'purchaseOrders' ? POLine : SOLine;

export function partyOf(order: Order): string {
  return 'supplier' in order ? order.supplier : order.customer;
}

export function linesOf(records: Holdings, order: Order): (POLine | SOLine)[] {
  return 'supplier' in order ? poLinesOf(records, order.id) : soLinesOf(records, order.id);
}

export function badgesOf(records: Holdings, order: Order): Shown[] {
  const status = 'supplier' in order ? PURCHASE_ORDER_STATUSES[order.status] : SALES_ORDER_STATUSES[order.status];
  const rejected = records.count('openRejectionsByOrder', order.id) > 0;
  return rejected ? [{ label: 'Needs attention', tone: 'danger' }, status] : [status];
}

/** The rules let nobody change the lines of these. */
export function isLocked(order: Order | undefined): boolean {
  return order?.status === 'cancelled' || order?.status === 'dispatched';
}
