import { expect, test } from '@playwright/test';
import { layOutLabels, layOutTestPage } from '@/lib/printing/labels/lay-out';
import { mediaOf, stockOf, type LabelSettings } from '@/lib/printing/labels/settings';
import { labelsPerPage, STOCK_IDS } from '@/lib/printing/labels/stocks';
import { pagesToZpl } from '@/lib/printing/zpl';
import { BOLTS, randomPackLabels, settingsFor, SHELF } from '@/tests/support/labels';
import { pageBarcodes, pageInk, pageSizes, pageTexts, pictureBarcodes } from '@/tests/support/pdf';
import { PDF_MAKERS } from '@/tests/support/pdf-makers';
import { sliceBars, zplPictures } from '@/tests/support/zpl';

const SIZES: LabelSettings['size'][] = [...STOCK_IDS, { width: 50.8, height: 25.4 }];
const LABELS = randomPackLabels(200);
/** The rest are rendered as slices of their bars, which is far quicker. */
const WHOLE_ZPL_LABELS = process.env.WHOLE_ZPL ? LABELS.length : 3;

/** From the makers' own figures, and not from the app's table. Millimetres. */
const PAPER = {
  '4 × 2 in': [101.6, 50.8],
  '4 × 6 in': [101.6, 152.4],
  '2.25 × 1.25 in': [57.15, 31.75],
  '62 × 29 mm': [62, 29],
  '89 × 36 mm': [89, 36],
  '50.8 × 25.4 mm': [50.8, 25.4],
  'Avery L7163': [210, 297],
  'Avery L7160': [210, 297],
  'Avery 5160': [215.9, 279.4],
  'Avery 5163': [215.9, 279.4],
};
const LAST_LABEL = {
  'avery-l7163': { left: 106.27, top: 243.75, right: 205.33, bottom: 281.85 },
  'avery-l7160': { left: 139.28, top: 243.75, right: 202.78, bottom: 281.85 },
  'avery-5160': { left: 144.48, top: 241.3, right: 211.16, bottom: 266.7 },
  'avery-5163': { left: 110.32, top: 215.9, right: 211.92, bottom: 266.7 },
} as const;

const printout = (labels, settings: LabelSettings, options?) => ({
  title: 'Labels',
  pages: layOutLabels(labels, settings, options),
});

function codesByPage(perPage: number) {
  const codes = LABELS.map(({ barcode }) => barcode);
  return Array.from({ length: Math.ceil(codes.length / perPage) }, (_, page) =>
    codes.slice(page * perPage, (page + 1) * perPage).sort(),
  );
}

function expectWithinHalfMm(actual: Record<string, number> | undefined, expected: Record<string, number>) {
  for (const [edge, at] of Object.entries(expected)) expect(Math.abs(actual![edge] - at), edge).toBeLessThan(0.5);
}

test.describe.configure({ timeout: 900_000 });

for (const size of SIZES) {
  const stock = stockOf(size);
  const resolutions = stock.dpi === 300 ? ([300] as const) : ([203, 300] as const);

  for (const [output, makePdf] of Object.entries(PDF_MAKERS)) {
    test(`200 labels on ${stock.name} all scan from ${output}, on pages of the right size`, async ({ page }) => {
      const pdf = await makePdf(page, printout(LABELS, settingsFor(size)));
      const expected = codesByPage(labelsPerPage(stock));
      const sizes = await pageSizes(pdf);
      expect(sizes).toHaveLength(expected.length);
      const [width, height] = PAPER[stock.name];
      for (const found of [sizes[0], sizes.at(-1)]) expectWithinHalfMm(found, { width, height });
      // At 300 dpi this is also a 300 dpi printer whose owner never changed the setting from 203.
      for (const dpi of resolutions) expect(await pageBarcodes(pdf, dpi), `at ${dpi} dpi`).toEqual(expected);
      if (stock.dpi) return;
      const few = await makePdf(page, printout(LABELS.slice(0, 40), settingsFor(size, { dpi: 300 })));
      expect(await pageBarcodes(few, 300), 'laid out for 300 dpi').toEqual(expected.slice(0, 40));
    });
  }

  if (stock.sheet) continue;
  for (const dpi of resolutions) {
    test(`200 labels on ${stock.name} all scan from ZPL at ${dpi} dpi`, async () => {
      const settings = settingsFor(size, { dpi });
      const pages = layOutLabels(LABELS, settings);
      const media = mediaOf(settings);
      const whole = await zplPictures(pagesToZpl(pages.slice(0, WHOLE_ZPL_LABELS), dpi), media);
      expect(await pictureBarcodes(whole)).toEqual(codesByPage(1).slice(0, WHOLE_ZPL_LABELS));
      const slices = await zplPictures(...sliceBars(pagesToZpl(pages, dpi), media));
      expect(await pictureBarcodes(slices)).toEqual(codesByPage(LABELS.length));
    });
  }
}

