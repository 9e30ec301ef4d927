import type { Page } from '@playwright/test';

import { closeShort } from '@/lib/warehouse/actions/orders';
import { RECEIVING_BIN_ID } from '@/lib/warehouse/founding';
import { expect, expectAccessible, expectSync, scan, shot, test, typeCode } from '@/tests/support/browser';
import {
  BOLT_CARTON,
  BOLT_EAN,
  booked,
  chooseLabelSize,
  count,
  receiveAndReturn,
  stockTheDock,
} from '@/tests/support/dock';
import { alert, barcodesIn, button, card, field, status } from '@/tests/support/on-page';
import { watchPrintDialog } from '@/tests/support/print-dialog';

/** Counts in the page, so that a tap which a test forgot to mention is still counted. */
async function countTaps(page: Page) {
  await page.evaluate(() => {
    globalThis.taps = 0;
    window.addEventListener('pointerdown', () => (globalThis.taps += 1), { capture: true });
  });
  return () => page.evaluate(() => globalThis.taps);
}

test('offline, 25 units become three labelled packs in five taps and one print job', async ({ warehouse, device }) => {
  const order = warehouse.purchaseOrder('PO-7', [[warehouse.product('BOLT-M8'), 25]]);
  const picker = warehouse.user('picker@example.com');
  const page = await device({ email: picker.email });
  await chooseLabelSize(page);
  const dialog = await watchPrintDialog(page);
  await expectSync(page, 'Synced');
  await page.context().setOffline(true);
  const taps = await countTaps(page);

  await button(page, 'Receive').click();
  await card(page, 'PO-7').click();
  await card(page, 'BOLT-M8').click();
  await expect(field(page, 'Quantity received')).toHaveValue('25');
  await field(page, 'Pack size').click();
  await field(page, 'Pack size').fill('10');
  await expect(status(page, '3 packs: 2 × 10 + 1 × 5')).toBeVisible();
  await button(page, 'Receive and print').click();
  await expect.poll(() => dialog.jobs.length).toBe(1);
  expect(await taps()).toBe(5);

  await button(page, 'Done').click();
  await expect(page.getByText('Closed', { exact: true }).last()).toBeVisible();
  await page.context().setOffline(false);
  const { packs, quantities, receipts } = await booked(page, warehouse);
  expect(quantities).toEqual([10, 10, 5]);
  expect(packs).toMatchObject(Array(3).fill({ status: 'received', binId: RECEIVING_BIN_ID }));
  expect(dialog.jobs.map(barcodesIn)).toEqual([packs.map(({ barcode }) => barcode)]);
  expect(receipts).toMatchObject([{ poId: order.id, userId: picker.id }]);
  expect(warehouse.get('purchaseOrders', order.id).status).toBe('closed');
});

test('with a remembered pack size it takes four taps', async ({ warehouse, device }) => {
  const bolts = warehouse.product('BOLT-M8');
  warehouse.receive(warehouse.purchaseOrder('PO-6', [[bolts, 10]]), 10, 10);
  warehouse.purchaseOrder('PO-7', [[bolts, 25]]);
  const page = await device();
  await chooseLabelSize(page);
  const dialog = await watchPrintDialog(page);
  const taps = await countTaps(page);

  await button(page, 'Receive').click();
  await card(page, 'PO-7').click();
  await card(page, 'BOLT-M8').click();
  await button(page, 'Receive and print').click();
  await expect.poll(() => dialog.jobs.map((job) => barcodesIn(job).length)).toEqual([3]);
  expect(await taps()).toBe(4);
});

