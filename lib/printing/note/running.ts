import { placeLine } from '@/lib/printing/text';
import { dayInWords } from '@/lib/warehouse/days';
import { markOf, type NoteCopy } from './copy';
import { BARCODE_WIDTH, beside, moved, noteBarcode, pill, rule, stacked, words, type Band } from './parts';
import { INK, RULE, TYPE } from './style';

const TITLE = { x: 0, y: 0, width: 40, height: 6.5 };

/** The top of each later page, so that one which strays from the others still says whose it is, and scans. */
export function runningHead(copy: NoteCopy, width: number): Band {
  const { number, order } = copy.note;
  const left = width - BARCODE_WIDTH - 4;
  const mark = markOf(copy);
  const markColumn = { x: TITLE.width + 4, width: left - TITLE.width - 4, color: INK.alert };
  const title = beside([
    { height: TITLE.height, shapes: pill('DISPATCH NOTE', TYPE.pill, TITLE) },
    mark ? moved(words(mark.toUpperCase(), TYPE.strong, markColumn), 0, 1.4) : null,
  ]);
  return beside([
    stacked([title, words(order.customer, TYPE.strong, { x: 0, width: left }, 8)], 2.7),
    noteBarcode(number, width, 8, TYPE.strong),
  ]);
}

export function overleaf(width: number, nextPage: number): Band {
  return moved(words(`Continued on page ${nextPage}`, TYPE.foot, { x: 0, width, align: 'right' }), 0, 1);
}

export function footer({ note }: NoteCopy, width: number, page: number, pageCount: number): Band {
  const place = { y: 2 };
  const side = 40;
  const middle = { ...place, x: side, width: width - 2 * side, align: 'center' } as const;
  return {
    height: 5,
    shapes: [
      rule(0, width, 0, RULE.fine),
      ...placeLine(`Dispatched ${dayInWords(note.date)}`, TYPE.foot, { ...place, x: 0, width: side }),
      ...placeLine(`Note ${note.number} · Order ${note.order.number}`, TYPE.foot, middle),
      ...placeLine(`Page ${page} of ${pageCount}`, TYPE.foot, {
        ...place,
        x: width - side,
        width: side,
        align: 'right',
      }),
    ],
  };
}
