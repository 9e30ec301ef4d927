import type { Page } from '@playwright/test';

import { expect, expectSync, scan } from './browser';
import type { SeededWarehouse } from './seeded-warehouse';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const refusal = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text }).first();

export const said = (page: Page, text: string) => page.getByRole('status').filter({ hasText: text }).first();

export const quantity = (page: Page) => page.getByRole('textbox', { name: 'Quantity', exact: true });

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
