import type { Page } from '@playwright/test';

import { expect, expectSync, scan } from './browser';
import { alert, field, status } from './on-page';
import type { SeededWarehouse } from './seeded-warehouse';

export const refusal = (page: Page, text: string) => alert(page, text).first();

export const said = (page: Page, text: string) => status(page, text).first();

export const quantity = (page: Page) => field(page, 'Quantity');

/** Waits for the scanner to ask, then answers with a handheld scanner. */
export async function answer(page: Page, prompt: string, code: string) {
  await expect(page.getByText(prompt, { exact: true }).filter({ visible: true })).toBeVisible();
  await scan(page, code);
}

export async function scanBinAndPack(page: Page, bin: { code: string }, pack: { barcode: string }) {
  await answer(page, 'Scan a bin', bin.code);
  await answer(page, `Scan a pack in ${bin.code}`, pack.barcode);
  await expect(quantity(page)).toBeVisible();
}

/** The server's records, once the page has nothing left to send. */
export async function synced(page: Page, warehouse: SeededWarehouse) {
  await expectSync(page, 'Synced');
  return warehouse.pull();
}

export async function setOffline(page: Page, offline: boolean) {
  await page.context().setOffline(offline);
  if (offline) await expectSync(page, 'Offline');
}
