import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { Pack } from '@/lib/warehouse/records';
import { expect, scan } from './browser';
import { pageTexts } from './pdf';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const notePage = (page: Page) => page.getByRole('img', { name: /^Dispatch note DN/ });

/** From an order's verification screen to its note. */
export async function verifyAndDispatch(page: Page, packs: Pack[], carrier = 'Sample Freight') {
  await expect(page.getByText('Scan every pack')).toBeVisible();
  for (const { barcode } of packs) await scan(page, barcode);
  await button(page, 'Confirm').click();
  await field(page, 'Carrier').fill(carrier);
  await page.getByRole('dialog').getByRole('button', { name: 'Dispatch', exact: true }).click();
  await expect(notePage(page)).toBeVisible();
}

/** The PDF that a button saves, with its text on one line. */
export async function savedPdf(page: Page, name = 'Share PDF') {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  const bytes = await readFile(await download.path());
  return { name: download.suggestedFilename(), bytes, text: (await pageTexts(bytes)).join(' ').replace(/\s+/g, ' ') };
}
