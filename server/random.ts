import { randomBytes } from 'node:crypto';

const POOL_BYTES = 4096;

let pool: Uint8Array = new Uint8Array();
let used = 0;

/** A draw costs about the same whatever its size, and an import makes several for each row. */
export function pooledRandomBytes(count: number): Uint8Array {
  if (used + count > pool.length) [pool, used] = [randomBytes(Math.max(count, POOL_BYTES)), 0];
  return pool.subarray(used, (used += count));
}
