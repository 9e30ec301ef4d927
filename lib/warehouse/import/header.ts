import { readCsv, SEPARATORS } from './csv';
import { refuseFile } from './faults';
import { OTHER_NAMES, type Columns } from './kinds';

export interface Header {
  row: number;
  separator: string;
  cells: string[];
  /** Where each known column stands. */
  places: Map<string, number>;
}

/** How much of a file's start may be titles and notes. */
const SEARCHED = { rows: 50, characters: 100_000 };

/** "Pack size", "pack_size" and "PackSize" are one name. */
export function nameKey(name: string): string {
  return name.toLowerCase().replace(/[\s_.*:#-]/g, '');
}

function placesIn(cells: string[], { required, optional }: Columns): Map<string, number> {
  const keys = cells.map(nameKey);
  const places = new Map<string, number>();
  for (const column of [...required, ...optional]) {
    const names = [column, ...(OTHER_NAMES[column] ?? [])];
    const place = names.map((name) => keys.indexOf(nameKey(name))).find((found) => found >= 0);
    if (place !== undefined) places.set(column, place);
  }
  return places;
}

/** The first row, under any separator, that names every required column; failing that, the one that names most. */
export function likeliestHeader(text: string, columns: Columns): Header | undefined {
  const candidates: Header[] = [];
  for (const separator of SEPARATORS) {
    readCsv(text.slice(0, SEARCHED.characters), separator, ({ row, cells }) => {
      const places = placesIn(cells, columns);
      if (places.size > 0) candidates.push({ row, separator, cells, places });
      return row < SEARCHED.rows;
    });
  }
  const isWhole = ({ places }: Header): number => Number(columns.required.every((column) => places.has(column)));
  return candidates.sort((a, b) => isWhole(b) - isWhole(a) || b.places.size - a.places.size || a.row - b.row)[0];
}

export function findHeader(text: string, columns: Columns): Header {
  const header = likeliestHeader(text, columns);
  const wanted = `The header row must name the columns ${columns.required.join(', ')}.`;
  if (!header) refuseFile(null, text.trim() ? `No header row was found. ${wanted}` : 'The file is empty.');

  const missing = columns.required.find((column) => !header.places.has(column));
  if (missing) refuseFile(header.row, `There is no column "${missing}". ${wanted}`);
  const keys = header.cells.map(nameKey);
  header.places.forEach((place, column) => {
    if (keys.includes(keys[place] ?? '', place + 1)) refuseFile(header.row, `Two columns are named "${column}".`);
  });
  return header;
}
