import { applyAction } from '@/lib/warehouse/apply-action';
import type { Entry } from '@/lib/warehouse/entries';
import { INDEXES, indexKey, RULE_INDEXES, type Records, type RuleIndex } from '@/lib/warehouse/indexes';
import { MemoryRecords } from '@/lib/warehouse/memory-records';
import { UNCONFIRMED_SEQ, type Change, type Row, type Table, type Tables } from '@/lib/warehouse/records';

/** One pending action, and what came of it when it last ran. A mark names a record, or one key of an index. */
interface Layer {
  number: number;
  entries: Entry[];
  firstSeq: number;
  changes: Change[];
  /** The marks that its outcome depends on. Null until it has run on these records. */
  reads: string[] | null;
  writes: string[];
}

const INDEXES_OF: Partial<Record<Table, RuleIndex[]>> = {};
for (const index of Object.keys(RULE_INDEXES) as RuleIndex[]) (INDEXES_OF[INDEXES[index].table] ??= []).push(index);

function marksOf({ table, id, row }: Change, before: Row | undefined): string[] {
  const marks = [id];
  for (const index of INDEXES_OF[table] ?? []) {
    const oldKey = before ? indexKey(index, before) : null;
    const newKey = row && indexKey(index, row);
    if (oldKey !== null) marks.push(index + oldKey);
    if (newKey !== null && newKey !== oldKey) marks.push(index + newKey);
  }
  return marks;
}

/**
 * The confirmed records with the pending actions replayed on top, in one set of indexes.
 * An action runs again only when something that it read has changed.
 */
export class LayeredRecords {
  shown = new MemoryRecords();
  nextSeq = UNCONFIRMED_SEQ + 1;
  private layers: Layer[] = [];
  /** The confirmed state of each record that a pending action has changed. */
  private readonly beneath = new Map<string, Change>();
  private readonly readByAny = new Set<string>();

  constructor(private readonly reportFault: (error: unknown) => void) {}

  confirmed<T extends Table>(table: T, id: string): Tables[T] | undefined {
    const covered = this.beneath.get(table + id);
    return covered ? ((covered.row ?? undefined) as Tables[T] | undefined) : this.shown.get(table, id);
  }

  allConfirmed(table: Table): Row[] {
    const rows: Row[] = this.shown.all(table);
    if (this.beneath.size === 0) return rows;
    const untouched = rows.filter(({ id }) => !this.beneath.has(table + id));
    this.beneath.forEach((covered) => covered.table === table && covered.row && untouched.push(covered.row));
    return untouched;
  }

  addPending(number: number, entries: Entry[]): void {
    const layer: Layer = { number, entries, firstSeq: this.nextSeq, changes: [], reads: null, writes: [] };
    this.nextSeq += entries.length;
    this.layers.push(layer);
    this.run(layer);
    this.lay(layer);
  }

  /** Takes in the server's changes, which include the outcome of each pending action up to `coveredThrough`. */
  confirm(changes: readonly Change[], coveredThrough = 0): void {
    if (this.layers.length === 0) return this.shown.apply(changes);
    const stale = new Set(changes.flatMap((change) => marksOf(change, this.confirmed(change.table, change.id))));
    const covered = this.layers.filter((layer) => layer.number <= coveredThrough);
    if (covered.length === 0 && !Array.from(stale).some((mark) => this.readByAny.has(mark))) {
      return this.shown.apply(changes);
    }
    for (const layer of covered) for (const mark of layer.writes) stale.add(mark);
    this.beneath.forEach(({ table, id, row }) => this.shown.set(table, id, row));
    this.shown.apply(changes);
    this.replay(coveredThrough, stale);
  }

  /** Puts other confirmed records under the pending actions. */
  replace(records: MemoryRecords, coveredThrough: number): void {
    this.shown = records;
    for (const layer of this.layers) layer.reads = null;
    this.replay(coveredThrough, new Set());
  }

  private replay(coveredThrough: number, stale: Set<string>): void {
    this.beneath.clear();
    this.readByAny.clear();
    this.layers = this.layers.filter((layer) => layer.number > coveredThrough);
    for (const layer of this.layers) {
      if (!layer.reads || layer.reads.some((mark) => stale.has(mark))) {
        for (const mark of layer.writes) stale.add(mark);
        this.run(layer);
        for (const mark of layer.writes) stale.add(mark);
      }
      this.lay(layer);
    }
  }

  /** An action that no longer fits changes nothing here. The server still gets it, and has the last word. */
  private run(layer: Layer): void {
    const { shown } = this;
    const reads: string[] = [];
    const watched: Records = {
      get(table, id) {
        reads.push(id);
        return shown.get(table, id);
      },
      find(index, key) {
        reads.push(index + key);
        return shown.find(index, key);
      },
    };
    layer.changes = [];
    try {
      const outcome = applyAction(watched, layer.entries, layer.firstSeq);
      if (outcome.ok) layer.changes = outcome.value;
    } catch (error) {
      this.reportFault(error);
    }
    layer.reads = reads.concat(layer.changes.map(({ id }) => id));
    layer.writes = layer.changes.flatMap((change) => marksOf(change, shown.get(change.table, change.id)));
  }

  private lay({ changes, reads }: Layer): void {
    for (const mark of reads ?? []) this.readByAny.add(mark);
    for (const { table, id, row } of changes) {
      const key = table + id;
      if (!this.beneath.has(key)) this.beneath.set(key, { table, id, row: this.shown.get(table, id) ?? null });
      this.shown.set(table, id, row);
    }
  }
}
