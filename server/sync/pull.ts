import type { z } from 'zod';
import { writeCursor, type PullPage, type pullQuerySchema } from '@/lib/warehouse/protocol';
import { TABLES, type Row, type Table, type User } from '@/lib/warehouse/records';
import { isRestricted, shownTo } from '@/lib/warehouse/visibility';
import { currentUser, type Caller } from '@/server/accounts/tokens';
import type { Warehouse } from '@/server/warehouse';
import type { ChangeWatch } from './change-watch';
import { checkedCursor } from './identity';
import { nextPage, type Page } from './page';

export type PullQuery = Partial<z.output<typeof pullQuerySchema>>;

function listFor(viewer: User, table: Table, list = ''): string {
  if (!list || !isRestricted(viewer, table)) return `[${list}]`;
  const rows = JSON.parse(`[${list}]`) as Row[];
  return JSON.stringify(rows.flatMap((row) => shownTo(viewer, table, row) ?? []));
}

function pageText({ lists, deleted, answered, floor, cursor, more }: Page, viewer: User, deviceId?: string): string {
  const changes = TABLES.map((table) => `"${table}":${listFor(viewer, table, lists[table])}`);
  const rest: Omit<PullPage, 'changes'> = {
    deleted,
    answered: answered.filter((answer) => answer.deviceId === deviceId).map(({ id }) => id),
    floor,
    role: viewer.role,
    cursor: writeCursor(cursor),
    more,
  };
  return `{"changes":{${changes.join(',')}},${JSON.stringify(rest).slice(1)}`;
}

/** A `PullPage` as JSON text: the stored records are passed on without being parsed. With no `watch` it never waits. */
export async function pull(
  warehouse: Warehouse,
  { user, head }: Caller,
  { since, wait, deviceId, limit = Infinity }: PullQuery,
  watch?: ChangeWatch,
): Promise<string> {
  const cursor = since ? checkedCursor(head, since) : undefined;
  const waits = watch && wait && cursor && cursor.floor === undefined;
  const headSeq = waits ? Math.max(head.seq, await watch.past(cursor.seq, wait)) : head.seq;
  const page = await nextPage(
    warehouse,
    { since: cursor, deviceId, rows: Math.min(limit, warehouse.pageRows) },
    headSeq,
  );
  // The caller may have been disabled or demoted while waiting.
  const viewer = page.lists.users || page.more ? await currentUser(warehouse.queries, user.id) : user;
  return pageText(page, viewer, deviceId);
}
