import { dayInWords } from '@/lib/warehouse/days';
import type { Holdings } from '@/lib/warehouse/indexes';
import { salesOrderOf } from '@/lib/warehouse/lookups';
import type { Bin, Pack } from '@/lib/warehouse/records';
import { figure } from '@/lib/warehouse/wording';

/** What a pack's label says. */
export interface PackLabel {
  kind: 'pack';
  id: string;
  barcode: string;
  sku: string;
  name: string;
  qty: number;
  unit: string;
  poNumber: string | null;
  received: string;
  /** "2 of 3". */
  position: string | null;
  lot: string | null;
  expiry: string | null;
  soNumber: string | null;
}

export interface BinLabel extends Pick<Bin, 'id' | 'code' | 'barcode' | 'zone'> {
  kind: 'bin';
}

export type Label = PackLabel | BinLabel;

/** A pack's label as of now: its own barcode, with today's quantity. */
export function packLabel(records: Holdings, pack: Pack): PackLabel | undefined {
  const product = records.get('products', pack.productId);
  if (!product) return undefined;

  return {
    kind: 'pack',
    id: pack.id,
    barcode: pack.barcode,
    sku: product.sku,
    name: product.name,
    qty: pack.qty,
    unit: product.unit,
    poNumber: pack.poNumber,
    received: dayInWords(pack.receivedAt),
    position: pack.position && pack.positionOf ? `${figure(pack.position)} of ${figure(pack.positionOf)}` : null,
    lot: pack.lot,
    expiry: pack.expiry && dayInWords(pack.expiry),
    soNumber: salesOrderOf(records, pack)?.number ?? null,
  };
}

export function binLabel({ id, code, barcode, zone }: Bin): BinLabel {
  return { kind: 'bin', id, code, barcode, zone };
}

export function describeLabel(label: Label): string {
  return label.kind === 'bin'
    ? `Bin ${label.code}`
    : `${label.barcode}, ${figure(label.qty)} ${label.unit} of ${label.sku}`;
}

/** Shown when choosing a size, and printed as a roll's test label. */
export const SAMPLE_LABEL: PackLabel = {
  kind: 'pack',
  id: 'sample',
  barcode: 'PKTESTTESTXX',
  sku: 'SAMPLE-01',
  name: 'Test label, not a real pack',
  qty: 250,
  unit: 'pcs',
  poNumber: 'PO-1001',
  received: '6 Jan 2027',
  position: '2 of 3',
  lot: 'L2701',
  expiry: '30 Jun 2028',
  soNumber: null,
};
