import type { Change, Row, Table } from '@/lib/warehouse/records';
import type { KeyValue } from './platform';

export const PAGE_PREFIX = 'page/';

/** A record, or the id of one that has gone. */
export type Line = [table: Table, row: Row | string];

export interface Page {
  number: number;
  /** More than one only for a single record that is longer than a page. */
  parts: number;
  lines: number;
  length: number;
  /** The highest sequence among its records. */
  topSeq: number;
}

export function lineOf({ table, id, row }: Change): Line {
  return [table, row ?? id];
}

export function idOf([, row]: Line): string {
  return typeof row === 'string' ? row : row.id;
}

export function keysOf({ number, parts }: Page): string[] {
  return Array.from({ length: parts }, (_, part) => `${PAGE_PREFIX}${number}.${part}`);
}

/** Never between the halves of a surrogate pair, which storage would mangle. */
function cut(text: string, pageLength: number): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const end = start + pageLength - Number(/[\ud800-\udbff]/.test(text.charAt(start + pageLength - 1)));
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** One page of the lines from `start` on, and what to store for it. */
export function fillPage(
  number: number,
  lines: Line[],
  start: number,
  pageLength: number,
): { page: Page; pairs: [string, string][] } {
  const texts: string[] = [];
  let length = 1;
  let topSeq = 0;
  for (let line = lines[start]; line; line = lines[start + texts.length]) {
    const text = JSON.stringify(line);
    if (texts.length > 0 && length + text.length >= pageLength) break;
    texts.push(text);
    length += text.length + 1;
    if (typeof line[1] !== 'string') topSeq = Math.max(topSeq, line[1].seq);
  }
  const parts = cut(`[${texts.join()}]`, pageLength);
  const page = { number, parts: parts.length, lines: texts.length, length, topSeq };
  return { page, pairs: keysOf(page).map((key, part) => [key, parts[part] ?? '']) };
}

/** Null if the page is missing or damaged. */
export async function readPage(storage: KeyValue, page: Page): Promise<Line[] | null> {
  const parts = await storage.get(keysOf(page));
  try {
    return parts.includes(null) ? null : (JSON.parse(parts.join('')) as Line[]);
  } catch {
    return null;
  }
}
