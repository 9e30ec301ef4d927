import type { Row } from './records';

/** A table's rows in order. After a change only the changed rows are sorted, and merged with the others. */
export class SortedRows<R extends Row> {
  private sorted: readonly R[];
  private readonly changed = new Set<string>();

  constructor(
    private readonly rows: ReadonlyMap<string, R>,
    private readonly compare: (a: R, b: R) => number,
  ) {
    this.sorted = Array.from(rows.values()).sort(compare);
  }

  noteChange(id: string): void {
    this.changed.add(id);
  }

  /** The same array for as long as nothing changes, and never changed in place. */
  read(): readonly R[] {
    const { changed, compare } = this;
    if (changed.size === 0) return this.sorted;
    const arrivals = Array.from(changed)
      .flatMap((id) => this.rows.get(id) ?? [])
      .sort(compare);
    const merged: R[] = [];
    let at = 0;
    for (const row of this.sorted) {
      if (changed.has(row.id)) continue;
      while (at < arrivals.length && compare(arrivals[at] as R, row) < 0) merged.push(arrivals[at++] as R);
      merged.push(row);
    }
    changed.clear();
    return (this.sorted = merged.concat(arrivals.slice(at)));
  }
}
