import { checked, quantity } from '@/lib/warehouse/fields';
import { isOnHand } from '@/lib/warehouse/indexes';
import type { Bin, Pack } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import type { Action } from './scene';

/** Refuses a label that no longer stands for stock, and says why. */
export function requireOnHand(pack: Pack): void {
  if (isOnHand(pack)) return;
  if (pack.voided) refuse('wrong_pack', `${pack.barcode} is void: its receipt was undone. Take the label off.`);
  refuse('wrong_pack', pack.status === 'dispatched' ? `${pack.barcode} was dispatched.` : `${pack.barcode} is empty.`);
}

/** Stores a received pack, moves a stored one, or puts a picked one back. `pack` is as it was when scanned. */
export function putAway(pack: Pack, bin: Bin): Action<void> {
  return (scene) => {
    requireOnHand(pack);
    scene.move(pack, { type: pack.status === 'received' ? 'putaway' : 'move', qty: pack.qty, toBinId: bin.id });
  };
}

export const countedQuantity = quantity('Quantity', 0);

/** Sets what the pack really holds. A pack that had left comes back into RECEIVING with that quantity. */
export function adjustPack(pack: Pack, counted: number, reason: string): Action<void> {
  return (scene) => {
    const change = checked(countedQuantity, counted, 'qty') - (isOnHand(pack) ? pack.qty : 0);
    scene.move(pack, { type: 'adjust', qty: change, reason });
  };
}
