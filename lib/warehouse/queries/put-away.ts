import { pickedPacks } from '@/lib/warehouse/actions/dispatching';
import { requireOnHand } from '@/lib/warehouse/actions/storing';
import { RECEIVING_BIN_ID } from '@/lib/warehouse/founding';
import type { Holdings, Records } from '@/lib/warehouse/indexes';
import { byPackAge } from '@/lib/warehouse/ordering';
import type { Bin, Pack } from '@/lib/warehouse/records';
import { resolveBarcode } from '@/lib/warehouse/resolve-barcode';
import { refuseScan } from './floor-words';
import { cancelledWithPacks } from './open-tasks';

export interface Suggestion {
  bin: Bin;
  why: 'holds' | 'held' | 'empty';
}

function firstByCode(bins: (Bin | undefined)[], fits: (bin: Bin) => boolean): Bin | undefined {
  let first: Bin | undefined;
  for (const bin of bins) if (bin && (!first || bin.code < first.code) && fits(bin)) first = bin;
  return first;
}

/**
 * An active storage bin that holds the product; else the one that last did; else the first empty one.
 * Only that last case, a product with no home, looks through the bins.
 */
export function suggestBin(records: Holdings, pack: Pack): Suggestion | undefined {
  const takes = (bin: Bin): boolean => bin.active && bin.kind === 'storage' && bin.id !== pack.binId;
  const binOf = (id: string | null | undefined): Bin | undefined => (id ? records.get('bins', id) : undefined);
  const holding = new Set(records.find('packsOnHandByProduct', pack.productId).map(({ binId }) => binId));
  const last = binOf(records.get('products', pack.productId)?.lastBinId);

  // Among several, the one last picked from: a pack that is put back goes where it came from.
  const holds = last && takes(last) && holding.has(last.id) ? last : firstByCode(Array.from(holding, binOf), takes);
  if (holds) return { bin: holds, why: 'holds' };
  if (last && takes(last)) return { bin: last, why: 'held' };
  const empty = records.inOrder('bins').find((bin) => takes(bin) && records.count('packsByBin', bin.id) === 0);
  return empty && { bin: empty, why: 'empty' };
}

/** The packs of cancelled orders, then those in RECEIVING, oldest first. */
export function packsToPutAway(records: Holdings): Pack[] {
  const toPutBack = cancelledWithPacks(records).flatMap((order) => pickedPacks(records, order.id));
  return toPutBack.concat(records.find('packsByBin', RECEIVING_BIN_ID).sort(byPackAge));
}

/** A pack is taken in hand, in place of any other. A bin comes with the pack that goes into it. */
export function readPutAwayScan(records: Records, code: string, inHand: Pack | null): { pack: Pack; bin?: Bin } {
  const scanned = resolveBarcode(records, code);
  if (scanned.kind === 'bin' && inHand) return { pack: inHand, bin: scanned.bin };
  if (scanned.kind !== 'pack') refuseScan(scanned, inHand ? 'a bin' : 'a pack first');
  requireOnHand(scanned.pack);
  return { pack: scanned.pack };
}
