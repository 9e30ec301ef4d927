import type { Band } from './parts';

/** A band that is never split between pages. */
export interface Row extends Band {
  keepWithNext?: boolean;
  /** Goes above it when it opens a page, to say what it belongs to. */
  resume?: Band;
}

function heightOf(bands: Band[]): number {
  return bands.reduce((sum, { height }) => sum + height, 0);
}

/** Rows that stay together. */
function runsOf(rows: Row[]): Row[][] {
  const runs: Row[][] = [];
  rows.forEach((row, index) => {
    if (rows[index - 1]?.keepWithNext) runs[runs.length - 1]?.push(row);
    else runs.push([row]);
  });
  return runs;
}

function opened(run: Row[]): Band[] {
  const resume = run[0]?.resume;
  return resume ? [resume, ...run] : run;
}

/** Shares rows out among pages, given the height that the first page and each later one has for them. */
export function paginate(rows: Row[], room: { first: number; later: number }): Band[][] {
  let page: Band[] = [];
  let left = room.first;
  const pages = [page];
  for (const run of runsOf(rows)) {
    const fits = heightOf(run) <= left;
    if (!fits) {
      page = [];
      left = room.later;
      pages.push(page);
    }
    const bands = fits ? run : opened(run);
    page.push(...bands);
    left -= heightOf(bands);
  }
  return pages;
}
