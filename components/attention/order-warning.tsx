import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useRecords } from '@/lib/live/records';
import { describeRejection, rejectionsOnOrder } from '@/lib/warehouse/queries/rejection-advice';
import type { Rejection } from '@/lib/warehouse/records';
import { REFUSAL_TITLES } from '@/lib/warehouse/refusal';
import { figure } from '@/lib/warehouse/wording';

import { RejectionCard } from './rejection-card';

const MOST_SHOWN = 10;

/** Warns everyone who works on a purchase or sales order while it has rejected actions that nobody has settled. */
export function OrderWarning({ orderId }: { orderId: string }): ReactNode {
  const [first, ...later] = useRecords((records) => rejectionsOnOrder(records, orderId), [orderId]);
  return first ? <Warning first={first} later={later} /> : null;
}

function Warning({ first, later }: { first: Rejection; later: Rejection[] }): ReactNode {
  const { what, todo } = useRecords((records) => describeRejection(records, first), [first]);
  const [open, setOpen] = useState(false);
  const focused = useIsFocused();
  const all = [first, ...later];
  return (
    <>
      <Notice tone="danger" title={REFUSAL_TITLES[first.reason]} message={`Not booked: ${what}. ${todo}`}>
        <Button
          compact
          kind="danger"
          label={later.length > 0 ? `Review all ${figure(all.length)}` : 'Review'}
          onPress={() => setOpen(true)}
        />
      </Notice>
      <Sheet title="Needs attention" visible={open && focused} onClose={() => setOpen(false)}>
        {all.slice(0, MOST_SHOWN).map((rejection) => (
          <RejectionCard key={rejection.id} rejection={rejection} />
        ))}
        {all.length > MOST_SHOWN && <Text center>{figure(all.length - MOST_SHOWN)} more follow these.</Text>}
      </Sheet>
    </>
  );
}
