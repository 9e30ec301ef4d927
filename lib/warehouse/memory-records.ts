import { INDEXES, indexKey, type Holdings, type Indexed, type IndexName } from './indexes';
import { ORDERS, type OrderedTable } from './ordering';
import type { Change, Row, Table, Tables } from './records';
import { SortedRows } from './sorted-rows';

/** Most keys have one row, which is held bare: a Map for each would triple the cost of building an index. */
type Buckets = Map<string, Row | Map<string, Row>>;

function file(buckets: Buckets, key: string, row: Row): void {
  const bucket = buckets.get(key);
  if (bucket instanceof Map) bucket.set(row.id, row);
  else if (bucket === undefined || bucket.id === row.id) buckets.set(key, row);
  else buckets.set(key, new Map<string, Row>().set(bucket.id, bucket).set(row.id, row));
}

function unfile(buckets: Buckets, key: string, id: string): void {
  const bucket = buckets.get(key);
  if (bucket instanceof Map && bucket.size > 1) bucket.delete(id);
  else buckets.delete(key);
}

/** On Hermes this is several times quicker than going through an iterator. */
function valuesOf(rows: Map<string, Row>): Row[] {
  const values: Row[] = [];
  rows.forEach((row) => values.push(row));
  return values;
}

interface Shelf {
  rows: Map<string, Row>;
  indexes: { index: IndexName; buckets: Buckets }[];
  sorted: SortedRows<Row> | null;
}

/** Records in memory. An index or an order is built when it is first read, and kept up from then on. */
export class MemoryRecords implements Holdings {
  private readonly shelves: Partial<Record<Table, Shelf>> = {};
  private readonly built: Partial<Record<IndexName, Buckets>> = {};

  get<T extends Table>(table: T, id: string): Tables[T] | undefined {
    return this.shelves[table]?.rows.get(id) as Tables[T] | undefined;
  }

  find<I extends IndexName>(index: I, key: string): Indexed<I>[] {
    const bucket = this.buckets(index).get(key);
    if (bucket === undefined) return [];
    return (bucket instanceof Map ? valuesOf(bucket) : [bucket]) as Indexed<I>[];
  }

  count(index: IndexName, key: string): number {
    const bucket = this.buckets(index).get(key);
    return bucket instanceof Map ? bucket.size : Number(bucket !== undefined);
  }

  keys(index: IndexName): string[] {
    return Array.from(this.buckets(index).keys());
  }

  inOrder<T extends OrderedTable>(table: T): readonly Tables[T][] {
    const shelf = this.shelf(table);
    shelf.sorted ??= new SortedRows(shelf.rows, ORDERS[table] as (a: Row, b: Row) => number);
    return shelf.sorted.read() as readonly Tables[T][];
  }

  all<T extends Table>(table: T): Tables[T][] {
    return valuesOf(this.shelf(table).rows) as Tables[T][];
  }

  size(table: Table): number {
    return this.shelf(table).rows.size;
  }

  /** A null row deletes. */
  set(table: Table, id: string, row: Row | null): void {
    const { rows, indexes, sorted } = this.shelf(table);
    sorted?.noteChange(id);
    const before = indexes.length > 0 ? rows.get(id) : undefined;
    if (row) rows.set(id, row);
    else rows.delete(id);
    for (const { index, buckets } of indexes) {
      const oldKey = before ? indexKey(index, before) : null;
      const newKey = row && indexKey(index, row);
      if (oldKey !== null && oldKey !== newKey) unfile(buckets, oldKey, id);
      if (row && newKey !== null) file(buckets, newKey, row);
    }
  }

  apply(changes: readonly Change[]): void {
    for (const { table, id, row } of changes) this.set(table, id, row);
  }

  private shelf(table: Table): Shelf {
    return (this.shelves[table] ??= { rows: new Map(), indexes: [], sorted: null });
  }

  private buckets(index: IndexName): Buckets {
    return (this.built[index] ??= this.build(index));
  }

  private build(index: IndexName): Buckets {
    const { rows, indexes } = this.shelf(INDEXES[index].table);
    const buckets: Buckets = new Map();
    rows.forEach((row) => {
      const key = indexKey(index, row);
      if (key !== null) file(buckets, key, row);
    });
    indexes.push({ index, buckets });
    return buckets;
  }
}
