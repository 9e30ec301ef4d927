import type { Table, Tables } from './records';

const SEARCHED: { [T in Table]?: (row: Tables[T]) => (string | null)[] } = {
  users: (user) => [user.displayName, user.email],
  products: (product) => [product.sku, product.name, product.barcode, product.cartonBarcode],
  bins: (bin) => [bin.code, bin.barcode, bin.zone],
  purchaseOrders: (order) => [order.number, order.supplier],
  receipts: (receipt) => [receipt.deliveryNote],
  packs: (pack) => [pack.barcode, pack.lot],
  salesOrders: (order) => [order.number, order.customer, order.reference],
  dispatches: ({ note, carrier, trackingRef }) => [
    note.number,
    note.order.number,
    note.order.customer,
    note.order.reference,
    carrier,
    trackingRef,
  ],
};

/** A record matches a search when this contains every one of `searchWords`. */
export function searchText<T extends Table>(table: T, row: Tables[T]): string {
  return SEARCHED[table]?.(row).join(' ').toLowerCase() ?? '';
}

export function searchWords(search: string): string[] {
  return search.toLowerCase().split(/\s+/).filter(Boolean);
}

/** Records and their lists never change in place, so these are made once, not at every keystroke. */
const textOfRow = new WeakMap<object, string>();
const textsOfList = new WeakMap<object, string[]>();

function kept<T>(made: WeakMap<object, T>, key: object, value: T): T {
  made.set(key, value);
  return value;
}

export function matching<T extends Table>(table: T, rows: readonly Tables[T][], search: string): Tables[T][] {
  const words = searchWords(search);
  if (words.length === 0) return rows.slice();
  const textOf = (row: Tables[T]): string => textOfRow.get(row) ?? kept(textOfRow, row, searchText(table, row));
  const texts = textsOfList.get(rows) ?? kept(textsOfList, rows, rows.map(textOf));
  const [first = '', ...others] = words;
  return rows.filter((_, at) => texts[at]?.includes(first) && others.every((word) => texts[at]?.includes(word)));
}
