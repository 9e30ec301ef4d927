import { exactWidth, isWesternText } from './fonts';
import {
  ALIGN_SHARE,
  barAreas,
  MM_PER_INCH,
  MM_PER_POINT,
  type Area,
  type Page,
  type Shape,
  type TextShape,
} from './page';

/** The printer's scalable font against Helvetica Bold: narrower, but for its very long hyphen. */
const ZEBRA_WIDTH = 0.88;
const HYPHEN_EXTRA_EMS = 0.62;

/** Only plain characters go as they are. Every other byte goes as hexadecimal, so no text can become a command. */
function fieldData(text: string): string {
  const plain = text.replace(/…/g, '...');
  return encodeURIComponent(plain)
    .replace(/[_~]/g, (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`)
    .replace(/%20/g, ' ')
    .replace(/%/g, '_');
}

/** Letters that the printer's font lacks leave a question mark, so that the gap shows. */
function inPrinterLetters(text: string): string {
  return isWesternText(text) ? text : Array.from(text, (letter) => (isWesternText(letter) ? letter : '?')).join('');
}

function textField(shape: TextShape, dots: (mm: number) => number): string {
  const text = inPrinterLetters(shape.text);
  const em = shape.size * MM_PER_POINT;
  const hyphens = text.split('-').length - 1;
  const natural = exactWidth(text, { ...shape, face: 'bold' }) * ZEBRA_WIDTH + hyphens * HYPHEN_EXTRA_EMS * em;
  const squeeze = Math.min(1, shape.width / natural);
  // Aligned here and not with ^FB, in which a backslash is a command and an overlong line prints over itself.
  const x = shape.x + (shape.width - natural * squeeze) * ALIGN_SHARE[shape.align];
  const size = `${dots(em)},${Math.floor(dots(em * squeeze * 100) / 100)}`;
  return `^FT${dots(x)},${dots(shape.baseline)}^A0N,${size}^FH^FD${fieldData(text)}^FS`;
}

function fields(shape: Shape, dots: (mm: number) => number): string {
  const solid = ({ x, y, width, height }: Area): string => {
    const [across, down] = [Math.max(1, dots(width)), Math.max(1, dots(height))];
    return `^FO${dots(x)},${dots(y)}^GB${across},${down},${Math.min(across, down)}^FS`;
  };
  switch (shape.kind) {
    case 'text':
      return textField(shape, dots);
    case 'bars':
      // The page's own bars, dot for dot. ^BC would encode the text anew, perhaps wider, and reads ">" as a command.
      return barAreas(shape).map(solid).join('');
    case 'line': {
      const { x1, y1, x2, y2, thickness } = shape;
      return solid({
        x: x1 - thickness / 2,
        y: y1 - thickness / 2,
        width: x2 - x1 + thickness,
        height: y2 - y1 + thickness,
      });
    }
    default:
      throw new Error(`A label for a Zebra printer cannot hold a ${shape.kind}.`);
  }
}

/** Roll labels as ZPL II. The pages must have been laid out for the same `dpi`. */
export function pagesToZpl(pages: Page[], dpi: number): string {
  const dots = (mm: number): number => Math.round((mm * dpi) / MM_PER_INCH);
  const formats = pages.map(({ width, height, shapes }) =>
    [`^XA^CI28^PW${dots(width)}^LL${dots(height)}^LH0,0`, ...shapes.map((shape) => fields(shape, dots)), '^XZ\n'].join(
      '\n',
    ),
  );
  return formats.join('');
}

/** The lines of text that a Zebra printer's own font cannot print in full, each once. */
export function textsBeyondZpl(pages: Page[]): string[] {
  const texts = pages.flatMap(({ shapes }) => shapes.flatMap((shape) => (shape.kind === 'text' ? [shape.text] : [])));
  return [...new Set(texts)].filter((text) => !isWesternText(text));
}
