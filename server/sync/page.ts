import type { Cursor } from '@/lib/warehouse/protocol';
import { inSnapshot } from '@/server/database/connect';
import type { Queries } from '@/server/database/schema';
import { readHead, type Warehouse } from '@/server/warehouse';
import { endOfAction, firstPageOf, readSpan, type Span, type SpanRecords } from './span';

/** A page of a pull, before it is fitted to one user and device. */
export interface Page extends SpanRecords {
  answered: { id: string; deviceId: string | null }[];
  /** Set on each page of a first pull. */
  floor: number | undefined;
  cursor: Cursor;
  more: boolean;
}

export interface PageRequest {
  since: Cursor | undefined;
  deviceId: string | undefined;
  rows: number;
}

/** A device cannot be waiting on more answers than this, so a first pull need not list all that it ever got. */
const ANSWERS_IN_FIRST_PULL = 5000;

async function historyFloor(warehouse: Warehouse, snapshot: Queries, headSeq: number): Promise<number> {
  const newestLeftOut = await snapshot
    .selectFrom('movements')
    .select('seq')
    .orderBy('seq', 'desc')
    .limit(1)
    .offset(warehouse.deviceMovements)
    .executeTakeFirst();
  return newestLeftOut ? ((await endOfAction(snapshot, newestLeftOut.seq)) ?? headSeq) : 0;
}

function answersIn(snapshot: Queries, { after, upTo }: Span, onlyFor?: string): Promise<Page['answered']> {
  const answers = snapshot
    .selectFrom('answers')
    .select(['id', 'deviceId'])
    .where('seq', '>', after)
    .where('seq', '<=', upTo);
  if (onlyFor === undefined) return answers.where('deviceId', 'is not', null).orderBy('seq').execute();
  const latest = answers.where('deviceId', '=', onlyFor).orderBy('seq', 'desc').limit(ANSWERS_IN_FIRST_PULL);
  return latest.execute().then((rows) => rows.reverse());
}

function readPage(warehouse: Warehouse, { since, rows, deviceId = '' }: PageRequest): Promise<Page> {
  return inSnapshot(warehouse, async (snapshot) => {
    const head = await readHead(snapshot);
    const after = since?.seq ?? 0;
    const floor = since ? since.floor : await historyFloor(warehouse, snapshot, head.seq);
    const ahead: Span =
      floor !== undefined && after < floor
        ? { after, upTo: floor, liveOnly: true }
        : { after, upTo: head.seq, liveOnly: false };
    const span = await firstPageOf(warehouse, snapshot, ahead, rows);
    const more = span.upTo < head.seq;
    return {
      ...(await readSpan(warehouse, snapshot, span)),
      answered: await answersIn(snapshot, span, floor === undefined ? undefined : deviceId),
      floor,
      cursor: { warehouseId: head.id, epoch: head.epoch, seq: span.upTo, floor: more ? floor : undefined },
      more,
    };
  });
}

const beingRead = new Map<string, Promise<Page>>();

/** The page after `since`, no older than `headSeq`. Devices that ask for the same page together share one read. */
export function nextPage(warehouse: Warehouse, request: PageRequest, headSeq: number): Promise<Page> {
  const { since, rows } = request;
  if (!since || since.floor !== undefined) return readPage(warehouse, request);
  if (since.seq === headSeq) {
    return Promise.resolve({ lists: {}, deleted: [], answered: [], floor: undefined, cursor: since, more: false });
  }
  const key = `${warehouse.identity}.${since.seq}.${headSeq}.${rows}`;
  const page = beingRead.get(key) ?? readPage(warehouse, request).finally(() => beingRead.delete(key));
  beingRead.set(key, page);
  return page;
}
