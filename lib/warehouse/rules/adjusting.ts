import type { MovementEntry } from '@/lib/warehouse/entries';
import { RECEIVING_BIN_ID } from '@/lib/warehouse/founding';
import { isOnHand } from '@/lib/warehouse/indexes';
import { LIMITS } from '@/lib/warehouse/limits';
import type { Pack } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import { figure } from '@/lib/warehouse/wording';
import type { Booking } from './booking';
import { packAsKnown, refuseAsUsed, withQuantity, type Route } from './packs';
import { changePicked } from './picking';
import { rememberBin } from './products';
import { unreceive } from './receiving';

/** Goods that come back, or turn up after being written off, re-enter through RECEIVING. */
function bringBack(booking: Booking, pack: Pack, { movement }: MovementEntry): Route {
  const { id, qty } = movement;
  if (qty < 0 || (movement.toBinId ?? RECEIVING_BIN_ID) !== RECEIVING_BIN_ID) refuseAsUsed(pack);
  if (pack.voided) refuse('wrong_pack', `${pack.barcode} is void: its receipt was undone.`);
  if (pack.status === 'dispatched' && qty > pack.qty)
    refuse('invalid', `Only ${figure(pack.qty)} left in ${pack.barcode}, so no more can come back.`, 'qty');
  const back = {
    qty,
    status: 'received',
    binId: RECEIVING_BIN_ID,
    soLineId: null,
    labelSentAt: null,
    lastMovementId: id,
  } as const;
  booking.update('packs', pack, back);
  return { fromBinId: null, toBinId: RECEIVING_BIN_ID };
}

export function adjust(booking: Booking, entry: MovementEntry): Route {
  const { id, qty: change, reason, refId } = entry.movement;
  booking.requireAdmin('adjust stock');
  if (reason === null) refuse('invalid', 'A reason is required.', 'reason');
  if (change === 0) refuse('invalid', 'The quantity is unchanged, so there is nothing to adjust.', 'qty');
  const pack = packAsKnown(booking, entry);
  const undoes = refId !== null;
  if (undoes) unreceive(booking, pack, entry);
  if (!isOnHand(pack)) return bringBack(booking, pack, entry);

  const qty = pack.qty + change;
  if (qty < 0) refuseAsUsed(pack);
  if (qty > LIMITS.unitsPerLine) refuse('too_many', `A pack can hold at most ${figure(LIMITS.unitsPerLine)}.`, 'qty');
  if (pack.status === 'picked') changePicked(booking, pack, change);
  if (pack.status === 'stored' && qty === 0) rememberBin(booking, pack);
  booking.update('packs', pack, { ...withQuantity(qty), voided: undoes, lastMovementId: id });
  return change < 0 ? { fromBinId: pack.binId, toBinId: null } : { fromBinId: null, toBinId: pack.binId };
}
