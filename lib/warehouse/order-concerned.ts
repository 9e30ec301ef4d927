import { bodyOf, type Edit, type Entry, type MovementFacts } from './entries';
import { id } from './fields';
import type { Records } from './indexes';

type OrderId = string | null | undefined;

function orderOfMovement(records: Records, { type, refId }: MovementFacts): OrderId {
  if (refId === null) return null;
  if (type === 'pick') return records.get('soLines', refId)?.soId;
  return type === 'adjust' ? records.get('receipts', refId)?.poId : null;
}

function orderOfEdit(records: Records, edit: Edit): OrderId {
  if ('poId' in edit) return edit.poId;
  if ('soId' in edit) return edit.soId;
  if (!('table' in edit)) return null;
  const { table, recordId } = edit;
  if (table === 'purchaseOrders' || table === 'salesOrders') return recordId;
  if (table !== 'poLines' && table !== 'soLines') return null;
  const line: Record<string, unknown> = { ...('fields' in edit && edit.fields), ...records.get(table, recordId) };
  return id.safeParse(line.poId ?? line.soId).data;
}

/** The purchase or sales order that shows a warning if this action is rejected. */
export function orderConcerned(records: Records, entries: Entry[]): string | null {
  for (const body of entries.map(bodyOf)) {
    const orderId = 'type' in body ? orderOfMovement(records, body) : orderOfEdit(records, body);
    if (orderId) return orderId;
  }
  return null;
}
