import { jsPDF } from 'jspdf';
import { exactWidth, isWesternText } from './fonts';
import {
  ALIGN_SHARE,
  barAreas,
  BLACK,
  pageSizeOf,
  textArea,
  type BoxShape,
  type Face,
  type ImageShape,
  type Printout,
  type Shape,
  type TextShape,
} from './page';

const PDF_FACES: Record<Face, [family: string, style: string]> = {
  sans: ['helvetica', 'normal'],
  bold: ['helvetica', 'bold'],
  title: ['times', 'bolditalic'],
};

export interface PdfTools {
  /** A PNG data URI of the text's `textArea`, for letters that a PDF's own fonts lack. */
  drawText: (shape: TextShape) => string;
  /** Awaited after each page, so that a long job can show progress. */
  afterPage?: (pagesDone: number) => Promise<void> | void;
}

function drawBox(pdf: jsPDF, { x, y, width, height, radius, fill, outline }: BoxShape): void {
  if (!fill && !outline) return;
  if (fill) pdf.setFillColor(fill);
  if (outline) pdf.setDrawColor(outline.color ?? BLACK).setLineWidth(outline.thickness);
  const style = `${fill ? 'F' : ''}${outline ? 'D' : ''}`;
  if (radius) pdf.roundedRect(x, y, width, height, radius, radius, style);
  else pdf.rect(x, y, width, height, style);
}

function drawImage(pdf: jsPDF, { dataUri, x, y, width, height }: ImageShape): void {
  const image = pdf.getImageProperties(dataUri);
  const scale = Math.min(width / image.width, height / image.height);
  const top = y + (height - image.height * scale) / 2;
  pdf.addImage(dataUri, image.fileType, x, top, image.width * scale, image.height * scale, undefined, 'FAST');
}

/** Draws pages as a PDF with selectable text. jsPDF is large, so the app loads this module on demand. */
export async function pagesToPdf(printout: Printout, { drawText, afterPage }: PdfTools): Promise<Uint8Array> {
  const { width, height } = pageSizeOf(printout);
  const orientation = width > height ? 'landscape' : 'portrait';
  const pdf = new jsPDF({ unit: 'mm', format: [width, height], orientation, compress: true, floatPrecision: 4 });
  pdf.setDocumentProperties({ title: printout.title });
  pdf.viewerPreferences({ PrintScaling: 'None' });
  const pictures = new Map<string, string>();

  function write(shape: TextShape): void {
    if (isWesternText(shape.text)) {
      const x = shape.x + (shape.width - exactWidth(shape.text, shape)) * ALIGN_SHARE[shape.align];
      pdf.setFont(...PDF_FACES[shape.face]).setFontSize(shape.size);
      pdf.setTextColor(shape.color).text(shape.text, x, shape.baseline);
      return;
    }
    const key = JSON.stringify({ ...shape, x: 0, baseline: 0 });
    const picture = pictures.get(key) ?? drawText(shape);
    pictures.set(key, picture);
    const area = textArea(shape);
    pdf.addImage(picture, 'PNG', area.x, area.y, area.width, area.height, key, 'FAST');
  }

  function draw(shape: Shape): void {
    switch (shape.kind) {
      case 'text':
        return write(shape);
      case 'box':
        return drawBox(pdf, shape);
      case 'image':
        return drawImage(pdf, shape);
      case 'line':
        pdf.setDrawColor(shape.color ?? BLACK).setLineWidth(shape.thickness);
        pdf.line(shape.x1, shape.y1, shape.x2, shape.y2);
        return;
      case 'bars':
        pdf.setFillColor(BLACK);
        for (const bar of barAreas(shape)) pdf.rect(bar.x, bar.y, bar.width, bar.height, 'F');
    }
  }

  for (const [index, page] of printout.pages.entries()) {
    if (index > 0) pdf.addPage([width, height], orientation);
    page.shapes.forEach(draw);
    await afterPage?.(index + 1);
  }
  return new Uint8Array(pdf.output('arraybuffer'));
}
