import type { Edit, EditOf, MovementEntry, MovementFacts } from '@/lib/warehouse/entries';
import { TOTE_BIN_ID } from '@/lib/warehouse/founding';
import type { Records } from '@/lib/warehouse/indexes';
import { LIMITS } from '@/lib/warehouse/limits';
import { skuOf } from '@/lib/warehouse/lookups';
import type { Pack, PickSession, SalesOrder, SOLine } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import { figure } from '@/lib/warehouse/wording';
import type { Booking } from './booking';
import {
  newPackOf,
  packAsKnown,
  refuseAsUsed,
  requirePositive,
  wholePackAsKnown,
  withQuantity,
  type Route,
} from './packs';
import { rememberBin } from './products';
import { requireUnfinished, restOrderOf } from './sales-orders';

export function remaining(line: SOLine): number {
  return line.qtyOrdered - line.qtyPicked;
}

export function requirePickable(order: SalesOrder): void {
  requireUnfinished(order);
  if (order.releasedShortReason !== null)
    refuse('order_closed', `${order.number} was released short, so its picking is over.`);
}

function requireNeed(records: Records, line: SOLine, qty: number): void {
  if (qty <= remaining(line)) return;
  const sku = skuOf(records, line.productId);
  const need = remaining(line) > 0 ? `only ${figure(remaining(line))} more` : 'no more';
  refuse('over_pick', `The order needs ${need} of ${sku}.`, 'qty');
}

export function split(booking: Booking, entry: MovementEntry): Route {
  const { id, qty, refId, at } = entry.movement;
  requirePositive(entry);
  const parent = packAsKnown(booking, entry, ['stored']);
  if (qty > parent.qty) refuseAsUsed(parent);
  if (refId === null) refuse('malformed', "A split needs the child pack's id as its refId.");
  booking.insert('packs', {
    ...parent,
    id: refId,
    barcode: newPackOf(booking, entry).barcode,
    qty,
    parentPackId: parent.id,
    createdAt: at,
    lastMovementId: id,
    dispatchId: null,
    position: null,
    positionOf: null,
    qtyBooked: null,
    labelSentAt: null,
  });
  booking.update('packs', parent, { ...withQuantity(parent.qty - qty), qtyBooked: null, lastMovementId: id });
  return { fromBinId: parent.binId, toBinId: parent.binId };
}

export function openSessionOf(records: Records, soId: string, userId: string): PickSession | undefined {
  return records
    .find('pickSessionsByOrder', soId)
    .find((session) => session.userId === userId && session.finishedAt === null);
}

type Counts = Partial<Pick<PickSession, 'scansAccepted' | 'scanErrors' | 'linesCompleted'>>;

/** Adds to the author's open session on the order. The entry that finds none starts one, under its own id. */
function addToSession(booking: Booking, soId: string, { id, userId, at }: Edit | MovementFacts, counts: Counts): void {
  const fresh = {
    id,
    soId,
    userId,
    startedAt: at,
    finishedAt: null,
    lastScanAt: at,
    scanErrors: 0,
    scansAccepted: 0,
    linesCompleted: 0,
  };
  const session = openSessionOf(booking, soId, userId) ?? booking.insert('pickSessions', fresh);
  booking.update('pickSessions', session, {
    lastScanAt: at > session.lastScanAt ? at : session.lastScanAt,
    scansAccepted: session.scansAccepted + (counts.scansAccepted ?? 0),
    scanErrors: session.scanErrors + (counts.scanErrors ?? 0),
    linesCompleted: session.linesCompleted + (counts.linesCompleted ?? 0),
  });
  booking.salesOrders.add(soId);
}

/** Counting moves no goods, so it is never worth a rejection. */
export function countScans(booking: Booking, edit: EditOf<'pickScans'>): void {
  const order = booking.get('salesOrders', edit.soId);
  if (!order) return;
  if (!order.pickStarted) booking.update('salesOrders', order, { pickStarted: true });
  addToSession(booking, order.id, edit, { scansAccepted: edit.accepted, scanErrors: edit.errors });
}

export function pick(booking: Booking, entry: MovementEntry): Route {
  const { movement } = entry;
  if (movement.fromBinId === null) refuse('malformed', 'A pick needs its fromBinId.');
  const pack = wholePackAsKnown(booking, entry, ['stored']);
  const line = booking.need('soLines', movement.refId);
  const order = booking.need('salesOrders', line.soId);
  requirePickable(order);
  if (pack.productId !== line.productId)
    refuse('wrong_product', `That line of ${order.number} is for ${skuOf(booking, line.productId)}.`);
  requireNeed(booking, line, pack.qty);
  if (order.packCount >= LIMITS.packsPerOrder) {
    const most = figure(LIMITS.packsPerOrder);
    refuse(
      'too_many',
      `An order can have at most ${most} packs. An administrator can release it short and order the rest.`,
    );
  }

  booking.update('packs', pack, {
    status: 'picked',
    binId: TOTE_BIN_ID,
    soLineId: line.id,
    lastMovementId: movement.id,
  });
  const earnsCredit = pack.qty === remaining(line) && !line.credited;
  booking.update('soLines', line, { qtyPicked: line.qtyPicked + pack.qty, ...(earnsCredit && { credited: true }) });
  booking.update('salesOrders', order, { packCount: order.packCount + 1, hasPicks: true, pickStarted: true });
  addToSession(booking, order.id, movement, { linesCompleted: Number(earnsCredit) });
  rememberBin(booking, pack);
  return { fromBinId: pack.binId, toBinId: TOTE_BIN_ID };
}

/** Keeps a line and its order in step with a picked pack that is adjusted or put back. */
export function changePicked(booking: Booking, pack: Pack, change: number): void {
  const line = booking.need('soLines', pack.soLineId);
  const order = booking.need('salesOrders', line.soId);
  requireNeed(booking, line, change);
  booking.update('soLines', line, { qtyPicked: line.qtyPicked + change });
  const packCount = order.packCount - Number(pack.qty + change === 0);
  // Picking resumes, unless the shortfall has its own order by now: that would be sent twice.
  const staysReleased = change > 0 || restOrderOf(booking, order) !== undefined;
  booking.update('salesOrders', order, {
    packCount,
    releasedShortReason: staysReleased ? order.releasedShortReason : null,
  });
  booking.salesOrders.add(order.id);
}
