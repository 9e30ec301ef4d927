import { z } from 'zod';
import { narrowestBarcode, SERIAL_MODULES } from '@/lib/printing/code128';
import type { PageSize } from '@/lib/printing/page';
import { STOCK_IDS, STOCKS, type Media, type Stock } from './stocks';

export const THERMAL_DPIS = [203, 300] as const;
export type ThermalDpi = (typeof THERMAL_DPIS)[number];

export const LARGEST_OFFSET = 5;

const LOWEST_LABEL = 25;
const LARGEST_LABEL = 300;
const TIGHTEST_MARGIN = 1.5;
const NARROWEST_LABEL =
  Math.ceil(2 * (Math.max(...THERMAL_DPIS.map((dpi) => narrowestBarcode(SERIAL_MODULES, dpi))) + 2 * TIGHTEST_MARGIN)) /
  2;

function length(side: string): z.ZodNumber {
  return z
    .number(`Enter the ${side} in millimetres.`)
    .max(LARGEST_LABEL, `The ${side} can be ${LARGEST_LABEL} mm at most.`);
}

export const customSize = z.object({
  width: length('width').min(
    NARROWEST_LABEL,
    `Too narrow: a pack barcode that scans needs a label at least ${NARROWEST_LABEL} mm wide.`,
  ),
  height: length('height').min(
    LOWEST_LABEL,
    `Too low: the barcode and the text need a label at least ${LOWEST_LABEL} mm high.`,
  ),
});

const nudge = z.number().min(-LARGEST_OFFSET).max(LARGEST_OFFSET);

export const labelSettings = z.object({
  size: z.union([z.enum(STOCK_IDS), customSize]),
  dpi: z.literal(THERMAL_DPIS),
  /** Moves everything on a sheet, in millimetres. */
  offset: z.object({ right: nudge, down: nudge }),
});

export type LabelSettings = z.infer<typeof labelSettings>;

export const DEFAULT_LABEL_SETTINGS: LabelSettings = { size: 'roll-4x2', dpi: 203, offset: { right: 0, down: 0 } };

function customStock({ width, height }: PageSize): Stock {
  const margin = width >= 60 && height >= 35 ? 3 : TIGHTEST_MARGIN;
  return { name: `${width} × ${height} mm`, hint: 'Custom roll', width, height, margin: { x: margin, y: margin } };
}

export function stockOf(size: LabelSettings['size']): Stock {
  return typeof size === 'string' ? STOCKS[size] : customStock(size);
}

export function mediaOf({ size, dpi }: LabelSettings): Media {
  return { dpi, ...stockOf(size) };
}
