import { sizesOf, type StorePlatform } from './platform';
import { isAcknowledged, type QueuedAction } from './queued-action';
import { KEPT_FOR, SentActions } from './sent-actions';

const PREFIX = 'action/';

export function journalEntry(action: QueuedAction): [key: string, value: string] {
  return [PREFIX + action.number, JSON.stringify(action)];
}

/** This device's actions. Each has a key of its own, so it is stored whole or not at all. */
export class Journal {
  /** In the order they were done. */
  actions: QueuedAction[] = [];
  readonly sent: SentActions;

  constructor(private readonly platform: StorePlatform) {
    this.sent = new SentActions(platform);
  }

  get lastNumber(): number {
    return Math.max(this.actions.at(-1)?.number ?? 0, this.sent.lastNumber);
  }

  async load(keys: string[]): Promise<void> {
    this.sent.load(keys);
    const texts = await this.platform.storage.get(keys.filter((key) => key.startsWith(PREFIX)));
    this.admit(texts.flatMap((text) => (text ? [JSON.parse(text) as QueuedAction] : [])));
  }

  /** After a restore, brings back what was acknowledged before it. What cannot be stored again is sent all the same. */
  reclaim(warehouse: string, write: (pairs: [string, string][]) => Promise<void>): Promise<void> {
    return this.sent.reclaim(warehouse, (actions) =>
      write(this.admit(actions).map(journalEntry)).then(
        () => true,
        () => false,
      ),
    );
  }

  /** Turns all that this warehouse has acknowledged back into unsent work. */
  async voidAnswers(warehouse: string, write: (pairs: [string, string][]) => Promise<void>): Promise<void> {
    const formerEpoch = `${warehouse}-void`;
    await this.reclaim(formerEpoch, write);
    const answered = this.actions.filter((action) => isAcknowledged(action, warehouse));
    for (const action of answered) action.answer &&= { ...action.answer, warehouse: formerEpoch };
    if (answered.length > 0) await write(answered.map(journalEntry)).catch(() => undefined);
  }

  /** Packs away acknowledged actions that the saved records no longer need, and drops those older than seven days. */
  async tidy(settled: QueuedAction[], warehouse: string, makeRoom: () => Promise<boolean>): Promise<void> {
    const limit = this.platform.clock.now() - KEPT_FOR;
    const isExpired = ({ answer }: QueuedAction): boolean => (answer?.at ?? 0) < limit;
    await this.sent.dropOlderThan(limit);
    await this.remove(settled.filter(isExpired));
    let waiting = settled.filter((action) => !isExpired(action));
    while (waiting.length >= sizesOf(this.platform).filedTogether) {
      const filed = await this.sent.file(waiting, warehouse, makeRoom);
      await this.remove(filed);
      waiting = waiting.slice(filed.length);
    }
  }

  /** Leaves only what that warehouse has yet to acknowledge. */
  async dropAcknowledged(warehouse: string | null): Promise<void> {
    await this.sent.dropAll(warehouse);
    await this.remove(this.actions.filter((action) => isAcknowledged(action, warehouse)));
  }

  /** Stores those of the actions that are still in the journal as they now are. */
  async rewrite(changed: Pick<Set<QueuedAction>, 'has'>): Promise<void> {
    const pairs = this.actions.filter((action) => changed.has(action)).map(journalEntry);
    if (pairs.length > 0) await this.platform.storage.set(pairs);
  }

  async remove(actions: QueuedAction[]): Promise<void> {
    if (actions.length === 0) return;
    await this.platform.storage.remove(actions.map(({ number }) => PREFIX + number));
    const removed = new Set(actions);
    this.actions = this.actions.filter((action) => !removed.has(action));
  }

  /** Returns the actions as they are now held: a newer copy in memory wins over the one given. */
  private admit(actions: QueuedAction[]): QueuedAction[] {
    const known = new Map(this.actions.map((action) => [action.number, action]));
    for (const action of actions) if (!known.has(action.number)) known.set(action.number, action);
    this.actions = Array.from(known.values()).sort((one, other) => one.number - other.number);
    return actions.map((action) => known.get(action.number) ?? action);
  }
}
