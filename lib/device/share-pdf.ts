import type { OnProgress, Printout } from '@/lib/printing/page';

import { makePdf } from './pdf';
import { shareFile } from './share';

export async function sharePdf(printout: Printout, onProgress?: OnProgress): Promise<void> {
  await shareFile({ name: printout.title, type: 'pdf', content: await makePdf(printout, onProgress) });
}
