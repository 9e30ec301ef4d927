import { beforeEach, expect, test } from 'vitest';
import { sentBatches, waitingBatches } from '@/lib/printing/labels/batches';
import { labelsOf, titleOf } from '@/lib/printing/labels/subject';
import { markLabelsSent } from '@/lib/warehouse/actions/labels';
import { undoReceipt } from '@/lib/warehouse/actions/receiving';
import { TestWarehouse } from '@/tests/support/warehouse';

let warehouse: TestWarehouse;
let bolts;

beforeEach(() => {
  warehouse = new TestWarehouse();
  bolts = warehouse.product('BOLT-M8', { name: 'Hex bolt' });
});

const receive = (qty: number, packSize: number, extra = {}) =>
  warehouse.receive(warehouse.purchaseOrder('PO-1', [[bolts, qty]]), qty, packSize, extra);
const summary = (batches) => batches.map(({ title, packs }) => [title, packs.map(({ qty }) => qty)]);

function splitFourFromTen() {
  const [parent] = warehouse.stock(bolts, warehouse.bin('A-01'), 10);
  warehouse.act(markLabelsSent([parent]));
  return { parent, child: warehouse.pick(warehouse.salesOrder('SO-7', [[bolts, 4]]), parent, 4) };
}

test("a receipt's labels come in the order of its boxes, with the lot and the expiry day as entered", () => {
  const packs = receive(115, 10, { lot: 'L1', expiry: '2099-03-01' });
  const { labels } = labelsOf(warehouse.records, { receiptId: packs[0].receiptId! });
  expect(titleOf(labels)).toBe('Labels PO-1');
  expect(labels.map(({ barcode }) => barcode)).toEqual(packs.map(({ barcode }) => barcode));
  expect(labels.at(-1)).toMatchObject({
    sku: 'BOLT-M8',
    qty: 5,
    position: '12 of 12',
    lot: 'L1',
    expiry: '1 Mar 2099',
  });
});

test('a pack whose receipt was undone gets no label, and is counted as left out', () => {
  const packs = receive(20, 10);
  warehouse.act(undoReceipt([packs[0]], 'Counted twice'));
  for (const subject of [{ receiptId: packs[0].receiptId! }, { packIds: packs.map(({ id }) => id) }]) {
    expect(labelsOf(warehouse.records, subject)).toMatchObject({ labels: [{ barcode: packs[1].barcode }], leftOut: 1 });
  }
});

test("a split child's label names its sales order, and the parent's is offered with its barcode and today's quantity", () => {
  const { parent, child } = splitFourFromTen();
  expect(labelsOf(warehouse.records, { packIds: [child.id] })).toMatchObject({
    labels: [{ barcode: child.barcode, qty: 4, soNumber: 'SO-7' }],
    parents: [{ label: { barcode: parent.barcode, qty: 6, soNumber: null }, outdated: true }],
  });
  expect(labelsOf(warehouse.records, { packIds: [child.id, parent.id] }).parents).toEqual([]);
});

test('a split puts both packs in "Labels to print"', () => {
  splitFourFromTen();
  expect(summary(waitingBatches(warehouse.records))).toEqual([
    ['Picked for SO-7', [4]],
    ['Split or adjusted', [6]],
  ]);
});

test('sent labels move to "Recently sent", the latest job first', () => {
  const packs = receive(25, 10);
  warehouse.act(markLabelsSent([packs[0]]));
  warehouse.act(markLabelsSent([packs[2]]), { now: () => Date.now() + 60_000 });
  expect(summary(waitingBatches(warehouse.records))).toEqual([['Received on PO-1', [10]]]);
  expect(sentBatches(warehouse.records).map((batch) => batch.packs[0].id)).toEqual([packs[2].id, packs[0].id]);
});
