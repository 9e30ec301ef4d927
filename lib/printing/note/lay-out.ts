import type { Printout } from '@/lib/printing/page';
import { titleOf, type NoteCopy } from './copy';
import { columnHeads, columnsIn, goodsRows, totalRows } from './goods';
import { opening } from './opening';
import { paginate, type Row } from './paginate';
import { PAPER_SIZES, type Paper } from './paper';
import { gap, moved, stacked } from './parts';
import { footer, overleaf, runningHead } from './running';
import { signingBoxes } from './signing';
import { MARGIN } from './style';

const ABOVE_HEADS = 5;
const ABOVE_FOOTER = 4.5;
/** A longer list of units may be split between pages. */
const TOTALS_KEPT_TOGETHER = 8;

export function layOutNote(copy: NoteCopy, paper: Paper = copy.note.paper): Printout {
  const size = PAPER_SIZES[paper];
  const width = size.width - 2 * MARGIN.side;
  const height = size.height - MARGIN.top - MARGIN.bottom;
  const columns = columnsIn(width);
  const first = stacked([opening(copy, width), columnHeads(columns)], ABOVE_HEADS);
  const later = stacked([runningHead(copy, width), columnHeads(columns)], ABOVE_HEADS);
  const signing = signingBoxes(width);

  // The last goods, the totals and the boxes share a page, so that nobody signs a sheet with nothing on it.
  const goods = goodsRows(columns, copy.note);
  const closing = [...goods.splice(-1), ...totalRows(columns, copy.note)];
  const rows: Row[] = [
    ...goods,
    ...closing.map((row, index) => ({
      ...row,
      keepWithNext: index === 0 || index >= closing.length - TOTALS_KEPT_TOGETHER,
    })),
    gap(signing.height),
  ];
  const bodies = paginate(rows, { first: height - first.height, later: height - later.height });

  const pages = bodies.map((body, index) => {
    const content = stacked([index === 0 ? first : later, ...body]);
    const isLast = index === bodies.length - 1;
    const bands = [
      content,
      isLast ? moved(signing, 0, height - signing.height) : moved(overleaf(width, index + 2), 0, content.height),
      moved(footer(copy, width, index + 1, bodies.length), 0, height + ABOVE_FOOTER),
    ];
    return { ...size, shapes: bands.flatMap((band) => moved(band, MARGIN.side, MARGIN.top).shapes) };
  });
  return { title: titleOf(copy), pages };
}
