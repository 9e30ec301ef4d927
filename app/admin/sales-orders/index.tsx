import type { ReactNode } from 'react';

import { OrderList } from '@/components/admin/order-list';

export default function SalesOrdersScreen(): ReactNode {
  return <OrderList table="salesOrders" />;
}
