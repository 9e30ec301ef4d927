import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useMemo, useState } from 'react';

import { confirm } from '@/components/confirm';
import { goBack } from '@/components/header';
import { ListScreen } from '@/components/list-screen';
import { Notice } from '@/components/notice';
import { ScanField } from '@/components/scan-field';
import { Screen } from '@/components/screen';
import { LoadingState } from '@/components/states';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { useRecords } from '@/lib/live/records';
import { lineObstacle, linesInDelivery, packLimitObstacle, packsIn, unitsIn } from '@/lib/warehouse/delivery';
import { deliveryNoteField } from '@/lib/warehouse/line-form';
import { orderLines } from '@/lib/warehouse/queries/purchase-orders';
import type { PurchaseOrder } from '@/lib/warehouse/records';
import { takesDeliveries } from '@/lib/warehouse/rules/receiving';
import { counted } from '@/lib/warehouse/wording';

import { DeliveredCard } from './delivered-card';
import { StoppedOrderNotice } from './order-controls';
import { PackPreview } from './pack-preview';
import { ReceiveButton } from './receive-button';
import { newReceiptId, useDelivery } from './use-delivery';
import { useReceive } from './use-receive';

type Props = {
  order: PurchaseOrder;
  /** Adds every line that still waits to those that were chosen. */
  all: boolean;
};

/** The last look at a delivery of many lines, which then becomes one receipt and one print job. */
export function DeliveryReview({ order, all }: Props): ReactNode {
  const delivery = useDelivery(order.id);
  const { draft, chosen } = delivery;
  const { receive, booking, problem } = useReceive();
  // "Receive all" needs no draft, and then keeps these two itself.
  const [ownReceiptId] = useState(newReceiptId);
  const [ownNote, setOwnNote] = useState('');
  const note = draft?.deliveryNote || ownNote;
  const leave = useLeaveGuard(ownNote !== '');
  const back = `/receive/${order.id}` as const;

  const items = useRecords(
    (records) =>
      linesInDelivery(orderLines(records, order.id), chosen, all)
        .map((item) => ({ ...item, obstacle: lineObstacle(records, order, item.line, item.chosen) }))
        .sort((a, b) => Number(b.obstacle !== null) - Number(a.obstacle !== null)),
    [order, chosen, all],
  );
  const lines = useMemo(() => items.map((item) => item.chosen), [items]);
  const packs = useMemo(() => packsIn(lines), [lines]);
  const units = lines.reduce((sum, line) => sum + unitsIn(line), 0);
  const assumed = lines.filter((line) => line.packSizeAssumed).length;
  const faulty = items.filter((item) => item.obstacle).length;
  const tooMany = packLimitObstacle(lines);
  const noteError = deliveryNoteField.safeParse(note).error?.issues[0]?.message;

  function setNote(text: string): void {
    delivery.setNote(text);
    setOwnNote(draft ? '' : text);
  }

  function book(): Promise<void> {
    return receive(
      { receiptId: draft?.receiptId ?? ownReceiptId, poId: order.id, deliveryNote: note, lines },
      (moveOn) => {
        delivery.discard();
        leave(moveOn);
      },
    );
  }

  async function discard(): Promise<void> {
    const message = `Nothing of it is booked. What you entered for ${counted(chosen.size, 'line')} will be lost.`;
    if (
      !(await confirm({
        title: 'Discard this delivery?',
        message,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep it',
        danger: true,
      }))
    )
      return;
    leave(() => goBack(back));
    delivery.discard();
  }

  const frame = { title: all ? 'Receive all' : 'Delivery', back, keepAwake: true };
  if (booking) {
    return (
      <Screen {...frame}>
        <LoadingState message="Booking the delivery…" />
      </Screen>
    );
  }

  const header = (
    <>
      <StoppedOrderNotice order={order} />
      {tooMany && (
        <Notice tone="danger" message={`${tooMany.message} Receive it in parts, by ticking lines on the order.`} />
      )}
      {all && (
        <Notice
          tone="warning"
          title={`Did all of ${order.number} arrive?`}
          message={[
            draft
              ? 'Lines that you entered stay as they are. The others are booked in full.'
              : 'Every line below is booked in full.',
            ...(assumed > 0
              ? [`With no pack size known, ${counted(assumed, 'line')} will be one pack${assumed > 1 ? ' each' : ''}.`]
              : []),
            'Tap a line to change it.',
          ].join(' ')}
        />
      )}
      <ScanField
        label="Delivery note number"
        placeholder="Optional"
        value={note}
        onChangeText={setNote}
        error={noteError}
      />
    </>
  );
  const footer = (
    <>
      {faulty > 0 ? (
        <PackPreview tone="danger" headline={`${counted(faulty, 'line')} cannot be received`} />
      ) : (
        <PackPreview
          tone={tooMany ? 'danger' : 'info'}
          headline={`${counted(lines.length, 'line')} · ${counted(packs, 'pack')}`}
          detail={`${counted(units, 'unit')} on ${order.number}`}
        />
      )}
      <Notice tone="danger" title={problem ? 'Not received' : undefined} message={problem} />
      <ReceiveButton
        makesPacks={packs > 0}
        disabled={faulty > 0 || tooMany !== null || noteError !== undefined || !takesDeliveries(order)}
        onPress={book}
      />
    </>
  );

  return (
    <ListScreen
      {...frame}
      action={draft && !all ? { label: 'Discard delivery', icon: Trash, onPress: discard } : undefined}
      header={items.length > 0 && header}
      items={items}
      keyOf={({ line }) => line.id}
      renderItem={(item) => <DeliveredCard {...item} />}
      empty={{
        title: all ? 'Nothing is outstanding' : 'No lines chosen',
        message: all ? `${order.number} is fully received.` : 'Tick or scan the lines that arrived.',
        action: { label: 'Back to the order', onPress: () => goBack(back) },
      }}
      footer={items.length > 0 && footer}
    />
  );
}
