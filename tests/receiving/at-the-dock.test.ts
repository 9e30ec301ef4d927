import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { closeShort } from '@/lib/warehouse/actions/orders';
import { receiveDelivery } from '@/lib/warehouse/actions/receiving';
import { updateRecord } from '@/lib/warehouse/actions/records';
import { chosenLines, lineObstacle, linesInDelivery, wholeLine } from '@/lib/warehouse/delivery';
import {
  lineFormSchema,
  nextRow,
  startingForm,
  withCarton,
  type LineForm,
  type RowForm,
} from '@/lib/warehouse/line-form';
import {
  finishedOrders,
  lineForProduct,
  orderLines,
  ordersWaitingFor,
  progressOf,
  waitingOrders,
} from '@/lib/warehouse/queries/purchase-orders';
import { TestWarehouse } from '@/tests/support/warehouse';

function dock() {
  const warehouse = new TestWarehouse();
  const bolts = warehouse.product('BOLT', { name: 'Hex bolt', packSize: 10 });
  const nuts = warehouse.product('NUT', { name: 'Wing nut' });
  const order = warehouse.purchaseOrder(
    'PO-1',
    [
      [bolts, 25],
      [nuts, 100],
    ],
    { supplier: 'Northern Steel' },
  );
  const { records } = warehouse;
  return { warehouse, records, bolts, nuts, order, lines: orderLines(records, order.id) };
}

const numbers = (orders: { number: string }[]) => orders.map(({ number }) => number);

describe('finding an order', () => {
  test('search takes number, supplier and product, in any mix', () => {
    const { warehouse, records, nuts } = dock();
    warehouse.purchaseOrder('PO-2', [[nuts, 5]], { supplier: 'Harbour Supply' });
    const found = (search: string) => numbers(waitingOrders(records, search));
    expect([
      found(''),
      found('po-2'),
      found('northern'),
      found('hex'),
      found('harbour wing'),
      found('harbour hex'),
    ]).toEqual([['PO-1', 'PO-2'], ['PO-2'], ['PO-1'], ['PO-1'], ['PO-2'], []]);
  });

  test('a product finds only the orders that still wait for it', () => {
    const { warehouse, records, bolts, order } = dock();
    warehouse.purchaseOrder('PO-2', [
      [bolts, 5],
      [bolts, 6],
    ]);
    warehouse.act(closeShort(warehouse.purchaseOrder('PO-3', [[bolts, 5]]).id, 'Discontinued'));
    warehouse.receive(order, 25);
    expect(numbers(ordersWaitingFor(records, bolts.id))).toEqual(['PO-2']);
  });

  test("closed orders include those that only the server has, and the device's own copy wins", () => {
    const { warehouse, records, bolts, order } = dock();
    warehouse.receive(warehouse.purchaseOrder('PO-2', [[bolts, 5]]), 5);
    const stale = { ...order, status: 'closed' as const };
    const dropped = { ...stale, id: randomUUID(), number: 'PO-0', createdAt: '2020-01-01T00:00:00.000Z' };
    expect(numbers(finishedOrders(records, '', [stale, dropped]))).toEqual(['PO-2', 'PO-0']);
  });

  test('a surplus on one line does not hide a gap on another', () => {
    const [first, second] = dock().lines.map(({ line }) => line);
    expect(progressOf([first, { ...second, qtyReceived: 110 }])).toEqual({
      lines: 2,
      linesDone: 1,
      ordered: 125,
      received: 100,
    });
  });

  test('a product that is on the order twice opens the line that is still to do', () => {
    const { warehouse, records, bolts, nuts } = dock();
    const order = warehouse.purchaseOrder('PO-2', [
      [bolts, 1],
      [bolts, 2],
      [bolts, 3],
    ]);
    warehouse.receive(order, 1);
    expect(lineForProduct(records, order, bolts.id, () => false)?.qtyOrdered).toBe(2);
    expect(lineForProduct(records, order, bolts.id, (line) => line.qtyOrdered === 2)?.qtyOrdered).toBe(3);
    expect(lineForProduct(records, order, nuts.id, () => false)).toBeUndefined();
  });
});

