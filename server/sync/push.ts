import type { Push } from '@/lib/warehouse/batch';
import type { Answer } from '@/lib/warehouse/protocol';
import { readPush } from '@/lib/warehouse/pushed-actions';
import type { User } from '@/lib/warehouse/records';
import { requireActive } from '@/server/accounts/tokens';
import { isBadData } from '@/server/database/connect';
import { RequestError } from '@/server/errors';
import { gathering } from '@/server/gathering';
import type { Warehouse } from '@/server/warehouse';
import { settle, write } from '@/server/writing';
import { checkIdentity } from './identity';

const ENTRIES_A_COMMIT = 1000;

export interface PushRequest {
  senderId: string;
  entries: object[];
  /** The warehouse that the device believes it is speaking to. */
  identity?: string;
  /** Told of each action that had to be rejected through a fault of the server's. */
  onFault?(error: unknown): void;
}

/** A broken constraint or a bug in a rule comes back at every retry. A full disk or a lost connection does not. */
function isLasting(error: unknown): boolean {
  return isBadData(error) || error instanceof TypeError || error instanceof RangeError;
}

function pushOf({ senderId, entries }: PushRequest): Push {
  function admit(sender: User): void {
    requireActive(sender);
    // Left unanswered, the work stays on the device for another admin to send.
    if (sender.role !== 'admin' && entries.some((entry) => 'onBehalf' in entry && entry.onBehalf)) {
      throw new RequestError(403, 'forbidden', "Only an administrator can send another user's work.");
    }
  }
  return { senderId, entries, admit };
}

function commitTogether(warehouse: Warehouse, requests: PushRequest[]): Promise<Answer[][]> {
  return write(warehouse, async (writing) => {
    for (const { identity } of requests) if (identity) checkIdentity(writing.head, identity);
    const { answers } = await settle(writing, requests.map(pushOf));
    return requests.map(({ entries }) => answers.splice(0, entries.length));
  });
}

/**
 * Pushes that wait at the same time share one load, one write and one commit. If a push fails by itself in a way that
 * would last, it is halved until the action at fault stands alone. That one is rejected, so it waits in Needs attention
 * and the rest of the queue goes through.
 */
export function pushesTo(warehouse: Warehouse): (request: PushRequest) => Promise<Answer[]> {
  const commit = gathering<PushRequest, Answer[]>({
    run: (requests) => commitTogether(warehouse, requests),
    full: ENTRIES_A_COMMIT,
    ready: () => warehouse.writes,
  });

  return async function push(request): Promise<Answer[]> {
    const { entries } = request;
    try {
      return await commit(request, entries.length);
    } catch (error) {
      if (!isLasting(error)) throw error;
      const actions = readPush(entries);
      if (actions.length <= 1) {
        request.onFault?.(error);
        const unsaved = entries.map((entry) => ({ ...entry, answeredBefore: 'not_saved' }));
        return commit({ ...request, entries: unsaved }, entries.length);
      }
      const middle = actions.slice(0, actions.length >> 1).reduce((count, { ids }) => count + ids.length, 0);
      const first = await push({ ...request, entries: entries.slice(0, middle) });
      return [...first, ...(await push({ ...request, entries: entries.slice(middle) }))];
    }
  };
}
