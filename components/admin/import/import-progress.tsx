import type { ReactNode } from 'react';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import type { Progress } from '@/lib/warehouse/import/report';
import { counted, figure } from '@/lib/warehouse/wording';

function stageOf({ read, compared, done, total }: Progress, doing: string): [label: string, rows: number] {
  if (read < total) return ['Reading', read];
  return compared < total ? ['Comparing with the warehouse', compared] : [doing, done];
}

/** `doing` names the last stage, in which the rows go through the rules. */
export function ImportProgress({ progress, doing }: { progress: Progress; doing: string }): ReactNode {
  const [label, rows] = stageOf(progress, doing);
  return (
    <>
      <ProgressBar label={label} value={rows} max={progress.total} />
      <Text center>{`${label}: ${figure(rows)} of ${counted(progress.total, 'row')}`}</Text>
    </>
  );
}
