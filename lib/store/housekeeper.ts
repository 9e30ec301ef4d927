import type { Journal } from './journal';
import { insisting, type StorePlatform } from './platform';
import type { Profile } from './profile';
import { isAcknowledged, type QueuedAction } from './queued-action';
import type { Replica } from './replica';
import { Signal } from './signal';
import type { Snapshot } from './snapshot';
import { Turns } from './turns';

const SAVE_INTERVAL = 1000;
const SAVE_RETRY = 2 * 60 * 1000;

interface Contents {
  profile: Profile;
  replica: Replica;
  journal: Journal;
  snapshot: Snapshot;
}

/** Saves the records off the scan's path, and decides what gives way when storage runs short. */
export class Housekeeper {
  readonly changed = new Signal();
  /** The live records did not fit at the last try. */
  cramped = false;
  private readonly turns = new Turns();
  private cancelSave: (() => void) | null = null;
  private closed = false;

  constructor(
    private readonly platform: StorePlatform,
    private readonly contents: Contents,
  ) {}

  /** For work that must not overlap a save. It is handed the write to use. */
  alone<T>(work: (write: (pairs: [string, string][]) => Promise<void>) => Promise<T>): Promise<T> {
    return this.turns.take(() =>
      work((pairs) =>
        insisting(
          () => this.platform.storage.set(pairs),
          () => this.makeRoom(),
        ),
      ),
    );
  }

  /** A write that matters more than anything that the server also holds. It waits for a save only if storage is full. */
  async write(pairs: [string, string][]): Promise<void> {
    await this.platform.storage.set(pairs).catch(() => this.alone((write) => write(pairs)));
  }

  saveSoon(): void {
    if (this.cancelSave || this.closed) return;
    this.cancelSave = this.platform.clock.after(this.cramped ? SAVE_RETRY : SAVE_INTERVAL, () => void this.save());
  }

  save(): Promise<void> {
    return this.turns.take(async () => {
      this.cancelSave?.();
      this.cancelSave = null;
      if (this.closed) return;
      const { replica, journal, profile, snapshot } = this.contents;
      if (!replica.isSaved && replica.historyLoaded) this.setCramped(!(await this.saveRecords(replica)));
      const makeRoom = async (): Promise<boolean> => (await snapshot.dropOldestHistory()) || journal.sent.dropOldest();
      // Whatever is not tidied now stays in the journal, where it can still give way.
      if (profile.warehouse) await journal.tidy(this.settled(), profile.warehouse, makeRoom).catch(() => undefined);
      if (!replica.isSaved) this.saveSoon();
    });
  }

  close(): void {
    this.closed = true;
    this.cancelSave?.();
  }

  private async saveRecords(replica: Replica): Promise<boolean> {
    // Records that did not fit last time may never fit, and must not keep pushing out the acknowledged actions.
    const makeRoom = async (): Promise<boolean> => !this.cramped && this.dropAcknowledged();
    try {
      await insisting(
        () => replica.save(makeRoom),
        () => this.contents.snapshot.discard(),
      );
      return true;
    } catch {
      return false;
    }
  }

  /** What is missed least goes first. Unsent actions never go. */
  private async makeRoom(): Promise<boolean> {
    const { snapshot } = this.contents;
    if ((await snapshot.dropOldestHistory()) || (await this.dropAcknowledged())) return true;
    if (!(await snapshot.discard())) return false;
    this.setCramped(true);
    this.saveSoon();
    return true;
  }

  private async dropAcknowledged(): Promise<boolean> {
    if (await this.contents.journal.sent.dropOldest()) return true;
    const settled = this.settled();
    await this.contents.journal.remove(settled);
    return settled.length > 0;
  }

  /** Acknowledged actions that no start-up would have to replay. */
  private settled(): QueuedAction[] {
    const { replica, journal, profile, snapshot } = this.contents;
    const covered = Math.min(replica.position?.coveredThrough ?? 0, snapshot.manifest?.coveredThrough ?? Infinity);
    return journal.actions.filter(
      (action) =>
        isAcknowledged(action, profile.warehouse) && (action.number <= covered || action.userId !== profile.user?.id),
    );
  }

  private setCramped(cramped: boolean): void {
    if (cramped === this.cramped) return;
    this.cramped = cramped;
    this.changed.emit();
  }
}
