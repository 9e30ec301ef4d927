import { button, distinctBarcodesIn, download } from '@/tests/support/on-page';

import { expect, expectSync, scan, test } from '../support/browser';
import { furnish } from '../support/floor';
import { answer, said, scanBinAndPack, setOffline, synced } from '../support/floor-pages';
import { pageTexts } from '../support/pdf';
import { watchPrintDialog } from '../support/print-dialog';

async function goHome(page) {
  const home = page.getByRole('heading', { name: 'Home' });
  await expect(async () => {
    if (!(await home.isVisible())) await button(page, 'Back').click({ timeout: 2000 });
    await expect(home).toBeVisible({ timeout: 500 });
  }).toPass();
}

for (const offline of [false, true]) {
  test(`a member of staff takes goods from a purchase order to a dispatch note${offline ? ', offline' : ''}`, async ({
    device,
    warehouse,
  }) => {
    const { bolt, shelf, picker } = furnish(warehouse);
    const delivery = warehouse.purchaseOrder('PO-1', [[bolt, 25]]);
    const order = warehouse.salesOrder('SO-1', [[bolt, 14]]);
    const page = await device({ email: picker.email, serviceWorkers: 'allow' });
    const printer = await watchPrintDialog(page);
    await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
    await setOffline(page, offline);

    /** From here on, every pack's code is read off a label that the app printed. */
    async function print(label: string) {
      const jobs = printer.jobs.length;
      await button(page, label).click();
      await button(page, 'Done').click();
      return distinctBarcodesIn(printer.jobs[jobs]);
    }

    await button(page, 'Receive').click();
    await button(page, /^PO-1/).click();
    await button(page, /^BOLT-M8/).click();
    await page.getByRole('textbox', { name: 'Pack size' }).fill('10');
    await button(page, 'Receive and print').click();
    const labels = await print('Print 3 labels');
    expect(labels).toHaveLength(3);

    await goHome(page);
    await button(page, 'Put-away').click();
    for (const barcode of labels) {
      await answer(page, 'Scan a pack', barcode);
      await answer(page, 'Scan a bin', shelf.barcode);
    }
    await expect(page.getByRole('heading', { name: 'Nothing to put away' })).toBeVisible();

    await goHome(page);
    await button(page, 'Pick').click();
    await button(page, /^SO-1/).click();
    await scanBinAndPack(page, shelf, { barcode: labels[0] });
    await button(page, 'Pick').click();
    await expect(said(page, 'Picked 10 × BOLT-M8.')).toBeVisible();
    await answer(page, 'Scan a pack in A-01-03', labels[1]);
    await button(page, 'Pick').click();
    await expect(said(page, 'Picked 4 × BOLT-M8.')).toBeVisible();
    await button(page, 'Print both labels').click();
    const [child] = (await print('Print 2 labels')).filter((barcode) => barcode !== labels[1]);

    await button(page, 'Verify').click();
    await answer(page, 'Scan every pack', labels[0]);
    await scan(page, child);
    await button(page, 'Confirm').click();
    await page.getByRole('textbox', { name: 'Carrier' }).fill('Coastal Freight');
    await button(page, 'Dispatch').click();
    const [note] = await pageTexts((await download(page, 'Share PDF')).bytes);
    expect(distinctBarcodesIn(note).sort()).toEqual([labels[0], child].sort());

    await goHome(page);
    if (offline) {
      await page.reload();
      await expectSync(page, 'Pending 10');
      expect((await warehouse.pull()).all('packs')).toEqual([]);
      await setOffline(page, false);
    }
    const records = await synced(page, warehouse);
    expect(records.all('rejections')).toEqual([]);
    expect(records.get('purchaseOrders', delivery.id).status).toBe('closed');
    expect(records.get('salesOrders', order.id).status).toBe('dispatched');
    expect(
      Object.fromEntries(records.all('packs').map((pack) => [pack.barcode, `${pack.qty} ${pack.status}`])),
    ).toEqual({
      [labels[0]]: '10 dispatched',
      [labels[1]]: '6 stored',
      [labels[2]]: '5 stored',
      [child]: '4 dispatched',
    });
    await expect.poll(async () => (await warehouse.pull()).all('dispatches')[0].noteFileKey).not.toBeNull();
  });
}
