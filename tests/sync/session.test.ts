import { expect, test } from 'vitest';
import { readServerAddress } from '@/lib/sync/server-address';
import { strandedQueues } from '@/lib/sync/status';
import { updateRecord } from '@/lib/warehouse/actions/records';
import { putAway } from '@/lib/warehouse/actions/storing';
import { PICKER, smallWarehouse } from '@/tests/support/stand-in-device';
import { StandInServer } from '@/tests/support/stand-in-server';

/** A picker has one scan acknowledged and one unsent when the server refuses their sign-in. */
async function signedOutBy(status: number) {
  const warehouse = await smallWarehouse();
  const { phone, time, server, received, binA } = warehouse;
  const shared = await phone();
  await shared.act(putAway(received[0], binA));
  await shared.device.store.remembered.set('work/pick', '1');
  await shared.device.store.remembered.set('label-size', '2');
  await time.advance(3000);
  server.fail({ path: '/sync/push', status });
  await shared.act(putAway(received[1], binA));
  await time.advance(100);
  return { ...warehouse, shared };
}

test.each([
  [401, /signed out/],
  [403, /disabled/],
])('a %i clears the token and the records, and the unsent queue alone waits for its author', async (status, notice) => {
  const { shared, server, received, binA } = await signedOutBy(status);
  expect(shared.device.session).toMatchObject({
    phase: 'signed-out',
    user: null,
    notice: expect.stringMatching(notice),
  });
  expect([await shared.platform.tokens.read(), shared.records.all('packs')]).toEqual([null, []]);
  expect([...shared.platform.storage.values.keys()].sort()).toEqual(['action/2', 'profile', 'remembered/label-size']);

  await shared.restart();
  await shared.signIn(PICKER);
  expect([shared.badge, server.records.get('packs', received[1].id).binId]).toEqual(['Synced', binA.id]);
});

test('signing out leaves nothing acknowledged behind, even while an answer is being stored', async () => {
  const { phone, time, received, binA } = await smallWarehouse();
  const picker = await phone();
  await picker.act(putAway(received[0], binA));
  let slowWrites = 1;
  picker.platform.storage.beforeWrite = () => (slowWrites-- > 0 ? time.sleep(500) : undefined);
  await time.advance(10);
  await time.finish(picker.device.signOut());
  await time.advance(2000);
  expect([...picker.platform.storage.values.keys()]).toEqual(['profile']);
});

test('a colleague on staff neither sees, sends nor discards what was left behind', async () => {
  const { shared, office, time, picker, received } = await signedOutBy(401);
  office.user('other@example.com');
  await office.push();
  await shared.signIn('other@example.com');
  const tries = [await shared.device.sendOnBehalf(picker.id), await shared.device.discardQueue(picker.id)];
  await time.advance(1000);
  expect(tries).toMatchObject([{ refusal: { code: 'forbidden' } }, { refusal: { code: 'forbidden' } }]);
  expect([shared.badge, shared.records.get('packs', received[1].id).status]).toEqual(['Synced', 'received']);
  expect(shared.device.store.stranded).toHaveLength(1);
});

test('an admin can send it on its author’s behalf, and both names are recorded', async () => {
  const { shared, server, time, picker, received } = await signedOutBy(403);
  await shared.signIn(server.admin.email);
  expect(strandedQueues(shared.device.store.stranded)).toEqual([
    { userId: picker.id, displayName: 'Picker 1', count: 1 },
  ]);

  await shared.device.sendOnBehalf(picker.id);
  await time.advance(100);
  const { lastMovementId } = server.records.get('packs', received[1].id);
  expect(server.records.get('movements', lastMovementId)).toMatchObject({ userId: picker.id, sentBy: server.admin.id });
  expect(shared.device.store.stranded).toEqual([]);
});

test('a hand-over by an admin who has since been made staff is not sent, and waits again', async () => {
  const { shared, office, time, picker, pushes } = await signedOutBy(401);
  const deputy = office.user('deputy@example.com', { role: 'admin' });
  await office.push();
  await shared.signIn(deputy.email);
  shared.setReachable(false);
  await shared.device.sendOnBehalf(picker.id);
  office.act(updateRecord('users', deputy, { role: 'staff' }));
  await office.push();

  const before = pushes().length;
  shared.setReachable(true);
  await time.advance(3000);
  expect([pushes().length, shared.badge, shared.device.store.stranded.length]).toEqual([before, 'Synced', 1]);
});

