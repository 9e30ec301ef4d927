import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { Facts } from '@/components/fact-row';
import { noteHref } from '@/components/links';
import { SectionHeading } from '@/components/section-heading';
import { useRecords } from '@/lib/live/records';
import { timeInWords } from '@/lib/warehouse/days';
import { userNameOf } from '@/lib/warehouse/lookups';
import { changeIn } from '@/lib/warehouse/queries/shipments';
import type { Dispatch } from '@/lib/warehouse/records';

/** Newest first. A note that was never revised needs no list. */
export function RevisionList({ dispatch }: { dispatch: Dispatch }): ReactNode {
  const revisions = useRecords(
    (records) => dispatch.revisions.map((each) => ({ ...each, by: userNameOf(records, each.userId) })).reverse(),
    [dispatch],
  );
  if (revisions.length < 2) return null;
  return (
    <>
      <SectionHeading title="Revisions of the note" />
      <Facts>
        {revisions.map(({ revision, by, at }, index) => (
          <Card
            key={revision}
            title={`Revision ${revision}`}
            detail={`${changeIn(dispatch, revision) ?? 'As dispatched'}\n${by} · ${timeInWords(at)}`}
            tone={index === 0 ? 'info' : 'neutral'}
            onPress={() => router.push(noteHref(dispatch.id, revision))}
          />
        ))}
      </Facts>
    </>
  );
}
