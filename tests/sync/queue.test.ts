import { expect, test } from 'vitest';
import { dispatchOrder, reviseDispatch } from '@/lib/warehouse/actions/dispatching';
import { countScanError, pickPack } from '@/lib/warehouse/actions/picking';
import { putAway } from '@/lib/warehouse/actions/storing';
import { PICKER, smallWarehouse, type TestPhone } from '@/tests/support/stand-in-device';

const lineOf = (phone: TestPhone) => phone.records.all('soLines')[0];

test('the badge goes Offline, Pending 1, Synced, and a second device sees the new bin', async () => {
  const { phone, time, received, binA } = await smallWarehouse();
  const [picker, colleague] = [await phone(), await phone()];
  const badges = [picker.badge];
  picker.setReachable(false);
  badges.push(picker.badge);
  await picker.act(putAway(received[0], binA));
  await time.advance(60_000);
  badges.push(picker.badge);
  picker.setReachable(true);
  await time.advance(100);
  expect([...badges, picker.badge]).toEqual(['Synced', 'Offline', 'Pending 1', 'Synced']);
  expect(colleague.records.get('packs', received[0].id).binId).toBe(binA.id);
});

test('the second pick of a pack drops out, reopens its line, and waits in Needs attention', async () => {
  const { phone, time, stored, binB, office } = await smallWarehouse();
  const picker = await phone();
  picker.setReachable(false);
  await picker.act(pickPack({ line: lineOf(picker), pack: stored, qty: 4 }));
  expect([picker.badge, lineOf(picker).qtyPicked]).toEqual(['Pending 1', 4]);
  office.act(putAway(stored, binB));
  await office.push();

  picker.setReachable(true);
  await time.advance(100);
  expect([picker.badge, lineOf(picker).qtyPicked, picker.records.all('packs').length]).toEqual(['Synced', 0, 4]);
  expect(picker.records.all('rejections')).toMatchObject([{ reason: 'pack_already_used', settled: null }]);
});

test('a scan whose answer is lost is shown once and booked once', async () => {
  const { phone, time, order, server, pushes } = await smallWarehouse();
  const picker = await phone();
  const shown = new Set();
  server.fail({ path: '/sync/push', loseAnswer: true, times: 2 });
  await picker.act(countScanError(order.id));
  picker.device.changed.listen(() => shown.add(picker.records.all('pickSessions')[0]?.scanErrors));
  await time.advance(10_000);
  expect([pushes().length, picker.badge, [...shown]]).toEqual([3, 'Synced', [1]]);
  expect(server.records.all('pickSessions')).toMatchObject([{ scanErrors: 1 }]);
});

test('a slow push times out after 15 seconds and stays queued', async () => {
  const { phone, time, received, binA, server } = await smallWarehouse();
  const picker = await phone();
  server.fail({ path: '/sync/push', delay: new Promise(() => undefined) });
  await picker.act(putAway(received[0], binA));
  await time.advance(14_999);
  expect(server.log.filter(({ path }) => path === '/sync/push')).toHaveLength(1);
  await time.advance(1);
  expect(picker.device.status).toMatchObject({ label: 'Pending 1', problem: expect.stringMatching(/too long/) });
  await time.advance(1000);
  expect(picker.device.status.pending).toBe(0);
});

test('retries back off to half a minute, and further scans do not hurry them', async () => {
  const { phone, time, order, server } = await smallWarehouse();
  const tries: number[] = [];
  const picker = await phone(PICKER, {
    send: (url, request) => (url.endsWith('/push') && tries.push(time.now()), server.send(url, request)),
  });
  server.fail({ path: '/sync/push', status: 500, times: Infinity });
  server.fail({ path: '/sync/pull', status: 500, times: Infinity });
  for (let second = 0; second < 200; second += 1) {
    await picker.act(countScanError(order.id));
    await time.advance(1000);
  }
  const gaps = tries.slice(1).map((at, index) => at - tries[index]);
  gaps.forEach((gap, index) => {
    const longest = Math.min(1000 * 2 ** index, 30_000);
    expect(gap).toBeGreaterThanOrEqual(longest / 2 - 1);
    expect(gap).toBeLessThanOrEqual(longest + 1);
  });
  expect(gaps.length).toBeGreaterThan(8);

  server.mend();
  await time.advance(31_000);
  expect(server.records.all('pickSessions')).toMatchObject([{ scanErrors: 200 }]);
});

test('a batch that is too large is halved, and never in the middle of an action', async () => {
  const { phone, time, server, stored, pushes } = await smallWarehouse();
  const picker = await phone();
  picker.setReachable(false);
  for (let picks = 0; picks < 8; picks += 1) {
    await picker.act(pickPack({ line: lineOf(picker), pack: picker.records.get('packs', stored.id), qty: 1 }));
  }
  server.fail({ path: '/sync/push', status: 413, times: 2 });
  picker.setReachable(true);
  await time.advance(10_000);

  const actions = pushes().map((entries) => entries.length / 3);
  expect(actions.slice(0, 3)).toEqual([8, 4, 2]);
  expect(actions.every(Number.isInteger)).toBe(true);
  expect(server.records.all('soLines')).toMatchObject([{ qtyPicked: 8 }]);
});

test('a Wi-Fi login page is not taken for the server’s answer', async () => {
  const { phone, time, server, received, binA } = await smallWarehouse();
  let page: string | null = null;
  const picker = await phone(PICKER, {
    send: async (url, request) => (page ? new Response(page) : server.send(url, request)),
  });
  await picker.act(putAway(received[0], binA));
  for (page of ['<html>Accept the terms</html>', '[]', '{}', 'null']) {
    picker.device.syncNow();
    await time.advance(100);
    expect(picker.device.status).toMatchObject({
      label: 'Pending 1',
      online: false,
      problem: expect.stringMatching(/Something other/),
    });
  }
});

test('each revision of a note is uploaded after its dispatch, also after a failure and a restart', async () => {
  const { phone, time, server, stored, order } = await smallWarehouse();
  const [picker] = [
    await phone(),
    await phone(PICKER, { drawNote: () => expect.fail('It is not this phone’s note.') }),
  ];
  picker.setReachable(false);
  await picker.act(pickPack({ line: lineOf(picker), pack: stored, qty: 10 }));
  const id = await picker.act(dispatchOrder({ soId: order.id, scannedPackIds: [stored.id], carrier: 'Van' }));
  await picker.act(reviseDispatch(picker.records.get('dispatches', id), { carrier: 'Van', trackingRef: 'T1' }));
  server.fail({ path: '/files', status: 500, times: Infinity });
  picker.setReachable(true);
  await time.advance(2000);
  expect(picker.device.status).toMatchObject({
    pending: 0,
    problem: expect.stringMatching(/^Dispatch note DN\w+ is not yet/),
  });

  server.mend();
  await picker.restart();
  await time.advance(2000);
  const { note, noteFileKey } = picker.records.get('dispatches', id);
  expect([[...server.files.keys()], noteFileKey]).toEqual([
    [`${note.number}-1.pdf`, `${note.number}-2.pdf`],
    `${note.number}-2.pdf`,
  ]);
  const paths = server.log.map(({ path }) => path);
  expect(paths.indexOf('/sync/push')).toBeLessThan(paths.findIndex((path) => path.startsWith('/files')));
});
