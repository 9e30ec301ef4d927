import { readSerial } from '@/lib/warehouse/barcodes';
import { id } from '@/lib/warehouse/fields';
import type { ArchiveTable, Family } from '@/lib/warehouse/protocol';
import type { Tables, User } from '@/lib/warehouse/records';
import { shownTo } from '@/lib/warehouse/visibility';
import { inSnapshot } from '@/server/database/connect';
import { readIndexed, readRecords } from '@/server/database/read-records';
import type { Queries, RecordTable } from '@/server/database/schema';
import { RequestError } from '@/server/errors';
import type { Warehouse } from '@/server/warehouse';

function named<T extends RecordTable>(snapshot: Queries, table: T, recordId?: string | null): Promise<Tables[T][]> {
  return readRecords(snapshot, table, recordId ? [recordId] : []);
}

async function purchaseOrder(snapshot: Queries, poId?: string | null): Promise<Family> {
  if (!poId) return {};
  return {
    purchaseOrders: await named(snapshot, 'purchaseOrders', poId),
    poLines: await readIndexed(snapshot, 'poLinesByOrder', [poId]),
    receipts: await readIndexed(snapshot, 'receiptsByOrder', [poId]),
  };
}

async function salesOrder(snapshot: Queries, soId: string): Promise<Family> {
  const salesOrders = await named(snapshot, 'salesOrders', soId);
  const soLines = await readIndexed(snapshot, 'soLinesByOrder', [soId]);
  const lineIds = soLines.map((line) => line.id);
  return {
    salesOrders,
    soLines,
    packs: await readIndexed(snapshot, 'packsBySoLine', lineIds),
    dispatches: await named(snapshot, 'dispatches', salesOrders[0]?.dispatchId),
  };
}

const FAMILIES: { [T in ArchiveTable]: (snapshot: Queries, row: Tables[T]) => Promise<Family> } = {
  packs: async (snapshot, pack) => ({
    packs: [pack, ...(await named(snapshot, 'packs', pack.parentPackId))],
    receipts: await named(snapshot, 'receipts', pack.receiptId),
    dispatches: await named(snapshot, 'dispatches', pack.dispatchId),
  }),
  purchaseOrders: (snapshot, order) => purchaseOrder(snapshot, order.id),
  receipts: async (snapshot, receipt) => ({
    receipts: [receipt],
    ...(await purchaseOrder(snapshot, receipt.poId)),
    packs: await readIndexed(snapshot, 'packsByReceipt', [receipt.id]),
  }),
  salesOrders: (snapshot, order) => salesOrder(snapshot, order.id),
  dispatches: async (snapshot, dispatch) => ({
    ...(await salesOrder(snapshot, dispatch.soId)),
    dispatches: [dispatch],
  }),
  pickSessions: async (_snapshot, session) => ({ pickSessions: [session] }),
};

async function lookUp(snapshot: Queries, table: ArchiveTable, key: string): Promise<Tables[ArchiveTable][]> {
  if (id.safeParse(key).success) return named(snapshot, table, key);
  const serial = readSerial(key);
  if (serial && table === 'packs') return readIndexed(snapshot, 'packByBarcode', [serial]);
  if (serial && table === 'dispatches') return readIndexed(snapshot, 'dispatchByNoteNumber', [serial]);
  return [];
}

export function readFamily<T extends ArchiveTable>(
  warehouse: Warehouse,
  viewer: User,
  table: T,
  key: string,
): Promise<Family> {
  return inSnapshot(warehouse, async (snapshot) => {
    const [found] = (await lookUp(snapshot, table, key)) as Tables[T][];
    const row = found && shownTo(viewer, table, found);
    if (!row) throw new RequestError(404, 'not_found', 'There is no such record.');
    return FAMILIES[table](snapshot, row);
  });
}
