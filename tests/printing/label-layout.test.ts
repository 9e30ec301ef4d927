import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { countModules, encodeCode128, SERIAL_MODULES } from '@/lib/printing/code128';
import { measureText } from '@/lib/printing/fonts';
import { countPages, fitsOn, layOutLabel, layOutLabels } from '@/lib/printing/labels/lay-out';
import { customSize, mediaOf } from '@/lib/printing/labels/settings';
import { printableArea, STOCK_IDS, STOCKS } from '@/lib/printing/labels/stocks';
import { MM_PER_POINT, type Page } from '@/lib/printing/page';
import { BOLTS, randomPackLabels, settingsFor, SHELF } from '@/tests/support/labels';

const SMALLEST_CUSTOM = { width: 50.5, height: 25 };
const SIZES = [...STOCK_IDS, SMALLEST_CUSTOM, { width: 50.5, height: 100 }, { width: 100, height: 75 }];
const MEDIA = SIZES.map((size) => mediaOf(settingsFor(size)));

const texts = (page: Page) => page.shapes.filter((shape) => shape.kind === 'text');
const bars = (page: Page) => page.shapes.find((shape) => shape.kind === 'bars')!;
const wording = (page: Page) => texts(page).reduce((all, { text }) => all + text, '');

/** The room that each text and the barcode, with its quiet zones, take up. */
function footprints(page: Page) {
  const { x, y, height, module, runs } = bars(page);
  const barcode = {
    name: 'bars',
    left: x - 10 * module,
    right: x + (countModules(runs) + 10) * module,
    top: y,
    bottom: y + height,
  };
  return [
    barcode,
    ...texts(page).map(({ text, x, width, baseline, size }) => {
      const em = size * MM_PER_POINT;
      return { name: text, left: x, right: x + width, top: baseline - 0.75 * em, bottom: baseline + 0.2 * em };
    }),
  ];
}

function expectSound(page: Page, media) {
  const area = printableArea(media);
  const parts = footprints(page);
  const faults: string[] = [];
  for (const [index, one] of parts.entries()) {
    const inside =
      one.left > area.x - 0.1 &&
      one.right < area.x + area.width + 0.1 &&
      one.top > area.y - 0.1 &&
      one.bottom < area.y + area.height + 0.1;
    if (!inside) faults.push(`${one.name} leaves the printable area`);
    for (const other of parts.slice(index + 1)) {
      const across = Math.min(one.right, other.right) - Math.max(one.left, other.left);
      const down = Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top);
      if (across > 0.01 && down > 0.01) faults.push(`${one.name} overlaps ${other.name}`);
    }
  }
  for (const text of texts(page)) {
    if (text.size < 6) faults.push(`${text.text} is under 6 pt`);
    if (measureText(text.text, text) > text.width + 0.01) faults.push(`${text.text} is wider than its box`);
  }
  expect(faults).toEqual([]);
  const { module, height } = bars(page);
  const dots = (module * media.dpi) / 25.4;
  expect(dots).toBeCloseTo(Math.round(dots), 6);
  expect(module).toBeGreaterThanOrEqual(0.25);
  expect(height).toBeGreaterThanOrEqual(6.35);
}

const typed = (letters: string, maxLength: number) =>
  fc
    .string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength, size: 'max' })
    .map((text) => text.replace(/ +/g, ' ').trim() || 'X');
const code = (maxLength: number) => typed('WMAX018-/', maxLength);

const anyPackLabel = fc
  .record({
    sku: code(40),
    name: typed('Wim é六Жن ', 200),
    qty: fc.oneof(fc.integer({ min: 1, max: 999 }), fc.integer({ min: 1, max: 1e9 })),
    unit: typed('mpcs ', 24),
    poNumber: fc.option(code(24)),
    soNumber: fc.option(code(24)),
    lot: fc.option(code(24)),
    expiry: fc.option(fc.constant('28 May 2028')),
    received: fc.constant('28 May 2026'),
    position: fc.constantFrom(null, '1 of 1', '1,000 of 1,000'),
    barcode: fc.constantFrom('PKWWWWWWWWWW', 'PK0123456789', BOLTS.barcode),
  })
  .map((fields) => ({ ...BOLTS, ...fields }));

