import { cancelSalesOrder } from '@/lib/warehouse/actions/orders';
import { undoReceipt } from '@/lib/warehouse/actions/receiving';
import { putAway } from '@/lib/warehouse/actions/storing';
import { RECEIVING_BIN_ID } from '@/lib/warehouse/founding';
import { button } from '@/tests/support/on-page';

import { expect, expectAccessible, expectSync, scan, shot, test, typeCode } from '../support/browser';
import { furnish, pickedOrder } from '../support/floor';
import { answer, refusal, said, setOffline, synced } from '../support/floor-pages';

function withReceivedPacks(warehouse) {
  const floor = furnish(warehouse);
  const order = warehouse.purchaseOrder('PO-1', [[floor.bolt, 25]]);
  const packs = warehouse.receive(order, 25, 10, { lot: 'L-2291', expiry: '2099-03-31' });
  return { ...floor, packs, pack: packs[0], at: { email: floor.picker.email, path: '/put-away' } };
}

test('acceptance check 3: a received pack, then an active bin, stores it', async ({ device, warehouse }) => {
  const { pack, shelf, picker, at } = withReceivedPacks(warehouse);
  const page = await device(at);
  await expect(page.getByText('3 packs')).toBeVisible();

  await answer(page, 'Scan a pack', pack.barcode);
  await expect(page.getByTestId('in-hand')).toContainText(/BOLT-M8.*Lot L-2291.*31 Mar 2099.*10.*Suggested binA-01-03/);
  await expectAccessible(page);
  await shot(page, 'put-away');
  await answer(page, 'Scan a bin', shelf.barcode);
  await expect(said(page, '10 × BOLT-M8 stored in A-01-03.')).toBeVisible();
  await expect(page.getByText('2 packs')).toBeVisible();

  const records = await synced(page, warehouse);
  expect(records.get('packs', pack.id)).toMatchObject({ status: 'stored', binId: shelf.id });
  expect(records.all('movements').filter(({ type }) => type !== 'receive')).toMatchObject([
    { type: 'putaway', packId: pack.id, qty: 10, fromBinId: RECEIVING_BIN_ID, toBinId: shelf.id, userId: picker.id },
  ]);
});

test('acceptance check 4: an inactive bin is rejected and nothing changes', async ({ device, warehouse }) => {
  const { pack, closed, shelf, at } = withReceivedPacks(warehouse);
  const page = await device(at);
  const before = await warehouse.pull();

  await answer(page, 'Scan a pack', pack.barcode);
  await answer(page, 'Scan a bin', closed.barcode);
  await expect(refusal(page, 'Bin A-00-01 is inactive')).toBeVisible();

  const after = await synced(page, warehouse);
  expect(after.all('packs')).toEqual(before.all('packs'));
  expect(after.all('movements')).toEqual(before.all('movements'));
  await answer(page, 'Scan a bin', shelf.barcode);
  await expect(said(page, 'stored in A-01-03')).toBeVisible();
});

test('acceptance check 9: an offline put-away is Pending 1, then Synced, and reaches a second device', async ({
  device,
  warehouse,
}) => {
  const { pack, spare, at } = withReceivedPacks(warehouse);
  const page = await device(at);
  const office = await device({ path: `/pack/${pack.id}` });
  await expect(office.getByText('RECEIVING').first()).toBeVisible();

  await setOffline(page, true);
  await answer(page, 'Scan a pack', pack.barcode);
  await answer(page, 'Scan a bin', spare.barcode);
  await expectSync(page, 'Pending 1');
  await expect(office.getByText('B-02-01')).toHaveCount(0);

  await setOffline(page, false);
  await expectSync(page, 'Synced');
  await expect(office.getByText('B-02-01').first()).toBeVisible();
});

test('acceptance check 11: with the camera denied, Put-away explains and takes typed codes', async ({
  device,
  warehouse,
}) => {
  const { pack, shelf, picker } = withReceivedPacks(warehouse);
  const page = await device({ email: picker.email });
  // Granting none denies them all.
  await page.context().grantPermissions([]);
  await page.getByRole('button', { name: /^Put-away/ }).click();
  await expect(said(page, 'Camera access is off')).toContainText('type the code below');

  await typeCode(page, ` ${pack.barcode.toLowerCase()} `);
  await typeCode(page, 'a-01-03');
  await expect(said(page, 'stored in A-01-03')).toBeVisible();
  expect((await synced(page, warehouse)).get('packs', pack.id).binId).toBe(shelf.id);
});

