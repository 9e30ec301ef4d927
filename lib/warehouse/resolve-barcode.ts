import { barcodeKey, codeKey, readSerial } from './barcodes';
import { readGs1, type Gs1Code } from './gs1';
import type { Records } from './indexes';
import type { Bin, Dispatch, Pack, Product, PurchaseOrder, SalesOrder } from './records';

/** What a GS1 code says of the goods, beyond their product. */
export interface Carton {
  packSize: number | null;
  lot: string | null;
  expiry: string | null;
}

export type Scanned =
  | { kind: 'pack'; pack: Pack }
  | { kind: 'bin'; bin: Bin }
  | { kind: 'product'; product: Product; carton?: Carton }
  | { kind: 'dispatch'; dispatch: Dispatch }
  | { kind: 'purchaseOrder'; order: PurchaseOrder }
  | { kind: 'salesOrder'; order: SalesOrder }
  /** `serial` is set for a well-formed pack barcode or note number that this device does not hold. */
  | { kind: 'unknown'; text: string; serial: string | null; gs1Fault?: string };

/** Some scanners put the kind of barcode first: "]E0" for an EAN-13. */
const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;

/** Says what any scanned or typed code is. The warehouse's own codes come first, since many would also parse as GS1. */
export function resolveBarcode(records: Records, text: string): Scanned {
  const code = text.trim();
  const known = lookUp(records, code);
  if (known.kind !== 'unknown') return known;
  const plain = SYMBOLOGY_PREFIX.test(code) ? lookUp(records, code.replace(SYMBOLOGY_PREFIX, '')) : known;
  const gs1 = plain.kind === 'unknown' ? readGs1(code) : null;
  if (!gs1) return plain;
  if (!gs1.ok) return { ...known, gs1Fault: gs1.refusal.message };
  return cartonOf(records, gs1.value) ?? { ...known, gs1Fault: `for ${gs1.value.gtin}, which is no product's barcode` };
}

function cartonOf(records: Records, { gtin, ofContents, count, lot, expiry }: Gs1Code): Scanned | undefined {
  // An EAN-8 is padded to 14 digits like the others.
  const keys = [gtin, gtin.replace(/^0{6}/, '')];
  const [unit] = keys.flatMap((key) => records.find('productByBarcode', key));
  const product = unit ?? keys.flatMap((key) => records.find('productByCartonBarcode', key))[0];
  // A pallet label counts cartons, which says nothing of the units in each.
  const packSize = ofContents && !unit ? null : count;
  return product && { kind: 'product', product, carton: { packSize, lot, expiry } };
}

/** Barcodes come first; SKUs and order numbers serve for typing. */
function lookUp(records: Records, text: string): Scanned {
  const serial = readSerial(text);
  if (serial) {
    const [pack] = records.find('packByBarcode', serial);
    if (pack) return { kind: 'pack', pack };
    const [dispatch] = records.find('dispatchByNoteNumber', serial);
    if (dispatch) return { kind: 'dispatch', dispatch };
  }
  const key = barcodeKey(text);
  const bin = records.find('binByBarcode', key)[0] ?? records.find('binByCode', key)[0];
  if (bin) return { kind: 'bin', bin };
  const code = codeKey(text);
  const product =
    records.find('productByBarcode', key)[0] ??
    records.find('productByCartonBarcode', key)[0] ??
    records.find('productBySku', code)[0];
  if (product) return { kind: 'product', product };
  const [purchaseOrder] = records.find('purchaseOrderByNumber', code);
  if (purchaseOrder) return { kind: 'purchaseOrder', order: purchaseOrder };
  const [salesOrder] = records.find('salesOrderByNumber', code);
  if (salesOrder) return { kind: 'salesOrder', order: salesOrder };
  return { kind: 'unknown', text, serial };
}

/** Says what was scanned instead, and then what to do. */
export function wrongCodeMessage(scanned: Scanned, advice: string): string {
  return `That is ${describeScanned(scanned)}. ${advice}`;
}

/** "bin A-01-03". */
export function describeScanned(scanned: Scanned): string {
  switch (scanned.kind) {
    case 'pack':
      return `pack ${scanned.pack.barcode}`;
    case 'bin':
      return `bin ${scanned.bin.code}`;
    case 'product':
      return `product ${scanned.product.sku}`;
    case 'dispatch':
      return `dispatch note ${scanned.dispatch.note.number}`;
    case 'purchaseOrder':
    case 'salesOrder':
      return `order ${scanned.order.number}`;
    case 'unknown':
      return scanned.gs1Fault ? `a GS1 code ${scanned.gs1Fault}` : `an unknown barcode, ${scanned.text.slice(0, 60)}`;
  }
}
