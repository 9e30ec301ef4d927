import { getRandomValues } from 'expo-crypto';

const POOL_BYTES = 1024;
let pool: Uint8Array = new Uint8Array(0);

/** Secure. Drawn ahead, since a large receipt needs thousands of ids and each draw crosses to native code. */
export function randomBytes(count: number): Uint8Array {
  if (pool.length < count) pool = getRandomValues(new Uint8Array(Math.max(count, POOL_BYTES)));
  const bytes = pool.slice(0, count);
  pool = pool.subarray(count);
  return bytes;
}
