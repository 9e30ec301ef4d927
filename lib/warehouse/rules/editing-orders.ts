import type { Records } from '@/lib/warehouse/indexes';
import { skuOf } from '@/lib/warehouse/lookups';
import type { POLine, PurchaseOrder, SalesOrder, SOLine } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import { figure } from '@/lib/warehouse/wording';
import type { Booking } from './booking';
import type { Keeping } from './editing';
import { requireActiveProduct } from './products';
import { requireUnfinished } from './sales-orders';
import { requireUnique } from './unique';

/** Why that user cannot delete the order, or null: it has to be their own, with no receipts or picks. */
export function deletionObstacle(records: Records, order: PurchaseOrder | SalesOrder, userId: string): string | null {
  if ('customer' in order ? order.hasPicks : hasReceipts(records, order.id)) {
    return `${order.number} has ${'customer' in order ? 'picks' : 'receipts'}, so it can only be cancelled.`;
  }
  return order.createdBy === userId ? null : `Only its author can delete ${order.number}. Cancel it instead.`;
}

function hasReceipts(records: Records, poId: string): boolean {
  return (
    records.find('receiptsByOrder', poId).length > 0 ||
    records.find('poLinesByOrder', poId).some((line) => line.qtyReceived > 0)
  );
}

function requireOwnDraft(booking: Booking, order: PurchaseOrder | SalesOrder): void {
  const obstacle = deletionObstacle(booking, order, booking.author.id);
  if (obstacle) refuse('in_use', obstacle);
}

function isOnReceipt(records: Records, line: POLine): boolean {
  const receipts = records.find('receiptsByOrder', line.poId);
  return line.qtyReceived > 0 || receipts.some(({ lines }) => lines.some(({ poLineId }) => poLineId === line.id));
}

function refuseChangeOfLine(records: Records, line: POLine | SOLine): never {
  const activity = 'poId' in line ? 'receipts' : 'picks';
  return refuse(
    'in_use',
    `The line for ${skuOf(records, line.productId)} has ${activity}, so it keeps its product and cannot be removed.`,
    'lines',
  );
}

function requireSoundLine<Line extends POLine | SOLine>(booking: Booking, line: Line, before: Line | null): void {
  if (line.productId !== before?.productId) requireActiveProduct(booking.need('products', line.productId));
  if (!before) return;
  const [done, verb] = 'poId' in line ? [line.qtyReceived, 'received'] : [line.qtyPicked, 'picked'];
  if (line.qtyOrdered < before.qtyOrdered && line.qtyOrdered < done) {
    refuse(
      'in_use',
      `${figure(done)} of ${skuOf(booking, line.productId)} are ${verb}, so the line cannot go below that.`,
      'lines',
    );
  }
}

function requireSameOrder(orderId: string, orderIdBefore: string | undefined): void {
  if (orderIdBefore !== undefined && orderId !== orderIdBefore)
    refuse('invalid', 'A line cannot move to another order.');
}

const purchaseOrders: Keeping<'purchaseOrders'> = {
  fresh: ({ userId, at }) => ({ status: 'open', closedShortReason: null, createdBy: userId, createdAt: at }),
  saved(booking, order) {
    requireUnique(
      booking,
      'purchaseOrderByNumber',
      order,
      'number',
      `Another purchase order has the number ${order.number}.`,
    );
    booking.purchaseOrders.add(order.id);
  },
  deleting(booking, order) {
    requireOwnDraft(booking, order);
    for (const { id } of booking.find('poLinesByOrder', order.id)) booking.set('poLines', id, null);
  },
};

function touchPurchaseOrder(booking: Booking, poId: string): void {
  const order = booking.need('purchaseOrders', poId);
  if (order.status === 'cancelled') refuse('order_closed', `${order.number} was cancelled. Reopen it first.`);
  booking.purchaseOrders.add(poId);
}

const poLines: Keeping<'poLines'> = {
  fresh: () => ({ qtyReceived: 0, finished: false }),
  saved(booking, line, before) {
    requireSameOrder(line.poId, before?.poId);
    touchPurchaseOrder(booking, line.poId);
    if (before && line.productId !== before.productId && isOnReceipt(booking, line))
      refuseChangeOfLine(booking, before);
    requireSoundLine(booking, line, before);
  },
  deleting(booking, line) {
    touchPurchaseOrder(booking, line.poId);
    if (isOnReceipt(booking, line)) refuseChangeOfLine(booking, line);
  },
};

const salesOrders: Keeping<'salesOrders'> = {
  fresh: ({ userId, at }) => ({
    status: 'open',
    packCount: 0,
    hasPicks: false,
    pickStarted: false,
    releasedShortReason: null,
    restOrderId: null,
    dispatchId: null,
    createdBy: userId,
    createdAt: at,
  }),
  saved(booking, order) {
    requireUnique(
      booking,
      'salesOrderByNumber',
      order,
      'number',
      `Another sales order has the number ${order.number}.`,
    );
    booking.salesOrders.add(order.id);
  },
  deleting(booking, order) {
    requireOwnDraft(booking, order);
    for (const { id } of booking.find('soLinesByOrder', order.id)) booking.set('soLines', id, null);
    for (const { id } of booking.find('pickSessionsByOrder', order.id)) booking.set('pickSessions', id, null);
  },
};

function touchSalesOrder(booking: Booking, soId: string): void {
  requireUnfinished(booking.need('salesOrders', soId));
  booking.salesOrders.add(soId);
}

const soLines: Keeping<'soLines'> = {
  fresh: () => ({ qtyPicked: 0, finished: false }),
  saved(booking, line, before) {
    requireSameOrder(line.soId, before?.soId);
    touchSalesOrder(booking, line.soId);
    if (before && line.productId !== before.productId && line.qtyPicked > 0) refuseChangeOfLine(booking, before);
    requireSoundLine(booking, line, before);
  },
  deleting(booking, line) {
    touchSalesOrder(booking, line.soId);
    if (line.qtyPicked > 0) refuseChangeOfLine(booking, line);
  },
};

export const ORDERS = { purchaseOrders, poLines, salesOrders, soLines };
