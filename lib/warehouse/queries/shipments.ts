import { codeKey, readSerial } from '@/lib/warehouse/barcodes';
import { editIn, type EditOf, type Note } from '@/lib/warehouse/entries';
import type { Holdings } from '@/lib/warehouse/indexes';
import type { Dispatch, DispatchStatus, Rejection } from '@/lib/warehouse/records';
import { matching } from '@/lib/warehouse/search';

const CARRIERS_OFFERED = 5;

function newestFirst(dispatches: Dispatch[]): Dispatch[] {
  return dispatches.sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1));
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

export interface ShipmentFilter {
  search: string;
  status: DispatchStatus | null;
}

/** The device's shipments with those that the server found. The device's copy wins: it has the unsent changes. */
export function listShipments(records: Holdings, older: Dispatch[], { search, status }: ShipmentFilter): Dispatch[] {
  const all = [...records.all('dispatches'), ...older.filter(({ id }) => !records.get('dispatches', id))];
  return newestFirst(matching('dispatches', all, search).filter((each) => !status || each.status === status));
}

export interface RejectedDispatch {
  rejection: Rejection;
  edit: EditOf<'dispatch'>;
}

export function rejectedDispatches(rejections: Rejection[]): RejectedDispatch[] {
  return rejections.flatMap((rejection) => {
    const edit = editIn(rejection.entries, 'dispatch');
    return edit ? [{ rejection, edit }] : [];
  });
}

export type Shipment = { dispatch: Dispatch } | RejectedDispatch;

/** By its id or its note's number. A rejected dispatch is found only while it has not been booked after all. */
export function findShipment(records: Holdings, key: string): Shipment | undefined {
  const number = readSerial(key);
  const dispatch = number ? records.find('dispatchByNoteNumber', number)[0] : records.get('dispatches', key);
  if (dispatch) return { dispatch };
  return rejectedDispatches(records.all('rejections')).find(
    ({ rejection, edit }) =>
      (edit.dispatchId === key || edit.note.number === number) &&
      rejection.settled?.how !== 'tryAgain' &&
      rejection.settled?.how !== 'bookAsDone',
  );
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
