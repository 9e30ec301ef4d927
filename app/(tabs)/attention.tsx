import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { RejectionCard } from '@/components/attention/rejection-card';
import { StrandedQueueCard } from '@/components/attention/stranded-queue';
import { ListScreen } from '@/components/list-screen';
import { useRecords } from '@/lib/live/records';
import { useStrandedQueues, useUser } from '@/lib/live/session';
import { useSyncStatus } from '@/lib/live/sync-status';
import { needingAttention } from '@/lib/warehouse/queries/open-tasks';

export default function AttentionScreen(): ReactNode {
  const user = useUser();
  const rejections = useRecords((records) => needingAttention(records, user), [user]);
  const stranded = useStrandedQueues();
  const { pending } = useSyncStatus();
  const allClear = {
    icon: CircleCheck,
    title: 'Nothing needs attention',
    message:
      pending > 0
        ? 'Some of your work has not reached the server yet. If any of it is refused, it appears here.'
        : 'If the server refuses a scan, it appears here with what to do.',
  };
  return (
    <ListScreen
      title="Needs attention"
      count={rejections.length + stranded.length}
      items={rejections}
      keyOf={(rejection) => rejection.id}
      renderItem={(rejection) => <RejectionCard rejection={rejection} />}
      header={stranded.length > 0 && stranded.map((queue) => <StrandedQueueCard key={queue.userId} queue={queue} />)}
      empty={stranded.length > 0 ? undefined : allClear}
    />
  );
}
