import { codeKey } from '@/lib/warehouse/barcodes';
import type { Fields } from '@/lib/warehouse/fields';
import type { Records } from '@/lib/warehouse/indexes';
import { LIMITS } from '@/lib/warehouse/limits';
import { need, soLinesOf } from '@/lib/warehouse/lookups';
import type { POLine, PurchaseOrder, SalesOrder, SOLine } from '@/lib/warehouse/records';
import { requireLineCount } from '@/lib/warehouse/rules/order-parts';
import { remaining } from '@/lib/warehouse/rules/picking';
import { createRecord, deleteRecord, updateRecord } from './records';
import type { Action, Scene } from './scene';

/** A line on an order's form. A new one has no id. */
export interface LineFields {
  id?: string;
  productId: string;
  qtyOrdered: number;
}

function saveLines(
  scene: Scene,
  order: { poId: string } | { soId: string },
  lines: LineFields[],
  before: (POLine | SOLine)[],
): void {
  requireLineCount(lines.length);
  const table = 'poId' in order ? 'poLines' : 'soLines';
  const removed = new Map<string | undefined, POLine | SOLine>(before.map((line) => [line.id, line]));
  let position = before.reduce((last, line) => Math.max(last, line.position), 0);
  for (const { id, productId, qtyOrdered } of lines) {
    const line = removed.get(id);
    removed.delete(id);
    if (line) updateRecord(table, line, { productId, qtyOrdered })(scene);
    else createRecord(table, { ...order, position: (position += 1), productId, qtyOrdered })(scene);
  }
  removed.forEach((line) => deleteRecord(table, line.id)(scene));
}

/** `before` is the order as its form showed it, and is left out for a new one. Returns the order's id. */
export function savePurchaseOrder(
  { lines, ...fields }: Fields<'purchaseOrders'> & { lines: LineFields[] },
  before?: { order: PurchaseOrder; lines: POLine[] },
): Action<string> {
  return (scene) => {
    if (before) updateRecord('purchaseOrders', before.order, fields)(scene);
    const poId = before?.order.id ?? createRecord('purchaseOrders', fields)(scene);
    saveLines(scene, { poId }, lines, before?.lines ?? []);
    return poId;
  };
}

export function saveSalesOrder(
  { lines, ...fields }: Fields<'salesOrders'> & { lines: LineFields[] },
  before?: { order: SalesOrder; lines: SOLine[] },
): Action<string> {
  return (scene) => {
    if (before) updateRecord('salesOrders', before.order, fields)(scene);
    const soId = before?.order.id ?? createRecord('salesOrders', fields)(scene);
    saveLines(scene, { soId }, lines, before?.lines ?? []);
    return soId;
  };
}

export function closeShort(poId: string, reason: string): Action<void> {
  return (scene) => scene.edit({ kind: 'closeShort', poId, reason });
}

/** Takes back a short close or a cancellation. */
export function reopenPurchaseOrder(poId: string): Action<void> {
  return (scene) => scene.edit({ kind: 'reopenPurchaseOrder', poId });
}

export function cancelPurchaseOrder(poId: string): Action<void> {
  return (scene) => scene.edit({ kind: 'cancelPurchaseOrder', poId });
}

export function cancelSalesOrder(soId: string): Action<void> {
  return (scene) => scene.edit({ kind: 'cancelSalesOrder', soId });
}

export function releaseShort(soId: string, reason: string): Action<void> {
  return (scene) => scene.edit({ kind: 'releaseShort', soId, reason });
}

/** Takes back a short release or a cancellation. */
export function resumePicking(soId: string): Action<void> {
  return (scene) => scene.edit({ kind: 'resumePicking', soId });
}

/** SO-7 gives SO-7-R1, and that gives SO-7-R2. */
function restNumber(records: Records, number: string): string {
  const stem = number.replace(/-R\d+$/, '');
  for (let round = 1; ; round += 1) {
    const suffix = `-R${round}`;
    const candidate = stem.slice(0, LIMITS.code - suffix.length) + suffix;
    if (records.find('salesOrderByNumber', codeKey(candidate)).length === 0) return candidate;
  }
}

/** Makes a new order for what one that was released short does not send, and returns its id. */
export function orderTheRest(soId: string): Action<string> {
  return (scene) => {
    const { number, customer, address, reference } = need(scene.records, 'salesOrders', soId);
    const lines = soLinesOf(scene.records, soId)
      .map((line) => ({ productId: line.productId, qtyOrdered: remaining(line) }))
      .filter((line) => line.qtyOrdered > 0);
    const restOrderId = saveSalesOrder({
      number: restNumber(scene.records, number),
      customer,
      address,
      reference,
      lines,
    })(scene);
    scene.edit({ kind: 'orderRest', soId, restOrderId });
    return restOrderId;
  };
}
