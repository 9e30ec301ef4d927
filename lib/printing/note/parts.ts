import { countModules, encodeCode128, placeBars, QUIET_ZONE, SERIAL_MODULES } from '@/lib/printing/code128';
import { MM_PER_INCH, moveShape, WHITE, type Area, type Font, type LineShape, type Shape } from '@/lib/printing/page';
import {
  blockHeight,
  lineHeight,
  placeBlock,
  placeLine,
  SMALLEST_TYPE,
  wrapText,
  type Block,
  type Placement,
} from '@/lib/printing/text';
import { INK, TYPE } from './style';

/** A strip of the page, drawn from its own top left corner. */
export interface Band {
  height: number;
  shapes: Shape[];
}

export function gap(height: number): Band {
  return { height, shapes: [] };
}

export function moved({ height, shapes }: Band, right: number, down: number): Band {
  return { height: height + down, shapes: shapes.map((shape) => moveShape(shape, right, down)) };
}

type Bands = (Band | null | undefined | false)[];

/** One under another. */
export function stacked(bands: Bands, spacing = 0): Band {
  const shapes: Shape[] = [];
  let top = 0;
  for (const band of bands) {
    if (!band) continue;
    shapes.push(...moved(band, 0, top).shapes);
    top += band.height + spacing;
  }
  return { height: Math.max(top - spacing, 0), shapes };
}

/** Side by side, each where it was drawn. */
export function beside(bands: Bands): Band {
  const present = bands.filter((band): band is Band => Boolean(band));
  return {
    height: Math.max(0, ...present.map(({ height }) => height)),
    shapes: present.flatMap(({ shapes }) => shapes),
  };
}

/** The whole of a text. It shrinks towards `room` millimetres high, then gives up its own line breaks, and is never cut. */
function fitted(text: string, font: Font, width: number, room: number): Block {
  const runOn = text.trim().replace(/,?\s*\n\s*/g, ', ');
  for (const wording of new Set([text, runOn])) {
    for (let size = font.size; size >= SMALLEST_TYPE; size -= 0.5) {
      const block = wrapText(wording, { ...font, size }, width);
      if (blockHeight(block) <= room) return block;
    }
  }
  return wrapText(runOn, { ...font, size: SMALLEST_TYPE }, width);
}

export type Column = Omit<Placement, 'y'>;

export function words(text: string, font: Font, column: Column, room = Infinity): Band {
  const block = fitted(text, font, column.width, room);
  return { height: blockHeight(block), shapes: placeBlock(block, { ...column, y: 0 }) };
}

/** A code or a figure, which would mislead if it were wrapped: it shrinks to stay on one line for as long as it can. */
export function unbroken(text: string, font: Font, column: Column): Band {
  const band = words(text, font, column, lineHeight(font));
  return moved(band, 0, Math.max(lineHeight(font) - band.height, 0) * 0.8);
}

export function caption(text: string, column: Column): Band {
  return words(text.toUpperCase(), TYPE.caption, { color: INK.brand, ...column });
}

export function rule(from: number, to: number, y: number, thickness: number, color = INK.brand): LineShape {
  return { kind: 'line', x1: from, x2: to, y1: y, y2: y, thickness, color };
}

export function pill(text: string, font: Font, area: Area): Shape[] {
  const y = area.y + (area.height - lineHeight(font)) / 2;
  return [
    { kind: 'box', ...area, radius: area.height / 2, fill: INK.brand },
    ...placeLine(text, font, { x: area.x, y, width: area.width, align: 'center', color: WHITE }),
  ];
}

const DPI = 600;
/** Three dots of a 203 dpi scan or fax, and nine of an office printer. */
const MODULE = (9 * MM_PER_INCH) / DPI;

/** The room that any note's barcode needs, with the quiet zone at its left. At its right is the page's margin. */
export const BARCODE_WIDTH = (SERIAL_MODULES + QUIET_ZONE) * MODULE;

/** The note's number as bars that end at `right`, and in words beneath them. */
export function noteBarcode(number: string, right: number, height: number, font: Font, name?: string): Band {
  const runs = encodeCode128(number);
  const width = countModules(runs) * MODULE;
  const bars = placeBars(runs, { centre: right - width / 2, y: 0, height, module: MODULE, dpi: DPI });
  const column: Column = { x: bars.x, width, align: 'center' };
  return stacked([name ? caption(name, column) : null, { height, shapes: [bars] }, words(number, font, column)], 1.2);
}
