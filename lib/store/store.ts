import { planAction, type Action } from '@/lib/warehouse/actions/scene';
import type { RandomBytes } from '@/lib/warehouse/barcodes';
import { bodyOf } from '@/lib/warehouse/entries';
import type { Holdings } from '@/lib/warehouse/indexes';
import { LIMITS } from '@/lib/warehouse/limits';
import type { Change } from '@/lib/warehouse/records';
import type { Outcome, RefusalCode } from '@/lib/warehouse/refusal';
import { v4 as drawUuid } from 'uuid';
import { Housekeeper } from './housekeeper';
import { Journal, journalEntry } from './journal';
import type { StorePlatform } from './platform';
import { profileEntry, readProfile, viewerOf, type Profile } from './profile';
import { isAcknowledged, isSameWarehouse, type QueuedAction } from './queued-action';
import { Remembered } from './remembered';
import { Replica, type Pulled } from './replica';
import { Signal } from './signal';
import { Snapshot } from './snapshot';
import { Turns } from './turns';

/** Android stores a value past 2 MB, but cannot read it back. This is also well inside one push. */
const ACTION_BYTES = 1_900_000;

export function refusal(code: RefusalCode, message: string): Outcome<never> {
  return { ok: false, refusal: { code, message } };
}

function isTooLarge(action: QueuedAction, text: string): boolean {
  if (action.entries.length > LIMITS.pushEntries) return true;
  return text.length * 3 > ACTION_BYTES && new TextEncoder().encode(text).length > ACTION_BYTES;
}

type Platform = StorePlatform & { randomBytes: RandomBytes };

/** All that a device keeps: its profile, its copy of the warehouse, and its own actions. */
export class Store {
  readonly changed = new Signal();
  readonly journal: Journal;
  readonly snapshot: Snapshot;
  readonly remembered: Remembered;
  readonly housekeeper: Housekeeper;
  replica: Replica;
  /** Rises whenever `records` shows something else. */
  version = 0;
  /** What the signed-in user has to send, in order. */
  outbox: QueuedAction[] = [];
  /** The unsent work of people who are not signed in, and for whom nobody is sending it. */
  stranded: QueuedAction[] = [];
  historyLoad: Promise<void> = Promise.resolve();
  private readonly turns = new Turns();
  private nextNumber = 1;
  private closed = false;

  private constructor(
    private readonly platform: Platform,
    public profile: Profile,
  ) {
    this.journal = new Journal(platform);
    this.snapshot = new Snapshot(platform);
    this.replica = new Replica(platform, this.snapshot, viewerOf(profile));
    this.housekeeper = new Housekeeper(platform, this);
    this.remembered = new Remembered(platform.storage, (pair) => this.housekeeper.write([pair]));
  }

  /** Resolves when the live records are in memory. History follows. */
  static async open(platform: Platform): Promise<Store> {
    const profile = await readProfile(platform.storage, () => drawUuid({ random: platform.randomBytes(16) }));
    const store = new Store(platform, profile);
    const { journal, snapshot, remembered, replica } = store;
    const keys = await platform.storage.keys();
    await Promise.all([journal.load(keys), snapshot.open(keys), remembered.load(keys)]);
    store.nextNumber = 1 + Math.max(journal.lastNumber, snapshot.manifest?.coveredThrough ?? 0);
    if (snapshot.manifest?.viewer !== replica.viewer && (snapshot.manifest || !profile.user))
      await remembered.forgetWork();
    if (!(await replica.loadLive())) await snapshot.discard();
    store.replayJournal();
    await store.alignJournal();
    store.historyLoad = replica
      .loadHistory(() => store.replica === replica && !store.closed)
      .then(() => store.announce(true));
    return store;
  }

  get records(): Holdings {
    return this.replica.records.shown;
  }

  /** None of the user's own actions up to this number is unsent, whether or not the journal still holds it. */
  get acknowledgedThrough(): number {
    return (this.outbox.find(({ userId }) => userId === this.profile.user?.id)?.number ?? this.nextNumber) - 1;
  }

  /** Resolves once the action is in the journal. Until then it is neither shown nor sent. */
  perform<T>(action: Action<T>): Promise<Outcome<T>> {
    return this.turns.take(async () => {
      const { user, warehouse, deviceId } = this.profile;
      const { records, position } = this.replica;
      if (!user || !warehouse || !position || this.closed)
        return refusal('not_saved', 'Sign in first. Nothing was saved.');
      const { clock, randomBytes } = this.platform;
      const author = { userId: user.id, deviceId, now: () => clock.now(), randomBytes };
      const plan = planAction(records.shown, author, action, records.nextSeq);
      if (!plan.ok) return plan;
      const { entries, value } = plan.value;
      if (!entries[0]) return { ok: true, value };

      const { displayName } = records.confirmed('users', user.id) ?? user;
      // A number is used up only by a success, so the next action overwrites whatever a failed write left.
      const number = this.nextNumber;
      const queued = { number, id: bodyOf(entries[0]).id, warehouse, userId: user.id, displayName, entries };
      const pair = journalEntry(queued);
      if (isTooLarge(queued, pair[1]))
        return refusal('too_many', 'This is too much to save at once. Do it in smaller parts.');
      try {
        await this.housekeeper.write([pair]);
      } catch {
        await this.platform.storage.remove([pair[0]]).catch(() => undefined);
        return refusal(
          'not_saved',
          'Not saved: this device’s storage is full or failing. Connect, let it sync, and try again.',
        );
      }
      this.nextNumber += 1;
      this.journal.actions.push(queued);
      this.outbox.push(queued);
      records.addPending(number, entries);
      this.announce(true);
      return { ok: true, value };
    });
  }