test('with no orders the list says so', async ({ device }) => {
  const page = await device({ path: '/receive' });
  await expect(page.getByText('No open purchase orders')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/receive/gone');
  await expect(page.getByText('Order not found')).toBeVisible();
});

test('orders are found by number, supplier, product or a scan, and closed ones too', async ({ warehouse, device }) => {
  const { order, glue } = stockTheDock(warehouse);
  warehouse.receive(order, 20, 10);
  warehouse.receive(warehouse.purchaseOrder('PO-0990', [[glue, 12]]), 12);
  warehouse.product('TAPE', { barcode: 'TAPE-1' });
  const page = await device({ path: '/receive' });
  const orders = page.getByRole('button', { name: /^PO-/ });
  await expect(orders).toHaveText([
    /PO-1042.*Partial.*20 of 155 units · 0 of 3 lines complete/,
    /PO-1043.*Open.*0 of 100 units/,
  ]);
  await expectAccessible(page);
  await shot(page, 'receiving-orders');

  for (const [search, found] of [
    ['1043', /PO-1043/],
    ['northern', /PO-1042/],
    ['harbour', /PO-1043/],
    ['thread locker', /PO-1042/],
  ] as const) {
    await page.getByRole('searchbox').fill(search);
    await expect(orders).toHaveText([found]);
  }
  await page.getByRole('searchbox').fill('0990');
  await button(page, 'Search closed orders').click();
  await expect(orders).toHaveText([/PO-0990.*Closed/]);

  await scan(page, 'TAPE-1');
  await expect(alert(page, 'No open order is waiting for TAPE.')).toBeVisible();
  await scan(page, BOLT_EAN);
  await expect(status(page, 'BOLT-M8 is due on 1 order')).toBeVisible();
  await expect(orders).toHaveText([/PO-1042/]);
  await orders.click();
  await expect(field(page, 'Quantity received')).toHaveValue('5');
  await button(page, 'Back').click();
  await expect(card(page, 'BOLT-M8')).toContainText('Ordered25Received20Outstanding5');
});

test.describe('on a device that holds only the newest history', () => {
  test.use({ serverOptions: { conditions: { deviceMovements: 2 } } });

  test('a closed order that it dropped is found on the server, with its receipts', async ({ warehouse, device }) => {
    const { order, small, glue } = stockTheDock(warehouse);
    const [pack] = warehouse.receive(small, 40, 40);
    warehouse.act(closeShort(small.id, 'Discontinued'));
    warehouse.receive(order, 25, 1);
    warehouse.stock(glue, warehouse.bin('A-01'), 5, 1);
    const page = await device({ path: '/receive' });

    await page.context().setOffline(true);
    await page.getByRole('radio', { name: 'Closed' }).click();
    await expect(status(page, 'Older orders are missing')).toBeVisible();
    await expect(card(page, 'PO-1043')).toBeHidden();
    await page.context().setOffline(false);
    await page.getByRole('searchbox').fill('harbour');
    await card(page, 'PO-1043').click();
    await expect(card(page, 'NUT-M8')).toContainText('Received40');
    await page.getByRole('radio', { name: 'Receipts (1)' }).click();
    await button(page, /40 × NUT-M8/).click();
    await expect(card(page, pack.barcode)).toBeVisible();
  });
});

test('scanning a product or its carton opens its line, and any other code says why not', async ({
  warehouse,
  device,
}) => {
  const { order } = stockTheDock(warehouse);
  warehouse.product('TAPE', { barcode: 'TAPE-1' });
  const page = await device({ path: `/receive/${order.id}` });
  for (const [code, why] of [
    ['TAPE-1', 'TAPE is not on this order.'],
    ['1012345678904', 'That is an unknown barcode, 1012345678904.'],
    [`(01)${BOLT_CARTON}(17)281301`, 'That is a GS1 code with an impossible date.'],
  ]) {
    await scan(page, code);
    await expect(alert(page, why)).toBeVisible();
  }
  await scan(page, BOLT_CARTON);
  await expect(field(page, 'Quantity received')).toHaveValue('25');
  await button(page, 'Back').click();
  await button(page, 'Scan a barcode').click();
  await typeCode(page, '5012345678900');
  await expect(field(page, 'Quantity received')).toHaveValue('100');
});

test('GS1-128 carton codes fill in pack size, lot and expiry, which stay with the packs', async ({
  warehouse,
  device,
}) => {
  const { order } = stockTheDock(warehouse);
  const page = await device({ path: `/receive/${order.id}` });
  await scan(page, `]C101${BOLT_CARTON}1735060010A%41/7\u001d3010`);
  await expect(field(page, 'Pack size')).toHaveValue('10');
  await expect(field(page, 'Lot')).toHaveValue('A%41/7');
  await expect(page.getByLabel('Expiry')).toHaveValue('2035-06-30');

  // The quantity field has the focus, and must not take the next scans for typing.
  await count(page, '20');
  await scan(page, '5012345678900');
  await expect(alert(page, 'That is product NUT-M8. This line is for BOLT-M8.')).toBeVisible();
  await scan(page, `(01)${BOLT_CARTON}(17)200131(10)B(30)5`);
  await expect(status(page, '3 packs: 2 × 10 + 1 × 5')).toBeVisible();
  await expect(status(page, 'These goods expired on 31 Jan 2020.')).toBeVisible();
  await expectAccessible(page);
  await receiveAndReturn(page, 3);

  const first = { qty: 10, lot: 'A%41/7', expiry: '2035-06-30' };
  expect((await booked(page, warehouse)).packs).toMatchObject([
    first,
    first,
    { qty: 5, lot: 'B', expiry: '2020-01-31' },
  ]);
  await page.getByRole('radio', { name: 'Receipts (1)' }).click();
  await button(page, /25 × BOLT-M8/).click();
  await expect(card(page, 'PK\\w+').first()).toContainText('Lot A%41/7Expires 30 Jun 2035');
});

test('uneven cartons are entered as rows', async ({ warehouse, device }) => {
  const { order, bolts } = stockTheDock(warehouse);
  const page = await device({ path: `/receive/${order.id}` });
  await card(page, 'BOLT-M8').click();
  await field(page, 'Pack size').fill('10');
  await expectAccessible(page);
  await page.getByRole('heading', { level: 1 }).click();
  await shot(page, 'receiving-line');
  await count(page, '16', '8');
  await button(page, 'Another row').click();
  await expect(field(page, 'Quantity received').last()).toHaveValue('9');
  await field(page, 'Pack size').last().fill('6');
  await button(page, 'Another row').click();
  await expect(status(page, 'Enter quantity and pack size')).toBeVisible();
  await button(page, 'Remove row 3').click();
  await expect(status(page, '4 packs: 2 × 8 + 1 × 6 + 1 × 3')).toBeVisible();
  await receiveAndReturn(page, 4);
  expect((await booked(page, warehouse)).quantities).toEqual([8, 8, 6, 3]);
  expect(warehouse.get('products', bolts.id).packSize).toBe(8);
});

test('a quantity or pack size of 0, -1, 2.5 or "abc" is refused beside its field, and books nothing', async ({
  warehouse,
  device,
}) => {
  const { order } = stockTheDock(warehouse);
  const page = await device({ path: `/receive/${order.id}` });
  await card(page, 'BOLT-M8').click();
  for (const bad of ['0', '-1', '2.5', 'abc']) {
    for (const [name, typed] of [
      ['Quantity received', [bad, '10']],
      ['Pack size', ['25', bad]],
    ] as const) {
      await count(page, ...typed);
      await button(page, 'Receive and print').click();
      await expect(page.getByRole('alert')).toHaveText([`${name} must be a whole number, 1 or more.`]);
    }
  }
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Pack size')).toHaveValue('abc');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  expect(await booked(page, warehouse)).toMatchObject({ packs: [], receipts: [] });
});

test('damaged units make no stock and stay outstanding', async ({ warehouse, device }) => {
  const { order } = stockTheDock(warehouse);
  const page = await device({ path: `/receive/${order.id}` });
  await card(page, 'GLUE-243').click();
  await button(page, 'Damaged units').click();
  await field(page, 'Damaged units').fill('6');
  await expect(field(page, 'Quantity received')).toHaveValue('24');
  await button(page, 'Receive and print').click();
  await expect(alert(page, 'A reason is required.')).toBeVisible();
  await field(page, 'Reason').fill('Leaking');
  await button(page, 'Delivery note').click();
  await field(page, 'Delivery note number').fill('DN 5531');
  await expect(status(page, '2 packs: 2 × 12')).toContainText('6 damaged · 6 still outstanding');
  await receiveAndReturn(page, 2);
  await expect(card(page, 'GLUE-243')).toContainText('Received24Outstanding6');

  await card(page, 'BOLT-M8').click();
  await button(page, 'Damaged units').click();
  await field(page, 'Damaged units').fill('25');
  await field(page, 'Reason').fill('Rusty');
  await button(page, 'Record damage').click();
  await expect(card(page, 'BOLT-M8')).toContainText('Received0Outstanding25');
  expect((await booked(page, warehouse)).quantities).toEqual([12, 12]);

  await page.getByRole('radio', { name: 'Receipts (2)' }).click();
  await expect(button(page, 'Labels')).toHaveCount(1);
  await button(page, /Delivery note DN 5531/).click();
  await expect(page.getByText('Refused: Leaking')).toBeVisible();
});

test('a typed quantity is left alone when damage is added', async ({ warehouse, device }) => {
  const { small } = stockTheDock(warehouse);
  const page = await device({ path: `/receive/${small.id}` });
  await card(page, 'NUT-M8').click();
  await count(page, '50');
  await button(page, 'Damaged units').click();
  await field(page, 'Damaged units').fill('10');
  await expect(status(page, '1 pack: 1 × 50')).toContainText('10 damaged · 50 still outstanding');
});
