import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecord } from '@/components/missing-record';
import { OrderReceiver } from '@/components/receiving/order-receiver';
import { useFetched } from '@/lib/live/older-records';
import { useRecord } from '@/lib/live/records';

export default function PurchaseOrderToReceive(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const fetched = useFetched('purchaseOrders', id);
  const order = useRecord('purchaseOrders', id);
  if (!order)
    return (
      <MissingRecord
        back="/receive"
        backLabel="Open orders"
        title="Order"
        message="It may have been deleted."
        {...fetched}
      />
    );
  return <OrderReceiver key={id} order={order} />;
}
