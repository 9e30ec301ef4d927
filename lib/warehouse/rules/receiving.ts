import type { EditOf, MovementEntry } from '@/lib/warehouse/entries';
import { RECEIVING_BIN_ID } from '@/lib/warehouse/founding';
import type { Records } from '@/lib/warehouse/indexes';
import { LIMITS } from '@/lib/warehouse/limits';
import { skuOf } from '@/lib/warehouse/lookups';
import type { Pack, POLine, PurchaseOrder, ReceiptLine } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import { figure } from '@/lib/warehouse/wording';
import type { Booking } from './booking';
import { newPackOf, requirePositive, type Route } from './packs';
import { requireActiveProduct } from './products';
import { requireStorageBin } from './storing';

export function outstanding(line: POLine): number {
  return Math.max(0, line.qtyOrdered - line.qtyReceived);
}

/** The most that can still be booked on the line. An admin may allow a tenth more than was ordered. */
export function receivable(order: PurchaseOrder, line: POLine): number {
  const allowance = order.allowOverReceipt ? Math.floor(line.qtyOrdered / 10) : 0;
  return Math.max(0, line.qtyOrdered + allowance - line.qtyReceived);
}

export function requireRoom(records: Records, order: PurchaseOrder, line: POLine, qty: number): void {
  const most = receivable(order, line);
  if (qty <= most) return;
  const sku = skuOf(records, line.productId);
  const limit = most > 0 ? `At most ${figure(most)} more of ${sku}` : `No more of ${sku}`;
  const remedy = order.allowOverReceipt ? 'raise the line' : 'allow over-receipt or raise the line';
  refuse('over_receipt', `${limit} can be received on ${order.number}. An administrator can ${remedy}.`, 'qty');
}

/** An order that closed by itself still takes an allowed over-receipt. */
export function takesDeliveries(order: PurchaseOrder): boolean {
  return order.status !== 'cancelled' && order.closedShortReason === null;
}

function orderForDelivery(booking: Booking, poId: string): PurchaseOrder {
  const order = booking.need('purchaseOrders', poId);
  if (!takesDeliveries(order)) {
    const state = order.status === 'cancelled' ? 'cancelled' : 'closed short';
    refuse('order_closed', `${order.number} was ${state}. An administrator can reopen it.`);
  }
  booking.purchaseOrders.add(poId);
  return order;
}

export function requirePackLimit(packs: number): void {
  if (packs <= LIMITS.packsPerReceipt) return;
  const most = figure(LIMITS.packsPerReceipt);
  refuse('too_many', `That makes ${figure(packs)} packs, and one receipt can have at most ${most}.`, 'packSize');
}

/** A receipt's lines are the totals of the receive Movements that follow it, and of what was refused. */
function receiptLines(booking: Booking, edit: EditOf<'receipt'>): ReceiptLine[] {
  const lines = new Map<string, ReceiptLine>();
  const lineFor = (poLineId: string | null, productId: string): ReceiptLine => {
    const key = poLineId ?? productId;
    const line = lines.get(key) ?? {
      poLineId,
      productId,
      qty: 0,
      packs: 0,
      qtyUndone: 0,
      qtyRefused: 0,
      refusedReason: null,
    };
    lines.set(key, line);
    return line;
  };
  for (const entry of booking.entries) {
    if (!('movement' in entry) || entry.movement.type !== 'receive' || entry.movement.refId !== edit.receiptId)
      continue;
    const line = lineFor(entry.pack?.poLineId ?? null, entry.movement.productId);
    line.qty += entry.movement.qty;
    line.packs += 1;
  }
  for (const { poLineId, qty, reason } of edit.refused) {
    const line = lineFor(poLineId, booking.need('poLines', poLineId).productId);
    line.qtyRefused += qty;
    line.refusedReason = reason;
  }
  return Array.from(lines.values());
}

export function bookReceipt(booking: Booking, edit: EditOf<'receipt'>): void {
  const { receiptId: id, poId, deliveryNote, userId, at } = edit;
  const lines = receiptLines(booking, edit);
  booking.insert('receipts', { id, poId, deliveryNote, lines, userId, at, finished: poId === null });
  if (lines.length === 0) refuse('invalid', 'Choose at least one line to receive.');
  requirePackLimit(lines.reduce((packs, line) => packs + line.packs, 0));

  const order = poId === null ? null : orderForDelivery(booking, poId);
  const packSizes = new Map(edit.packSizes.map(({ poLineId, packSize }) => [poLineId, packSize]));
  for (const { poLineId, qty } of lines) {
    if (poLineId === null && order === null) continue;
    const line = booking.need('poLines', poLineId);
    if (line.poId !== order?.id) refuse('invalid', 'A line of this receipt belongs to another order.');
    // Checked on the total too, so that the refusal gives the most for the whole delivery.
    requireRoom(booking, order, line, qty);
    const product = booking.need('products', line.productId);
    const packSize = packSizes.get(line.id) ?? product.packSize;
    if (packSize !== product.packSize) booking.update('products', product, { packSize });
  }
}

