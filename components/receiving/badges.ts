import type { BadgeProps } from '@/components/badge';
import type { ChosenLine } from '@/lib/warehouse/delivery';
import { describePacks } from '@/lib/warehouse/pack-plan';
import type { ReceiptTotals } from '@/lib/warehouse/queries/receipts';
import { counted, figure } from '@/lib/warehouse/wording';

function damaged(qty = 0): BadgeProps[] {
  return qty > 0 ? [{ label: `${figure(qty)} damaged`, tone: 'danger' }] : [];
}

export function chosenBadges({ rows, refused }: ChosenLine): BadgeProps[] {
  const packs: BadgeProps[] = rows.length > 0 ? [{ label: describePacks(rows), tone: 'info' }] : [];
  return [...packs, ...damaged(refused?.qty)];
}

/** For a whole receipt, or for one of its lines. */
export function receiptBadges({ packs, qty, qtyUndone, qtyRefused }: ReceiptTotals): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (qty > qtyUndone) badges.push({ label: counted(packs, 'pack'), tone: 'success' });
  if (qtyUndone > 0)
    badges.push({ label: qtyUndone === qty ? 'Undone' : `${counted(qtyUndone, 'unit')} undone`, tone: 'neutral' });
  return [...badges, ...damaged(qtyRefused)];
}
