import { execFileSync } from 'node:child_process';

import { createRecord } from '@/lib/warehouse/actions/records';
import { putAway } from '@/lib/warehouse/actions/storing';
import { RECEIVING_BIN_ID } from '@/lib/warehouse/founding';
import { expect, expectAccessible, expectSync, scan, shot, test } from '@/tests/support/browser';
import { booked, count, expectLabels, receiveAndReturn, stockTheDock } from '@/tests/support/dock';
import { addLine, fillIn, save } from '@/tests/support/office';
import { alert, button, card, field, pressInDialog, status } from '@/tests/support/on-page';

test('acceptance check 1: in an empty warehouse, 25 received in packs of 10 make 10, 10 and 5, and close the order', async ({
  warehouse,
  device,
}) => {
  const page = await device();
  await button(page, 'Admin').click();
  await card(page, 'Products').click();
  await expect(page.getByRole('heading', { name: 'No products yet' })).toBeVisible();
  await button(page, 'New product').click();
  await fillIn(page, { SKU: 'BOLT-M8', Name: 'Hex bolt M8' });
  await save(page);
  await expect(card(page, 'BOLT-M8')).toBeVisible();
  await button(page, 'Back').click();

  await card(page, 'Bins').click();
  await button(page, 'New bin').click();
  await fillIn(page, { 'Bin code': 'A-01-03', Zone: 'A' });
  await save(page);
  await expect(card(page, 'A-01-03')).toBeVisible();
  await button(page, 'Back').click();

  await card(page, 'Purchase orders').click();
  await button(page, 'New purchase order').click();
  await fillIn(page, { Supplier: 'Northern Fasteners' });
  await addLine(page, 'BOLT-M8', '25');
  await save(page);
  await expect(card(page, 'PO-1001')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await button(page, 'Receive').click();
  await card(page, 'PO-1001').click();
  await card(page, 'BOLT-M8').click();
  await count(page, '25', '10');
  await receiveAndReturn(page, 3);

  const { packs, quantities } = await booked(page, warehouse);
  expect(quantities).toEqual([10, 10, 5]);
  expect(new Set(packs.map(({ barcode }) => barcode)).size).toBe(3);
  expect(warehouse.records.all('purchaseOrders')).toMatchObject([{ number: 'PO-1001', status: 'closed' }]);
  expect(warehouse.records.find('binByBarcode', 'A-01-03')).toMatchObject([
    { zone: 'A', kind: 'storage', active: true },
  ]);
});

test('staff reach nothing of Admin, by tile, by link or by API', async ({ warehouse, device, server }) => {
  const { bolts, order } = stockTheDock(warehouse);
  const picker = warehouse.user('picker@example.com');
  const page = await device({ email: picker.email });
  await expect(button(page, 'Admin')).toBeHidden();
  const paths = [
    '',
    '/users',
    `/users/${picker.id}`,
    '/products',
    `/products/${bolts.id}`,
    '/bins',
    '/bins/new',
    '/purchase-orders',
    `/purchase-orders/${order.id}`,
    '/sales-orders',
    '/sales-orders/new',
    '/adjust',
    '/import',
    '/phones',
    '/organisation',
  ];
  for (const path of paths) {
    await page.goto(`/admin${path}`);
    await expect(page.getByRole('heading', { name: 'Administrators only' })).toBeVisible();
  }

  const { token } = await server.signIn(picker.email);
  for (const [method, path, body] of [
    ['GET', '/users'],
    ['GET', '/setup'],
    ['POST', '/users', { email: 'other@example.com', displayName: 'Picker 2' }],
    ['PATCH', `/users/${picker.id}`, { role: 'admin' }],
    ['POST', `/users/${picker.id}/code`],
    ['POST', '/import/bins', 'code\nB-01'],
  ] as const) {
    expect((await server.call(method, path, { token, body })).status, path).toBe(403);
  }
  warehouse.act(createRecord('bins', { code: 'B-01', barcode: 'B-01', zone: '', kind: 'storage', active: true }));
  const body = JSON.parse(JSON.stringify(warehouse.takeEntries()).replaceAll(warehouse.author.userId, picker.id));
  expect(await server.ok('POST', '/sync/push', { token, body })).toMatchObject([
    { status: 'rejected', reason: 'forbidden' },
  ]);
});

test('two admins who edit different fields offline both keep their change', async ({ warehouse, device }) => {
  const { bolts } = stockTheDock(warehouse);
  const { email } = warehouse.user('second@example.com', { role: 'admin' });
  const pages = [await device({ path: '/admin' }), await device({ path: '/admin', email })];
  const edits: Record<string, string>[] = [{ Name: 'Zinc bolt' }, { Unit: 'boxes' }];
  for (const [index, page] of pages.entries()) {
    await page.context().setOffline(true);
    await card(page, 'Products').click();
    await card(page, 'BOLT-M8').click();
    await fillIn(page, edits[index]!);
    await save(page);
    await expect(card(page, 'BOLT-M8')).toBeVisible();
    await button(page, 'Back').click();
    await expectSync(page, 'Pending 1');
  }
  for (const page of pages) {
    await page.context().setOffline(false);
    await expectSync(page, 'Synced');
  }
  expect((await warehouse.pull()).get('products', bolts.id)).toMatchObject({
    name: 'Zinc bolt',
    unit: 'boxes',
    barcode: bolts.barcode,
  });
});

test('a product form says what is wrong beside the field, takes a scan, and does not lose typing', async ({
  warehouse,
  device,
}) => {
  const { nuts } = stockTheDock(warehouse);
  const page = await device({ path: '/admin/products' });
  await button(page, 'New product').click();
  await fillIn(page, { 'Pack size': '2.5' });
  await save(page);
  await expect(page.getByRole('alert')).toHaveText([
    'SKU is required.',
    'Name is required.',
    'Pack size must be a whole number, 1 or more.',
  ]);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await pressInDialog(page, 'Keep editing');

  await fillIn(page, { SKU: '0017', 'Pack size': '', Unit: 'box', Name: 'Washer' });
  await scan(page, nuts.barcode!);
  await expect(field(page, 'Barcode')).toHaveValue(nuts.barcode!);
  await save(page);
  await expect(alert(page, 'already stands for product NUT-M8')).toBeVisible();
  await fillIn(page, { Barcode: '4006381333931' });
  await save(page, 'Save and add another');
  await expect(field(page, 'SKU')).toHaveValue('');
  await expect(field(page, 'Unit')).toHaveValue('box');
  await button(page, 'Back').click();
  await expect(card(page, '0017')).toBeVisible();
  await scan(page, '4006381333931');
  await expect(field(page, 'Name')).toHaveValue('Washer');
});

test('a bin is made inactive only once it is empty', async ({ warehouse, device }) => {
  const [full, spare] = [warehouse.bin('A-01'), warehouse.bin('A-02')];
  const [pack] = warehouse.stock(warehouse.product('BOLT-M8'), full, 5);
  const page = await device({ path: `/admin/bins/${full.id}` });
  await page.getByRole('switch', { name: /Active/ }).click();
  await save(page);
  await expect(alert(page, 'A-01 holds stock')).toBeVisible();
  warehouse.act(putAway(pack!, spare));
  await warehouse.push();
  await expect(async () => {
    await save(page);
    await expect(page).toHaveURL('/admin/bins', { timeout: 5000 });
  }).toPass();
  await expect(card(page, 'A-01')).toContainText('Inactive');
});

test('an admin creates a user, issues a code that signs them in, and disables them', async ({ device, server }) => {
  const page = await device({ path: '/admin/users' });
  await button(page, 'New user').click();
  await fillIn(page, { Name: 'Picker 1', 'E-mail': 'Picker1@example.com' });
  await save(page);
  await card(page, 'Picker 1').click();
  await button(page, 'Issue a sign-in code').click();
  const code = await page
    .getByRole('dialog')
    .getByText(/^\d{8}$/)
    .innerText();
  await expectAccessible(page);
  const { token, user } = await server.ok('POST', '/auth/verify', { body: { email: 'picker1@example.com', code } });
  expect(user.role).toBe('staff');
  await pressInDialog(page, 'Done');
  await page.getByRole('switch', { name: /Active/ }).click();
  await save(page);
  await expect.poll(async () => (await server.call('GET', '/sync/pull', { token })).body.error).toBe('inactive');
});

test('an adjustment needs a reason, is logged, and offers the new label', async ({ warehouse, device }) => {
  const [pack] = warehouse.stock(stockTheDock(warehouse).bolts, warehouse.bin('A-01-03'), 10);
  const page = await device({ path: '/admin/adjust' });
  await scan(page, 'A-01-03');
  await expect(alert(page, 'That is bin A-01-03. Scan a pack.')).toBeVisible();
  await scan(page, pack!.barcode);
  await fillIn(page, { 'Counted quantity': '7' });
  await expect(page.getByText('3 fewer than the 10 booked.')).toBeVisible();
  await save(page, 'Adjust stock');
  await expect(alert(page, 'A reason is required.')).toBeVisible();
  await fillIn(page, { Reason: 'Three were crushed' });
  await expectAccessible(page);
  await shot(page, 'admin-adjust');
  await save(page, 'Adjust stock');
  await expect(status(page, 'went from 10 to 7')).toBeVisible();
  await expectSync(page, 'Synced');
  const records = await warehouse.pull();
  expect(records.all('movements').filter(({ type }) => type === 'adjust')).toMatchObject([
    { qty: -3, reason: 'Three were crushed' },
  ]);
  await button(page, 'Print its new label').click();
  await expectLabels(page, 1);
});

test('goods that come back are booked into RECEIVING, and no more than left', async ({ warehouse, device }) => {
  const { bolts } = stockTheDock(warehouse);
  const [pack] = warehouse.stock(bolts, warehouse.bin('A-01-03'), 10);
  const order = warehouse.salesOrder('SO-1', [[bolts, 10]]);
  warehouse.pick(order, pack!);
  warehouse.dispatch(order);
  const page = await device({ path: `/admin/adjust?packId=${pack!.id}` });
  await fillIn(page, { 'Quantity back': '11', Reason: 'Refused at the door' });
  await save(page, 'Bring back');
  await expect(alert(page, 'Only 10 left')).toBeVisible();
  await fillIn(page, { 'Quantity back': '6' });
  await save(page, 'Bring back');
  await expect(status(page, 'is back in RECEIVING with 6')).toBeVisible();
  await expectSync(page, 'Synced');
  expect((await warehouse.pull()).get('packs', pack!.id)).toMatchObject({
    qty: 6,
    status: 'received',
    binId: RECEIVING_BIN_ID,
  });
});

test('a server that phones cannot reach says how to open it to them', async ({ device }) => {
  const page = await device({ path: '/admin/phones' });
  await expect(page.getByText(/HOST=0.0.0.0/)).toBeVisible();
});

test.describe('with a public address', () => {
  test.use({ serverOptions: { env: { PUBLIC_URL: 'http://stock.example.com' } } });

  test('the set-up code scans as that address and nothing else', async ({ device }, testInfo) => {
    const page = await device({ path: '/admin/phones' });
    const path = testInfo.outputPath('code.png');
    await page.getByRole('img', { name: 'Set-up code' }).screenshot({ path });
    expect(execFileSync('zbarimg', ['--quiet', '--raw', '--nodbus', path], { encoding: 'utf8' })).toBe(
      'http://stock.example.com\n',
    );
    await expectAccessible(page);
  });
});

for (const width of [360, 1280]) {
  test(`every Admin screen is accessible at ${width} wide`, async ({ warehouse, device }) => {
    test.slow();
    const { bolts, order } = stockTheDock(warehouse);
    warehouse.receive(order, 10);
    const sale = warehouse.salesOrder('SO-2210', [[bolts, 4]], { address: '1 High Street\nLeeds' });
    const [user, bin] = [warehouse.user('picker@example.com'), warehouse.bin('A-01-03')];
    const page = await device({ viewport: { width, height: 740 } });
    const forms = { users: user, products: bolts, bins: bin, 'purchase-orders': order, 'sales-orders': sale };
    const paths = Object.entries(forms).flatMap(([list, { id }]) => [`/${list}`, `/${list}/${id}`]);
    for (const path of ['', ...paths, '/sales-orders/new', '/sales-orders/unknown', '/adjust', '/import', '/phones']) {
      await page.goto(`/admin${path}`);
      await expect(button(page, 'Back')).toBeVisible();
      await expectAccessible(page);
      if (width === 360 && path === '') await shot(page, 'admin-menu');
      if (width === 360 && path.endsWith(order.id)) await shot(page, 'admin-order');
    }
  });
}
