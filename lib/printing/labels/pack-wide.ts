import { SHORTEST_BARS } from '@/lib/printing/code128';
import { measureText } from '@/lib/printing/fonts';
import { MM_PER_POINT, type Area, type Font, type Shape } from '@/lib/printing/page';
import { lineHeight, placeBlock, placeLine, shortenText, SMALLEST_TYPE } from '@/lib/printing/text';
import type { PackLabel } from './label';
import { packHead } from './pack-head';
import { captioned, fillRows, font, packBars, rule, shrunk } from './parts';

/** The sizes below are for the printable part of a 4 × 2 in label. Other labels scale them. */
const REFERENCE = { width: 80, height: 44.8 };
const TYPE = { fact: 10, footer: 8, code: 12 };
/** In millimetres. */
const ROOM_FOR_TWO_FACT_ROWS = 27;
const DATE_ROOM = 13.5;

/** The order numbers, lot and expiry, in the order in which they claim room. They shrink before any gives way. */
function factRows(label: PackLabel, area: Area, scale: number): { rows: string[][]; type: Font } {
  const smallest = font('bold', SMALLEST_TYPE);
  const order = captioned('PO', label.poNumber);
  const facts = [
    order && shortenText(order, smallest, area.width),
    label.soNumber && `For ${captioned('SO', label.soNumber)}`,
    captioned('Lot', label.lot),
    captioned('Exp', label.expiry),
  ].filter((fact): fact is string => Boolean(fact));
  const full = TYPE.fact * Math.max(scale, 0.7);
  const tries = [
    { size: full, rowCount: 1 },
    { size: full * 0.85, rowCount: 1 },
    ...(area.height >= ROOM_FOR_TWO_FACT_ROWS
      ? [0.85, 0.7, 0].map((share) => ({ size: full * share, rowCount: 2 }))
      : [{ size: 0, rowCount: 1 }]),
  ];
  let result = { rows: [] as string[][], type: smallest };
  for (const { size, rowCount } of tries) {
    const type = font('bold', size);
    result = { rows: fillRows(facts, type, area.width, rowCount), type };
    if (result.rows.flat().length === facts.length) break;
  }
  return result;
}

/** Facts spread from edge to edge. */
function spread(facts: string[], type: Font, { x, y, width }: Omit<Area, 'height'>): Shape[] {
  const widths = facts.map((fact) => measureText(fact, type));
  const gap = (width - widths.reduce((sum, one) => sum + one, 0)) / Math.max(facts.length - 1, 1);
  let left = x;
  return facts.flatMap((fact, index) => {
    const align = index === 0 ? 'left' : index === facts.length - 1 ? 'right' : 'center';
    const place = { x: left, y, width: widths[index] ?? 0, align } as const;
    left += place.width + gap;
    return placeBlock({ lines: [fact], font: type }, place);
  });
}

/** The barcode's text, between the date and "2 of 3". */
function footer(label: PackLabel, largest: Font, { x, y, width }: Omit<Area, 'height'>, scale: number): Shape[] {
  const codeFont = shrunk(label.barcode, largest, width - 2 * DATE_ROOM).font;
  const code = measureText(label.barcode, codeFont);
  const side = Math.max((width - code) / 2 - 0.5, measureText(label.received, font('sans', SMALLEST_TYPE)));
  const rest = width - side - code - 1;
  const small = font('sans', TYPE.footer * Math.max(scale, 0.8));
  const dated = `Received ${label.received}`;
  const roomy = measureText(dated, font('sans', small.size * 0.85)) <= side - 2;
  const date = roomy ? shrunk(dated, small, side - 2) : shrunk(label.received, small, side);
  const position = shrunk(label.position ?? '', { ...small, face: 'bold' }, rest);
  const onBaseline = (type: Font): number => y + 0.9 * (largest.size - type.size) * MM_PER_POINT;
  return [
    ...placeBlock(date, { x, y: onBaseline(date.font), width: side }),
    ...placeLine(label.barcode, codeFont, { x: x + side + 0.5, y: onBaseline(codeFont), width: code, align: 'center' }),
    ...(position.lines[0] === label.position
      ? placeBlock(position, { x: x + width - rest, y: onBaseline(position.font), width: rest, align: 'right' })
      : []),
  ];
}

/** A pack's label on stock that is wider than it is high. It is built from the bottom up; the head takes the rest. */
export function widePackLabel(label: PackLabel, area: Area, dpi: number): Shape[] {
  const { x, width } = area;
  const scale = Math.min(area.height / REFERENCE.height, width / REFERENCE.width);
  const gap = Math.max(0.3, 1.6 * scale - 0.6);

  const codeFont = font('bold', TYPE.code * Math.max(scale, 0.6));
  const footerTop = area.y + area.height - lineHeight(codeFont);
  const barsHeight = Math.max(SHORTEST_BARS, area.height * 0.27);
  const barsTop = footerTop - 0.6 * gap - barsHeight;
  const { rows, type } = factRows(label, area, scale);
  const factsTop = barsTop - gap - rows.length * lineHeight(type);
  const ruleAt = rows.length > 0 ? factsTop - gap : barsTop - 2 * gap - 0.4;

  return [
    ...packHead(label, { ...area, height: ruleAt - area.y - 0.6 * scale }, scale),
    rule(x, ruleAt, x + width, ruleAt, 0.3),
    ...rows.flatMap((row, index) => spread(row, type, { x, y: factsTop + index * lineHeight(type), width })),
    packBars(label.barcode, { x, y: barsTop, width, height: barsHeight }, dpi),
    ...footer(label, codeFont, { x, y: footerTop, width }, scale),
  ];
}
