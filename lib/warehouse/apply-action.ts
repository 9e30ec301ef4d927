import { bodyOf, type EditEntry, type Entry, type MovementEntry } from './entries';
import type { Records } from './indexes';
import { need } from './lookups';
import type { Change, MovementType } from './records';
import { attempt, refuse, Refused, type Outcome } from './refusal';
import { adjust } from './rules/adjusting';
import { Booking, type Terms } from './rules/booking';
import { advanceDispatch, bookDispatch, dispatchPack, reviseDispatch } from './rules/dispatching';
import { createRecord, deleteRecord, updateRecord } from './rules/editing';
import { labelsSent } from './rules/labels';
import type { Route } from './rules/packs';
import { countScans, pick, split } from './rules/picking';
import { cancelPurchaseOrder, closeShort, refreshPurchaseOrder, reopenPurchaseOrder } from './rules/purchase-orders';
import { bookReceipt, receive } from './rules/receiving';
import { cancelSalesOrder, orderRest, refreshSalesOrder, releaseShort, resumePicking } from './rules/sales-orders';
import { settle } from './rules/settling';
import { store } from './rules/storing';

const MOVEMENT_RULES: Record<MovementType, (booking: Booking, entry: MovementEntry) => Route> = {
  receive,
  putaway: store,
  move: store,
  split,
  pick,
  dispatch: dispatchPack,
  adjust,
};

type Kind = EditEntry['edit']['kind'];
type EditRule<K extends Kind> = (
  booking: Booking,
  edit: Extract<EditEntry['edit'], { kind: K }>,
  entry: EditEntry,
) => void;

const EDIT_RULES: { [K in Kind]: EditRule<K> } = {
  create: createRecord,
  update: updateRecord,
  delete: deleteRecord,
  receipt: bookReceipt,
  closeShort,
  reopenPurchaseOrder,
  cancelPurchaseOrder,
  cancelSalesOrder,
  releaseShort,
  orderRest,
  resumePicking,
  pickScans: countScans,
  dispatch: bookDispatch,
  reviseDispatch,
  advanceDispatch,
  labelsSent,
  settle: (booking, edit) => settle(booking, edit, runAction),
};

function runEntry(booking: Booking, entry: Entry): void {
  booking.seq += 1;
  if (bodyOf(entry).userId !== booking.author.id) refuse('forbidden', 'An action has one author.');
  if ('edit' in entry) return (EDIT_RULES[entry.edit.kind] as EditRule<Kind>)(booking, entry.edit, entry);
  const { movement, deviceId } = entry;
  const { fromBinId, toBinId } = MOVEMENT_RULES[movement.type](booking, entry);
  const { seq, terms } = booking;
  // The new fields come first: V8 takes ten times as long to add one after a leading spread.
  booking.set('movements', movement.id, {
    seq,
    deviceId,
    ...movement,
    fromBinId,
    toBinId,
    ...(terms.sentBy && { sentBy: terms.sentBy }),
  });
}

export interface Booked {
  changes: Change[];
  /** A settlement that reruns other actions takes more numbers than it has entries. */
  lastSeq: number;
}

/** Checks one action against the records, which it leaves as they are. Its entries stand or fall together. */
export function runAction(records: Records, entries: readonly Entry[], terms: Terms): Outcome<Booked> {
  return attempt(() => {
    const first = entries[0] ?? refuse('malformed', 'The action has no entry that can be read.');
    const booking = new Booking(records, entries, need(records, 'users', bodyOf(first).userId), terms);
    // Every entry runs, also after a refusal, so that the server learns in one pass all that they read.
    const outcomes = entries.map((entry) => attempt(() => runEntry(booking, entry)));
    booking.purchaseOrders.forEach((poId) => outcomes.push(attempt(() => refreshPurchaseOrder(booking, poId))));
    booking.salesOrders.forEach((soId) => outcomes.push(attempt(() => refreshSalesOrder(booking, soId))));
    for (const outcome of outcomes) if (!outcome.ok) throw new Refused(outcome.refusal);

    const changes = booking.changes();
    // The booking made these rows and nothing else has seen them. Sharing a number keeps an order with its parts.
    for (const { table, row } of changes) if (row && table !== 'movements') row.seq = booking.seq;
    return { changes, lastSeq: booking.seq };
  });
}

export function applyAction(records: Records, entries: readonly Entry[], firstSeq: number): Outcome<Change[]> {
  const outcome = runAction(records, entries, { firstSeq });
  return outcome.ok ? { ok: true, value: outcome.value.changes } : outcome;
}
