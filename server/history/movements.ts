import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { checked } from '@/lib/warehouse/fields';
import type { MovementFilter, MovementPage } from '@/lib/warehouse/protocol';
import { matchesFilter } from '@/lib/warehouse/movement-filter';
import type { Movement } from '@/lib/warehouse/records';
import { parseRows } from '@/server/database/read-records';
import type { Queries } from '@/server/database/schema';
import { keysIn, runOften } from '@/server/database/statements';
import { readHead, type Warehouse } from '@/server/warehouse';
import { bucketOf, keyOf } from './keys';

const beforeSchema = z.string().regex(/^\d{1,15}$/, 'before: Not a value that `next` gave.');

/** Holds when any of its columns passes the test. */
interface Condition {
  columns: string[];
  test(column: RawBuilder<unknown>): RawBuilder<boolean>;
}

function period({ from, to }: MovementFilter): Condition | undefined {
  if (!from && !to) return undefined;
  const start = from ? Date.parse(from) : Number.MIN_SAFE_INTEGER;
  const end = to ? Date.parse(to) : Number.MAX_SAFE_INTEGER;
  return { columns: ['at'], test: (at) => sql`${at} >= ${start} and ${at} < ${end}` };
}

/** The likely narrowest comes first. The period is last, because it has already narrowed the buckets. */
function conditionsOf(filter: MovementFilter): Condition[] {
  const is = (columns: string[], text?: string): Condition | undefined =>
    text ? { columns, test: (column) => sql`${column} = ${keyOf(text)}` } : undefined;
  return [
    is(['pack', 'child'], filter.packId),
    is(['product'], filter.productId),
    is(['fromBin', 'toBin'], filter.binId),
    is(['type'], filter.type),
    period(filter),
  ].filter((condition) => condition !== undefined);
}

/** Those with a Movement in the period. Times come from devices' clocks, so they need not be neighbours. */
async function bucketsToSearch(queries: Queries, before: number, during?: Condition): Promise<number[]> {
  const all = Array.from({ length: bucketOf(before) + 1 }, (_, bucket) => bucket);
  if (!during) return all;
  const { rows } = await sql<{ number: number }>`
    with buckets (number) as (values ${sql.raw(all.map((bucket) => `(${bucket})`).join())})
    select number from buckets
    where (select at from movements where bucket = number and ${during.test(sql`at`)} order by at limit 1) is not null`.execute(
    queries,
  );
  return rows.map(({ number }) => number);
}

/** The sequences alone, which the indexes hold: of a busy day's Movements, only one page is then read. */
async function newest(queries: Queries, filter: MovementFilter, before: number, count: number): Promise<number[]> {
  const movements = queries.selectFrom('movements').select('seq').limit(sql.lit(count));
  const [leading, ...others] = conditionsOf(filter);
  if (!leading)
    return (await movements.where('seq', '<', before).orderBy('seq', 'desc').execute()).map(({ seq }) => seq);

  // A "+" keeps the planner from choosing that column's index over the leading one.
  const rest = others.map(({ columns, test }) => columns.map((column) => test(sql`+${sql.ref(column)}`)));
  const buckets = await bucketsToSearch(queries, before, period(filter));
  if (buckets.length === 0) return [];
  const narrowed = rest
    .reduce((query, any) => query.where(({ or }) => or(any)), movements)
    .where(sql<boolean>`bucket in (${sql.raw(buckets.join())}) and +seq < ${before}`)
    .orderBy('bucket', 'desc')
    .orderBy('seq', 'desc');
  const found = new Set<number>();
  for (const column of leading.columns) {
    for (const { seq } of await narrowed.where(leading.test(sql.ref(column))).execute()) found.add(seq);
  }
  return [...found].sort((one, other) => other - one).slice(0, count);
}

async function readMovements(queries: Queries, sequences: number[]): Promise<Movement[]> {
  const wanted = keysIn(queries, sequences);
  const rows = await runOften(queries, 'movements', [wanted.parameter], () =>
    queries.selectFrom('movements').select('json').where(wanted.include('seq')).orderBy('seq', 'desc'),
  );
  return parseRows(rows);
}

async function barcodesOf(queries: Queries, movements: Movement[]): Promise<Record<string, string>> {
  const named = movements.flatMap(({ type, packId, refId }) => (type === 'split' && refId ? [packId, refId] : packId));
  const packs = await queries
    .selectFrom('packs')
    .select(['id', 'packByBarcode'])
    .where(keysIn(queries, named).include('id'))
    .execute();
  return Object.fromEntries(packs.map(({ id, packByBarcode }) => [id, packByBarcode as string]));
}

export async function searchMovements(
  { queries }: Warehouse,
  { before, limit, ...filter }: MovementFilter & { before?: string; limit: number },
): Promise<MovementPage> {
  const end = (await readHead(queries)).seq + 1;
  const below = before ? Math.min(end, Number(checked(beforeSchema, before, 'before'))) : end;
  const found = await newest(queries, filter, below, limit + 1);
  const page = found.slice(0, limit);
  // Two ids can share a hash.
  const movements = (await readMovements(queries, page)).filter((movement) => matchesFilter(movement, filter));
  const next = found.length > limit ? String(page.at(-1)) : null;
  return { movements, barcodes: await barcodesOf(queries, movements), next };
}
