import { codeKey, readSerial } from '@/lib/warehouse/barcodes';
import { editIn, type EditOf, type Note } from '@/lib/warehouse/entries';
import { LISTED, type Holdings } from '@/lib/warehouse/indexes';
import { notHeld } from '@/lib/warehouse/lookups';
import { sortedBy } from '@/lib/warehouse/ordering';
import type { Dispatch, DispatchStatus, Rejection } from '@/lib/warehouse/records';
import { attempt, refuse, type Outcome } from '@/lib/warehouse/refusal';
import { resolveBarcode } from '@/lib/warehouse/resolve-barcode';
import { matching, searchWords } from '@/lib/warehouse/search';

const CARRIERS_OFFERED = 5;

function newestFirst(dispatches: Dispatch[]): Dispatch[] {
  return sortedBy(dispatches, ({ createdAt, id }) => createdAt + id).reverse();
}

/** The carriers of the latest shipments, each once, in its latest spelling. */
export function recentCarriers(records: Holdings): string[] {
  const carriers = new Map<string, string>();
  for (const { carrier } of newestFirst([...records.all('dispatches')])) {
    if (!carriers.has(codeKey(carrier))) carriers.set(codeKey(carrier), carrier);
    if (carriers.size === CARRIERS_OFFERED) break;
  }
  return [...carriers.values()];
}

export const JOURNEY = ['verified', 'shipped', 'delivered'] as const satisfies DispatchStatus[];

export function nextStatus({ status }: Dispatch): 'shipped' | 'delivered' | null {
  return status === 'verified' ? 'shipped' : status === 'shipped' ? 'delivered' : null;
}

export interface RejectedDispatch {
  rejection: Rejection;
  edit: EditOf<'dispatch'>;
}

export type Shipment = { dispatch: Dispatch } | RejectedDispatch;

/** Leaves out those that were booked after all: they are shipments like any other. */
function rejectedDispatches(rejections: Rejection[]): RejectedDispatch[] {
  return rejections.flatMap((rejection) => {
    const edit = editIn(rejection.entries, 'dispatch');
    const how = rejection.settled?.how;
    return edit && how !== 'tryAgain' && how !== 'bookAsDone' ? [{ rejection, edit }] : [];
  });
}

export interface ShipmentFilter {
  search: string;
  status: DispatchStatus | null;
}

/** Unconfirmed dispatches first, then the device's shipments with the `older` ones that the server found. */
export function listShipments(records: Holdings, older: Dispatch[], { search, status }: ShipmentFilter): Shipment[] {
  const all = [...records.all('dispatches'), ...notHeld(records, 'dispatches', older)];
  const booked = matching('dispatches', all, search).filter((each) => !status || each.status === status);
  const unconfirmed = rejectedDispatches(status ? [] : records.find('openRejections', LISTED)).filter(({ edit }) => {
    const { number, order } = edit.note;
    const text = [number, order.number, order.customer, order.reference, edit.carrier, edit.trackingRef].join(' ');
    return searchWords(search).every((word) => text.toLowerCase().includes(word));
  });
  return [...unconfirmed, ...newestFirst(booked).map((dispatch) => ({ dispatch }))];
}

/** By its id or its note's number. */
export function findShipment(records: Holdings, key: string): Shipment | undefined {
  const number = readSerial(key);
  const dispatch = number ? records.find('dispatchByNoteNumber', number)[0] : records.get('dispatches', key);
  if (dispatch) return { dispatch };
  return rejectedDispatches(records.all('rejections')).find(
    ({ edit }) => edit.dispatchId === key || edit.note.number === number,
  );
}

/** The key for `findShipment` of a scanned note, pack or order. Null for any other code, such as a carrier's. */
export function shipmentScanned(records: Holdings, code: string): Outcome<string | null> {
  const scanned = resolveBarcode(records, code);
  return attempt(() => {
    switch (scanned.kind) {
      case 'dispatch':
        return scanned.dispatch.id;
      case 'pack':
        return scanned.pack.dispatchId ?? refuse('not_found', `Pack ${scanned.pack.barcode} is in no shipment.`);
      case 'salesOrder':
        return scanned.order.dispatchId ?? refuse('not_found', `${scanned.order.number} has not been dispatched.`);
      default:
        return scanned.kind === 'unknown' && scanned.serial?.startsWith('DN') ? scanned.serial : null;
    }
  });
}

export interface NoteTotals {
  packs: number;
  /** Lines that were not sent in full. */
  shortLines: number;
  units: { unit: string; ordered: number; sent: number }[];
}

/** Quantities add up only within a unit: metres are never added to pieces. */
export function noteTotals({ lines }: Note): NoteTotals {
  const units = new Map<string, NoteTotals['units'][number]>();
  for (const { unit, ordered, sent } of lines) {
    const sum = units.get(unit) ?? { unit, ordered: 0, sent: 0 };
    units.set(unit, { unit, ordered: sum.ordered + ordered, sent: sum.sent + sent });
  }
  return {
    packs: lines.reduce((sum, line) => sum + line.packs.length, 0),
    shortLines: lines.filter(({ ordered, sent }) => sent < ordered).length,
    units: [...units.values()],
  };
}

/** What a revision changed, in words. The first changed nothing. */
export function changeIn({ revisions }: Dispatch, revision: number): string | null {
  const [before, after] = [revisions[revision - 2], revisions[revision - 1]];
  if (!before || !after) return null;
  if (before.trackingRef === after.trackingRef) return 'Carrier changed';
  if (before.carrier !== after.carrier) return 'Carrier and tracking reference changed';
  return `Tracking reference ${!before.trackingRef ? 'added' : after.trackingRef ? 'changed' : 'removed'}`;
}
