import { setImmediate } from 'node:timers/promises';
import type { ImportKind } from '@/lib/warehouse/import/kinds';
import type { ImportOptions, ImportReport, Progress } from '@/lib/warehouse/import/report';
import { runImport, type ImportTarget } from '@/lib/warehouse/import/run-import';
import type { Sheet } from '@/lib/warehouse/import/sheet';
import { currentUser, requireAdmin, type Caller } from '@/server/accounts/tokens';
import { withoutCheckpoint } from '@/server/database/connect';
import { readIndexed } from '@/server/database/read-records';
import type { Warehouse } from '@/server/warehouse';
import { settle, write, type Writing } from '@/server/writing';
import { readOpeningStock } from './opening-stock';

export interface ImportRequest extends ImportOptions {
  kind: ImportKind;
  sheet: Sheet;
  onProgress?(progress: Progress): void;
}

/** Thrown to roll a dry run back. It has done all that the import would, so it finds the same faults. */
class DryRunEnded extends Error {
  constructor(readonly report: ImportReport) {
    super('The dry run has ended.');
  }
}

async function book(writing: Writing, caller: Caller, request: ImportRequest): Promise<ImportReport> {
  const { warehouse, transaction } = writing;
  const admin = requireAdmin(await currentUser(transaction, caller.user.id));
  const began = warehouse.now();
  const target: ImportTarget = {
    // One time for all of it, so that the file's order of rows does not make some stock older than the rest.
    author: { userId: admin.id, deviceId: 'import', now: () => began, randomBytes: warehouse.randomBytes },
    indexed: (index, keys) => readIndexed(transaction, index, keys),
    openingStock: (productIds) => readOpeningStock(transaction, productIds),
    settle: async (entries) => (await settle(writing, [{ senderId: admin.id, entries }])).refusals,
    async progressed(progress) {
      request.onProgress?.(progress);
      // SQLite answers without ever yielding, and nothing would be sent until the end.
      await setImmediate();
    },
  };
  const report = await runImport(request.kind, request.sheet, target, request);
  if (request.dryRun) throw new DryRunEnded(report);
  return report;
}

/** All or nothing, in one transaction. */
export async function importSheet(warehouse: Warehouse, caller: Caller, request: ImportRequest): Promise<ImportReport> {
  try {
    return await withoutCheckpoint(warehouse, () => write(warehouse, (writing) => book(writing, caller, request)));
  } catch (error) {
    if (error instanceof DryRunEnded) return error.report;
    throw error;
  }
}
