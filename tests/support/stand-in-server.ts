import { randomUUID } from 'node:crypto';
import type { Incoming, Outgoing } from '@/lib/sync/platform';
import { settleBatch, type StoredAnswer } from '@/lib/warehouse/batch';
import { foundingRecords } from '@/lib/warehouse/founding';
import { MemoryRecords } from '@/lib/warehouse/memory-records';
import { readCursor, WAREHOUSE_HEADER, writeCursor } from '@/lib/warehouse/protocol';
import { TABLES, type Table, type User } from '@/lib/warehouse/records';
import { withNoteFile } from '@/lib/warehouse/rules/note-file';
import { shownTo } from '@/lib/warehouse/visibility';
import { SeededWarehouse } from './seeded-warehouse';

export const STAND_IN_URL = 'http://stand-in.test';
export const STAND_IN_CODE = '12345678';

interface Fault {
  /** Only requests whose path starts with this. */
  path?: string;
  status?: number;
  /** The request is held this many milliseconds, or until the promise settles. */
  delay?: number | Promise<unknown>;
  /** The server does the work, and its answer is lost. */
  loseAnswer?: boolean;
  times?: number;
}

class Answered {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {}
}

const refused = (status: number, error: string, message = error) => new Answered(status, { error, message });

/** An in-memory server on the real rules. It keeps a log, enforces first-wins, and can be told to fail or delay. */
export class StandInServer {
  readonly records = new MemoryRecords();
  readonly files = new Map<string, Uint8Array>();
  readonly log: { method: string; path: string; body: unknown }[] = [];
  readonly admin = { id: randomUUID(), email: 'admin@example.com' };
  readonly identity = { warehouseId: randomUUID(), epoch: 'first' };
  /** The admin's own device, for seeding and for acting as a rival: `office.product(...)`, then `await office.push()`. */
  readonly office = new SeededWarehouse(this.admin, (method, path, body) => this.call(method, path, body));
  /** Further routes, as 'POST /import/products'. */
  readonly routes = new Map<string, (body: unknown, query: URLSearchParams) => unknown>();
  private seq = 1;
  private reachable = true;
  private faults: Fault[] = [];
  private readonly answers = new Map<string, StoredAnswer>();
  private readonly deleted: { table: Table; id: string; seq: number }[] = [];
  private readonly tokens = new Map<string, string>();
  private readonly waiting = new Set<() => void>();
  private writes: Promise<unknown> = Promise.resolve();

  constructor() {
    this.records.apply(foundingRecords({ ...this.admin, createdAt: new Date().toISOString() }));
  }

  fail(fault: Fault) {
    this.faults.push({ times: 1, ...fault });
    this.wake();
  }

  mend() {
    this.faults = [];
  }

  setReachable(reachable: boolean) {
    this.reachable = reachable;
    this.wake();
  }

  /** Stands in for `fetch`. */
  readonly send = async (url: string, { method, headers, body, signal }: Outgoing): Promise<Incoming> => {
    const { pathname: path, searchParams: query } = new URL(url);
    if (!this.reachable) throw new TypeError('Network request failed');
    const sent: unknown =
      typeof body === 'string' && headers['content-type'] === 'application/json' ? JSON.parse(body) : body;
    this.log.push({ method, path, body: sent });
    if (Number(query.get('wait')) > 0 && readCursor(query.get('since') ?? '')?.seq === this.seq)
      await this.news(signal);
    const fault = this.faults.find((one) => one.times! > 0 && path.startsWith(one.path ?? ''));
    if (fault) fault.times! -= 1;
    const delay = fault?.delay;
    if (delay) await (typeof delay === 'number' ? new Promise((resolve) => setTimeout(resolve, delay)) : delay);
    if (!this.reachable) throw new TypeError('Network request failed');

    const userId = this.tokens.get(headers.authorization?.replace('Bearer ', '') ?? '');
    const result = fault?.status
      ? refused(fault.status, fault.status === 403 ? 'inactive' : 'fault', `The server answered ${fault.status}.`)
      : await this.route(method, path, query, sent, userId);
    if (fault?.loseAnswer) throw new TypeError('Network request failed');
    const answer = result instanceof Answered ? result : new Answered(200, result);
    return {
      status: answer.status,
      headers: { get: (name) => (name === WAREHOUSE_HEADER ? Object.values(this.identity).join('.') : null) },
      text: async () => JSON.stringify(answer.body),
      arrayBuffer: async () => new Uint8Array(answer.body as Uint8Array).buffer,
    };
  };

