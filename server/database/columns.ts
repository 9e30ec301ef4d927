import { INDEXES, indexKey, RULE_INDEXES, type IndexName } from '@/lib/warehouse/indexes';
import type { PickSession, Row, Table } from '@/lib/warehouse/records';
import { isLive } from '@/lib/warehouse/retention';
import { searchText } from '@/lib/warehouse/search';
import { RECORD_TABLES, type RecordRow, type RecordTable } from './schema';

const ARCHIVE_INDEXES = ['packsByReceipt', 'packsBySoLine'] as const;

/** The indexes that have a column, of the same name. One more needs a migration that adds and fills it. */
export type StoredIndex = keyof typeof RULE_INDEXES | (typeof ARCHIVE_INDEXES)[number];
const STORED_INDEXES = [...Object.keys(RULE_INDEXES), ...ARCHIVE_INDEXES] as IndexName[];

const SEARCHED: RecordTable[] = ['purchaseOrders', 'receipts', 'packs', 'salesOrders', 'dispatches'];

type Column = [name: string, valueOf: (row: Row) => string | number | null];

function columnsOf(table: RecordTable): Column[] {
  const indexes = STORED_INDEXES.filter((index) => INDEXES[index].table === table);
  const columns = indexes.map((index): Column => [index, (row) => indexKey(index, row)]);
  columns.push(['live', (row) => Number(isLive<Table>(table, row))]);
  if (SEARCHED.includes(table)) columns.push(['search', (row) => searchText<Table>(table, row)]);
  if (table === 'pickSessions') {
    columns.push(['startedAt', (row) => (row as PickSession).startedAt]);
    columns.push(['pickerId', (row) => (row as PickSession).userId]);
  }
  return columns;
}

/** The columns that are worked out from a record, beside its id, sequence and JSON. */
export const DERIVED = Object.fromEntries(RECORD_TABLES.map((table) => [table, columnsOf(table)])) as Record<
  RecordTable,
  Column[]
>;

export function recordRow(table: RecordTable, row: Row): RecordRow {
  const stored: RecordRow = { id: row.id, seq: row.seq, live: 0, json: JSON.stringify(row) };
  for (const [name, valueOf] of DERIVED[table]) stored[name] = valueOf(row);
  return stored;
}

export function deletedRow(table: RecordTable, id: string, seq: number): RecordRow {
  return { ...Object.fromEntries(DERIVED[table].map(([name]) => [name, null])), id, seq, live: 0, json: null };
}
