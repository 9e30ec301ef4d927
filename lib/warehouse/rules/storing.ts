import type { MovementEntry } from '@/lib/warehouse/entries';
import type { Bin } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import type { Booking } from './booking';
import { wholePackAsKnown, type Route } from './packs';
import { changePicked } from './picking';

export function requireStorageBin(bin: Bin): void {
  if (!bin.active) refuse('inactive_bin', `Bin ${bin.code} is inactive. Choose another bin.`);
  if (bin.kind !== 'storage') refuse('wrong_bin', `${bin.code} is not a storage bin. Choose another bin.`);
}

/** A putaway stores a received pack. A move takes a stored pack elsewhere, or puts a picked one back. */
export function store(booking: Booking, entry: MovementEntry): Route {
  const { id, type, fromBinId, toBinId } = entry.movement;
  if (type === 'move' && fromBinId === null) refuse('malformed', 'A move needs its fromBinId.');
  const pack = wholePackAsKnown(booking, entry, type === 'putaway' ? ['received'] : ['stored', 'picked']);
  const bin = booking.need('bins', toBinId);
  requireStorageBin(bin);
  if (bin.id === pack.binId) refuse('wrong_bin', `${pack.barcode} is already in ${bin.code}.`);
  if (pack.status === 'picked') changePicked(booking, pack, -pack.qty);
  booking.update('packs', pack, { status: 'stored', binId: bin.id, soLineId: null, lastMovementId: id });
  return { fromBinId: pack.binId, toBinId: bin.id };
}
