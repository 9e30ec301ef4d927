import { sql } from 'kysely';
import type { StoredAnswer } from '@/lib/warehouse/batch';
import type { Change, Movement, Row } from '@/lib/warehouse/records';
import { movementRow } from '@/server/history/keys';
import { chunks } from './chunks';
import { deletedRow, DERIVED, recordRow } from './columns';
import { RECORD_TABLES, type Queries, type RecordRow, type RecordTable } from './schema';

export type StoredChange = Change & { before?: Row | undefined };

async function upsert(queries: Queries, table: RecordTable, changes: StoredChange[], seq: number): Promise<void> {
  const rows: RecordRow[] = changes.map(({ id, row }) => (row ? recordRow(table, row) : deletedRow(table, id, seq)));
  // SQLite rewrites the index entry of each column that is set, changed or not, and each is a page somewhere else.
  const changed = DERIVED[table].filter(([name, valueOf]) =>
    changes.some(({ before }, at) => !before || valueOf(before) !== rows[at]?.[name]),
  );
  const columns = ['seq', 'json', ...changed.map(([name]) => name)];
  const updates = Object.fromEntries(columns.map((name) => [name, sql.ref<string>(`excluded.${name}`)]));
  for (const chunk of chunks(rows)) {
    await queries
      .insertInto(table)
      .values(chunk)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(updates))
      .execute();
  }
}

/** A deletion is stamped with `seq`; every other change carries its own. */
export async function writeChanges(queries: Queries, changes: StoredChange[], seq: number): Promise<void> {
  for (const table of RECORD_TABLES) {
    const own = changes.filter((change) => change.table === table);
    if (own.length > 0) await upsert(queries, table, own, seq);
  }
  const movements = changes.filter(({ table }) => table === 'movements').map(({ row }) => movementRow(row as Movement));
  for (const chunk of chunks(movements)) await queries.insertInto('movements').values(chunk).execute();
}

export async function writeAnswers(queries: Queries, answers: StoredAnswer[]): Promise<void> {
  for (const chunk of chunks(answers)) await queries.insertInto('answers').values(chunk).execute();
}
