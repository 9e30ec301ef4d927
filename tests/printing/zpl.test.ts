import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layOutLabels } from '@/lib/printing/labels/lay-out';
import { pagesToZpl, textsBeyondZpl } from '@/lib/printing/zpl';
import { BOLTS, randomPackLabels, settingsFor, SHELF } from '@/tests/support/labels';

const pagesOf = (...labels) => layOutLabels(labels, settingsFor('roll-4x6'));
const fieldsOf = (zpl: string) =>
  [...zpl.matchAll(/\^FH\^FD(.*?)\^FS/g)].map(([, data]) => decodeURIComponent(data.replaceAll('_', '%')));

const OUR_LINE =
  /^(\^XA\^CI28\^PW\d+\^LL\d+\^LH0,0|\^XZ|(\^FO\d+,\d+\^GB\d+,\d+,\d+\^FS)+|\^FT\d+,\d+\^A0N,\d+,\d+\^FH\^FD([A-Za-z0-9 .!*'()-]|_[0-9A-F]{2})+\^FS)$/;

test('each label is one format, at the size of the stock in dots', () => {
  const zpl = pagesToZpl(layOutLabels(randomPackLabels(3), settingsFor('roll-4x2', { dpi: 300 }), { copies: 2 }), 300);
  expect(zpl.match(/\^XA\^CI28\^PW1200\^LL600/g)).toHaveLength(6);
  expect(zpl.match(/\^XZ/g)).toHaveLength(6);
});

test('a name with quotes, accents and ZPL control characters reaches the printer as typed', () => {
  const name = `O'Neil 3/4" <Tee> & café ^~`;
  expect(fieldsOf(pagesToZpl(pagesOf({ ...BOLTS, name }), 203))).toContain(name);
});

test('no text can become a command', () => {
  const pieces = [
    '^XZ',
    '^XA',
    '~JA',
    '^FS',
    '_5E',
    '\\&',
    '\n',
    '\u001e',
    '\u0010',
    '%',
    '>8',
    'é',
    '六',
    '\ud83d',
    'x',
  ];
  const hostile = fc
    .array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 6 })
    .map((parts) => `x${parts.join('')}`);
  fc.assert(
    fc.property(hostile, (text) => {
      const pack = { ...BOLTS, sku: text, name: text, unit: text, poNumber: text, lot: text, soNumber: text };
      const zpl = pagesToZpl(pagesOf(pack, { ...SHELF, code: '^XZ~JA', barcode: '>8^FS', zone: text }), 203);
      expect(zpl.split('\n').filter((line) => line && !OUR_LINE.test(line))).toEqual([]);
      expect(zpl.match(/\^XZ/g)).toHaveLength(2);
    }),
    { seed: 4 },
  );
});

test("letters that the printer's font lacks are reported", () => {
  const pages = pagesOf(
    { ...BOLTS, name: 'Болт' },
    { ...BOLTS, name: 'Болт' },
    { ...BOLTS, name: 'café' },
    { ...BOLTS, name: '螺栓' },
  );
  expect(textsBeyondZpl(pages)).toEqual(['Болт', '螺栓']);
  expect(textsBeyondZpl(pagesOf({ ...BOLTS, name: 'long '.repeat(40) }))).toEqual([]);
});
