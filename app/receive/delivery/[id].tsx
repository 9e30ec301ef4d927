import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecord } from '@/components/missing-record';
import { DeliveryReview } from '@/components/receiving/delivery-review';
import { useRecord } from '@/lib/live/records';

export default function DeliveryToReceive(): ReactNode {
  const { id, all } = useLocalSearchParams<{ id: string; all?: string }>();
  const order = useRecord('purchaseOrders', id);
  if (!order)
    return <MissingRecord back="/receive" backLabel="Open orders" title="Order" message="It may have been deleted." />;
  return <DeliveryReview key={id} order={order} all={all === '1'} />;
}
