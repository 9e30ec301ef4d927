import { createReadStream, existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import { createGunzip, gzip } from 'node:zlib';
import { counted } from '@/lib/warehouse/wording';
import { connect, isPostgresUrl, type Database } from '@/server/database/connect';
import { formatOf, refuseNewer } from '@/server/database/migrate';
import { SetUpError } from '@/server/errors';
import { makeDataFolder } from '@/server/serve';
import type { Settings } from '@/server/settings';
import { backUp } from '@/server/upkeep/backup';
import { checkLedger } from '@/server/upkeep/check';
import { damagedBackup, restore } from '@/server/upkeep/restore';

const MISMATCHES_SHOWN = 50;

/** Never founds a warehouse: a mistyped DATA_DIR must not give a good-looking backup of an empty one. */
async function withExisting<T>(settings: Settings, work: (database: Database) => Promise<T>): Promise<T> {
  const postgres = isPostgresUrl(settings.database);
  const none = new SetUpError(`There is no warehouse in ${postgres ? 'that PostgreSQL database' : settings.database}.`);
  if (!postgres && !existsSync(settings.database)) throw none;
  const database = connect(settings.database);
  try {
    const format = await formatOf(database.queries, database.dialect);
    if (format === 0) throw none;
    refuseNewer(format, 'database');
    return await work(database);
  } finally {
    await database.queries.destroy();
  }
}

/** The file gets its name only once it is whole and on the disk. */
export async function backUpTo(settings: Settings, file: string): Promise<void> {
  if (existsSync(file)) throw new SetUpError(`${file} exists already, and was left as it is. Choose a new name.`);
  const partial = `${file}.${process.pid}.partial`;
  const handle = await open(partial, 'wx', 0o600);
  try {
    // Pieces of gzip, end to end, are one gzip file.
    const put = async (lines: string[]): Promise<void> =>
      handle.appendFile(await promisify(gzip)(`${lines.join('\n')}\n`, { level: 3 }));
    const rows = await withExisting(settings, (database) => backUp(database, put));
    await handle.sync();
    await handle.close();
    await rename(partial, file);
    console.log(`Backed up ${counted(rows, 'row')} to ${file}`);
  } finally {
    await handle.close();
    await rm(partial, { force: true });
  }
}

async function* linesOf(file: string): AsyncGenerator<string> {
  // The pipeline's errors reach the reader through its last stream.
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  try {
    yield* createInterface({ input });
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code?.startsWith('Z_') ? damagedBackup() : error;
  }
}

export async function restoreFrom(settings: Settings, file: string): Promise<void> {
  if (!existsSync(file)) throw new SetUpError(`There is no file ${file}.`);
  makeDataFolder(settings);
  const database = connect(settings.database);
  const rows = await restore(database, linesOf(file)).finally(() => database.queries.destroy());
  console.log(`Restored ${counted(rows, 'row')}. Start the server, and devices will resend what they did since.`);
}

export async function check(settings: Settings): Promise<void> {
  const { movements, packs, mismatches } = await withExisting(settings, checkLedger);
  const checked = `${counted(movements, 'Movement')} and ${counted(packs, 'pack')}`;
  if (mismatches.length === 0) return console.log(`The ledger agrees with the stock: ${checked}.`);
  const summary = `The ledger and the stock differ in ${counted(mismatches.length, 'place')}, among ${checked}.`;
  throw new SetUpError([...mismatches.slice(0, MISMATCHES_SHOWN), summary].join('\n'));
}
