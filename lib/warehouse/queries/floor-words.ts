import { isOnHand, type Records } from '@/lib/warehouse/indexes';
import { binCodeOf, salesOrderOf, skuOf } from '@/lib/warehouse/lookups';
import type { Pack, SalesOrder } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import { type Scanned, wrongCodeMessage } from '@/lib/warehouse/resolve-barcode';
import { figure } from '@/lib/warehouse/wording';

/** "4 × BOLT-M8". */
export function goodsOf(records: Records, { qty, productId }: Pick<Pack, 'qty' | 'productId'>): string {
  return `${figure(qty)} × ${skuOf(records, productId)}`;
}

export function orderPickedFor(records: Records, pack: Pack): SalesOrder | undefined {
  return pack.status === 'picked' ? salesOrderOf(records, pack) : undefined;
}

/** Follows the pack's barcode in a sentence: "is booked in A-01-03, holding 6". */
export function whereabouts(records: Records, pack: Pack): string {
  if (pack.voided) return 'is void';
  if (!isOnHand(pack)) return pack.status === 'dispatched' ? 'was dispatched' : 'is empty';
  const order = orderPickedFor(records, pack);
  const place = order ? `picked for ${order.number}` : `booked in ${binCodeOf(records, pack.binId)}`;
  return `is ${place}, holding ${figure(pack.qty)}`;
}

/** Refuses a code that is not what the step asks for. `wanted` is "a pack" or "a bin". */
export function refuseScan(scanned: Scanned, wanted: string): never {
  if (scanned.kind !== 'unknown' || scanned.gs1Fault) refuse('invalid', wrongCodeMessage(scanned, `Scan ${wanted}.`));
  if (scanned.serial?.startsWith('PK'))
    refuse('wrong_pack', `Unknown pack ${scanned.serial}. If it is new, wait until both devices have synced.`);
  return refuse('unknown_barcode', `Unknown barcode “${scanned.text.slice(0, 60)}”. Scan ${wanted}.`);
}
