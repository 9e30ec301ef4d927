import { z } from 'zod';
import type { Database } from '@/server/database/connect';
import { formatOf, migrate, refuseNewer } from '@/server/database/migrate';
import type { Queries } from '@/server/database/schema';
import { insertRows } from '@/server/database/write-records';
import { SetUpError } from '@/server/errors';
import { newEpoch, REAL_CONDITIONS, type Conditions } from '@/server/warehouse';
import { BACKUP_KIND } from './backup';

const name = z.string().regex(/^\w+$/);
const bytes = z.object({ base64: z.string() }).transform(({ base64 }) => Buffer.from(base64, 'base64'));

const headingSchema = z.object({ kind: z.literal(BACKUP_KIND), format: z.int().min(1) });
const tableSchema = z.object({ table: name, columns: z.array(name) });
const markSchema = z.union([tableSchema, z.object({ rows: z.int() })]);

type Section = z.output<typeof tableSchema>;

const ROWS_A_WRITE = 200;
const TEXT_A_WRITE = 4 * 1024 * 1024;

export function damagedBackup(): SetUpError {
  return new SetUpError('The file is not a whole warehouse-stock backup. Nothing was restored.');
}

function whole<T>(read: () => T): T {
  try {
    return read();
  } catch {
    throw damagedBackup();
  }
}

function rowOf({ columns }: Section, values: unknown[]): object {
  if (values.length !== columns.length) throw damagedBackup();
  const row: Record<string, unknown> = {};
  // Millions of plain values pass here, too many to hand to a schema one by one.
  values.forEach((value, at) => {
    const isPlain = value === null || typeof value === 'string' || typeof value === 'number';
    row[columns[at] as string] = isPlain ? value : whole(() => bytes.parse(value));
  });
  return row;
}

type Lines = AsyncIterable<string> | Iterable<string>;

/** Makes the tables as they were in the backup's format, and fills them. */
async function load(transaction: Queries, { dialect }: Database, lines: Lines): Promise<number> {
  let begun = false;
  let into: Section | undefined;
  let waiting: object[] = [];
  let waitingText = 0;
  let count = 0;
  let promised: number | undefined;

  for await (const line of lines) {
    if (!begun) {
      const { format } = whole(() => headingSchema.parse(JSON.parse(line)));
      refuseNewer(format, 'backup');
      await migrate(transaction, dialect, format);
      begun = true;
      continue;
    }
    const parsed = whole((): unknown => JSON.parse(line));
    const item = Array.isArray(parsed) ? parsed : whole(() => markSchema.parse(parsed));
    const full = waiting.length >= ROWS_A_WRITE || waitingText >= TEXT_A_WRITE;
    if (into && waiting.length > 0 && (full || !Array.isArray(item))) {
      await insertRows(transaction, into.table, waiting);
      count += waiting.length;
      [waiting, waitingText] = [[], 0];
    }
    if (Array.isArray(item)) {
      if (!into) throw damagedBackup();
      waiting.push(rowOf(into, item));
      waitingText += line.length;
    } else if ('table' in item) into = item;
    else promised = item.rows;
  }
  if (promised !== count || waiting.length > 0) throw damagedBackup();
  return count;
}

/** Loads a backup's lines into an empty database, all or nothing, under a new epoch. Gives the number of rows. */
export function restore(database: Database, lines: Lines, overrides: Partial<Conditions> = {}): Promise<number> {
  return database.queries.transaction().execute(async (transaction) => {
    if ((await formatOf(transaction, database.dialect)) > 0) {
      throw new SetUpError(
        'This database already holds a warehouse, and was left as it is. ' +
          'Restore into a new DATA_DIR, or an empty PostgreSQL database.',
      );
    }
    const count = await load(transaction, database, lines);
    await migrate(transaction, database.dialect);
    const epoch = newEpoch({ ...REAL_CONDITIONS, ...overrides });
    const { numUpdatedRows } = await transaction.updateTable('warehouse').set({ epoch }).executeTakeFirst();
    if (numUpdatedRows !== 1n) throw damagedBackup();
    return count;
  });
}
