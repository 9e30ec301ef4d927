import type { Page } from '@playwright/test';

import { expect, expectAccessible, scan, shot, test } from '@/tests/support/browser';
import { booked, chooseLabelSize, count, expectLabels, receiveAndReturn, stockTheDock } from '@/tests/support/dock';
import { alert, barcodesIn, button, card, field, status } from '@/tests/support/on-page';
import { watchPrintDialog } from '@/tests/support/print-dialog';

const tick = (page: Page, sku: string) => page.getByRole('checkbox', { name: `${sku} is in this delivery` });

test('chosen lines survive a restart, and become one receipt and one print job', async ({ warehouse, device }) => {
  stockTheDock(warehouse);
  const page = await device();
  await chooseLabelSize(page);
  const dialog = await watchPrintDialog(page);
  await button(page, 'Receive').click();
  await card(page, 'PO-1042').click();
  await card(page, 'BOLT-M8').click();
  await count(page, '20', '10');
  await button(page, 'Add to delivery').click();
  await tick(page, 'GLUE-243').click();
  await tick(page, 'NUT-M8').click();
  await tick(page, 'GLUE-243').click();
  await expect(status(page, '2 lines · 4 packs')).toBeVisible();
  await expectAccessible(page);
  await card(page, 'BOLT-M8').evaluate((line) => line.scrollIntoView({ block: 'center' }));
  await shot(page, 'receiving-order');
  await button(page, 'Review delivery').click();
  await field(page, 'Delivery note number').fill('DN 5531');
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(card(page, 'PO-1042')).toContainText('Delivery started');
  expect((await booked(page, warehouse)).packs).toEqual([]);

  await page.reload();
  await card(page, 'PO-1042').click();
  await button(page, 'Review delivery').click();
  await expect(field(page, 'Delivery note number')).toHaveValue('DN 5531');
  await expectAccessible(page);
  await shot(page, 'receiving-delivery');
  await button(page, 'Receive and print').click();
  await button(page, 'Done').click();
  await expect(card(page, 'GLUE-243')).toContainText('Received0');
  await expect(button(page, 'Review delivery')).toBeHidden();

  const { packs, quantities, receipts } = await booked(page, warehouse);
  expect(quantities).toEqual([10, 10, 50, 50]);
  expect(receipts).toMatchObject([{ deliveryNote: 'DN 5531' }]);
  expect(dialog.jobs.map(barcodesIn)).toEqual([packs.map(({ barcode }) => barcode)]);

  await page.getByRole('radio', { name: 'Receipts (1)' }).click();
  await button(page, 'Labels').click();
  await expectLabels(page, 4);
});

test('what was entered for a delivery is not lost without a question', async ({ warehouse, device }) => {
  const { order } = stockTheDock(warehouse);
  const page = await device({ path: `/receive/${order.id}` });
  // With no pack size to go by, the tick opens the line.
  await tick(page, 'BOLT-M8').click();
  await count(page, '20', '10');
  await expect(button(page, 'Receive and print')).toBeHidden();
  await button(page, 'Add to delivery').click();
  await tick(page, 'BOLT-M8').click();
  await button(page, 'Cancel').click();
  await card(page, 'BOLT-M8').click();
  await expect(field(page, 'Quantity received')).toHaveValue('20');
  await count(page, '21');
  await button(page, 'Save to delivery').click();
  await button(page, 'Review delivery').click();
  await expect(status(page, '1 line · 3 packs')).toBeVisible();
  await button(page, 'Discard delivery').click();
  await button(page, 'Discard').click();
  await expect(tick(page, 'BOLT-M8')).not.toBeChecked();
  expect((await booked(page, warehouse)).receipts).toEqual([]);
});

test('"Receive all" books nothing until it is confirmed', async ({ warehouse, device }) => {
  const { order } = stockTheDock(warehouse);
  const page = await device({ path: `/receive/${order.id}` });
  await button(page, 'Receive all').click();
  await expect(status(page, 'Did all of PO-1042 arrive?')).toContainText('1 line will be one pack');
  await expect(status(page, '3 lines · 6 packs')).toBeVisible();
  await button(page, 'Back').click();
  expect((await booked(page, warehouse)).receipts).toEqual([]);

  await button(page, 'Receive all').click();
  await field(page, 'Delivery note number').fill('DN 1');
  await card(page, 'BOLT-M8').click();
  await field(page, 'Pack size').fill('20');
  await button(page, 'Add to delivery').click();
  await receiveAndReturn(page, 7);
  expect(await booked(page, warehouse)).toMatchObject({
    quantities: [20, 5, 50, 50, 12, 12, 6],
    receipts: [{ deliveryNote: 'DN 1' }],
  });
  expect(warehouse.get('purchaseOrders', order.id).status).toBe('closed');
});

test('more than 100 packs asks first, and more than 1,000 is refused', async ({ warehouse, device }) => {
  const order = warehouse.purchaseOrder('PO-7', [[warehouse.product('BOLT-M8', { packSize: 1 }), 5000]]);
  const page = await device({ path: `/receive/${order.id}` });
  await card(page, 'BOLT-M8').click();
  await count(page, '100');
  await receiveAndReturn(page, 100);

  await card(page, 'BOLT-M8').click();
  await count(page, '1001');
  await expect(alert(page, 'That makes 1,001 packs, and one receipt can have at most 1,000.')).toBeVisible();
  await expect(button(page, 'Receive and print')).toBeDisabled();
  await count(page, '101');
  await button(page, 'Receive and print').click();
  await expect(page.getByRole('heading', { name: 'Make 101 packs?' })).toBeVisible();
  await button(page, 'Go back').click();
  await count(page, '1000');
  await button(page, 'Receive and print').click();
  await button(page, 'Make 1,000 packs').click();
  await expectLabels(page, 1000);
  await button(page, 'Back').click();
  expect(new Set((await booked(page, warehouse)).packs.map(({ barcode }) => barcode)).size).toBe(1100);
});

test('an order of 500 lines draws only what is in sight, and a scan reaches its last line', async ({
  warehouse,
  device,
}) => {
  const products = Array.from({ length: 500 }, (_, index) => warehouse.product(`SKU-${index + 1}`, { packSize: 10 }));
  const order = warehouse.purchaseOrder(
    'PO-7',
    products.map((product) => [product, 20]),
  );
  const page = await device({ path: `/receive/${order.id}` });
  await expect(card(page, 'SKU-1')).toBeVisible();
  await scan(page, 'SKU-500');
  await count(page, '5');
  await button(page, 'Add to delivery').click();
  await expect(status(page, '1 line · 1 pack')).toBeVisible();
  expect(await card(page, 'SKU-\\d+').count()).toBeLessThan(60);
  await button(page, 'Receive all').click();
  await button(page, 'Receive and print').click();
  await button(page, 'Make 999 packs').click();
  await expectLabels(page, 999);
  await button(page, 'Back').click();
  await expect(card(page, 'SKU-500')).toContainText('Outstanding15');
  expect((await booked(page, warehouse)).receipts.map(({ lines }) => lines.length)).toEqual([500]);
});
