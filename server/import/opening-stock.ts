import { RECEIVING_BIN_ID } from '@/lib/warehouse/founding';
import type { BookedStock } from '@/lib/warehouse/import/plan';
import type { Movement } from '@/lib/warehouse/records';
import { parseRows, readRecords } from '@/server/database/read-records';
import type { Queries } from '@/server/database/schema';
import { keyOf } from '@/server/history/keys';

const PAGE = 5000;

/** Opening stock is the only kind that is received straight into a storage bin. */
export async function readOpeningStock(queries: Queries, productIds: Set<string>): Promise<BookedStock[]> {
  const stock: BookedStock[] = [];
  for (let after = 0; ;) {
    const rows = await queries
      .selectFrom('movements')
      .select('json')
      .where('seq', '>', after)
      .where('type', '=', keyOf('receive'))
      .where('toBin', '!=', keyOf(RECEIVING_BIN_ID))
      .orderBy('seq')
      .limit(PAGE)
      .execute();
    const movements = parseRows<Movement>(rows);
    const byPack = new Map(
      movements.filter(({ productId }) => productIds.has(productId)).map((one) => [one.packId, one]),
    );
    for (const { id, productId, lot, expiry, voided } of await readRecords(queries, 'packs', [...byPack.keys()])) {
      const { qty, toBinId } = byPack.get(id) as Movement;
      if (!voided) stock.push({ productId, binId: toBinId, qty, lot, expiry });
    }
    if (rows.length < PAGE) return stock;
    after = (movements.at(-1) as Movement).seq;
  }
}
