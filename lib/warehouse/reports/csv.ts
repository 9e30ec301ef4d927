import Papa from 'papaparse';

export type Cell = string | number | null;

/** A report's columns: each heading, and what goes under it. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

/** Without it, Excel reads UTF-8 as a local code page and garbles accents. */
const BYTE_ORDER_MARK = '\ufeff';

/** Text that a spreadsheet would run gets an apostrophe in front. Numbers, also negative ones, stay numbers. */
const OPTIONS = { escapeFormulae: /^\s*[=+\-@]/, newline: '\r\n' };

export function csvHeader<Row>(columns: Columns<Row>): string {
  return BYTE_ORDER_MARK + Papa.unparse([Object.keys(columns)], OPTIONS) + OPTIONS.newline;
}

/** Lines to follow the header, so that a long report can be written a part at a time. */
export function csvLines<Row>(columns: Columns<Row>, rows: readonly Row[]): string {
  const cells = Object.values(columns);
  const table = rows.map((row) => cells.map((cell) => cell(row)));
  return rows.length > 0 ? Papa.unparse(table, OPTIONS) + OPTIONS.newline : '';
}
