import { MemoryRecords } from '@/lib/warehouse/memory-records';
import type { Change } from '@/lib/warehouse/records';
import { fillPage, keysOf, PAGE_PREFIX, readPage, type Line, type Page } from './pages';
import { insisting, pacer, sizesOf, type StorePlatform } from './platform';

const MANIFEST = 'manifest';
const PAGES_READ_AHEAD = 8;

/** Where a device's confirmed records stand. */
export interface Position {
  /** Whose view of the warehouse they are: the user and the role. */
  viewer: string;
  cursor: string;
  /** They include the outcome of the viewer's journalled actions up to this number. */
  coveredThrough: number;
  /** History at or below this sequence is not held. */
  floor: number;
}

/** Each list is a log, oldest first, in which a later line replaces an earlier one for the same record. */
export interface Manifest extends Position {
  live: Page[];
  history: Page[];
}

export interface Revision {
  position: Position;
  /** The stored live pages that stay. */
  keptLive: Page[];
  keptHistory: Page[];
  live: Line[];
  history: Line[];
}

/** The confirmed records in storage. New pages are written beside the old ones, and one key switches to them. */
export class Snapshot {
  manifest: Manifest | null = null;
  private nextPage = 1;
  /** Keys that no manifest names. */
  private litter: string[] = [];

  constructor(private readonly platform: StorePlatform) {}

  async open(keys: string[]): Promise<void> {
    const [text] = await this.platform.storage.get([MANIFEST]);
    const manifest = text ? (JSON.parse(text) as Manifest) : null;
    const named = manifest ? manifest.live.concat(manifest.history) : [];
    const stored = new Set(keys.filter((key) => key.startsWith(PAGE_PREFIX)));
    this.manifest = manifest;
    // History gives way without a write, for which there may be no room.
    for (const page of manifest?.history ?? []) if (!keysOf(page).every((key) => stored.has(key))) this.forget(page);
    for (const page of named) for (const key of keysOf(page)) stored.delete(key);
    this.nextPage = 1 + named.reduce((last, page) => Math.max(last, page.number), 0);
    this.litter = Array.from(stored);
    await this.sweep();
  }

  /** Null if a page is lost. */
  async readLive(): Promise<MemoryRecords | null> {
    const records = new MemoryRecords();
    const pages = this.manifest?.live ?? [];
    for (let first = 0; first < pages.length; first += PAGES_READ_AHEAD) {
      const reading = pages.slice(first, first + PAGES_READ_AHEAD).map((page) => readPage(this.platform.storage, page));
      for (const lines of await Promise.all(reading)) {
        if (!lines) return null;
        for (let at = 0, line = lines[0]; line; line = lines[++at]) {
          const row = line[1];
          if (typeof row === 'string') records.set(line[0], row, null);
          else records.set(line[0], row.id, row);
        }
      }
    }
    return records;
  }

  /** Null if the page is lost. Pages are read newest first, and `deleted` gathers what the older ones must leave out. */
  async readHistory(page: Page, deleted: Set<string>): Promise<Change[] | null> {
    const lines = await readPage(this.platform.storage, page);
    if (!lines) return null;
    const changes: Change[] = [];
    for (const [table, row] of lines) {
      if (typeof row === 'string') deleted.add(table + row);
      else if (!deleted.has(table + row.id)) changes.push({ table, id: row.id, row });
    }
    return changes;
  }

  /** History is kept as far as it fits. If the rest does not, this throws, and the old snapshot stands. */
  async write(revision: Revision, makeRoom: () => Promise<boolean>): Promise<void> {
    const next: Manifest = { ...revision.position, live: [...revision.keptLive], history: [...revision.keptHistory] };
    const written: Page[] = [];
    const dropHistory = (): Promise<boolean> => this.dropOldestHistory(next);
    const dropAnything = async (): Promise<boolean> => (await dropHistory()) || makeRoom();
    const { storage, clock } = this.platform;
    const pace = pacer(clock);
    try {
      for (const log of ['live', 'history'] as const) {
        for (let start = 0; start < revision[log].length;) {
          await pace();
          const { page, pairs } = fillPage(this.nextPage++, revision[log], start, sizesOf(this.platform).pageLength);
          written.push(page);
          start += page.lines;
          try {
            await insisting(() => storage.set(pairs), log === 'live' ? dropAnything : dropHistory);
            next[log].push(page);
          } catch (error) {
            if (log === 'live') throw error;
            next.floor = Math.max(next.floor, page.topSeq);
          }
        }
      }
      await insisting(() => storage.set([[MANIFEST, JSON.stringify(next)]]), dropAnything);
      written.push(...this.pages());
      this.manifest = next;
    } finally {
      const named = new Set(this.pages());
      this.litter.push(...written.filter((page) => !named.has(page)).flatMap(keysOf));
      await this.sweep().catch(() => undefined);
    }
  }

  /** False if there was none. */
  async dropOldestHistory(draft?: Manifest): Promise<boolean> {
    const oldest = this.manifest?.history[0] ?? draft?.history[0];
    if (!oldest) return false;
    await this.platform.storage.remove(keysOf(oldest));
    this.forget(oldest);
    if (draft) this.forget(oldest, draft);
    return true;
  }

  /** False if there was none. */
  async discard(): Promise<boolean> {
    const existed = this.manifest !== null;
    if (existed) await this.platform.storage.remove([MANIFEST]);
    this.litter.push(...this.pages().flatMap(keysOf));
    this.manifest = null;
    await this.sweep();
    return existed;
  }

  private pages(): Page[] {
    return this.manifest ? this.manifest.live.concat(this.manifest.history) : [];
  }

  private forget(page: Page, manifest = this.manifest): void {
    if (!manifest?.history.includes(page)) return;
    manifest.history = manifest.history.filter((other) => other !== page);
    manifest.floor = Math.max(manifest.floor, page.topSeq);
  }

  private async sweep(): Promise<void> {
    if (this.litter.length > 0) await this.platform.storage.remove(this.litter);
    this.litter = [];
  }
}
