import { sql } from 'kysely';
import type { Change, Movement, Row } from '@/lib/warehouse/records';
import { movementRow } from '@/server/history/keys';
import { deletedRow, DERIVED, recordRow } from './columns';
import { RECORD_TABLES, type Queries, type RecordRow, type RecordTable } from './schema';
import { runOften } from './statements';

/** Both databases limit a statement's parameters, and statements of one length are prepared once. */
const ROWS_A_STATEMENT = 200;

export type StoredChange = Change & { before?: Row | undefined };

/** The rows all have the same columns. Where one exists already, the `updated` columns are set. */
export async function insertRows(
  queries: Queries,
  table: string,
  rows: object[],
  updated: string[] = [],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    const chunk = rows.slice(start, start + ROWS_A_STATEMENT) as RecordRow[];
    const values = [];
    for (const row of chunk) for (const column of columns) values.push(row[column]);
    await runOften(queries, `insert ${chunk.length} ${table} ${columns} set ${updated}`, values, () => {
      const insert = queries.insertInto(table as RecordTable).values(chunk);
      const updates = Object.fromEntries(updated.map((name) => [name, sql.ref<string>(`excluded.${name}`)]));
      return updated.length > 0 ? insert.onConflict((conflict) => conflict.column('id').doUpdateSet(updates)) : insert;
    });
  }
}

async function upsert(queries: Queries, table: RecordTable, changes: StoredChange[], seq: number): Promise<void> {
  const rows: RecordRow[] = changes.map(({ id, row }) => (row ? recordRow(table, row) : deletedRow(table, id, seq)));
  // SQLite rewrites the index entry of each column that is set, changed or not, and each is a page somewhere else.
  const changed = DERIVED[table].filter(([name, valueOf]) =>
    changes.some(({ before }, at) => !before || valueOf(before) !== rows[at]?.[name]),
  );
  await insertRows(queries, table, rows, ['seq', 'json', ...changed.map(([name]) => name)]);
}

/** A deletion is stamped with `seq`; every other change carries its own. */
export async function writeChanges(queries: Queries, changes: StoredChange[], seq: number): Promise<void> {
  for (const table of RECORD_TABLES) {
    const own = changes.filter((change) => change.table === table);
    if (own.length > 0) await upsert(queries, table, own, seq);
  }
  const movements = changes.filter(({ table }) => table === 'movements').map(({ row }) => movementRow(row as Movement));
  await insertRows(queries, 'movements', movements);
}
