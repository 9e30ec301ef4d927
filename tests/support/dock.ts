import type { Page } from '@playwright/test';

import { expect, expectSync } from './browser';
import { button, field } from './on-page';
import type { SeededWarehouse } from './seeded-warehouse';
import type { TestWarehouse } from './warehouse';

export const BOLT_EAN = '9501101530003';
export const BOLT_CARTON = '19501101530000';

/** Three products, of which the bolts have no pack size yet, and two orders. */
export function stockTheDock(warehouse: TestWarehouse) {
  const bolts = warehouse.product('BOLT-M8', {
    name: 'Hex bolt M8 × 40',
    barcode: BOLT_EAN,
    cartonBarcode: BOLT_CARTON,
  });
  const nuts = warehouse.product('NUT-M8', { name: 'Nylon lock nut M8', barcode: '5012345678900', packSize: 50 });
  const glue = warehouse.product('GLUE-243', { name: 'Thread locker, 50 ml', unit: 'bottles', packSize: 12 });
  const order = warehouse.purchaseOrder(
    'PO-1042',
    [
      [bolts, 25],
      [nuts, 100],
      [glue, 30],
    ],
    { supplier: 'Northern Fasteners' },
  );
  const small = warehouse.purchaseOrder('PO-1043', [[nuts, 100]], { supplier: 'Harbour Supplies' });
  return { bolts, nuts, glue, order, small };
}

export async function count(page: Page, qty: string, packSize?: string) {
  await field(page, 'Quantity received').fill(qty);
  if (packSize !== undefined) await field(page, 'Pack size').fill(packSize);
}

export function expectLabels(page: Page, labels: number) {
  return expect(button(page, new RegExp(`^Print ${labels.toLocaleString('en')} labels?$`))).toBeVisible();
}

/** Receives from the line's form, and comes back from the labels to the order. */
export async function receiveAndReturn(page: Page, labels: number) {
  await button(page, 'Receive and print').click();
  await expectLabels(page, labels);
  await expect(page.getByText(new RegExp(`^${labels} packs? booked into RECEIVING`))).toBeVisible();
  await button(page, 'Back').click();
}

/** What the server holds once the page, which must show its sync badge, has sent everything. */
export async function booked(page: Page, warehouse: SeededWarehouse) {
  await expectSync(page, 'Synced');
  const records = await warehouse.pull();
  const packs = records
    .all('packs')
    .sort((a, b) => records.get('movements', a.lastMovementId)!.seq - records.get('movements', b.lastMovementId)!.seq);
  return { packs, quantities: packs.map(({ qty }) => qty), receipts: records.all('receipts') };
}

export async function giveReason(page: Page, reason: string, confirmLabel: string) {
  await field(page, 'Reason').fill(reason);
  await button(page, confirmLabel).click();
}

export async function chooseLabelSize(page: Page) {
  await page.goto('/labels/size');
  await button(page, 'Use this size').click();
  await expect(page).toHaveURL('/labels');
  await button(page, 'Back').click();
}
