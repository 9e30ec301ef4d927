import { indexKey, isOnHand } from './indexes';
import type { PurchaseOrder, SalesOrder, Table, Tables } from './records';

export function isPurchaseOrderLive(order: PurchaseOrder): boolean {
  return order.status === 'open' || order.status === 'partial';
}

/** A cancelled order stays live until its picked packs are put back. */
export function isSalesOrderLive(order: SalesOrder): boolean {
  return order.status === 'cancelled' ? order.packCount > 0 : order.status !== 'dispatched';
}

const LIVE: { [T in Table]?: (row: Tables[T]) => boolean } = {
  purchaseOrders: isPurchaseOrderLive,
  poLines: (line) => !line.finished,
  receipts: (receipt) => !receipt.finished,
  packs: isOnHand,
  salesOrders: isSalesOrderLive,
  soLines: (line) => !line.finished,
  pickSessions: (session) => session.finishedAt === null,
  dispatches: (dispatch) => indexKey('dispatchesAwaitingFile', dispatch) !== null,
  movements: () => false,
  rejections: (rejection) => rejection.settled === null,
};

/**
 * A device keeps every live record, and the others while their `seq` is above its history floor.
 * The rules rewrite a finished order together with its parts, so they are kept, dropped and revived whole.
 */
export function isLive<T extends Table>(table: T, row: Tables[T]): boolean {
  return LIVE[table]?.(row) ?? true;
}
