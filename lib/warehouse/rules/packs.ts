import type { MovementEntry, NewPack } from '@/lib/warehouse/entries';
import type { Pack, PackStatus } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import type { Booking } from './booking';

/** The bins that a Movement is logged with. The rule decides them, whatever the device sent. */
export interface Route {
  fromBinId: string | null;
  toBinId: string | null;
}

export function refuseAsUsed(pack: Pack): never {
  return refuse('pack_already_used', `Pack already used: ${pack.barcode} was changed by another scan first.`);
}

/** First wins: the pack, provided that it is still as the entry's device knew it. */
export function packAsKnown(
  booking: Booking,
  { movement, basedOn }: MovementEntry,
  statuses?: readonly PackStatus[],
): Pack {
  const pack = booking.need('packs', movement.packId);
  const overtaken = basedOn !== undefined && basedOn !== pack.lastMovementId && booking.terms.rerun !== 'bookAsDone';
  const elsewhere = movement.fromBinId !== null && movement.fromBinId !== pack.binId;
  if (overtaken || elsewhere || (statuses && !statuses.includes(pack.status))) refuseAsUsed(pack);
  if (movement.productId !== pack.productId) refuse('wrong_product', `${pack.barcode} holds another product.`);
  return pack;
}

/** For a Movement that takes the pack as it is, quantity and all. */
export function wholePackAsKnown(booking: Booking, entry: MovementEntry, statuses: readonly PackStatus[]): Pack {
  requirePositive(entry);
  const pack = packAsKnown(booking, entry, statuses);
  return entry.movement.qty === pack.qty ? pack : refuseAsUsed(pack);
}

export function requirePositive({ movement }: MovementEntry): void {
  if (movement.qty < 1) refuse('invalid', 'Quantity must be a whole number, 1 or more.', 'qty');
}

export function newPackOf(booking: Booking, { movement, pack }: MovementEntry): NewPack {
  if (!pack) refuse('malformed', `A ${movement.type} needs the new pack.`);
  if (booking.find('packByBarcode', pack.barcode).length > 0)
    refuse('duplicate', `Another pack has the barcode ${pack.barcode}.`);
  return pack;
}

/** A new quantity makes the label wrong, and an empty pack is consumed. */
export function withQuantity(qty: number): Partial<Pack> {
  return qty > 0 ? { qty, labelSentAt: null } : { qty, status: 'consumed', binId: null, soLineId: null };
}
