import { inOwnDirection, isWesternText, SVG_FACES } from './fonts';
import {
  ALIGN_SHARE,
  barAreas,
  BLACK,
  MM_PER_POINT,
  textArea,
  type Area,
  type BarsShape,
  type Shape,
  type TextShape,
} from './page';

/** SVG units are tenths of a millimetre, because text engines round, or enlarge, type of only a few units. */
const UNITS_PER_MM = 10;
const ANCHORS = { left: 'start', center: 'middle', right: 'end' } as const;

function units(mm: number): number {
  return Math.round(mm * UNITS_PER_MM * 1000) / 1000;
}

export function escapeMarkup(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/"/g, '&quot;');
}

/** An SVG element. Attributes are named as React names them. */
export interface SvgNode {
  tag: 'text' | 'line' | 'rect' | 'image';
  attributes: Record<string, string | number>;
  text?: string;
  /** Set on text whose width is only an estimate, so that it can never run into a neighbour. */
  clip?: Area;
}

function inUnits({ x, y, width, height }: Area): Record<keyof Area, number> {
  return { x: units(x), y: units(y), width: units(width), height: units(height) };
}

function textNode(shape: TextShape): SvgNode {
  return {
    tag: 'text',
    text: inOwnDirection(shape.text),
    clip: isWesternText(shape.text) ? undefined : inUnits(textArea(shape)),
    attributes: {
      x: units(shape.x + shape.width * ALIGN_SHARE[shape.align]),
      y: units(shape.baseline),
      fontSize: units(shape.size * MM_PER_POINT),
      ...SVG_FACES[shape.face],
      textAnchor: ANCHORS[shape.align],
      fill: shape.color,
    },
  };
}

/** A shape as SVG elements, for both the printed HTML and the preview. */
export function svgNodes(shape: Shape): SvgNode[] {
  switch (shape.kind) {
    case 'text':
      return [textNode(shape)];
    case 'line': {
      const ends = { x1: units(shape.x1), y1: units(shape.y1), x2: units(shape.x2), y2: units(shape.y2) };
      return [
        { tag: 'line', attributes: { ...ends, stroke: shape.color ?? BLACK, strokeWidth: units(shape.thickness) } },
      ];
    }
    case 'box': {
      const { outline, fill = 'none', radius = 0 } = shape;
      const stroke = outline && { stroke: outline.color ?? BLACK, strokeWidth: units(outline.thickness) };
      return [{ tag: 'rect', attributes: { ...inUnits(shape), rx: units(radius), fill, ...stroke } }];
    }
    case 'bars':
      // Rasterisers snap a lone rectangle to the printer's dots, but fatten the bars of one long path.
      return barAreas(shape).map((bar) => ({ tag: 'rect', attributes: inUnits(bar) }));
    case 'image':
      return [
        { tag: 'image', attributes: { ...inUnits(shape), href: shape.dataUri, preserveAspectRatio: 'xMinYMid meet' } },
      ];
  }
}

/** All of a barcode's bars as one outline, which is good enough for a screen. */
export function barsPath(shape: BarsShape): string {
  return barAreas(shape)
    .map(inUnits)
    .map(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}z`)
    .join('');
}

export function viewBox(width: number, height: number): string {
  return `0 0 ${units(width)} ${units(height)}`;
}
