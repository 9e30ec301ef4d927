import { expect, test } from 'vitest';
import { SIZES } from '@/lib/store/platform';
import { advanceDispatch } from '@/lib/warehouse/actions/dispatching';
import { countScanError } from '@/lib/warehouse/actions/picking';
import { putAway } from '@/lib/warehouse/actions/storing';
import { TABLES } from '@/lib/warehouse/records';
import { PICKER, smallWarehouse, type TestPhone } from '@/tests/support/stand-in-device';
import { ANDROID_BYTES, MemoryStorage } from '@/tests/support/stand-in-platform';

async function warehouseOf(thousands: number) {
  const warehouse = await smallWarehouse();
  const { office, bolt, binA, binB, time } = warehouse;
  const packs = Array.from({ length: thousands }, () => office.stock(bolt, binA, 1000, 1)).flat();
  await office.push();

  async function move(some: typeof packs) {
    for (const { id } of some) {
      const pack = office.get('packs', id);
      office.act(putAway(pack, pack.binId === binA.id ? binB : binA));
    }
    await office.push();
    await time.advance(1500);
  }

  async function reopenOffline(phone: TestPhone) {
    phone.setReachable(false);
    await phone.restart();
    await time.finish(phone.device.store.historyLoad);
  }
  return { ...warehouse, packs, move, reopenOffline };
}

const contents = ({ records }: TestPhone) =>
  TABLES.map((table) => new Map(records.all(table).map((row) => [row.id, JSON.stringify(row)])));

test('the app opens offline with all that it had, ready to scan before its history is read', async () => {
  const { phone, time } = await warehouseOf(2);
  const picker = await phone();
  const before = contents(picker);
  picker.setReachable(false);
  await picker.restart();
  expect([
    picker.device.session.phase,
    picker.records.all('packs').length,
    picker.records.all('movements').length,
  ]).toEqual(['ready', 2004, 0]);

  await time.finish(picker.device.store.historyLoad);
  expect(contents(picker)).toEqual(before);
});

test('no stored value passes 512 KB, not even for one very long record', async () => {
  const { phone, server, office, time, picker: user, reopenOffline } = await warehouseOf(2);
  const message = '📦語'.repeat(250_000);
  server.records.set('rejections', 'long', {
    id: 'long',
    seq: 1,
    userId: user.id,
    message,
    entries: [],
    settled: null,
  });
  await office.push();
  const picker = await phone();
  await time.advance(1500);
  const values = [...picker.platform.storage.values.values()];
  expect(Math.max(...values.map((value) => Buffer.byteLength(value)))).toBeLessThan(512 * 1024);
  expect(values.every((value) => value.isWellFormed())).toBe(true);

  await reopenOffline(picker);
  expect(picker.records.get('rejections', 'long').message === message).toBe(true);
});

test('what a save writes follows what changed, and storage does not grow with repeated changes', async () => {
  const { phone, packs, move, reopenOffline } = await warehouseOf(4);
  const picker = await phone(PICKER, { sizes: { ...SIZES, movements: 100 } });
  const { storage } = picker.platform;
  const [whole, written] = [storage.bytes, storage.bytesWritten];
  await move(packs.slice(0, 1));
  expect(storage.bytesWritten - written).toBeLessThan(whole / 20);

  for (let round = 0; round < 60; round += 1) await move(packs.slice(round * 30, round * 30 + 100));
  expect(storage.bytes).toBeLessThan(whole * 1.6);
  const before = contents(picker);
  await reopenOffline(picker);
  expect(contents(picker)).toEqual(before);
});

test('killed at any write of a save, the app opens on the old records or the new, and counts its own scan once', async () => {
  for (let writes = 0, wasKilled = true; wasKilled; writes += 1) {
    const { phone, time, order, received, move, reopenOffline, binA } = await warehouseOf(0);
    const picker = await phone(PICKER, { sizes: { ...SIZES, pageLength: 900, filedTogether: 1 } });
    await picker.act(countScanError(order.id));
    let left = writes;
    picker.platform.storage.beforeWrite = () => (left-- > 0 ? undefined : new Promise(() => undefined));
    await time.advance(100);
    await move(received);
    wasKilled = left < 0;

    picker.platform.storage.beforeWrite = () => undefined;
    await reopenOffline(picker);
    const [inBin, movements] = [picker.records.count('packsByBin', binA.id), picker.records.all('movements').length];
    expect([
      [1, 4],
      [4, 7],
    ]).toContainEqual([inBin, movements]);
    expect(picker.records.all('pickSessions')).toMatchObject([{ scanErrors: 1 }]);
  }
});