test('a wrong code gets its reason and moves nothing', async ({ device, warehouse }) => {
  const { packs, pack, at } = withReceivedPacks(warehouse);
  warehouse.act(undoReceipt([packs[2]], 'Counted twice'));
  const page = await device(at);
  const before = await warehouse.pull();

  for (const [code, reason] of [
    ['', 'Scan a barcode, or type its code first'],
    ['NO-SUCH-CODE', 'Unknown barcode “NO-SUCH-CODE”'],
    ['A-01-03', 'That is bin A-01-03. Scan a pack first.'],
    ['PK0000000000', 'Unknown pack PK0000000000'],
    [pack.barcode],
    ['Z-99-99', 'Unknown barcode “Z-99-99”. Scan a bin.'],
    ['TOTE', 'TOTE is not a storage bin'],
    [packs[2].barcode, 'is void'],
    // The void box is now the one in hand, so this bin must not take the pack before it.
    ['B-02-01', 'That is bin B-02-01. Scan a pack first.'],
  ]) {
    await typeCode(page, code);
    await expect(reason ? refusal(page, reason) : page.getByTestId('in-hand')).toBeVisible();
  }
  expect((await synced(page, warehouse)).all('movements')).toEqual(before.all('movements'));
});

test('scans in quick succession book each pack once, and a stored pack can be moved', async ({ device, warehouse }) => {
  const { packs, spare, at } = withReceivedPacks(warehouse);
  const page = await device(at);
  await answer(page, 'Scan a pack', packs[0].barcode);
  for (const code of ['A-01-03', 'A-01-03', packs[1].barcode, 'A-01-03', packs[0].barcode, 'B-02-01'])
    await scan(page, code);
  await expect(said(page, '10 × BOLT-M8 moved to B-02-01.')).toBeVisible();

  const records = await synced(page, warehouse);
  const types = records.all('movements').flatMap(({ type }) => (type === 'receive' ? [] : type));
  expect(types.sort()).toEqual(['move', 'putaway', 'putaway']);
  expect(records.get('packs', packs[0].id).binId).toBe(spare.id);
});

test('a pack that a colleague moves between the two scans is refused', async ({ device, warehouse }) => {
  const { packs, pack, spare, at } = withReceivedPacks(warehouse);
  const page = await device(at);
  await answer(page, 'Scan a pack', pack.barcode);
  await expect(page.getByTestId('in-hand')).toBeVisible();
  warehouse.act(putAway(pack, spare));
  warehouse.act(putAway(packs[1], spare));
  await warehouse.push();
  await expect(page.getByText('1 pack', { exact: true })).toBeVisible();

  await scan(page, 'A-01-03');
  await expect(refusal(page, 'Pack already used')).toBeVisible();
  expect((await synced(page, warehouse)).get('packs', pack.id).binId).toBe(spare.id);
});

test('a wrong pick is put back and reopens its line, and a cancelled order’s packs wait to go back', async ({
  device,
  warehouse,
}) => {
  const floor = furnish(warehouse);
  const { order, bolts, nuts } = pickedOrder(warehouse, floor);
  const page = await device({ email: floor.picker.email, path: '/put-away' });
  await expect(page.getByRole('heading', { name: 'Nothing to put away' })).toBeVisible();

  await answer(page, 'Scan a pack', bolts.barcode);
  await expect(said(page, 'Picked for SO-1')).toBeVisible();
  await answer(page, 'Scan a bin', 'A-01-03');
  await expect(said(page, 'taken off SO-1 and put back in A-01-03')).toBeVisible();
  const records = await synced(page, warehouse);
  expect(records.get('soLines', bolts.soLineId).qtyPicked).toBe(0);
  expect(records.get('salesOrders', order.id).status).toBe('picking');

  warehouse.act(cancelSalesOrder(order.id));
  await warehouse.push();
  await expect(button(page, new RegExp(`${nuts.barcode}.*SO-1 cancelled`))).toBeVisible();
  await answer(page, 'Scan a pack', nuts.barcode);
  await answer(page, 'Scan a bin', 'B-02-01');
  await expect(page.getByRole('heading', { name: 'Nothing to put away' })).toBeVisible();
  expect((await synced(page, warehouse)).get('salesOrders', order.id).packCount).toBe(0);
});
