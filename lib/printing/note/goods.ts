import { measureText } from '@/lib/printing/fonts';
import type { Font, Shape } from '@/lib/printing/page';
import { placeLine } from '@/lib/printing/text';
import { dayInWords } from '@/lib/warehouse/days';
import type { Note, NoteLine } from '@/lib/warehouse/entries';
import { noteTotals } from '@/lib/warehouse/queries/shipments';
import { counted, figure } from '@/lib/warehouse/wording';
import type { Row } from './paginate';
import { beside, gap, moved, pill, rule, stacked, unbroken, words, type Band, type Column } from './parts';
import { INK, RULE, TYPE } from './style';

const HEADS = { sku: 'SKU', name: 'Product', unit: 'Unit', ordered: 'Ordered', sent: 'Sent', notSent: 'Not sent' };
const FIXED_WIDTHS = { sku: 37, unit: 15, ordered: 19.5, sent: 19.5, notSent: 20 };
const GUTTER = 1;
const INSET = 2.5;
const HEAD_HEIGHT = 6.5;
const TICK_BOX = 2.5;
const TICK_ROOM = 4.2;

type Name = keyof typeof HEADS;

/** Each column's text lies `INSET` inside its head's pill. */
export type Columns = Record<Name, Column> & { width: number };

export function columnsIn(width: number): Columns {
  const fixed = Object.values(FIXED_WIDTHS).reduce((sum, each) => sum + each + GUTTER, 0);
  let x = 0;
  const next = (outer: number, align: Column['align'] = 'left'): Column => {
    const column = { x: x + INSET, width: outer - 2 * INSET, align };
    x += outer + GUTTER;
    return column;
  };
  return {
    width,
    sku: next(FIXED_WIDTHS.sku),
    name: next(width - fixed),
    unit: next(FIXED_WIDTHS.unit, 'center'),
    ordered: next(FIXED_WIDTHS.ordered, 'right'),
    sent: next(FIXED_WIDTHS.sent, 'right'),
    notSent: next(FIXED_WIDTHS.notSent, 'right'),
  };
}

export function columnHeads(columns: Columns): Band {
  const shapes = (Object.keys(HEADS) as Name[]).flatMap((name) => {
    const { x, width, align } = columns[name];
    const area = { x: x - INSET, y: 0, width: width + 2 * INSET, height: HEAD_HEIGHT };
    return pill(HEADS[name], TYPE.pill, area).map((shape) =>
      shape.kind === 'text' ? { ...shape, x, width, align: align ?? 'left' } : shape,
    );
  });
  return { height: HEAD_HEIGHT, shapes };
}

/** The largest figures borrow the room at their left rather than wrap. */
function amount(value: number, font: Font, { x, width, ...rest }: Column): Band {
  return unbroken(figure(value), font, { ...rest, x: x - INSET - GUTTER, width: width + INSET + GUTTER });
}

function quantities(columns: Columns, { unit, ordered, sent }: Pick<NoteLine, 'unit' | 'ordered' | 'sent'>): Band {
  const short = sent < ordered;
  return beside([
    words(unit, TYPE.body, { ...columns.unit, x: columns.unit.x - INSET, width: columns.unit.width + 2 * INSET }, 8),
    amount(ordered, TYPE.body, columns.ordered),
    amount(sent, TYPE.row, columns.sent),
    amount(ordered - sent, short ? TYPE.row : TYPE.body, { ...columns.notSent, ...(short && { color: INK.alert }) }),
  ]);
}

function ruled(thickness: number, width: number, color?: string): Band {
  return { height: 0, shapes: [rule(0, width, 0, thickness, color)] };
}

/** The box is for the receiver to tick, and the leader takes the eye across to the quantity. */
function packRow(columns: Columns, { barcode, qty, lot, expiry }: NoteLine['packs'][number]): Band {
  const { sku, name, sent } = columns;
  const outline = { thickness: RULE.fine, color: INK.divider };
  const box: Shape = { kind: 'box', x: sku.x, y: 0.4, width: TICK_BOX, height: TICK_BOX, radius: 0.5, outline };
  let x = name.x;
  const facts = [lot && `Lot ${lot}`, expiry && `Expiry ${dayInWords(expiry)}`].map((fact) => {
    if (!fact) return null;
    const column = { x, width: Math.min(measureText(fact, TYPE.small), name.width) };
    x += column.width + INSET;
    return unbroken(fact, TYPE.small, column);
  });
  const leaderEnd = sent.x + sent.width - measureText(figure(qty), TYPE.small) - INSET;
  return beside([
    { height: 0, shapes: x < leaderEnd ? [box, rule(x, leaderEnd, 2.7, RULE.hair, INK.leader)] : [box] },
    unbroken(barcode, TYPE.small, { x: sku.x + TICK_ROOM, width: name.x - sku.x - TICK_ROOM - GUTTER }),
    ...facts,
    amount(qty, TYPE.small, sent),
  ]);
}

function lineRows(columns: Columns, line: NoteLine): Row[] {
  const sku = words(line.sku, TYPE.row, columns.sku, 12);
  const heading = beside([sku, words(line.name, TYPE.body, columns.name, 24), quantities(columns, line)]);
  const continued = placeLine('continued', TYPE.small, { ...columns.name, y: 0.3 });
  const resume = stacked([gap(2.2), beside([sku, { height: 0, shapes: continued }]), gap(0.6)]);
  const beneath =
    line.packs.length > 0
      ? line.packs.map((pack) => packRow(columns, pack))
      : [words('None sent', TYPE.small, { ...columns.sku, color: INK.alert })];
  const close = stacked([gap(2), ruled(RULE.fine, columns.width, INK.divider)]);
  return [
    { ...stacked([gap(2.2), heading, gap(0.6)]), keepWithNext: true },
    ...beneath.map((band, index) => ({
      ...stacked([gap(0.8), band, index === beneath.length - 1 && close]),
      resume,
    })),
  ];
}

export function goodsRows(columns: Columns, note: Note): Row[] {
  return note.lines.flatMap((line) => lineRows(columns, line));
}

/** One row for each unit, since a note may have more units than fit on a page. */
export function totalRows(columns: Columns, note: Note): Row[] {
  const { packs, shortLines, units } = noteTotals(note);
  const rows = units.map((sum, index) => {
    if (index > 0) return moved(quantities(columns, sum), 0, 1.2);
    const summary = [
      words('Total', TYPE.row, { ...columns.sku, color: INK.brand }),
      words(`${counted(packs, 'pack')} on ${counted(note.lines.length, 'line')}`, TYPE.row, columns.name),
    ];
    return stacked([ruled(RULE.bold, columns.width), gap(2.4), beside([...summary, quantities(columns, sum)])]);
  });
  if (shortLines === 0) return rows;
  const shortfall = `Part delivery: ${counted(shortLines, 'line')} not sent in full.`;
  const across = { x: INSET, width: columns.width - 2 * INSET, align: 'right', color: INK.alert } as const;
  return [...rows, moved(words(shortfall, TYPE.small, across), 0, 1.8)];
}
