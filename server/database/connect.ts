import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, sql, SqliteDialect, type Dialect as Driver } from 'kysely';
import pg from 'pg';
import type { Dialect, Queries, Schema } from './schema';

export interface Database {
  dialect: Dialect;
  queries: Queries;
}

const PREPARED_STATEMENTS = 200;
const CHECKPOINTS = 'wal_autocheckpoint = 20000';

function sqlite(file: string): Driver {
  const database = new Sqlite(file, { timeout: 10_000 });
  database.pragma('journal_mode = WAL');
  // Without FULL, a commit in WAL mode does not wait for the disk.
  database.pragma('synchronous = FULL');
  database.pragma('cache_size = -49152');
  database.pragma('temp_store = MEMORY');
  database.pragma(CHECKPOINTS);
  database.pragma('journal_size_limit = 134217728');

  // Kysely prepares a statement at each run, which costs more than running most of ours.
  const statements = new Map<string, Sqlite.Statement>();
  function prepare(text: string): Sqlite.Statement {
    const statement = statements.get(text) ?? database.prepare(text);
    statements.delete(text);
    statements.set(text, statement);
    if (statements.size > PREPARED_STATEMENTS) statements.delete(statements.keys().next().value as string);
    return statement;
  }

  return new SqliteDialect({
    database: {
      prepare,
      close: () => database.close(),
      get inTransaction() {
        return database.inTransaction;
      },
    },
  });
}

function postgres(url: string): Driver {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 10_000, keepAlive: true });
  // A lost connection fails its query and leaves the pool. Unheard, its event would also end the process.
  const carryOn = (): void => {};
  pool.on('error', carryOn).on('connect', (client) => client.on('error', carryOn));
  return new PostgresDialect({ pool });
}

export function isPostgresUrl(location: string): boolean {
  return /^postgres(ql)?:\/\//.test(location);
}

/** `location` is a PostgreSQL URL, the path of a SQLite file, or ":memory:". */
export function connect(location: string): Database {
  return isPostgresUrl(location)
    ? { dialect: 'postgres', queries: new Kysely<Schema>({ dialect: postgres(location) }) }
    : { dialect: 'sqlite', queries: new Kysely<Schema>({ dialect: sqlite(location) }) };
}

/** All that `work` reads is from one moment, and it holds up no writer in another process. */
export function inSnapshot<T>({ queries }: Database, work: (snapshot: Queries) => Promise<T>): Promise<T> {
  return queries.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work);
}

/** After a very large commit, SQLite would take as long again to fold its log in. This leaves that to the next one. */
export async function withoutCheckpoint<T>({ dialect, queries }: Database, work: () => Promise<T>): Promise<T> {
  if (dialect !== 'sqlite') return work();
  await sql`pragma wal_autocheckpoint = 0`.execute(queries);
  return work().finally(() => sql.raw(`pragma ${CHECKPOINTS}`).execute(queries));
}

/** True where the database refused the values themselves, so that sending them again cannot help. */
export function isBadData(error: unknown): boolean {
  if (error instanceof Sqlite.SqliteError) return /^SQLITE_(CONSTRAINT|TOOBIG|MISMATCH)/.test(error.code);
  return error instanceof pg.DatabaseError && /^(22|23|54)/.test(error.code ?? '');
}
