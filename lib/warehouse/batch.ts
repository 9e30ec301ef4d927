import { runAction, type Booked } from './apply-action';
import { Draft } from './draft';
import { bodyOf, type Entry } from './entries';
import type { Records } from './indexes';
import { LoadedRecords, type RecordSource } from './loaded-records';
import { need } from './lookups';
import { orderConcerned } from './order-concerned';
import type { Answer } from './protocol';
import { readPush, type PushedAction } from './pushed-actions';
import type { Change, Rejection, Row, User } from './records';
import { REFUSAL_TITLES, type Outcome, type Refusal, type RefusalCode } from './refusal';
import type { Terms } from './rules/booking';
import { openRejectionsInOrder } from './rules/settling';

export interface StoredAnswer {
  id: string;
  seq: number;
  /** Null if the entry was applied. */
  reason: RefusalCode | null;
  senderId: string;
  authorId: string;
  /** Set only on an action's first entry. */
  deviceId: string | null;
}

export interface BatchSource extends RecordSource {
  answers(entryIds: string[]): Promise<Pick<StoredAnswer, 'id' | 'reason'>[]>;
}

export interface Push {
  senderId: string;
  entries: readonly object[];
  /** Is shown the sender as the earlier pushes leave them. What it throws ends the whole batch. */
  admit?(sender: User): void;
}

export interface BatchTerms {
  lastSeq: number;
  now: string;
}

export interface Batch {
  /** One for each pushed entry, in order. */
  answers: Answer[];
  /** Likewise: the refusal in words, for an entry that this batch rejected. */
  refusals: (Refusal | null)[];
  newAnswers: StoredAnswer[];
  changes: (Change & { before: Row | undefined })[];
  lastSeq: number;
}

/** One run of the pushes over the records loaded so far. */
class Pass {
  readonly records: Draft;
  readonly answers: Answer[] = [];
  readonly refusals: (Refusal | null)[] = [];
  readonly newAnswers: StoredAnswer[] = [];
  lastSeq: number;

  constructor(
    loaded: Records,
    private readonly answered: Map<string | null, RefusalCode | null>,
    private readonly terms: BatchTerms,
  ) {
    this.records = new Draft(loaded);
    this.lastSeq = terms.lastSeq;
  }

  take({ senderId, admit }: Push, actions: PushedAction[]): void {
    const sender = need(this.records, 'users', senderId);
    admit?.(sender);
    for (const action of actions) this.answer(action, sender);
    if (actions.some(({ entries }) => entries.some((entry) => entry.answeredBefore))) this.rerunRestored();
  }

  private answer(action: PushedAction, sender: User): void {
    const fresh = action.ids.filter((id): id is string => id !== null && !this.answered.has(id));
    const refusal = fresh.length > 0 ? this.decide(action, sender, Array.from(new Set(fresh))) : action.malformed;
    for (const id of action.ids) {
      const reason = id === null ? 'malformed' : (this.answered.get(id) ?? null);
      // A device cannot mend an entry from the code alone, so this one answer says what is wrong.
      const message = reason === 'malformed' && action.malformed ? { message: action.malformed.message } : null;
      this.answers.push(
        id !== null && reason === null
          ? { id, status: 'applied' }
          : { id, status: 'rejected', reason: reason ?? 'malformed', ...message },
      );
      this.refusals.push(refusal);
    }
  }

  /** After a restore, devices resend in any order. What had been applied goes through once its footing is back. */
  private rerunRestored(): void {
    for (let progress = true; progress;) {
      progress = false;
      for (const { id, wasApplied } of openRejectionsInOrder(this.records)) {
        const rejection = this.records.get('rejections', id);
        if (!wasApplied || !rejection || rejection.settled || !this.run(rejection.entries, { rerun: 'tryAgain' }).ok)
          continue;
        const settled = { how: 'tryAgain', userId: rejection.userId, at: this.terms.now } as const;
        this.records.set('rejections', id, { ...rejection, settled, seq: this.lastSeq });
        progress = true;
      }
    }
  }

