import type { Media } from '@/lib/printing/labels/stocks';

/** Each label of a ZPL file as a PNG, drawn by an independent renderer. */
export async function zplPictures(zpl: string, { width, height, dpi }: Media) {
  const { ready } = await import('zpl-renderer-js');
  const { api } = await ready;
  const pictures = await api.zplToBase64MultipleAsync(zpl, width, height, Math.round(dpi / 25.4));
  return pictures.map((picture) => Buffer.from(picture, 'base64'));
}

const STRIP_DOTS = 28;

/**
 * One label that holds a thin slice of every label's bars, at their own places and widths. The renderer's time goes
 * by area, and hundreds of whole labels on every stock take it a quarter of an hour.
 */
export function sliceBars(zpl: string, media: Media): [zpl: string, media: Media] {
  const barcodes = zpl.split('\n').filter((line) => line.split('^GB').length > 2);
  const strips = barcodes.map((line, index) =>
    line.replace(/\^FO(\d+),\d+\^GB(\d+),\d+,/g, `^FO$1,${index * STRIP_DOTS}^GB$2,${STRIP_DOTS - 4},`),
  );
  return [
    `^XA${strips.join('')}^XZ`,
    { ...media, height: (strips.length * STRIP_DOTS) / Math.round(media.dpi / 25.4) },
  ];
}
