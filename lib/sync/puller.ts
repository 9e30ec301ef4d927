import type { Store } from '@/lib/store/store';
import { NEXT_PAGE_HEADER, type PullPage } from '@/lib/warehouse/protocol';
import { TABLES, type Change, type Role, type RowsByTable } from '@/lib/warehouse/records';
import { foreignAnswer, ServerError, type Call, type ServerLink } from './server-link';

const WAIT_SECONDS = 10;
const FIRST_SMALLER_PAGE = 2000;
const SMALLEST_PAGE = 50;
const PAGES_AHEAD = 2;

/** The pages of a pull so far. They are shown together or not at all, so never half an action. */
interface Staged {
  afresh: boolean;
  since: string | undefined;
  changes: Change[];
  movements: number;
  answered: Set<string>;
  floor: number;
}

/** A page that has been asked for. */
interface Asked {
  since: string | undefined;
  /** Whatever was acknowledged before the request is in the answer's state. */
  acknowledged: number;
  /** Where the following page starts, as soon as that is known. Null if there is none, or no answer came. */
  next: Promise<string | null>;
  /** Null if the wait was given up. */
  page: Promise<PullPage | null>;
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
  private ahead: Asked[] = [];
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
    const staged = (this.staged ??= begin(this.cursor));
    const isCaughtUp = staged.since === this.cursor && !staged.afresh && store.acknowledgedThrough <= covered;
    const { page, acknowledged } = await this.receive(staged.since, mayWait && isCaughtUp ? WAIT_SECONDS : 0);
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
    this.limit = undefined;
    store.take({
      changes: staged.changes,
      cursor: page.cursor,
      // Actions are sent in order, so the server has answered all that came before one that it has answered.
      coveredThrough: Math.max(covered, acknowledged, answered?.number ?? 0),
      floor: staged.afresh ? staged.floor : undefined,
    });
    return false;
  }

  /** The server makes the following pages while this one is read, unless the line is too slow to carry them. */
  private async receive(
    since: string | undefined,
    wait: number,
  ): Promise<{ page: PullPage | null; acknowledged: number }> {
    const [first, ...following] = this.ahead.splice(0);
    const asked = first && first.since === since ? first : this.ask(since, wait);
    if (asked !== first) following.length = 0;
    while (following.length < PAGES_AHEAD && this.limit === undefined) {
      const next = await (following.at(-1) ?? asked).next;
      if (!next) break;
      following.push(this.ask(next, 0));
    }
    const page = await asked.page;
    // Only now: a page that has to be asked for again would be newer than those after it.
    if (page) this.ahead = following;
    return { page, acknowledged: asked.acknowledged };
  }

  private ask(since: string | undefined, wait: number): Asked {
    const acknowledged = this.store.acknowledgedThrough;
    let tellNext: (cursor: string | null) => void;
    const next = new Promise<string | null>((resolve) => (tellNext = resolve));
    const page = this.fetchPage(since, wait, (headers) => tellNext(headers.get(NEXT_PAGE_HEADER)));
    void page.catch(() => null).then(() => tellNext(null));
    return { since, acknowledged, next, page };
  }

  private async fetchPage(
    since: string | undefined,
    wait: number,
    onHeaders: Call['onHeaders'],
  ): Promise<PullPage | null> {
    const { limit } = this;
    const query = { since, wait, deviceId: this.store.profile.deviceId, limit };
    let isGivenUp = false;
    const onStart = (abandon: () => void): void => {
      if (wait === 0) return;
      this.abandonWait = () => {
        isGivenUp = true;
        abandon();
      };
    };
    try {
      const page = await this.link.json<PullPage | null>('GET', '/sync/pull', { query, onStart, onHeaders });
      if (typeof page?.cursor !== 'string') throw foreignAnswer();
      return page;
    } catch (error) {
      if (isGivenUp) return null;
      if (wait === 0 && error instanceof ServerError && error.code === 'timed_out') {
        this.limit = Math.max(Math.floor((limit ?? FIRST_SMALLER_PAGE * 2) / 2), SMALLEST_PAGE);
      }
      throw error;
    }
  }
}
