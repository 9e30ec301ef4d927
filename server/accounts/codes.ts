import type { SignedIn } from '@/lib/warehouse/protocol';
import type { User } from '@/lib/warehouse/records';
import { counted } from '@/lib/warehouse/wording';
import { readIndexed } from '@/server/database/read-records';
import type { Allowance, CodeSource } from '@/server/database/schema';
import { RequestError } from '@/server/errors';
import type { Warehouse } from '@/server/warehouse';
import { write, type Writing } from '@/server/writing';
import { hashOf, issueToken } from './tokens';

const MINUTE = 60_000;
const CODE_DIGITS = 8;
export const CODE_MINUTES = 10;
const TRIES_A_CODE = 5;

/** For one account, whoever asks and from wherever. A new code gives no more tries once these are spent. */
const AN_HOUR = { asked: 10, missed: 20 };

export interface IssuedCode {
  code: string;
  expiresAt: string;
}

/** Bound to the address, so that a code dies when an admin corrects the e-mail that it went to. */
function codeHash(user: User, code: string): string {
  return hashOf(`${user.id} ${user.email} ${code}`);
}

async function activeUser({ transaction }: Writing, email: string): Promise<User | undefined> {
  return (await readIndexed(transaction, 'userByEmail', [email])).find((user) => user.active);
}

async function allowanceOf({ warehouse, transaction }: Writing, { id: userId }: User): Promise<Allowance> {
  const spent = await transaction.selectFrom('allowances').selectAll().where('userId', '=', userId).executeTakeFirst();
  const now = warehouse.now();
  return spent && spent.endsAt > now ? spent : { userId, endsAt: now + 60 * MINUTE, asked: 0, missed: 0 };
}

async function spend({ transaction }: Writing, allowance: Allowance, what: keyof typeof AN_HOUR): Promise<void> {
  const spent = { ...allowance, [what]: allowance[what] + 1 };
  await transaction
    .insertInto('allowances')
    .values(spent)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(spent))
    .execute();
}

function tooMany({ now }: Warehouse, { endsAt }: Allowance): RequestError {
  const wait = counted(Math.ceil((endsAt - now()) / MINUTE), 'minute');
  const message = `Too many sign-in attempts. Try again in ${wait}, or ask an administrator for a code.`;
  return new RequestError(429, 'too_many_requests', message);
}

async function drawCode({ warehouse, transaction }: Writing, user: User, source: CodeSource): Promise<IssuedCode> {
  const drawn = Buffer.from(warehouse.randomBytes(8)).readBigUInt64BE() % 10n ** BigInt(CODE_DIGITS);
  const code = String(drawn).padStart(CODE_DIGITS, '0');
  const stored = { hash: codeHash(user, code), expiresAt: warehouse.now() + CODE_MINUTES * MINUTE, tries: 0 };
  await transaction
    .insertInto('codes')
    .values({ userId: user.id, source, ...stored })
    .onConflict((conflict) => conflict.columns(['userId', 'source']).doUpdateSet(stored))
    .execute();
  return { code, expiresAt: new Date(stored.expiresAt).toISOString() };
}

/** A new code for the user to be sent, in place of the last one that they asked for. */
export function requestCode(warehouse: Warehouse, email: string): Promise<IssuedCode> {
  return write(warehouse, async (writing) => {
    const user = await activeUser(writing, email);
    if (!user) throw new RequestError(403, 'not_provisioned', 'Account not provisioned – contact your administrator');
    const allowance = await allowanceOf(writing, user);
    if (allowance.asked >= AN_HOUR.asked || allowance.missed >= AN_HOUR.missed) throw tooMany(warehouse, allowance);
    await spend(writing, allowance, 'asked');
    return drawCode(writing, user, 'asked');
  });
}

/** A code for an admin to hand to a colleague. It also lets in someone whose tries are spent. */
export async function issueCode(writing: Writing, user: User): Promise<IssuedCode> {
  await writing.transaction.deleteFrom('allowances').where('userId', '=', user.id).execute();
  return drawCode(writing, user, 'issued');
}

async function tryCode(writing: Writing, email: string, code: string): Promise<SignedIn | null> {
  const { warehouse, transaction } = writing;
  const user = await activeUser(writing, email);
  if (!user) return null;
  const codes = await transaction
    .selectFrom('codes')
    .select('hash')
    .where('userId', '=', user.id)
    .where('expiresAt', '>', warehouse.now())
    .where('tries', '<', TRIES_A_CODE)
    .execute();
  if (codes.length === 0) return null;
  const allowance = await allowanceOf(writing, user);
  if (allowance.missed >= AN_HOUR.missed) throw tooMany(warehouse, allowance);

  if (!codes.some(({ hash }) => hash === codeHash(user, code))) {
    await spend(writing, allowance, 'missed');
    await transaction
      .updateTable('codes')
      .set((row) => ({ tries: row('tries', '+', 1) }))
      .where('userId', '=', user.id)
      .execute();
    return null;
  }
  await transaction.deleteFrom('codes').where('userId', '=', user.id).execute();
  await transaction.deleteFrom('allowances').where('userId', '=', user.id).execute();
  return { token: await issueToken(writing, user), user };
}

export async function verifyCode(warehouse: Warehouse, email: string, code: string): Promise<SignedIn> {
  // Refused only after the commit, or the wrong try would be rolled back and never counted.
  const signedIn = await write(warehouse, (writing) => tryCode(writing, email, code.replace(/[\s-]/g, '')));
  if (!signedIn) throw new RequestError(401, 'wrong_code', 'That code is wrong or has expired. Ask for a new one.');
  return signedIn;
}
