import { localDay } from '@/lib/warehouse/days';
import type { Note, NoteLine } from '@/lib/warehouse/entries';
import { ORGANISATION_ID } from '@/lib/warehouse/founding';
import type { Holdings } from '@/lib/warehouse/indexes';
import { need, soLinesOf } from '@/lib/warehouse/lookups';
import type { Dispatch, Pack, SOLine } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import { requireUnfinished } from '@/lib/warehouse/rules/sales-orders';
import type { Action } from './scene';

function pickedForLine(records: Holdings, line: SOLine): Pack[] {
  const packs = records.find('packsBySoLine', line.id).filter((pack) => pack.status === 'picked');
  return packs.sort((a, b) => (a.barcode < b.barcode ? -1 : 1));
}

/** The packs in the tote for the order, line by line. */
export function pickedPacks(records: Holdings, soId: string): Pack[] {
  return soLinesOf(records, soId).flatMap((line) => pickedForLine(records, line));
}

function noteLine(records: Holdings, line: SOLine): NoteLine {
  const { sku, name, unit } = need(records, 'products', line.productId);
  const packs = pickedForLine(records, line).map(({ barcode, qty, lot, expiry }) => ({ barcode, qty, lot, expiry }));
  return { soLineId: line.id, sku, name, unit, ordered: line.qtyOrdered, sent: line.qtyPicked, packs };
}

export interface DispatchRequest {
  soId: string;
  scannedPackIds: readonly string[];
  carrier: string;
  trackingRef?: string | null;
  remark?: string | null;
  paper?: Note['paper'];
}

/** Sends the order's packs out and freezes its note. Returns the dispatch's id. */
export function dispatchOrder({
  soId,
  scannedPackIds,
  carrier,
  trackingRef = null,
  remark = null,
  paper = 'A4',
}: DispatchRequest): Action<string> {
  return (scene) => {
    const { records } = scene;
    const order = need(records, 'salesOrders', soId);
    requireUnfinished(order);
    const packs = pickedPacks(records, soId);
    const scanned = new Set(scannedPackIds);
    if (scannedPackIds.length !== packs.length || packs.some(({ id }) => !scanned.has(id))) {
      refuse('dispatch_mismatch', `The scanned packs are not exactly those picked for ${order.number}.`);
    }

    const dispatchId = scene.newId();
    for (const pack of packs) scene.move(pack, { type: 'dispatch', qty: pack.qty, refId: dispatchId });
    const { name, address, contact, logoId } = need(records, 'organisations', ORGANISATION_ID);
    const note: Note = {
      number: scene.newSerial('DN'),
      date: localDay(scene.at),
      paper,
      sender: { name, address, contact, logoId },
      order: { number: order.number, customer: order.customer, address: order.address, reference: order.reference },
      verifiedBy: need(records, 'users', scene.author.userId).displayName,
      remark,
      lines: soLinesOf(records, soId).map((line) => noteLine(records, line)),
    };
    scene.edit({ kind: 'dispatch', dispatchId, soId, carrier, trackingRef, note });
    return dispatchId;
  };
}

/** `before` is the shipment as its form showed it. A change makes a new revision of the note. */
export function reviseDispatch(
  before: Dispatch,
  { carrier, trackingRef }: Pick<Dispatch, 'carrier' | 'trackingRef'>,
): Action<void> {
  return (scene) => {
    const changed = {
      ...(carrier !== before.carrier && { carrier }),
      ...(trackingRef !== before.trackingRef && { trackingRef }),
    };
    if (Object.keys(changed).length > 0) scene.edit({ kind: 'reviseDispatch', dispatchId: before.id, ...changed });
  };
}

export function advanceDispatch(dispatchId: string, status: 'shipped' | 'delivered'): Action<void> {
  return (scene) => scene.edit({ kind: 'advanceDispatch', dispatchId, status });
}
