import { CompiledQuery, sql } from 'kysely';
import { TABLES, type Table } from '@/lib/warehouse/records';
import type { Queries } from '@/server/database/schema';
import type { Warehouse } from '@/server/warehouse';

/** Sequences above `after`, up to and including `upTo`. */
export interface Span {
  after: number;
  upTo: number;
  liveOnly: boolean;
}

export interface SpanRecords {
  /** Each table's records as JSON, joined by commas. */
  lists: Partial<Record<Table, string>>;
  deleted: { table: Table; id: string }[];
}

/** The stretches of index that a span covers, each already in the order of the sequence. */
function stretches(liveOnly: boolean): { table: Table; rows: string }[] {
  return TABLES.flatMap((table) => {
    const kinds =
      table === 'movements' ? (liveOnly ? [] : ['']) : ['live = 1 and', ...(liveOnly ? [] : ['live = 0 and'])];
    return kinds.map((kind) => ({ table, rows: `"${table}" where ${kind} seq > $1 and seq <= $2` }));
  });
}

function sizeSql(liveOnly: boolean): string {
  const sizes = stretches(liveOnly).map(({ rows }) => `select seq, octet_length(json) as size from ${rows}`);
  // With a bare parameter as its limit, SQLite would prepare the statement again at every run.
  return `select count(*) as count, max(seq) as last, sum(size) as bytes
          from (${sizes.join(' union all ')} order by seq limit $3 + 0) as page`;
}

function recordsSql(liveOnly: boolean): string {
  const lists = stretches(liveOnly).map(({ table, rows }) => {
    const deleted = table === 'movements' ? 'null' : `string_agg(case when json is null then id end, ',')`;
    const from = table === 'movements' ? `(select json from ${rows} order by seq) as ordered` : rows;
    return `select '${table}' as "table", string_agg(json, ',') as list, ${deleted} as deleted from ${from}`;
  });
  return lists.join(' union all ');
}

// Written out once: building these long statements would cost more than running them on a short span.
const WHOLE = { size: sizeSql(false), records: recordsSql(false) };
const LIVE_ONLY = { size: sizeSql(true), records: recordsSql(true) };

const PARAMETER = /\$(\d)/g;

async function run<T>({ dialect }: Warehouse, snapshot: Queries, text: string, values: number[]): Promise<T[]> {
  if (dialect === 'postgres') return (await snapshot.executeQuery<T>(CompiledQuery.raw(text, values))).rows;
  // SQLite's driver takes a value for each place where one is used.
  const each = Array.from(text.matchAll(PARAMETER), ([, position]) => values[Number(position) - 1]);
  return (await snapshot.executeQuery<T>(CompiledQuery.raw(text.replace(PARAMETER, '?'), each))).rows;
}

/** The last sequence before the next action begins, if one does. */
export async function endOfAction(snapshot: Queries, seq: number): Promise<number | undefined> {
  const next = await snapshot
    .selectFrom('answers')
    .select('seq')
    .where('seq', '>', seq)
    .where('deviceId', 'is not', null)
    .orderBy('seq')
    .limit(sql.lit(1))
    .executeTakeFirst();
  return next && next.seq - 1;
}

/** As much of the span as makes one page. */
export async function firstPageOf(warehouse: Warehouse, snapshot: Queries, span: Span, rows: number): Promise<Span> {
  type Size = { count: number; last: number; bytes: number };
  const text = (span.liveOnly ? LIVE_ONLY : WHOLE).size;
  for (let most = rows; ;) {
    const [size] = await run<Size>(warehouse, snapshot, text, [span.after, span.upTo, most]);
    const { count, last, bytes } = size as Size;
    if (bytes > warehouse.pageBytes && count > 1) most = Math.ceil((count * 0.5 * warehouse.pageBytes) / bytes);
    else if (count < most) return span;
    else return { ...span, upTo: Math.min(span.upTo, (await endOfAction(snapshot, last)) ?? span.upTo) };
  }
}

export async function readSpan(warehouse: Warehouse, snapshot: Queries, span: Span): Promise<SpanRecords> {
  type Stretch = { table: Table; list: string | null; deleted: string | null };
  const text = (span.liveOnly ? LIVE_ONLY : WHOLE).records;
  const records: SpanRecords = { lists: {}, deleted: [] };
  for (const { table, list, deleted } of await run<Stretch>(warehouse, snapshot, text, [span.after, span.upTo])) {
    if (list) records.lists[table] = records.lists[table] ? `${records.lists[table]},${list}` : list;
    for (const id of deleted?.split(',') ?? []) records.deleted.push({ table, id });
  }
  return records;
}
