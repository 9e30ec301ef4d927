import { sql } from 'kysely';
import { SetUpError } from '@/server/errors';
import { firstRelease } from './migrations/001-first-release';
import type { Dialect, Queries } from './schema';

/** A database of format n has had the first n of these. */
const MIGRATIONS = [firstRelease];
export const FORMAT = MIGRATIONS.length;

const SET_UP_LOCK = 0x57_53_54_4b;

export function refuseNewer(format: number, what: string): void {
  if (format <= FORMAT) return;
  throw new SetUpError(
    `The ${what} has format ${format}, from a newer release; this one reads up to ${FORMAT}. ` +
      'Nothing was changed. Upgrade warehouse-stock.',
  );
}

/** 0 for an empty database. */
export async function formatOf(queries: Queries, dialect: Dialect): Promise<number> {
  const table =
    dialect === 'postgres'
      ? sql`select 1 from pg_tables where schemaname = current_schema() and tablename = 'format'`
      : sql`select 1 from sqlite_schema where name = 'format'`;
  if ((await table.execute(queries)).rows.length === 0) return 0;
  return (await queries.selectFrom('format').select('version').executeTakeFirstOrThrow()).version;
}

/**
 * Call it in a transaction, so that a crash leaves the old format whole: Kysely's own migrator uses none on SQLite.
 * Of several processes that start together, one migrates and the others wait.
 */
export async function migrate(transaction: Queries, dialect: Dialect, target: number = FORMAT): Promise<void> {
  if (dialect === 'postgres') await sql`select pg_advisory_xact_lock(${SET_UP_LOCK})`.execute(transaction);
  const format = await formatOf(transaction, dialect);
  refuseNewer(format, 'database');
  if (format >= target) return;

  const begin = format === 0 ? ['create table format (version integer not null)', 'insert into format values (0)'] : [];
  const steps = MIGRATIONS.slice(format, target).flatMap((migration) => migration(dialect));
  for (const statement of [...begin, ...steps]) await sql.raw(statement).execute(transaction);
  await transaction.updateTable('format').set({ version: target }).execute();
}
