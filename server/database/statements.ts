import { CompiledQuery, sql, SqliteIntrospector, type Compilable, type RawBuilder } from 'kysely';
import type { Dialect, Queries } from './schema';

const MOST_KEPT = 500;

const texts = new Map<string, string>();

function dialectOf(queries: Queries): Dialect {
  return queries.introspection instanceof SqliteIntrospector ? 'sqlite' : 'postgres';
}

interface Keys {
  parameter: unknown;
  include(column: string): RawBuilder<boolean>;
}

/** Any number of keys as one parameter, so that one statement serves for all. */
export function keysIn(queries: Queries, keys: readonly (string | number)[]): Keys {
  if (dialectOf(queries) === 'postgres') {
    return { parameter: keys, include: (column) => sql`${sql.ref(column)} = any(${keys})` };
  }
  const parameter = JSON.stringify(keys);
  return { parameter, include: (column) => sql`${sql.ref(column)} in (select value from json_each(${parameter}))` };
}

/**
 * Runs a statement that is on every scan's path. Building one costs more than running it, so that is done once for
 * each `shape`, which has to name all that its text depends on. `values` are its parameters, in their order.
 */
export async function runOften<Row>(
  queries: Queries,
  shape: string,
  values: unknown[],
  build: () => Compilable<Row>,
): Promise<Row[]> {
  const key = `${dialectOf(queries)} ${shape}`;
  if (texts.size > MOST_KEPT) texts.clear();
  const text = texts.get(key) ?? build().compile().sql;
  texts.set(key, text);
  return (await queries.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}