  private decide(action: PushedAction, sender: User, ids: string[]): Refusal | null {
    const { entries, deviceId } = action;
    const firstSeq = this.lastSeq + 1;
    const isAdmin = sender.role === 'admin';
    const isOwn = entries.every((entry) => bodyOf(entry).userId === sender.id || (entry.onBehalf && isAdmin));
    const authorId = isOwn && entries[0] ? bodyOf(entries[0]).userId : sender.id;
    const unfit = this.unfitness(action, ids, isOwn);
    const outcome = unfit ? null : this.run(entries, authorId === sender.id ? {} : { sentBy: sender.id });
    const refusal = outcome?.ok === false ? outcome.refusal : unfit;

    const reason = refusal?.code ?? null;
    ids.forEach((id, index) => {
      this.answered.set(id, reason);
      this.newAnswers.push({
        id,
        seq: firstSeq + index,
        reason,
        senderId: sender.id,
        authorId,
        deviceId: index === 0 ? deviceId : null,
      });
    });
    if (!refusal) return null;

    this.lastSeq += ids.length;
    // What could be run again must be whole, new and its sender's own.
    const kept = isOwn && entries.length === action.ids.length && entries.length === ids.length ? entries : [];
    const rejection: Rejection = {
      id: ids[0] as string,
      seq: this.lastSeq,
      userId: authorId,
      at: entries[0] ? bodyOf(entries[0]).at : this.terms.now,
      reason: refusal.code,
      message: refusal.message,
      entries: kept,
      orderId: orderConcerned(this.records, kept),
      rejectedSeq: this.lastSeq,
      wasApplied: kept[0]?.answeredBefore === 'applied',
      settled: null,
    };
    this.records.set('rejections', rejection.id, rejection);
    return refusal;
  }

  /** Why the rules should not even see the action. */
  private unfitness({ ids, entries, malformed }: PushedAction, freshIds: string[], isOwn: boolean): Refusal | null {
    if (malformed) return malformed;
    if (!isOwn) return { code: 'forbidden', message: 'Nobody can act as another user.' };
    if (freshIds.length < ids.length)
      return { code: 'duplicate', message: 'An entry of this action was sent before, or twice.' };
    const before = entries[0]?.answeredBefore;
    return before && before !== 'applied' ? { code: before, message: `${REFUSAL_TITLES[before]}.` } : null;
  }

  private run(entries: Entry[], terms: Omit<Terms, 'firstSeq'>): Outcome<Booked> {
    const outcome = runAction(this.records, entries, { firstSeq: this.lastSeq + 1, ...terms });
    if (outcome.ok) {
      this.records.apply(outcome.value.changes);
      this.lastSeq = outcome.value.lastSeq;
    }
    return outcome;
  }
}

/** Takes the pushes one after another. The caller holds the write lock, and stores the result in one transaction. */
export async function settleBatch(source: BatchSource, pushes: readonly Push[], terms: BatchTerms): Promise<Batch> {
  const read = pushes.map((push) => ({ push, actions: readPush(push.entries) }));
  const actions = read.flatMap((each) => each.actions);
  const entryIds = actions.flatMap(({ ids }) => ids).filter((id) => id !== null);
  const answered = (entryIds.length > 0 ? await source.answers(entryIds) : []).map(
    ({ id, reason }) => [id, reason] as const,
  );
  const loaded = new LoadedRecords(source);
  for (const { senderId } of pushes) loaded.get('users', senderId);
  for (const { entries } of actions) for (const entry of entries) loaded.expect(entry);
  await loaded.loadMissing();

  for (;;) {
    const pass = new Pass(loaded, new Map(answered), terms);
    for (const each of read) pass.take(each.push, each.actions);
    const changes = pass.records.changes().map(({ table, id, row }) => {
      // A Movement is always new: its id had no answer, or only a rejection.
      return { table, id, row, before: table === 'movements' ? undefined : loaded.get(table, id) };
    });
    if (await loaded.loadMissing()) continue;
    const { answers, refusals, newAnswers, lastSeq } = pass;
    return { answers, refusals, newAnswers, changes, lastSeq };
  }
}
