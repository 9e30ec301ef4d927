import { Orientation, printAsync } from 'expo-print';
import { pageSizeOf, type Printout } from '@/lib/printing/page';
import { renderPdfFile } from './pdf-file';

/**
 * Opens the system's print dialog. No platform says that paper came out: `true` means only that the job was handed
 * over, and `false` that iOS closed its dialog without printing.
 */
export async function printPages(printout: Printout): Promise<boolean> {
  // The file stays in the cache, because Android reads it after this call has returned.
  const { uri } = await renderPdfFile(printout);
  const { width, height } = pageSizeOf(printout);
  try {
    await printAsync({ uri, orientation: width > height ? Orientation.landscape : Orientation.portrait });
    return true;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE') return false;
    throw error;
  }
}
