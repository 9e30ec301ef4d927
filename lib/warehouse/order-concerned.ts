import { bodyOf, type Edit, type Entry, type MovementFacts } from './entries';
import { id } from './fields';
import { TOTE_BIN_ID } from './founding';
import type { Records } from './indexes';

type OrderId = string | null | undefined;

function orderOfMovement(records: Records, { type, packId, fromBinId, refId }: MovementFacts): OrderId {
  if (type === 'adjust' && refId !== null) return records.get('receipts', refId)?.poId;
  const soLineId = type === 'pick' ? refId : fromBinId === TOTE_BIN_ID && records.get('packs', packId)?.soLineId;
  return soLineId ? records.get('soLines', soLineId)?.soId : null;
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
