import { sql } from 'kysely';
import { inSnapshot, type Database } from '@/server/database/connect';
import { formatOf } from '@/server/database/migrate';
import { RECORD_TABLES, type Queries } from '@/server/database/schema';

/*
 * A backup is lines of JSON, the same from either database: a heading, then for each table a line that names it and
 * its columns and an array for each row, then a count of the rows. Bytes are {"base64": ...}.
 */

export const BACKUP_KIND = 'warehouse-stock backup';

/** Sign-in codes are left out: they last minutes. */
const KEPT = ['warehouse', ...RECORD_TABLES, 'movements', 'answers', 'files', 'tokens'];
const KEYED_BY_SEQ = ['movements', 'answers'];
/** Where rows can be large, fewer are read at a time. */
const ROWS_A_READ: Record<string, number> = { files: 1, logos: 20, rejections: 20, dispatches: 100 };

type AnyRow = Record<string, string | number | Buffer | null>;

/** A table's rows in the order of its primary key, a bounded number at a time. */
export async function* readInOrder<T = AnyRow>(snapshot: Queries, table: string): AsyncGenerator<T[]> {
  const key = KEYED_BY_SEQ.includes(table) ? 'seq' : 'id';
  for (let last: unknown = key === 'seq' ? 0 : ''; ;) {
    const { rows } = await sql<AnyRow>`select * from ${sql.table(table)} where ${sql.ref(key)} > ${last}
      order by ${sql.ref(key)} limit ${ROWS_A_READ[table] ?? 2000}`.execute(snapshot);
    if (rows.length === 0) return;
    last = rows.at(-1)?.[key];
    yield rows as T[];
  }
}

function rowLine(row: AnyRow): string {
  return JSON.stringify(
    Object.values(row).map((value) => (Buffer.isBuffer(value) ? { base64: value.toString('base64') } : value)),
  );
}

/** Hands `put` the whole warehouse as it was at one moment, while others go on writing. Gives the number of rows. */
export function backUp(database: Database, put: (lines: string[]) => unknown): Promise<number> {
  return inSnapshot(database, async (snapshot) => {
    await put([JSON.stringify({ kind: BACKUP_KIND, format: await formatOf(snapshot, database.dialect) })]);
    let count = 0;
    for (const table of KEPT) {
      const before = count;
      for await (const rows of readInOrder(snapshot, table)) {
        if (count === before) await put([JSON.stringify({ table, columns: Object.keys(rows[0] as AnyRow) })]);
        await put(rows.map(rowLine));
        count += rows.length;
      }
    }
    await put([JSON.stringify({ rows: count })]);
    return count;
  });
}
