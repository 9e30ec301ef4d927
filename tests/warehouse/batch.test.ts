import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { undoReceipt } from '@/lib/warehouse/actions/receiving';
import { updateRecord } from '@/lib/warehouse/actions/records';
import { settleRejection } from '@/lib/warehouse/actions/settling';
import { adjustPack, putAway } from '@/lib/warehouse/actions/storing';
import { settleBatch, type BatchSource, type StoredAnswer } from '@/lib/warehouse/batch';
import { bodyOf, type Entry } from '@/lib/warehouse/entries';
import { LISTED } from '@/lib/warehouse/indexes';
import { poLinesOf, soLinesOf } from '@/lib/warehouse/lookups';
import type { Bin, Product, User } from '@/lib/warehouse/records';
import { TestWarehouse } from '@/tests/support/warehouse';

let server: TestWarehouse;
let stored: StoredAnswer[];
let statements: number;
let bolt: Product;
let bin: Bin;
let admin: User;
let staff: User;

beforeEach(() => {
  server = new TestWarehouse();
  stored = [];
  bolt = server.product('BOLT-M8');
  bin = server.bin('A-01-03');
  admin = server.get('users', server.author.userId);
  staff = server.user('picker@example.com');
});

const read = async <T>(rows: T[]) => ((statements += 1), rows);
const source: BatchSource = {
  answers: (ids) => read(stored.filter(({ id }) => ids.includes(id))),
  rows: (table, ids) => read(ids.flatMap((id) => server.records.get(table, id) ?? [])),
  indexed: (index, keys) => read(keys.flatMap((key) => server.records.find(index, key))),
};

async function push(entries: object[], sender = admin) {
  statements = 0;
  const batch = await settleBatch(source, [{ senderId: sender.id, entries: JSON.parse(JSON.stringify(entries)) }], {
    lastSeq: server.seq,
    now: new Date().toISOString(),
  });
  server.records.apply(batch.changes);
  server.seq = batch.lastSeq;
  stored.push(...batch.newAnswers);
  return batch.answers.map((answer) => (answer.status === 'applied' ? 'applied' : answer.reason));
}

const open = () => server.records.find('openRejections', LISTED).sort((a, b) => a.rejectedSeq - b.rejectedSeq);

test("a day's work in one push gives the server what the device has, in a few statements", async () => {
  const device = server.fork();
  const order = device.salesOrder('SO-1', [[bolt, 995]]);
  for (const pack of device.receive(device.purchaseOrder('PO-1', [[bolt, 1000]]), 1000, 10)) {
    device.act(putAway(pack, bin));
    device.pick(order, pack, pack.position === 100 ? 5 : 10);
  }
  device.dispatch(order);
  const entries = device.takeEntries();
  expect(new Set(await push(entries))).toEqual(new Set(['applied']));
  expect(statements).toBeLessThan(30);
  for (const pack of device.records.all('packs')) expect(server.get('packs', pack.id)).toEqual(pack);

  const { seq } = server;
  expect(new Set(await push(entries))).toEqual(new Set(['applied']));
  expect(server.seq).toBe(seq);
});

test('of two part picks from one pack the first wins, and an admin can book the second as done', async () => {
  const [pack] = server.stock(bolt, bin, 10);
  const [one, two] = [server.salesOrder('SO-1', [[bolt, 4]]), server.salesOrder('SO-2', [[bolt, 3]])];
  const [first, second] = [server.fork(), server.fork({ userId: staff.id })];
  first.pick(one, pack!, 4);
  const child = second.pick(two, pack!, 3);
  second.dispatch(two);
  await push(first.takeEntries());
  expect(await push(second.takeEntries(), staff)).toEqual([
    ...Array(3).fill('pack_already_used'),
    'not_found',
    'not_found',
  ]);
  expect(open()).toMatchObject([{ userId: staff.id, orderId: two.id }, { orderId: two.id }]);

  const office = server.fork();
  expect(office.refusal(settleRejection(open()[0]!.id, 'tryAgain')).code).toBe('pack_already_used');
  expect(office.refusal(settleRejection(open()[0]!.id, 'bookAsDone'), { userId: staff.id }).code).toBe('forbidden');
  office.act(settleRejection(open()[0]!.id, 'bookAsDone'));
  await push(office.takeEntries());
  expect(open()).toEqual([]);
  expect(server.get('packs', child.id)).toMatchObject({ barcode: child.barcode, status: 'dispatched' });
  expect(server.get('packs', pack!.id).qty).toBe(3);
  const sequence = server.records.all('movements').map(({ seq }) => seq);
  expect(new Set(sequence).size).toBe(sequence.length);
});

test('a receipt past the limit is booked under the same barcodes once the line is raised', async () => {
  const order = server.purchaseOrder('PO-1', [[bolt, 10]]);
  const [first, second] = [server.fork(), server.fork({ userId: staff.id })];
  first.receive(order, 10);
  const [late] = second.receive(order, 6);
  second.act(putAway(late!, bin));
  await push(first.takeEntries());
  expect(await push(second.takeEntries(), staff)).toEqual(['over_receipt', 'over_receipt', 'not_found']);

  server.act(updateRecord('poLines', poLinesOf(server.records, order.id)[0]!, { qtyOrdered: 16 }));
  const dock = server.fork({ userId: staff.id });
  dock.act(settleRejection(open()[0]!.id, 'tryAgain'));
  expect(await push(dock.takeEntries(), staff)).toEqual(['applied']);
  expect(server.get('packs', late!.id)).toMatchObject({ barcode: late!.barcode, binId: bin.id });
  expect(open()).toEqual([]);
});

