import { putAway } from '@/lib/warehouse/actions/storing';
import { button } from '@/tests/support/on-page';

import { expect, expectAccessible, scan, shot, test } from '../support/browser';
import { furnish, pickedOrder } from '../support/floor';
import { answer, refusal, said, synced } from '../support/floor-pages';

function withPickedOrder(warehouse) {
  const floor = furnish(warehouse);
  const picked = pickedOrder(warehouse, floor);
  return { ...floor, ...picked, at: { email: floor.picker.email, path: `/dispatch/${picked.order.id}` } };
}

const rowOf = (page, code, label) =>
  page.getByTestId('verify-row').filter({ hasText: code }).getByText(label, { exact: true });
const RED = 'rgb(185, 28, 28)';

test('acceptance check 7: with 1 of 2 packs scanned, Confirm is disabled and the missing pack is red', async ({
  device,
  warehouse,
}) => {
  const { bolts, nuts, picker } = withPickedOrder(warehouse);
  const page = await device({ email: picker.email, path: '/dispatch' });
  await button(page, /SO-1.*2 packs/).click();
  await expect(rowOf(page, nuts.barcode, 'Expected')).toBeVisible();

  await answer(page, 'Scan every pack', bolts.barcode);
  await expect(rowOf(page, bolts.barcode, 'Scanned')).toBeVisible();
  await expect(rowOf(page, nuts.barcode, 'Missing')).toHaveCSS('color', RED);
  await page.getByText(nuts.barcode).click();
  await expect(page.getByText('1 of 2 packs scanned')).toBeVisible();
  await expect(button(page, 'Confirm')).toBeDisabled();
  await expectAccessible(page);
  await shot(page, 'verify');
});

test('unknown, other-order, unpicked and duplicate packs are red, and block Confirm until cleared', async ({
  device,
  warehouse,
}) => {
  const { bolts, nuts, bolt, shelf, at } = withPickedOrder(warehouse);
  const [other, stored] = warehouse.stock(bolt, shelf, 20, 10);
  warehouse.pick(warehouse.salesOrder('SO-2', [[bolt, 10]]), other);
  const page = await device(at);
  await answer(page, 'Scan every pack', bolts.barcode);
  await scan(page, nuts.barcode);
  await expect(button(page, 'Confirm')).toBeEnabled();

  for (const [code, label] of [
    ['PK0000000000', 'Unknown pack'],
    [other.barcode, 'Other order'],
    [stored.barcode, 'Not picked'],
    [bolts.barcode, 'Duplicate scan'],
  ]) {
    await scan(page, code);
    await expect(refusal(page, `${label}: ${code}`)).toBeVisible();
    await expect(rowOf(page, code, label)).toHaveCSS('color', RED);
    await expect(button(page, 'Confirm')).toBeDisabled();
    if (code === other.barcode) await shot(page, 'verify-mismatch');
    await button(page, `Clear ${code}`).click();
    await expect(button(page, 'Confirm')).toBeEnabled();
  }
});

