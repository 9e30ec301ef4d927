import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { MemoryRecords } from '@/lib/warehouse/memory-records';
import type { Answer, PullPage } from '@/lib/warehouse/protocol';
import { TABLES } from '@/lib/warehouse/records';
import { startServer, type clientOf, type ServerOptions } from './server';
import { scratchPostgres, TEST_DATABASE_URL } from './server-database';
import { TestWarehouse } from './warehouse';

export const DATABASES = TEST_DATABASE_URL ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

export const PDF = Buffer.from('%PDF-1.7\n\xff\x00 a note\n%%EOF', 'latin1');

/** A folder that is removed after the test. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'warehouse-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** The settings of an empty database that is removed after the test. */
export async function scratchDatabase(kind: string): Promise<Record<string, string>> {
  const DATA_DIR = scratchFolder();
  if (kind === 'SQLite') return { DATA_DIR };
  const { url, drop } = await scratchPostgres();
  onTestFinished(drop);
  return { DATA_DIR, DATABASE_URL: url };
}

/** A server that stops after the test. */
export async function serverOn(database: Record<string, string>, options: ServerOptions = {}) {
  const server = await startServer({ webDir: '/nowhere', ...options, env: { ...database, ...options.env } });
  onTestFinished(server.stop);
  return server;
}

export type Client = ReturnType<typeof clientOf>;

/** What a device would hold after these pages. */
export function recordsOf(pages: PullPage[]) {
  const records = new MemoryRecords();
  for (const { changes, deleted } of pages) {
    for (const table of TABLES) for (const row of changes[table]) records.set(table, row.id, row);
    for (const { table, id } of deleted) records.set(table, id, null);
  }
  return records;
}

/** The records in a form that `toEqual` can compare. */
export function listed(records: MemoryRecords) {
  const byId = (a: { id: string }, b: { id: string }) => a.id.localeCompare(b.id);
  return Object.fromEntries(TABLES.map((table) => [table, records.all(table).sort(byId)]));
}

/** One signed-in user's calls. */
export function callsOf(server: Client, token: string) {
  const pull = (query: Record<string, string | number> = {}): Promise<PullPage> =>
    server.ok('GET', `/sync/pull?${new URLSearchParams(query as Record<string, string>)}`, { token });

  async function pages(query: Record<string, string | number> = {}) {
    const all = [await pull(query)];
    while (all.at(-1)!.more) all.push(await pull({ ...query, since: all.at(-1)!.cursor }));
    return all;
  }

  return {
    token,
    pull,
    pages,
    cursor: async () => (await pages()).at(-1)!.cursor,
    records: async () => recordsOf(await pages()),
    get: (path: string) => server.ok('GET', path, { token }),
    call: (method: string, path: string, body?: unknown) => server.call(method, path, { token, body }),
    push: (body: object[]): Promise<Answer[]> => server.ok('POST', '/sync/push', { token, body }),
  };
}

/** Signs the admin in, with a device (`office`) to do things on. `send` pushes them, and they must all apply. */
export async function moveIn(server: Client) {
  const { token, user } = await server.signIn('admin@example.com');
  const admin = { ...callsOf(server, token), user };
  const office = new TestWarehouse(user);

  async function send() {
    const rejected = (await admin.push(office.takeEntries())).find(({ status }) => status === 'rejected');
    if (rejected) throw new Error(`The server rejected ${JSON.stringify(rejected)}`);
  }

  async function hire(email = 'picker1@example.com', role: 'staff' | 'admin' = 'staff') {
    office.user(email, { role });
    await send();
    const { token, user } = await server.signIn(email);
    return { ...callsOf(server, token), user };
  }

  return { admin, office, send, hire };
}

export async function openSite(kind: string, options?: ServerOptions) {
  const database = await scratchDatabase(kind);
  const server = await serverOn(database, options);
  return { database, server, ...(await moveIn(server)) };
}

export function outcomes(answers: Answer[]) {
  return answers.map((answer) => (answer.status === 'applied' ? 'applied' : answer.reason));
}
