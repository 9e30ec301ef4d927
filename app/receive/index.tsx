import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { Segmented } from '@/components/choices';
import { ListScreen } from '@/components/list-screen';
import { Notice } from '@/components/notice';
import { OlderRowsMissing } from '@/components/older-rows-missing';
import { openLine } from '@/components/receiving/open-line';
import { OrderCard } from '@/components/receiving/order-card';
import { followScan } from '@/components/receiving/scans';
import type { Verdict } from '@/components/scanner/use-scan-queue';
import { EmptyState, type EmptyStateProps } from '@/components/states';
import { useOlder } from '@/lib/live/older-records';
import { currentRecords, useRecords } from '@/lib/live/records';
import { useIsAdmin } from '@/lib/live/session';
import { LIMITS } from '@/lib/warehouse/limits';
import {
  finishedOrders,
  lineForProduct,
  ordersWaitingFor,
  waitingOrders,
} from '@/lib/warehouse/queries/purchase-orders';
import type { PurchaseOrder } from '@/lib/warehouse/records';
import { resolveBarcode, type Scanned } from '@/lib/warehouse/resolve-barcode';
import { counted } from '@/lib/warehouse/wording';

const LISTS = [
  { value: false, label: 'Waiting' },
  { value: true, label: 'Closed' },
];

export default function PurchaseOrdersToReceive(): ReactNode {
  const isAdmin = useIsAdmin();
  const [typed, setTyped] = useState('');
  const [closed, setClosed] = useState(false);
  const [scanned, setScanned] = useState<Extract<Scanned, { kind: 'product' }> | null>(null);
  const search = typed.trim();
  const older = useOlder('purchaseOrders', { q: search.slice(0, LIMITS.name) }, closed);
  const orders = useRecords(
    (records) => {
      if (scanned) return ordersWaitingFor(records, scanned.product.id);
      return closed ? finishedOrders(records, search, older.rows) : waitingOrders(records, search);
    },
    [scanned, closed, search, older.rows],
  );

  function show(text: string, showClosed: boolean, product: typeof scanned = null): void {
    setTyped(text);
    setClosed(showClosed);
    setScanned(product);
  }

  function onScan(code: string): Verdict {
    const found = resolveBarcode(currentRecords(), code);
    if (found.kind !== 'product') return followScan(found);
    if (ordersWaitingFor(currentRecords(), found.product.id).length === 0)
      return { ok: false, message: `No open order is waiting for ${found.product.sku}.` };
    show('', false, found);
    return { ok: true };
  }

  function open(order: PurchaseOrder): void {
    router.navigate(`/receive/${order.id}`);
    const line = scanned && lineForProduct(currentRecords(), order, scanned.product.id, () => false);
    if (line) openLine(line.id, { carton: scanned.carton });
    setScanned(null);
  }

  function whenEmpty(): EmptyStateProps {
    if (search) {
      const action = closed ? undefined : { label: 'Search closed orders', onPress: () => setClosed(true) };
      return {
        icon: SearchX,
        title: 'Nothing matches',
        message: `No ${closed ? 'closed' : 'open'} order has “${search}”.`,
        action,
      };
    }
    if (closed)
      return { icon: Archive, title: 'No closed orders', message: 'An order comes here once it is fully received.' };
    return {
      icon: Truck,
      title: 'No open purchase orders',
      message: isAdmin
        ? 'Enter an order, and its goods can be received here.'
        : 'They appear here once an administrator enters them.',
      action: isAdmin
        ? { label: 'New order', onPress: () => router.navigate('/admin/purchase-orders/new') }
        : undefined,
    };
  }

  return (
    <ListScreen
      title="Receive"
      sync
      keepAwake
      search={{ label: 'Order, supplier or product', value: typed, onChange: (text) => show(text, closed), onScan }}
      header={
        scanned ? (
          <Notice
            title={`${scanned.product.sku} is due on ${counted(orders.length, 'order')}`}
            message={scanned.product.name}
          >
            <Button compact kind="secondary" label="Show all orders" onPress={() => setScanned(null)} />
          </Notice>
        ) : (
          <>
            <Segmented hideLabel label="Orders" options={LISTS} value={closed} onChange={setClosed} />
            {older.offline && <OlderRowsMissing rows="orders" />}
          </>
        )
      }
      rowsInSight={3}
      items={orders}
      keyOf={(order) => order.id}
      renderItem={(order) => <OrderCard order={order} onPress={() => open(order)} />}
      loading={older.loading}
      more={older.more ? { ...older.more, label: 'Load older orders' } : undefined}
      empty={<EmptyState {...whenEmpty()} />}
    />
  );
}
