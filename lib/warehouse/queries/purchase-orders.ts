import type { Holdings } from '@/lib/warehouse/indexes';
import { need, notHeld, poLinesOf } from '@/lib/warehouse/lookups';
import { byOrderAge, sortedBy } from '@/lib/warehouse/ordering';
import type { POLine, Product, PurchaseOrder, PurchaseOrderStatus, Receipt } from '@/lib/warehouse/records';
import { outstanding, receivable, takesDeliveries } from '@/lib/warehouse/rules/receiving';
import { matching, searchText, searchWords } from '@/lib/warehouse/search';

export interface OrderLine {
  line: POLine;
  product: Product;
}

export interface OrderProgress {
  lines: number;
  linesDone: number;
  ordered: number;
  /** Leaves out over-receipt, so that a surplus on one line does not hide a gap on another. */
  received: number;
}

export function orderLines(records: Holdings, poId: string): OrderLine[] {
  return poLinesOf(records, poId).map((line) => ({ line, product: need(records, 'products', line.productId) }));
}

export function progressOf(lines: readonly POLine[]): OrderProgress {
  const ordered = lines.reduce((sum, line) => sum + line.qtyOrdered, 0);
  return {
    lines: lines.length,
    linesDone: lines.filter((line) => outstanding(line) === 0).length,
    ordered,
    received: lines.reduce((sum, line) => sum - outstanding(line), ordered),
  };
}

/** Words that are not in the order's number or supplier must all be in one of its products. */
function searchOrders(records: Holdings, statuses: PurchaseOrderStatus[], search: string): PurchaseOrder[] {
  const words = searchWords(search);
  return statuses
    .flatMap((status) => records.find('purchaseOrdersByStatus', status))
    .filter((order) => {
      const text = searchText('purchaseOrders', order);
      const rest = words.filter((word) => !text.includes(word));
      if (rest.length === 0) return true;
      const products = records
        .find('poLinesByOrder', order.id)
        .flatMap((line) => records.get('products', line.productId) ?? []);
      return matching('products', products, rest.join(' ')).length > 0;
    });
}

/** Open and partial orders, oldest first. */
export function waitingOrders(records: Holdings, search: string): PurchaseOrder[] {
  return searchOrders(records, ['open', 'partial'], search).sort(byOrderAge);
}

/** Closed and cancelled orders, newest first. `older` are the server's. */
export function finishedOrders(
  records: Holdings,
  search: string,
  older: readonly PurchaseOrder[] = [],
): PurchaseOrder[] {
  const dropped = notHeld(records, 'purchaseOrders', older).filter(
    ({ status }) => status === 'closed' || status === 'cancelled',
  );
  return [...searchOrders(records, ['closed', 'cancelled'], search), ...dropped].sort((a, b) => byOrderAge(b, a));
}

export function ordersWaitingFor(records: Holdings, productId: string): PurchaseOrder[] {
  const lines = records.find('openPoLinesByProduct', productId).filter((line) => outstanding(line) > 0);
  return Array.from(new Set(lines.map((line) => line.poId)), (poId) => need(records, 'purchaseOrders', poId)).sort(
    byOrderAge,
  );
}

/** Lines that still wait come first, each group in the order's own sequence. */
export function linesToShow(lines: readonly OrderLine[], search: string): OrderLine[] {
  const found = new Set(
    matching(
      'products',
      lines.map(({ product }) => product),
      search,
    ),
  );
  const shown = lines.filter(({ product }) => found.has(product));
  return [...shown.filter(({ line }) => outstanding(line) > 0), ...shown.filter(({ line }) => outstanding(line) === 0)];
}

/** The line that a scan of the product opens. An order may have it twice, so one not yet `chosen` comes first. */
export function lineForProduct(
  records: Holdings,
  order: PurchaseOrder,
  productId: string,
  isChosen: (line: POLine) => boolean,
): POLine | undefined {
  const lines = poLinesOf(records, order.id).filter((line) => line.productId === productId);
  const waiting = lines.filter((line) => outstanding(line) > 0);
  return (
    waiting.find((line) => !isChosen(line)) ?? waiting[0] ?? lines.find((line) => canReceive(order, line)) ?? lines[0]
  );
}

export function canReceive(order: PurchaseOrder, line: POLine): boolean {
  return takesDeliveries(order) && receivable(order, line) > 0;
}

/** Newest first. */
export function receiptsOf(records: Holdings, poId: string): Receipt[] {
  return sortedBy(records.find('receiptsByOrder', poId), ({ at, id }) => at + id).reverse();
}
