import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Columns } from '@/components/columns';
import { confirm } from '@/components/confirm';
import { toastOutcome } from '@/components/outcomes';
import { Text } from '@/components/text';
import { discardQueue, sendOnBehalf, type StrandedQueue } from '@/lib/live/session';
import { counted } from '@/lib/warehouse/wording';

/** Work that someone left unsent on this device when they were signed out. */
export function StrandedQueueCard({ queue: { userId, displayName, count } }: { queue: StrandedQueue }): ReactNode {
  const actions = counted(count, 'action');

  async function send(): Promise<void> {
    const message = `Both your name and that of ${displayName} are recorded.`;
    if (await confirm({ title: `Send ${actions}?`, message, confirmLabel: 'Send' }))
      toastOutcome(await sendOnBehalf(userId), `Sending ${actions} for ${displayName}.`);
  }

  async function discard(): Promise<void> {
    const message = 'This cannot be undone. Goods that were really moved will not be where the records say.';
    if (await confirm({ title: `Discard ${actions}?`, message, confirmLabel: 'Discard', danger: true }))
      toastOutcome(await discardQueue(userId), `Discarded ${actions} of ${displayName}.`);
  }

  return (
    <Card
      title={`Unsent work of ${displayName}`}
      badge={{ label: `${actions} on this device`, tone: 'warning', icon: CloudUpload }}
      actions={
        <Columns>
          <Button compact label="Send" name={`Send for ${displayName}`} onPress={send} />
          <Button compact kind="danger" label="Discard" name={`Discard the work of ${displayName}`} onPress={discard} />
        </Columns>
      }
    >
      <Text>It is sent when they next sign in here. If they will not, send it on their behalf.</Text>
    </Card>
  );
}
