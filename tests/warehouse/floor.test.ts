import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import { markLabelsSent } from '@/lib/warehouse/actions/labels';
import { updateRecord } from '@/lib/warehouse/actions/records';
import type { Action } from '@/lib/warehouse/actions/scene';
import { adjustPack, putAway } from '@/lib/warehouse/actions/storing';
import { bodyOf } from '@/lib/warehouse/entries';
import { linesInWorkOrder, readPickScan, splitLabelsToPrint, stockToPick } from '@/lib/warehouse/queries/pick-task';
import { packsToPutAway, suggestBin } from '@/lib/warehouse/queries/put-away';
import { describeRejection, waysToSettle } from '@/lib/warehouse/queries/rejection-advice';
import {
  readVerifyScan,
  verify,
  withoutMismatch,
  withScan,
  type VerifyScan,
} from '@/lib/warehouse/queries/verification';
import type { Rejection } from '@/lib/warehouse/records';

import { furnish, pickedOrder } from '../support/floor';
import { TestWarehouse } from '../support/warehouse';

function setUp() {
  const warehouse = new TestWarehouse();
  const floor = furnish(warehouse);
  const delivery = warehouse.purchaseOrder('PO-1', [[floor.bolt, 1000]]);
  return { warehouse, records: warehouse.records, delivery, ...floor };
}

describe('the suggested bin', () => {
  test('holds the product; else held it last; else is the first empty one', () => {
    const { warehouse, records, delivery, bolt, nut, shelf, spare } = setUp();
    const far = warehouse.bin('C-01-01');
    const [arrived] = warehouse.receive(delivery, 10);
    expect(suggestBin(records, arrived)).toEqual({ bin: shelf, why: 'empty' });
    warehouse.stock(nut, shelf, 5);
    expect(suggestBin(records, arrived)).toEqual({ bin: spare, why: 'empty' });

    const [stored] = warehouse.stock(bolt, far, 5);
    expect(suggestBin(records, arrived)).toEqual({ bin: far, why: 'holds' });
    warehouse.pick(warehouse.salesOrder('SO-1', [[bolt, 5]]), stored);
    expect(suggestBin(records, arrived)).toEqual({ bin: far, why: 'held' });

    warehouse.act(updateRecord('bins', far, { active: false }));
    warehouse.stock(nut, spare, 5);
    expect(suggestBin(records, arrived)).toBeUndefined();
  });

  test('is never the pack’s own, and for a picked pack is where it came from', () => {
    const { warehouse, records, bolt, shelf, spare } = setUp();
    const [near] = warehouse.stock(bolt, shelf, 10);
    const [far] = warehouse.stock(bolt, spare, 10);
    expect(suggestBin(records, near)?.bin).toEqual(spare);
    const picked = warehouse.pick(warehouse.salesOrder('SO-1', [[bolt, 4]]), far, 4);
    expect(suggestBin(records, picked)?.bin).toEqual(spare);
  });
});

test('no floor query reads a whole table for a product that has a bin', () => {
  const { warehouse, records, delivery, ...floor } = setUp();
  const { order, bolts } = pickedOrder(warehouse, floor);
  const [arrived] = warehouse.receive(delivery, 10);
  const all = vi.spyOn(records, 'all');
  suggestBin(records, arrived);
  packsToPutAway(records);
  stockToPick(records, floor.bolt.id);
  readPickScan(records, order.id, floor.shelf.code, undefined);
  linesInWorkOrder(records, order.id, floor.shelf.id);
  verify(records, order.id, [readVerifyScan(records, bolts.barcode)]);
  expect(all).not.toHaveBeenCalled();
});

describe('a pick', () => {
  test('lists bins by their oldest pack, which keeps its age when it is moved', () => {
    const { warehouse, records, delivery, bolt, shelf, spare } = setUp();
    warehouse.author.now = () => Date.UTC(2026, 0, 1);
    const [old] = warehouse.stock(bolt, shelf, 10);
    warehouse.author.now = () => Date.UTC(2026, 5, 1);
    warehouse.stock(bolt, shelf, 7);
    warehouse.stock(bolt, spare, 3);
    warehouse.receive(delivery, 40);
    warehouse.act(putAway(old, spare));
    expect(stockToPick(records, bolt.id)).toMatchObject({
      stored: 20,
      inReceiving: 40,
      sources: [
        { bin: spare, qty: 13, packs: 2, oldest: { id: old.id } },
        { bin: shelf, qty: 7, packs: 1 },
      ],
    });
  });

  test('fills two lines of one product in turn, and shows the scanned bin’s lines first', () => {
    const { warehouse, records, bolt, nut, shelf, spare } = setUp();
    const [first, second] = warehouse.stock(bolt, shelf, 10, 5);
    warehouse.stock(nut, spare, 5);
    const order = warehouse.salesOrder('SO-1', [
      [bolt, 5],
      [bolt, 2],
      [nut, 5],
    ]);
    warehouse.pick(order, first);
    expect(readPickScan(records, order.id, second.barcode, shelf)).toMatchObject({ line: { position: 2 } });
    expect(linesInWorkOrder(records, order.id, spare.id).map(({ line }) => line.position)).toEqual([3, 2, 1]);
  });

  test('owes the labels of both halves of a split until they are printed', () => {
    const { warehouse, records, bolt, shelf } = setUp();
    const [whole, parent] = warehouse.stock(bolt, shelf, 20, 10);
    const order = warehouse.salesOrder('SO-1', [[bolt, 14]]);
    warehouse.pick(order, whole);
    const child = warehouse.pick(order, parent, 4);
    expect(splitLabelsToPrint(records, order.id)).toEqual([child.id, parent.id]);
    warehouse.act(markLabelsSent([child]));
    expect(splitLabelsToPrint(records, order.id)).toEqual([parent.id]);
  });
});

