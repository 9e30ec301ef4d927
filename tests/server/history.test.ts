import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { deleteRecord, updateRecord } from '@/lib/warehouse/actions/records';
import { putAway } from '@/lib/warehouse/actions/storing';
import { MOVEMENT_TYPES } from '@/lib/warehouse/entries';
import { TOTE_BIN_ID } from '@/lib/warehouse/founding';
import { matchesFilter } from '@/lib/warehouse/movement-filter';
import { keyOf } from '@/server/history/keys';
import { DATABASES, openSite } from '@/tests/support/server-site';

const HOUR = 3_600_000;
const START = Date.parse('2027-01-04T08:00:00Z');

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

describe.each(DATABASES)('searching history, on %s', (kind) => {
  /** Six orders shipped, by devices whose clocks disagree, with long gaps in the sequence between them. */
  async function setUp() {
    const site = await openSite(kind);
    const { server, admin, office } = site;
    const products = [office.product('BOLT'), office.product('NUT')];
    const bins = [office.bin('A-01'), office.bin('A-02')];
    const customers = ['Müller & Söhne', '100% Steel', '100 Steel', 'a_b', 'axb', 'ООО Склад'];
    for (const [at, customer] of customers.entries()) {
      office.author.now = () => START + ((at * 5) % 6) * HOUR;
      const product = products[at % 2]!;
      const packs = office.receive(office.purchaseOrder(`PO-${at}`, [[product, 20]]), 20, 10);
      packs.forEach((pack, which) => office.act(putAway(pack, bins[which]!)));
      const order = office.salesOrder(`SO-${at}`, [[product, 14]], { customer });
      office.pick(order, packs[0]!);
      office.pick(order, packs[1]!, 4);
      office.dispatch(order);
      await site.send();
      await server.warehouse.queries
        .updateTable('warehouse')
        .set((row) => ({ seq: row('seq', '+', 9000) }))
        .execute();
    }

    async function everyPage(path: string, list: string, query: object) {
      const rows = [];
      for (let next: string | null = ''; next !== null;) {
        const page = await admin.get(`${path}?${new URLSearchParams({ ...query, ...(next && { before: next }) })}`);
        rows.push(...page[list]);
        next = page.next;
      }
      return rows;
    }
    return { ...site, products, bins, everyPage, records: await admin.records() };
  }

  it('finds exactly the Movements of any filter, newest first, over any pages', async () => {
    const { products, bins, records, everyPage } = await setUp();
    const newestFirst = records.all('movements').sort((a, b) => b.seq - a.seq);
    const time = fc.nat(6).map((hours) => new Date(START + hours * HOUR).toISOString());
    const filters = fc.record(
      {
        productId: fc.constantFrom(...idsOf(products)),
        binId: fc.constantFrom(TOTE_BIN_ID, ...idsOf(bins)),
        packId: fc.constantFrom(...idsOf(records.all('packs'))),
        type: fc.constantFrom(...MOVEMENT_TYPES),
        from: time,
        to: time,
      },
      { requiredKeys: [] },
    );
    const few = fc.tuple(filters, fc.nat(5), fc.nat(5)).map(([filter, ...kept]) => {
      return Object.fromEntries(Object.entries(filter).filter((_, at) => kept.includes(at)));
    });
    const property = fc.asyncProperty(few, fc.integer({ min: 3, max: 30 }), async (filter, limit) => {
      const wanted = newestFirst.filter((movement) => matchesFilter(movement, filter));
      expect(await everyPage('/movements', 'movements', { ...filter, limit })).toEqual(wanted);
    });
    await fc.assert(property, { seed: 1, numRuns: 120 });
  });

  it("begins a split pack's history with its split, and names both barcodes", async () => {
    const { admin, records } = await setUp();
    const child = records.all('packs').find((pack) => pack.parentPackId)!;
    const parent = records.get('packs', child.parentPackId!)!;
    const page = await admin.get(`/movements?packId=${child.id}`);
    expect(page.movements).toMatchObject([{ type: 'dispatch' }, { type: 'pick' }, { type: 'split' }]);
    expect(page.barcodes).toEqual({ [child.id]: child.barcode, [parent.id]: parent.barcode });
  });

  it('keeps apart two products whose ids share a hash', async () => {
    const { admin, office, send } = await openSite(kind);
    const [one, other] = ['0e70c561-9d53-490b-a9e3-3f9e6ebc3873', '299ddc7d-e19e-4872-8ad7-97df827016a3'] as const;
    expect(keyOf(one)).toBe(keyOf(other));
    const fields = { sku: 'BOLT', name: 'Bolt', barcode: null, cartonBarcode: null, unit: 'pcs', packSize: null };
    office.act((scene) =>
      scene.edit({ kind: 'create', table: 'products', recordId: one, fields: { ...fields, active: true } }),
    );
    office.stock(office.get('products', one), office.bin('A-01'), 1);
    await send();
    expect((await admin.get(`/movements?productId=${one}`)).movements).toHaveLength(1);
    expect((await admin.get(`/movements?productId=${other}`)).movements).toEqual([]);
  });

  it('searches old records by their words, taking every character as typed', async () => {
    const { everyPage, records } = await setUp();
    const found = async (q: string) =>
      (await everyPage('/archive/salesOrders', 'rows', { q })).map((row) => row.number);
    expect(await found('SÖHNE müller')).toEqual(['SO-0']);
    expect(await found('0%')).toEqual(['SO-1']);
    expect(await found('a_b')).toEqual(['SO-3']);
    expect(await found('склад')).toEqual(['SO-5']);
    expect(await found("' or '1'='1")).toEqual([]);
    const { barcode } = records.all('packs')[0]!;
    expect(await everyPage('/archive/packs', 'rows', { q: barcode.slice(1) })).toMatchObject([{ barcode }]);
    for (const q of ['%', 'pk_']) expect(await everyPage('/archive/packs', 'rows', { q })).toEqual([]);
    const dispatches = await everyPage('/archive/dispatches', 'rows', { limit: 4 });
    expect(dispatches.map(({ note }) => note.order.number.at(-1)).join('')).toBe('123450');
  });

  it('searches records as they are now, also after an earlier search, and over any pages', async () => {
    const { office, send, products, everyPage } = await setUp();
    const found = async (q: string) =>
      (await everyPage('/archive/salesOrders', 'rows', { q, limit: 1 })).map((row) => row.number);
    const add = (number: string, hours: number) => {
      office.author.now = () => START + hours * HOUR;
      return office.salesOrder(number, [[products[0]!, 1]], { customer: 'Steel Ltd' });
    };
    const [renamed, deleted] = [add('SO-7', 7), add('SO-8', 8)];
    await send();
    expect(await found('steel')).toEqual(['SO-8', 'SO-7', 'SO-1', 'SO-2']);

    office.act(updateRecord('salesOrders', renamed, { customer: 'Brass Ltd' }));
    office.act(deleteRecord('salesOrders', deleted.id));
    add('SO-9', 4.5);
    await send();
    expect(await found('steel')).toEqual(['SO-1', 'SO-9', 'SO-2']);
    expect(await found('brass')).toEqual(['SO-7']);
  });

  it("gives pick figures by date, and staff none of a colleague's", async () => {
    const { admin, hire } = await setUp();
    const during = '/archive/pickSessions?from=2027-01-04T09:00:00Z&to=2027-01-04T11:00:00Z';
    const { rows } = await admin.get(during);
    expect(rows).toHaveLength(2);
    const picker = await hire();
    expect((await picker.get(during)).rows).toEqual([]);
    expect((await picker.call('GET', `/archive/pickSessions/${rows[0].id}`)).status).toBe(404);
  });

  it('gives a record with all that its screen shows, by id or by what is scanned', async () => {
    const { admin, records } = await setUp();
    const child = records.all('packs').find((pack) => pack.parentPackId)!;
    const dispatch = records.get('dispatches', child.dispatchId!)!;
    async function sizes(path: string) {
      const family: Record<string, unknown[]> = await admin.get(`/archive/${path}`);
      return Object.fromEntries(Object.entries(family).map(([table, rows]) => [table, rows.length]));
    }
    const shipment = { salesOrders: 1, soLines: 1, packs: 2, dispatches: 1 };
    const delivery = { purchaseOrders: 1, poLines: 1, receipts: 1 };
    expect(await sizes(`packs/${child.barcode.toLowerCase()}`)).toEqual({ packs: 2, receipts: 1, dispatches: 1 });
    expect(await sizes(`dispatches/${dispatch.note.number}`)).toEqual(shipment);
    expect(await sizes(`salesOrders/${dispatch.soId}`)).toEqual(shipment);
    expect(await sizes(`receipts/${child.receiptId}`)).toEqual({ ...delivery, packs: 2 });
    expect(await sizes(`purchaseOrders/${records.all('purchaseOrders')[0]!.id}`)).toEqual(delivery);
    expect((await admin.call('GET', '/archive/packs/PK0000000000')).status).toBe(404);
  });
});
