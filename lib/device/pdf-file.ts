import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { pagesToHtml } from '@/lib/printing/html';
import { inWholePoints, pageSizeOf, type Printout } from '@/lib/printing/page';

/** Renders pages to a PDF of their own size in the phone's cache. The caller deletes it. */
export async function renderPdfFile(printout: Printout): Promise<File> {
  const { uri } = await printToFileAsync({
    html: pagesToHtml(printout),
    ...inWholePoints(pageSizeOf(printout)),
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    // Otherwise Android applies the phone's large-text setting to the page.
    textZoom: 100,
  });
  return new File(uri);
}
