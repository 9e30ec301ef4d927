import type { ImportKind } from './kinds';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ImportOptions {
  dryRun: boolean;
  /** How to read 03/04/2027. Without it, such a date is refused. */
  dates?: DateOrder;
  /** Adds every row of opening stock, also those that are in the warehouse already. */
  again?: boolean;
}

export type Effect = 'added' | 'changed' | 'unchanged';

/** One product, bin, order or row of stock, as it was understood. */
export interface Reading {
  row: number;
  effect: Effect;
  code: string;
  text: string;
}

/** The counts are of products, bins, orders or rows of stock. */
export interface ImportReport extends Record<Effect, number> {
  kind: ImportKind;
  dryRun: boolean;
  rows: number;
  packs: number;
  /** Where the packs' labels are. Empty in a dry run. */
  receipts: { id: string; packs: number }[];
  warnings: string[];
  /** The first few of each effect. */
  preview: Reading[];
}

export interface Fault {
  /** As a spreadsheet numbers it. Null for a fault of the whole file. */
  row: number | null;
  column: string | null;
  cause: string;
  /** The option that would settle it. */
  option?: 'dates' | 'again';
}

export interface ImportRefusal {
  error: string;
  message: string;
  faults?: Fault[];
}

/** Of the file's `total` rows, so many were `read`, then `compared` with the warehouse, and then `done`. */
export interface Progress {
  read: number;
  compared: number;
  done: number;
  total: number;
}

/** Ask for this type to get a line of JSON for each step of progress, and then one with the outcome. */
export const PROGRESS_TYPE = 'application/x-ndjson';
export type ProgressLine = { progress: Progress } | { report: ImportReport } | ImportRefusal;

/** 'Row 4, column "quantity"'. */
export function placeOf({ row, column }: Fault): string {
  if (row === null) return 'The file';
  return column === null ? `Row ${row}` : `Row ${row}, column "${column}"`;
}
