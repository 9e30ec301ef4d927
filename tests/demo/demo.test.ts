import { expect, test } from 'vitest';
import { MemoryRecords } from '@/lib/warehouse/memory-records';
import { openTasks } from '@/lib/warehouse/queries/open-tasks';
import { stockDemo } from '@/scripts/demo/stock-demo';
import { readAll } from '@/server/database/read-records';
import { checkLedger } from '@/server/upkeep/check';
import { openWarehouse } from '@/server/warehouse';

test('the demo has work waiting at every step, and is stocked only once', async () => {
  const warehouse = await openWarehouse(':memory:', 'admin@example.com');
  await stockDemo(warehouse);
  await stockDemo(warehouse);
  const records = new MemoryRecords();
  for (const table of ['users', 'purchaseOrders', 'packs', 'salesOrders', 'dispatches'] as const) {
    for (const row of await readAll(warehouse.queries, table)) records.set(table, row.id, row);
  }
  expect(openTasks(records, records.all('users')[0]!)).toEqual({
    receive: 4,
    putAway: 2,
    pick: 3,
    dispatch: 1,
    labels: 2,
    attention: 0,
  });
  expect(records.all('dispatches').map(({ noteFileKey }) => noteFileKey)).toEqual(
    Array(5).fill(expect.stringMatching(/\.pdf$/)),
  );
  expect((await checkLedger(warehouse)).mismatches).toEqual([]);
  await warehouse.close();
});