test('an order with an unconfirmed dispatch cannot ship again until an admin has settled it', async () => {
  const order = server.salesOrder('SO-1', [[bolt, 4]]);
  const picked = server.pick(order, server.stock(bolt, bin, 4)[0]!);
  const dock = server.fork({ userId: staff.id });
  dock.dispatch(order);
  server.act(putAway(picked, bin));
  server.pick(order, picked);
  await push(dock.takeEntries(), staff);

  expect(() => server.dispatch(order)).toThrow('dispatch_unconfirmed');
  expect(server.refusal(settleRejection(open()[0]!.id, 'putBack'), { userId: staff.id }).code).toBe('forbidden');
  server.act(settleRejection(open()[0]!.id, 'putBack'));
  expect(server.dispatch(order).status).toBe('verified');
});

test('a note that does not list what leaves is refused', async () => {
  const order = server.salesOrder('SO-1', [[bolt, 4]]);
  server.pick(order, server.stock(bolt, bin, 4)[0]!);
  const dock = server.fork();
  dock.dispatch(order);
  const forged = JSON.parse(JSON.stringify(dock.takeEntries()));
  forged[1].edit.note.lines[0].packs[0].qty = 40;
  expect(await push(forged)).toEqual(['dispatch_mismatch', 'dispatch_mismatch']);
});

test('a malformed entry is answered and passed, and a bare Movement after it goes through', async () => {
  const [pack] = server.receive(server.purchaseOrder('PO-1', [[bolt, 10]]), 10);
  const movement = {
    type: 'putaway',
    packId: pack!.id,
    productId: bolt.id,
    qty: 10,
    toBinId: bin.id,
    userId: admin.id,
    at: '2027-01-06T10:00:00+02:00',
  };
  const bare = (changes: object) => ({ movement: { ...movement, id: randomUUID(), ...changes }, deviceId: 'd' });
  expect(await push([{}, bare({ qty: 2.5 }), bare({ at: 'noon' }), bare({}), bare({})])).toEqual([
    'malformed',
    'malformed',
    'malformed',
    'applied',
    'pack_already_used',
  ]);
  expect(server.records.all('movements').at(-1)).toMatchObject({
    at: '2027-01-06T08:00:00.000Z',
    fromBinId: pack!.binId,
  });
});

test('nobody acts as another user, but an admin may hand work over under both names', async () => {
  const [first, second] = server.stock(bolt, bin, 20, 10);
  const other = server.bin('B-01');
  const asAdmin = server.fork();
  asAdmin.act(adjustPack(first!, 1, 'Mine now'));
  const handOver = (entries: Entry[]) => entries.map((entry) => ({ ...entry, onBehalf: true }));
  expect(await push(handOver(asAdmin.takeEntries()), staff)).toEqual(['forbidden']);
  expect(open()).toMatchObject([{ userId: staff.id, entries: [] }]);

  const asStaff = server.fork({ userId: staff.id });
  asStaff.act(putAway(first!, other));
  expect(await push(asStaff.takeEntries())).toEqual(['forbidden']);
  asStaff.act(putAway(second!, other));
  const entries = handOver(asStaff.takeEntries());
  await push(entries);
  expect(server.get('movements', bodyOf(entries[0]!).id)).toMatchObject({ userId: staff.id, sentBy: admin.id });
});

test('after a restore, scans come back in whichever order the devices resend them', async () => {
  const [pack] = server.receive(server.purchaseOrder('PO-1', [[bolt, 10]]), 10);
  const order = server.salesOrder('SO-1', [[bolt, 10]]);
  const first = server.fork();
  first.act(putAway(pack!, bin));
  const second = first.fork();
  second.pick(order, pack!);
  const resent = (entries: Entry[]) => entries.map((entry) => ({ ...entry, answeredBefore: 'applied' }));
  await push(resent(second.takeEntries()));
  await push(resent(first.takeEntries()));
  expect(server.get('packs', pack!.id).status).toBe('picked');
  expect(open()).toEqual([]);
});

test('a rejected change of a line, and a rejected undo of a receipt, each warn on their order', async () => {
  const purchase = server.purchaseOrder('PO-1', [[bolt, 10]]);
  const sale = server.salesOrder('SO-1', [[bolt, 10]]);
  const [pack] = server.receive(purchase, 10);
  const desk = server.fork();
  desk.act(updateRecord('soLines', soLinesOf(desk.records, sale.id)[0]!, { qtyOrdered: 4 }));
  desk.act(undoReceipt([pack!], 'Typed twice'));
  server.act(putAway(pack!, bin));
  server.pick(sale, pack!);
  await push(desk.takeEntries());
  expect(open().map(({ orderId }) => orderId)).toEqual([sale.id, purchase.id]);
});

test('a pack put back too late, after it was dispatched, is a warning on its order', async () => {
  const order = server.salesOrder('SO-1', [[bolt, 4]]);
  const picked = server.pick(order, server.stock(bolt, bin, 4)[0]!);
  const aisle = server.fork();
  aisle.act(putAway(picked, bin));
  server.dispatch(order);
  expect(await push(aisle.takeEntries())).toEqual(['pack_already_used']);
  expect(open()).toMatchObject([{ orderId: order.id }]);
});
