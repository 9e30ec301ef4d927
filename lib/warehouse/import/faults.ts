import { Refused } from '@/lib/warehouse/refusal';
import { placeOf, type Fault } from './report';

/** Enough to show what is wrong with a file. Looking further would only delay the answer. */
export const MOST_FAULTS = 20;
const ROWS_A_SLICE = 5000;

export class ImportRefused extends Error {
  constructor(readonly faults: [Fault, ...Fault[]]) {
    const [first, ...others] = faults;
    const more = others.length > 0 ? ' Other rows have faults too.' : '';
    super(`${first.row === null ? '' : `${placeOf(first)}: `}${first.cause}${more} Nothing was imported.`);
  }
}

export function refuseFile(row: number | null, cause: string): never {
  throw new ImportRefused([{ row, column: null, cause }]);
}

/** A refusal of a cell that the person can settle with an option, without touching the file. */
export class Unsettled extends Refused {
  constructor(
    readonly option: Fault['option'],
    message: string,
    field?: string,
  ) {
    super({ code: 'invalid', message, field });
  }
}

export function refuseAll([first, ...others]: Fault[]): void {
  if (first) throw new ImportRefused([first, ...others.slice(0, MOST_FAULTS - 1)]);
}

function mapInto<Item extends { row: number }, T>(
  results: T[],
  faults: Fault[],
  items: readonly Item[],
  work: (item: Item) => T,
): void {
  for (const item of items) {
    try {
      results.push(work(item));
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      const option = error instanceof Unsettled ? error.option : undefined;
      faults.push({ row: item.row, column: error.refusal.field ?? null, cause: error.message, option });
      if (faults.length === MOST_FAULTS) refuseAll(faults);
    }
  }
}

/** Maps rows, and refuses the file with the first fault of each row at which `work` refuses. */
export function mapRows<Item extends { row: number }, T>(items: readonly Item[], work: (item: Item) => T): T[] {
  const [results, faults]: [T[], Fault[]] = [[], []];
  mapInto(results, faults, items, work);
  refuseAll(faults);
  return results;
}

/** As `mapRows`, for slow work. `report` is told what share of the items is behind it. */
export async function mapRowsInSlices<Item extends { row: number }, T>(
  items: readonly Item[],
  report: (share: number) => Promise<void>,
  work: (item: Item) => T,
): Promise<T[]> {
  const [results, faults]: [T[], Fault[]] = [[], []];
  for (let start = 0; start < items.length; start += ROWS_A_SLICE) {
    if (items.length > ROWS_A_SLICE) await report(start / items.length);
    mapInto(results, faults, items.slice(start, start + ROWS_A_SLICE), work);
  }
  refuseAll(faults);
  return results;
}

/** A user's text inside a message, which stays short whatever the cell holds. */
export function quoted(text: string): string {
  return `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;
}
