import { checked, quantity } from './fields';
import { counted, figure } from './wording';

/** So many units, to be packed by that size. */
export interface PackRow {
  qty: number;
  packSize: number;
}

export const receivedQuantity = quantity('Quantity received');
export const packSizeQuantity = quantity('Pack size');

export function packCount(rows: readonly PackRow[]): number {
  return rows.reduce((count, { qty, packSize }) => {
    return count + Math.ceil(checked(receivedQuantity, qty, 'qty') / checked(packSizeQuantity, packSize, 'packSize'));
  }, 0);
}

/** Each pack's quantity. The last one holds the remainder. */
export function packQuantities({ qty, packSize }: PackRow): number[] {
  return Array.from({ length: Math.ceil(qty / packSize) }, (_, index) => Math.min(packSize, qty - index * packSize));
}

/** "3 packs: 2 × 10 + 1 × 5". */
export function describePacks(rows: readonly PackRow[]): string {
  const total = packCount(rows);
  const bySize = new Map<number, number>();
  const add = (size: number, count: number): void => {
    if (size > 0 && count > 0) bySize.set(size, (bySize.get(size) ?? 0) + count);
  };
  for (const { qty, packSize } of rows) {
    add(packSize, Math.floor(qty / packSize));
    add(qty % packSize, 1);
  }
  return `${counted(total, 'pack')}: ${Array.from(bySize, ([size, count]) => `${figure(count)} × ${figure(size)}`).join(' + ')}`;
}
