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

export const NEEDS_ATTENTION: Shown = { label: 'Needs attention', tone: 'danger' };

/** True while the order has rejected actions that nobody has settled. */
export function needsAttention(records: Holdings, orderId: string): boolean {
  return records.count('openRejectionsByOrder', orderId) > 0;
}

export function badgesOf(records: Holdings, order: Order): Shown[] {
  const status = 'supplier' in order ? PURCHASE_ORDER_STATUSES[order.status] : SALES_ORDER_STATUSES[order.status];
  return needsAttention(records, order.id) ? [NEEDS_ATTENTION, status] : [status];
}

/** The rules let nobody change the lines of these. */
export function isLocked(order: Order | undefined): boolean {
  return order?.status === 'cancelled' || order?.status === 'dispatched';
}

export function isOnTheFloor(
  order: SalesOrder | undefined,
): order is SalesOrder & { status: 'open' | 'picking' | 'picked' } {
  return order !== undefined && !isLocked(order);
}

export function canCancel(order: Order): boolean {
  return !isLocked(order) && order.status !== 'closed';
}

export function canReleaseShort(order: SalesOrder): boolean {
  return order.status === 'picking' && order.packCount > 0;
}
