import ListPlus from 'lucide-react-native/icons/list-plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ReactNode, useState } from 'react';
import { useFieldArray } from 'react-hook-form';

import { Button } from '@/components/button';
import { goBack } from '@/components/header';
import { Notice } from '@/components/notice';
import { HandheldScans } from '@/components/scanner/handheld-scans';
import { ScanSheet } from '@/components/scanner/scan-button';
import type { Verdict } from '@/components/scanner/use-scan-queue';
import { Screen } from '@/components/screen';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { signalRefusal } from '@/lib/device/haptics';
import { currentRecords, useRecords } from '@/lib/live/records';
import { type ChosenLine, lineObstacle } from '@/lib/warehouse/delivery';
import { type CountedLine, damagedUnits, MOST_ROWS, rowsSoFar, withCarton } from '@/lib/warehouse/line-form';
import { canReceive, type OrderLine } from '@/lib/warehouse/queries/purchase-orders';
import type { PurchaseOrder } from '@/lib/warehouse/records';
import { resolveBarcode } from '@/lib/warehouse/resolve-barcode';
import { outstanding, takesDeliveries } from '@/lib/warehouse/rules/receiving';

import { LineCard } from './line-card';
import { LineFields } from './line-fields';
import { LinePreview } from './line-preview';
import { OverReceiptRemedies, StoppedOrderNotice } from './order-controls';
import { ReceiveButton } from './receive-button';
import { refusedAtDock } from './scans';
import { newReceiptId, useDelivery } from './use-delivery';
import { useLineForm } from './use-line-form';
import { useReceive } from './use-receive';

type Props = OrderLine & { order: PurchaseOrder; ticked: boolean };

/** Counts one line. It is booked at once, unless it joins a delivery of several lines. */
export function LineReceiver({ order, ticked, ...item }: Props): ReactNode {
  const { line, product } = item;
  const delivery = useDelivery(order.id);
  const form = useLineForm(item, delivery);
  const rows = useFieldArray({ control: form.control, name: 'rows' });
  const leave = useLeaveGuard(form.formState.isDirty);
  const { receive, booking, problem } = useReceive();
  const [receiptId] = useState(newReceiptId);
  const [scanning, setScanning] = useState(false);
  const hasOtherLines = useRecords((records) => records.count('poLinesByOrder', order.id) > 1, [order.id]);

  const typed = form.watch();
  const soFar = rowsSoFar(typed);
  const joinsDelivery = ticked || delivery.draft !== null;
  const isChosen = delivery.chosen.has(line.id);
  // What was typed stays in sight, even if a colleague has completed the line meanwhile.
  const counting = canReceive(order, line) || form.formState.isDirty || isChosen || booking;
  const obstacle = soFar && !booking ? lineObstacle(currentRecords(), order, line, { rows: soFar }) : null;
  const blocked = obstacle !== null || !takesDeliveries(order);
  const back = `/receive/${order.id}` as const;

  const chosenLine = ({ rows, refused }: CountedLine): ChosenLine => ({
    poLineId: line.id,
    productId: product.id,
    rows,
    refused,
  });

  const receiveNow = form.handleSubmit(
    (count) =>
      receive({ receiptId, poId: order.id, deliveryNote: count.deliveryNote, lines: [chosenLine(count)] }, leave),
    signalRefusal,
  );

  const addToDelivery = form.handleSubmit((count) => {
    leave(() => goBack(back));
    delivery.choose(chosenLine(count), count.deliveryNote ?? '');
  }, signalRefusal);

  async function takeOut(): Promise<void> {
    leave(() => goBack(back));
    delivery.remove(line.id);
  }

  function onScan(code: string): Verdict {
    const scanned = resolveBarcode(currentRecords(), code);
    if (scanned.kind !== 'product' || scanned.product.id !== product.id)
      return refusedAtDock(scanned, `This line is for ${product.sku}.`);
    if (!scanned.carton)
      return { ok: true, tone: 'info', message: `That is ${product.sku}. Its code gives no pack size or lot.` };
    const filled = withCarton(form.getValues(), scanned.carton, outstanding(line)).rows;
    if (filled.length > MOST_ROWS)
      return { ok: false, message: `A line takes ${MOST_ROWS} rows. Receive these first.` };
    const added = filled.length > rows.fields.length;
    rows.replace(filled);
    return {
      ok: true,
      message: added ? `A different carton: check the quantity in each row.` : 'Filled in from the carton.',
    };
  }

  const footer = (
    <>
      <LinePreview
        rows={soFar}
        damaged={damagedUnits(typed.damaged)}
        outstanding={booking ? null : outstanding(line)}
        obstacle={obstacle}
      />
      <Notice tone="danger" title={problem ? 'Not received' : undefined} message={problem} />
      {joinsDelivery ? (
        <Button
          label={isChosen ? 'Save to delivery' : 'Add to delivery'}
          disabled={blocked}
          onPress={() => addToDelivery()}
        />
      ) : (
        <ReceiveButton
          makesPacks={soFar?.length !== 0}
          disabled={blocked}
          busy={booking}
          onPress={() => receiveNow()}
        />
      )}
    </>
  );

  return (
    <Screen
      title={order.number}
      back={back}
      keepAwake
      action={counting ? { label: 'Scan a carton', icon: ScanBarcode, onPress: () => setScanning(true) } : undefined}
      footer={counting && footer}
    >
      <LineCard {...item} />
      <StoppedOrderNotice order={order} />
      {counting && (
        <LineFields
          {...item}
          form={form}
          rows={rows}
          obstacle={
            <Notice tone="danger" message={obstacle?.message}>
              {obstacle?.code === 'over_receipt' && <OverReceiptRemedies order={order} />}
            </Notice>
          }
        />
      )}
      {!counting && takesDeliveries(order) && (
        <Notice
          tone="success"
          title="This line is fully received"
          message={`If more came, an administrator can ${order.allowOverReceipt ? '' : 'allow over-receipt or '}raise the line.`}
        >
          <OverReceiptRemedies order={order} />
        </Notice>
      )}
      {counting && hasOtherLines && !joinsDelivery && (
        <Button
          compact
          kind="secondary"
          icon={ListPlus}
          label="Add to delivery"
          disabled={blocked}
          onPress={() => addToDelivery()}
        />
      )}
      {isChosen && <Button compact kind="danger" label="Take out of delivery" onPress={takeOut} />}
      {counting && <HandheldScans onScan={onScan} />}
      {scanning && <ScanSheet label="Scan the carton's GS1 code" onScan={onScan} onClose={() => setScanning(false)} />}
    </Screen>
  );
}
