import type { EditOf } from '@/lib/warehouse/entries';
import type { Records } from '@/lib/warehouse/indexes';
import type { SalesOrder, SalesOrderStatus, SOLine } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import { isSalesOrderLive } from '@/lib/warehouse/retention';
import type { Booking } from './booking';
import { followOrder, requireLineCount } from './order-parts';

export function requireUnfinished(order: SalesOrder): void {
  if (order.status === 'cancelled' || order.status === 'dispatched')
    refuse('order_closed', `${order.number} was ${order.status}.`);
}

function statusOf(order: SalesOrder, lines: SOLine[]): SalesOrderStatus {
  if (order.status === 'cancelled') return 'cancelled';
  if (order.dispatchId !== null) return 'dispatched';
  if (order.releasedShortReason !== null || lines.every((line) => line.qtyPicked === line.qtyOrdered)) return 'picked';
  return order.pickStarted ? 'picking' : 'open';
}

export function refreshSalesOrder(booking: Booking, soId: string): void {
  const order = booking.get('salesOrders', soId);
  const lines = booking.find('soLinesByOrder', soId);
  const sessions = booking.find('pickSessionsByOrder', soId);
  if (!order) return;
  requireLineCount(lines.length);
  const status = statusOf(order, lines);
  const finished = !isSalesOrderLive({ ...order, status });
  if (finished || status !== order.status) booking.update('salesOrders', order, { status });
  if (finished || lines.some((line) => line.finished)) followOrder(booking, 'soLines', lines, finished);
  if (status === 'open' || status === 'picking') return;
  for (const session of sessions) {
    if (session.finishedAt === null) booking.update('pickSessions', session, { finishedAt: session.lastScanAt });
  }
}

function orderForAdmin(booking: Booking, soId: string): SalesOrder {
  booking.requireAdmin('release, cancel or reopen an order');
  booking.salesOrders.add(soId);
  return booking.need('salesOrders', soId);
}

/** Packs already picked stay in the tote until someone scans them back into a bin. */
export function cancelSalesOrder(booking: Booking, edit: EditOf<'cancelSalesOrder'>): void {
  const order = orderForAdmin(booking, edit.soId);
  requireUnfinished(order);
  booking.update('salesOrders', order, { status: 'cancelled' });
}

export function releaseShort(booking: Booking, edit: EditOf<'releaseShort'>): void {
  const order = orderForAdmin(booking, edit.soId);
  requireUnfinished(order);
  if (order.status === 'picked') refuse('invalid', `${order.number} is already ready to dispatch.`);
  if (order.packCount === 0) refuse('invalid', `Nothing is picked for ${order.number}. Cancel it instead.`);
  booking.update('salesOrders', order, { releasedShortReason: edit.reason });
}

/** The order for what this one could not send, unless that was cancelled or deleted since. */
export function restOrderOf(records: Records, order: SalesOrder): SalesOrder | undefined {
  const rest = order.restOrderId === null ? undefined : records.get('salesOrders', order.restOrderId);
  return rest?.status === 'cancelled' ? undefined : rest;
}

function requireNoRestOrder(booking: Booking, order: SalesOrder): void {
  const rest = restOrderOf(booking, order);
  if (rest) refuse('in_use', `The rest of ${order.number} is already on ${rest.number}. Cancel that order first.`);
}

export function orderRest(booking: Booking, edit: EditOf<'orderRest'>): void {
  const order = orderForAdmin(booking, edit.soId);
  if (order.releasedShortReason === null) refuse('invalid', `${order.number} was not released short.`);
  requireNoRestOrder(booking, order);
  booking.update('salesOrders', order, { restOrderId: booking.need('salesOrders', edit.restOrderId).id });
}

/** Takes back a short release or a cancellation. */
export function resumePicking(booking: Booking, edit: EditOf<'resumePicking'>): void {
  const order = orderForAdmin(booking, edit.soId);
  if (order.status !== 'cancelled') requireUnfinished(order);
  requireNoRestOrder(booking, order);
  booking.update('salesOrders', order, { status: 'open', releasedShortReason: null, restOrderId: null });
}
