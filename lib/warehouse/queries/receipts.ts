import type { Holdings } from '@/lib/warehouse/indexes';
import type { Pack, Receipt } from '@/lib/warehouse/records';

export interface ReceiptTotals {
  packs: number;
  qty: number;
  qtyUndone: number;
  qtyRefused: number;
}

export function totalsOf({ lines }: Receipt): ReceiptTotals {
  const sum = (name: keyof ReceiptTotals): number => lines.reduce((total, line) => total + line[name], 0);
  return { packs: sum('packs'), qty: sum('qty'), qtyUndone: sum('qtyUndone'), qtyRefused: sum('qtyRefused') };
}

/** False once every pack is undone, or if all was refused. */
export function hasLabels(receipt: Receipt): boolean {
  const { qty, qtyUndone } = totalsOf(receipt);
  return qty > qtyUndone;
}

/** The packs that the receipt made, line by line, in the order of their labels. */
export function packsOfReceipt(records: Holdings, receipt: Receipt): Pack[] {
  const places = new Map(receipt.lines.map((line, index) => [line.poLineId ?? line.productId, index]));
  const placeOf = (pack: Pack): number => places.get(pack.poLineId ?? pack.productId) ?? 0;
  return records
    .find('packsByReceipt', receipt.id)
    .sort((a, b) => placeOf(a) - placeOf(b) || (a.position ?? 0) - (b.position ?? 0));
}
