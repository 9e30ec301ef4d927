import type { ReactNode } from 'react';

import type { BadgeProps } from '@/components/badge';
import { Card } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { useRecords } from '@/lib/live/records';
import { dayInWords } from '@/lib/warehouse/days';
import { NEEDS_ATTENTION, needsAttention } from '@/lib/warehouse/queries/orders';
import { progressOf } from '@/lib/warehouse/queries/purchase-orders';
import type { PurchaseOrder } from '@/lib/warehouse/records';
import { PURCHASE_ORDER_STATUSES } from '@/lib/warehouse/statuses';
import { counted, figure } from '@/lib/warehouse/wording';

import { useDelivery } from './use-delivery';

type Props = { order: PurchaseOrder; onPress?: () => void; corner?: ReactNode; actions?: ReactNode };

export function OrderCard({ order, onPress, ...controls }: Props): ReactNode {
  const { lines, linesDone, ordered, received } = useRecords(
    (records) => progressOf(records.find('poLinesByOrder', order.id)),
    [order.id],
  );
  const rejected = useRecords((records) => needsAttention(records, order.id), [order.id]);
  const { draft } = useDelivery(order.id);

  const badges: BadgeProps[] = [
    order.closedShortReason === null
      ? PURCHASE_ORDER_STATUSES[order.status]
      : { label: 'Closed short', tone: 'neutral' },
  ];
  if (order.allowOverReceipt) badges.push({ label: 'Over-receipt allowed', tone: 'neutral' });
  // On its own screen the order says both at length.
  if (onPress && draft) badges.push({ label: 'Delivery started', tone: 'info' });
  if (onPress && rejected) badges.push(NEEDS_ATTENTION);

  const units = `${figure(received)} of ${counted(ordered, 'unit')}`;
  return (
    <Card
      code={order.number}
      title={order.supplier}
      detail={onPress && `Ordered ${dayInWords(order.createdAt)}`}
      badge={badges}
      onPress={onPress}
      {...controls}
    >
      {/* An old order that was found on the server has no lines here until it is opened. */}
      {lines > 0 && (
        <>
          <ProgressBar label="Received" value={received} max={ordered} />
          <Text variant="small">
            {lines > 1 ? `${units} · ${figure(linesDone)} of ${counted(lines, 'line')} complete` : units}
          </Text>
        </>
      )}
    </Card>
  );
}
