import type { Bin, Movement, Pack, Product, Rejection, User } from './records';

/** Code-point order: the same on every device, and far quicker than a collator. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** Sorts in place by a text key. */
export function sortedBy<Row>(rows: Row[], key: (row: Row) => string): Row[] {
  return rows.sort((a, b) => compareText(key(a), key(b)));
}

/** The order in which each of these tables is listed. */
export const ORDERS = {
  users: (a: User, b: User) => compareText(a.displayName.toLowerCase(), b.displayName.toLowerCase()),
  products: (a: Product, b: Product) => compareText(a.sku, b.sku),
  bins: (a: Bin, b: Bin) => compareText(a.code, b.code),
  /** Newest first, by the server's sequence and not by any clock. */
  movements: (a: Movement, b: Movement) => b.seq - a.seq,
};

export type OrderedTable = keyof typeof ORDERS;

/** Oldest first. Packs of one receipt keep the order of their labels. */
export function byPackAge(a: Pack, b: Pack): number {
  return (
    compareText(a.receivedAt, b.receivedAt) ||
    compareText(a.productId, b.productId) ||
    (a.position ?? 0) - (b.position ?? 0) ||
    compareText(a.barcode, b.barcode)
  );
}

type Numbered = { createdAt: string; number: string };

/** Oldest first. */
export function byOrderAge(a: Numbered, b: Numbered): number {
  return compareText(a.createdAt, b.createdAt) || compareText(a.number, b.number);
}

/** Oldest first, so the cause comes before what built on it. */
export function byRejectionAge(a: Rejection, b: Rejection): number {
  return a.rejectedSeq - b.rejectedSeq;
}
