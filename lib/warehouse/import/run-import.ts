import { Scene, type Author } from '@/lib/warehouse/actions/scene';
import type { Entry } from '@/lib/warehouse/entries';
import { MemoryRecords } from '@/lib/warehouse/memory-records';
import type { Refusal } from '@/lib/warehouse/refusal';
import { planBins, planProducts } from './catalogue';
import { MOST_FAULTS, quoted, refuseAll } from './faults';
import { COLUMNS, type ImportKind } from './kinds';
import { planPurchaseOrders, planSalesOrders } from './orders';
import type { ImportSource, Planner, Stages, Step } from './plan';
import type { Fault, ImportOptions, ImportReport, Progress } from './report';
import type { Sheet } from './sheet';
import { planStock } from './stock';

const PLANNERS: Record<ImportKind, Planner> = {
  products: planProducts,
  bins: planBins,
  'purchase-orders': planPurchaseOrders,
  'sales-orders': planSalesOrders,
  stock: planStock,
};

/** An open transaction. Whoever opened it rolls it back after a refusal or a dry run. */
export interface ImportTarget extends ImportSource {
  author: Author;
  /** Runs entries through the rules and stores them. Gives each one's refusal. */
  settle(entries: Entry[]): Promise<(Refusal | null)[]>;
  progressed(progress: Progress): Promise<void>;
}

/** Entries are made and stored about this many at a time, so that a large file's are never all in memory. */
const BATCH_ENTRIES = 1000;

function stagesOf(total: number, target: ImportTarget): Stages {
  const nothingYet = { compared: 0, done: 0, total };
  return {
    read: (share) => target.progressed({ read: Math.round(share * total), ...nothingYet }),
    compared: (share) => target.progressed({ read: total, ...nothingYet, compared: Math.round(share * total) }),
  };
}

async function runSteps(kind: ImportKind, steps: Step[], target: ImportTarget): Promise<void> {
  const total = steps.reduce((sum, { rows }) => sum + rows, 0);
  const nothing = new MemoryRecords();
  const faults: Fault[] = [];
  let [done, entries, starts] = [0, [] as Entry[], [] as { row: number; at: number }[]];

  for (const step of steps) {
    const scene = new Scene(nothing, target.author);
    step.action(scene);
    starts.push({ row: step.row, at: entries.length });
    entries.push(...scene.entries);
    done += step.rows;
    if (entries.length < BATCH_ENTRIES && done < total) continue;

    const refusals = await target.settle(entries);
    for (const { row, at } of starts) {
      const refusal = refusals[at];
      const column = [...COLUMNS[kind].required, ...COLUMNS[kind].optional].find((name) => name === refusal?.field);
      if (refusal) faults.push({ row, column: column ?? null, cause: refusal.message });
    }
    if (faults.length >= MOST_FAULTS) break;
    [entries, starts] = [[], []];
    await target.progressed({ read: total, compared: total, done, total });
  }
  refuseAll(faults);
}

/** Books a sheet through the same rules as a device's edits. Throws ImportRefused if any row is at fault. */
export async function runImport(
  kind: ImportKind,
  sheet: Sheet,
  target: ImportTarget,
  options: ImportOptions,
): Promise<ImportReport> {
  const rows = sheet.rows.length;
  // Taken out of the sheet, so that their memory is free again once they are planned.
  const plan = await PLANNERS[kind](sheet.rows.splice(0), target, stagesOf(rows, target), options);
  await runSteps(kind, plan.steps, target);
  const ignored = sheet.ignoredColumns.slice(0, 30).map(quoted).join(', ');
  return {
    kind,
    dryRun: options.dryRun,
    rows,
    ...plan.counts,
    packs: plan.receipts.reduce((sum, { packs }) => sum + packs, 0),
    receipts: options.dryRun ? [] : plan.receipts,
    warnings: [...(ignored ? [`These columns are not imported: ${ignored}.`] : []), ...plan.warnings],
    preview: plan.preview,
  };
}
