import { router } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';

import { OrderQueue } from '@/components/floor/order-queue';
import { performAndToast } from '@/components/outcomes';
import { startPick } from '@/lib/warehouse/actions/picking';
import type { SalesOrder, SalesOrderStatus } from '@/lib/warehouse/records';

const TO_PICK: SalesOrderStatus[] = ['open', 'picking'];

function startOrResume({ id }: SalesOrder): void {
  // The task opens without waiting for the disk. If the order has gone meanwhile, it says so.
  router.navigate(`/pick/${id}`);
  void performAndToast(startPick(id));
}

export default function PickListScreen(): ReactNode {
  return (
    <OrderQueue
      title="Pick"
      statuses={TO_PICK}
      onOpen={startOrResume}
      empty={{
        icon: ShoppingBasket,
        title: 'No open sales orders',
        message: 'An order appears here as soon as an administrator enters it.',
      }}
    />
  );
}
