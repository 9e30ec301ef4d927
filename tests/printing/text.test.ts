import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeCode128 } from '@/lib/printing/code128';
import { measureText } from '@/lib/printing/fonts';
import { pagesToHtml } from '@/lib/printing/html';
import { layOutLabels } from '@/lib/printing/labels/lay-out';
import { fitText, shortenText, wrapText } from '@/lib/printing/text';
import { BOLTS, settingsFor } from '@/tests/support/labels';

const BODY = { face: 'sans', size: 10 } as const;
const letters = (text: string) => text.normalize('NFC').replace(/\s/g, '');

test('wrapping loses no letter and overruns no line, in any script', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'Wi -,é六Жن😀\n'), maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(anyText, fc.integer({ min: 6, max: 90 }), (text, width) => {
      const { lines } = wrapText(text, BODY, width);
      expect(letters(lines.join(''))).toBe(letters(text));
      for (const line of lines) {
        expect(measureText(line, BODY)).toBeLessThan(width + 0.001);
        expect(line.isWellFormed()).toBe(true);
      }
    }),
    { seed: 4 },
  );
});

test('an address keeps its own lines and breaks between words', () => {
  expect(wrapText('Unit 4, Harbour Road Estate\r\nLeith', BODY, 36).lines).toEqual([
    'Unit 4, Harbour Road',
    'Estate',
    'Leith',
  ]);
});

test('a shortened text says that it was shortened', () => {
  expect(shortenText('Hex bolt', BODY, 30)).toBe('Hex bolt');
  expect(shortenText('Hex bolt, zinc plated', BODY, 20)).toMatch(/^Hex bolt.*…$/);
});

test('a code shrinks first, then wraps at the smallest type', () => {
  expect(fitText('BOLT-M8-40', BODY, 18).lines).toEqual(['BOLT-M8-40']);
  expect(fitText('BOLT-M8-40', BODY, 11)).toEqual({ lines: ['BOLT-M8-', '40'], font: { face: 'sans', size: 6 } });
});

test('markup in a name or a title stays text in the printed HTML', () => {
  const pages = layOutLabels([{ ...BOLTS, name: '</text><img src=x>' }], settingsFor('roll-4x6'));
  const html = pagesToHtml({ title: '</title><script>', pages });
  expect(html).not.toMatch(/<img|<script/);
  expect(html).toContain('&lt;/text&gt;&lt;img');
});

test('a text that Code 128 cannot hold is refused', () => {
  expect(() => encodeCode128('café')).toThrow('characters that a barcode cannot hold');
});
