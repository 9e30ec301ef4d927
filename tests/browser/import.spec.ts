import { expect, expectAccessible, shot, test } from '@/tests/support/browser';
import { expectLabels, stockTheDock } from '@/tests/support/dock';
import { chooseFile } from '@/tests/support/office';
import { alert, button, download, status } from '@/tests/support/on-page';

test('a warehouse moves in from the templates, sees a preview first, and ends at its labels', async ({
  warehouse,
  device,
}) => {
  const page = await device({ path: '/admin' });
  await button(page, 'Start importing').click();
  for (const [kind, table, before] of [
    ['Products', 'products', 0],
    ['Bins', 'bins', 3],
    ['Opening stock', 'packs', 0],
  ] as const) {
    await page.getByRole('radio', { name: kind }).click();
    const template = await download(page, 'Get the template');
    await chooseFile(page, template.name, template.bytes);
    await expect(status(page, 'Ready to import')).toBeVisible();
    expect((await warehouse.pull()).all(table)).toHaveLength(before);
    if (table === 'packs') await shot(page, 'import-preview');
    await expectAccessible(page);
    await button(page, 'Import').click();
    await expect(status(page, 'Imported')).toBeVisible();
    if (table !== 'packs') await button(page, 'Import more').click();
  }
  await expect(status(page, 'Imported')).toContainText('2 rows added, as 5 packs.');
  await button(page, 'Print 5 labels').click();
  await expect(page).toHaveURL('/labels/print');
  await expectLabels(page, 5);
});

test('faults are listed by row, a doubtful date is asked about, and a repeat is added only on request', async ({
  warehouse,
  device,
}) => {
  stockTheDock(warehouse);
  warehouse.bin('A-01');
  const page = await device({ path: '/admin/import?kind=stock' });
  await chooseFile(page, 'count.csv', 'SKU;Bin;Qty\nBOLT-M8;A-01;1.250\nNUT-M8;A-01;5\nGLUE-243;A-01;some');
  await expect(alert(page, 'Nothing was imported')).toBeVisible();
  await expect(page.getByText(/^Row \d, column/)).toHaveText(['Row 2, column "quantity"', 'Row 4, column "quantity"']);
  await expect(button(page, 'Import')).toBeHidden();
  await expectAccessible(page);
  await shot(page, 'import-faults');

  const file = 'SKU;Bin;Qty;Expiry\nGLUE-243;A-01;12;03/04/2030';
  for (const isRepeat of [false, true]) {
    await chooseFile(page, 'count.csv', file);
    await page.getByRole('radio', { name: 'Day first' }).click();
    if (isRepeat) {
      await expect(status(page, 'Nothing new in this file')).toBeVisible();
      await page.getByRole('switch', { name: /Add every row again/ }).click();
    }
    await expect(page.getByText(/expires 3 Apr 2030/)).toBeVisible();
    await button(page, 'Import').click();
    await button(page, 'Import more').click();
  }
  expect((await warehouse.pull()).all('packs')).toMatchObject(Array(2).fill({ qty: 12, expiry: '2030-04-03' }));
});

test('a large file shows its progress, and one that met no server is checked again without being chosen again', async ({
  device,
}) => {
  const page = await device({ path: '/admin/import?kind=bins' });
  await page.context().setOffline(true);
  await expect(status(page, 'An import needs the server')).toBeVisible();
  await chooseFile(page, 'bins.csv', `code\n${Array.from({ length: 30_000 }, (_, index) => `B-${index}`).join('\n')}`);
  await expect(alert(page, 'could not be reached')).toBeVisible();
  await page.context().setOffline(false);
  // Watched from inside the page, which a busy test runner cannot be too late for.
  await page.evaluate(() => {
    new MutationObserver(() => {
      if (/Checking: [\d,]+ of 30,000 rows/.test(document.body.innerText)) document.body.dataset.progress = 'shown';
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  });
  await button(page, 'Check again').click();
  await expect(status(page, 'Ready to import')).toContainText('30,000 bins to add.', { timeout: 120_000 });
  await expect(page.locator('body')).toHaveAttribute('data-progress', 'shown');
});
