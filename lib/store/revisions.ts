import { TABLES, type Change, type Row } from '@/lib/warehouse/records';
import { isLive } from '@/lib/warehouse/retention';
import type { LayeredRecords } from './layered-records';
import { idOf, lineOf, readPage, type Line, type Page } from './pages';
import { sizesOf, type StorePlatform } from './platform';
import type { Manifest, Position, Revision } from './snapshot';

/** A last page less full than this is written again with the new lines, so that small saves do not pile up pages. */
const SHORT_PAGE = 0.2;
/** The live log may hold this many lines for each live record before its oldest pages are cleaned. */
const SLACK = 1.2;
/** Lines cleaned for each one changed: enough to hold the log at SLACK. */
const CLEANING_RATE = 6;

function seqOf([, row]: Line): number {
  return typeof row === 'string' ? 0 : row.seq;
}

function inOrder(lines: Line[]): Line[] {
  return lines.sort((one, other) => seqOf(one) - seqOf(other));
}

/** Works out what a save must write, at a cost that follows what changed and not the size of the warehouse. */
export class Revisions {
  private readonly unsaved = new Map<string, Change & { wasLive: boolean }>();

  constructor(
    private readonly platform: StorePlatform,
    private readonly records: LayeredRecords,
    private liveCount: number,
  ) {}

  note(change: Change, before: Row | undefined): void {
    const { table, id, row } = change;
    const wasLive = before !== undefined && isLive(table, before);
    this.liveCount += Number(row !== null && isLive(table, row)) - Number(wasLive);
    this.unsaved.set(table + id, { table, id, row, wasLive: wasLive || !!this.unsaved.get(table + id)?.wasLive });
  }

  whole(position: Position): Revision {
    const live: Line[] = [];
    const history: Line[] = [];
    for (const table of TABLES) {
      for (const row of this.records.allConfirmed(table)) {
        if (isLive(table, row)) live.push([table, row]);
        else if (row.seq > position.floor) history.push([table, row]);
      }
    }
    this.unsaved.clear();
    this.liveCount = live.length;
    return { position, keptLive: [], keptHistory: [], live, history: inOrder(history) };
  }

  /** Null if a stored page is lost. The position is asked for after the reads, in the same instant as the records. */
  async since(manifest: Manifest, currentPosition: () => Position): Promise<Revision | null> {
    const oldest = this.pagesToClean(manifest.live);
    const liveTail = this.shortTail(manifest.live.slice(oldest.length));
    const historyTail = this.shortTail(manifest.history);
    const [cleaned, lastLive, lastHistory] = await Promise.all([
      this.read(oldest),
      this.read(liveTail),
      this.read(historyTail),
    ]);
    if (!cleaned || !lastLive || !lastHistory) return null;

    const isUnchanged = (line: Line): boolean => !this.unsaved.has(line[0] + idOf(line));
    const isCurrent = (line: Line): boolean => this.records.confirmed(line[0], idOf(line))?.seq === seqOf(line);
    // The note that a record has gone from this log must stay for as long as an older page holds the record.
    const live = cleaned
      .filter((line) => isCurrent(line) && isUnchanged(line))
      .concat(lastLive.filter((line) => isUnchanged(line) || seqOf(line) === 0));
    const history = lastHistory.filter(isUnchanged);
    this.unsaved.forEach((change) => {
      const staysLive = change.row !== null && isLive(change.table, change.row);
      if (staysLive) live.push(lineOf(change));
      else history.push(lineOf(change));
      if (!staysLive && change.wasLive) live.push([change.table, change.id]);
    });
    this.unsaved.clear();

    const position = currentPosition();
    const floor = Math.max(position.floor, manifest.floor);
    const older = manifest.history.filter((page) => !historyTail.includes(page));
    const firstKept = older.findIndex((page) => page.topSeq > floor);
    return {
      position: { ...position, floor },
      keptLive: manifest.live.slice(oldest.length, manifest.live.length - liveTail.length),
      keptHistory: firstKept < 0 ? [] : older.slice(firstKept),
      live,
      history: inOrder(history),
    };
  }

  private shortTail(pages: Page[]): Page[] {
    return pages.slice(-1).filter((page) => page.length < sizesOf(this.platform).pageLength * SHORT_PAGE);
  }

  private pagesToClean(pages: Page[]): Page[] {
    if (pages.reduce((sum, page) => sum + page.lines, 0) <= this.liveCount * SLACK) return [];
    let owed = this.unsaved.size * CLEANING_RATE;
    return pages.filter((page) => (owed -= page.lines) + page.lines > 0);
  }

  private async read(pages: Page[]): Promise<Line[] | null> {
    const contents = await Promise.all(pages.map((page) => readPage(this.platform.storage, page)));
    return contents.includes(null) ? null : contents.flatMap((lines) => lines ?? []);
  }
}