describe('verification', () => {
  test('matches exactly when each picked pack is in the tally once, and nothing else is', () => {
    const { warehouse, records, ...floor } = setUp();
    const { order, bolts, nuts } = pickedOrder(warehouse, floor);
    const [stored] = warehouse.stock(floor.bolt, floor.shelf, 1);
    const picked = [bolts.barcode, nuts.barcode];
    const codes = fc.constantFrom(...picked, ...picked, stored.barcode, 'A-01-03', 'STRAY');
    const steps = fc.array(fc.tuple(fc.constantFrom('scan', 'scan', 'clear'), codes), { maxLength: 12 });

    const holds = fc.property(steps, (taken) => {
      let scans: VerifyScan[] = [];
      const tally = new Map<string, number>();
      for (const [step, code] of taken) {
        if (step === 'scan') {
          scans = withScan(scans, readVerifyScan(records, code));
          tally.set(code, (tally.get(code) ?? 0) + 1);
        } else {
          const wrong = verify(records, order.id, scans).mismatches.find((mismatch) => mismatch.code === code);
          if (wrong) scans = withoutMismatch(scans, wrong);
          tally.set(code, Math.min(tally.get(code) ?? 0, Number(picked.includes(code))));
        }
        const wrongCodes = [...tally].filter(([it, count]) => count > Number(picked.includes(it))).map(([it]) => it);
        const { matches, mismatches } = verify(records, order.id, scans);
        expect(mismatches.map((mismatch) => mismatch.code).sort()).toEqual(wrongCodes.sort());
        expect(matches).toBe(wrongCodes.length === 0 && picked.every((it) => tally.get(it) === 1));
      }
    });
    fc.assert(holds, { seed: 7, numRuns: 500 });
  });

  test('names the child when its parent’s label is scanned', () => {
    const { warehouse, records, bolt, shelf } = setUp();
    const [parent] = warehouse.stock(bolt, shelf, 10);
    const order = warehouse.salesOrder('SO-1', [[bolt, 4]]);
    const child = warehouse.pick(order, parent, 4);
    expect(verify(records, order.id, [readVerifyScan(records, parent.barcode)]).mismatches).toMatchObject([
      { kind: 'notPicked', why: `is booked in A-01-03, holding 6. The part picked from it is ${child.barcode}.` },
    ]);
  });
});

describe('the advice on a rejection', () => {
  /** What a device that was out of date did, as the server keeps it. */
  function rejected(warehouse: TestWarehouse, work: (late: TestWarehouse) => unknown, orderId: string | null = null) {
    const late = warehouse.fork();
    work(late);
    const entries = late.takeEntries();
    const { id, userId, at } = bodyOf(entries[0]);
    const refused = { reason: 'pack_already_used', message: '', wasApplied: false, settled: null } as const;
    return { id, userId, at, entries, orderId, seq: 1, rejectedSeq: 1, ...refused } satisfies Rejection;
  }

  test('sends picked goods to where their pack is now, and withdraws the split’s label', () => {
    const { warehouse, records, bolt, shelf, spare } = setUp();
    const [pack] = warehouse.stock(bolt, shelf, 10);
    const order = warehouse.salesOrder('SO-1', [[bolt, 4]]);
    let label;
    const rejection = rejected(warehouse, (late) => (label = late.pick(order, pack, 4).barcode), order.id);
    warehouse.act(putAway(pack, spare));
    expect(describeRejection(records, rejection)).toMatchObject({
      what: 'Picked 4 × BOLT-M8 for SO-1',
      todo: `Put 4 × BOLT-M8 back in B-02-01. Throw away the label ${label}.`,
      booked: `${pack.barcode} is booked in B-02-01, holding 10.`,
    });
  });

  test('moves nothing when a colleague booked the pack into the same bin', () => {
    const { warehouse, records, delivery, shelf, spare } = setUp();
    const [pack] = warehouse.receive(delivery, 10);
    const rejection = rejected(warehouse, (late) => late.act(putAway(pack, shelf)));
    warehouse.act(putAway(pack, shelf));
    expect(describeRejection(records, rejection).todo).toContain('it is booked there already');
    warehouse.act(putAway(warehouse.get('packs', pack.id), spare));
    expect(describeRejection(records, rejection).todo).toContain('take it to B-02-01');
  });

  test('offers only the ways out that fit the action and the user', () => {
    const { warehouse, records, bolt, shelf, picker } = setUp();
    const admin = warehouse.get('users', warehouse.author.userId);
    const [pack] = warehouse.stock(bolt, shelf, 10);
    function advise(action: Action<unknown>, user = admin) {
      const rejection = rejected(warehouse, (late) => late.act(action));
      const advice = describeRejection(records, rejection);
      return [advice.what, ...waysToSettle(user, rejection, advice)];
    }
    const rename = updateRecord('products', bolt, { name: 'Bolt' });
    expect(advise(rename)).toEqual(['Changed product BOLT-M8', 'putBack', 'tryAgain']);
    expect(advise(rename, picker)).toEqual(['Changed product BOLT-M8']);
    expect(advise(adjustPack(pack, 8, 'Damaged'))).toEqual([
      'Adjusted BOLT-M8 by −2',
      'putBack',
      'tryAgain',
      'bookAsDone',
      'adjusted',
    ]);
  });
});
