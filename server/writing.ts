import { settleBatch, type Batch, type BatchSource, type Push } from '@/lib/warehouse/batch';
import { revokeTokensOfReturningUsers } from './accounts/tokens';
import { readAnswers, readIndexed, readRecords } from './database/read-records';
import type { Head, Queries, RecordTable } from './database/schema';
import { runOften } from './database/statements';
import { insertRows, writeChanges, type StoredChange } from './database/write-records';
import type { Warehouse } from './warehouse';

/** A write in progress. Nobody else, in any process, writes until it ends. */
export interface Writing {
  warehouse: Warehouse;
  transaction: Queries;
  /** Its `seq` follows what is stored. */
  head: Head;
}

async function lockHead(transaction: Queries): Promise<Head> {
  const [head] = await runOften(transaction, 'lock head', [], () =>
    transaction
      .updateTable('warehouse')
      .set(({ ref }) => ({ seq: ref('seq') }))
      .returningAll(),
  );
  return head as Head;
}

async function moveHead(transaction: Queries, seq: number): Promise<void> {
  await runOften(transaction, 'move head', [seq], () => transaction.updateTable('warehouse').set({ seq }));
}

/**
 * Commits what `work` stored when it returns, and rolls all of it back if it throws.
 * Locking one row first keeps PostgreSQL from losing updates, and makes sequences visible in order.
 */
export function write<T>(warehouse: Warehouse, work: (writing: Writing) => Promise<T>): Promise<T> {
  // Waiting here, and not on the lock, leaves the pool's connections to readers.
  const done = warehouse.writes.then(() =>
    warehouse.queries.transaction().execute(async (transaction) => {
      const head = await lockHead(transaction);
      const began = head.seq;
      const result = await work({ warehouse, transaction, head });
      if (head.seq !== began) await moveHead(transaction, head.seq);
      return result;
    }),
  );
  warehouse.writes = done.catch(() => {});
  return done;
}

export async function store({ transaction, head }: Writing, changes: StoredChange[], lastSeq: number): Promise<void> {
  await writeChanges(transaction, changes, lastSeq);
  await revokeTokensOfReturningUsers(transaction, changes);
  head.seq = lastSeq;
}

function sourceOf(transaction: Queries): BatchSource {
  return {
    answers: (ids) => readAnswers(transaction, ids),
    rows: (table, ids) => readRecords(transaction, table as RecordTable, ids),
    indexed: (index, keys) => readIndexed(transaction, index, keys),
  };
}

/** Runs entries through the rules and stores the outcome, which a later call in the same write then sees. */
export async function settle(writing: Writing, pushes: Push[]): Promise<Batch> {
  const { warehouse, transaction, head } = writing;
  const now = new Date(warehouse.now()).toISOString();
  const batch = await settleBatch(sourceOf(transaction), pushes, { lastSeq: head.seq, now });
  await store(writing, batch.changes, batch.lastSeq);
  await insertRows(transaction, 'answers', batch.newAnswers);
  return batch;
}
