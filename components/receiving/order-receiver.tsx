import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';

import { OrderWarning } from '@/components/attention/order-warning';
import { Button } from '@/components/button';
import { Segmented } from '@/components/choices';
import { confirm } from '@/components/confirm';
import { ListScreen } from '@/components/list-screen';
import type { Verdict } from '@/components/scanner/use-scan-queue';
import { SearchPill } from '@/components/search-pill';
import { EmptyState } from '@/components/states';
import { currentRecords, useRecords } from '@/lib/live/records';
import { useIsAdmin } from '@/lib/live/session';
import { isWholeLine, packsIn, wholeLine } from '@/lib/warehouse/delivery';
import {
  lineForProduct,
  linesToShow,
  type OrderLine,
  orderLines,
  receiptsOf,
} from '@/lib/warehouse/queries/purchase-orders';
import type { PurchaseOrder, Receipt } from '@/lib/warehouse/records';
import { resolveBarcode } from '@/lib/warehouse/resolve-barcode';
import { outstanding, takesDeliveries } from '@/lib/warehouse/rules/receiving';
import { counted, figure } from '@/lib/warehouse/wording';

import { LineCard } from './line-card';
import { openLine } from './open-line';
import { OrderCard } from './order-card';
import { ManageOrder, StoppedOrderNotice } from './order-controls';
import { PackPreview } from './pack-preview';
import { ReceiptCard } from './receipt-card';
import { followScan } from './scans';
import { useDelivery } from './use-delivery';

/** An order at the dock: its lines to choose from, and the receipts so far. */
export function OrderReceiver({ order }: { order: PurchaseOrder }): ReactNode {
  const isAdmin = useIsAdmin();
  const lines = useRecords((records) => orderLines(records, order.id), [order.id]);
  const receipts = useRecords((records) => receiptsOf(records, order.id), [order.id]);
  const delivery = useDelivery(order.id);
  const [typed, setTyped] = useState('');
  const [tab, setTab] = useState<'lines' | 'receipts'>('lines');
  const search = useDeferredValue(typed);
  const shown = useMemo(() => linesToShow(lines, search), [lines, search]);
  const showsReceipts = tab === 'receipts' && receipts.length > 0;
  const severalWait = takesDeliveries(order) && lines.filter(({ line }) => outstanding(line) > 0).length > 1;

  function onScan(code: string): Verdict {
    const scanned = resolveBarcode(currentRecords(), code);
    if (scanned.kind !== 'product') return followScan(scanned);
    const line = lineForProduct(currentRecords(), order, scanned.product.id, ({ id }) => delivery.chosen.has(id));
    if (!line) return { ok: false, message: `${scanned.product.sku} is not on this order.` };
    openLine(line.id, { carton: scanned.carton });
    return { ok: true };
  }

  function onSearch(text: string): void {
    setTyped(text);
    setTab('lines');
  }

  async function untick({ line, product }: OrderLine): Promise<void> {
    const chosen = delivery.chosen.get(line.id);
    const question = {
      title: `Take ${product.sku} out?`,
      message: 'What you entered for this line will be lost.',
      confirmLabel: 'Take out',
      danger: true,
    };
    if (chosen && (isWholeLine(chosen, { line, product }) || (await confirm(question)))) delivery.remove(line.id);
  }

  function tickOf(item: OrderLine): (() => void) | undefined {
    if (delivery.chosen.has(item.line.id)) return () => void untick(item);
    if (!severalWait || outstanding(item.line) === 0) return undefined;
    return () =>
      item.product.packSize === null ? openLine(item.line.id, { ticked: true }) : delivery.choose(wholeLine(item));
  }

  const tabs = [
    { value: 'lines', label: `Lines (${figure(lines.length)})` },
    { value: 'receipts', label: `Receipts (${figure(receipts.length)})` },
  ] as const;
  const receiveAll = severalWait && (
    <Button
      compact
      kind="secondary"
      label="Receive all"
      onPress={() => router.navigate(`/receive/delivery/${order.id}?all=1`)}
    />
  );

  return (
    <ListScreen<OrderLine | Receipt>
      title="Order"
      back="/receive"
      sync
      keepAwake
      header={
        <>
          <OrderCard order={order} corner={isAdmin && <ManageOrder order={order} />} actions={receiveAll} />
          <OrderWarning orderId={order.id} />
          <StoppedOrderNotice order={order} />
          <SearchPill label="Find or scan a product" value={typed} onChange={onSearch} onScan={onScan} />
          {receipts.length > 0 && <Segmented hideLabel label="Show" options={tabs} value={tab} onChange={setTab} />}
        </>
      }
      rowsInSight={3}
      items={showsReceipts ? receipts : shown}
      keyOf={(item) => ('line' in item ? item.line.id : item.id)}
      renderItem={(item) =>
        'line' in item ? (
          <LineCard
            {...item}
            chosen={delivery.chosen.get(item.line.id)}
            onPress={() => openLine(item.line.id)}
            onTick={tickOf(item)}
          />
        ) : (
          <ReceiptCard receipt={item} />
        )
      }
      empty={<EmptyState icon={SearchX} title="Not on this order" message={`No line has “${search.trim()}”.`} />}
      footer={
        delivery.draft && (
          <>
            <PackPreview
              headline={`${counted(delivery.chosen.size, 'line')} · ${counted(packsIn(delivery.chosen.values()), 'pack')}`}
            />
            <Button label="Review delivery" onPress={() => router.navigate(`/receive/delivery/${order.id}`)} />
          </>
        )
      }
    />
  );
}
