import { CompiledQuery, sql, type Compilable } from 'kysely';
import type { Queries } from './schema';

const MOST_KEPT = 500;
/** Each database spells it in its own way. */
const PARAMETER = sql`${0}`;

const texts = new Map<string, string>();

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
  const key = `${PARAMETER.compile(queries).sql} ${shape}`;
  if (texts.size > MOST_KEPT) texts.clear();
  const text = texts.get(key) ?? build().compile().sql;
  texts.set(key, text);
  return (await queries.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}
