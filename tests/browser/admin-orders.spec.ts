import { cancelPurchaseOrder } from '@/lib/warehouse/actions/orders';
import { poLinesOf, soLinesOf } from '@/lib/warehouse/lookups';
import { expect, expectAccessible, expectSync, scan, test } from '@/tests/support/browser';
import { BOLT_EAN, stockTheDock } from '@/tests/support/dock';
import { addLine, changeLine, fillIn, save } from '@/tests/support/office';
import { alert, button, card, field, pressInDialog, status } from '@/tests/support/on-page';

test('a sales order is entered offline, by search and by scan, under the next number', async ({
  warehouse,
  device,
}) => {
  const { bolts, nuts } = stockTheDock(warehouse);
  warehouse.salesOrder('SO-0099', [[nuts, 1]]);
  const page = await device({ path: '/admin' });
  await page.context().setOffline(true);
  await card(page, 'Sales orders').click();
  await button(page, 'New sales order').click();
  await expect(field(page, 'Order number')).toHaveValue('SO-0100');
  await fillIn(page, { Customer: 'Café Nord', 'Delivery address': '1 High Street\nLeeds' });
  await save(page);
  await expect(alert(page, 'An order needs at least one line.')).toBeVisible();

  await addLine(page, 'NUT-M8', '0');
  await expect(alert(page, 'Quantity must be a whole number, 1 or more.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Quantity').fill('40');
  await field(page, 'Quantity').press('Enter');
  await expect(card(page, 'NUT-M8')).toContainText('40');
  await expect(alert(page, 'at least one line')).toBeHidden();
  await scan(page, BOLT_EAN);
  await expect(field(page, 'Quantity')).toBeFocused();
  await field(page, 'Quantity').fill('4');
  await button(page, 'Add line').click();
  await save(page);
  await expect(card(page, 'SO-0100')).toContainText('2 lines');

  await page.context().setOffline(false);
  await button(page, 'Back').click();
  await expectSync(page, 'Synced');
  const records = await warehouse.pull();
  const [order] = records.find('salesOrderByNumber', 'SO-0100');
  expect(order).toMatchObject({ customer: 'Café Nord', address: '1 High Street\nLeeds', reference: null });
  expect(soLinesOf(records, order!.id)).toMatchObject([
    { productId: nuts.id, qtyOrdered: 40 },
    { productId: bolts.id, qtyOrdered: 4 },
  ]);
});

test('a draft can be deleted, and an order with receipts only cancelled and reopened', async ({
  warehouse,
  device,
}) => {
  const { order, small } = stockTheDock(warehouse);
  warehouse.receive(order, 10);
  const page = await device({ path: '/admin/purchase-orders' });
  await card(page, small.number).click();
  await button(page, 'Delete draft').click();
  await pressInDialog(page, 'Delete');
  await expect(page).toHaveURL('/admin/purchase-orders');

  await card(page, order.number).click();
  await expect(button(page, 'Delete draft')).toBeHidden();
  await changeLine(page, 'BOLT-M8', '9');
  await expect(alert(page, '10 or more')).toBeVisible();
  await expect(button(page, 'Remove line')).toBeHidden();
  await pressInDialog(page, 'Close');
  await button(page, 'Cancel order').click();
  await pressInDialog(page, 'Cancel order');
  await expect(button(page, 'Save')).toBeHidden();
  await button(page, 'Reopen order').click();
  await card(page, 'GLUE-243').click();
  await button(page, 'Remove line').click();
  await save(page);
  await expect(card(page, order.number)).toContainText('2 lines');
  await expect.poll(async () => poLinesOf(await warehouse.pull(), order.id)).toHaveLength(2);
  expect(warehouse.records.all('purchaseOrders')).toMatchObject([{ id: order.id, status: 'partial' }]);
});

test('cancelling a picked order says to put its packs back, and it can be reopened', async ({ warehouse, device }) => {
  const { bolts } = stockTheDock(warehouse);
  const order = warehouse.salesOrder('SO-1', [[bolts, 10]]);
  warehouse.pick(order, warehouse.stock(bolts, warehouse.bin('A-01'), 10)[0]!);
  const page = await device({ path: `/admin/sales-orders/${order.id}` });
  await button(page, 'Cancel order').click();
  await pressInDialog(page, 'Cancel order');
  await expect(status(page, 'SO-1 was cancelled')).toContainText('1 picked pack must be scanned back into a bin');
  await button(page, 'Reopen order').click();
  await expect(page.getByText('Picked', { exact: true })).toBeVisible();
});

test('an order of 500 lines draws only a few, and sends only the line that changed', async ({ warehouse, device }) => {
  const products = Array.from({ length: 500 }, (_, index) => warehouse.product(`P-${1000 + index}`));
  const order = warehouse.purchaseOrder(
    'PO-1',
    products.map((product) => [product, 5]),
  );
  const page = await device({ path: `/admin/purchase-orders/${order.id}` });
  await expect(page.getByText('500 lines')).toBeVisible();
  expect(await page.getByText(/^P-1\d{3}$/).count()).toBeLessThan(100);
  await page.getByRole('searchbox').fill('P-1499');
  await changeLine(page, 'P-1499', '8');
  const pushed = page.waitForRequest('**/sync/push');
  await save(page);
  expect((await pushed).postDataJSON()).toMatchObject([{ edit: { table: 'poLines', fields: { qtyOrdered: 8 } } }]);
});

test.describe('on a device that has dropped old history', () => {
  test.use({ serverOptions: { conditions: { deviceMovements: 2 } } });

  test('an old order is found on the server and reopened, and offline the list says what it lacks', async ({
    warehouse,
    device,
  }) => {
    const { bolts, small } = stockTheDock(warehouse);
    warehouse.act(cancelPurchaseOrder(small.id));
    const bin = warehouse.bin('A-01');
    for (let times = 0; times < 5; times++) warehouse.stock(bolts, bin, 1);
    const page = await device({ path: '/admin/purchase-orders' });
    await page.context().setOffline(true);
    await page.getByRole('radio', { name: 'All' }).click();
    await expect(status(page, 'older orders are missing')).toBeVisible();
    await expect(card(page, small.number)).toBeHidden();
    await page.context().setOffline(false);
    await card(page, small.number).click();
    await button(page, 'Reopen order').click();
    await expect(card(page, 'NUT-M8')).toBeVisible();
    await expect.poll(async () => (await warehouse.pull()).get('purchaseOrders', small.id)?.status).toBe('open');
  });
});
