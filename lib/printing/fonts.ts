import { Encodings, Font as Metrics, FontNames } from '@pdf-lib/standard-fonts';
import { MM_PER_POINT, type Face, type Font } from './page';

/** Each face as SVG names it. The families share their widths, or nearly so. */
export const SVG_FACES = {
  sans: { fontFamily: 'Helvetica, Arial, sans-serif', fontWeight: 'normal', fontStyle: 'normal' },
  bold: { fontFamily: 'Helvetica, Arial, sans-serif', fontWeight: 'bold', fontStyle: 'normal' },
  title: { fontFamily: 'Times, Times New Roman, serif', fontWeight: 'bold', fontStyle: 'italic' },
} as const satisfies Record<Face, object>;

const METRICS: Record<Face, FontNames> = {
  sans: FontNames.Helvetica,
  bold: FontNames.HelveticaBold,
  title: FontNames.TimesRomanBoldItalic,
};

/** Android draws Roboto for Helvetica, a little wider, and Noto Serif for Times, much wider. */
const SLACK: Record<Face, number> = { sans: 1.05, bold: 1.05, title: 1.22 };

/** Generous widths, in ems, of letters that have no metrics here. Any other takes a full em. */
const ESTIMATES: [letters: RegExp, ems: number][] = [
  [/[\u0300-\u036f]|[\u064b-\u065f]|[\u200b-\u200f]|[\ufe00-\ufe0f]/, 0],
  [/[ЖМФШЩЫЮЉЊжмфшщыюљњφψω]/, 1.1],
  [/[\u03ac-\u03ce\u0430-\u045f]/, 0.66],
  [/[\u0386-\u03ab\u0400-\u042f\u0590-\u06ff]/, 0.8],
  [/[\u2600-\u27bf\ud83c-\ud83e]/, 1.3],
];

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

const knownWidths: Record<Face, Map<string, number>> = { sans: new Map(), bold: new Map(), title: new Map() };

function standardWidth(character: string, face: Face): number | undefined {
  const codePoint = character.codePointAt(0) ?? 0;
  if (!Encodings.WinAnsi.canEncodeUnicodeCodePoint(codePoint)) return undefined;
  const width = Metrics.load(METRICS[face]).getWidthOfGlyph(Encodings.WinAnsi.encodeUnicodeCodePoint(codePoint).name);
  return width ? width / 1000 : undefined;
}

function characterWidth(character: string, face: Face): number {
  let ems = knownWidths[face].get(character);
  if (ems === undefined) {
    ems =
      standardWidth(character, face) ??
      ESTIMATES.find(([letters]) => letters.test(character))?.[1] ??
      standardWidth(character.normalize('NFD').charAt(0), face) ??
      1;
    knownWidths[face].set(character, ems);
  }
  return ems;
}

/** The width of a text in a PDF's own fonts, in millimetres. */
export function exactWidth(text: string, { face, size }: Font): number {
  let ems = 0;
  for (const character of text) ems += characterWidth(character, face);
  return ems * size * MM_PER_POINT;
}

/** The room to leave for a text, in millimetres, whichever device draws it. */
export function measureText(text: string, font: Font): number {
  return exactWidth(text, font) * SLACK[font.face];
}

/** Whether every letter is in the Western European set that PDF readers and label printers have built in. */
export function isWesternText(text: string): boolean {
  for (const character of text) {
    if (!Encodings.WinAnsi.canEncodeUnicodeCodePoint(character.codePointAt(0) ?? 0)) return false;
  }
  return true;
}

/** Lets an Arabic or Hebrew line run in its own direction, so that its numbers stay where they were typed. */
export function inOwnDirection(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text;
}
