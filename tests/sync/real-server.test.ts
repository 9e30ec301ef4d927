import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { SIZES } from '@/lib/store/platform';
import { Device } from '@/lib/sync/device';
import { dispatchOrder } from '@/lib/warehouse/actions/dispatching';
import { pickPack } from '@/lib/warehouse/actions/picking';
import { putAway } from '@/lib/warehouse/actions/storing';
import { connect } from '@/server/database/connect';
import { readAll } from '@/server/database/read-records';
import { readSettings } from '@/server/settings';
import { backUp } from '@/server/upkeep/backup';
import { restore } from '@/server/upkeep/restore';
import { startServer, type ServerOptions } from '@/tests/support/server';
import { standInPlatform } from '@/tests/support/stand-in-platform';
import { TestWarehouse } from '@/tests/support/warehouse';

const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 60_000, interval: 20 });

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'warehouse-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** The real server over HTTP, which can be stopped and brought back on other data while the phones keep their address. */
async function site(conditions: ServerOptions['conditions'] = {}) {
  let server = await startServer({ dataDir: scratchFolder(), conditions });
  const { token, user } = await server.signIn(server.adminEmail);
  const office = new TestWarehouse(user);
  const [bolt, binA, binB] = [office.product('BOLT'), office.bin('A-01'), office.bin('B-01')];
  const packs = office.stock(bolt, binA, 300, 10);
  const order = office.salesOrder('SO-1', [[bolt, 10]]);
  await server.ok('POST', '/sync/push', { token, body: office.takeEntries() });
  onTestFinished(() => server.stop());

  async function signIn(device: Device) {
    await eventually(async () => expect((await device.requestCode(user.email)).ok).toBe(true));
    await device.signIn(user.email, server.codeFor(user.email));
    await eventually(() => expect(device.status.label).toBe('Synced'));
  }

  return {
    ...{ binB, packs, order, signIn },
    server: () => server,
    packsInB: async () =>
      (await readAll(server.warehouse.queries, 'packs')).filter(({ binId }) => binId === binB.id).length,
    async phone() {
      const send = (url: string, request) => fetch(server.url + url.replace('http://warehouse.test', ''), request);
      const device = await Device.open(
        standInPlatform({ send, fixedServerUrl: 'http://warehouse.test', sizes: { ...SIZES, filedTogether: 2 } }),
      );
      onTestFinished(() => device.close());
      await signIn(device);
      return device;
    },
    async comeBack(prepare: (dataDir: string) => unknown) {
      const dataDir = scratchFolder();
      await server.stop();
      await prepare(dataDir);
      server = await startServer({ dataDir, conditions });
    },
    async takeBackup() {
      const lines: string[] = [];
      await backUp(server.warehouse, (some) => lines.push(...some));
      return async (dataDir: string) => {
        const database = connect(readSettings({ DATA_DIR: dataDir }).database);
        await restore(database, lines);
        await database.queries.destroy();
      };
    },
    /** Three acknowledged moves: two packed away, and one still in the journal. */
    async moveThree(device: Device) {
      for (const [at, pack] of packs.slice(0, 3).entries()) {
        await device.store.perform(putAway(pack, binB));
        await eventually(() => expect(device.store.replica.position.coveredThrough).toBe(at + 1));
        await device.store.housekeeper.save();
      }
      await eventually(() => expect(device.status.label).toBe('Synced'));
    },
  };
}

test('a pick and its dispatch reach a second device by themselves, and the note can be downloaded', async () => {
  const { phone, packs, order } = await site({ pageRows: 3 });
  const [picker, office] = [await phone(), await phone()];
  expect(office.store.records.all('packs')).toHaveLength(30);

  await picker.store.perform(pickPack({ line: picker.store.records.all('soLines')[0], pack: packs[0], qty: 10 }));
  await picker.store.perform(dispatchOrder({ soId: order.id, scannedPackIds: [packs[0].id], carrier: 'Van' }));
  await eventually(() => expect(office.store.records.all('dispatches')[0].noteFileKey).not.toBeNull());
  const file = await office.link.bytes(`/files/${office.store.records.all('dispatches')[0].noteFileKey}`);
  expect(Buffer.from(file).toString()).toMatch(/^%PDF/);
});

test('after a restore, a device brings back the scans that it made since the backup', async () => {
  const { phone, takeBackup, comeBack, moveThree, packsInB, server, binB } = await site();
  const picker = await phone();
  const backup = await takeBackup();
  await moveThree(picker);
  await comeBack(backup);

  await eventually(() => expect(picker.store.replica.position.cursor).toContain(server().warehouse.identity));
  expect([await packsInB(), picker.store.records.count('packsByBin', binB.id)]).toEqual([3, 3]);
});

test('they come back at the next sign-in if the restore also lost the device’s token', async () => {
  const { phone, takeBackup, comeBack, moveThree, packsInB, signIn } = await site();
  const backup = await takeBackup();
  const picker = await phone();
  await moveThree(picker);
  await comeBack(backup);
  await eventually(() => expect(picker.session.phase).toBe('signed-out'));

  await signIn(picker);
  expect(await packsInB()).toBe(3);
});

test('they also come back if the server first started on an empty disk', async () => {
  const { phone, takeBackup, comeBack, moveThree, packsInB, signIn } = await site();
  const backup = await takeBackup();
  const picker = await phone();
  await moveThree(picker);
  await comeBack(() => undefined);
  await eventually(() => expect(picker.session.phase).toBe('signed-out'));

  await comeBack(backup);
  await signIn(picker);
  expect(await packsInB()).toBe(3);
});

test('and if the database file was copied back by hand, which draws no new epoch', async () => {
  const { phone, comeBack, moveThree, packsInB, server } = await site();
  const picker = await phone();
  const [original, copy] = [server().dataDir, scratchFolder()];
  await comeBack((dataDir) => [copy, dataDir].forEach((to) => cpSync(original, to, { recursive: true })));
  await moveThree(picker);
  await comeBack((dataDir) => cpSync(copy, dataDir, { recursive: true }));
  await eventually(async () => expect([await packsInB(), picker.status.label]).toEqual([3, 'Synced']));
});

test('signing out revokes the token', async () => {
  const { phone, server } = await site();
  const picker = await phone();
  const token = await picker.platform.tokens.read();
  await picker.signOut();
  await eventually(async () => expect((await server().call('GET', '/sync/pull', { token })).status).toBe(401));
});

test('a long import reports its progress line by line', async () => {
  const { phone } = await site();
  const admin = await phone();
  const rows = Array.from({ length: 3000 }, (_, at) => `SKU-${at},Écrou ${at}`);
  const lines: unknown[] = [];
  await admin.link.lines(
    'POST',
    '/import/products',
    { body: ['sku,name', ...rows].join('\n'), contentType: 'text/csv', timeOut: 100_000 },
    (line) => lines.push(line),
  );
  expect(lines.length).toBeGreaterThan(1);
  await eventually(() => expect(admin.store.records.all('products')).toHaveLength(3001));
});
