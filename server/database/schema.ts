import type { Kysely } from 'kysely';
import type { StoredAnswer } from '@/lib/warehouse/batch';
import { TABLES, type Table } from '@/lib/warehouse/records';

export type Dialect = 'sqlite' | 'postgres';

/** Every table of records but the ledger, which only grows and has a layout of its own. */
export type RecordTable = Exclude<Table, 'movements'>;
export const RECORD_TABLES = TABLES.filter((table) => table !== 'movements');

/** A record is kept as the JSON that devices get. Its other columns (columns.ts) serve only to find it. */
export interface RecordRow {
  id: string;
  seq: number;
  live: 0 | 1;
  /** Null once deleted. The row stays, so that pulls can report the deletion. */
  json: string | null;
  [lookup: string]: string | number | null;
}

/** See history/keys.ts. */
export interface MovementRow {
  seq: number;
  bucket: number;
  pack: number;
  child: number | null;
  product: number;
  fromBin: number | null;
  toBin: number | null;
  type: number;
  at: number;
  json: string;
}

/** The one row that every write locks first. `seq` is the last sequence given out. */
export interface Head {
  id: string;
  epoch: string;
  seq: number;
}

/** A user may hold one code that they asked for and one that an admin issued. */
export type CodeSource = 'asked' | 'issued';

/** How much of an hour's codes and wrong tries a user has spent. */
export interface Allowance {
  userId: string;
  endsAt: number;
  asked: number;
  missed: number;
}

export interface Schema extends Record<RecordTable, RecordRow> {
  format: { version: number };
  warehouse: Head;
  movements: MovementRow;
  answers: StoredAnswer;
  files: { id: string; userId: string; bytes: Buffer };
  /** `id` is the token's hash. */
  tokens: { id: string; userId: string; createdAt: string };
  codes: { userId: string; source: CodeSource; hash: string; expiresAt: number; tries: number };
  allowances: Allowance;
}

/** The database, or a transaction on it. */
export type Queries = Kysely<Schema>;
