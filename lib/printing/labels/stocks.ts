import { A4, LETTER, type Area, type PageSize } from '@/lib/printing/page';

export interface Sheet {
  paper: PageSize;
  across: number;
  down: number;
  left: number;
  top: number;
  pitchAcross: number;
  pitchDown: number;
}

/** A kind of label, in millimetres. Without a sheet it comes on a roll, one label a page. */
export interface Stock extends PageSize {
  name: string;
  hint: string;
  /** Kept clear at the left and right, and at the top and bottom, where printers cannot print or labels drift. */
  margin: { x: number; y: number };
  /** The printer's dots per inch. Left out where the stock's printers come in both 203 and 300. */
  dpi?: number;
  sheet?: Sheet;
}

/** Sheets go through any printer. Bars in whole dots of the coarsest are within 2% of whole dots at 300 and 600 dpi. */
const SHEET_DPI = 203;

export const STOCKS = {
  'roll-4x2': { name: '4 × 2 in', hint: 'Zebra class', width: 101.6, height: 50.8, margin: { x: 3, y: 3 } },
  'roll-4x6': {
    name: '4 × 6 in',
    hint: 'Zebra class, for pallets',
    width: 101.6,
    height: 152.4,
    margin: { x: 3.5, y: 5 },
  },
  'roll-2.25x1.25': {
    name: '2.25 × 1.25 in',
    hint: 'Zebra class',
    width: 57.15,
    height: 31.75,
    margin: { x: 2, y: 2 },
  },
  'roll-62x29': { name: '62 × 29 mm', hint: 'Brother', width: 62, height: 29, margin: { x: 2, y: 3 }, dpi: 300 },
  'roll-89x36': { name: '89 × 36 mm', hint: 'Dymo', width: 89, height: 36, margin: { x: 5.6, y: 2 }, dpi: 300 },
  'avery-l7163': {
    name: 'Avery L7163',
    hint: 'A4, 14 a sheet',
    width: 99.06,
    height: 38.1,
    margin: { x: 2.7, y: 2.5 },
    dpi: SHEET_DPI,
    sheet: { paper: A4, across: 2, down: 7, left: 4.67, top: 15.15, pitchAcross: 101.6, pitchDown: 38.1 },
  },
  'avery-l7160': {
    name: 'Avery L7160',
    hint: 'A4, 21 a sheet',
    width: 63.5,
    height: 38.1,
    margin: { x: 3, y: 2.5 },
    dpi: SHEET_DPI,
    sheet: { paper: A4, across: 3, down: 7, left: 7.2, top: 15.15, pitchAcross: 66.04, pitchDown: 38.1 },
  },
  'avery-5160': {
    name: 'Avery 5160',
    hint: 'Letter, 30 a sheet',
    width: 66.68,
    height: 25.4,
    margin: { x: 3, y: 2 },
    dpi: SHEET_DPI,
    sheet: { paper: LETTER, across: 3, down: 10, left: 4.78, top: 12.7, pitchAcross: 69.85, pitchDown: 25.4 },
  },
  'avery-5163': {
    name: 'Avery 5163',
    hint: 'Letter, 10 a sheet',
    width: 101.6,
    height: 50.8,
    margin: { x: 3, y: 3 },
    dpi: SHEET_DPI,
    sheet: { paper: LETTER, across: 2, down: 5, left: 3.96, top: 12.7, pitchAcross: 106.36, pitchDown: 50.8 },
  },
} satisfies Record<string, Stock>;

export type StockId = keyof typeof STOCKS;
export const STOCK_IDS = Object.keys(STOCKS) as StockId[];

/** A stock on a printer of a known resolution: all that a label's layout depends on. */
export type Media = Stock & { dpi: number };

export function printableArea({ width, height, margin }: Stock): Area {
  return { x: margin.x, y: margin.y, width: width - 2 * margin.x, height: height - 2 * margin.y };
}

export function labelsPerPage({ sheet }: Stock): number {
  return sheet ? sheet.across * sheet.down : 1;
}
