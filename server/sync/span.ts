import { CompiledQuery, sql } from 'kysely';
import { TABLES, type Table } from '@/lib/warehouse/records';
import type { Dialect, Queries } from '@/server/database/schema';
import type { Warehouse } from '@/server/warehouse';

/** Sequences above `after`, up to and including `upTo`. */
export interface Span {
  after: number;
  upTo: number;
  liveOnly: boolean;
}

export interface SpanRecords {
  /** Each table's records as JSON, with commas between them, in pieces. */
  lists: Partial<Record<Table, Buffer[]>>;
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

/** The two longest tables have rows of about one size, so a page is measured without reading them. */
const USUAL_BYTES: Partial<Record<Table, number>> = { packs: 650, movements: 500 };

function sizeSql(liveOnly: boolean, dialect: Dialect): string {
  const sizes = stretches(liveOnly).map(({ table, rows }) => {
    const stretch = `select seq, ${USUAL_BYTES[table] ?? 'octet_length(json)'} as size from ${rows}`;
    // SQLite merges the stretches by itself. PostgreSQL would read each to its end, and sort them.
    return dialect === 'sqlite' ? stretch : `(${stretch} order by seq limit $3 + 0)`;
  });
  // With a bare parameter as its limit, SQLite would prepare the statement again at every run.
  return `select count(*) as count, max(seq) as last, sum(size) as bytes
          from (${sizes.join(' union all ')} order by seq limit $3 + 0) as page`;
}

function recordsSql(liveOnly: boolean, dialect: Dialect): string {
  // As bytes, the text is not decoded only to be encoded again. PostgreSQL would send bytes in hexadecimal.
  const list = dialect === 'sqlite' ? `cast(string_agg(json, ',') as blob)` : `string_agg(json, ',')`;
  const lists = stretches(liveOnly).map(({ table, rows }) => {
    const deleted = table === 'movements' ? 'null' : `string_agg(case when json is null then id end, ',')`;
    const from = table === 'movements' ? `(select json from ${rows} order by seq) as ordered` : rows;
    return `select '${table}' as "table", ${list} as list, ${deleted} as deleted from ${from}`;
  });
  return lists.join(' union all ');
}

const PARAMETER = /\$(\d)/g;
const COMMA = Buffer.from(',');

/** Each is written out once: building these long statements would cost more than running them on a short span. */
const statements = new Map<string, { text: string; places: number[] }>();

async function run<T>(
  { dialect }: Warehouse,
  snapshot: Queries,
  build: typeof recordsSql,
  { after, upTo, liveOnly }: Span,
  ...others: number[]
): Promise<T[]> {
  const values = [after, upTo, ...others];
  const key = `${build.name} ${liveOnly} ${dialect}`;
  let statement = statements.get(key);
  if (!statement) {
    const text = build(liveOnly, dialect);
    // SQLite's driver takes a value for each place where one is used.
    const places = Array.from(text.matchAll(PARAMETER), ([, position]) => Number(position) - 1);
    statement =
      dialect === 'sqlite' ? { text: text.replace(PARAMETER, '?'), places } : { text, places: [...values.keys()] };
    statements.set(key, statement);
  }
  const parameters = statement.places.map((place) => values[place]);
  return (await snapshot.executeQuery<T>(CompiledQuery.raw(statement.text, parameters))).rows;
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
  for (let most = rows; ;) {
    const [size] = await run<Size>(warehouse, snapshot, sizeSql, span, most);
    const { count, last, bytes } = size as Size;
    if (bytes > warehouse.pageBytes && count > 1) most = Math.ceil((count * 0.5 * warehouse.pageBytes) / bytes);
    else if (count < most) return span;
    else return { ...span, upTo: Math.min(span.upTo, (await endOfAction(snapshot, last)) ?? span.upTo) };
  }
}

export async function readSpan(warehouse: Warehouse, snapshot: Queries, span: Span): Promise<SpanRecords> {
  type Stretch = { table: Table; list: Buffer | string | null; deleted: string | null };
  const records: SpanRecords = { lists: {}, deleted: [] };
  for (const { table, list, deleted } of await run<Stretch>(warehouse, snapshot, recordsSql, span)) {
    const bytes = typeof list === 'string' ? Buffer.from(list) : list;
    if (bytes) records.lists[table] = records.lists[table]?.concat(COMMA, bytes) ?? [bytes];
    for (const id of deleted?.split(',') ?? []) records.deleted.push({ table, id });
  }
  return records;
}
