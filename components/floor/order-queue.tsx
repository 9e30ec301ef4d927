import { memo, type ReactNode, useState } from 'react';

import type { BadgeProps } from '@/components/badge';
import { Card } from '@/components/card';
import { ListScreen } from '@/components/list-screen';
import { ProgressBar } from '@/components/progress-bar';
import type { Verdict } from '@/components/scanner/use-scan-queue';
import type { EmptyStateProps } from '@/components/states';
import { currentRecords, useRecords } from '@/lib/live/records';
import { dayInWords } from '@/lib/warehouse/days';
import { orderPickedFor } from '@/lib/warehouse/queries/floor-words';
import { NEEDS_ATTENTION, needsAttention } from '@/lib/warehouse/queries/orders';
import { linesComplete, salesOrdersWith } from '@/lib/warehouse/queries/pick-task';
import type { SalesOrder, SalesOrderStatus } from '@/lib/warehouse/records';
import { resolveBarcode, wrongCodeMessage } from '@/lib/warehouse/resolve-barcode';
import { matching } from '@/lib/warehouse/search';
import { SALES_ORDER_STATUSES } from '@/lib/warehouse/statuses';
import { counted } from '@/lib/warehouse/wording';

type Open = (order: SalesOrder) => void;
type Props = { title: string; statuses: SalesOrderStatus[]; empty: EmptyStateProps; onOpen: Open };

/** The sales orders that wait for one job, oldest first. */
export function OrderQueue({ title, statuses, empty, onOpen }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const orders = useRecords((records) => salesOrdersWith(records, statuses), [statuses]);

  /** An order is found by its number, or by any pack that is picked for it. */
  function onScan(code: string): Verdict {
    const records = currentRecords();
    const scanned = resolveBarcode(records, code);
    const picked = scanned.kind === 'pack' ? orderPickedFor(records, scanned.pack) : undefined;
    const order = scanned.kind === 'salesOrder' ? scanned.order : picked;
    if (!order) return { ok: false, message: wrongCodeMessage(scanned, 'Scan an order number or a picked pack.') };
    if (!statuses.includes(order.status))
      return {
        ok: false,
        message: `${order.number} is not on this list. Its status is ${SALES_ORDER_STATUSES[order.status].label}.`,
      };
    onOpen(order);
    return { ok: true };
  }

  return (
    <ListScreen
      title={title}
      sync
      keepAwake
      search={
        orders.length > 0 || search
          ? { label: 'Order or customer', value: search, onChange: setSearch, onScan }
          : undefined
      }
      rowsInSight={5}
      items={matching('salesOrders', orders, search)}
      keyOf={(order) => order.id}
      renderItem={(order) => <QueuedOrder order={order} onOpen={onOpen} />}
      empty={empty}
    />
  );
}

const QueuedOrder = memo(function QueuedOrder({ order, onOpen }: { order: SalesOrder; onOpen: Open }): ReactNode {
  const lines = useRecords((records) => records.find('soLinesByOrder', order.id), [order.id]);
  const rejected = useRecords((records) => needsAttention(records, order.id), [order.id]);
  const done = linesComplete(lines);
  const badges: BadgeProps[] = [SALES_ORDER_STATUSES[order.status]];
  if (order.releasedShortReason !== null) badges.push({ label: 'Released short', tone: 'warning' });
  if (rejected) badges.push(NEEDS_ATTENTION);
  const size =
    order.status === 'picked'
      ? counted(order.packCount, 'pack')
      : `${order.status === 'picking' ? `${done} of ` : ''}${counted(lines.length, 'line')}`;
  return (
    <Card
      code={order.number}
      title={order.customer}
      detail={`${dayInWords(order.createdAt)} · ${size}`}
      badge={badges}
      tone={rejected ? 'danger' : undefined}
      onPress={() => onOpen(order)}
    >
      {order.status === 'picking' && <ProgressBar label="Lines picked" value={done} max={lines.length} />}
    </Card>
  );
});
