import { writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { layOutNote } from '@/lib/printing/note/lay-out';
import { PAPER_SIZES } from '@/lib/printing/note/paper';
import { PAPERS } from '@/lib/warehouse/entries';
import { drawLogo } from '../support/logos';
import { longestNote, MARKUP, noteOfPacks, SAMPLE_NOTE, SCRIPTS, shipOrder, withPacks } from '../support/notes';
import { pageBarcodes, pageInk, pagePicture, pageSizes, pageTexts, pageWords } from '../support/pdf';
import { browserPdf, PDF_MAKERS, phonePdf } from '../support/pdf-makers';

const number = (printed: string) => Number(printed.replaceAll(',', ''));
const flat = (texts: string[]) => texts.join(' ').replace(/\s+/g, ' ');

/** Reads a PDF as the receiver would, and holds it against the ledger's Movements. */
async function expectTrueToLedger(pdf: Uint8Array, { warehouse, dispatch }: ReturnType<typeof shipOrder>) {
  const texts = await pageTexts(pdf);
  const left = warehouse.records.all('movements').filter(({ refId }) => refId === dispatch.id);
  const printed = [...texts.join('').matchAll(/(PK\w{10}) .* ([\d,]+)$/gm)].map(
    ([, code, qty]) => `${code} ${number(qty!)}`,
  );
  expect(printed.sort()).toEqual(
    left.map(({ packId, qty }) => `${warehouse.get('packs', packId).barcode} ${qty}`).sort(),
  );
  expect(texts.join('').match(/PK\w{10}/g)).toHaveLength(left.length);

  const byUnit: Record<string, number> = {};
  for (const { productId, qty } of left) {
    const { unit } = warehouse.get('products', productId);
    byUnit[unit] = (byUnit[unit] ?? 0) + qty;
  }
  const totals = texts.at(-1)!.slice(texts.at(-1)!.indexOf('Total'));
  expect(number(/([\d,]+) packs? on/.exec(totals)![1]!)).toBe(left.length);
  const sent = [...totals.matchAll(/ (\w+) +[\d,]+ +([\d,]+) +0$/gm)].map(([, unit, qty]) => [unit, number(qty!)]);
  expect(Object.fromEntries(sent)).toEqual(byUnit);

  texts.forEach((text, index) => {
    expect(text).toContain(dispatch.note.number);
    expect(text).toContain(dispatch.note.order.customer);
    expect(text).toMatch(/SKU +Product +Unit +Ordered +Sent +Not sent/);
    expect(text).toContain(`Page ${index + 1} of ${texts.length}`);
    expect(text, 'a page with no goods').toMatch(/PK\w{10} /);
  });
  return texts;
}

for (const [name, makePdf] of Object.entries(PDF_MAKERS)) {
  test.describe(name, () => {
    for (const count of [1, 2, 120, 1000]) {
      test(`a note of ${count} packs lists each once, and its totals equal the ledger's`, async ({ page }) => {
        const shipment = noteOfPacks(count);
        const printout = layOutNote(shipment.copy);
        expect(await expectTrueToLedger(await makePdf(page, printout), shipment)).toHaveLength(printout.pages.length);
      });
    }

    for (const paper of PAPERS) {
      test(`on ${paper}, no pack is lost or doubled on either side of a page break`, async ({ page }) => {
        const { copy } = noteOfPacks(150, { paper });
        const lengths = Array.from({ length: 150 }, (_, index) => layOutNote(withPacks(copy, index + 1)).pages.length);
        for (const pages of [1, 2]) {
          const fullest = lengths.lastIndexOf(pages) + 1;
          for (const extra of [0, 1]) {
            const shipment = noteOfPacks(fullest + extra, { paper });
            const pdf = await makePdf(page, layOutNote(shipment.copy));
            expect(await expectTrueToLedger(pdf, shipment)).toHaveLength(pages + extra);
            for (const { width, height } of await pageSizes(pdf)) {
              expect(Math.abs(width - PAPER_SIZES[paper].width)).toBeLessThan(0.6);
              expect(Math.abs(height - PAPER_SIZES[paper].height)).toBeLessThan(0.6);
            }
          }
        }
      });
    }

    test('the note says who sends what to whom, and has the boxes to sign', async ({ page }) => {
      const { copy } = shipOrder(SAMPLE_NOTE);
      const text = flat(await pageTexts(await makePdf(page, layOutNote(copy))));
      const { sender, order, dispatch } = SAMPLE_NOTE;
      const typed = [sender, order, dispatch].flatMap((fields) => Object.values(fields!).join('\n').split('\n'));
      const boxes = ['Received by', 'NAME', 'SIGNATURE DATE', 'Discrepancies'];
      for (const words of [...typed, 'SO-2041', 'Sample Freight', 'Administrator', ...boxes])
        expect(text).toContain(words);
      expect(text).toMatch(/PK\w{10} Lot G-5520 Expiry 31 Mar 2031 6 /);
      expect(text).toMatch(/Dispatched \d+ \w{3} \d{4}/);
    });

    test('8 of 10 prints 10, 8 and 2; two lines of one product stay two; a line with none sent is shown', async ({
      page,
    }) => {
      const { copy } = shipOrder({
        lines: [
          { sku: 'BOLT', name: 'Bolt', packs: [{ qty: 5 }] },
          { sku: 'BOLT', ordered: 10, packs: [{ qty: 8 }] },
          { sku: 'NUT', name: 'Nut', ordered: 3, packs: [] },
        ],
      });
      const text = flat(await pageTexts(await makePdf(page, layOutNote(copy)))).replace(/ PK\w{10}/g, ' pack');
      expect(text).toContain(
        'BOLT Bolt pcs 5 5 0 pack 5 BOLT Bolt pcs 10 8 2 pack 8 NUT Nut pcs 3 0 3 None sent ' +
          'Total 2 packs on 3 lines pcs 18 13 5 Part delivery: 2 lines not sent in full.',
      );
    });

    test('long names and addresses wrap whole, inside the margins', async ({ page }) => {
      const run = (stem: string, count: number) => Array.from({ length: count }, (_, index) => `${stem}${index}`);
      const [customer, address, product] = [run('Customer', 18), run('Street', 55), run('Product', 20)];
      const { copy } = shipOrder({
        ...longestNote('Heavy duty '),
        order: { customer: customer.join(' '), address: address.join(' ') },
        lines: [{ sku: 'LONG', name: product.join(' '), packs: [{ qty: 1 }] }],
      });
      const words = (await pageWords(await makePdf(page, layOutNote(copy)))).flat();
      expect(words.map(({ text }) => text)).toEqual(expect.arrayContaining([...customer, ...address, ...product]));
      expect(words.filter(({ left, right }) => left < 13.5 || right > 196.5)).toEqual([]);
    });

    test('markup prints as typed', async ({ page }) => {
      const { copy } = shipOrder({
        ...SAMPLE_NOTE,
        order: { address: MARKUP },
        dispatch: { remark: `</text>${MARKUP}` },
      });
      const text = flat(await pageTexts(await makePdf(page, layOutNote(copy))));
      expect(text.split(MARKUP)).toHaveLength(3);
      expect(text).toContain(`</text>${MARKUP}`);
    });

    test("the note's barcode decodes on every page, in black and white at 203 and 300 dpi", async ({ page }) => {
      const { copy } = noteOfPacks(60);
      const pdf = await makePdf(page, layOutNote(copy));
      for (const dpi of [203, 300])
        expect(await pageBarcodes(pdf, dpi)).toEqual([[copy.note.number], [copy.note.number]]);
    });

    test('a transparent logo prints on white', async ({ page }) => {
      const printout = layOutNote(shipOrder({ ...SAMPLE_NOTE, logo: await drawLogo(page) }).copy);
      const logo = printout.pages[0]!.shapes.find((shape) => shape.kind === 'image')!;
      const inkWithin = await pageInk(await makePdf(page, printout));
      const ink = inkWithin(logo)!;
      expect(ink.bottom - ink.top).toBeGreaterThan(0.9 * logo.height);
      expect(inkWithin({ ...logo, width: 2, height: 2 }), 'its empty corner').toBeUndefined();
    });
  });
}

const namedIn = (customer: string) => {
  const { copy } = shipOrder({ order: { customer }, lines: [{ sku: 'A', name: customer, packs: [{ qty: 1 }] }] });
  return layOutNote(copy);
};

for (const [script, typed] of Object.entries(SCRIPTS)) {
  test(`${script} prints as typed`, async ({ page }) => {
    const printout = namedIn(typed);
    const phone = await phonePdf(page, printout);
    const text = flat(await pageTexts(phone)).normalize('NFKC');
    for (const word of typed.split(' ')) expect(text.split(word), word).toHaveLength(3);

    // The browser's PDF holds these letters as pictures, so they are held against the phone's, which was just read.
    const name = printout.pages[0]!.shapes.find((shape) => shape.kind === 'text' && shape.text === typed)!;
    const area = { x: 15, y: ('baseline' in name ? name.baseline : 0) - 4.6, width: 100, height: 7 };
    const [read, drawn] = [(await pageInk(phone))(area)!, (await pageInk(await browserPdf(page, printout)))(area)!];
    for (const edge of ['left', 'right', 'top', 'bottom'] as const) {
      expect(Math.abs(drawn[edge] - read[edge]), edge).toBeLessThan(0.5);
    }
  });
}

if (process.env.SCREENSHOTS === '1') {
  test("the manual's sample note", async ({ page }) => {
    const printout = layOutNote(shipOrder({ ...SAMPLE_NOTE, logo: await drawLogo(page, 2) }).copy);
    await writeFile('docs/images/dispatch-note.png', await pagePicture(await phonePdf(page, printout), { dpi: 130 }));
  });
}
