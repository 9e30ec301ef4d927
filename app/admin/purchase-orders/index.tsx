import type { ReactNode } from 'react';

import { OrderList } from '@/components/admin/order-list';

export default function PurchaseOrdersScreen(): ReactNode {
  return <OrderList table="purchaseOrders" />;
}
