import { afterEach, expect, test, vi } from 'vitest';
import { LayeredRecords } from '@/lib/store/layered-records';
import { putAway } from '@/lib/warehouse/actions/storing';
import * as rules from '@/lib/warehouse/apply-action';
import { LISTED } from '@/lib/warehouse/indexes';
import { TABLES, UNCONFIRMED_SEQ } from '@/lib/warehouse/records';
import { Chance } from '@/tests/simulation/chance';
import { chooseWork, WITNESS_ORDER } from '@/tests/simulation/work';
import { TestWarehouse } from '@/tests/support/warehouse';

const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));

function layeredOn(warehouse: TestWarehouse) {
  const layered = new LayeredRecords((error) => expect.fail(String(error)));
  layered.replace(warehouse.fork().records, 0);
  return layered;
}

afterEach(() => vi.restoreAllMocks());

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'replaying only what a pull touched equals replaying everything (seed %i)',
  (seed) => {
    const chance = new Chance(seed);
    const server = new TestWarehouse();
    const bolt = server.product('BOLT');
    server.stock(bolt, server.bin('A-01'), 40, 5);
    server.bin('A-02');
    server.purchaseOrder('PO-1', [[bolt, 50]]);
    for (const number of ['SO-1', 'SO-2', WITNESS_ORDER]) server.salesOrder(number, [[bolt, 7]]);
    const admin = server.get('users', server.author.userId);
    const layered = layeredOn(server);
    const pending = [];
    let covered = 0;

    for (let step = 0; step < 300; step += 1) {
      const { action } = chooseWork(admin, chance);
      if (chance.happens(0.5)) {
        const phone = Object.assign(server.fork(), { records: layered.shown }).fork();
        const planned = phone.try(action);
        if (!planned.ok || planned.value.entries.length === 0) continue;
        pending.push({ entries: planned.value.entries, firstSeq: layered.nextSeq });
        layered.addPending(pending.length, planned.value.entries);
      } else if (chance.happens(0.7)) {
        const planned = server.try(action);
        if (planned.ok) layered.confirm(planned.value.changes, covered);
      } else if (covered < pending.length) {
        const outcome = rules.applyAction(server.records, pending[covered].entries, (server.seq += 100));
        const changes = outcome.ok ? outcome.value : [];
        server.records.apply(changes);
        layered.confirm(changes, ++covered);
      }

      const { records: expected } = server.fork();
      for (const { entries, firstSeq } of pending.slice(covered)) {
        const outcome = rules.applyAction(expected, entries, firstSeq);
        if (outcome.ok) expected.apply(outcome.value);
      }
      expect(byId(layered.shown.all('packs'))).toEqual(byId(expected.all('packs')));
      if (step % 10 > 0) continue;
      for (const table of TABLES) {
        expect(byId(layered.shown.all(table))).toEqual(byId(expected.all(table)));
        expect(byId(layered.allConfirmed(table))).toEqual(byId(server.records.all(table)));
      }
      expect(byId(layered.shown.find('packsToLabel', LISTED))).toEqual(byId(expected.find('packsToLabel', LISTED)));
    }
    expect(pending.length).toBeGreaterThan(30);
  },
);

test('with 2,000 actions pending, a pull runs again only those that it touches', () => {
  const server = new TestWarehouse();
  const [bolt, from, to] = [server.product('BOLT'), server.bin('A-01'), server.bin('A-02')];
  const [other, ...packs] = [1000, 1000, 1].flatMap((qty) => server.stock(bolt, from, qty, 1));
  const layered = layeredOn(server);
  const phone = server.fork();
  packs.forEach((pack, at) => layered.addPending(at + 1, phone.try(putAway(pack, to)).value.entries));
  const elsewhere = server.bin('A-03');
  layered.confirm([{ table: 'bins', id: elsewhere.id, row: elsewhere }]);
  const [unrelated, rival] = [other, packs[700]].map((pack) => server.try(putAway(pack, elsewhere)).value.changes);

  const runs = vi.spyOn(rules, 'applyAction');
  layered.confirm(unrelated);
  expect(runs).toHaveBeenCalledTimes(0);
  layered.confirm(rival);
  expect(runs).toHaveBeenCalledTimes(1);
  expect(layered.shown.count('packsByBin', to.id)).toBe(1999);
  expect(layered.shown.get('packs', packs[700].id).seq).toBeLessThan(UNCONFIRMED_SEQ);
});
