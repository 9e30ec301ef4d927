import { updateRecord } from '@/lib/warehouse/actions/records';
import { putAway } from '@/lib/warehouse/actions/storing';
import { soLinesOf } from '@/lib/warehouse/lookups';
import { button } from '@/tests/support/on-page';

import { expect, expectAccessible, expectSync, scan, shot, test } from '../support/browser';
import { furnish, pickedOrder } from '../support/floor';
import { answer, refusal, said, scanBinAndPack, setOffline, synced } from '../support/floor-pages';

/** Sends what a device did while it was out of date. The server must reject it. */
async function pushLate(server, warehouse, late, email) {
  await warehouse.push();
  const { token } = await server.signIn(email);
  const answers = await server.ok('POST', '/sync/push', { token, body: late.takeEntries() });
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set(['rejected']));
}

/** Picker 1 took 4 of a pack of 10, offline, after a colleague had taken 3. */
async function withRejectedPick(server, warehouse) {
  const { bolt, shelf, picker } = furnish(warehouse);
  const [pack] = warehouse.stock(bolt, shelf, 10);
  const order = warehouse.salesOrder('SO-1', [[bolt, 4]]);
  const late = warehouse.fork({ userId: picker.id });
  late.pick(order, pack, 4);
  warehouse.pick(warehouse.salesOrder('SO-2', [[bolt, 3]]), pack, 3);
  await pushLate(server, warehouse, late, picker.email);
  return { pack, order };
}

const expectAllClear = (page) => expect(page.getByRole('heading', { name: 'Nothing needs attention' })).toBeVisible();
const howSettled = async (warehouse) => (await warehouse.pull()).all('rejections').map(({ settled }) => settled?.how);

test('two devices pick one pack: the first to sync wins, and the second’s line reopens', async ({
  device,
  warehouse,
}) => {
  const { bolt, shelf, picker } = furnish(warehouse);
  const rival = warehouse.user('picker2@example.com', { displayName: 'Picker 2' });
  const [pack] = warehouse.stock(bolt, shelf, 10);
  const order = warehouse.salesOrder('SO-1', [[bolt, 4]], { customer: 'Harbour Marine' });
  const rivalOrder = warehouse.salesOrder('SO-2', [[bolt, 3]]);
  const second = await device({ email: picker.email, path: `/pick/${order.id}` });
  const first = await device({ email: rival.email, path: `/pick/${rivalOrder.id}` });

  await setOffline(second, true);
  for (const page of [second, first]) {
    await scanBinAndPack(page, shelf, pack);
    await button(page, 'Pick').click();
    await expect(said(page, 'Order picked')).toBeVisible();
  }
  await expectSync(first, 'Synced');
  await setOffline(second, false);

  await expect(refusal(second, 'Put 4 × BOLT-M8 back in A-01-03.')).toContainText('Pack already used');
  await expect(second.getByTestId('pick-line')).toContainText(/0 of 4 pcs picked.*holds 7/);
  await expect(said(second, 'Picked 4')).toHaveCount(0);
  await expectAccessible(second);
  await button(second, 'Review').click();
  await expect(button(second, 'Book as done')).toHaveCount(0);
  await button(second, 'Try again').click();
  await expect(refusal(second, 'Still not booked')).toBeVisible();
  await button(second, 'Put back').click();
  await button(second, 'Yes').click();
  await expect(button(second, 'Review')).toHaveCount(0);

  await scanBinAndPack(second, shelf, pack);
  await button(second, 'Pick').click();
  await expect(said(second, 'Order picked')).toBeVisible();
  const records = await synced(second, warehouse);
  expect(records.get('packs', pack.id).qty).toBe(3);
  expect(await howSettled(warehouse)).toEqual(['putBack']);
});

test('an admin books a rejected pick as done', async ({ device, server, warehouse }) => {
  const { pack, order } = await withRejectedPick(server, warehouse);
  const page = await device({ path: '/attention' });
  await expect(page.getByTestId('rejection')).toContainText(
    /Picked 4 × BOLT-M8 for SO-1.*Picker 1.*Pack already used.*holding 7.*Put 4 × BOLT-M8 back in A-01-03/,
  );
  await expectAccessible(page);
  await shot(page, 'attention');

  await button(page, 'Book as done').click();
  await button(page, 'Book it').click();
  await expectAllClear(page);
  await expect.poll(() => howSettled(warehouse)).toEqual(['bookAsDone']);
  expect(warehouse.get('packs', pack.id).qty).toBe(3);
  expect(soLinesOf(warehouse.records, order.id)[0].qtyPicked).toBe(4);
});

test('an admin settles a rejected pick with an adjustment', async ({ device, server, warehouse }) => {
  const { pack } = await withRejectedPick(server, warehouse);
  const page = await device({ path: '/attention' });
  await button(page, 'Adjust').click();
  await button(page, `Adjust ${pack.barcode}`).click();
  await expect(page).toHaveURL(`/admin/adjust?packId=${pack.id}`);
  await button(page, 'Back').click();
  await button(page, 'Mark as adjusted').click();
  await button(page, 'Yes').click();
  await expectAllClear(page);
  await expect.poll(() => howSettled(warehouse)).toEqual(['adjusted']);
});

