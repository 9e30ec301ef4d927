import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { goBack } from '@/components/header';
import { Notice } from '@/components/notice';
import { MOST_LABELS } from '@/lib/printing/labels/lay-out';
import { stockOf } from '@/lib/printing/labels/settings';
import { counted, figure } from '@/lib/warehouse/wording';
import type { LabelJob, LabelOutput } from './use-label-output';
import { jobButtonState, type JobKind } from './use-print-job';
import { ZplSheet } from './zpl-sheet';

/** Print, Share PDF and Share ZPL, with what went wrong above them. */
export function LabelActions({ job, output }: { job: LabelJob; output: LabelOutput }): ReactNode {
  const [askingZpl, setAskingZpl] = useState(false);
  const count = job.labels.length * (job.copies ?? 1);
  const tooMany = count > MOST_LABELS;
  const state = (kind: JobKind): { busy: boolean; disabled: boolean } => ({
    ...jobButtonState(kind, output.running),
    ...((count === 0 || tooMany) && { disabled: true }),
  });

  /** On iOS the sheet would cover the system's share sheet. */
  function closeThen(share: () => Promise<void>): Promise<void> {
    setAskingZpl(false);
    return share();
  }

  return (
    <>
      {tooMany && (
        <Notice
          tone="warning"
          message={`One job holds ${figure(MOST_LABELS)} labels at most. Choose fewer labels or copies.`}
        />
      )}
      {output.problem ? (
        <Notice tone="danger" message={output.problem} />
      ) : (
        <Notice tone={output.warning ? 'warning' : 'success'} title={output.sent} message={output.warning} />
      )}
      {output.sent ? (
        <Columns>
          <Button compact kind="secondary" label="Print again" onPress={output.print} {...state('print')} />
          <Button compact label="Done" onPress={() => goBack('/labels')} />
        </Columns>
      ) : (
        <Button
          icon={Printer}
          label={count > 0 ? `Print ${counted(count, 'label')}` : 'Print'}
          onPress={output.print}
          {...state('print')}
        />
      )}
      <Columns>
        <Button
          compact
          kind="secondary"
          label={output.progress ?? 'Share PDF'}
          onPress={output.sharePdf}
          {...state('pdf')}
        />
        {!stockOf(job.settings.size).sheet && (
          <Button compact kind="secondary" label="Share ZPL" onPress={() => setAskingZpl(true)} {...state('zpl')} />
        )}
      </Columns>
      {askingZpl && (
        <ZplSheet
          labels={job.labels}
          settings={job.settings}
          onShareZpl={(dpi) => closeThen(() => output.shareZpl(dpi))}
          onSharePdf={() => closeThen(output.sharePdf)}
          onClose={() => setAskingZpl(false)}
        />
      )}
    </>
  );
}
