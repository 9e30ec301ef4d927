import { expect, test } from 'vitest';
import { SIZES } from '@/lib/store/platform';
import { countScanError } from '@/lib/warehouse/actions/picking';
import { createRecord } from '@/lib/warehouse/actions/records';
import { putAway } from '@/lib/warehouse/actions/storing';
import { smallWarehouse } from '@/tests/support/stand-in-device';

const DAY = 24 * 60 * 60 * 1000;

test('a scan is neither shown nor sent until it is in the journal', async () => {
  const { phone, time, received, binA, pushes } = await smallWarehouse();
  const picker = await phone();
  picker.platform.storage.beforeWrite = () => time.sleep(500);

  const scan = picker.act(putAway(received[0], binA));
  await time.advance(499);
  expect([picker.records.get('packs', received[0].id).status, picker.badge, pushes()]).toEqual([
    'received',
    'Synced',
    [],
  ]);

  await time.finish(scan);
  expect([picker.records.get('packs', received[0].id).status, picker.badge]).toEqual(['stored', 'Pending 1']);
});

test('a scan is one write of one key', async () => {
  const { phone, received, binA } = await smallWarehouse();
  const picker = await phone();
  const written = [];
  picker.platform.storage.beforeWrite = (key) => void written.push(key);
  await picker.act(putAway(received[0], binA));
  expect(written).toEqual(['action/1']);
});

test('a failed write is shown as a failure, and the scan never happens', async () => {
  const { phone, time, received, binA, pushes } = await smallWarehouse();
  const picker = await phone();
  picker.platform.storage.beforeWrite = () => Promise.reject(new Error('disk I/O error'));
  expect(await picker.device.store.perform(putAway(received[0], binA))).toMatchObject({
    refusal: { code: 'not_saved' },
  });

  picker.platform.storage.beforeWrite = () => undefined;
  await picker.restart();
  await time.advance(5000);
  expect([picker.records.get('packs', received[0].id).status, pushes()]).toEqual(['received', []]);
});

test('a double tap books once, because the second tap meets the first one’s result', async () => {
  const { phone, time, received, binA } = await smallWarehouse();
  const picker = await phone();
  picker.platform.storage.beforeWrite = () => time.sleep(50);
  const taps = [1, 2].map(() => picker.device.store.perform(putAway(received[0], binA)));
  expect(await time.finish(Promise.all(taps))).toMatchObject([
    { ok: true },
    { refusal: { code: 'pack_already_used' } },
  ]);
});

test('scans made offline are still shown, in order, after a restart, and then drain by themselves', async () => {
  const { phone, time, server, received, binA, binB } = await smallWarehouse();
  const picker = await phone();
  picker.setReachable(false);
  const { id } = received[0];
  for (let scan = 0; scan < 12; scan += 1)
    await picker.act(putAway(picker.records.get('packs', id), scan % 2 ? binB : binA));

  await picker.restart();
  expect([picker.records.get('packs', id).binId, picker.badge]).toEqual([binB.id, 'Pending 12']);

  picker.setReachable(true);
  await time.advance(100);
  expect([server.records.get('packs', id).binId, picker.badge]).toEqual([binB.id, 'Synced']);
  expect(server.records.size('rejections')).toBe(0);
});

test('an action too large for one push, or for Android to read back, is refused at once', async () => {
  const { phone, server, order } = await smallWarehouse();
  const admin = await phone(server.admin.email);
  const many = await admin.device.store.perform((scene) => {
    for (let at = 0; at <= 5000; at += 1) scene.edit({ kind: 'pickScans', soId: order.id, accepted: 1, errors: 0 });
  });
  const logo = { dataUri: `data:image/png;base64,iVBORw0KGg${'A'.repeat(199_000)}`, width: 1, height: 1 };
  const heavy = await admin.device.store.perform((scene) => {
    for (let at = 0; at < 10; at += 1) createRecord('logos', logo)(scene);
  });
  expect([many, heavy]).toMatchObject([{ refusal: { code: 'too_many' } }, { refusal: { code: 'too_many' } }]);
  expect(admin.badge).toBe('Synced');
});

test('a kill while they are being packed away loses none of the actions that a restore would need', async () => {
  const { phone, time, order } = await smallWarehouse();
  const picker = await phone(undefined, { sizes: { ...SIZES, filedTogether: 2 } });
  picker.setReachable(false);
  for (let count = 0; count < 3; count += 1) await picker.act(countScanError(order.id));
  const { storage } = picker.platform;
  storage.beforeWrite = (key) =>
    key === 'action/2' && !storage.values.has('action/1') ? new Promise(() => {}) : undefined;
  picker.setReachable(true);
  await time.advance(3000);

  storage.beforeWrite = () => undefined;
  await picker.restart();
  await time.finish(picker.device.store.historyLoad);
  const { store } = picker.device;
  await store.housekeeper.save();
  await store.update({ warehouse: `${store.profile.warehouse}-restored` });
  expect(store.outbox.map(({ number }) => number)).toEqual([1, 2, 3]);
});

test('acknowledged actions are packed into a few keys, and kept for seven days', async () => {
  const { phone, time, order } = await smallWarehouse();
  let skew = 0;
  const picker = await phone(undefined, {
    clock: { now: () => time.now() + skew, after: (delay, work) => time.after(delay, work) },
  });
  const scan = () => picker.act((scene) => scene.edit({ kind: 'pickScans', soId: order.id, accepted: 1, errors: 0 }));
  const kept = () => picker.stored().match(/pickScans/g)?.length;
  for (let count = 0; count < 500; count += 1) await scan();
  await time.advance(3000);
  expect(picker.platform.storage.values.size).toBeLessThan(50);

  skew = 6.9 * DAY;
  await scan();
  await time.advance(3000);
  expect(kept()).toBe(501);

  skew = 7.1 * DAY;
  await scan();
  await time.advance(3000);
  expect(kept()).toBe(2);
});
