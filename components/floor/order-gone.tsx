import { type Href, router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import SearchX from 'lucide-react-native/icons/search-x';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';

import { OrderWarning } from '@/components/attention/order-warning';
import { shipmentHref } from '@/components/links';
import { Screen } from '@/components/screen';
import { EmptyState, type EmptyStateProps } from '@/components/states';
import type { SalesOrder } from '@/lib/warehouse/records';
import { counted } from '@/lib/warehouse/wording';

function stateOf(order: SalesOrder | undefined, list: Href): EmptyStateProps {
  const toList = { label: 'Other orders', onPress: () => router.dismissTo(list) };
  if (!order) {
    const message = 'It was deleted or finished long ago, or has not reached this device yet.';
    return { icon: SearchX, title: 'Order not found', message, action: toList };
  }
  const { dispatchId } = order;
  if (dispatchId) {
    const action = { label: 'Open the shipment', onPress: () => router.replace(shipmentHref(dispatchId)) };
    return { icon: Truck, title: `${order.number} was dispatched`, action };
  }
  const title = `${order.number} was cancelled`;
  if (order.packCount === 0) return { icon: Ban, title, message: 'Nothing is left to do.', action: toList };
  const message = `Scan its ${counted(order.packCount, 'picked pack')} back into the bins.`;
  return { icon: Ban, title, message, action: { label: 'Put-away', onPress: () => router.replace('/put-away') } };
}

/** Stands in for a pick or a verification whose order is dispatched, cancelled or unknown. */
export function OrderGone({ title, order, list }: { title: string; order?: SalesOrder; list: Href }): ReactNode {
  return (
    <Screen title={title} back={list} sync>
      {order && <OrderWarning orderId={order.id} />}
      <EmptyState {...stateOf(order, list)} />
    </Screen>
  );
}
