import type { Records } from './indexes';
import { compareText } from './ordering';
import type { Pack, POLine, SalesOrder, SOLine, Table, Tables } from './records';
import { refuse } from './refusal';

export const NOUNS: Record<Table, string> = {
  users: 'user',
  organisations: 'organisation',
  logos: 'logo',
  products: 'product',
  bins: 'bin',
  purchaseOrders: 'purchase order',
  poLines: 'purchase order line',
  receipts: 'receipt',
  packs: 'pack',
  salesOrders: 'sales order',
  soLines: 'sales order line',
  pickSessions: 'pick session',
  dispatches: 'shipment',
  movements: 'Movement',
  rejections: 'rejected action',
};

/** The record, or a refusal that says it is missing. */
export function need<T extends Table>(records: Records, table: T, id: string | null | undefined): Tables[T] {
  return (id ? records.get(table, id) : undefined) ?? refuse('not_found', `That ${NOUNS[table]} does not exist.`);
}

/** Of the server's rows, those that the device lacks. Its own copy wins, since it has the changes that are not sent yet. */
export function notHeld<T extends Table>(records: Records, table: T, older: readonly Tables[T][]): Tables[T][] {
  return older.filter(({ id }) => !records.get(table, id));
}

export function skuOf(records: Records, productId: string): string {
  return records.get('products', productId)?.sku ?? 'an unknown product';
}

export function binCodeOf(records: Records, binId: string | null): string {
  return (binId && records.get('bins', binId)?.code) ?? 'no bin';
}

export function userNameOf(records: Records, userId: string): string {
  return records.get('users', userId)?.displayName ?? 'Unknown user';
}

/** The order that the pack was picked for, also once it has left. */
export function salesOrderOf(records: Records, pack: Pack): SalesOrder | undefined {
  const line = pack.soLineId ? records.get('soLines', pack.soLineId) : undefined;
  return line && records.get('salesOrders', line.soId);
}

/** Two admins may add a line at the same position offline, so the id breaks ties. */
function inOrder<Line extends POLine | SOLine>(lines: Line[]): Line[] {
  return lines.sort((a, b) => a.position - b.position || compareText(a.id, b.id));
}

export function poLinesOf(records: Records, poId: string): POLine[] {
  return inOrder(records.find('poLinesByOrder', poId));
}

export function soLinesOf(records: Records, soId: string): SOLine[] {
  return inOrder(records.find('soLinesByOrder', soId));
}
