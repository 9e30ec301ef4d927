import fc from 'fast-check';
import type { BinLabel, PackLabel } from '@/lib/printing/labels/label';
import { DEFAULT_LABEL_SETTINGS, type LabelSettings } from '@/lib/printing/labels/settings';
import { drawSerial } from '@/lib/warehouse/barcodes';

export const BOLTS: PackLabel = {
  kind: 'pack',
  id: 'bolts',
  barcode: 'PK7H2M9XQ4TD',
  sku: 'BOLT-M8-40',
  name: 'Hex bolt M8 × 40, zinc plated, grade 8.8',
  qty: 250,
  unit: 'pcs',
  poNumber: 'PO-1042',
  received: '6 Jan 2027',
  position: '2 of 3',
  lot: 'L2701',
  expiry: '30 Jun 2028',
  soNumber: null,
};

export const SHELF: BinLabel = { kind: 'bin', id: 'shelf', code: 'A-01-03', barcode: 'A-01-03', zone: 'A' };

export function settingsFor(size: LabelSettings['size'], more: Partial<LabelSettings> = {}): LabelSettings {
  return { ...DEFAULT_LABEL_SETTINGS, size, ...more };
}

/** Labels with barcodes drawn as the app draws them. The same seed gives the same labels. */
export function randomPackLabels(count: number, seed = 1): PackLabel[] {
  const serials = fc.noBias(fc.uint8Array({ minLength: 10, maxLength: 10 }));
  return fc.sample(serials, { numRuns: count, seed }).map((bytes, index) => ({
    ...BOLTS,
    id: `pack-${index}`,
    barcode: drawSerial('PK', () => bytes),
    qty: 1 + bytes[0] * bytes[1],
    position: `${index + 1} of ${count}`,
  }));
}
