import { expect, type Page } from '@playwright/test';

import { button, card, field } from './on-page';

export async function fillIn(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

/** The delay keeps a second save from being taken for a double tap. */
export function save(page: Page, name = 'Save') {
  return button(page, name).click({ delay: 450 });
}

export async function addLine(page: Page, sku: string, quantity: string) {
  await button(page, 'Add a line').click();
  await page.getByRole('dialog').getByRole('searchbox').fill(sku);
  await page.getByRole('dialog').getByRole('button', { name: sku }).click();
  await expect(field(page, 'Quantity')).toBeFocused();
  await field(page, 'Quantity').fill(quantity);
  await button(page, 'Add line').click();
}

export async function changeLine(page: Page, sku: string, quantity: string) {
  await card(page, sku).click();
  await expect(field(page, 'Quantity')).toBeFocused();
  await field(page, 'Quantity').fill(quantity);
  await button(page, 'Change line').click();
}

export async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await save(page, 'Choose a file');
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