describe.each(MEDIA)('a label on $name', (media) => {
  test('has the barcode, SKU, name, quantity, order, date, position, lot and expiry of an everyday pack', () => {
    const text = wording(layOutLabel({ ...BOLTS, name: 'Hex bolt' }, media));
    for (const field of ['PK7H2M9XQ4TD', 'BOLT-M8-40', 'Hex bolt', '250', 'pcs', 'PO-1042', '6 Jan 2027']) {
      expect(text).toContain(field);
    }
    for (const extra of ['2 of 3', 'L2701', '30 Jun 2028']) expect(text).toContain(extra);
  });

  test('names the sales order of a split child', () => {
    expect(wording(layOutLabel({ ...BOLTS, soNumber: 'SO-2210' }, media))).toContain('SO-2210');
  });

  test('never cuts a SKU or a quantity, and nothing overlaps, whatever was typed', () => {
    fc.assert(
      fc.property(anyPackLabel, (label) => {
        const page = layOutLabel(label, media);
        expectSound(page, media);
        for (const field of [label.sku, label.qty.toLocaleString('en'), label.barcode, label.received]) {
          expect(wording(page)).toContain(field);
        }
        if (label.poNumber && label.poNumber.length <= 20) expect(wording(page)).toContain(label.poNumber);
      }),
      { seed: 4, numRuns: 300 },
    );
  });

  test('holds the longest SKU together with the largest quantity', () => {
    const page = layOutLabel({ ...BOLTS, sku: 'W'.repeat(40), qty: 1e9 }, media);
    expectSound(page, media);
    expect(wording(page)).toContain('W'.repeat(40));
    expect(wording(page)).toContain('1,000,000,000');
  });

  test.each(['zq '.repeat(66) + 'zq', 'zq'.repeat(100)])(
    'shortens a 200-character name and moves nothing else',
    (name) => {
      const isName = (shape) => shape.kind === 'text' && /^[zq …]+$/.test(shape.text);
      const short = layOutLabel({ ...BOLTS, name: 'zq' }, media);
      const long = layOutLabel({ ...BOLTS, name }, media);
      expect(long.shapes.filter((shape) => !isName(shape))).toEqual(short.shapes.filter((shape) => !isName(shape)));
      expect(texts(long).filter(isName).at(-1)!.text).toMatch(/…$/);
      expectSound(long, media);
    },
  );

  test('shows a bin code whole, as its largest text', () => {
    fc.assert(
      fc.property(code(12), typed('Cold store', 60), (binCode, zone) => {
        const page = layOutLabel({ ...SHELF, code: binCode, barcode: binCode, zone }, media);
        expectSound(page, media);
        const largest = Math.max(...texts(page).map(({ size }) => size));
        expect(wording({ ...page, shapes: texts(page).filter(({ size }) => size === largest) })).toBe(binCode);
      }),
      { seed: 4, numRuns: 50 },
    );
  });
});

test('every custom size that is accepted gives a sound label', () => {
  const side = (min: number) => fc.integer({ min: min * 2, max: 600 }).map((halves) => halves / 2);
  fc.assert(
    fc.property(side(50.5), side(25), fc.constantFrom(203, 300), (width, height, dpi) => {
      const media = mediaOf(settingsFor(customSize.parse({ width, height }), { dpi }));
      expectSound(layOutLabel(BOLTS, media), media);
      expectSound(layOutLabel(SHELF, media), media);
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('a custom size too small for a sound barcode is refused with the reason', () => {
  const reason = (size) => customSize.safeParse(size).error?.issues[0].message;
  expect(reason({ width: 50, height: 30 })).toBe(
    'Too narrow: a pack barcode that scans needs a label at least 50.5 mm wide.',
  );
  expect(reason({ width: 60, height: 20 })).toMatch(/at least 25 mm high/);
  expect(reason({ width: 50.8, height: 25.4 })).toBeUndefined();
});

test('no pack code is wider than the labels allow for', () => {
  const widths = randomPackLabels(2000).map(({ barcode }) => countModules(encodeCode128(barcode)));
  expect(Math.max(...widths)).toBe(SERIAL_MODULES);
});

test('on the smallest label the extras give way whole, and the order number stays', () => {
  const text = wording(
    layOutLabel(
      { ...BOLTS, poNumber: 'PO-1042-NORTH', lot: 'LOT-2027-000123-ABCDEFGH', soNumber: 'SO-2210' },
      mediaOf(settingsFor('avery-5160')),
    ),
  );
  expect(text).toContain('PO-1042');
  expect(text).toContain('SO-2210');
  expect(text).not.toContain('LOT');
});

test('a bin barcode too long for the label gives way to the bin code, and a bin with neither short enough is refused', () => {
  const small = mediaOf(settingsFor('roll-62x29'));
  const long = { ...SHELF, barcode: 'WAREHOUSE-NORTH-AISLE-A-BAY-ONE-SHELF-C' };
  expect(bars(layOutLabel(long, small)).runs).toEqual(encodeCode128('A-01-03'));
  const longer = { ...long, code: 'NORTH-AISLE-A-BAY-ONE' };
  expect(fitsOn(longer, small)).toBe(false);
  expect(() => layOutLabel(longer, small)).toThrow('too long for 62 × 29 mm labels');
  expect(fitsOn(longer, mediaOf(settingsFor('roll-4x2')))).toBe(true);
});

describe('a print job', () => {
  test('keeps the copies of a label together', () => {
    const [first, second] = randomPackLabels(2);
    const pages = layOutLabels([first, second], settingsFor('roll-4x2'), { copies: 2 });
    expect(pages.map((page) => wording(page).includes(first.barcode))).toEqual([true, true, false, false]);
  });

  test('has as many pages as the screen announces, with every label on them', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...STOCK_IDS),
        fc.nat(40),
        fc.integer({ min: 1, max: 3 }),
        fc.integer({ min: 1, max: 10 }),
        (size, count, copies, startAt) => {
          const pages = layOutLabels(Array(count).fill(BOLTS), settingsFor(size), { copies, startAt });
          expect(pages).toHaveLength(countPages(count, STOCKS[size], { copies, startAt }));
          expect(pages.flatMap(({ shapes }) => shapes.filter(({ kind }) => kind === 'bars'))).toHaveLength(
            count * copies,
          );
        },
      ),
      { seed: 4 },
    );
  });

  test('refuses a position that the sheet lacks, and more labels than a job holds', () => {
    expect(() => layOutLabels([BOLTS], settingsFor('avery-l7163'), { startAt: 15 })).toThrow('positions 1 to 14');
    expect(() => layOutLabels(randomPackLabels(251), settingsFor('roll-4x2'), { copies: 20 })).toThrow('5000 labels');
  });
});
