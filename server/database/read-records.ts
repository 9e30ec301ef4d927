import type { StoredAnswer } from '@/lib/warehouse/batch';
import { INDEXES, type Indexed } from '@/lib/warehouse/indexes';
import type { Tables } from '@/lib/warehouse/records';
import type { StoredIndex } from './columns';
import type { Queries, RecordTable } from './schema';
import { keysIn, runOften } from './statements';

export function parseRows<T>(rows: { json: string | null }[]): T[] {
  return rows.flatMap(({ json }) => (json === null ? [] : [JSON.parse(json) as T]));
}

async function readBy<T>(queries: Queries, table: RecordTable, column: string, keys: readonly string[]): Promise<T[]> {
  if (keys.length === 0) return [];
  const wanted = keysIn(queries, keys);
  const rows = await runOften(queries, `${table} by ${column}`, [wanted.parameter], () =>
    queries.selectFrom(table).select('json').where(wanted.include(column)),
  );
  return parseRows(rows);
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

export function readAnswers(queries: Queries, ids: readonly string[]): Promise<Pick<StoredAnswer, 'id' | 'reason'>[]> {
  const wanted = keysIn(queries, ids);
  return runOften(queries, 'answers', [wanted.parameter], () =>
    queries.selectFrom('answers').select(['id', 'reason']).where(wanted.include('id')),
  );
}
