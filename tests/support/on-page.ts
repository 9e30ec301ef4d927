import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
/** A card is a button named by all its text, which starts with its code. */
export const card = (page: Page, code: string) => page.getByRole('button', { name: new RegExp(`^${code} `) });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const status = (page: Page, text: string) => page.getByRole('status').filter({ hasText: text });
export const alert = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text });

export const barcodesIn = (text: string) => text.match(/PK[0-9A-Z]{10}/g) ?? [];
export const distinctBarcodesIn = (text: string) => [...new Set(barcodesIn(text))];

export function pressInDialog(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** The file that a button saves. `confirmLabel` answers a question that comes first. */
export async function download(page: Page, name: string, confirmLabel?: string) {
  const press = async () => {
    await button(page, name).click();
    if (confirmLabel) await pressInDialog(page, confirmLabel);
  };
  const [file] = await Promise.all([page.waitForEvent('download', { timeout: 120_000 }), press()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}
