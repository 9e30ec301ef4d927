import type { IndexName } from '@/lib/warehouse/indexes';
import { MemoryRecords } from '@/lib/warehouse/memory-records';
import { TABLES, type Change } from '@/lib/warehouse/records';
import { isLive } from '@/lib/warehouse/retention';
import { LayeredRecords } from './layered-records';
import { pause, sizesOf, type StorePlatform } from './platform';
import { Revisions } from './revisions';
import type { Position, Snapshot } from './snapshot';

/** Built before the app is ready, so that the first scan or search is as quick as any other. */
const SCAN_INDEXES: IndexName[] = [
  'packByBarcode',
  'packsByBin',
  'packsOnHandByProduct',
  'packsBySoLine',
  'packsByLot',
  'packsToLabel',
  'productBySku',
  'productByBarcode',
  'productByCartonBarcode',
  'binByCode',
  'binByBarcode',
];

/** Dropping history walks every record, so it waits until there is this much too much. */
const HISTORY_SLACK = 1.1;

/** All the pages of one pull, up to `more: false`. */
export interface Pulled {
  changes: Change[];
  cursor: string;
  coveredThrough: number;
  /** Set for a pull from the start, which replaces all that the device holds. */
  floor?: number;
}

function warm(records: MemoryRecords): MemoryRecords {
  for (const index of SCAN_INDEXES) records.count(index, '');
  return records;
}

/** One viewer's copy of the warehouse: the records in memory, where they stand, and what of them is unsaved. */
export class Replica {
  readonly records: LayeredRecords;
  /** Null until the first pull. */
  position: Position | null = null;
  historyLoaded = true;
  /** Null while the stored snapshot is not an earlier state of these records. */
  private revisions: Revisions | null = null;
  private saved: Position | null = null;

  constructor(
    private readonly platform: StorePlatform,
    private readonly snapshot: Snapshot,
    readonly viewer: string,
  ) {
    this.records = new LayeredRecords(platform.reportFault);
  }

  get isSaved(): boolean {
    return this.position === null || (this.position === this.saved && this.snapshot.manifest !== null);
  }

  /** False if storage holds no whole snapshot for this viewer. */
  async loadLive(): Promise<boolean> {
    const { manifest } = this.snapshot;
    const live = manifest?.viewer === this.viewer ? await this.snapshot.readLive() : null;
    if (!manifest || !live) return false;
    const { viewer, cursor, coveredThrough, floor } = manifest;
    this.position = this.saved = { viewer, cursor, coveredThrough, floor };
    this.historyLoaded = manifest.history.length === 0;
    this.records.replace(warm(live), coveredThrough);
    const liveCount = TABLES.reduce((sum, table) => sum + live.size(table), 0);
    this.revisions = new Revisions(this.platform, this.records, liveCount);
    return true;
  }

  /** A page at a time, newest first, while the app is in use. No pull may be taken until it ends. */
  async loadHistory(isWanted: () => boolean): Promise<void> {
    const deleted = new Set<string>();
    const pages = this.historyLoaded ? [] : [...(this.snapshot.manifest?.history ?? [])].reverse();
    for (const [at, page] of pages.entries()) {
      await pause(this.platform.clock);
      if (!isWanted()) return;
      const changes = await this.snapshot.readHistory(page, deleted).catch(() => null);
      const floor = this.position?.floor ?? 0;
      if (!changes) {
        this.raiseFloor(Math.max(floor, ...pages.slice(at).map(({ topSeq }) => topSeq)));
        break;
      }
      this.records.confirm(changes.filter((change) => this.lacks(change) && (change.row?.seq ?? 0) > floor));
    }
    this.historyLoaded = true;
  }

  take({ changes, cursor, coveredThrough, floor }: Pulled): void {
    this.position = { viewer: this.viewer, cursor, coveredThrough, floor: floor ?? this.position?.floor ?? 0 };
    if (floor === undefined) {
      for (const change of changes) this.revisions?.note(change, this.records.confirmed(change.table, change.id));
      this.records.confirm(changes, coveredThrough);
    } else {
      const fresh = new MemoryRecords();
      fresh.apply(changes);
      this.records.replace(warm(fresh), coveredThrough);
      this.revisions = null;
    }
    const { movements } = sizesOf(this.platform);
    if (this.records.shown.size('movements') > movements * HISTORY_SLACK) {
      const newestFirst = this.records.allConfirmed('movements').sort((one, other) => other.seq - one.seq);
      this.raiseFloor(newestFirst[movements]?.seq ?? 0);
    }
  }

  /** Takes in, until the next start, records that the device has dropped. Newer ones come only by a pull. */
  borrow(changes: Change[]): void {
    const floor = this.position?.floor ?? 0;
    const isDropped = ({ table, row }: Change): boolean => row !== null && row.seq <= floor && !isLive(table, row);
    this.records.confirm(changes.filter((change) => isDropped(change) && this.lacks(change)));
  }

  /** Throws if the live records do not fit. */
  async save(makeRoom: () => Promise<boolean>): Promise<void> {
    if (!this.position) return;
    let position = this.position;
    const { revisions, snapshot } = this;
    try {
      const currentPosition = (): Position => (position = this.position ?? position);
      let revision = snapshot.manifest && (await revisions?.since(snapshot.manifest, currentPosition));
      if (!revision || this.revisions !== revisions) {
        this.revisions = new Revisions(this.platform, this.records, 0);
        revision = this.revisions.whole(currentPosition());
      }
      await snapshot.write(revision, makeRoom);
      this.saved = position;
    } catch (error) {
      this.revisions = null;
      throw error;
    }
  }

  private lacks({ table, id }: Change): boolean {
    return this.records.confirmed(table, id) === undefined;
  }

  private raiseFloor(floor: number): void {
    if (!this.position || floor <= this.position.floor) return;
    this.position = { ...this.position, floor };
    this.records.confirm(
      TABLES.flatMap((table) =>
        this.records
          .allConfirmed(table)
          .filter((row) => row.seq <= floor && !isLive(table, row))
          .map(({ id }) => ({ table, id, row: null })),
      ),
    );
  }
}
