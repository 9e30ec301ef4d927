import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TextBlocks } from '@/server/history/text-blocks';

const spelled = (letters: string, minLength: number, maxLength: number) =>
  fc.string({ unit: fc.constantFrom(...letters), minLength, maxLength });
const id = spelled('0123456', 2, 2);

test('finds what a walk over every text finds, after any additions and changes', () => {
  const puts = fc.array(fc.dictionary(id, spelled('aabb \nж', 0, 12), { maxKeys: 12 }), { maxLength: 8 });
  const words = fc.array(spelled('aabbж', 1, 4), { minLength: 1, maxLength: 2 });
  const before = fc.option(id, { nil: undefined });
  const property = fc.property(puts, words, fc.integer({ min: 1, max: 20 }), before, (puts, words, count, before) => {
    const blocks = new TextBlocks(3);
    for (const texts of puts) blocks.put(Object.entries(texts));
    const wanted = Object.entries<string>(Object.assign({}, ...puts))
      .filter(([id, text]) => words.every((word) => text.includes(word)) && (!before || id < before))
      .map(([id]) => id);
    expect(blocks.find(words, count, before)).toEqual(wanted.sort().reverse().slice(0, count));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
