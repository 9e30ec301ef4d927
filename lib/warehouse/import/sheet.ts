import { LIMITS } from '@/lib/warehouse/limits';
import { refuse } from '@/lib/warehouse/refusal';
import { figure } from '@/lib/warehouse/wording';
import { readCsv, type CsvRow } from './csv';
import { mapRows, quoted, refuseFile } from './faults';
import { findHeader, likeliestHeader, nameKey, type Header } from './header';
import type { Columns } from './kinds';

export interface SheetRow {
  row: number;
  /** Empty for a column that the file lacks. */
  cell(column: string): string;
}

export interface Sheet {
  rows: SheetRow[];
  ignoredColumns: string[];
}

/** All the rows of a spreadsheet, which some programs save although they are empty. */
const MOST_ROWS_WITH_BLANKS = 2 ** 20 + 1;
const SUMMARY = /^(# |(grand |sub-? ?)?totals?(:|$)|\(?\d+ rows?( \w+)?\)?$)/i;

function refuseEncoding(bytes: Uint8Array, columns: Columns): never {
  // Decoded again only to count the rows before the first byte that is not text.
  // eslint-disable-next-line no-control-regex
  const [readable = ''] = new TextDecoder().decode(bytes).split(/[\ufffd\x00]/, 1);
  let row = 1;
  readCsv(`${readable}?`, likeliestHeader(readable, columns)?.separator ?? ',', (read) => {
    row = read.row;
    return row < MOST_ROWS_WITH_BLANKS;
  });
  return refuseFile(row, 'This is not UTF-8 text. In the spreadsheet, save the file as "CSV UTF-8".');
}

function textOf(bytes: Uint8Array, columns: Columns): string {
  if (bytes.includes(0)) refuseEncoding(bytes, columns);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return refuseEncoding(bytes, columns);
  }
}

function rowsBelow(text: string, header: Header): CsvRow[] {
  const headings = Array.from(header.places.values(), (place) => [place, nameKey(header.cells[place] ?? '')] as const);
  const rows: CsvRow[] = [];
  readCsv(text, header.separator, (read) => {
    const { row, cells } = read;
    // Files that were joined, or printed page by page, repeat their header.
    const isHeader = (): boolean => headings.every(([place, key]) => nameKey(cells[place] ?? '') === key);
    if (row > header.row && cells.some(Boolean) && !isHeader()) rows.push(read);
    if (rows.length > LIMITS.importRows || row > MOST_ROWS_WITH_BLANKS)
      refuseFile(null, `The file has more than ${figure(LIMITS.importRows)} rows. Split it.`);
    return true;
  });
  return rows;
}

/** The rows below the header, however the file was saved. Refuses any whose cells may have slipped. */
export function readSheet(bytes: Uint8Array, columns: Columns): Sheet {
  const text = textOf(bytes, columns);
  const header = findHeader(text, columns);
  const found = rowsBelow(text, header);
  if (found.length === 0) refuseFile(header.row, 'There are no rows below this header.');

  const named = header.cells.reduce((count, name, place) => (name ? place + 1 : count), 0);
  // Some programs end every row but the header with a separator.
  const shortest = found.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const width = Math.max(header.cells.length, shortest);

  const rows = mapRows(found, ({ row, cells, badQuotes }): SheetRow => {
    if (badQuotes)
      refuse('invalid', 'A quotation mark is not closed, or has text after it. Write one in a cell as "".');
    if (cells.length > width || cells.slice(named).some(Boolean)) {
      const separator = header.separator === '\t' ? 'a tab' : `"${header.separator}"`;
      refuse('invalid', `It has more cells than the header has names. Put text with ${separator} in quotation marks.`);
    }
    const first = cells.find(Boolean) ?? '';
    if (SUMMARY.test(first)) refuse('invalid', `${quoted(first)} looks like a note or a total. Delete the row.`);
    return { row, cell: (column) => cells[header.places.get(column) ?? -1] ?? '' };
  });

  const used = new Set(header.places.values());
  const ignoredColumns = header.cells.slice(0, named).flatMap((name, place) => {
    if (used.has(place)) return [];
    return name || (found.some(({ cells }) => cells[place]) ? `column ${place + 1}` : []);
  });
  return { rows, ignoredColumns };
}
