import JsBarcode from 'jsbarcode';
import { MM_PER_INCH, type BarsShape } from './page';

/** Clear space that a scanner needs on each side, in modules. */
export const QUIET_ZONE = 10;
/** The longest Code 128 of a pack barcode or note number: two letters and ten characters. */
export const SERIAL_MODULES = 167;
/** Narrower bars fail on a 203 dpi printer. In millimetres, as are the next two. */
const NARROWEST_MODULE = 0.25;
const WIDEST_MODULE = 0.51;
export const SHORTEST_BARS = 6.35;

/** The widths of a Code 128's bars and spaces in turn, in modules. */
export function encodeCode128(text: string): number[] {
  if (!/^[ -~]+$/.test(text)) throw new Error(`"${text}" has characters that a barcode cannot hold.`);
  const target: { encodings?: { data: string }[] } = {};
  JsBarcode(target, text, { format: 'CODE128' });
  return (target.encodings?.[0]?.data.match(/1+|0+/g) ?? []).map((run) => run.length);
}

export function countModules(runs: number[]): number {
  return runs.reduce((sum, run) => sum + run, 0);
}

/** The least width that holds a barcode of so many modules soundly, with its quiet zones. */
export function narrowestBarcode(modules: number, dpi: number): number {
  const dot = MM_PER_INCH / dpi;
  return (modules + 2 * QUIET_ZONE) * Math.ceil(NARROWEST_MODULE / dot) * dot;
}

/** The widest module of whole printer dots that fits with its quiet zones, or nothing if no sound one does. */
export function chooseModule(modules: number, width: number, dpi: number, widest = WIDEST_MODULE): number | undefined {
  const dot = MM_PER_INCH / dpi;
  const module = Math.floor(Math.min(width / (modules + 2 * QUIET_ZONE), widest) / dot + 1e-9) * dot;
  return module >= NARROWEST_MODULE ? module : undefined;
}

/** Bars centred on `centre` and starting on a printer dot. */
export function placeBars(
  runs: number[],
  { centre, y, height, module, dpi }: { centre: number; y: number; height: number; module: number; dpi: number },
): BarsShape {
  const dot = MM_PER_INCH / dpi;
  const x = Math.round((centre - (countModules(runs) * module) / 2) / dot) * dot;
  return { kind: 'bars', x, y, height, module, runs };
}