test('a verification survives a restart, needs a carrier, and a double tap dispatches once', async ({
  device,
  warehouse,
}) => {
  const { bolts, nuts, order, at } = withPickedOrder(warehouse);
  const page = await device(at);
  await answer(page, 'Scan every pack', bolts.barcode);
  await scan(page, 'STRAY-LABEL');
  await expect(page.getByText('1 of 2 packs scanned · 1 to clear')).toBeVisible();
  // The scans are saved behind the screen's back.
  await page.waitForTimeout(1000);

  await page.reload();
  await button(page, 'Clear STRAY-LABEL').click();
  await answer(page, 'Scan every pack', nuts.barcode);
  await button(page, 'Confirm').click();
  await button(page, 'Dispatch').click();
  await expect(page.getByText('Carrier is required.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Carrier' }).fill('Coastal Freight');
  await page.getByRole('textbox', { name: 'Remark' }).fill('Deliver to gate 2');
  await page.getByRole('textbox', { name: 'Remark' }).blur();
  await scan(page, 'CF4471920036');
  await expect(page.getByRole('textbox', { name: 'Tracking reference' })).toHaveValue('CF4471920036');
  await expectAccessible(page);
  await shot(page, 'verify-carrier');

  await button(page, 'Close').click();
  await button(page, 'Confirm').click();
  await button(page, 'Dispatch').dblclick();
  await expect(page).toHaveURL(/\/shipments\/.+\/note/);
  await page.goto('/dispatch');
  await expect(page.getByRole('heading', { name: 'Nothing to dispatch' })).toBeVisible();

  const records = await synced(page, warehouse);
  expect(records.all('dispatches')).toMatchObject([
    { soId: order.id, carrier: 'Coastal Freight', trackingRef: 'CF4471920036', note: { remark: 'Deliver to gate 2' } },
  ]);
  expect(records.all('rejections')).toEqual([]);
});

test('a pack that is put back and picked again has to be verified again', async ({ device, warehouse }) => {
  const { bolts, nuts, shelf, order, at } = withPickedOrder(warehouse);
  const page = await device(at);
  await answer(page, 'Scan every pack', bolts.barcode);
  await scan(page, nuts.barcode);
  await button(page, 'Confirm').click();

  warehouse.act(putAway(nuts, shelf));
  await warehouse.push();
  await expect(said(page, 'Not fully picked')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(rowOf(page, nuts.barcode, 'Not picked')).toBeVisible();

  warehouse.pick(order, nuts);
  await warehouse.push();
  await expect(rowOf(page, nuts.barcode, 'Missing')).toBeVisible();
  await answer(page, 'Scan every pack', nuts.barcode);
  await expect(button(page, 'Confirm')).toBeEnabled();
});

test('scanning a pack in the tote opens its order', async ({ device, warehouse }) => {
  const { nuts, picker } = withPickedOrder(warehouse);
  const page = await device({ email: picker.email, path: '/dispatch' });
  await expect(button(page, /SO-1/)).toBeVisible();
  await scan(page, 'A-01-03');
  await expect(refusal(page, 'That is bin A-01-03.')).toBeVisible();
  await scan(page, nuts.barcode);
  await expect(page.getByText('0 of 2 packs scanned')).toBeVisible();
});

test('an order of 1,000 packs loses no scan, draws only the rows near the screen, and dispatches', async ({
  device,
  warehouse,
}) => {
  test.slow();
  const { bolt, shelf, picker } = furnish(warehouse);
  const order = warehouse.salesOrder('SO-1', [[bolt, 1000]]);
  const [first, ...rest] = warehouse.stock(bolt, shelf, 1000, 1).map((pack) => warehouse.pick(order, pack).barcode);
  const page = await device({ email: picker.email, path: `/dispatch/${order.id}` });

  await answer(page, 'Scan every pack', first);
  // Keyed in the page: 26,000 key events from outside would take minutes.
  await page.evaluate(async (codes) => {
    for (const code of codes) {
      await new Promise((resolve) => setTimeout(resolve, 10));
      for (const key of [...code, 'Enter'])
        document.body.dispatchEvent(new KeyboardEvent('keydown', { key, bubbles: true }));
    }
  }, rest);
  await expect(page.getByText('1,000 of 1,000 packs scanned', { exact: true })).toBeVisible({ timeout: 300_000 });
  await button(page, 'Confirm').click();
  await page.getByRole('textbox', { name: 'Carrier' }).fill('Coastal Freight');
  expect(await page.getByTestId('verify-row').count()).toBeLessThan(60);

  await button(page, 'Dispatch').click();
  await expect(button(page, 'Share PDF')).toBeVisible();
  await expect.poll(async () => (await warehouse.pull()).get('salesOrders', order.id).status).toBe('dispatched');
});
