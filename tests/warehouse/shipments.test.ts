import { expect, test } from 'vitest';
import { advanceDispatch, reviseDispatch } from '@/lib/warehouse/actions/dispatching';
import {
  changeIn,
  findShipment,
  listShipments,
  noteTotals,
  recentCarriers,
  shipmentScanned,
} from '@/lib/warehouse/queries/shipments';
import { pickOrder, SAMPLE_NOTE, shipOrder } from '../support/notes';
import { TestWarehouse } from '../support/warehouse';

const lines = [{ sku: 'BOLT', packs: [{ qty: 5 }] }];

/** One shipment a minute, SO-1 first. */
function shipped(...carriers: string[]) {
  const warehouse = new TestWarehouse();
  const shipments = carriers.map((carrier, index) => {
    warehouse.author.now = () => Date.UTC(2031, 0, 1, 9, index);
    return shipOrder({ lines, order: { number: `SO-${index + 1}` }, dispatch: { carrier } }, warehouse);
  });
  return { warehouse, records: warehouse.records, shipments };
}

test('the five latest carriers are offered, each once whatever its case', () => {
  expect(recentCarriers(shipped('A', 'B', 'C', 'dhl', 'D', 'E', 'DHL').records)).toEqual(['DHL', 'E', 'D', 'C', 'B']);
});

test("shipments are listed newest first, by words and status, and the device's copy outranks the server's", () => {
  const { warehouse, records, shipments } = shipped('North Freight', 'Parcel Post', 'North Freight');
  const stale = shipments[0]!.dispatch;
  warehouse.act(advanceDispatch(stale.id, 'shipped'));
  const order = { ...stale.note.order, number: 'SO-OLD' };
  const old = { ...stale, id: 'old', createdAt: '2020-01-01T00:00:00.000Z', note: { ...stale.note, order } };
  const listed = (search: string, status: 'verified' | 'shipped' | null = null) =>
    listShipments(records, [stale, old], { search, status }).map(
      (each) => 'dispatch' in each && each.dispatch.note.order.number,
    );

  expect(listed('')).toEqual(['SO-3', 'SO-2', 'SO-1', 'SO-OLD']);
  expect(listed('freight north', 'verified')).toEqual(['SO-3', 'SO-OLD']);
  expect(listed('', 'shipped')).toEqual(['SO-1']);
});

test('a shipment is found by its note, its order or any of its packs', () => {
  const { warehouse, records, shipments } = shipped('Parcel Post');
  const { dispatch, packs } = shipments[0]!;
  for (const code of [dispatch.note.number.toLowerCase(), 'so-1', packs[0]!.barcode]) {
    expect(shipmentScanned(records, code)).toEqual({ ok: true, value: dispatch.id });
  }
  expect(findShipment(records, dispatch.note.number)).toEqual({ dispatch });
  expect(shipmentScanned(records, 'DN0123456789')).toEqual({ ok: true, value: 'DN0123456789' });
  expect(shipmentScanned(records, '1Z999AA10123456784')).toEqual({ ok: true, value: null });

  const waiting = pickOrder(warehouse, { lines, order: { number: 'SO-9' } });
  expect(shipmentScanned(records, 'SO-9')).toMatchObject({ refusal: { message: 'SO-9 has not been dispatched.' } });
  expect(shipmentScanned(records, waiting.packs[0]!.barcode).ok).toBe(false);
});

test('totals add up within each unit, never across them', () => {
  expect(noteTotals(shipOrder(SAMPLE_NOTE).dispatch.note)).toEqual({
    packs: 6,
    shortLines: 2,
    units: [
      { unit: 'pcs', ordered: 274, sent: 250 },
      { unit: 'bottle', ordered: 10, sent: 8 },
      { unit: 'm', ordered: 150, sent: 150 },
    ],
  });
});

test('each revision says what it changed', () => {
  const { warehouse, shipments } = shipped('A');
  const latest = () => warehouse.get('dispatches', shipments[0]!.dispatch.id);
  for (const [carrier, trackingRef] of [
    ['A', '1'],
    ['A', '2'],
    ['B', '2'],
    ['C', '3'],
    ['C', null],
  ] as const) {
    warehouse.act(reviseDispatch(latest(), { carrier, trackingRef }));
  }
  expect(latest().revisions.map(({ revision }) => changeIn(latest(), revision))).toEqual([
    null,
    'Tracking reference added',
    'Tracking reference changed',
    'Carrier changed',
    'Carrier and tracking reference changed',
    'Tracking reference removed',
  ]);
});