  /** Takes effect even if it cannot be stored, in which case it throws. */
  update(changes: Partial<Profile>): Promise<void> {
    return this.turns.take(async () => {
      this.profile = { ...this.profile, ...changes };
      const isNewViewer = viewerOf(this.profile) !== this.replica.viewer;
      if (isNewViewer) {
        this.replica = new Replica(this.platform, this.snapshot, viewerOf(this.profile));
        this.replayJournal();
      }
      if (isNewViewer) this.version += 1;
      this.sortUnsent();
      try {
        await this.housekeeper.write([profileEntry(this.profile)]);
      } finally {
        if (isNewViewer) await this.remembered.forgetWork();
        if (isNewViewer) await this.housekeeper.alone(() => this.snapshot.discard());
        await this.alignJournal();
      }
    });
  }

  /** Does what a new epoch does: every answer stops counting, and the cursor is no longer good. */
  async rewind(): Promise<void> {
    const { replica, profile } = this;
    await this.housekeeper.alone((write) => this.journal.voidAnswers(profile.warehouse ?? '', write));
    if (replica.position) replica.position = { ...replica.position, cursor: '' };
    await this.housekeeper.save();
    this.sortUnsent();
  }

  take(pulled: Pulled): void {
    const before = this.replica.position;
    const isAfresh = pulled.floor !== undefined;
    const showsMore = isAfresh || pulled.changes.length > 0 || pulled.coveredThrough !== before?.coveredThrough;
    if (!showsMore && pulled.cursor === before?.cursor) return;
    this.replica.take(pulled);
    this.announce(showsMore);
    if (isAfresh) this.platform.clock.after(0, () => void this.housekeeper.save());
    else this.housekeeper.saveSoon();
  }

  borrow(changes: Change[]): void {
    this.replica.borrow(changes);
    this.announce(true);
  }

  acknowledge(verdicts: Map<QueuedAction, 'applied' | RefusalCode>, warehouse: string): void {
    const at = this.platform.clock.now();
    verdicts.forEach((verdict, action) => (action.answer = { verdict, warehouse, at }));
    this.outbox = this.outbox.filter((action) => !verdicts.has(action));
    this.announce(false);
    this.housekeeper.saveSoon();
    // If this is lost the actions are sent again, which changes nothing.
    this.housekeeper.alone(() => this.journal.rewrite(verdicts)).catch(() => undefined);
  }

  /** The signed-in user's own actions, whether sent or not. */
  ownActions(): QueuedAction[] {
    return this.actionsHere().filter(({ userId }) => userId === this.profile.user?.id);
  }

  async discardStranded(userId: string): Promise<void> {
    await this.housekeeper.alone(() => this.journal.remove(this.stranded.filter((action) => action.userId === userId)));
    this.sortUnsent();
  }

  close(): void {
    this.closed = true;
    this.housekeeper.close();
  }

  /** A queue goes only to its own warehouse. */
  private actionsHere(): QueuedAction[] {
    return this.journal.actions.filter((action) => isSameWarehouse(action.warehouse, this.profile.warehouse ?? ''));
  }

  private sortUnsent(): void {
    const { warehouse, user, sendingFor } = this.profile;
    const unsent = this.actionsHere().filter((action) => !isAcknowledged(action, warehouse));
    const isOursToSend = ({ userId }: QueuedAction): boolean => userId === user?.id || sendingFor.includes(userId);
    this.outbox = unsent.filter(isOursToSend);
    this.stranded = unsent.filter((action) => !isOursToSend(action));
    this.announce(false);
  }

  private replayJournal(): void {
    const covered = this.replica.position?.coveredThrough ?? 0;
    for (const { number, entries } of this.ownActions()) {
      if (number > covered) this.replica.records.addPending(number, entries);
    }
  }

  private async alignJournal(): Promise<void> {
    const { warehouse, user } = this.profile;
    try {
      await this.housekeeper.alone(async (write) => {
        if (!user) await this.journal.dropAcknowledged(warehouse);
        if (warehouse) await this.journal.reclaim(warehouse, write);
      });
    } finally {
      this.sortUnsent();
    }
  }

  private announce(recordsChanged: boolean): void {
    if (recordsChanged) this.version += 1;
    this.changed.emit();
  }
}