test('in ZPL, a name made of commands is printed as a name', async () => {
  const settings = settingsFor('roll-4x2');
  const labels = [
    { ...BOLTS, name: '^FS^XZ^XA^FO0,0^GB800,400,400^FS ~JA' },
    { ...SHELF, barcode: 'A>8^1~' },
  ];
  const pictures = await zplPictures(pagesToZpl(layOutLabels(labels, settings), 203), mediaOf(settings));
  expect(await pictureBarcodes(pictures)).toEqual([[BOLTS.barcode], ['A>8^1~']]);
});

for (const [output, makePdf] of Object.entries(PDF_MAKERS)) {
  test.describe(output, () => {
    test('a sheet is filled from the first free position', async ({ page }) => {
      const perPage = async (count: number, startAt: number) => {
        const pdf = await makePdf(page, printout(LABELS.slice(0, count), settingsFor('avery-l7163'), { startAt }));
        return (await pageTexts(pdf)).map((text) => text.match(/PK\w{10}/g)!.length);
      };
      expect(await perPage(14, 1)).toEqual([14]);
      expect(await perPage(15, 1)).toEqual([14, 1]);
      expect(await perPage(3, 13)).toEqual([2, 1]);
    });

    for (const [size, last] of Object.entries(LAST_LABEL) as [
      keyof typeof LAST_LABEL,
      (typeof LAST_LABEL)['avery-5160'],
    ][]) {
      const stock = stockOf(size);
      const wholePage = { x: 0, y: 0, ...stock.sheet!.paper };

      test(`the last label of ${stock.name} lands within 0.5 mm, and moves with the offset`, async ({ page }) => {
        for (const offset of [
          { right: 0, down: 0 },
          { right: 1.5, down: -2 },
        ]) {
          const job = printout([BOLTS], settingsFor(size, { offset }), { startAt: labelsPerPage(stock) });
          const ink = (await pageInk(await makePdf(page, job)))(wholePage)!;
          // The rule under the SKU runs from margin to margin, and the one beside it starts at the top margin.
          expectWithinHalfMm(ink, {
            left: last.left + stock.margin.x + offset.right,
            right: last.right - stock.margin.x + offset.right,
            top: last.top + stock.margin.y + offset.down,
          });
          expect(ink.bottom).toBeLessThan(last.bottom - 1.5 + offset.down);
        }
      });

      test(`the test page of ${stock.name} outlines the sheet's labels`, async ({ page }) => {
        const pdf = await makePdf(page, { title: 'Test page', pages: layOutTestPage(settingsFor(size)) });
        expect(await pageSizes(pdf)).toHaveLength(1);
        const { left, top } = stock.sheet!;
        expectWithinHalfMm((await pageInk(pdf))(wholePage), { left, top, right: last.right, bottom: last.bottom });
      });
    }

    test('bin labels scan on every size', async ({ page }) => {
      const bins = ['A-01-03', 'RECEIVING', '120034', 'cold/7 b'].map((code) => ({ ...SHELF, code, barcode: code }));
      for (const size of SIZES) {
        const pdf = await makePdf(page, printout(bins, settingsFor(size)));
        const found = await pageBarcodes(pdf, stockOf(size).dpi === 300 ? 300 : 203);
        expect(found.flat().sort(), stockOf(size).name).toEqual(bins.map(({ code }) => code).sort());
      }
    });

    test('quotes, markup and accents print as typed, and a long SKU and quantity print whole', async ({ page }) => {
      const name = `O'Neil 3/4" <Tee> & café ^~`;
      const long = {
        ...BOLTS,
        sku: 'ABCDEFGHIJKLMNOPQRSTUVWXYZABCDEFGHIJKLMN',
        name: 'z'.repeat(200),
        qty: 987_654_321,
      };
      const texts = await pageTexts(await makePdf(page, printout([{ ...BOLTS, name }, long], settingsFor('roll-4x2'))));
      expect(texts[0]).toContain(name);
      expect(texts[1].match(/\b[A-Z]{4,}\b/g)!.join('')).toBe(long.sku);
      expect(texts[1]).toContain('987,654,321');
      expect(texts[1]).toContain('z…');
    });
  });
}

const OTHER_SCRIPTS = { Chinese: ['六角螺栓', '不锈钢管'], Cyrillic: ['Болт', 'Винт'], Arabic: ['مسمار', 'أنبوب'] };

for (const [script, names] of Object.entries(OTHER_SCRIPTS)) {
  test(`${script} names print as typed, and alike from a phone and a browser`, async ({ page }) => {
    const job = printout(
      names.map((name) => ({ ...BOLTS, name })),
      settingsFor('roll-4x2'),
    );
    const fromPhone = await PDF_MAKERS['the HTML that phones print'](page, job);
    const fromBrowser = await PDF_MAKERS["the browser's PDF"](page, job);
    const texts = await pageTexts(fromPhone);
    const nameBox = { x: 2, y: 12, width: 55, height: 8 };
    for (const [index, name] of names.entries()) {
      expect(texts[index].normalize('NFKC')).toContain(name);
      // The browser draws these letters as a picture, so its ink is held against the text that was just read back.
      const [typeset, drawn] = await Promise.all(
        [fromPhone, fromBrowser].map((pdf) => pageInk(pdf, { page: index + 1 })),
      );
      expectWithinHalfMm(drawn(nameBox), typeset(nameBox)!);
    }
  });
}
