import { useEffect, useRef } from 'react';

import { toast } from '@/components/toast';
import { signalRefusal } from '@/lib/device/haptics';
import { useRecords } from '@/lib/live/records';
import { LISTED } from '@/lib/warehouse/indexes';
import { byRejectionAge } from '@/lib/warehouse/ordering';
import { REFUSAL_TITLES } from '@/lib/warehouse/refusal';

/** Tells the user, on whatever screen, when the server refuses something that they did. */
export function RejectionWatch({ userId }: { userId: string }): null {
  const own = useRecords(
    (records) => records.find('openRejections', LISTED).filter((rejection) => rejection.userId === userId),
    [userId],
  );
  const known = useRef(own);

  useEffect(() => {
    const knownIds = new Set(known.current.map(({ id }) => id));
    known.current = own;
    // The earliest is the cause: the rest built on it.
    const [first] = own.filter(({ id }) => !knownIds.has(id)).sort(byRejectionAge);
    if (!first) return;
    signalRefusal();
    toast(`${REFUSAL_TITLES[first.reason]}. Needs attention says what to do.`, 'danger');
  }, [own]);

  return null;
}
