import { expect, test } from 'vitest';
import { simulate } from './simulate';
import { KINDS_OF_WORK } from './work';

const QUICK_SET = 40;
const first = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const count = Number(process.env.SIMULATION_SEEDS ?? QUICK_SET);
const seen = new Set<string>();

test.each(Array.from({ length: count }, (_, at) => first + at))(
  'nothing is lost or booked twice in the shift of seed %i',
  async (seed) => {
    const { tally } = await simulate(seed);
    for (const event of tally.keys()) seen.add(event);
  },
);

test.runIf(count >= QUICK_SET)('those shifts held every kind of action and every kind of fault', () => {
  const faults = [
    ...['drop request', 'drop answer', 'repeat', 'delay request', 'delay answer', 'offline', 'login page'],
    ...['401', '403', '413', '500', '500 after commit', 'backup restored'],
    ...['clock jumped', 'user switched', 'storage full', 'write failed', 'killed between writes'],
  ];
  const outcomes = ['fate: applied', 'fate: in Needs attention', 'queue sent on behalf', 'queue discarded'];
  const wanted = [...KINDS_OF_WORK, ...faults.map((fault) => `fault: ${fault}`), ...outcomes];
  expect(wanted.filter((event) => !seen.has(event))).toEqual([]);
});

test('a seed gives the same shift every time', async () => {
  const [one, again] = [await simulate(first), await simulate(first)];
  expect(again).toEqual(one);
});
