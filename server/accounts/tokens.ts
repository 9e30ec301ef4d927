import { createHash } from 'node:crypto';
import type { User } from '@/lib/warehouse/records';
import { readRecords } from '@/server/database/read-records';
import type { Head, Queries } from '@/server/database/schema';
import { keysIn, runOften } from '@/server/database/statements';
import type { StoredChange } from '@/server/database/write-records';
import { RequestError } from '@/server/errors';
import { gathering } from '@/server/gathering';
import type { Warehouse } from '@/server/warehouse';
import type { Writing } from '@/server/writing';

const TOKENS_A_READ = 500;

/** Who sent a request, and where the warehouse stood when it arrived. */
export interface Caller {
  user: User;
  head: Head;
  tokenHash: string;
}

export function hashOf(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export function requireActive(user: User | undefined): User {
  if (!user?.active) throw new RequestError(403, 'inactive', 'This account is disabled. Contact your administrator.');
  return user;
}

export function requireAdmin(user: User): User {
  if (user.role !== 'admin') throw new RequestError(403, 'forbidden', 'Only an administrator can do this.');
  return user;
}

/** The user as they are now. Refuses one who is disabled. */
export async function currentUser(queries: Queries, userId: string): Promise<User> {
  return requireActive((await readRecords(queries, 'users', [userId]))[0]);
}

async function readCallers(queries: Queries, tokenHashes: string[]): Promise<(Caller | undefined)[]> {
  const hashes = keysIn(queries, tokenHashes);
  const rows = await runOften(queries, 'callers', [hashes.parameter], () =>
    queries
      .selectFrom(['tokens', 'users', 'warehouse'])
      .select(['tokens.id as tokenHash', 'users.json'])
      .selectAll('warehouse')
      .where(hashes.include('tokens.id'))
      .whereRef('users.id', '=', 'tokens.userId'),
  );
  const callers = new Map<string, Caller>();
  for (const { tokenHash, json, ...head } of rows) {
    callers.set(tokenHash, { user: JSON.parse(json as string) as User, head, tokenHash });
  }
  return tokenHashes.map((tokenHash) => callers.get(tokenHash));
}

/** Nothing is cached, so a sign-out or a disabled account holds at once, in every process. */
export function authenticator({ queries }: Warehouse): (token: string | undefined) => Promise<Caller> {
  const read = gathering({ run: (hashes: string[]) => readCallers(queries, hashes), full: TOKENS_A_READ });
  return async (token) => {
    const caller = await read(hashOf(token ?? ''));
    if (!caller) throw new RequestError(401, 'unauthorized', 'Sign in to continue.');
    requireActive(caller.user);
    return caller;
  };
}

export async function issueToken({ warehouse, transaction }: Writing, user: User): Promise<string> {
  const token = Buffer.from(warehouse.randomBytes(32)).toString('base64url');
  const createdAt = new Date(warehouse.now()).toISOString();
  await transaction
    .insertInto('tokens')
    .values({ id: hashOf(token), userId: user.id, createdAt })
    .execute();
  return token;
}

export async function revokeToken({ queries }: Warehouse, { tokenHash }: Caller): Promise<void> {
  await queries.deleteFrom('tokens').where('id', '=', tokenHash).execute();
}

/** A disabled user's tokens stay, to be told "inactive". Enabling the user must not bring a lost phone back. */
export async function revokeTokensOfReturningUsers(transaction: Queries, changes: StoredChange[]): Promise<void> {
  for (const { table, id, row, before } of changes) {
    if (table === 'users' && (before as User | undefined)?.active === false && (row as User | null)?.active) {
      await transaction.deleteFrom('tokens').where('userId', '=', id).execute();
    }
  }
}
