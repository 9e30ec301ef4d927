import { v4 as uuidV4, v7 as uuidV7 } from 'uuid';
import type { RandomBytes } from '@/lib/warehouse/barcodes';
import { foundingRecords } from '@/lib/warehouse/founding';
import { LIMITS } from '@/lib/warehouse/limits';
import { connect, type Database } from './database/connect';
import { migrate } from './database/migrate';
import type { Head, Queries } from './database/schema';
import { writeChanges } from './database/write-records';
import { pooledRandomBytes } from './random';

/** What a simulation replaces, to be repeatable and to reach the bounds with few records. */
export interface Conditions {
  now(): number;
  randomBytes: RandomBytes;
  /** A first pull leaves out the history before this many Movements. */
  deviceMovements: number;
  /** A pull's page ends with the action in which it reaches either. */
  pageRows: number;
  pageBytes: number;
}

export const REAL_CONDITIONS: Conditions = {
  now: () => Date.now(),
  randomBytes: pooledRandomBytes,
  deviceMovements: LIMITS.deviceMovements,
  pageRows: 5000,
  pageBytes: 4 * 1024 * 1024,
};

/** An open database that holds a warehouse. */
export interface Warehouse extends Database, Conditions {
  /** `id.epoch`. Only a restore changes it, and that needs an empty database. */
  identity: string;
  /** Settles when this process's last write has ended. */
  writes: Promise<unknown>;
  close(): Promise<void>;
}

export function newId({ now, randomBytes }: Conditions): string {
  return uuidV7({ msecs: now(), random: randomBytes(16) });
}

export function newEpoch({ randomBytes }: Conditions): string {
  return uuidV4({ random: randomBytes(16) }).slice(-12);
}

export function readHead(queries: Queries): Promise<Head> {
  return queries.selectFrom('warehouse').selectAll().executeTakeFirstOrThrow();
}

async function found(transaction: Queries, adminEmail: string, conditions: Conditions): Promise<Head> {
  const head = { id: newId(conditions), epoch: newEpoch(conditions), seq: 1 };
  const admin = { id: newId(conditions), email: adminEmail, createdAt: new Date(conditions.now()).toISOString() };
  await transaction.insertInto('warehouse').values(head).execute();
  await writeChanges(transaction, foundingRecords(admin), head.seq);
  return head;
}

/** Brings the database to today's format, and founds a warehouse in it if it is empty. Takes over closing it. */
export async function openWarehouse(
  location: string | Database,
  adminEmail: string,
  overrides: Partial<Conditions> = {},
): Promise<Warehouse> {
  const database = typeof location === 'string' ? connect(location) : location;
  const conditions = { ...REAL_CONDITIONS, ...overrides };
  const close = (): Promise<void> => database.queries.destroy();
  try {
    const head = await database.queries.transaction().execute(async (transaction) => {
      await migrate(transaction, database.dialect);
      const existing = await transaction.selectFrom('warehouse').selectAll().executeTakeFirst();
      return existing ?? found(transaction, adminEmail, conditions);
    });
    return { ...database, ...conditions, identity: `${head.id}.${head.epoch}`, writes: Promise.resolve(), close };
  } catch (error) {
    await close();
    throw error;
  }
}
