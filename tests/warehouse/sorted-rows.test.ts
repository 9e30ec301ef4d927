import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MemoryRecords } from '@/lib/warehouse/memory-records';
import type { Bin } from '@/lib/warehouse/records';

const change = fc.record({ id: fc.constantFrom(...'abcdefgh'), code: fc.option(fc.stringMatching(/^[A-C]{1,2}$/)) });

test('bins stay listed by code as they are added, renamed and removed, and an earlier list is left as it was', () => {
  fc.assert(
    fc.property(fc.array(fc.array(change)), (pulls) => {
      const records = new MemoryRecords();
      for (const changes of pulls) {
        const earlier = records.inOrder('bins');
        const copy = [...earlier];
        for (const { id, code } of changes) records.set('bins', id, code ? ({ id, code: code + id } as Bin) : null);
        expect(records.inOrder('bins')).toEqual(records.all('bins').sort((a, b) => (a.code < b.code ? -1 : 1)));
        expect(earlier).toEqual(copy);
      }
    }),
    { seed: 1 },
  );
});
