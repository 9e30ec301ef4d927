import type { Page } from '@playwright/test';
import type { Pack } from '@/lib/warehouse/records';
import { expect, scan } from './browser';
import { button, download, field, pressInDialog } from './on-page';
import { pageTexts } from './pdf';

export const notePage = (page: Page) => page.getByRole('img', { name: /^Dispatch note DN/ });

/** From an order's verification screen to its note. */
export async function verifyAndDispatch(page: Page, packs: Pack[], carrier = 'Sample Freight') {
  await expect(page.getByText('Scan every pack')).toBeVisible();
  for (const { barcode } of packs) await scan(page, barcode);
  await button(page, 'Confirm').click();
  await field(page, 'Carrier').fill(carrier);
  await pressInDialog(page, 'Dispatch');
  await expect(notePage(page)).toBeVisible();
}

/** The PDF that a button saves, with its text on one line. */
export async function savedPdf(page: Page, name = 'Share PDF') {
  const file = await download(page, name);
  return { ...file, text: (await pageTexts(file.bytes)).join(' ').replace(/\s+/g, ' ') };
}
