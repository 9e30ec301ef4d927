import type { Page } from '@playwright/test';
import { build } from 'esbuild';
import { pagesToHtml } from '@/lib/printing/html';
import type { Printout } from '@/lib/printing/page';

/** The HTML that phones print, rendered to a PDF by Chromium, the engine of Android's print path. */
export async function phonePdf(page: Page, printout: Printout): Promise<Uint8Array> {
  await page.setContent(pagesToHtml(printout));
  return page.pdf({ preferCSSPageSize: true, tagged: false });
}

let bundle: Promise<string> | undefined;

/** The file that the browser build saves, made in Chromium by the app's own module. */
export async function browserPdf(page: Page, printout: Printout): Promise<Uint8Array> {
  bundle ??= build({
    entryPoints: ['lib/device/pdf.web.ts'],
    bundle: true,
    write: false,
    globalName: 'appPdf',
    external: ['html2canvas', 'dompurify', 'canvg'],
  }).then(({ outputFiles }) => outputFiles[0].text);
  await page.setContent('<!DOCTYPE html>');
  await page.addScriptTag({ content: await bundle });
  const base64 = await page.evaluate(async (json) => {
    const bytes = await globalThis.appPdf.makePdf(JSON.parse(json));
    return btoa(Array.from(bytes, (byte: number) => String.fromCharCode(byte)).join(''));
  }, JSON.stringify(printout));
  return Buffer.from(base64, 'base64');
}

export const PDF_MAKERS = { 'the HTML that phones print': phonePdf, "the browser's PDF": browserPdf };
