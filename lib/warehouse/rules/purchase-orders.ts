import type { EditOf } from '@/lib/warehouse/entries';
import type { POLine, PurchaseOrder, PurchaseOrderStatus } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import { isPurchaseOrderLive } from '@/lib/warehouse/retention';
import type { Booking } from './booking';
import { followOrder, requireLineCount } from './order-parts';

function statusOf(order: PurchaseOrder, lines: POLine[]): PurchaseOrderStatus {
  if (order.status === 'cancelled') return 'cancelled';
  if (order.closedShortReason !== null || lines.every((line) => line.qtyReceived >= line.qtyOrdered)) return 'closed';
  return lines.some((line) => line.qtyReceived > 0) ? 'partial' : 'open';
}

export function refreshPurchaseOrder(booking: Booking, poId: string): void {
  const order = booking.get('purchaseOrders', poId);
  const lines = booking.find('poLinesByOrder', poId);
  if (!order) return;
  requireLineCount(lines.length);
  const status = statusOf(order, lines);
  const finished = !isPurchaseOrderLive({ ...order, status });
  if (finished || status !== order.status) booking.update('purchaseOrders', order, { status });
  if (!finished && !lines.some((line) => line.finished)) return;
  followOrder(booking, 'poLines', lines, finished);
  followOrder(booking, 'receipts', booking.find('receiptsByOrder', poId), finished);
}

function change(booking: Booking, order: PurchaseOrder, patch: Partial<PurchaseOrder>): void {
  booking.requireAdmin('close, cancel or reopen an order');
  booking.update('purchaseOrders', order, patch);
  booking.purchaseOrders.add(order.id);
}

function liveOrder(booking: Booking, poId: string): PurchaseOrder {
  const order = booking.need('purchaseOrders', poId);
  return isPurchaseOrderLive(order) ? order : refuse('order_closed', `${order.number} is already ${order.status}.`);
}

export function closeShort(booking: Booking, edit: EditOf<'closeShort'>): void {
  change(booking, liveOrder(booking, edit.poId), { closedShortReason: edit.reason });
}

export function cancelPurchaseOrder(booking: Booking, edit: EditOf<'cancelPurchaseOrder'>): void {
  change(booking, liveOrder(booking, edit.poId), { status: 'cancelled' });
}

export function reopenPurchaseOrder(booking: Booking, edit: EditOf<'reopenPurchaseOrder'>): void {
  change(booking, booking.need('purchaseOrders', edit.poId), { status: 'open', closedShortReason: null });
}
