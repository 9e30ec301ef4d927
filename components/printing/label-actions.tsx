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
import { ZplSheet } from './zpl-sheet';

/** Print, Share PDF and Share ZPL, with what went wrong above them. */
export function LabelActions({ job, output }: { job: LabelJob; output: LabelOutput }): ReactNode {
  const [askingZpl, setAskingZpl] = useState(false);
  const count = job.labels.length * (job.copies ?? 1);
  const tooMany = count > MOST_LABELS;
  const { running } = output;
  const state = (kind: typeof running): { busy: boolean; disabled: boolean } => ({
    busy: running === kind,
    disabled: count === 0 || tooMany || (running !== undefined && running !== kind),
  });

  // The sheet closes last, because iOS cannot present its share sheet while one of the app's own is closing.
  const thenClose = (sharing: Promise<void>): Promise<void> => sharing.then(() => setAskingZpl(false));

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
          onShareZpl={(dpi) => thenClose(output.shareZpl(dpi))}
          onSharePdf={() => thenClose(output.sharePdf())}
          onClose={() => setAskingZpl(false)}
        />
      )}
    </>
  );
}
