import type { EditEntry } from '@/lib/warehouse/entries';
import type { Fields } from '@/lib/warehouse/fields';
import type { User } from '@/lib/warehouse/records';
import { readRecords } from '@/server/database/read-records';
import { refusedRequest, RequestError } from '@/server/errors';
import { newId, type Warehouse } from '@/server/warehouse';
import { settle, write, type Writing } from '@/server/writing';
import { issueCode, type IssuedCode } from './codes';
import { currentUser, requireAdmin, type Caller } from './tokens';

async function existingUser({ transaction }: Writing, id: string): Promise<User> {
  const [user] = await readRecords(transaction, 'users', [id]);
  if (!user) throw new RequestError(404, 'not_found', 'There is no such user.');
  return user;
}

/** Through the same rules as an edit from a device. */
export function saveUser(
  warehouse: Warehouse,
  caller: Caller,
  id: string | null,
  fields: Partial<Fields<'users'>>,
): Promise<User> {
  return write(warehouse, async (writing) => {
    const admin = requireAdmin(await currentUser(writing.transaction, caller.user.id));
    const recordId = id ? (await existingUser(writing, id)).id : newId(warehouse);
    const authored = { id: newId(warehouse), userId: admin.id, at: new Date(warehouse.now()).toISOString() };
    const entry: EditEntry = {
      deviceId: 'server',
      edit: { ...authored, kind: id ? 'update' : 'create', table: 'users', recordId, fields },
    };
    const [refusal] = (await settle(writing, [{ senderId: admin.id, entries: [entry] }])).refusals;
    if (refusal) throw refusedRequest(refusal);
    return existingUser(writing, recordId);
  });
}

export function issueCodeFor(warehouse: Warehouse, userId: string): Promise<IssuedCode> {
  return write(warehouse, async (writing) => {
    const user = await existingUser(writing, userId);
    if (!user.active) throw new RequestError(409, 'user_disabled', 'This account is disabled. Enable it first.');
    return issueCode(writing, user);
  });
}
