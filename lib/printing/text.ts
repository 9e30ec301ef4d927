import { measureText } from './fonts';
import { BLACK, MM_PER_POINT, type Align, type Font, type TextShape } from './page';

/** Nothing prints smaller, in points. */
export const SMALLEST_TYPE = 6;

const LINE_SPACING = 1.15;
const BASELINE = 0.9;
const ELLIPSIS = '…';
const ROUNDING = 1e-6;

/** Lines of text, with the font that they were fitted in. */
export interface Block {
  lines: string[];
  font: Font;
}

export interface Placement {
  x: number;
  /** The top of the first line. */
  y: number;
  width: number;
  align?: Align;
  color?: string;
}

export function lineHeight({ size }: Font): number {
  return size * MM_PER_POINT * LINE_SPACING;
}

export function blockHeight({ lines, font }: Block): number {
  return lines.length * lineHeight(font);
}

/** Text as one line: control characters and runs of white space become one space. */
export function oneLine(text: string): string {
  return (
    text
      .normalize('NFC')
      // eslint-disable-next-line no-control-regex
      .replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ')
      .trim()
  );
}

/** How much of a text fits in a width, in UTF-16 units: whole letters, and at least one. */
function fittingLength(text: string, font: Font, width: number): number {
  if (measureText(text, font) <= width + ROUNDING) return text.length;
  let length = 0;
  let used = 0;
  for (const character of text) {
    used += measureText(character, font);
    if (used > width + ROUNDING && length > 0) break;
    length += character.length;
  }
  return length;
}

/** Takes one line off a text: up to a space or a late hyphen or comma where there is one, else up to the edge. */
function takeLine(text: string, font: Font, width: number): [line: string, rest: string] {
  let end = fittingLength(text, font, width);
  if (end < text.length) {
    const space = text.lastIndexOf(' ', end);
    const mark = Math.max(text.lastIndexOf('-', end - 1), text.lastIndexOf(',', end - 1)) + 1;
    if (space > 0) end = space;
    else if (mark > end * 0.65) end = mark;
  }
  return [text.slice(0, end), text.slice(end).trimStart()];
}

/** The text on one line, ending in an ellipsis if it had to be cut. */
export function shortenText(text: string, font: Font, width: number): string {
  const line = oneLine(text);
  if (fittingLength(line, font, width) === line.length) return line;
  return line.slice(0, fittingLength(line, font, width - measureText(ELLIPSIS, font))).trimEnd() + ELLIPSIS;
}

/** Wraps a text, keeping its own line breaks. What does not fit in `maxLines` is shortened. */
export function wrapText(text: string, font: Font, width: number, maxLines = Infinity): Block {
  const lines: string[] = [];
  const paragraphs = text.split('\n').map(oneLine).filter(Boolean);
  for (const [index, paragraph] of paragraphs.entries()) {
    let rest = paragraph;
    while (rest) {
      if (lines.length + 1 >= maxLines) {
        lines.push(shortenText([rest, ...paragraphs.slice(index + 1)].join(' '), font, width));
        return { lines, font };
      }
      const [line, remainder] = takeLine(rest, font, width);
      lines.push(line);
      rest = remainder;
    }
  }
  return { lines, font };
}

/** The largest size, up to the font's own, at which a text fits on one line. It may be too small to print. */
export function sizeToFit(text: string, font: Font, width: number): number {
  return Math.min(font.size, (font.size * width) / measureText(text, font));
}

/**
 * The whole of a text, as large as a box allows: it shrinks, wraps where that keeps it clearly larger, and is never
 * cut. If even the smallest type overflows `height` (one line, if left out), the block is taller than asked.
 */
export function fitText(text: string, font: Font, width: number, height = lineHeight(font)): Block {
  const line = oneLine(text);
  const tallest = Math.min(font.size, (font.size * height) / lineHeight(font));
  const unwrapped = sizeToFit(line, { ...font, size: tallest }, width);
  const worthWrapping = unwrapped < SMALLEST_TYPE ? SMALLEST_TYPE : unwrapped * 1.25;
  for (let size = Math.floor(tallest * 2) / 2; size >= worthWrapping; size -= 0.5) {
    const block = wrapText(line, { ...font, size }, width);
    if (blockHeight(block) <= height + ROUNDING) return block;
  }
  return wrapText(line, { ...font, size: Math.max(unwrapped, SMALLEST_TYPE) }, width);
}

export function placeBlock({ lines, font }: Block, place: Placement): TextShape[] {
  const { x, y, width, align = 'left', color = BLACK } = place;
  return lines.map((text, index) => ({
    kind: 'text',
    text,
    face: font.face,
    size: font.size,
    x,
    baseline: y + index * lineHeight(font) + BASELINE * font.size * MM_PER_POINT,
    width,
    align,
    color,
  }));
}

/** One line of text, shortened to its place. */
export function placeLine(text: string, font: Font, place: Placement): TextShape[] {
  return placeBlock(wrapText(text, font, place.width, 1), place);
}