test('an admin can discard it for good', async () => {
  const { shared, server, picker, received } = await signedOutBy(403);
  await shared.signIn(server.admin.email);
  await shared.device.discardQueue(picker.id);
  await shared.device.signOut();
  await shared.restart();
  await shared.signIn(PICKER);
  expect([shared.badge, server.records.get('packs', received[1].id).status]).toEqual(['Synced', 'received']);
});

test('an admin who is made staff loses what only admins may see, and keeps their unsent scan', async () => {
  const { phone, office, server, time, received, binA } = await smallWarehouse();
  const deputy = office.user('deputy@example.com', { role: 'admin' });
  await office.push();
  const demoted = await phone(deputy.email);
  expect(demoted.stored()).toContain(PICKER);

  server.fail({ path: '/sync/push', status: 500 });
  await demoted.act(putAway(received[0], binA));
  office.act(updateRecord('users', deputy, { role: 'staff' }));
  await office.push();
  await time.advance(3000);
  expect(demoted.device.session).toMatchObject({ phase: 'ready', user: { role: 'staff' } });
  expect(demoted.stored()).not.toContain(PICKER);
  expect(server.records.get('packs', received[0].id).binId).toBe(binA.id);
});

test('a queue goes only to its own warehouse, even for the same user at the same address', async () => {
  const { phone, server, time, received, binA } = await smallWarehouse();
  const other = new StandInServer();
  other.records.set('users', other.admin.id, null);
  other.records.set('users', server.admin.id, server.records.get('users', server.admin.id));
  let answering = server;
  const admin = await phone(server.admin.email, { send: (url, request) => answering.send(url, request) });
  answering = other;
  await admin.act(putAway(received[0], binA));
  await time.advance(100);
  await admin.signIn(server.admin.email);
  expect([admin.badge, other.records.size('rejections'), admin.device.store.stranded]).toEqual(['Synced', 0, []]);

  answering = server;
  admin.device.syncNow();
  await time.advance(1000);
  if (!admin.device.session.user) await admin.signIn(server.admin.email);
  expect(server.records.get('packs', received[0].id).binId).toBe(binA.id);
});

test('sign-in says why it failed, and shows no data', async () => {
  const { phone, server } = await smallWarehouse();
  const { device, records } = await phone(null);
  const messages = [await device.requestCode('stranger@example.com'), await device.signIn(PICKER, '000')];
  server.setReachable(false);
  messages.push(await device.requestCode(PICKER));
  expect(messages.map(({ refusal }) => refusal.message)).toEqual([
    'Account not provisioned – contact your administrator',
    expect.stringMatching(/wrong or has expired/),
    expect.stringMatching(/could not be reached/),
  ]);
  expect([device.session.phase, records.all('products')]).toEqual(['signed-out', []]);
});

test('a phone asks for its server once, and takes only an address at which a warehouse answers', async () => {
  const { phone, server } = await smallWarehouse();
  const send = async (url, request) => (url.includes('shop') ? new Response('{}') : server.send(url, request));
  const fresh = await phone(null, { fixedServerUrl: undefined, send });
  for (const typed of ['', 'two words', 'ftp://stock.test', 'shop.test'])
    expect((await fresh.device.setServerUrl(typed)).ok).toBe(false);
  expect(fresh.device.session.phase).toBe('needs-server');

  await fresh.device.setServerUrl(' Stock.test/ ');
  await fresh.restart();
  expect(fresh.device.session).toMatchObject({ phase: 'signed-out', serverUrl: 'https://stock.test' });

  await fresh.signIn(PICKER);
  expect(await fresh.device.setServerUrl('elsewhere.test')).toMatchObject({ refusal: { code: 'forbidden' } });
});

test.each([
  ['192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['depot.local', 'http://depot.local'],
  ['stock.example.com', 'https://stock.example.com'],
  ['10.example.com', 'https://10.example.com'],
  ['http://stock.example.com/depot/', 'http://stock.example.com/depot'],
  ['https://user@stock.example.com', null],
])('the address %s is read as %s', (typed, address) => {
  expect(readServerAddress(typed)).toBe(address);
});
