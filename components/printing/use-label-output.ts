import { useState } from 'react';
import { toast } from '@/components/toast';
import { makePdf } from '@/lib/device/pdf';
import { printPages } from '@/lib/device/print';
import { shareFile } from '@/lib/device/share';
import { perform } from '@/lib/live/records';
import type { Label } from '@/lib/printing/labels/label';
import { layOutLabels, type JobOptions } from '@/lib/printing/labels/lay-out';
import type { LabelSettings, ThermalDpi } from '@/lib/printing/labels/settings';
import type { Printout } from '@/lib/printing/page';
import { pagesToZpl } from '@/lib/printing/zpl';
import { markLabelsSent } from '@/lib/warehouse/actions/labels';
import { counted } from '@/lib/warehouse/wording';
import { usePrintJob, type PrintJob } from './use-print-job';

export interface LabelJob extends JobOptions {
  title: string;
  labels: Label[];
  settings: LabelSettings;
}

export interface LabelOutput extends Omit<PrintJob, 'run'> {
  /** Some labels have left this screen, by any of the three ways. */
  sent: boolean;
  print: () => Promise<void>;
  sharePdf: () => Promise<void>;
  shareZpl: (dpi: ThermalDpi) => Promise<void>;
}

/** The ways in which labels leave the app. Packs are marked as sent only once the dialog or the file was handed over. */
export function useLabelOutput({ title, labels, settings, ...options }: LabelJob): LabelOutput {
  const { run, ...state } = usePrintJob();
  const [sent, setSent] = useState(false);
  const printout = (): Printout => ({ title, pages: layOutLabels(labels, settings, options) });

  async function recordSent(how: string): Promise<void> {
    setSent(true);
    const packs = labels.flatMap((label) => (label.kind === 'pack' ? [{ id: label.id, qty: label.qty }] : []));
    const outcome = packs.length > 0 ? await perform(markLabelsSent(packs)) : undefined;
    if (outcome?.ok === false) toast(`The labels stay in “Labels to print”. ${outcome.refusal.message}`, 'warning');
    else toast(`${counted(labels.length * (options.copies ?? 1), 'label')} ${how}`);
  }

  return {
    ...state,
    sent,
    print: () =>
      run('print', async () => {
        if (await printPages(printout())) await recordSent('sent to print');
        else toast('Nothing was printed. With no printer, share the PDF.', 'warning');
      }),
    sharePdf: () =>
      run('pdf', async (onProgress) => {
        await shareFile({ name: title, type: 'pdf', content: await makePdf(printout(), onProgress) });
        await recordSent('in the PDF');
      }),
    shareZpl: (dpi) =>
      run('zpl', async () => {
        const content = pagesToZpl(layOutLabels(labels, settings, { ...options, dpi }), dpi);
        await shareFile({ name: `${title} ${dpi}dpi`, type: 'zpl', content });
        await recordSent('in the ZPL file');
      }),
  };
}
