import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { closeShort, reopenPurchaseOrder } from '@/lib/warehouse/actions/orders';
import { receiveDelivery, undoReceipt } from '@/lib/warehouse/actions/receiving';
import { updateRecord } from '@/lib/warehouse/actions/records';
import { poLinesOf } from '@/lib/warehouse/lookups';
import { describePacks } from '@/lib/warehouse/pack-plan';
import { TestWarehouse } from '@/tests/support/warehouse';

const SEEDED = { seed: 3, numRuns: 150 };
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const row = fc.record({ qty: fc.integer({ min: 1, max: 300 }), packSize: fc.integer({ min: 5, max: 400 }) });

function orderOf(quantities: number[]) {
  const warehouse = new TestWarehouse();
  const order = warehouse.purchaseOrder(
    'PO-1',
    quantities.map((qty, index) => [warehouse.product(`P${index}`), qty]),
  );
  return { warehouse, order, lines: poLinesOf(warehouse.records, order.id) };
}

test('packs add up to what was received, as the preview said, under distinct barcodes', () => {
  const delivery = fc.array(fc.array(row, { minLength: 1, maxLength: 3 }), { minLength: 1, maxLength: 4 });
  const property = fc.property(delivery, (rowsByLine) => {
    const { warehouse, order, lines } = orderOf(rowsByLine.map(() => 900));
    const delivered = lines.map(({ id }, index) => ({ poLineId: id, rows: rowsByLine[index] }));
    const packs = warehouse
      .act(receiveDelivery({ poId: order.id, lines: delivered }))
      .packIds.map((id) => warehouse.get('packs', id));

    expect(new Set(packs.map(({ barcode }) => barcode)).size).toBe(packs.length);
    for (const { poLineId, rows } of delivered) {
      const made = packs.filter((pack) => pack.poLineId === poLineId).map(({ qty }) => qty);
      const received = sum(rows.map(({ qty }) => qty));
      expect(sum(made)).toBe(received);
      expect(warehouse.get('poLines', poLineId).qtyReceived).toBe(received);
      expect(made).toHaveLength(sum(rows.map(({ qty, packSize }) => Math.ceil(qty / packSize))));
      const previewed = [...describePacks(rows).matchAll(/(\d+) × (\d+)/g)].flatMap(([, count, size]) =>
        Array(Number(count)).fill(Number(size)),
      );
      expect(previewed.sort()).toEqual(made.sort());
    }
  });
  fc.assert(property, SEEDED);
});

test('a barcode that collides, with an older pack or within the receipt, is drawn again', () => {
  const property = fc.property(fc.array(fc.integer({ min: 0, max: 3 }), { minLength: 6, maxLength: 15 }), (draws) => {
    const { warehouse, order } = orderOf([40]);
    const forced = [...draws];
    // Serials take ten bytes. With only four values among six or more draws, some must repeat.
    warehouse.author.randomBytes = (count) =>
      count === 10 && forced.length > 0 ? new Uint8Array(10).fill(forced.shift()!) : randomBytes(count);
    const barcodes = [...warehouse.receive(order, 2, 1), ...warehouse.receive(order, 4, 1)].map(
      ({ barcode }) => barcode,
    );

    expect(forced).toEqual([]);
    expect(new Set(barcodes).size).toBe(6);
    expect(barcodes).toEqual(expect.arrayContaining(draws.map((digit) => `PK${String(digit).repeat(10)}`)));
  });
  fc.assert(property, SEEDED);
});

test("an order's status always follows from its lines, and no line passes its limit", () => {
  const step = fc.record({
    kind: fc.constantFrom('receive', 'receive', 'receive', 'fill', 'undo', 'allow', 'raise', 'closeShort', 'reopen'),
    pick: fc.nat(50),
    qty: fc.integer({ min: 1, max: 12 }),
  });
  const seen = new Set<string>();
  const property = fc.property(
    fc.array(fc.integer({ min: 1, max: 25 }), { minLength: 1, maxLength: 3 }),
    fc.array(step, { maxLength: 40, size: 'max' }),
    (quantities, steps) => {
      const { warehouse, order, lines } = orderOf(quantities);
      const model = { ordered: [...quantities], received: quantities.map(() => 0), allowed: false, short: false };
      const complete = () => model.received.every((qty, index) => qty >= model.ordered[index]);

      for (const { kind, pick, qty } of steps) {
        const at = pick % lines.length;
        const line = warehouse.get('poLines', lines[at].id);
        if (kind === 'receive' || kind === 'fill') {
          const units = kind === 'fill' ? Math.max(1, model.ordered[at] - model.received[at]) : qty;
          const limit = model.ordered[at] + (model.allowed ? Math.floor(model.ordered[at] / 10) : 0);
          const fits = !model.short && model.received[at] + units <= limit;
          const booked = warehouse.try(
            receiveDelivery({ poId: order.id, lines: [{ poLineId: line.id, rows: [{ qty: units, packSize: 5 }] }] }),
          );
          expect(booked.ok).toBe(fits);
          if (fits) model.received[at] += units;
        } else if (kind === 'undo') {
          const pack = warehouse.records.all('packs').find(({ poLineId, voided }) => poLineId === line.id && !voided);
          if (!pack) continue;
          warehouse.act(undoReceipt([pack], 'Miscounted'));
          model.received[at] -= pack.qty;
          model.short = false;
        } else if (kind === 'allow') {
          warehouse.act(
            updateRecord('purchaseOrders', warehouse.get('purchaseOrders', order.id), { allowOverReceipt: true }),
          );
          model.allowed = true;
        } else if (kind === 'raise') {
          warehouse.act(updateRecord('poLines', line, { qtyOrdered: (model.ordered[at] += qty) }));
        } else if (kind === 'closeShort') {
          expect(warehouse.try(closeShort(order.id, 'Discontinued')).ok).toBe(!model.short && !complete());
          model.short ||= !complete();
        } else {
          warehouse.act(reopenPurchaseOrder(order.id));
          model.short = false;
        }

        const status = model.short || complete() ? 'closed' : sum(model.received) > 0 ? 'partial' : 'open';
        expect(warehouse.get('purchaseOrders', order.id).status).toBe(status);
        expect(poLinesOf(warehouse.records, order.id).map(({ qtyReceived }) => qtyReceived)).toEqual(model.received);
        expect(sum(warehouse.records.all('packs').map((pack) => pack.qty))).toBe(sum(model.received));
        seen.add(model.short ? 'short' : status);
      }
    },
  );
  fc.assert(property, SEEDED);
  expect(seen).toEqual(new Set(['open', 'partial', 'closed', 'short']));
});