  private async call(method: string, url: string, body: unknown) {
    const { pathname, searchParams } = new URL(url, STAND_IN_URL);
    return this.route(method, pathname, searchParams, body, this.admin.id);
  }

  private route(method: string, path: string, query: URLSearchParams, body: unknown, userId?: string) {
    if (path === '/health') return { status: 'ok' };
    if (path === '/auth/request' || path === '/auth/verify')
      return this.signIn(path, body as { email: string; code?: string });
    const user = this.records.get('users', userId ?? '');
    if (!user) return refused(401, 'unauthorized');
    if (!user.active) return refused(403, 'inactive');
    if (path === '/auth/sign-out') return {};
    if (path === '/sync/push') return (this.writes = this.writes.then(() => this.push(user, body as object[])));
    if (path === '/sync/pull') return this.pull(user, query);
    if (method === 'PUT')
      return this.storeNote(path.split('/').pop()!, Number(query.get('revision') ?? 1), body as Uint8Array);
    if (path.startsWith('/files/')) return this.files.get(path.slice('/files/'.length)) ?? refused(404, 'not_found');
    return this.routes.get(`${method} ${path}`)?.(body, query) ?? refused(404, 'not_found');
  }

  private signIn(path: string, { email, code }: { email: string; code?: string }) {
    const user = this.records.find('userByEmail', email.trim().toLowerCase()).find(({ active }) => active);
    if (path === '/auth/request') return user ? { sentTo: 'mail' } : refused(403, 'not_provisioned');
    if (!user || code !== STAND_IN_CODE) return refused(401, 'wrong_code', 'That code is wrong or has expired.');
    const token = randomUUID();
    this.tokens.set(token, user.id);
    return { token, user };
  }

  private async push(sender: User, entries: object[]) {
    const { records } = this;
    const batch = await settleBatch(
      {
        answers: async (ids) => ids.flatMap((id) => this.answers.get(id) ?? []),
        rows: async (table, ids) => ids.flatMap((id) => records.get(table, id) ?? []),
        indexed: async (index, keys) => keys.flatMap((key) => records.find(index, key)),
      },
      [{ senderId: sender.id, entries }],
      { lastSeq: this.seq, now: new Date().toISOString() },
    );
    records.apply(batch.changes);
    for (const { table, id, row } of batch.changes) if (!row) this.deleted.push({ table, id, seq: batch.lastSeq });
    for (const answer of batch.newAnswers) this.answers.set(answer.id, answer);
    this.seq = batch.lastSeq;
    this.wake();
    return batch.answers;
  }

  private pull(viewer: User, query: URLSearchParams) {
    const since = readCursor(query.get('since') ?? '')?.seq;
    const isNew = ({ seq }: { seq: number }) => seq > (since ?? 0);
    const rowsOf = (table: Table) =>
      this.records
        .all(table)
        .filter(isNew)
        .flatMap((row) => shownTo(viewer, table, row) ?? []);
    const answers = Array.from(this.answers.values()).filter(isNew);
    return {
      changes: Object.fromEntries(TABLES.map((table) => [table, rowsOf(table)])),
      deleted: this.deleted.filter(isNew).map(({ table, id }) => ({ table, id })),
      answered: answers.filter(({ deviceId }) => deviceId && deviceId === query.get('deviceId')).map(({ id }) => id),
      floor: since === undefined ? 0 : undefined,
      role: viewer.role,
      cursor: writeCursor({ ...this.identity, seq: this.seq }),
      more: false,
    };
  }

  private storeNote(dispatchId: string, revision: number, bytes: Uint8Array) {
    const dispatch = this.records.get('dispatches', dispatchId);
    if (!dispatch?.revisions.some((one) => one.revision === revision)) return refused(404, 'not_found');
    const noteFileKey = `${dispatch.note.number}-${revision}.pdf`;
    if (!this.files.has(noteFileKey)) {
      this.files.set(noteFileKey, bytes);
      this.records.set('dispatches', dispatchId, withNoteFile(dispatch, revision, noteFileKey, ++this.seq));
      this.wake();
    }
    return { noteFileKey };
  }

  /** Keeps no timer. The wait ends with a change, a fault, or the device giving up. */
  private news(signal: AbortSignal) {
    return new Promise<void>((resolve, reject) => {
      this.waiting.add(resolve);
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  }

  private wake() {
    this.waiting.forEach((resolve) => resolve());
    this.waiting.clear();
  }
}
