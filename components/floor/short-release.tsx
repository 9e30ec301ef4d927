import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { askReason } from '@/components/confirm';
import { Notice } from '@/components/notice';
import { performAndToast } from '@/components/outcomes';
import { useRecords } from '@/lib/live/records';
import { useIsAdmin } from '@/lib/live/session';
import { orderTheRest, releaseShort, resumePicking } from '@/lib/warehouse/actions/orders';
import { canReleaseShort } from '@/lib/warehouse/queries/orders';
import type { SalesOrder } from '@/lib/warehouse/records';
import { restOrderOf } from '@/lib/warehouse/rules/sales-orders';

/** Says that an order was released short. An admin can release it, order the rest, or take the release back. */
export function ShortRelease({ order }: { order: SalesOrder }): ReactNode {
  'use memo';
  const isAdmin = useIsAdmin();
  const rest = useRecords((records) => restOrderOf(records, order), [order]);

  async function release(): Promise<void> {
    const reason = await askReason({
      title: `Release ${order.number} short?`,
      message: 'It goes to Dispatch with what is picked. The note shows what was not sent.',
      confirmLabel: 'Release',
    });
    if (reason !== null) await performAndToast(releaseShort(order.id, reason));
  }

  if (order.releasedShortReason === null) {
    return (
      isAdmin && canReleaseShort(order) && <Button compact kind="secondary" label="Release short" onPress={release} />
    );
  }
  if (order.status === 'cancelled') return null;
  return (
    <Notice
      tone="warning"
      title={rest ? `Released short. The rest is on ${rest.number}` : 'Released short'}
      message={order.releasedShortReason}
    >
      {isAdmin && !rest && (
        <Button
          compact
          kind="secondary"
          label="Order the rest"
          onPress={() => performAndToast(orderTheRest(order.id))}
        />
      )}
      {isAdmin && !rest && order.status === 'picked' && (
        <Button
          compact
          kind="secondary"
          label="Resume picking"
          onPress={() => performAndToast(resumePicking(order.id))}
        />
      )}
    </Notice>
  );
}
