import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { deleteRecord, updateRecord } from '@/lib/warehouse/actions/records';
import { putAway } from '@/lib/warehouse/actions/storing';
import { bodyOf } from '@/lib/warehouse/entries';
import { TABLES } from '@/lib/warehouse/records';
import { isLive } from '@/lib/warehouse/retention';
import { DATABASES, listed, openSite, recordsOf } from '@/tests/support/server-site';

describe.each(DATABASES)('pulling, on %s', (kind) => {
  it('brings only what changed, with deletions and the answers for that device', async () => {
    const { admin, office, send } = await openSite(kind);
    const order = office.salesOrder('SO-1', [[office.product('BOLT'), 5]]);
    await send();
    const since = await admin.cursor();
    const bin = office.bin('A-01');
    office.act(deleteRecord('salesOrders', order.id), { deviceId: 'other' });
    const entries = office.takeEntries();
    await admin.push(entries);

    const page = await admin.pull({ since, deviceId: 'test-device' });
    expect(Object.values(page.changes).flat()).toEqual([bin]);
    expect(page.deleted.map(({ table }) => table).sort()).toEqual(['salesOrders', 'soLines']);
    expect(page.answered).toEqual([bodyOf(entries[0]!).id]);
    expect(await admin.pull({ since: page.cursor })).toMatchObject({ deleted: [], cursor: page.cursor, more: false });
  });

  it('cuts pages between actions, and the pages add up to the whole', async () => {
    const { admin, office, send } = await openSite(kind);
    const [bolt, shelf] = [office.product('BOLT'), office.bin('A-01')];
    for (let receipt = 0; receipt < 6; receipt += 1) office.stock(bolt, shelf, 4, 1);
    await send();
    const pages = await admin.pages({ limit: 3 });
    const counts = pages.map(({ changes }) => [
      changes.receipts.length,
      changes.packs.length,
      changes.movements.length,
    ]);
    expect(counts.filter((count) => count.some(Boolean))).toEqual(Array(6).fill([1, 4, 4]));
    expect(listed(recordsOf(pages))).toEqual(listed(await admin.records()));
  });

  it('bounds a page in bytes as well', async () => {
    const { admin, office, send } = await openSite(kind, { conditions: { pageBytes: 4000 } });
    for (let at = 0; at < 100; at += 1) office.product(`P-${at}`, { name: '倉'.repeat(200) });
    await send();
    const pages = await admin.pages();
    for (const { changes } of pages) expect(Buffer.byteLength(JSON.stringify(changes))).toBeLessThan(4400);
    expect(recordsOf(pages).all('products')).toHaveLength(100);
  });

  it('misses nothing that changes between the pages of a first pull', async () => {
    const { admin, office, send } = await openSite(kind);
    const products = Array.from({ length: 12 }, (_, at) => office.product(`P-${at}`));
    await send();
    const pages = [await admin.pull({ limit: 4 })];
    while (pages.at(-1)!.more) {
      for (const product of [products.shift(), products.pop()]) {
        if (product) office.act(updateRecord('products', product, { name: 'Renamed' }));
      }
      await send();
      pages.push(await admin.pull({ limit: 4, since: pages.at(-1)!.cursor }));
    }
    expect(listed(recordsOf(pages))).toEqual(listed(await admin.records()));
  });

  it('sends a new device all that is live, but only recent history', async () => {
    const { admin, office } = await openSite(kind, { conditions: { deviceMovements: 3 } });
    const [bolt, shelf, other] = [office.product('BOLT'), office.bin('A-01'), office.bin('A-02')];
    const [shipped, kept, ...moved] = office.stock(bolt, shelf, 5, 1);
    const order = office.salesOrder('SO-1', [[bolt, 1]]);
    office.pick(order, shipped!);
    office.dispatch(order);
    for (const pack of moved) office.act(putAway(pack, other));
    const entries = office.takeEntries();
    await admin.push(entries);

    const pages = await admin.pages({ limit: 2, deviceId: 'test-device' });
    const floor = pages[0]!.floor!;
    const records = recordsOf(pages);
    expect(records.all('movements').map(({ packId }) => packId)).toEqual(moved.map(({ id }) => id));
    expect(records.get('packs', kept!.id)).toBeDefined();
    expect(records.get('packs', shipped!.id)).toBeUndefined();
    for (const table of TABLES) {
      const wanted = office.records.all(table).filter((row) => row.seq > floor || isLive(table, row));
      expect(records.size(table), table).toBe(wanted.length);
    }
    expect(pages.flatMap(({ answered }) => answered)).toEqual([...new Set(entries.map(({ actionId }) => actionId))]);
    expect((await admin.pull({ since: pages.at(-1)!.cursor })).floor).toBeUndefined();
  });

  it("keeps colleagues' e-mails and picking figures from staff", async () => {
    const { admin, office, hire, send } = await openSite(kind);
    const picker = await hire();
    const bolt = office.product('BOLT');
    office.pick(office.salesOrder('SO-1', [[bolt, 1]]), office.stock(bolt, office.bin('A-01'), 1)[0]!);
    await send();
    const page = await picker.pull();
    expect(page).toMatchObject({ role: 'staff', changes: { pickSessions: [] } });
    expect(page.changes.users.map(({ email }) => email).sort()).toEqual(['', picker.user.email]);
    expect((await admin.pull()).changes.pickSessions).toHaveLength(1);
  });

  it('wakes waiting devices with a change, each with its own view of it', async () => {
    const { admin, office, hire, send } = await openSite(kind);
    const picker = await hire();
    const since = await admin.cursor();
    const waiting = Promise.all([admin, picker].map((who) => who.pull({ since, wait: 10 })));
    await sleep(150);
    office.user('picker2@example.com');
    await send();
    expect((await waiting).map(({ changes }) => changes.users[0]!.email)).toEqual(['picker2@example.com', '']);
  });

  it('ends a wait with nothing when nothing happens', async () => {
    const { admin } = await openSite(kind);
    const since = await admin.cursor();
    expect(await admin.pull({ since, wait: 0.2 })).toMatchObject({ cursor: since, more: false });
  });

  it('refuses a waiting device as soon as its user is disabled, and filters for one who is demoted', async () => {
    const { admin, hire } = await openSite(kind);
    const other = await hire('admin2@example.com', 'admin');
    async function waitingFor(change: object) {
      const waiting = other.call('GET', `/sync/pull?wait=10&since=${await admin.cursor()}`);
      await sleep(150);
      await admin.call('PATCH', `/users/${other.user.id}`, change);
      return waiting;
    }
    expect((await waitingFor({ role: 'staff' })).body).toMatchObject({ role: 'staff' });
    expect(await waitingFor({ active: false })).toMatchObject({ status: 403, body: { error: 'inactive' } });
  });

  it('refuses a cursor from another warehouse, another epoch, or the future', async () => {
    const { admin } = await openSite(kind);
    const [id, epoch] = (await admin.cursor()).split('.');
    const errorFor = async (since: string) => (await admin.call('GET', `/sync/pull?since=${since}`)).body.error;
    expect(await errorFor(`other.${epoch}.1`)).toBe('other_warehouse');
    expect(await errorFor(`${id}.other.1`)).toBe('restored');
    expect(await errorFor(`${id}.${epoch}.99`)).toBe('restored');
    expect(await errorFor('yesterday')).toBe('invalid');
  });
});
