import type { z } from 'zod';
import { writeCursor, type PullPage, type pullQuerySchema } from '@/lib/warehouse/protocol';
import { TABLES, type Row, type Table, type User } from '@/lib/warehouse/records';
import { isRestricted, shownTo } from '@/lib/warehouse/visibility';
import { currentUser, type Caller } from '@/server/accounts/tokens';
import type { Warehouse } from '@/server/warehouse';
import type { ChangeWatch } from './change-watch';
import { checkedCursor } from './identity';
import { nextPage, type Page } from './page';

type PullQuery = z.output<typeof pullQuerySchema>;

const OPENINGS = TABLES.map((table, at) => ({
  table,
  opening: Buffer.from(`${at ? '],' : '{"changes":{'}"${table}":[`),
}));

function listFor(viewer: User, table: Table, list: Buffer[] = []): Buffer[] {
  if (list.length === 0 || !isRestricted(viewer, table)) return list;
  const rows = JSON.parse(`[${list.join('')}]`) as Row[];
  return [Buffer.from(JSON.stringify(rows.flatMap((row) => shownTo(viewer, table, row) ?? [])).slice(1, -1))];
}

function pageJson({ lists, deleted, answered, floor, cursor, more }: Page, viewer: User, deviceId?: string): Buffer {
  const pieces: Buffer[] = [];
  for (const { table, opening } of OPENINGS) pieces.push(opening, ...listFor(viewer, table, lists[table]));
  const rest: Omit<PullPage, 'changes'> = {
    deleted,
    answered: answered.filter((answer) => answer.deviceId === deviceId).map(({ id }) => id),
    floor,
    role: viewer.role,
    cursor: writeCursor(cursor),
    more,
  };
  return Buffer.concat([...pieces, Buffer.from(`]},${JSON.stringify(rest).slice(1)}`)]);
}

interface Pulled {
  /** A `PullPage`. The stored records are passed on without being parsed. */
  json: Buffer;
  /** Its cursor, if more follows. */
  next: string | null;
}

export async function pull(
  warehouse: Warehouse,
  { user, head }: Caller,
  { since, wait, deviceId, limit = Infinity }: PullQuery,
  watch: ChangeWatch,
): Promise<Pulled> {
  const cursor = since ? checkedCursor(head, since) : undefined;
  const waits = wait && cursor && cursor.floor === undefined;
  const headSeq = waits ? Math.max(head.seq, await watch.past(cursor.seq, wait)) : head.seq;
  const page = await nextPage(
    warehouse,
    { since: cursor, deviceId, rows: Math.min(limit, warehouse.pageRows) },
    headSeq,
  );
  // The caller may have been disabled or demoted while waiting.
  const viewer = page.lists.users || page.more ? await currentUser(warehouse.queries, user.id) : user;
  return { json: pageJson(page, viewer, deviceId), next: page.more ? writeCursor(page.cursor) : null };
}