describe("a line's form", () => {
  const row = (typed: Partial<RowForm> = {}): RowForm => ({
    qty: '25',
    packSize: '10',
    lot: '',
    expiry: null,
    scanned: false,
    ...typed,
  });
  const form = (typed: Partial<LineForm> = {}): LineForm => ({
    rows: [row()],
    damaged: '',
    damageReason: '',
    deliveryNote: '',
    ...typed,
  });
  const faults = (typed: LineForm) =>
    lineFormSchema.safeParse(typed).error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);

  test('starts at what is outstanding and the last pack size', () => {
    const { warehouse, records, order } = dock();
    warehouse.receive(order, 7, 4);
    expect(orderLines(records, order.id).map((line) => startingForm(line, undefined, '').rows)).toEqual([
      [row({ qty: '18', packSize: '4' })],
      [row({ qty: '100', packSize: '' })],
    ]);
  });

  test.each(['0', '-1', '2.5', 'abc', '1e3'])('refuses "%s" beside each field that holds it', (typed) => {
    expect(faults(form({ rows: [row({ packSize: typed }), row({ qty: typed })] }))).toEqual([
      'rows.0.packSize: Pack size must be a whole number, 1 or more.',
      'rows.1.qty: Quantity received must be a whole number, 1 or more.',
    ]);
  });

  test('asks for a pack size that was left blank', () => {
    expect(faults(form({ rows: [row({ packSize: ' ' })] }))).toEqual(['rows.0.packSize: Enter a pack size.']);
  });

  test('damaged units need a count and a reason, and may be all that came', () => {
    expect(faults(form({ damaged: '3' }))).toEqual(['damageReason: A reason is required.']);
    expect(faults(form({ damageReason: 'Wet' }))).toEqual([
      'damaged: Damaged units must be a whole number, 0 or more.',
    ]);
    expect(
      lineFormSchema.parse(form({ rows: [row({ qty: '0', packSize: '' })], damaged: '25', damageReason: 'Wet' })),
    ).toEqual({ rows: [], refused: { qty: 25, reason: 'Wet' }, deliveryNote: null });
  });

  test('a further row starts at what is left', () => {
    expect(nextRow(form({ rows: [row({ qty: '12', lot: 'A' })], damaged: '3' }), 25)).toEqual(
      row({ qty: '10', packSize: '', lot: 'A' }),
    );
  });

  test('a carton code fills in a row once, and a carton of another lot gets its own', () => {
    const carton = { packSize: 12, lot: 'A', expiry: '2028-06-30' };
    const first = withCarton(form({ rows: [row({ qty: '12' })] }), carton, 25);
    expect(first.rows).toEqual([row({ qty: '12', packSize: '12', lot: 'A', expiry: '2028-06-30', scanned: true })]);
    expect(withCarton(first, carton, 25)).toEqual(first);
    expect(withCarton(first, { packSize: 6, lot: 'B', expiry: null }, 25).rows).toEqual([
      ...first.rows,
      row({ qty: '13', packSize: '6', lot: 'B', scanned: true }),
    ]);
  });

  test('a carton code never overwrites a typed lot', () => {
    const typed = form({ rows: [row({ lot: 'TYPED' })] });
    expect(withCarton(typed, { packSize: 5, lot: 'B', expiry: null }, 25).rows.map(({ lot }) => lot)).toEqual([
      'TYPED',
      'B',
    ]);
  });
});

describe('a delivery being put together', () => {
  test('"Receive all" keeps what was entered, and does not remember a pack size that nobody gave', () => {
    const { warehouse, order, lines, bolts, nuts } = dock();
    const chosen = new Map([[lines[0].line.id, { ...wholeLine(lines[0]), rows: [{ qty: 6, packSize: 3 }] }]]);
    expect(linesInDelivery(lines, chosen)).toHaveLength(1);
    const { packIds } = warehouse.act(
      receiveDelivery({ poId: order.id, lines: linesInDelivery(lines, chosen, true).map((line) => line.chosen) }),
    );
    expect(packIds.map((id) => warehouse.get('packs', id).qty)).toEqual([3, 3, 100]);
    expect([bolts, nuts].map(({ id }) => warehouse.get('products', id).packSize)).toEqual([3, null]);
  });

  test('once booked it is empty and cannot book again, even if the app died before forgetting it', () => {
    const { warehouse, records, order, lines } = dock();
    const draft = {
      receiptId: randomUUID(),
      deliveryNote: '',
      lines: [{ ...wholeLine(lines[0]), rows: [{ qty: 5, packSize: 5 }] }],
    };
    expect(chosenLines(records, draft).size).toBe(1);
    warehouse.act(receiveDelivery({ poId: order.id, ...draft }));
    expect(chosenLines(records, draft).size).toBe(0);
    expect(warehouse.try(receiveDelivery({ poId: order.id, ...draft })).ok).toBe(false);
  });

  test('a count is not booked to a line that has since been given another product', () => {
    const { warehouse, records, lines } = dock();
    const draft = { receiptId: randomUUID(), deliveryNote: '', lines: lines.map(wholeLine) };
    warehouse.act(updateRecord('poLines', lines[0].line, { productId: warehouse.product('WASHER').id }));
    expect([...chosenLines(records, draft).keys()]).toEqual([lines[1].line.id]);
  });

  test('the limits are known before anything is booked', () => {
    const { records, order, lines } = dock();
    const large = { ...lines[1].line, qtyOrdered: 1e9 };
    expect(
      lineObstacle(records, order, lines[0].line, {
        rows: [
          { qty: 20, packSize: 10 },
          { qty: 6, packSize: 6 },
        ],
      })?.message,
    ).toContain('At most 25 more of BOLT');
    expect(lineObstacle(records, order, large, { rows: [{ qty: 1000, packSize: 1 }] })).toBeNull();
    expect(lineObstacle(records, order, large, { rows: [{ qty: 1e9, packSize: 1 }] })?.code).toBe('too_many');
  });
});
