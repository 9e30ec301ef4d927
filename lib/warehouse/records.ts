import type { Entry, MovementFacts, Note } from './entries';
import type { RefusalCode } from './refusal';

/** Times are ISO 8601 in UTC. Days (expiry) are YYYY-MM-DD. */
interface Stamped {
  id: string;
  /** The server's sequence at the record's last change. Above UNCONFIRMED_SEQ while that change is only on a device. */
  seq: number;
}

/** A device numbers its pending changes from here, so that they sort after all that the server has confirmed. */
export const UNCONFIRMED_SEQ = 2 ** 50;

export type Role = 'admin' | 'staff';

export interface User extends Stamped {
  /** Empty in the copy that a colleague on staff gets. */
  email: string;
  displayName: string;
  role: Role;
  active: boolean;
  createdAt: string;
}

export interface Organisation extends Stamped {
  name: string | null;
  address: string | null;
  contact: string | null;
  logoId: string | null;
}

/** Never changed, so that an old note keeps the logo that it was made with. */
export interface Logo extends Stamped {
  dataUri: string;
  width: number;
  height: number;
}

export interface Product extends Stamped {
  sku: string;
  name: string;
  barcode: string | null;
  cartonBarcode: string | null;
  unit: string;
  /** The size last received. */
  packSize: number | null;
  /** The storage bin that a pack of it last left. */
  lastBinId: string | null;
  active: boolean;
}

export type BinKind = 'storage' | 'receiving' | 'tote' | 'dispatch';

export interface Bin extends Stamped {
  code: string;
  barcode: string;
  zone: string;
  kind: BinKind;
  active: boolean;
}

export type PurchaseOrderStatus = 'open' | 'partial' | 'closed' | 'cancelled';

export interface PurchaseOrder extends Stamped {
  number: string;
  supplier: string;
  status: PurchaseOrderStatus;
  allowOverReceipt: boolean;
  closedShortReason: string | null;
  createdBy: string;
  createdAt: string;
}

interface OrderPart extends Stamped {
  /** Follows its order: true once that is closed, dispatched or cancelled. */
  finished: boolean;
}

export interface POLine extends OrderPart {
  poId: string;
  position: number;
  productId: string;
  qtyOrdered: number;
  qtyReceived: number;
}

export interface ReceiptLine {
  /** Null for opening stock. */
  poLineId: string | null;
  productId: string;
  qty: number;
  packs: number;
  qtyUndone: number;
  qtyRefused: number;
  refusedReason: string | null;
}

export interface Receipt extends OrderPart {
  /** Null for opening stock. */
  poId: string | null;
  deliveryNote: string | null;
  lines: ReceiptLine[];
  userId: string;
  at: string;
}

export type PackStatus = 'received' | 'stored' | 'picked' | 'dispatched' | 'consumed';

export interface Pack extends Stamped {
  barcode: string;
  productId: string;
  qty: number;
  binId: string | null;
  status: PackStatus;
  parentPackId: string | null;
  poLineId: string | null;
  soLineId: string | null;
  createdAt: string;
  /** The stock's age, which a split child keeps. */
  receivedAt: string;
  lastMovementId: string;
  lot: string | null;
  expiry: string | null;
  receiptId: string | null;
  dispatchId: string | null;
  /** As printed on the label, which outlives the order on a device. */
  poNumber: string | null;
  /** "2 of 3" within its line of the receipt. Null for a split child. */
  position: number | null;
  positionOf: number | null;
  /** What the receipt booked. Null once the pack was split or shipped, when that can no longer be undone. */
  qtyBooked: number | null;
  /** Its receipt was undone. */
  voided: boolean;
  /** Null while no label with today's quantity was sent to print. */
  labelSentAt: string | null;
}

export type SalesOrderStatus = 'open' | 'picking' | 'picked' | 'dispatched' | 'cancelled';

export interface SalesOrder extends Stamped {
  number: string;
  customer: string;
  address: string | null;
  reference: string | null;
  status: SalesOrderStatus;
  /** Packs picked for it. */
  packCount: number;
  /** Stays true after a pick is put back: the order is no longer a draft. */
  hasPicks: boolean;
  pickStarted: boolean;
  releasedShortReason: string | null;
  /** The order that was made for what this one could not send. */
  restOrderId: string | null;
  dispatchId: string | null;
  createdBy: string;
  createdAt: string;
}

export interface SOLine extends OrderPart {
  soId: string;
  position: number;
  productId: string;
  qtyOrdered: number;
  qtyPicked: number;
  /** A pick session has counted it as completed. Putting a pack back and picking again does not count twice. */
  credited?: true;
}

export interface PickSession extends Stamped {
  soId: string;
  userId: string;
  startedAt: string;
  /** The time of its last scan, set once the order needs no more picking. */
  finishedAt: string | null;
  lastScanAt: string;
  scanErrors: number;
  scansAccepted: number;
  linesCompleted: number;
}

export type DispatchStatus = 'verified' | 'shipped' | 'delivered';

export interface NoteRevision {
  revision: number;
  carrier: string;
  trackingRef: string | null;
  userId: string;
  at: string;
  /** The device that owes the server this revision's PDF. */
  deviceId: string;
  fileKey: string | null;
}

export interface Dispatch extends Stamped {
  soId: string;
  carrier: string;
  trackingRef: string | null;
  status: DispatchStatus;
  /** The latest revision's PDF, once it is stored. */
  noteFileKey: string | null;
  note: Note;
  revisions: NoteRevision[];
  steps: { status: DispatchStatus; userId: string; at: string }[];
  userId: string;
  createdAt: string;
}

export interface Movement extends MovementFacts, Stamped {
  deviceId: string;
  /** The admin who sent it on its author's behalf. */
  sentBy?: string;
}

export type MovementType = Movement['type'];

export type Settlement = 'putBack' | 'tryAgain' | 'bookAsDone' | 'adjusted';

/** An action that the server refused. Its id is that of the action's first entry. */
export interface Rejection extends Stamped {
  userId: string;
  at: string;
  reason: RefusalCode;
  /** The refusal in words, with the figures that held then. */
  message: string;
  entries: Entry[];
  /** The purchase or sales order that it concerns. */
  orderId: string | null;
  /** Where it stands among rejections. Unlike `seq`, it never changes. */
  rejectedSeq: number;
  /** It had been applied before a restore, so it goes through as soon as what it built on is back. */
  wasApplied: boolean;
  settled: { how: Settlement; userId: string; at: string } | null;
}

export interface Tables {
  users: User;
  organisations: Organisation;
  logos: Logo;
  products: Product;
  bins: Bin;
  purchaseOrders: PurchaseOrder;
  poLines: POLine;
  receipts: Receipt;
  packs: Pack;
  salesOrders: SalesOrder;
  soLines: SOLine;
  pickSessions: PickSession;
  dispatches: Dispatch;
  movements: Movement;
  rejections: Rejection;
}

export type Table = keyof Tables;

export const TABLES = [
  'users',
  'organisations',
  'logos',
  'products',
  'bins',
  'purchaseOrders',
  'poLines',
  'receipts',
  'packs',
  'salesOrders',
  'soLines',
  'pickSessions',
  'dispatches',
  'movements',
  'rejections',
] as const satisfies readonly Table[];

export type Row = Tables[Table];

/** Records are never changed in place. A null row is a deletion. */
export interface Change {
  table: Table;
  id: string;
  row: Row | null;
}

export type RowsByTable = { [T in Table]: Tables[T][] };
