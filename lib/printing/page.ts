/** A printed page, laid out once and drawn by every output. Lengths are millimetres from the top left corner. */

export const MM_PER_INCH = 25.4;
export const MM_PER_POINT = MM_PER_INCH / 72;
export const BLACK = '#000000';
export const WHITE = '#FFFFFF';

/** Regular sans, bold sans, and the bold italic serif of titles. */
export type Face = 'sans' | 'bold' | 'title';
export type Align = 'left' | 'center' | 'right';

export interface Font {
  face: Face;
  /** In points. */
  size: number;
}

export interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One line of text, aligned within the `width` that starts at `x`. */
export interface TextShape extends Font {
  kind: 'text';
  text: string;
  x: number;
  baseline: number;
  width: number;
  align: Align;
  color: string;
}

export interface LineShape {
  kind: 'line';
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  thickness: number;
  color?: string;
}

export interface BoxShape extends Area {
  kind: 'box';
  radius?: number;
  fill?: string;
  outline?: { thickness: number; color?: string };
}

/** A barcode. `runs` are the widths, in modules, of its bars and spaces in turn, starting with a bar at `x`. */
export interface BarsShape {
  kind: 'bars';
  x: number;
  y: number;
  height: number;
  module: number;
  runs: number[];
}

/** A PNG or JPEG data URI, scaled to fit its area in proportion, against the area's left edge and centred in height. */
export interface ImageShape extends Area {
  kind: 'image';
  dataUri: string;
}

export type Shape = TextShape | LineShape | BoxShape | BarsShape | ImageShape;

export interface PageSize {
  width: number;
  height: number;
}

export interface Page extends PageSize {
  shapes: Shape[];
}

/** Pages of one size, with the name that their print job and their file take. */
export interface Printout {
  title: string;
  pages: Page[];
}

export type OnProgress = (pagesDone: number, pageCount: number) => void;

export const A4: PageSize = { width: 210, height: 297 };
export const LETTER: PageSize = { width: 215.9, height: 279.4 };

export function pageSizeOf({ pages }: Printout): PageSize {
  const [first] = pages;
  if (!first) throw new Error('There is nothing to print.');
  return { width: first.width, height: first.height };
}

/** Android takes a paper size in whole points only. */
export function inWholePoints({ width, height }: PageSize): PageSize {
  return { width: Math.round(width / MM_PER_POINT), height: Math.round(height / MM_PER_POINT) };
}

export function moveShape(shape: Shape, right: number, down: number): Shape {
  switch (shape.kind) {
    case 'text':
      return { ...shape, x: shape.x + right, baseline: shape.baseline + down };
    case 'line':
      return { ...shape, x1: shape.x1 + right, x2: shape.x2 + right, y1: shape.y1 + down, y2: shape.y2 + down };
    default:
      return { ...shape, x: shape.x + right, y: shape.y + down };
  }
}

/** Each black bar of a barcode. */
export function barAreas({ x, y, height, module, runs }: BarsShape): Area[] {
  const bars: Area[] = [];
  let modules = 0;
  runs.forEach((run, index) => {
    if (index % 2 === 0) bars.push({ x: x + modules * module, y, width: run * module, height });
    modules += run;
  });
  return bars;
}

/** How much of the free room in a text's box lies to its left. */
export const ALIGN_SHARE: Record<Align, number> = { left: 0, center: 0.5, right: 1 };

/** The box that a line of text may ink, with room for tall accents and deep tails. */
export function textArea({ x, baseline, width, size }: TextShape): Area {
  const em = size * MM_PER_POINT;
  return { x, y: baseline - 1.1 * em, width, height: 1.6 * em };
}
