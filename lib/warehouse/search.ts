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

/** Records never change in place, so each one's text is made once, not at every keystroke. */
const texts = new WeakMap<object, string>();

function remember(row: object, text: string): string {
  texts.set(row, text);
  return text;
}

export function matching<T extends Table>(table: T, rows: readonly Tables[T][], search: string): Tables[T][] {
  const words = searchWords(search);
  const textOf = (row: Tables[T]): string => texts.get(row) ?? remember(row, searchText(table, row));
  return words.reduce((found, word) => found.filter((row) => textOf(row).includes(word)), rows.slice());
}
