import { barcodeKey, codeKey } from './barcodes';
import type { OrderedTable } from './ordering';
import type { Pack, Table, Tables } from './records';

interface Index<T extends Table> {
  table: T;
  /** Null leaves the record out. */
  key(row: Tables[T]): string | null;
}

function index<T extends Table>(table: T, key: (row: Tables[T]) => string | null): Index<T> {
  return { table, key };
}

/** The key of an index that is one plain list. */
export const LISTED = 'listed';

function list<T extends Table>(table: T, belongs: (row: Tables[T]) => boolean): Index<T> {
  return index(table, (row) => (belongs(row) ? LISTED : null));
}

export function isOnHand(pack: Pack): boolean {
  return pack.binId !== null;
}

/** The rules read these, so the server keeps them too. */
export const RULE_INDEXES = {
  userByEmail: index('users', (user) => user.email || null),
  activeAdmins: list('users', (user) => user.active && user.role === 'admin'),
  productBySku: index('products', (product) => codeKey(product.sku)),
  productByBarcode: index('products', (product) => product.barcode && barcodeKey(product.barcode)),
  productByCartonBarcode: index('products', (product) => product.cartonBarcode && barcodeKey(product.cartonBarcode)),
  binByCode: index('bins', (bin) => barcodeKey(bin.code)),
  binByBarcode: index('bins', (bin) => barcodeKey(bin.barcode)),
  purchaseOrderByNumber: index('purchaseOrders', (order) => codeKey(order.number)),
  poLinesByOrder: index('poLines', (line) => line.poId),
  receiptsByOrder: index('receipts', (receipt) => receipt.poId),
  packByBarcode: index('packs', (pack) => pack.barcode),
  packsByBin: index('packs', (pack) => pack.binId),
  salesOrderByNumber: index('salesOrders', (order) => codeKey(order.number)),
  soLinesByOrder: index('soLines', (line) => line.soId),
  pickSessionsByOrder: index('pickSessions', (session) => session.soId),
  dispatchByNoteNumber: index('dispatches', (dispatch) => dispatch.note.number),
  openRejections: list('rejections', (rejection) => rejection.settled === null),
  openRejectionsByOrder: index('rejections', (rejection) => (rejection.settled ? null : rejection.orderId)),
};

export const INDEXES = {
  ...RULE_INDEXES,
  purchaseOrdersByStatus: index('purchaseOrders', (order) => order.status),
  openPoLinesByProduct: index('poLines', (line) => (line.finished ? null : line.productId)),
  packsOnHandByProduct: index('packs', (pack) => (isOnHand(pack) ? pack.productId : null)),
  packsByReceipt: index('packs', (pack) => (pack.parentPackId ? null : pack.receiptId)),
  packsBySoLine: index('packs', (pack) => pack.soLineId),
  packsByLot: index('packs', (pack) => pack.lot && pack.lot.toLowerCase()),
  packsToLabel: list('packs', (pack) => isOnHand(pack) && pack.labelSentAt === null),
  salesOrdersByStatus: index('salesOrders', (order) => order.status),
  cancelledOrdersWithPacks: list('salesOrders', (order) => order.status === 'cancelled' && order.packCount > 0),
  dispatchesAwaitingFile: list('dispatches', (dispatch) => dispatch.revisions.some(({ fileKey }) => !fileKey)),
};

export type RuleIndex = keyof typeof RULE_INDEXES;
export type IndexName = keyof typeof INDEXES;
export type Indexed<I extends IndexName> = Tables[(typeof INDEXES)[I]['table']];

export function indexKey(name: IndexName, row: Tables[Table]): string | null {
  return (INDEXES[name] as Index<Table>).key(row);
}

/** What a rule can read, on a device and on the server alike. `find` gives its rows in no set order. */
export interface Records {
  get<T extends Table>(table: T, id: string): Tables[T] | undefined;
  find<I extends RuleIndex>(index: I, key: string): Indexed<I>[];
}

/** All the records that a device holds. */
export interface Holdings extends Records {
  find<I extends IndexName>(index: I, key: string): Indexed<I>[];
  count(index: IndexName, key: string): number;
  /** The keys under which the index has anything. */
  keys(index: IndexName): string[];
  all<T extends Table>(table: T): Tables[T][];
  /** The same array until the table changes. */
  inOrder<T extends OrderedTable>(table: T): readonly Tables[T][];
  size(table: Table): number;
}
