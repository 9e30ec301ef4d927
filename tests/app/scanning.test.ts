import { expect, test } from 'vitest';

import { isScannerSpeed } from '@/components/scanner/key-timing';
import { createSightings } from '@/components/scanner/sightings';

function scansOf(frames: [code: string, at: number][]) {
  const isNewLook = createSightings();
  return frames.filter(([code, at]) => isNewLook(code, at)).map(([code]) => code);
}

test('a code held in view for a minute is one scan', () => {
  expect(scansOf(Array.from({ length: 200 }, (_, frame) => ['A', frame * 300]))).toEqual(['A']);
});

test('two codes that take turns in view are one scan each', () => {
  expect(scansOf(Array.from({ length: 30 }, (_, frame) => [frame % 2 ? 'B' : 'A', frame * 300]))).toEqual(['A', 'B']);
});

test('a code that leaves the view and comes back is scanned again, though another stayed', () => {
  const frames = Array.from({ length: 20 }, (_, frame): [string, number] => [frame % 19 ? 'B' : 'A', frame * 300]);
  expect(scansOf(frames)).toEqual(['A', 'B', 'A']);
});

test.each([
  ['a wired scanner reading a short bin code', 2, 10, true],
  ['a slow Bluetooth scanner reading a pack label', 12, 50, true],
  ['a clerk rolling "25" and Enter on a keypad', 2, 45, false],
  ['a fast typist entering a long code', 12, 95, false],
  ['one key and Enter pressed together', 1, 1, false],
])('tells fingers from scanners: %s', (_, length, msPerKey, scanner) => {
  expect(isScannerSpeed(length, length * msPerKey)).toBe(scanner);
});
