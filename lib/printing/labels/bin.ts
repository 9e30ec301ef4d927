import { chooseModule, countModules, encodeCode128, placeBars, SHORTEST_BARS } from '@/lib/printing/code128';
import { measureText } from '@/lib/printing/fonts';
import type { Shape } from '@/lib/printing/page';
import { blockHeight, fitText, lineHeight, placeBlock, placeLine, sizeToFit } from '@/lib/printing/text';
import type { BinLabel } from './label';
import { captioned, font, shrunk } from './parts';
import { printableArea, type Media } from './stocks';

/** A shelf is scanned from further away than a box, so its bars may be wider. In millimetres. */
const WIDEST_MODULE = 1.02;
const LARGEST_TYPE = 200;
const AISLE_TYPE = 20;

/** The bin's barcode or, if that is too long for the label, its code, which a scan also finds it by. */
export function binBarcode(
  label: BinLabel,
  media: Media,
): { text: string; runs: number[]; module: number } | undefined {
  for (const text of [label.barcode, label.code]) {
    const runs = encodeCode128(text);
    const module = chooseModule(countModules(runs), printableArea(media).width, media.dpi, WIDEST_MODULE);
    if (module) return { text, runs, module };
  }
  return undefined;
}

export function binLabelShapes(label: BinLabel, media: Media): Shape[] {
  const barcode = binBarcode(label, media);
  if (!barcode) throw new Error(`The barcode of bin ${label.code} is too long for ${media.name} labels.`);
  const { x, y, width, height } = printableArea(media);
  const small = font('bold', Math.min(height * 0.24, width * 0.17));
  const gap = height * 0.025;
  const footerTop = y + height - lineHeight(small);
  const barsHeight = Math.max(SHORTEST_BARS, height * 0.36);
  const barsTop = footerTop - gap - barsHeight;
  const room = barsTop - gap - y;
  const large = font('bold', Math.min(LARGEST_TYPE, room / lineHeight({ face: 'bold', size: 1 })));
  // Half a bin code could be taken for another bin, so it stays on one line while that can be read from the aisle.
  const staysWhole = sizeToFit(label.code, large, width) >= AISLE_TYPE;
  const code = staysWhole ? shrunk(label.code, large, width) : fitText(label.code, large, width, room);

  const text = shrunk(barcode.text, small, width);
  const side = (width - measureText(barcode.text, text.font)) / 2 - 2;
  const zone = captioned('Zone', label.zone);
  return [
    ...placeBlock(code, { x, y: y + (room - blockHeight(code)) / 2, width, align: 'center' }),
    placeBars(barcode.runs, {
      centre: x + width / 2,
      y: barsTop,
      height: barsHeight,
      module: barcode.module,
      dpi: media.dpi,
    }),
    ...(zone && side > 10 ? placeLine(zone, { ...text.font, face: 'sans' }, { x, y: footerTop, width: side }) : []),
    ...placeBlock(text, { x: x + side + 2, y: footerTop, width: width - 2 * side - 4, align: 'center' }),
  ];
}
