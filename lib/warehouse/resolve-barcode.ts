import { barcodeKey, codeKey, readSerial } from './barcodes';
import type { Records } from './indexes';
import type { Bin, Dispatch, Pack, Product, PurchaseOrder, SalesOrder } from './records';

export type Scanned =
  | { kind: 'pack'; pack: Pack }
  | { kind: 'bin'; bin: Bin }
  | { kind: 'product'; product: Product }
  | { kind: 'dispatch'; dispatch: Dispatch }
  | { kind: 'purchaseOrder'; order: PurchaseOrder }
  | { kind: 'salesOrder'; order: SalesOrder }
  /** `serial` is set for a well-formed pack barcode or note number that this device does not hold. */
  | { kind: 'unknown'; text: string; serial: string | null };

/** Says what any scanned or typed code is. Barcodes come first; SKUs and order numbers serve for typing. */
export function resolveBarcode(records: Records, text: string): Scanned {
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
  return { kind: 'unknown', text: text.trim(), serial };
}

/** "bin A-01-03", for a refusal that says what was scanned instead. */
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
      return `an unknown barcode, ${scanned.text.slice(0, 60)}`;
  }
}
