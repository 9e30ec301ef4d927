import { editIn, type EditEntry, type EditOf, type MovementEntry, type Note } from '@/lib/warehouse/entries';
import type { Records } from '@/lib/warehouse/indexes';
import { LIMITS } from '@/lib/warehouse/limits';
import type { Pack, Rejection, SalesOrder } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import { counted } from '@/lib/warehouse/wording';
import type { Booking } from './booking';
import { wholePackAsKnown, type Route } from './packs';
import { requireUnfinished } from './sales-orders';

export function dispatchPack(booking: Booking, entry: MovementEntry): Route {
  const { id, refId } = entry.movement;
  const pack = wholePackAsKnown(booking, entry, ['picked']);
  if (refId !== booking.dispatch?.dispatchId) refuse('malformed', 'A dispatch and its packs must be one action.');
  booking.update('packs', pack, {
    status: 'dispatched',
    binId: null,
    dispatchId: refId,
    qtyBooked: null,
    lastMovementId: id,
  });
  return { fromBinId: pack.binId, toBinId: null };
}

/** A dispatch of this order that the server rejected. Its goods may have left all the same. */
export function unconfirmedDispatchOf(records: Records, soId: string): Rejection | undefined {
  return records.find('openRejectionsByOrder', soId).find(({ entries }) => editIn(entries, 'dispatch'));
}

/** The note has to list exactly the packs that leave, each under its own line. Its words are the device's. */
function requireTrueNote(booking: Booking, order: SalesOrder, note: Note, leaving: Pack[]): void {
  const lines = new Map(booking.find('soLinesByOrder', order.id).map((line) => [line.id, line]));
  const unlisted = new Map(leaving.map((pack) => [pack.barcode, pack]));
  const isTrue = note.lines.every(({ soLineId, ordered, sent, packs }) => {
    const line = lines.get(soLineId);
    lines.delete(soLineId);
    // A line with nothing sent may have been deleted since.
    if (sent !== (line?.qtyPicked ?? 0) || sent > ordered) return false;
    return packs.every(({ barcode, qty, lot, expiry }) => {
      const pack = unlisted.get(barcode);
      unlisted.delete(barcode);
      return line && pack?.soLineId === soLineId && pack.qty === qty && pack.lot === lot && pack.expiry === expiry;
    });
  });
  if (!isTrue || unlisted.size > 0)
    refuse('dispatch_mismatch', `The note does not match what is picked for ${order.number}.`);
}

/** Comes after its Movements, so that a pack which someone else used first is the reason given. */
export function bookDispatch(
  booking: Booking,
  edit: EditOf<'dispatch'>,
  { deviceId, answeredBefore }: EditEntry,
): void {
  const { dispatchId: id, soId, carrier, trackingRef, note, userId, at } = edit;
  const order = booking.need('salesOrders', soId);
  requireUnfinished(order);
  if (order.status !== 'picked') refuse('order_not_picked', `${order.number} is not fully picked.`);
  if (!booking.terms.rerun && answeredBefore !== 'applied' && unconfirmedDispatchOf(booking, soId)) {
    refuse(
      'dispatch_unconfirmed',
      `${order.number} may have left already. An administrator has to settle its unconfirmed dispatch first.`,
    );
  }
  const leaving = booking.entries
    .flatMap((entry) =>
      'movement' in entry && entry.movement.type === 'dispatch' ? booking.need('packs', entry.movement.packId) : [],
    )
    .filter((pack) => pack.dispatchId === id);
  if (leaving.length !== order.packCount) {
    refuse(
      'dispatch_mismatch',
      `${order.number} has ${counted(order.packCount, 'picked pack')}, not ${leaving.length}.`,
    );
  }
  requireTrueNote(booking, order, note, leaving);
  if (booking.find('dispatchByNoteNumber', note.number).length > 0)
    refuse('duplicate', `Another note has the number ${note.number}.`);

  booking.insert('dispatches', {
    id,
    soId,
    carrier,
    trackingRef,
    status: 'verified',
    noteFileKey: null,
    note,
    revisions: [{ revision: 1, carrier, trackingRef, userId, at, deviceId, fileKey: null }],
    steps: [{ status: 'verified', userId, at }],
    userId,
    createdAt: at,
  });
  booking.update('salesOrders', order, { dispatchId: id });
  booking.salesOrders.add(soId);
}

export function reviseDispatch(booking: Booking, edit: EditOf<'reviseDispatch'>, { deviceId }: EditEntry): void {
  const dispatch = booking.need('dispatches', edit.dispatchId);
  const { carrier = dispatch.carrier, trackingRef = dispatch.trackingRef, userId, at } = edit;
  if (carrier === dispatch.carrier && trackingRef === dispatch.trackingRef) return;
  const revision = dispatch.revisions.length + 1;
  if (revision > LIMITS.noteRevisions) refuse('too_many', `A note can have at most ${LIMITS.noteRevisions} revisions.`);
  const revisions = [...dispatch.revisions, { revision, carrier, trackingRef, userId, at, deviceId, fileKey: null }];
  booking.update('dispatches', dispatch, { carrier, trackingRef, revisions, noteFileKey: null });
}

/** A shipment only moves forward. If someone else got there first, their step stands. */
export function advanceDispatch(booking: Booking, { dispatchId, status, userId, at }: EditOf<'advanceDispatch'>): void {
  const dispatch = booking.need('dispatches', dispatchId);
  if (dispatch.status === status || dispatch.status === 'delivered') return;
  booking.update('dispatches', dispatch, { status, steps: [...dispatch.steps, { status, userId, at }] });
}
