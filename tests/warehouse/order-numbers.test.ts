import { expect, it } from 'vitest';
import { nextOrderNumber } from '@/lib/warehouse/queries/order-numbers';

it.each([
  [[], 'PO-1001'],
  [['SAMPLES'], 'PO-1001'],
  [['PO-0099'], 'PO-0100'],
  [['po-12', 'PO-7'], 'PO-13'],
  [['PO-900', '2027/41/B'], '2027/42/B'],
  [['SO-7', 'SO-7-R1'], 'SO-8'],
])('after the orders %j, suggests %s', (numbers, next) => {
  const orders = numbers.map((number, day) => ({ number, createdAt: `2027-01-0${day + 1}` }));
  expect(nextOrderNumber(orders, 'PO-1001')).toBe(next);
});
