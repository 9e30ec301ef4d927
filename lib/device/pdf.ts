import type { OnProgress, Printout } from '@/lib/printing/page';
import { renderPdfFile } from './pdf-file';

/** The pages as a PDF. A phone renders them in one step, so it reports no progress. */
export async function makePdf(printout: Printout, _onProgress?: OnProgress): Promise<Uint8Array> {
  const file = await renderPdfFile(printout);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}
