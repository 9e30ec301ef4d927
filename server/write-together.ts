import { setImmediate } from 'node:timers/promises';
import type { Warehouse } from './warehouse';
import { write, type Writing } from './writing';

/** A group takes no more work past this many entries, so that its first is not kept waiting for long. */
const FULL = 1000;

interface Job {
  work(writing: Writing): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

interface Group {
  jobs: Job[];
  entries: number;
}

const gathering = new WeakMap<Warehouse, Group>();

async function commit(warehouse: Warehouse, group: Group): Promise<void> {
  // Requests that have already arrived get their turn to join, and so do those that come during an earlier write.
  await setImmediate();
  await warehouse.writes;
  if (gathering.get(warehouse) === group) gathering.delete(warehouse);

  const { jobs } = group;
  try {
    const results: unknown[] = [];
    await write(warehouse, async (writing) => {
      for (const { work } of jobs) results.push(await work(writing));
    });
    jobs.forEach(({ resolve }, at) => resolve(results[at]));
  } catch (error) {
    if (jobs.length === 1) return jobs[0]?.reject(error);
    for (const { work, resolve, reject } of jobs) write(warehouse, work).then(resolve, reject);
  }
}

/**
 * As `write`, but work that waits at the same time shares one commit, so a slow disk does not limit how many devices
 * can scan. If that commit fails, each runs again by itself: `work` must be safe to repeat.
 */
export function writeTogether<T>(
  warehouse: Warehouse,
  entries: number,
  work: (writing: Writing) => Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    let group = gathering.get(warehouse);
    if (!group || group.entries + entries > FULL) {
      gathering.set(warehouse, (group = { jobs: [], entries: 0 }));
      void commit(warehouse, group);
    }
    group.entries += entries;
    group.jobs.push({ work, resolve, reject });
  });
}
