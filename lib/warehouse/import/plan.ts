import type { Action } from '@/lib/warehouse/actions/scene';
import { codeKey } from '@/lib/warehouse/barcodes';
import { indexKey, type Indexed, type RuleIndex } from '@/lib/warehouse/indexes';
import type { Pack, Product } from '@/lib/warehouse/records';
import { attempt, refuse } from '@/lib/warehouse/refusal';
import { quoted } from './faults';
import type { Effect, ImportOptions, Reading } from './report';
import type { SheetRow } from './sheet';

/** A pack of opening stock, with the bin and the quantity that it was booked with. */
export type BookedStock = Pick<Pack, 'productId' | 'binId' | 'qty' | 'lot' | 'expiry'>;

/** What an import reads of the warehouse. */
export interface ImportSource {
  indexed<I extends RuleIndex>(index: I, keys: string[]): Promise<Indexed<I>[]>;
  /** All that was ever booked of those products as opening stock, and not undone. */
  openingStock(productIds: Set<string>): Promise<BookedStock[]>;
}

export interface Step {
  /** The row to name if the rules refuse it. */
  row: number;
  /** How many of the file's rows it stands for. */
  rows: number;
  action: Action<unknown>;
}

const PREVIEWED = 20;
const MOST_WARNINGS = 20;

/** What a file would do: the actions to run, and what to tell the person. */
export class Plan {
  readonly steps: Step[] = [];
  readonly counts: Record<Effect, number> = { added: 0, changed: 0, unchanged: 0 };
  readonly preview: Reading[] = [];
  readonly warnings: string[] = [];
  /** Filled as the steps run. */
  readonly receipts: { id: string; packs: number }[] = [];

  note(row: number, effect: Effect, code: string, facts: (string | false | null | undefined)[]): void {
    this.counts[effect] += 1;
    if (this.counts[effect] <= PREVIEWED)
      this.preview.push({ row, effect, code, text: facts.filter(Boolean).join(' · ') });
  }

  warn(warning: string): void {
    if (this.warnings.length < MOST_WARNINGS) this.warnings.push(warning);
    else this.warnings[MOST_WARNINGS] = 'There are more warnings than these.';
  }
}

/** Each is told what share of the rows has passed that stage. */
export type Stages = Record<'read' | 'compared', (share: number) => Promise<void>>;

export type Planner = (rows: SheetRow[], source: ImportSource, stages: Stages, options: ImportOptions) => Promise<Plan>;

export function groupBy<T>(items: readonly T[], keyOf: (item: T) => string): Map<string, [T, ...T[]]> {
  const groups = new Map<string, [T, ...T[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The records with those keys, loaded together. */
export async function lookUp<I extends RuleIndex>(
  source: ImportSource,
  index: I,
  keys: string[],
): Promise<Map<string, [Indexed<I>, ...Indexed<I>[]]>> {
  return groupBy(await source.indexed(index, Array.from(new Set(keys))), (row) => indexKey(index, row) ?? '');
}

/** Gives the product for each row's SKU, or refuses. */
export async function productFinder(source: ImportSource, rows: { sku: string }[]): Promise<(sku: string) => Product> {
  const products = await lookUp(
    source,
    'productBySku',
    rows.map(({ sku }) => codeKey(sku)),
  );
  return (sku) => {
    const product = products.get(codeKey(sku))?.[0];
    if (product) return product;
    const hint = /^[1-9]\d*$/.test(sku) ? ', and check that a spreadsheet did not drop leading zeros' : '';
    return refuse('not_found', `No product has the SKU ${quoted(sku)}. Import the products first${hint}.`, 'sku');
  };
}

/** Runs a rule, and lays its refusal at that column. */
export function atColumn(column: string, rule: () => void): void {
  const outcome = attempt(rule);
  if (!outcome.ok) refuse(outcome.refusal.code, outcome.refusal.message, column);
}
