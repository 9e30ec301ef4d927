import type { TestWarehouse } from './warehouse';

/** A picker, two products and three bins, one of them inactive. */
export function furnish(warehouse: TestWarehouse) {
  return {
    picker: warehouse.user('picker1@example.com'),
    bolt: warehouse.product('BOLT-M8', { name: 'Hex bolt M8 × 40' }),
    nut: warehouse.product('NUT-M8', { name: 'Lock nut M8' }),
    shelf: warehouse.bin('A-01-03'),
    spare: warehouse.bin('B-02-01'),
    closed: warehouse.bin('A-00-01', { active: false }),
  };
}

/** SO-1, picked as two whole packs. */
export function pickedOrder(warehouse: TestWarehouse, { bolt, nut, shelf }: ReturnType<typeof furnish>) {
  const order = warehouse.salesOrder(
    'SO-1',
    [
      [bolt, 10],
      [nut, 50],
    ],
    { customer: 'Harbour Marine' },
  );
  const [bolts] = warehouse.stock(bolt, shelf, 10, 10, { lot: 'L-2291' });
  const [nuts] = warehouse.stock(nut, shelf, 50);
  return { order, bolts: warehouse.pick(order, bolts!), nuts: warehouse.pick(order, nuts!) };
}
