import type { StoredAnswer } from '@/lib/warehouse/batch';
import { INDEXES, type Indexed } from '@/lib/warehouse/indexes';
import type { Tables } from '@/lib/warehouse/records';
import { chunks } from './chunks';
import type { StoredIndex } from './columns';
import type { Queries, RecordTable } from './schema';
import { runOften } from './statements';

export function parseRows<T>(rows: { json: string | null }[]): T[] {
  return rows.flatMap(({ json }) => (json === null ? [] : [JSON.parse(json) as T]));
}

async function readBy<T>(queries: Queries, table: RecordTable, column: string, keys: readonly string[]): Promise<T[]> {
  const found: T[][] = [];
  for (const chunk of chunks(keys)) {
    const rows = await runOften(queries, `${chunk.length} ${table} by ${column}`, chunk, () =>
      queries.selectFrom(table).select('json').where(column, 'in', chunk),
    );
    found.push(parseRows(rows));
  }
  return found.flat();
}

export function readRecords<T extends RecordTable>(
  queries: Queries,
  table: T,
  ids: readonly string[],
): Promise<Tables[T][]> {
  return readBy(queries, table, 'id', ids);
}

export function readIndexed<I extends StoredIndex>(
  queries: Queries,
  index: I,
  keys: readonly string[],
): Promise<Indexed<I>[]> {
  return readBy(queries, INDEXES[index].table, index, keys);
}

export async function readAll<T extends RecordTable>(queries: Queries, table: T): Promise<Tables[T][]> {
  const name: RecordTable = table;
  return parseRows(await queries.selectFrom(name).select('json').orderBy('id').execute());
}

export async function readAnswers(queries: Queries, ids: readonly string[]): Promise<StoredAnswer[]> {
  const found: StoredAnswer[] = [];
  for (const chunk of chunks(ids)) {
    const rows = await runOften(queries, `${chunk.length} answers`, chunk, () =>
      queries.selectFrom('answers').selectAll().where('id', 'in', chunk),
    );
    found.push(...rows);
  }
  return found;
}
