import { z } from 'zod';
import { MOVEMENT_TYPES } from './entries';
import { id, time } from './fields';
import type { Movement, Role, RowsByTable, Table, Tables, User } from './records';
import type { RefusalCode } from './refusal';

/** `epoch` is drawn anew at each restore. */
export interface Cursor {
  warehouseId: string;
  epoch: string;
  seq: number;
  /** Set on the pages of a first pull, which leaves out history at or below it. */
  floor?: number;
}

export function writeCursor({ warehouseId, epoch, seq, floor }: Cursor): string {
  return [warehouseId, epoch, seq, ...(floor === undefined ? [] : [floor])].join('.');
}

export function readCursor(text: string): Cursor | null {
  const [, warehouseId, epoch, seq, floor] =
    /^([\w-]{1,40})\.([\w-]{1,40})\.(\d{1,15})(?:\.(\d{1,15}))?$/.exec(text) ?? [];
  if (!warehouseId || !epoch) return null;
  return { warehouseId, epoch, seq: Number(seq), ...(floor !== undefined && { floor: Number(floor) }) };
}

/**
 * Holds `warehouseId.epoch`. The server puts it on every answer, a 401 too. A device puts it on a push, which is
 * refused with 409 `other_warehouse` or `restored` if it differs. A pull's cursor is checked the same way.
 */
export const WAREHOUSE_HEADER = 'warehouse-epoch';

/** On a page of a pull that is not the last, its `cursor`: a device can ask for the next page while it reads this one. */
export const NEXT_PAGE_HEADER = 'next-cursor';

export interface ApiError {
  error: string;
  message: string;
}

export interface SignedIn {
  token: string;
  user: User;
}

/** `id` is null only for an entry so malformed that it has none. */
export type Answer =
  { id: string; status: 'applied' } | { id: string | null; status: 'rejected'; reason: RefusalCode; message?: string };

export const pullQuerySchema = z.object({
  since: z.string().max(200).optional(),
  wait: z.coerce.number().min(0).max(10).default(0),
  /** About the most records that a page holds. */
  limit: z.coerce.number().int().min(1).optional(),
  /** Asks for `answered`. */
  deviceId: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .optional(),
});

/** A record appears once, at its last change, so only the pages up to `more: false` together are a whole state. */
export interface PullPage {
  changes: RowsByTable;
  deleted: { table: Table; id: string }[];
  /** The first entry's id of each action of that device that was answered in this span. */
  answered: string[];
  /** On a first pull's pages: history at or below this sequence was left out. 0 if nothing was. */
  floor?: number;
  /** The role that the page was filtered for. A device starts afresh when it changes. */
  role: Role;
  cursor: string;
  more: boolean;
}

/** `from` is included and `to` is not. `binId` matches either bin; `packId` also matches the split that made the pack. */
export const movementFilterSchema = z.object({
  productId: id.optional(),
  binId: id.optional(),
  packId: id.optional(),
  type: z.enum(MOVEMENT_TYPES).optional(),
  from: time.optional(),
  to: time.optional(),
});

export type MovementFilter = z.output<typeof movementFilterSchema>;

/** Newest first. Pass an answer's `next` as `before` for the following page. */
export const pagingSchema = z.object({
  before: z.string().max(100).optional(),
  limit: z.coerce.number().int().min(1).max(5000).default(100),
});

/** GET /movements */
export interface MovementPage {
  movements: Movement[];
  /** The barcode of each pack that they name, by the pack's id. */
  barcodes: Record<string, string>;
  next: string | null;
}

export const ARCHIVE_TABLES = [
  'packs',
  'purchaseOrders',
  'receipts',
  'salesOrders',
  'dispatches',
  'pickSessions',
] as const;
export type ArchiveTable = (typeof ARCHIVE_TABLES)[number];

/** `q` is matched as `searchText` says. `from` and `to` bound a pick session's start. */
export const archiveSearchSchema = z.object({
  q: z.string().max(200).optional(),
  from: time.optional(),
  to: time.optional(),
});

export type ArchiveSearch = z.output<typeof archiveSearchSchema>;

/** GET /archive/{table}: records of every age, also those that devices have dropped. */
export interface ArchivePage<T extends ArchiveTable> {
  rows: Tables[T][];
  next: string | null;
}

/**
 * GET /archive/{table}/{id, pack barcode or note number}: the record with all that its screen shows.
 * A pack brings its parent, receipt and dispatch; an order its lines, receipts or dispatch, and a sales order its packs;
 * a receipt its packs and order; a dispatch its order. An order always comes with its lines and receipts.
 */
export type Family = Partial<RowsByTable>;
