import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useMemo } from 'react';

import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { Notice } from '@/components/notice';
import { jobButtonState, usePrintJob } from '@/components/printing/use-print-job';
import { Screen } from '@/components/screen';
import { printPages } from '@/lib/device/print';
import { sharePdf } from '@/lib/device/share-pdf';
import type { NoteCopy } from '@/lib/printing/note/copy';
import { layOutNote } from '@/lib/printing/note/lay-out';

import { NotePager } from './note-pager';
import { usePaper } from './use-paper';

type Props = { copy: NoteCopy; notice?: ReactNode; children?: ReactNode };

/** A note's screen: its pages, and the ways to put them on paper or in a file. None of them needs the server. */
export function NoteView({ copy, notice, children }: Props): ReactNode {
  const { paper, choosePaper } = usePaper(copy.note.paper);
  const printout = useMemo(() => layOutNote(copy, paper), [copy, paper]);
  const { run, running, progress, problem } = usePrintJob();

  const print = (): Promise<void> => run('print', () => printPages(printout));
  const share = (): Promise<void> => run('pdf', (onProgress) => sharePdf(printout, onProgress));

  return (
    <Screen
      title="Dispatch note"
      back="/shipments"
      sync
      footer={
        <>
          <Notice tone="danger" message={problem} />
          <Button icon={Printer} label="Print" onPress={print} {...jobButtonState('print', running)} />
          <Columns>
            <Button
              compact
              kind="secondary"
              label={progress ?? 'Share PDF'}
              onPress={share}
              {...jobButtonState('pdf', running)}
            />
            <Button compact kind="secondary" label="Shipments" onPress={() => router.dismissTo('/shipments')} />
          </Columns>
        </>
      }
    >
      {notice}
      <NotePager printout={printout} paper={paper} onPaper={choosePaper} />
      {children}
    </Screen>
  );
}
