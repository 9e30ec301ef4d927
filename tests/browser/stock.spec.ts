import type { Page } from '@playwright/test';
import Papa from 'papaparse';

import { adjustPack, putAway } from '@/lib/warehouse/actions/storing';
import { expect, expectAccessible, scan, shot, test } from '@/tests/support/browser';
import { button, card, download } from '@/tests/support/on-page';
import type { TestWarehouse } from '@/tests/support/warehouse';

function stockUp(w: TestWarehouse) {
  const bolt = w.product('BOLT-M8', { name: 'Hex bolt M8 × 40', barcode: '5012345678900' });
  const coffee = w.product('CAFE-1', { name: '=Café crème', unit: 'tins' });
  const [near, far] = [w.bin('A-01-03'), w.bin('B-02-01')];
  const packs = w.receive(w.purchaseOrder('PO-1001', [[bolt, 25]]), 25, 10, { lot: 'L-2211', expiry: '2035-06-30' });
  w.act(putAway(packs[0]!, near));
  w.act(putAway(packs[1]!, far));
  w.stock(coffee, near, 12);
  const order = w.salesOrder('SO-2001', [[bolt, 4]]);
  const child = w.pick(order, packs[0]!, 4);
  return { bolt, coffee, near, far, packs, child, dispatch: w.dispatch(order) };
}

async function exported(page: Page, confirm?: string) {
  const { name, bytes } = await download(page, 'Export CSV', confirm);
  return {
    name,
    rows: Papa.parse<Record<string, string>>(bytes.toString(), { header: true, skipEmptyLines: true }).data,
  };
}

const movements = (page: Page) => page.getByTestId('movement').filter({ visible: true });

test("acceptance check 10: the Movement log filtered by product shows only that product's, newest first, and exports the same", async ({
  warehouse,
  device,
}) => {
  stockUp(warehouse);
  const page = await device({ path: '/reports' });
  await expectAccessible(page);
  await card(page, 'Movement log').click();
  await expect(movements(page)).toHaveCount(9);
  await button(page, /^Product:/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'BOLT-M8' }).click();
  const kinds = ['Dispatch', 'Pick', 'Split', 'Put-away', 'Put-away', 'Receive', 'Receive', 'Receive'];
  await expect(movements(page)).toHaveText(kinds.map((kind) => new RegExp(`BOLT-M8.*${kind}`)));
  await expectAccessible(page);
  await shot(page, 'movement-log');

  const { rows } = await exported(page);
  const shown = await movements(page).allTextContents();
  expect(rows.map((row) => [row.Type, row.SKU])).toEqual(
    kinds.map((kind) => [kind.toLowerCase().replace('-', ''), 'BOLT-M8']),
  );
  expect(rows.map((row) => row.Pack)).toEqual(shown.map((text) => /PK\w{10}/.exec(text)![0]));

  await button(page, /^Bin:/).click();
  await scan(page, 'B-02-01');
  await expect(movements(page)).toHaveText([/RECEIVING → B-02-01/]);
  await button(page, /^Type:/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Adjust' }).click();
  await expect(page.getByText('No movements')).toBeVisible();
});

test('stock is found by name, lot or scan, and follows another device live', async ({ warehouse, device }) => {
  const { packs, far } = stockUp(warehouse);
  const page = await device({ email: warehouse.user('picker@example.com').email, path: '/stock' });
  await expect(button(page, /BOLT-M8/)).toContainText('21');
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('l-22');
  await expect(button(page, /Lot L-2211/)).toHaveCount(4);

  await scan(page, '05012345678900');
  await expect(button(page, /^B-02-01/)).toContainText('1 pack10');
  await expectAccessible(page);
  await shot(page, 'product');
  warehouse.act(putAway(packs[2]!, far));
  await warehouse.push();
  await expect(button(page, /^B-02-01/)).toContainText('2 packs15');

  await button(page, /^B-02-01/).click();
  await page.getByRole('radio', { name: 'Packs' }).click();
  await expect(button(page, new RegExp(packs[2]!.barcode))).toBeVisible();
  await page.getByRole('radio', { name: 'History' }).click();
  await expect(movements(page)).toHaveCount(2);
  await expectAccessible(page);
  await scan(page, 'NO-SUCH-CODE');
  await expect(page.getByText('Unknown barcode')).toBeVisible();
  await button(page, 'Reprint label').click();
  await expect(button(page, 'Share PDF')).toBeVisible();
});

test("a pack's page leads to its parent, its receipt and its shipment", async ({ warehouse, device }) => {
  const { packs, child, dispatch } = stockUp(warehouse);
  const page = await device();
  await scan(page, child.barcode);
  await expect(movements(page)).toHaveText([/Dispatch/, /Pick/, /Split/]);
  await expect(button(page, 'Reprint label')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, new RegExp(dispatch.note.number)).click();
  await expect(page).toHaveURL(`/shipments/${dispatch.id}`);
  await page.goBack();
  await button(page, /^Split from/).click();
  await expect(page).toHaveURL(`/pack/${packs[0]!.id}`);
  await expect(page.getByText('6 pcs')).toBeVisible();
  await expect(button(page, 'Reprint label')).toBeVisible();
  await shot(page, 'pack');
  await button(page, /^Receipt/).click();
  await expect(page).toHaveURL(`/receipt/${packs[0]!.receiptId}`);
});

