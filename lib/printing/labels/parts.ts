import { chooseModule, countModules, encodeCode128, placeBars, SERIAL_MODULES } from '@/lib/printing/code128';
import { measureText } from '@/lib/printing/fonts';
import type { Area, BarsShape, Face, Font, LineShape } from '@/lib/printing/page';
import { lineHeight, oneLine, SMALLEST_TYPE, sizeToFit, wrapText, type Block } from '@/lib/printing/text';

export function font(face: Face, size: number): Font {
  return { face, size: Math.max(size, SMALLEST_TYPE) };
}

export function rule(x1: number, y1: number, x2: number, y2: number, thickness: number): LineShape {
  return { kind: 'line', x1, y1, x2, y2, thickness };
}

/** Every pack on a stock gets the same bar width, the widest that the longest pack code allows. */
export function packBars(barcode: string, { x, y, width, height }: Area, dpi: number): BarsShape {
  const runs = encodeCode128(barcode);
  const module = chooseModule(Math.max(countModules(runs), SERIAL_MODULES), width, dpi);
  if (!module) throw new Error('This label is too narrow for a barcode that scans.');
  return placeBars(runs, { centre: x + width / 2, y, height, module, dpi });
}

/** A text shrunk towards one line, down to `smallest` points, and then wrapped and shortened to `maxLines`. */
export function shrunk(
  text: string,
  from: Font,
  width: number,
  { maxLines = 1, smallest = SMALLEST_TYPE } = {},
): Block {
  const size = Math.max(sizeToFit(oneLine(text), from, width), Math.min(smallest, from.size));
  return wrapText(text, font(from.face, size), width, maxLines);
}

/** A name in its own box: a little smaller if that shows more of it, and shortened beyond that. */
export function nameBlock(name: string, size: number, width: number, height: number): Block {
  const linesIn = (type: Font): number => Math.floor(height / lineHeight(type) + 1e-6);
  const largest = font('sans', Math.min(size, (size * height) / lineHeight({ face: 'sans', size })));
  const whole = wrapText(name, largest, width, linesIn(largest) + 1);
  if (whole.lines.length <= linesIn(largest)) return whole;
  const smaller = font('sans', largest.size * 0.8);
  return wrapText(name, smaller, width, linesIn(smaller));
}

/** "PO 1001", but "PO-1001" as it is. */
export function captioned(caption: string, value: string | null): string | null {
  if (!value) return null;
  return oneLine(value.toUpperCase().startsWith(caption.toUpperCase()) ? value : `${caption} ${value}`);
}

/** Fills rows with facts, in order. A fact that finds no room gives way, whole: half a lot number would mislead. */
export function fillRows(facts: string[], type: Font, width: number, rowCount: number): string[][] {
  const gap = measureText('   ', type);
  const rows = Array.from({ length: rowCount }, () => ({ facts: [] as string[], used: -gap }));
  for (const fact of facts) {
    const needed = gap + measureText(fact, type);
    const row = rows.find(({ used }) => used + needed <= width + 1e-6);
    if (!row) continue;
    row.facts.push(fact);
    row.used += needed;
  }
  return rows.map((row) => row.facts).filter((row) => row.length > 0);
}