test('once the line is raised, Try again books a rejected receipt and its put-away under the same labels', async ({
  device,
  server,
  warehouse,
}) => {
  const { bolt, shelf, picker } = furnish(warehouse);
  const order = warehouse.purchaseOrder('PO-1', [[bolt, 10]]);
  const late = warehouse.fork({ userId: picker.id });
  const [pack] = late.receive(order, 10);
  late.act(putAway(pack, shelf));
  warehouse.receive(order, 6);
  await pushLate(server, warehouse, late, picker.email);
  const page = await device({ email: picker.email, path: '/attention' });
  const receipt = page.getByTestId('rejection').first();
  await expect(receipt).toContainText(/Received 10 × BOLT-M8 on PO-1.*More than was ordered.*1 later action/);

  const line = (await warehouse.pull()).get('poLines', pack.poLineId);
  warehouse.act(updateRecord('poLines', line, { qtyOrdered: 16 }));
  await warehouse.push();
  await expect(async () => {
    await button(receipt, 'Try again').click();
    await expect(receipt).toHaveCount(0, { timeout: 3000 });
  }).toPass();
  await expect.poll(() => howSettled(warehouse)).toEqual(['tryAgain', 'tryAgain']);
  expect(warehouse.get('packs', pack.id)).toMatchObject({ barcode: pack.barcode, binId: shelf.id });
});

test('an unconfirmed dispatch keeps its note, and blocks a second one until an admin settles it', async ({
  device,
  server,
  warehouse,
}) => {
  const floor = furnish(warehouse);
  const { order, bolts, nuts } = pickedOrder(warehouse, floor);
  const late = warehouse.fork({ userId: floor.picker.id });
  const { note } = late.dispatch(order);
  warehouse.act(putAway(nuts, floor.shelf));
  warehouse.pick(order, nuts);
  await pushLate(server, warehouse, late, floor.picker.email);

  const dock = await device({ email: floor.picker.email, path: `/dispatch/${order.id}` });
  await expect(said(dock, 'An earlier dispatch is not confirmed')).toBeVisible();
  await expect(button(dock, 'Confirm')).toBeDisabled();
  await button(dock, 'Review').click();
  await expect(dock.getByText('An administrator can settle this.')).toBeVisible();
  await button(dock, 'Unconfirmed note').click();
  await expect(
    dock
      .getByText(/not confirmed/i)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await button(dock, 'Back').click();

  const office = await device({ path: '/attention' });
  await expect(office.getByTestId('rejection')).toContainText(note.number);
  await button(office, 'Did not leave').click();
  await button(office, 'Yes').click();
  await answer(dock, 'Scan every pack', bolts.barcode);
  await scan(dock, nuts.barcode);
  await expect(button(dock, 'Confirm')).toBeEnabled();
});

for (const [choice, name, binCode] of [
  ['Send', 'Send for Picker 1', 'A-01-03'],
  ['Discard', 'Discard the work of Picker 1', 'RECEIVING'],
]) {
  test(`an admin can ${choice.toLowerCase()} the work that a disabled user left on the device`, async ({
    device,
    server,
    warehouse,
  }) => {
    const { bolt, picker } = furnish(warehouse);
    const [pack] = warehouse.receive(warehouse.purchaseOrder('PO-1', [[bolt, 10]]), 10);
    const page = await device({ email: picker.email, path: '/put-away' });
    await setOffline(page, true);
    await answer(page, 'Scan a pack', pack.barcode);
    await answer(page, 'Scan a bin', 'A-01-03');
    await expectSync(page, 'Pending 1');
    warehouse.act(updateRecord('users', picker, { active: false }));
    await warehouse.push();
    await setOffline(page, false);
    await expect(page).toHaveURL(/sign-in/);

    const email = server.adminEmail;
    await server.ok('POST', '/auth/request', { body: { email } });
    await page.goto('about:blank');
    await page.goto(`/sign-in#${new URLSearchParams({ email, code: server.codeFor(email) })}`);
    await expectSync(page, 'Synced');
    await page.goto('/attention');
    await expect(page.getByText('1 action on this device')).toBeVisible();
    await expectAccessible(page);
    await button(page, name).click();
    await button(page, choice).click();
    await expectAllClear(page);

    await page.goto('/');
    const records = await synced(page, warehouse);
    expect(records.get('bins', records.get('packs', pack.id).binId).code).toBe(binCode);
    expect(records.all('movements').filter(({ sentBy }) => sentBy)).toMatchObject(
      choice === 'Send' ? [{ userId: picker.id, sentBy: warehouse.author.userId }] : [],
    );
  });
}
