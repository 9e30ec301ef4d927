import { lightFormat } from 'date-fns/lightFormat';
import type { Holdings } from '@/lib/warehouse/indexes';
import { userNameOf } from '@/lib/warehouse/lookups';
import { matchesFilter } from '@/lib/warehouse/movement-filter';
import { ORDERS } from '@/lib/warehouse/ordering';
import type { MovementFilter } from '@/lib/warehouse/protocol';
import { UNCONFIRMED_SEQ, type Movement } from '@/lib/warehouse/records';
import type { Columns } from './csv';

/** The device's own Movements that fit the filter. Newest first. */
export function heldMovements(records: Holdings, filter: MovementFilter): readonly Movement[] {
  if (!Object.values(filter).some(Boolean)) return records.inOrder('movements');
  return records
    .all('movements')
    .filter((movement) => matchesFilter(movement, filter))
    .sort(ORDERS.movements);
}

/** The server's search for what lies below those held Movements. */
export function olderThan(held: readonly Movement[], filter: MovementFilter): MovementFilter & { before?: string } {
  const oldest = held[held.length - 1];
  return oldest && oldest.seq < UNCONFIRMED_SEQ ? { ...filter, before: String(oldest.seq) } : filter;
}

/** A Movement with the words for what it names. */
export interface LogRow {
  movement: Movement;
  barcode: string;
  sku: string;
  name: string;
  unit: string;
  from: string | null;
  to: string | null;
  user: string;
  sentBy: string | null;
}

/** `barcodes` are those that the server gave with older Movements, whose packs the device may have dropped. */
export function logRow(records: Holdings, movement: Movement, barcodes: Record<string, string> = {}): LogRow {
  const { sku = '', name = '', unit = '' } = records.get('products', movement.productId) ?? {};
  const binCode = (id: string | null): string | null => (id && records.get('bins', id)?.code) ?? null;
  return {
    movement,
    barcode: records.get('packs', movement.packId)?.barcode ?? barcodes[movement.packId] ?? '',
    sku,
    name,
    unit,
    from: binCode(movement.fromBinId),
    to: binCode(movement.toBinId),
    user: userNameOf(records, movement.userId),
    sentBy: movement.sentBy ? userNameOf(records, movement.sentBy) : null,
  };
}

export const MOVEMENT_COLUMNS: Columns<LogRow> = {
  Time: ({ movement }) => lightFormat(new Date(movement.at), 'yyyy-MM-dd HH:mm:ss'),
  Type: ({ movement }) => movement.type,
  Pack: ({ barcode }) => barcode,
  SKU: ({ sku }) => sku,
  Name: ({ name }) => name,
  Quantity: ({ movement }) => movement.qty,
  Unit: ({ unit }) => unit,
  From: ({ from }) => from,
  To: ({ to }) => to,
  User: ({ user }) => user,
  'Sent by': ({ sentBy }) => sentBy,
  Reason: ({ movement }) => movement.reason,
};
