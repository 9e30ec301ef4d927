import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { OrderWarning } from '@/components/attention/order-warning';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Columns } from '@/components/columns';
import { confirm } from '@/components/confirm';
import { ShortRelease } from '@/components/floor/short-release';
import { shipmentHref } from '@/components/links';
import { Notice } from '@/components/notice';
import { performAndToast } from '@/components/outcomes';
import { StoppedOrderNotice } from '@/components/receiving/order-controls';
import { useRecords } from '@/lib/live/records';
import { useUser } from '@/lib/live/session';
import { cancelPurchaseOrder, cancelSalesOrder, resumePicking } from '@/lib/warehouse/actions/orders';
import { deleteRecord } from '@/lib/warehouse/actions/records';
import { dayInWords } from '@/lib/warehouse/days';
import { userNameOf } from '@/lib/warehouse/lookups';
import { badgesOf, canCancel, type Order } from '@/lib/warehouse/queries/orders';
import type { SalesOrder } from '@/lib/warehouse/records';
import { deletionObstacle } from '@/lib/warehouse/rules/editing-orders';
import { counted } from '@/lib/warehouse/wording';

function putBackAdvice({ packCount }: SalesOrder): string {
  return packCount > 0 ? `${counted(packCount, 'picked pack')} must be scanned back into a bin, in Put-away.` : '';
}

async function cancel(order: Order): Promise<void> {
  const isPurchase = 'supplier' in order;
  const effect = isPurchase ? 'What was received stays in stock.' : putBackAdvice(order);
  const agreed = await confirm({
    title: `Cancel ${order.number}?`,
    message: `${effect} You can reopen the order later.`.trim(),
    confirmLabel: 'Cancel order',
    cancelLabel: 'Keep it',
    danger: true,
  });
  if (agreed)
    await performAndToast((isPurchase ? cancelPurchaseOrder : cancelSalesOrder)(order.id), `${order.number} cancelled`);
}

/** Where an order stands, and what an admin can do to it as a whole. */
export function OrderStanding({ order, onDeleted }: { order: Order; onDeleted: () => void }): ReactNode {
  const userId = useUser().id;
  const { author, badges, isDraft } = useRecords(
    (records) => ({
      author: userNameOf(records, order.createdBy),
      badges: badgesOf(records, order),
      isDraft: deletionObstacle(records, order, userId) === null,
    }),
    [order, userId],
  );
  const isPurchase = 'supplier' in order;
  const dispatchId = isPurchase ? null : order.dispatchId;

  async function remove(): Promise<void> {
    const question = { title: `Delete ${order.number}?`, message: 'This cannot be undone.', confirmLabel: 'Delete' };
    if (!(await confirm({ ...question, cancelLabel: 'Keep it', danger: true }))) return;
    const table = isPurchase ? 'purchaseOrders' : 'salesOrders';
    if (await performAndToast(deleteRecord(table, order.id), `${order.number} deleted`)) onDeleted();
  }

  const buttons = [
    isPurchase && (
      <Button
        key="receive"
        compact
        kind="secondary"
        label="Receiving"
        onPress={() => router.navigate(`/receive/${order.id}`)}
      />
    ),
    dispatchId && (
      <Button
        key="shipment"
        compact
        kind="secondary"
        label="Shipment"
        onPress={() => router.navigate(shipmentHref(dispatchId))}
      />
    ),
    canCancel(order) && (
      <Button key="cancel" compact kind="danger" label="Cancel order" onPress={() => cancel(order)} />
    ),
    isDraft && <Button key="delete" compact kind="danger" label="Delete draft" onPress={remove} />,
  ].filter(Boolean);

  return (
    <>
      <OrderWarning orderId={order.id} />
      <Card
        code={order.number}
        detail={`Entered ${dayInWords(order.createdAt)} by ${author}`}
        badge={badges}
        actions={buttons.length > 0 && <Columns minWidth={110}>{buttons}</Columns>}
      />
      {isPurchase ? <StoppedOrderNotice order={order} /> : <ShortRelease order={order} />}
      {!isPurchase && order.status === 'cancelled' && (
        <Notice
          tone="warning"
          title={`${order.number} was cancelled`}
          message={putBackAdvice(order) || 'Reopen it to edit or pick it.'}
        >
          <Button
            compact
            kind="secondary"
            label="Reopen order"
            onPress={() => performAndToast(resumePicking(order.id), `${order.number} reopened`)}
          />
        </Notice>
      )}
    </>
  );
}
