import { MM_PER_INCH, moveShape, type Page, type Shape } from '@/lib/printing/page';
import { placeLine } from '@/lib/printing/text';
import { binBarcode, binLabelShapes } from './bin';
import { SAMPLE_LABEL, type Label } from './label';
import { font, rule } from './parts';
import { tallPackLabel } from './pack-tall';
import { widePackLabel } from './pack-wide';
import { mediaOf, type LabelSettings } from './settings';
import { labelsPerPage, printableArea, type Media, type Stock } from './stocks';

export const MOST_COPIES = 20;
/** Labels in one print job, copies included. */
export const MOST_LABELS = 5000;

/** Upright labels lower than this, in millimetres, have no room for bands and take the wide layout. */
const TALL_FROM = 100;

export interface JobOptions {
  copies?: number;
  /** The first free position on the first sheet, from 1, row by row. */
  startAt?: number;
  /** Overrides the resolution that the stock implies, for ZPL. */
  dpi?: number;
}

/** Pack codes fit every size that can be chosen. A bin's may not. */
export function fitsOn(label: Label, media: Media): boolean {
  return label.kind === 'pack' || binBarcode(label, media) !== undefined;
}

/** One label by itself: a page of a roll, and the preview of any label. */
export function layOutLabel(label: Label, media: Media): Page {
  const { width, height, dpi } = media;
  if (label.kind === 'bin') return { width, height, shapes: binLabelShapes(label, media) };
  const layout = height >= TALL_FROM && height >= width ? tallPackLabel : widePackLabel;
  return { width, height, shapes: layout(label, printableArea(media), dpi) };
}

export function countPages(labelCount: number, stock: Stock, { copies = 1, startAt = 1 }: JobOptions = {}): number {
  if (labelCount === 0) return 0;
  return Math.ceil((labelCount * copies + (stock.sheet ? startAt - 1 : 0)) / labelsPerPage(stock));
}

/** Puts labels in the positions of sheets, in turn. Each moves by whole printer dots, which keeps its bars true. */
function fillSheets(labels: Page[], settings: LabelSettings, startAt: number): Page[] {
  const media = mediaOf(settings);
  const { sheet } = media;
  if (!sheet) return labels;
  const perSheet = labelsPerPage(media);
  if (!Number.isInteger(startAt) || startAt < 1 || startAt > perSheet) {
    throw new Error(`${media.name} has positions 1 to ${perSheet}.`);
  }
  const dot = MM_PER_INCH / media.dpi;
  const pages: Page[] = [];
  labels.forEach(({ shapes }, index) => {
    const slot = startAt - 1 + index;
    const position = slot % perSheet;
    const left = sheet.left + (position % sheet.across) * sheet.pitchAcross + settings.offset.right;
    const top = sheet.top + Math.floor(position / sheet.across) * sheet.pitchDown + settings.offset.down;
    const page = (pages[Math.floor(slot / perSheet)] ??= { ...sheet.paper, shapes: [] });
    page.shapes.push(...shapes.map((shape) => moveShape(shape, Math.round(left / dot) * dot, top)));
  });
  return pages;
}

/** The pages of a print job. The copies of a label follow each other, so that they reach the same box. */
export function layOutLabels(
  labels: Label[],
  settings: LabelSettings,
  { copies = 1, startAt = 1, dpi }: JobOptions = {},
): Page[] {
  if (labels.length * copies > MOST_LABELS) throw new Error(`One job can hold ${MOST_LABELS} labels at most.`);
  const media = { ...mediaOf(settings), ...(dpi && { dpi }) };
  const pages = labels.flatMap((label) => Array<Page>(copies).fill(layOutLabel(label, media)));
  return fillSheets(pages, settings, startAt);
}

/** For a sheet, each label's outline, number and centre, to hold against a real sheet. For a roll, a sample label. */
export function layOutTestPage(settings: LabelSettings): Page[] {
  const media = mediaOf(settings);
  if (!media.sheet) return [layOutLabel(SAMPLE_LABEL, media)];
  const { width, height } = media;
  const outline: Shape[] = [
    { kind: 'box', x: 0, y: 0, width, height, radius: 2, outline: { thickness: 0.2 } },
    rule(width / 2 - 3, height / 2, width / 2 + 3, height / 2, 0.2),
    rule(width / 2, height / 2 - 3, width / 2, height / 2 + 3, 0.2),
  ];
  const { right, down } = settings.offset;
  const caption = `${media.name} · right ${right} mm · down ${down} mm`;
  const labels = Array.from({ length: labelsPerPage(media) }, (_, index) => ({
    width,
    height,
    shapes: [
      ...outline,
      ...placeLine(String(index + 1), font('bold', 16), { x: 3, y: 2.5, width: 20 }),
      ...(index === 0 ? placeLine(caption, font('sans', 7), { x: 3, y: height - 5.5, width: width - 6 }) : []),
    ],
  }));
  return fillSheets(labels, settings, 1);
}