test('a shipment that changes after it has become history does not come back as it was', async () => {
  const { phone, time, order, stored, office, reopenOffline } = await warehouseOf(0);
  office.pick(order, stored);
  const { id } = office.dispatch(order);
  await office.push();
  const picker = await phone(PICKER, { sizes: { ...SIZES, pageLength: 20_000 } });
  await picker.device.link.json('PUT', `/files/dispatch-notes/${id}`, {
    body: '%PDF-',
    contentType: 'application/pdf',
  });
  await time.advance(1500);
  await picker.act(advanceDispatch(id, 'shipped'));
  await time.advance(1500);

  await reopenOffline(picker);
  expect(picker.records.get('dispatches', id).status).toBe('shipped');
});

test('past its bound a device drops the oldest history and keeps all that is live', async () => {
  const { phone, packs, move, order, stored, office, reopenOffline } = await warehouseOf(1);
  office.pick(order, stored);
  office.dispatch(order);
  const picker = await phone(PICKER, { sizes: { ...SIZES, movements: 1100 } });
  await move([]);
  const shipped = picker.records.get('packs', stored.id);
  await move(packs);
  await move(packs.slice(0, 300));

  await reopenOffline(picker);
  expect(picker.records.all('movements').map(({ type }) => type)).toEqual(Array(1100).fill('move'));
  expect(picker.records.all('packs')).toHaveLength(1003);
  expect(picker.records.get('salesOrders', order.id)).toBeUndefined();

  const fromTheFuture = { ...shipped, id: 'newer', seq: 1e9 };
  picker.device.store.borrow([shipped, fromTheFuture].map((row) => ({ table: 'packs', id: row.id, row })));
  expect([picker.records.get('packs', stored.id), picker.records.get('packs', 'newer')]).toEqual([shipped, undefined]);
});

test('in Android’s 6 MB, history gives way to scans, then the records, and no unsent scan ever does', async () => {
  const { phone, time, order, server } = await warehouseOf(8);
  const picker = await phone(PICKER, { storage: new MemoryStorage(ANDROID_BYTES) });
  const { snapshot, housekeeper } = picker.device.store;
  await time.advance(1500);
  expect(snapshot.manifest.history.length).toBeGreaterThan(0);
  picker.setReachable(false);

  let scans = 0;
  const scanWhile = async (goOn: () => unknown) => {
    const fifty = (scene) => Array.from({ length: 50 }, () => countScanError(order.id)(scene));
    while (goOn() && (await picker.device.store.perform(fifty)).ok) scans += 50;
  };
  await scanWhile(() => snapshot.manifest.history.length > 0);
  expect([snapshot.manifest.live.length > 0, housekeeper.cramped]).toEqual([true, false]);
  await scanWhile(() => true);
  expect([snapshot.manifest, housekeeper.cramped]).toEqual([null, true]);
  expect([...picker.platform.storage.values.keys()].filter((key) => !key.startsWith('action/'))).toEqual(['profile']);

  await picker.restart();
  picker.setReachable(true);
  await time.advance(5000);
  expect(picker.badge).toBe('Synced');
  expect(server.records.all('pickSessions')).toMatchObject([{ scanErrors: scans }]);
});

test('a warehouse too large for the device’s storage still works, and says what that means', async () => {
  const { phone, time, packs, binB, server } = await warehouseOf(1);
  const picker = await phone(PICKER, { storage: new MemoryStorage(100_000) });
  await time.advance(1500);
  expect(picker.device.status.problem).toMatch(/no room/);

  await picker.act(putAway(packs[0], binB));
  await time.advance(1500);
  expect(server.records.get('packs', packs[0].id).binId).toBe(binB.id);
});

test('a lost page costs a fresh pull, and none of the queue', async () => {
  const { phone, time, received, binA, server } = await warehouseOf(0);
  const picker = await phone();
  picker.setReachable(false);
  await picker.act(putAway(received[0], binA));
  await picker.platform.storage.remove(['page/1.0']);
  await picker.restart();
  expect([picker.device.session.phase, picker.badge]).toEqual(['first-sync', 'Pending 1']);

  picker.setReachable(true);
  await time.advance(100);
  expect(picker.records.get('packs', received[0].id)).toEqual({
    ...server.records.get('packs', received[0].id),
    binId: binA.id,
  });
});
