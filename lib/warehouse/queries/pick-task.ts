import { pickedPacks } from '@/lib/warehouse/actions/dispatching';
import { lineForPack } from '@/lib/warehouse/actions/picking';
import { isOnHand, type Holdings, type Records } from '@/lib/warehouse/indexes';
import { need, soLinesOf } from '@/lib/warehouse/lookups';
import { byOrderAge, byPackAge } from '@/lib/warehouse/ordering';
import type { Bin, Pack, SalesOrder, SalesOrderStatus, SOLine } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import { resolveBarcode } from '@/lib/warehouse/resolve-barcode';
import { remaining } from '@/lib/warehouse/rules/picking';
import { refuseScan } from './floor-words';

/** Oldest first. */
export function salesOrdersWith(records: Holdings, statuses: SalesOrderStatus[]): SalesOrder[] {
  return statuses.flatMap((status) => records.find('salesOrdersByStatus', status)).sort(byOrderAge);
}

export interface PickSource {
  bin: Bin;
  qty: number;
  packs: number;
  oldest: Pack;
}

export interface StockToPick {
  /** The bins that hold the product, the one with the oldest pack first. */
  sources: PickSource[];
  stored: number;
  /** Not yet put away, so it cannot be picked. */
  inReceiving: number;
}

export function stockToPick(records: Holdings, productId: string): StockToPick {
  const byBin = new Map<string | null, PickSource>();
  let stored = 0;
  let inReceiving = 0;
  for (const pack of records.find('packsOnHandByProduct', productId)) {
    if (pack.status === 'received') inReceiving += pack.qty;
    if (pack.status !== 'stored') continue;
    const source = byBin.get(pack.binId) ?? { bin: need(records, 'bins', pack.binId), qty: 0, packs: 0, oldest: pack };
    source.qty += pack.qty;
    source.packs += 1;
    if (byPackAge(pack, source.oldest) < 0) source.oldest = pack;
    byBin.set(pack.binId, source);
    stored += pack.qty;
  }
  return { sources: Array.from(byBin.values()).sort((a, b) => byPackAge(a.oldest, b.oldest)), stored, inReceiving };
}

/** The order's unfinished lines that this bin has stock for. */
export function linesServedBy(records: Records, soId: string, binId: string): SOLine[] {
  const here = new Set(records.find('packsByBin', binId).map(({ productId }) => productId));
  return soLinesOf(records, soId).filter((line) => remaining(line) > 0 && here.has(line.productId));
}

export function linesComplete(lines: readonly SOLine[]): number {
  return lines.filter((line) => remaining(line) === 0).length;
}

export interface LineToPick {
  line: SOLine;
  /** The scanned bin, if it has stock for this line. */
  binId: string | null;
}

/** What can be picked in the scanned bin comes first, and finished lines last. */
export function linesInWorkOrder(records: Records, soId: string, binId: string | null): LineToPick[] {
  const here = new Set(binId ? linesServedBy(records, soId, binId) : []);
  const rank = (line: SOLine): number => (here.has(line) ? 0 : remaining(line) > 0 ? 1 : 2);
  return soLinesOf(records, soId)
    .sort((a, b) => rank(a) - rank(b))
    .map((line) => ({ line, binId: here.has(line) ? binId : null }));
}

export type PickScan = { bin: Bin } | { pack: Pack; line: SOLine };

/** What a scan means to a picker who stands at `bin`, or a refusal that says why it is wrong. */
export function readPickScan(records: Records, soId: string, code: string, bin: Bin | undefined): PickScan {
  const scanned = resolveBarcode(records, code);
  if (scanned.kind === 'pack') return { pack: scanned.pack, line: lineForPack(records, soId, bin, scanned.pack) };
  if (scanned.kind !== 'bin') refuseScan(scanned, bin ? "a pack's label" : 'a bin');
  if (scanned.bin.kind !== 'storage')
    refuse('wrong_bin', `Nothing is picked from ${scanned.bin.code}. Scan a storage bin.`);
  if (!scanned.bin.active) refuse('inactive_bin', `Bin ${scanned.bin.code} is inactive.`);
  return { bin: scanned.bin };
}

/** A split leaves the child with no label, and the parent's with the wrong quantity. */
export function labelsOwedBy(records: Records, child: Pack): Pack[] {
  const parent = child.parentPackId ? records.get('packs', child.parentPackId) : undefined;
  if (child.parentPackId === null) return [];
  return [child, parent].filter((pack): pack is Pack => !!pack && isOnHand(pack) && pack.labelSentAt === null);
}

export function splitLabelsToPrint(records: Holdings, soId: string): string[] {
  const packs = pickedPacks(records, soId).flatMap((pack) => labelsOwedBy(records, pack));
  return Array.from(new Set(packs.map(({ id }) => id)));
}
