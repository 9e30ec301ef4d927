import type { Entry } from './entries';
import { INDEXES, type Indexed, type Records, type RuleIndex } from './indexes';
import { MemoryRecords } from './memory-records';
import type { Row, Table, Tables } from './records';

export interface RecordSource {
  rows(table: Table, ids: string[]): Promise<Row[]>;
  indexed(index: RuleIndex, keys: string[]): Promise<Row[]>;
}

/** Keys by table or by index: those asked for so far, and those of them still to fetch. */
class Wanted<Name> {
  private readonly asked = new Map<Name, Set<string>>();
  private missing = new Map<Name, string[]>();

  add(name: Name, key: string): void {
    let asked = this.asked.get(name);
    if (!asked) this.asked.set(name, (asked = new Set()));
    if (asked.has(key)) return;
    asked.add(key);
    const missing = this.missing.get(name);
    if (missing) missing.push(key);
    else this.missing.set(name, [key]);
  }

  take(): Map<Name, string[]> {
    const { missing } = this;
    this.missing = new Map();
    return missing;
  }
}

/**
 * The part of a database that a batch reads. The rules are synchronous, so a read of something not yet loaded finds
 * nothing and is noted; the batch then loads all that was noted in a few statements, and runs again if any exists.
 */
export class LoadedRecords implements Records {
  private readonly held = new MemoryRecords();
  private readonly ids = new Wanted<Table>();
  private readonly keys = new Wanted<RuleIndex>();
  private loaded = 0;

  constructor(private readonly source: RecordSource) {}

  get<T extends Table>(table: T, id: string): Tables[T] | undefined {
    const row = this.held.get(table, id);
    if (!row) this.ids.add(table, id);
    return row;
  }

  find<I extends RuleIndex>(index: I, key: string): Indexed<I>[] {
    this.keys.add(index, key);
    return this.held.find(index, key);
  }

  /** Notes what an entry is sure to read. This only saves passes: the result is the same without it. */
  expect(entry: Entry): void {
    if ('edit' in entry) {
      const { edit } = entry;
      this.get('users', edit.userId);
      if ('recordId' in edit) this.get(edit.table, edit.recordId);
      if ('soId' in edit) {
        this.get('salesOrders', edit.soId);
        this.find('soLinesByOrder', edit.soId);
        this.find('pickSessionsByOrder', edit.soId);
      }
      return;
    }
    const { type, userId, packId, productId, toBinId, refId } = entry.movement;
    this.get('users', userId);
    this.get('packs', packId);
    if (toBinId) this.get('bins', toBinId);
    if (type === 'pick' || type === 'receive') this.get('products', productId);
    if (type === 'pick' && refId) this.get('soLines', refId);
    if (type === 'split' && refId) this.get('packs', refId);
    if (entry.pack) this.find('packByBarcode', entry.pack.barcode);
    if (entry.pack?.poLineId) this.get('poLines', entry.pack.poLineId);
  }

  /** False if nothing that was missing exists, so that the last pass saw the true records. */
  async loadMissing(): Promise<boolean> {
    const [ids, keys] = [this.ids.take(), this.keys.take()];
    const before = this.loaded;
    for (const [table, wanted] of ids) this.hold(table, await this.source.rows(table, wanted));
    for (const [index, wanted] of keys) this.hold(INDEXES[index].table, await this.source.indexed(index, wanted));
    return this.loaded > before;
  }

  private hold(table: Table, rows: Row[]): void {
    this.loaded += rows.length;
    for (const row of rows) this.held.set(table, row.id, row);
  }
}
