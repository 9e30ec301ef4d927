import { crc32 } from 'node:zlib';
import type { Movement } from '@/lib/warehouse/records';
import type { MovementRow } from '@/server/database/schema';

/*
 * A plain index on a Movement's pack, product or bin puts every new Movement on a different page, so that writes slow
 * down as the ledger grows. These indexes are led by a bucket of the sequence and hold short hashes: all new entries
 * land on the same few pages. A search makes one look-up a bucket, and checks what it finds against the Movement.
 * Both the bucket's size and the hash are part of the database's format.
 */

export function bucketOf(seq: number): number {
  return Math.floor(seq / 16_384);
}

export function keyOf(text: string): number {
  return crc32(text) | 0;
}

export function movementRow(movement: Movement): MovementRow {
  const { seq, type, packId, productId, fromBinId, toBinId, refId, at } = movement;
  return {
    seq,
    bucket: bucketOf(seq),
    pack: keyOf(packId),
    child: type === 'split' && refId ? keyOf(refId) : null,
    product: keyOf(productId),
    fromBin: fromBinId ? keyOf(fromBinId) : null,
    toBin: toBinId ? keyOf(toBinId) : null,
    type: keyOf(type),
    at: Date.parse(at),
    json: JSON.stringify(movement),
  };
}
