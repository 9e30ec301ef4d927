import { insisting, type StorePlatform } from './platform';
import { isSameWarehouse, type QueuedAction } from './queued-action';

const PREFIX = 'sent/';
export const KEPT_FOR = 7 * 24 * 60 * 60 * 1000;
const PAGE_LENGTH = 48_000;

/** All of this is in the page's key, so that opening the store reads no page. */
interface SentPage {
  key: string;
  lastNumber: number;
  answeredAt: number;
  warehouse: string;
}

function describe(key: string): SentPage {
  const [, lastNumber, answeredAt, warehouse = ''] = key.split('/');
  return { key, lastNumber: Number(lastNumber), answeredAt: Number(answeredAt), warehouse };
}

/** Acknowledged actions, kept for seven days in case the server is restored from a backup that lacks them. */
export class SentActions {
  /** Oldest first. */
  private pages: SentPage[] = [];

  constructor(private readonly platform: StorePlatform) {}

  load(keys: string[]): void {
    this.pages = keys
      .filter((key) => key.startsWith(PREFIX))
      .map(describe)
      .sort((one, other) => one.answeredAt - other.answeredAt);
  }

  get lastNumber(): number {
    return this.pages.reduce((last, page) => Math.max(last, page.lastNumber), 0);
  }

  /** Files as many of the actions as fill one page, and returns those. */
  async file(actions: QueuedAction[], warehouse: string, makeRoom: () => Promise<boolean>): Promise<QueuedAction[]> {
    const texts: string[] = [];
    let length = 0;
    for (const action of actions) {
      const text = JSON.stringify(action);
      length += text.length;
      if (texts.length > 0 && length > PAGE_LENGTH) break;
      texts.push(text);
    }
    const filed = actions.slice(0, texts.length);
    const lastNumber = Math.max(...filed.map(({ number }) => number));
    let answeredAt = Math.max(...filed.map(({ answer }) => answer?.at ?? 0));
    // If the app was killed halfway through removing these from the journal, a page with more of them has this key.
    while (this.pages.some((page) => page.lastNumber === lastNumber && page.answeredAt === answeredAt)) answeredAt += 1;
    const key = `${PREFIX}${lastNumber}/${answeredAt}/${warehouse}`;
    await insisting(() => this.platform.storage.set([[key, `[${texts.join()}]`]]), makeRoom);
    this.pages.push(describe(key));
    return filed;
  }

  /** Hands over each page that an earlier epoch answered, and removes it once `take` has stored its actions. */
  async reclaim(warehouse: string, take: (actions: QueuedAction[]) => Promise<boolean>): Promise<void> {
    const stale = this.pages.filter((page) => page.warehouse !== warehouse);
    for (const page of stale.filter((other) => isSameWarehouse(other.warehouse, warehouse))) {
      const [text] = await this.platform.storage.get([page.key]);
      if (await take(JSON.parse(text ?? '[]') as QueuedAction[])) await this.remove([page]);
    }
  }

  async dropOlderThan(limit: number): Promise<void> {
    await this.remove(this.pages.filter((page) => page.answeredAt < limit));
  }

  /** False if there was none. */
  async dropOldest(): Promise<boolean> {
    const oldest = this.pages.slice(0, 1);
    await this.remove(oldest);
    return oldest.length > 0;
  }

  async dropAll(warehouse: string | null): Promise<void> {
    await this.remove(this.pages.filter((page) => page.warehouse === warehouse));
  }

  private async remove(pages: SentPage[]): Promise<void> {
    if (pages.length === 0) return;
    await this.platform.storage.remove(pages.map(({ key }) => key));
    this.pages = this.pages.filter((page) => !pages.includes(page));
  }
}
