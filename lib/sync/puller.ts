import type { Store } from '@/lib/store/store';
import type { PullPage } from '@/lib/warehouse/protocol';
import { TABLES, type Change, type Role, type RowsByTable } from '@/lib/warehouse/records';
import { foreignAnswer, ServerError, type ServerLink } from './server-link';

const WAIT_SECONDS = 10;
const FIRST_SMALLER_PAGE = 2000;
const SMALLEST_PAGE = 50;

/** The pages of a pull so far. They are shown together or not at all, so never half an action. */
interface Staged {
  afresh: boolean;
  since: string | undefined;
  changes: Change[];
  movements: number;
  answered: Set<string>;
  floor: number;
}

export function changesIn(rows: Partial<RowsByTable>, changes: Change[] = []): Change[] {
  for (const table of TABLES) for (const row of rows[table] ?? []) changes.push({ table, id: row.id, row });
  return changes;
}

function begin(since: string | undefined): Staged {
  return { afresh: since === undefined, since, changes: [], movements: 0, answered: new Set(), floor: 0 };
}

export class Puller {
  private staged: Staged | null = null;
  private limit: number | undefined;
  private abandonWait: (() => void) | null = null;

  constructor(
    private readonly store: Store,
    private readonly link: ServerLink,
    private readonly warehouse: string,
    private readonly keptMovements: number,
    private readonly onNewRole: (role: Role) => void,
  ) {}

  /** Records received in the pull that is under way. */
  get received(): number {
    return this.staged?.changes.length ?? 0;
  }

  /** Undefined if the device has no records, or none of this epoch. */
  get cursor(): string | undefined {
    const cursor = this.store.replica.position?.cursor;
    return cursor?.startsWith(`${this.warehouse}.`) ? cursor : undefined;
  }

  /** Gives up a pull that is only waiting for news, whose connection may have died unnoticed. */
  stopWaiting(): void {
    this.abandonWait?.();
    this.abandonWait = null;
  }

  /** Fetches one page. True if more follow, and null if none was taken. */
  async pull(mayWait: boolean): Promise<boolean | null> {
    const { store } = this;
    const { replica } = store;
    const covered = replica.position?.coveredThrough ?? 0;
    // Whatever was acknowledged before this request is in the answer's state.
    const acknowledged = store.acknowledgedThrough;
    const staged = (this.staged ??= begin(this.cursor));
    const isCaughtUp = staged.since === this.cursor && !staged.afresh && acknowledged <= covered;
    const page = await this.fetchPage(staged.since, mayWait && isCaughtUp ? WAIT_SECONDS : 0);
    if (!page || store.replica !== replica) return null;
    if (page.role !== store.profile.user?.role) {
      this.onNewRole(page.role);
      return null;
    }

    for (const { table, id } of page.deleted) staged.changes.push({ table, id, row: null });
    changesIn(page.changes, staged.changes);
    for (const id of page.answered) staged.answered.add(id);
    staged.since = page.cursor;
    staged.floor = page.floor ?? staged.floor;
    staged.movements += page.changes.movements.length;
    if (page.more) {
      // A device this far behind would drop most of what it is sent.
      if (!staged.afresh && staged.movements > this.keptMovements * 2) this.staged = begin(undefined);
      return true;
    }

    const answered =
      staged.answered.size > 0 ? store.ownActions().findLast(({ id }) => staged.answered.has(id)) : undefined;
    this.staged = null;
    store.take({
      changes: staged.changes,
      cursor: page.cursor,
      // Actions are sent in order, so the server has answered all that came before one that it has answered.
      coveredThrough: Math.max(covered, acknowledged, answered?.number ?? 0),
      floor: staged.afresh ? staged.floor : undefined,
    });
    return false;
  }

  /** Null if the wait was given up. */
  private async fetchPage(since: string | undefined, wait: number): Promise<PullPage | null> {
    const query = { since, wait, deviceId: this.store.profile.deviceId, limit: this.limit };
    const onStart = (abandon: () => void): void => void (this.abandonWait = wait > 0 ? abandon : null);
    try {
      const page = await this.link.json<PullPage | null>('GET', '/sync/pull', { query, onStart });
      if (typeof page?.cursor !== 'string') throw foreignAnswer();
      if (!page.more) this.limit = undefined;
      return page;
    } catch (error) {
      if (wait > 0 && !this.abandonWait) return null;
      if (wait === 0 && error instanceof ServerError && error.code === 'timed_out') {
        this.limit = Math.max(Math.floor((this.limit ?? FIRST_SMALLER_PAGE * 2) / 2), SMALLEST_PAGE);
      }
      throw error;
    }
  }
}
