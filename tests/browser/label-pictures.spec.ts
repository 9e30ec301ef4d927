import { writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { layOutLabel, layOutLabels } from '@/lib/printing/labels/lay-out';
import { mediaOf } from '@/lib/printing/labels/settings';
import { STOCK_IDS } from '@/lib/printing/labels/stocks';
import type { Page } from '@/lib/printing/page';
import { BOLTS, randomPackLabels, settingsFor, SHELF } from '@/tests/support/labels';
import { pagePicture, pictureBarcodes } from '@/tests/support/pdf';
import { phonePdf } from '@/tests/support/pdf-makers';

test('the pictures of labels in the docs are real labels that scan', async ({ page }) => {
  test.skip(process.env.SCREENSHOTS !== '1', 'The pictures are retaken with SCREENSHOTS=1.');

  async function save(name: string, printed: Page, dpi: number) {
    const { width, height, shapes } = printed;
    const edge = {
      kind: 'box',
      x: 0.2,
      y: 0.2,
      width: width - 0.4,
      height: height - 0.8,
      radius: 1.5,
      outline: { thickness: 0.2, color: '#999999' },
    } as const;
    const pdf = await phonePdf(page, { title: name, pages: [{ width, height, shapes: [edge, ...shapes] }] });
    const picture = await pagePicture(pdf, { dpi });
    await writeFile(`docs/images/label-${name}.png`, picture);
    return picture;
  }

  for (const id of STOCK_IDS) {
    const picture = await save(id, layOutLabel(BOLTS, mediaOf(settingsFor(id))), mediaOf(settingsFor(id)).dpi);
    expect(await pictureBarcodes([picture])).toEqual([[BOLTS.barcode]]);
  }
  await save('bin', layOutLabel(SHELF, mediaOf(settingsFor('roll-4x2'))), 203);
  await save('sheet', layOutLabels(randomPackLabels(9), settingsFor('avery-l7163'), { startAt: 4 })[0], 100);
});
