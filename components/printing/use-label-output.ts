import { useState } from 'react';
import { printPages } from '@/lib/device/print';
import { shareFile } from '@/lib/device/share';
import { sharePdf } from '@/lib/device/share-pdf';
import { perform } from '@/lib/live/records';
import type { Label } from '@/lib/printing/labels/label';
import { layOutLabels, type JobOptions } from '@/lib/printing/labels/lay-out';
import type { LabelSettings, ThermalDpi } from '@/lib/printing/labels/settings';
import { titleOf } from '@/lib/printing/labels/subject';
import type { Printout } from '@/lib/printing/page';
import { pagesToZpl } from '@/lib/printing/zpl';
import { markLabelsSent } from '@/lib/warehouse/actions/labels';
import { counted } from '@/lib/warehouse/wording';
import { usePrintJob, type PrintJob } from './use-print-job';

export interface LabelJob extends JobOptions {
  labels: Label[];
  settings: LabelSettings;
}

export interface LabelOutput extends Omit<PrintJob, 'run'> {
  /** Set once these very labels have left: "3 labels sent to print". */
  sent?: string;
  warning?: string;
  print: () => Promise<void>;
  sharePdf: () => Promise<void>;
  shareZpl: (dpi: ThermalDpi) => Promise<void>;
}

/** The ways in which labels leave the app. Packs are marked as sent only once the dialog or the file was handed over. */
export function useLabelOutput({ labels, settings, ...options }: LabelJob): LabelOutput {
  const { run, ...state } = usePrintJob();
  const [last, setLast] = useState<{ job: string; sent?: string; warning?: string }>();
  const thisJob = JSON.stringify([labels.map(({ id }) => id), settings.size, options]);
  const title = titleOf(labels);
  const printout = (): Printout => ({ title, pages: layOutLabels(labels, settings, options) });

  async function recordSent(how: string): Promise<void> {
    const packs = labels.flatMap((label) => (label.kind === 'pack' ? [{ id: label.id, qty: label.qty }] : []));
    const outcome = packs.length > 0 ? await perform(markLabelsSent(packs)) : undefined;
    setLast({
      job: thisJob,
      sent: `${counted(labels.length * (options.copies ?? 1), 'label')} ${how}`,
      warning: outcome?.ok === false ? `They stay in “Labels to print”. ${outcome.refusal.message}` : undefined,
    });
  }

  return {
    ...state,
    sent: last?.job === thisJob ? last.sent : undefined,
    warning: last?.job === thisJob ? last.warning : undefined,
    print: () =>
      run('print', async () => {
        if (await printPages(printout())) await recordSent('sent to print');
        else setLast({ job: thisJob, warning: 'Nothing was printed. With no printer, share the PDF.' });
      }),
    sharePdf: () =>
      run('pdf', async (onProgress) => {
        await sharePdf(printout(), onProgress);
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
