import type { QueuedAction } from '@/lib/store/queued-action';
import type { Store } from '@/lib/store/store';
import { bodyOf, type Entry } from '@/lib/warehouse/entries';
import type { Answer } from '@/lib/warehouse/protocol';
import type { RefusalCode } from '@/lib/warehouse/refusal';
import { foreignAnswer, ServerError, type ServerLink } from './server-link';

/** In characters of JSON: about 1,000 scans, and under the 1 MB that proxies often allow. */
const LARGEST_BATCH = 500_000;

/** Sends the outbox in order, whole actions only. */
export class Pusher {
  private batchLength = LARGEST_BATCH;

  constructor(
    private readonly store: Store,
    private readonly link: ServerLink,
    private readonly warehouse: string,
  ) {}

  /**
   * False if there was nothing to send. Other people's work waits until a pull has confirmed the user's role:
   * from one who is no longer an admin, the server refuses the whole push.
   */
  async push(isRoleConfirmed: boolean): Promise<boolean> {
    const { outbox, profile } = this.store;
    const { actions, body } = this.nextBatch(
      outbox.filter(({ userId }) => isRoleConfirmed || userId === profile.user?.id),
    );
    if (actions.length === 0) return false;
    let answers: Answer[];
    try {
      answers = await this.link.json('POST', '/sync/push', { body, contentType: 'application/json' });
    } catch (error) {
      if (error instanceof ServerError && error.suggestsSmaller) this.batchLength = body.length / 2;
      throw error;
    }
    this.batchLength = Math.min(this.batchLength * 1.25, LARGEST_BATCH);

    const ids = actions.flatMap(({ entries }) => entries.map((entry) => bodyOf(entry).id));
    if (!Array.isArray(answers) || ids.some((id, at) => answers[at]?.id !== id)) throw foreignAnswer();
    const verdicts = new Map<QueuedAction, 'applied' | RefusalCode>();
    let first = 0;
    for (const action of actions) {
      const answer = answers[first];
      first += action.entries.length;
      verdicts.set(action, answer?.status === 'rejected' ? answer.reason : 'applied');
    }
    this.store.acknowledge(verdicts, this.warehouse);
    return true;
  }

  private nextBatch(waiting: QueuedAction[]): { actions: QueuedAction[]; body: string } {
    const texts: string[] = [];
    let length = 0;
    for (const action of waiting) {
      const text = JSON.stringify(this.asSent(action)).slice(1, -1);
      length += text.length;
      if (texts.length > 0 && length > this.batchLength) break;
      texts.push(text);
    }
    return { actions: waiting.slice(0, texts.length), body: `[${texts.join()}]` };
  }

  private asSent({ entries, userId, answer }: QueuedAction): Entry[] {
    const onBehalf = userId !== this.store.profile.user?.id || undefined;
    return onBehalf || answer
      ? entries.map((entry) => ({ ...entry, onBehalf, answeredBefore: answer?.verdict }))
      : entries;
  }
}
