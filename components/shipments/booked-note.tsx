import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { type ReactNode, useMemo } from 'react';

import { Button } from '@/components/button';
import { Chips } from '@/components/choices';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { shareFile } from '@/lib/device/share';
import { currentRecords } from '@/lib/live/records';
import { downloadFile } from '@/lib/live/server-calls';
import { copyOfRevision, titleOf } from '@/lib/printing/note/copy';
import type { Dispatch, NoteRevision } from '@/lib/warehouse/records';

import { NoteView } from './note-view';

function StoredPdf({ fileKey, name }: { fileKey: string | null; name: string }): ReactNode {
  if (!fileKey) {
    return (
      <Text variant="small" center>
        The PDF is not on the server yet. The device that made it sends it by itself, once it is online.
      </Text>
    );
  }
  const open = async (): Promise<void> => shareFile({ name, type: 'pdf', content: await downloadFile(fileKey) });
  return <Button compact kind="secondary" icon={CloudDownload} label="Open stored PDF" onPress={open} />;
}

export function BookedNote({ dispatch, shown }: { dispatch: Dispatch; shown: NoteRevision }): ReactNode {
  const copy = useMemo(() => copyOfRevision(currentRecords(), dispatch, shown), [dispatch, shown]);
  const latest = dispatch.revisions.length;
  const show = (revision: number): void => router.setParams({ revision: revision < latest ? revision : '' });
  return (
    <NoteView
      copy={copy}
      notice={
        shown.revision < latest && (
          <Notice tone="warning" message={`This is revision ${shown.revision}. Revision ${latest} replaces it.`}>
            <Button compact kind="secondary" label="Show the latest" onPress={() => show(latest)} />
          </Notice>
        )
      }
    >
      {latest > 1 && (
        <Chips
          label="Revisions"
          options={dispatch.revisions.map(({ revision }) => ({ value: revision, label: `Revision ${revision}` }))}
          value={shown.revision}
          onChange={show}
        />
      )}
      <StoredPdf fileKey={shown.fileKey} name={titleOf(copy)} />
    </NoteView>
  );
}
