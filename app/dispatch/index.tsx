import { router } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';

import { OrderQueue } from '@/components/floor/order-queue';
import type { SalesOrder, SalesOrderStatus } from '@/lib/warehouse/records';

const TO_DISPATCH: SalesOrderStatus[] = ['picked'];

function verify({ id }: SalesOrder): void {
  router.navigate(`/dispatch/${id}`);
}

export default function DispatchListScreen(): ReactNode {
  return (
    <OrderQueue
      title="Dispatch"
      statuses={TO_DISPATCH}
      onOpen={verify}
      empty={{
        icon: Truck,
        title: 'Nothing to dispatch',
        message: 'An order appears here once it is picked.',
        action: { label: 'Shipments', onPress: () => router.navigate('/shipments') },
      }}
    />
  );
}
