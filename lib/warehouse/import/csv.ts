import Papa from 'papaparse';

export const SEPARATORS = [',', ';', '\t', '|'];

export interface CsvRow {
  /** As a spreadsheet numbers it: a quoted line break does not start a new one. */
  row: number;
  cells: string[];
  badQuotes: boolean;
}

/** Marks that take no room, and would make two equal-looking codes differ. */
const INVISIBLE = /[\u200b\u200e\u200f\u2060\ufeff]/g;

/** People type `a, "b, c"`, where a strict reader would take the quotes for text. */
function closeUpQuotes(text: string, separator: string): string {
  const edge = `[${separator}\\n]`;
  const padded = new RegExp(`(^|${edge})[ \\u00a0]*("[^"]*(?:""[^"]*){0,500}")[ \\u00a0]*(?=${edge}|$)`, 'g');
  return text.replace(padded, '$1$2');
}

/** Hands over one row at a time, with its cells trimmed, until `take` returns false. */
export function readCsv(text: string, separator: string, take: (row: CsvRow) => boolean): void {
  const tidy = text.replace(INVISIBLE, '').replace(/\r{1,2}\n|\r/g, '\n');
  let row = 0;
  Papa.parse<string[]>(closeUpQuotes(tidy.normalize(), separator), {
    delimiter: separator,
    newline: '\n',
    // The fast mode splits the whole file before it gives the first row.
    fastMode: false,
    step({ data, errors }, parser) {
      row += 1;
      if (!take({ row, cells: data.map((cell) => cell.trim()), badQuotes: errors.length > 0 })) parser.abort();
    },
  });
}
