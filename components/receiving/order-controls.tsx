import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';

import { Button, IconButton } from '@/components/button';
import { SwitchRow } from '@/components/choices';
import { askReason } from '@/components/confirm';
import { Notice } from '@/components/notice';
import { performAndToast } from '@/components/outcomes';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { signalRefusal } from '@/lib/device/haptics';
import { useIsAdmin } from '@/lib/live/session';
import { colors } from '@/lib/theme';
import { closeShort, reopenPurchaseOrder } from '@/lib/warehouse/actions/orders';
import { updateRecord } from '@/lib/warehouse/actions/records';
import type { Action } from '@/lib/warehouse/actions/scene';
import type { PurchaseOrder } from '@/lib/warehouse/records';
import { isPurchaseOrderLive } from '@/lib/warehouse/retention';
import { takesDeliveries } from '@/lib/warehouse/rules/receiving';

type Props = { order: PurchaseOrder };

async function change(action: Action<void>): Promise<boolean> {
  const done = await performAndToast(action);
  if (!done) signalRefusal();
  return done;
}

function allowOverReceipt(order: PurchaseOrder, allowed: boolean): Promise<boolean> {
  return change(updateRecord('purchaseOrders', order, { allowOverReceipt: allowed }));
}

function editOrder(order: PurchaseOrder): void {
  router.navigate(`/admin/purchase-orders/${order.id}`);
}

/** An admin's two answers to more goods than were ordered. Staff see nothing. */
export function OverReceiptRemedies({ order }: Props): ReactNode {
  if (!useIsAdmin()) return null;
  return (
    <>
      {!order.allowOverReceipt && (
        <Button compact kind="secondary" label="Allow over-receipt" onPress={() => allowOverReceipt(order, true)} />
      )}
      <Button compact kind="secondary" label="Raise the line" onPress={() => editOrder(order)} />
    </>
  );
}

/** Says why an order that was closed short or cancelled takes no deliveries, and lets an admin reopen it. */
export function StoppedOrderNotice({ order }: Props): ReactNode {
  const isAdmin = useIsAdmin();
  if (takesDeliveries(order)) return null;
  const why = order.closedShortReason === null ? [] : [`Reason: ${order.closedShortReason}`];
  return (
    <Notice
      tone="warning"
      title={`${order.number} was ${order.status === 'cancelled' ? 'cancelled' : 'closed short'}`}
      message={[...why, isAdmin ? 'Reopen it to receive more.' : 'An administrator can reopen it.'].join('\n')}
    >
      {isAdmin && (
        <Button compact kind="secondary" label="Reopen order" onPress={() => change(reopenPurchaseOrder(order.id))} />
      )}
    </Notice>
  );
}

export function ManageOrder({ order }: Props): ReactNode {
  const [open, setOpen] = useState(false);

  async function closeOrderShort(): Promise<void> {
    const reason = await askReason({
      title: `Close ${order.number} short?`,
      message: 'What was received stays in stock, and the rest is no longer expected. You can reopen the order later.',
      confirmLabel: 'Close order',
      danger: true,
    });
    if (reason !== null && (await change(closeShort(order.id, reason)))) setOpen(false);
  }

  function edit(): void {
    setOpen(false);
    editOrder(order);
  }

  return (
    <>
      <IconButton label="Manage order" icon={Settings} fill={colors.navyTint} onPress={() => setOpen(true)} />
      <Sheet title={order.number} visible={open} onClose={() => setOpen(false)}>
        <SwitchRow
          label="Allow over-receipt"
          hint="Each line may then take up to 10% more than was ordered."
          value={order.allowOverReceipt}
          onChange={(allowed) => void allowOverReceipt(order, allowed)}
        />
        <Button kind="secondary" label="Edit order" onPress={edit} />
        {isPurchaseOrderLive(order) && (
          <>
            <Button kind="danger" label="Close short" onPress={closeOrderShort} />
            <Text variant="small" center>
              Close an order short when the rest will never come.
            </Text>
          </>
        )}
      </Sheet>
    </>
  );
}
