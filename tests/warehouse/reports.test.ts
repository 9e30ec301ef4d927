import Papa from 'papaparse';
import { afterEach, expect, test, vi } from 'vitest';
import { countScanError, startPick } from '@/lib/warehouse/actions/picking';
import { adjustPack, putAway } from '@/lib/warehouse/actions/storing';
import { spanOf } from '@/lib/warehouse/days';
import { searchStock } from '@/lib/warehouse/queries/stock-search';
import { csvHeader, csvLines } from '@/lib/warehouse/reports/csv';
import { heldMovements, logRow, MOVEMENT_COLUMNS } from '@/lib/warehouse/reports/movement-log';
import { pickingEfficiency } from '@/lib/warehouse/reports/picking-efficiency';
import { stockByBin, stockByProduct } from '@/lib/warehouse/reports/stock-on-hand';
import { TestWarehouse } from '@/tests/support/warehouse';

afterEach(() => vi.unstubAllEnvs());

const at = (time: string) => () => Date.parse(time);

test('stock on hand counts what is received, stored and picked, but not what has left', () => {
  const w = new TestWarehouse();
  const [bolt, bin] = [w.product('BOLT'), w.bin('A-1')];
  w.product('NUT');
  const [first, second] = w.stock(bolt, bin, 20, 10);
  w.receive(w.purchaseOrder('PO-1', [[bolt, 7]]), 7);
  w.pick(w.salesOrder('SO-1', [[bolt, 4]]), first!, 4);
  const sent = w.salesOrder('SO-2', [[bolt, 10]]);
  w.pick(sent, second!);
  w.dispatch(sent);
  expect(stockByProduct(w.records)).toMatchObject([
    { product: { sku: 'BOLT' }, qty: 17, stored: 6, receiving: 7, picked: 4, packs: 3 },
    { product: { sku: 'NUT' }, qty: 0 },
  ]);
  expect(stockByBin(w.records).map(({ bin, qty }) => [bin.code, qty])).toEqual([
    ['A-1', 6],
    ['RECEIVING', 7],
    ['TOTE', 4],
  ]);
});

test.each([
  ['Pacific/Tongatapu', '+13:00'],
  ['Etc/GMT+8', '-08:00'],
])('in %s, Movements at 00:10 and 23:50 fall on their own day', (zone, offset) => {
  vi.stubEnv('TZ', zone);
  const w = new TestWarehouse();
  const [bolt, bin] = [w.product('BOLT'), w.bin('A-1')];
  for (const time of ['04T23:50', '05T00:10', '05T23:50', '06T00:10']) {
    w.author.now = at(`2027-01-${time}:00${offset}`);
    w.stock(bolt, bin, 1);
  }
  const movements = heldMovements(w.records, spanOf({ firstDay: '2027-01-05', lastDay: '2027-01-05' }));
  expect(movements.map((movement) => MOVEMENT_COLUMNS.Time!(logRow(w.records, movement)))).toEqual([
    '2027-01-05 23:50:00',
    '2027-01-05 00:10:00',
  ]);
});

test("history is in the order of booking, whatever a phone's clock said", () => {
  const w = new TestWarehouse();
  const [pack] = w.stock(w.product('BOLT'), w.bin('A-1'), 5);
  w.act(putAway(pack!, w.bin('A-2')), { now: at('2001-01-01T00:00:00Z') });
  expect(heldMovements(w.records, { packId: pack!.id }).map(({ type }) => type)).toEqual(['move', 'receive']);
});

test("no user's text becomes a formula in a spreadsheet, and numbers stay numbers", () => {
  const w = new TestWarehouse();
  const [pack] = w.stock(w.product('-1+1', { name: '=HYPERLINK("x"), café' }), w.bin('@A'), 5);
  w.act(adjustPack(pack!, 3, '+cmd'));
  const rows = heldMovements(w.records, { type: 'adjust' }).map((movement) => logRow(w.records, movement));
  const csv = csvHeader(MOVEMENT_COLUMNS) + csvLines(MOVEMENT_COLUMNS, rows);
  expect(csv.charCodeAt(0)).toBe(0xfeff);
  expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { SKU: "'-1+1", Name: `'=HYPERLINK("x"), café`, From: "'@A", Reason: "'+cmd", Quantity: '-2' },
  ]);
});

test('two lines in half an hour, with one error in five scans, are 4 an hour and 20%', () => {
  const w = new TestWarehouse();
  const admin = w.get('users', w.author.userId);
  const [bolt, bin] = [w.product('BOLT'), w.bin('A-1')];
  const [picker] = [w.user('one@example.com'), w.user('two@example.com', { displayName: 'Picker 2' })];
  const packs = w.stock(bolt, bin, 10, 5);
  const order = w.salesOrder('SO-1', [
    [bolt, 5],
    [bolt, 5],
  ]);
  w.author = { ...w.author, userId: picker!.id, now: at('2027-01-05T10:00:00Z') };
  w.act(startPick(order.id));
  w.act(countScanError(order.id));
  w.author.now = at('2027-01-05T10:30:00Z');
  for (const pack of packs) w.pick(order, pack);

  const sessions = w.records.all('pickSessions');
  expect(pickingEfficiency(w.records, sessions, {}, admin)).toMatchObject([
    { name: 'Picker 1', linesPerHour: 4, errorRate: 0.2 },
    { name: 'Picker 2', linesPerHour: null, errorRate: null },
  ]);
  expect(pickingEfficiency(w.records, sessions, { from: '2027-01-06T00:00:00.000Z' }, picker!)).toMatchObject([
    { name: 'Picker 1', sessions: 0 },
  ]);
});

test('a search finds products, bins and the packs of a lot', () => {
  const w = new TestWarehouse();
  const [bolt, bin] = [w.product('BOLT', { name: 'Hex bolt' }), w.bin('A-1')];
  const [pack] = w.stock(bolt, bin, 5, 5, { lot: 'L-2211' });
  const found = (search: string) => searchStock(w.records, search).map(({ id }) => id);
  expect([found('BOLT hex'), found('a-1'), found('l-22'), found('nut')]).toEqual([[bolt.id], [bin.id], [pack!.id], []]);
});
