import { TOTE_BIN_ID } from '@/lib/warehouse/founding';
import { soLinesOf } from '@/lib/warehouse/lookups';
import { button } from '@/tests/support/on-page';

import { expect, expectAccessible, expectSync, scan, shot, test } from '../support/browser';
import { furnish } from '../support/floor';
import { answer, quantity, refusal, said, scanBinAndPack, synced } from '../support/floor-pages';

/** SO-1 needs 4 bolts, from a pack of 10, and 100 nuts, in two packs. */
function withOrder(warehouse) {
  const floor = furnish(warehouse);
  const { bolt, nut, shelf, spare, picker } = floor;
  const [bolts] = warehouse.stock(bolt, shelf, 10, 10, { lot: 'L-2291' });
  const nuts = warehouse.stock(nut, spare, 100, 50);
  const lines = [
    [bolt, 4],
    [nut, 100],
  ];
  const order = warehouse.salesOrder('SO-1', lines, { customer: 'Harbour Marine' });
  return { ...floor, bolts, nuts, order, at: { email: picker.email, path: `/pick/${order.id}` } };
}

const lineOf = (page, sku) => page.getByTestId('pick-line').filter({ hasText: sku });

test('acceptance check 5: picking 4 of 10 splits the pack and offers the label', async ({ device, warehouse }) => {
  const { bolts, shelf, order, picker } = withOrder(warehouse);
  const page = await device({ email: picker.email, path: '/pick' });
  await expect(button(page, /SO-1/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /SO-1/).dblclick();
  await expect(lineOf(page, 'BOLT-M8')).toContainText(new RegExp(`0 of 4 pcs.*A-01-03.*${bolts.barcode}.*Lot L-2291`));
  await expectAccessible(page);
  await shot(page, 'pick');

  await scanBinAndPack(page, shelf, bolts);
  await expect(quantity(page)).toHaveValue('4');
  // Some scanners send a second Enter.
  await page.keyboard.press('Enter');
  await expectAccessible(page);
  await shot(page, 'pick-quantity');
  await button(page, 'Pick').dblclick();
  await expect(lineOf(page, 'BOLT-M8')).toContainText('Complete');

  const records = await synced(page, warehouse);
  const [child, ...others] = records.all('packs').filter(({ parentPackId }) => parentPackId === bolts.id);
  expect(others).toEqual([]);
  expect(child).toMatchObject({ qty: 4, status: 'picked', binId: TOTE_BIN_ID, lot: 'L-2291' });
  expect(records.get('packs', bolts.id)).toMatchObject({ qty: 6, status: 'stored' });
  expect(records.all('movements').flatMap(({ type }) => (type === 'receive' ? [] : type))).toEqual(['split', 'pick']);
  expect(records.find('pickSessionsByOrder', order.id)).toMatchObject([
    { userId: picker.id, scansAccepted: 2, scanErrors: 0, linesCompleted: 1 },
  ]);

  await expect(said(page, `New pack ${child.barcode}`)).toContainText(`${bolts.barcode} keeps 6`);
  await expect(button(page, /split label/)).toHaveCount(0);
  await shot(page, 'pick-split');
  await button(page, 'Print both labels').click();
  await expect(page.getByRole('checkbox', { name: child.barcode })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: bolts.barcode })).toBeChecked();
  await button(page, 'Back').click();
  await expect(lineOf(page, 'NUT-M8')).toBeVisible();
});

test('acceptance check 6: a pack of the wrong product is an error, and is counted', async ({ device, warehouse }) => {
  const { shelf, order, at } = withOrder(warehouse);
  const [washers] = warehouse.stock(warehouse.product('WASHER-M8'), shelf, 10);
  const page = await device(at);

  await answer(page, 'Scan a bin', shelf.barcode);
  await answer(page, 'Scan a pack in A-01-03', washers.barcode);
  await expect(refusal(page, 'Wrong product: WASHER-M8 is not on this order.')).toBeVisible();
  await expect(lineOf(page, 'BOLT-M8')).toContainText('0 of 4 pcs picked');

  const records = await synced(page, warehouse);
  expect(records.find('pickSessionsByOrder', order.id)).toMatchObject([{ scanErrors: 1, scansAccepted: 1 }]);
  expect(soLinesOf(records, order.id).map(({ qtyPicked }) => qtyPicked)).toEqual([0, 0]);
});

