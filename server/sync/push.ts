import type { Answer } from '@/lib/warehouse/protocol';
import { readPush } from '@/lib/warehouse/pushed-actions';
import { currentUser, type Caller } from '@/server/accounts/tokens';
import { isBadData } from '@/server/database/connect';
import { RequestError } from '@/server/errors';
import type { Warehouse } from '@/server/warehouse';
import { writeTogether } from '@/server/write-together';
import { settle } from '@/server/writing';
import { checkIdentity } from './identity';

export interface PushOptions {
  /** The warehouse that the device believes it is speaking to. */
  identity?: string;
  /** Told of each action that had to be rejected through a fault of the server's. */
  onFault?(error: unknown): void;
}

/** A broken constraint or a bug in a rule comes back at every retry. A full disk or a lost connection does not. */
function isLasting(error: unknown): boolean {
  return isBadData(error) || error instanceof TypeError || error instanceof RangeError;
}

/**
 * A push is one transaction. If that fails in a way that would last, it is halved until the action at fault stands
 * alone. That one is rejected, so it waits in Needs attention and the rest of the queue goes through.
 */
export async function push(
  warehouse: Warehouse,
  caller: Caller,
  entries: object[],
  options: PushOptions = {},
): Promise<Answer[]> {
  const commit = (batch: object[]): Promise<Answer[]> =>
    writeTogether(warehouse, batch.length, async (writing) => {
      if (options.identity) checkIdentity(writing.head, options.identity);
      const sender = await currentUser(writing.transaction, caller.user.id);
      // Left unanswered, the work stays on the device for another admin to send.
      if (sender.role !== 'admin' && entries.some((entry) => 'onBehalf' in entry && entry.onBehalf)) {
        throw new RequestError(403, 'forbidden', "Only an administrator can send another user's work.");
      }
      return (await settle(writing, sender, batch)).answers;
    });

  try {
    return await commit(entries);
  } catch (error) {
    if (!isLasting(error)) throw error;
    const actions = readPush(entries);
    if (actions.length <= 1) {
      options.onFault?.(error);
      return commit(entries.map((entry) => ({ ...entry, answeredBefore: 'not_saved' })));
    }
    const middle = actions.slice(0, actions.length >> 1).reduce((count, { ids }) => count + ids.length, 0);
    const first = await push(warehouse, caller, entries.slice(0, middle), options);
    return [...first, ...(await push(warehouse, caller, entries.slice(middle), options))];
  }
}
