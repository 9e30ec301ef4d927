import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { currentRecords, useRecords } from '@/lib/live/records';
import { copyOfRejected } from '@/lib/printing/note/copy';
import { timeInWords } from '@/lib/warehouse/days';
import { userNameOf } from '@/lib/warehouse/lookups';
import type { RejectedDispatch } from '@/lib/warehouse/queries/shipments';

import { NoteView } from './note-view';

export function RejectedNote({ rejection: { message, settled }, edit }: RejectedDispatch): ReactNode {
  const copy = useMemo(() => copyOfRejected(currentRecords(), edit), [edit]);
  const outcome = useRecords(
    (records) =>
      settled
        ? `${userNameOf(records, settled.userId)} settled it on ${timeInWords(settled.at)}, without booking it.`
        : 'Hold the goods until an administrator settles it.',
    [settled],
  );
  return (
    <NoteView
      copy={copy}
      notice={
        <Notice
          tone="danger"
          title="Not confirmed"
          message={`The server rejected this dispatch. ${message} ${outcome}`}
        >
          {!settled && (
            <Button compact kind="danger" label="Needs attention" onPress={() => router.dismissTo('/attention')} />
          )}
        </Notice>
      }
    />
  );
}