test('every bad scan and bad quantity gets its reason, is counted, and picks nothing', async ({
  device,
  warehouse,
}) => {
  const { bolts, nuts, shelf, order, at } = withOrder(warehouse);
  const page = await device(at);
  const before = await warehouse.pull();

  await answer(page, 'Scan a bin', bolts.barcode);
  await expect(refusal(page, 'Scan the bin first')).toBeVisible();
  await scan(page, 'NO-SUCH-CODE');
  await expect(refusal(page, 'Unknown barcode')).toBeVisible();
  await scan(page, shelf.barcode);
  await scan(page, nuts[0].barcode);
  await expect(refusal(page, 'is stored in B-02-01, not A-01-03')).toBeVisible();

  await scan(page, bolts.barcode);
  const whole = 'Quantity must be a whole number, 1 or more.';
  const typings = [
    ...['0', '-1', '2.5', 'abc', ''].map((typed) => [typed, whole]),
    ['5', 'The order needs only 4 more of BOLT-M8.'],
    ['11', 'holds only 10.'],
  ];
  for (const [typed, reason] of typings) {
    await quantity(page).fill(typed);
    await button(page, 'Pick').click();
    await expect(page.getByText(reason)).toBeVisible();
    await expect(button(page, 'Pick')).toBeEnabled();
  }
  await quantity(page).focus();
  await scan(page, 'B-02-01');
  await expect(refusal(page, `Pick or cancel ${bolts.barcode} first.`)).toBeVisible();
  await expect(quantity(page)).toHaveValue('11');
  await button(page, 'Cancel').click();

  const records = await synced(page, warehouse);
  expect(records.all('packs')).toEqual(before.all('packs'));
  expect(records.find('pickSessionsByOrder', order.id)).toMatchObject([{ scanErrors: 11, scansAccepted: 2 }]);
});

test('a pick survives a restart, and a second pack of one bin needs no second bin scan', async ({
  device,
  warehouse,
}) => {
  const { nuts, spare, order, at } = withOrder(warehouse);
  const page = await device(at);
  await scanBinAndPack(page, spare, nuts[0]);
  await expect(quantity(page)).toHaveValue('50');
  // The place is saved behind the scan's back.
  await page.waitForTimeout(1000);

  await page.reload();
  await expect(page.getByRole('dialog')).toContainText(nuts[0].barcode);
  await button(page, 'Pick').click();
  await expect(said(page, 'Picked 50 × NUT-M8.')).toBeVisible();
  await answer(page, 'Scan a pack in B-02-01', nuts[1].barcode);
  await button(page, 'Pick').click();
  await expect(lineOf(page, 'NUT-M8')).toContainText('Complete');
  await expect(page.getByText('Scan a bin', { exact: true })).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /SO-1.*1 of 2 lines/).click();
  await expect(lineOf(page, 'NUT-M8')).toContainText('Complete');
  const records = await synced(page, warehouse);
  expect(records.find('pickSessionsByOrder', order.id)).toMatchObject([{ scansAccepted: 3, linesCompleted: 1 }]);
  expect(records.get('packs', nuts[0].id)).toMatchObject({ status: 'picked', barcode: nuts[0].barcode });
});

test('a line lists bins oldest pack first, warns of expired stock, and says what is still in RECEIVING', async ({
  device,
  warehouse,
}) => {
  const { bolt, shelf, spare, picker } = furnish(warehouse);
  warehouse.author.now = () => Date.now() - 86_400_000;
  const [old] = warehouse.stock(bolt, spare, 5, 5, { expiry: '2020-01-31' });
  warehouse.author.now = Date.now;
  warehouse.stock(bolt, shelf, 5);
  warehouse.receive(warehouse.purchaseOrder('PO-1', [[bolt, 20]]), 20);
  const order = warehouse.salesOrder('SO-1', [[bolt, 25]]);
  const page = await device({ email: picker.email, path: `/pick/${order.id}` });

  await expect(page.getByTestId('pick-source')).toHaveText([/B-02-01.*Expired 31 Jan 2020/, /A-01-03/]);
  await expect(said(page, 'Only 10 in the bins. 20 still in RECEIVING')).toBeVisible();
  await scanBinAndPack(page, spare, old);
  await expect(said(page, 'Expired stock')).toBeVisible();
  await button(page, 'Pick').click();
  await expect(lineOf(page, 'BOLT-M8')).toContainText('5 of 25');
  await expect(button(page, 'Release short')).toHaveCount(0);
});

test('an admin releases an order short, takes that back, and orders the rest', async ({ device, warehouse }) => {
  const { bolt, shelf } = furnish(warehouse);
  const order = warehouse.salesOrder('SO-1', [[bolt, 10]]);
  warehouse.pick(order, warehouse.stock(bolt, shelf, 8)[0]);
  const page = await device({ path: `/pick/${order.id}` });
  async function release() {
    await button(page, 'Release short').click();
    await page.getByRole('textbox', { name: 'Reason' }).fill('Supplier is late');
    await button(page, 'Release').click();
    await expect(said(page, 'Released short')).toContainText('Supplier is late');
  }

  await expect(said(page, 'None in the bins.')).toBeVisible();
  await release();
  await button(page, 'Resume picking').click();
  await expect(page.getByText('Scan a bin', { exact: true })).toBeVisible();
  await release();
  await button(page, 'Order the rest').dblclick();
  await expect(said(page, 'The rest is on SO-1-R1')).toBeVisible();
  await expectSync(page, 'Synced');

  const records = await warehouse.pull();
  const { status, restOrderId } = records.get('salesOrders', order.id);
  expect(status).toBe('picked');
  expect(records.all('salesOrders')).toHaveLength(2);
  expect(soLinesOf(records, restOrderId)).toMatchObject([{ productId: bolt.id, qtyOrdered: 2 }]);
});
