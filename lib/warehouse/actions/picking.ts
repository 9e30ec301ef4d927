import { checked, quantity } from '@/lib/warehouse/fields';
import { TOTE_BIN_ID } from '@/lib/warehouse/founding';
import type { Records } from '@/lib/warehouse/indexes';
import { binCodeOf, need, skuOf, soLinesOf } from '@/lib/warehouse/lookups';
import type { Bin, Pack, SOLine } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import { refuseAsUsed } from '@/lib/warehouse/rules/packs';
import { openSessionOf, remaining, requirePickable } from '@/lib/warehouse/rules/picking';
import { figure } from '@/lib/warehouse/wording';
import type { Action } from './scene';
import { requireOnHand } from './storing';

/** Creates the user's pick session on the order. If one is open, it is resumed and nothing is written. */
export function startPick(soId: string): Action<void> {
  return (scene) => {
    const order = need(scene.records, 'salesOrders', soId);
    requirePickable(order);
    if (order.status === 'picked' || openSessionOf(scene.records, soId, scene.author.userId)) return;
    scene.edit({ kind: 'pickScans', soId, accepted: 0, errors: 0 });
  };
}

/** `accepted` is the good scans that no pick has carried yet. */
export function countScanError(soId: string, accepted = 0): Action<void> {
  return (scene) => scene.edit({ kind: 'pickScans', soId, accepted, errors: 1 });
}

/** The order's first unfinished line that the pack, scanned in that bin, can fill. Otherwise a refusal that says why. */
export function lineForPack(records: Records, soId: string, bin: Bin | undefined, pack: Pack): SOLine {
  requirePickable(need(records, 'salesOrders', soId));
  requireOnHand(pack);
  const sku = skuOf(records, pack.productId);
  const lines = soLinesOf(records, soId).filter((line) => line.productId === pack.productId);
  if (lines.length === 0) refuse('wrong_product', `Wrong product: ${sku} is not on this order.`);
  if (pack.status === 'picked') refuse('pack_already_used', `Pack already used: ${pack.barcode} is already picked.`);
  if (pack.status === 'received') refuse('wrong_bin', `${pack.barcode} is still in RECEIVING. Put it away first.`);
  const line = lines.find((line) => remaining(line) > 0) ?? refuse('over_pick', `The order needs no more of ${sku}.`);
  if (!bin) refuse('wrong_bin', `Scan the bin first. ${pack.barcode} is stored in ${binCodeOf(records, pack.binId)}.`);
  if (pack.binId !== bin.id)
    refuse('wrong_bin', `${pack.barcode} is stored in ${binCodeOf(records, pack.binId)}, not ${bin.code}.`);
  return line;
}

export function suggestedQuantity(line: SOLine, pack: Pack): number {
  return Math.min(pack.qty, remaining(line));
}

export interface PickRequest {
  line: SOLine;
  /** As it was when scanned, so that a second tap cannot pick it again. */
  pack: Pack;
  qty: number;
  /** The good scans that led here: a bin and a pack, or only a pack. */
  scans?: number;
}

export interface Picked {
  /** The pack that goes into the tote. */
  packId: string;
  /** Set if it was split off. Both packs then need a new label. */
  parentId: string | null;
}

const pickedQuantity = quantity('Quantity');

export function pickPack({ line, pack, qty, scans = 2 }: PickRequest): Action<Picked> {
  return (scene) => {
    const now = need(scene.records, 'packs', pack.id);
    if (now.lastMovementId !== pack.lastMovementId) refuseAsUsed(now);
    if (checked(pickedQuantity, qty, 'qty') > pack.qty)
      refuse('over_pick', `${pack.barcode} holds only ${figure(pack.qty)}.`, 'qty');
    scene.edit({ kind: 'pickScans', soId: line.soId, accepted: scans, errors: 0 });
    let taken = pack;
    if (qty < pack.qty) {
      const id = scene.newId();
      const split = { type: 'split', qty, toBinId: pack.binId, refId: id } as const;
      taken = { ...pack, id, lastMovementId: scene.move(pack, split, { barcode: scene.newSerial('PK') }) };
    }
    scene.move(taken, { type: 'pick', qty, toBinId: TOTE_BIN_ID, refId: line.id });
    return { packId: taken.id, parentId: taken === pack ? null : pack.id };
  };
}
