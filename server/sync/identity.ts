import { readCursor, type Cursor } from '@/lib/warehouse/protocol';
import type { Head } from '@/server/database/schema';
import { RequestError } from '@/server/errors';

function restored(): RequestError {
  return new RequestError(409, 'restored', 'The warehouse was restored from a backup. Send again and pull afresh.');
}

/** Refuses a device that last spoke to another warehouse, or to this one before a restore. */
export function checkIdentity(head: Head, identity: string): void {
  const [id, epoch] = identity.split('.');
  if (id !== head.id) throw new RequestError(409, 'other_warehouse', 'This server holds a different warehouse.');
  if (epoch !== head.epoch) throw restored();
}

export function checkedCursor(head: Head, text: string): Cursor {
  const cursor = readCursor(text);
  if (!cursor) throw new RequestError(400, 'invalid', 'since: Not a cursor that a pull gave.');
  checkIdentity(head, `${cursor.warehouseId}.${cursor.epoch}`);
  // The database was put back to an earlier state by other means than `restore`.
  if (Math.max(cursor.seq, cursor.floor ?? 0) > head.seq) throw restored();
  return cursor;
}
