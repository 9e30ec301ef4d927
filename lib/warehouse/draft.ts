import { INDEXES, type Indexed, type Records, type RuleIndex } from './indexes';
import { MemoryRecords } from './memory-records';
import type { Change, Row, Table, Tables } from './records';

/** Changes laid over other records, which stay as they are. */
export class Draft implements Records {
  private readonly changed = new Map<Table, Map<string, Change>>();
  private readonly written = new MemoryRecords();

  constructor(private readonly base: Records) {}

  get<T extends Table>(table: T, id: string): Tables[T] | undefined {
    const change = this.changed.get(table)?.get(id);
    return change ? ((change.row ?? undefined) as Tables[T] | undefined) : this.base.get(table, id);
  }

  find<I extends RuleIndex>(index: I, key: string): Indexed<I>[] {
    const found = this.base.find(index, key);
    const changed = this.changed.get(INDEXES[index].table);
    return changed ? found.filter((row) => !changed.has(row.id)).concat(this.written.find(index, key)) : found;
  }

  /** A null row deletes. */
  set(table: Table, id: string, row: Row | null): void {
    let changed = this.changed.get(table);
    if (!changed) this.changed.set(table, (changed = new Map()));
    changed.set(id, { table, id, row });
    this.written.set(table, id, row);
  }

  apply(changes: readonly Change[]): void {
    for (const { table, id, row } of changes) this.set(table, id, row);
  }

  /** Each changed record once, as it ends up. */
  changes(): Change[] {
    const changes: Change[] = [];
    this.changed.forEach((changed) => changed.forEach((change) => changes.push(change)));
    return changes;
  }
}
