import { inOwnDirection, SVG_FACES } from '@/lib/printing/fonts';
import {
  ALIGN_SHARE,
  MM_PER_INCH,
  MM_PER_POINT,
  textArea,
  type OnProgress,
  type Printout,
  type TextShape,
} from '@/lib/printing/page';

import { letScreenDraw } from './let-screen-draw';

const PIXELS_PER_MM = 600 / MM_PER_INCH;
const PAINT_EVERY_MS = 100;

function drawText(shape: TextShape): string {
  const area = textArea(shape);
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(area.width * PIXELS_PER_MM);
  canvas.height = Math.ceil(area.height * PIXELS_PER_MM);
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  if (!pen) throw new Error('This browser could not draw the text of the PDF.');
  const { fontStyle, fontWeight, fontFamily } = SVG_FACES[shape.face];
  pen.font = `${fontStyle} ${fontWeight} ${shape.size * MM_PER_POINT * PIXELS_PER_MM}px ${fontFamily}`;
  pen.fillStyle = shape.color;
  pen.textAlign = shape.align;
  const baseline = (shape.baseline - area.y) * PIXELS_PER_MM;
  pen.fillText(inOwnDirection(shape.text), canvas.width * ALIGN_SHARE[shape.align], baseline, canvas.width);
  return canvas.toDataURL('image/png');
}

export async function makePdf(printout: Printout, onProgress?: OnProgress): Promise<Uint8Array> {
  const { pagesToPdf } = await import('@/lib/printing/pdf');
  let paintedAt = performance.now();
  return pagesToPdf(printout, {
    drawText,
    async afterPage(pagesDone) {
      if (performance.now() - paintedAt < PAINT_EVERY_MS) return;
      onProgress?.(pagesDone, printout.pages.length);
      await letScreenDraw();
      paintedAt = performance.now();
    },
  });
}