type Arrival = Pick<Pack, 'status' | 'binId' | 'poLineId' | 'poNumber'>;

function arriveOnOrder(booking: Booking, { movement }: MovementEntry, poLineId: string): Arrival {
  const line = booking.need('poLines', poLineId);
  const order = orderForDelivery(booking, line.poId);
  if (movement.productId !== line.productId)
    refuse('wrong_product', `That line of ${order.number} is for ${skuOf(booking, line.productId)}.`);
  requireRoom(booking, order, line, movement.qty);
  booking.update('poLines', line, { qtyReceived: line.qtyReceived + movement.qty });
  return { status: 'received', binId: RECEIVING_BIN_ID, poLineId, poNumber: order.number };
}

function arriveAsOpeningStock(booking: Booking, { movement }: MovementEntry): Arrival {
  booking.requireAdmin('book stock without a purchase order');
  requireActiveProduct(booking.need('products', movement.productId));
  const bin = booking.need('bins', movement.toBinId);
  requireStorageBin(bin);
  return { status: 'stored', binId: bin.id, poLineId: null, poNumber: null };
}

export function receive(booking: Booking, entry: MovementEntry): Route {
  const { id, packId, productId, qty, refId, at } = entry.movement;
  requirePositive(entry);
  if (refId !== null && refId !== booking.receipt?.receiptId)
    refuse('malformed', 'A receive and its receipt must be one action.');
  const { barcode, poLineId, lot, expiry, position, positionOf } = newPackOf(booking, entry);
  const arrival = poLineId ? arriveOnOrder(booking, entry, poLineId) : arriveAsOpeningStock(booking, entry);
  booking.insert('packs', {
    id: packId,
    barcode,
    productId,
    qty,
    ...arrival,
    parentPackId: null,
    soLineId: null,
    createdAt: at,
    receivedAt: at,
    lastMovementId: id,
    lot: lot ?? null,
    expiry: expiry ?? null,
    receiptId: refId,
    dispatchId: null,
    position: position ?? null,
    positionOf: positionOf ?? null,
    qtyBooked: qty,
    voided: false,
    labelSentAt: null,
  });
  return { fromBinId: null, toBinId: arrival.binId };
}

/** Why the pack's receipt cannot be undone, or null if it can. */
export function undoObstacle(pack: Pack): string | null {
  if (pack.voided) return `${pack.barcode} is already undone.`;
  if (pack.status === 'picked' || pack.status === 'dispatched') return `${pack.barcode} was ${pack.status}.`;
  if (pack.qtyBooked === null) return `${pack.barcode} was split or shipped.`;
  if (pack.qty !== pack.qtyBooked) return `${pack.barcode} was adjusted since it was received.`;
  return null;
}

/** The side of an adjustment that takes a pack off its receipt and its order line. */
export function unreceive(booking: Booking, pack: Pack, { movement }: MovementEntry): void {
  const obstacle = undoObstacle(pack);
  if (obstacle) refuse('in_use', `${obstacle} Its receipt cannot be undone.`);
  if (movement.refId !== pack.receiptId || movement.qty !== -pack.qty)
    refuse('invalid', 'An undo takes the whole pack off its own receipt.');

  // A device may have dropped an old receipt of opening stock. The server has them all.
  const receipt = movement.refId === null ? undefined : booking.get('receipts', movement.refId);
  const isItsLine = (line: ReceiptLine): boolean =>
    line.poLineId === pack.poLineId && line.productId === pack.productId;
  if (receipt) {
    const lines = receipt.lines.map((line) =>
      isItsLine(line) ? { ...line, qtyUndone: line.qtyUndone + pack.qty } : line,
    );
    booking.update('receipts', receipt, { lines });
  }
  if (pack.poLineId === null) return;
  const line = booking.need('poLines', pack.poLineId);
  booking.update('poLines', line, { qtyReceived: line.qtyReceived - pack.qty });
  booking.update('purchaseOrders', booking.need('purchaseOrders', line.poId), { closedShortReason: null });
  booking.purchaseOrders.add(line.poId);
}
