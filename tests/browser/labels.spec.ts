import type { Page } from '@playwright/test';
import { markLabelsSent } from '@/lib/warehouse/actions/labels';
import { expect, expectAccessible, expectSync, shot, test } from '@/tests/support/browser';
import { button, distinctBarcodesIn, download } from '@/tests/support/on-page';
import { pageBarcodes, pageSizes, pageTexts } from '@/tests/support/pdf';
import { watchPrintDialog } from '@/tests/support/print-dialog';
import type { TestWarehouse } from '@/tests/support/warehouse';

const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const barcodesOf = (packs) => packs.map(({ barcode }) => barcode);

function receiveBolts(warehouse: TestWarehouse, qty = 250, name = 'Hex bolt M8 × 40, zinc plated') {
  const order = warehouse.purchaseOrder('PO-1042', [[warehouse.product('BOLT-M8-40', { name }), qty]]);
  return warehouse.receive(order, qty, 100, { lot: 'L2701', expiry: '2030-06-30' });
}

test('labels printed at the bench leave "Labels to print" on every device, and can be printed again', async ({
  warehouse,
  device,
}) => {
  const packs = receiveBolts(warehouse);
  const [bench, aisle] = [await device({ path: '/labels' }), await device({ path: '/labels' })];
  const dialog = await watchPrintDialog(bench);
  await expect(aisle.getByText(packs[0].barcode)).toBeVisible();
  await expectAccessible(bench);
  await shot(bench, 'labels-to-print');

  await button(bench, 'Print 3: Received on PO-1042').click();
  await expect(bench.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await expectAccessible(bench);
  await shot(bench, 'labels-print');
  await bench.getByRole('checkbox', { name: packs[1].barcode }).press('Space');
  await button(bench, 'More copies').click();
  await button(bench, 'Print 4 labels').dblclick();
  await expect(button(bench, 'Print again')).toBeVisible();
  await expect.poll(() => dialog.jobs.length).toBe(1);
  expect(dialog.jobs[0].match(/PK[0-9A-Z]{10}/g)).toEqual(barcodesOf([packs[0], packs[0], packs[2], packs[2]]));

  await expect(aisle.getByText(packs[0].barcode)).toBeHidden();
  await expect(aisle.getByText(packs[1].barcode)).toBeVisible();
  await button(bench, 'Done').click();
  await choose(bench, 'Recently sent');
  await button(bench, /^Reprint 2/).click();
  await button(bench, 'Print 2 labels').click();
  await expect.poll(() => dialog.jobs.map(distinctBarcodesIn)[1]).toEqual(barcodesOf([packs[0], packs[2]]));
});

test('a failed print says so, marks nothing as sent, and can be tried again', async ({ warehouse, device }) => {
  receiveBolts(warehouse);
  const page = await device({ path: '/labels' });
  const dialog = await watchPrintDialog(page);
  await dialog.fail('No printer');
  await button(page, /^Print 3:/).click();
  await button(page, 'Print 3 labels').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Printing failed' })).toContainText('No printer');
  await button(page, 'Back').click();
  await dialog.fail();
  await button(page, /^Print 3:/).click();
  await button(page, 'Print 3 labels').click();
  await expect.poll(() => dialog.jobs.length).toBe(1);
});

test('offline, the first PDF ever made on a device is a real file whose barcodes scan', async ({
  warehouse,
  device,
}) => {
  const packs = receiveBolts(warehouse);
  const page = await device({ path: '/labels', serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.reload();
  await button(page, /^Print 3:/).click();
  await page.context().setOffline(true);
  const { name, bytes } = await download(page, 'Share PDF');
  expect(name).toBe('Labels-PO-1042.pdf');
  expect(await pageBarcodes(bytes)).toEqual(packs.map(({ barcode }) => [barcode]));
  await button(page, 'Done').click();
  await expectSync(page, 'Pending 1');
  await expect(page.getByText('Every pack has its label')).toBeVisible();
});

test("after a split, the parent's label is offered with today's quantity", async ({ warehouse, device }) => {
  const bolts = warehouse.product('BOLT-M8-40', { name: 'Hex bolt' });
  const [parent] = warehouse.stock(bolts, warehouse.bin('A-01-03'), 110);
  warehouse.act(markLabelsSent([parent]));
  const child = warehouse.pick(warehouse.salesOrder('SO-2210', [[bolts, 44]]), parent, 44);
  const page = await device({ path: '/labels' });
  await expect(page.getByText(parent.barcode)).toBeVisible();
  await button(page, 'Print 1: Picked for SO-2210').click();
  await expect(page.getByText(`${parent.barcode}, now holds 66 pcs`)).toBeVisible();
  await shot(page, 'labels-split');
  await button(page, 'Add its new label').click();
  const [first, second] = await pageTexts((await download(page, 'Share PDF')).bytes);
  for (const text of [child.barcode, '44', 'For SO-2210']) expect(first).toContain(text);
  for (const text of [parent.barcode, '66']) expect(second).toContain(text);
});

test('a sheet starts at the chosen position, and the size and the labels outlive a reload', async ({
  warehouse,
  device,
}) => {
  const packs = receiveBolts(warehouse);
  const page = await device({ path: '/labels' });
  await button(page, /^Print 3:/).click();
  await button(page, 'Label size: 4 × 2 in').click();
  await choose(page, 'Avery L7163');
  await shot(page, 'labels-size');
  await button(page, 'Nudge right').click();
  await expect(page.getByText('0.5 mm right')).toBeVisible();
  await expectAccessible(page);
  expect((await pageTexts((await download(page, 'Share test PDF')).bytes))[0]).toContain('right 0.5 mm');
  await button(page, 'Use this size').click();
  await expect(button(page, 'Label size: Avery L7163')).toBeVisible();

  await page.reload();
  await button(page, 'Start at: Position 1 of 14').click();
  await expectAccessible(page);
  await choose(page, 'Position 13');
  await expect(page.getByText('3 of 3 chosen · 2 sheets')).toBeVisible();
  await expect(button(page, 'Share ZPL')).toBeHidden();
  const texts = await pageTexts((await download(page, 'Share PDF')).bytes);
  expect(texts.map(distinctBarcodesIn)).toEqual([barcodesOf(packs.slice(0, 2)), [packs[2].barcode]]);
});

test('a custom size too narrow to scan is refused with the reason, and a sound one prints', async ({
  warehouse,
  device,
}) => {
  receiveBolts(warehouse);
  const page = await device({ path: '/labels/size' });
  await choose(page, 'Custom');
  await page.getByRole('textbox', { name: 'Width' }).fill('40');
  await page.getByRole('textbox', { name: 'Height' }).fill('30');
  await button(page, 'Use this size').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Too narrow' })).toContainText('at least 50.5 mm wide');
  await page.getByRole('textbox', { name: 'Width' }).fill('76,2');
  await button(page, 'Use this size').click();
  await button(page, /^Print 3:/).click();
  const [size] = await pageSizes((await download(page, 'Share PDF')).bytes);
  expect([size.width, size.height]).toEqual([expect.closeTo(76.2, 1), expect.closeTo(30, 1)]);
});

test('ZPL is saved at the chosen resolution', async ({ warehouse, device }) => {
  const packs = receiveBolts(warehouse);
  const page = await device({ path: '/labels' });
  await button(page, /^Print 3:/).click();
  await button(page, 'Share ZPL').click();
  await choose(page, '300 dpi');
  const { name, bytes } = await download(page, 'Share ZPL file');
  expect(name).toBe('Labels-PO-1042-300dpi.zpl');
  expect(bytes.toString()).toContain('^PW1200');
  expect(distinctBarcodesIn(bytes.toString())).toEqual(barcodesOf(packs));
});

test('a name that a Zebra printer cannot print is pointed out, with the PDF offered', async ({ warehouse, device }) => {
  receiveBolts(warehouse, 250, '六角螺栓');
  const page = await device({ path: '/labels' });
  await button(page, /^Print 3:/).click();
  await button(page, 'Share ZPL').click();
  await expect(page.getByText('In ZPL, “六角螺栓” would print with question marks')).toBeVisible();
  await expectAccessible(page);
  expect(await pageSizes((await download(page, 'Share PDF instead')).bytes)).toHaveLength(3);
});

test('1,000 labels are previewed a few at a time, and all reach the PDF', async ({ warehouse, device }) => {
  const packs = receiveBolts(warehouse, 100_000);
  const page = await device({ path: '/labels' });
  await button(page, /^Print 1,000:/).click();
  await expect(page.getByText('1,000 of 1,000 chosen')).toBeVisible();
  expect(page.url()).toMatch(/\/labels\/print$/);
  expect(await page.getByRole('checkbox').count()).toBeLessThan(80);
  const texts = await pageTexts((await download(page, 'Share PDF')).bytes);
  expect(texts.flatMap(distinctBarcodesIn)).toEqual(barcodesOf(packs));
  await button(page, 'Done').click();
  await expect(page.getByText('Every pack has its label')).toBeVisible();
  await expectSync(page, 'Synced');
});

test("a zone's bin labels print in aisle order, and one bin's can be printed alone", async ({ warehouse, device }) => {
  for (const code of ['A-10', 'B-1', 'A-2', 'A-1']) warehouse.bin(code);
  warehouse.bin('A-3', { active: false });
  const page = await device({ path: '/labels/bins' });
  await button(page, 'Zone: All zones').click();
  await button(page, /^A\s*3 bins/).click();
  await expectAccessible(page);
  await button(page, 'Label 3 bins').click();
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  expect(await pageBarcodes((await download(page, 'Share PDF')).bytes)).toEqual([['A-1'], ['A-2'], ['A-10']]);
  await button(page, 'Done').click();
  await button(page, /^A-2/).click();
  expect((await download(page, 'Share PDF')).name).toBe('Bin-A-2.pdf');
});