test('stock on hand exports by product and by bin, offline too, with no formula', async ({ warehouse, device }) => {
  stockUp(warehouse);
  const page = await device({ path: '/reports/stock' });
  await expectAccessible(page);
  await page.context().setOffline(true);
  expect((await exported(page)).rows).toMatchObject([
    { SKU: 'BOLT-M8', Name: 'Hex bolt M8 × 40', 'On hand': '21', Stored: '16', Receiving: '5' },
    { SKU: 'CAFE-1', Name: "'=Café crème", 'On hand': '12' },
  ]);
  await page.getByRole('radio', { name: 'By bin' }).click();
  const { rows } = await exported(page);
  expect(rows.map((row) => `${row.Bin} ${row.SKU} ${row.Quantity}`)).toEqual([
    'A-01-03 BOLT-M8 6',
    'A-01-03 CAFE-1 12',
    'B-02-01 BOLT-M8 10',
    'RECEIVING BOLT-M8 5',
  ]);
});

test('picking efficiency shows a dash without data, and staff see only their own', async ({ warehouse, device }) => {
  stockUp(warehouse);
  const { email } = warehouse.user('picker@example.com');
  const office = await device({ path: '/reports/picking' });
  await expect(office.getByTestId('picker')).toHaveText([
    /Administrator1 line in 1 session.*0%Error rate/,
    /Picker 1.*–Lines per hour–Error rate/,
  ]);
  await expectAccessible(office);
  expect((await exported(office)).rows).toMatchObject([
    { User: 'Administrator', 'Scans accepted': '2' },
    { User: 'Picker 1', 'Error rate %': '' },
  ]);
  const floor = await device({ email, path: '/reports/picking' });
  await expect(floor.getByTestId('picker')).toHaveText([/Picker 1/]);
});

for (const [timezoneId, offset] of [
  ['Pacific/Tongatapu', '+13:00'],
  ['Etc/GMT+8', '-08:00'],
]) {
  test(`the log's day in ${timezoneId} holds 00:10 and 23:50, and neither neighbour`, async ({ warehouse, device }) => {
    const [bolt, bin] = [warehouse.product('BOLT'), warehouse.bin('A-1')];
    for (const time of ['04T23:50', '05T00:10', '05T23:50', '06T00:10']) {
      warehouse.author.now = () => Date.parse(`2027-01-${time}:00${offset}`);
      warehouse.stock(bolt, bin, 1);
    }
    const page = await device({ timezoneId, path: '/reports/movements' });
    await page.getByLabel('From', { exact: true }).fill('2027-01-05');
    await page.getByLabel('To', { exact: true }).fill('2027-01-05');
    await expect(movements(page)).toHaveText([/5 Jan 2027, 23:50/, /5 Jan 2027, 00:10/]);
  });
}

test.describe('on a device that holds only the newest history', () => {
  test.use({ serverOptions: { conditions: { deviceMovements: 2 } } });

  function addHistory(w: TestWarehouse) {
    const stocked = stockUp(w);
    for (const qty of [9, 8, 7]) w.act(adjustPack(w.get('packs', stocked.packs[1]!.id), qty, 'Counted'));
    return stocked;
  }

  test('older Movements and packs come from the server', async ({ warehouse, device }) => {
    const { child } = addHistory(warehouse);
    // A list draws only the rows near the window, so this one is tall enough for all of them.
    const page = await device({ path: '/reports/movements', viewport: { width: 360, height: 2400 } });
    await expect(movements(page)).toHaveCount(12);
    const { rows } = await exported(page);
    expect(rows.map((row) => row.Type).slice(0, 5)).toEqual(['adjust', 'adjust', 'adjust', 'dispatch', 'pick']);
    expect([rows.length, rows[3]!.Pack]).toEqual([12, child.barcode]);
    await page.goto('/stock');
    await expect(button(page, /BOLT-M8/)).toBeVisible();
    await scan(page, child.barcode);
    await expect(movements(page)).toHaveText([/Dispatch/, /Pick/, /Split/]);
  });

  test('offline, the list and the export say that older rows are missing', async ({ warehouse, device }) => {
    addHistory(warehouse);
    const page = await device({ path: '/reports' });
    await page.context().setOffline(true);
    await card(page, 'Movement log').click();
    await expect(page.getByText('Older movements are missing')).toBeVisible();
    const { rows, name } = await exported(page, 'Export these');
    expect([rows.length, name.includes('incomplete')]).toEqual([2, true]);
  });
});
