import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactNode, useDeferredValue } from 'react';

import { OrderWarning } from '@/components/attention/order-warning';
import { Button } from '@/components/button';
import { OrderGone } from '@/components/floor/order-gone';
import { PickLine } from '@/components/floor/pick-line';
import { PickResultNotice, SplitLabelsButton } from '@/components/floor/pick-result';
import { QuantityStep } from '@/components/floor/quantity-step';
import { ShortRelease } from '@/components/floor/short-release';
import { usePick } from '@/components/floor/use-pick';
import { ListScreen } from '@/components/list-screen';
import { Notice } from '@/components/notice';
import { Scanner } from '@/components/scanner/scanner';
import { SectionHeading } from '@/components/section-heading';
import { useRecord, useRecords } from '@/lib/live/records';
import { isOnTheFloor } from '@/lib/warehouse/queries/orders';
import { linesComplete, linesInWorkOrder } from '@/lib/warehouse/queries/pick-task';
import type { SalesOrder } from '@/lib/warehouse/records';
import { counted, figure } from '@/lib/warehouse/wording';

export default function PickTaskScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const order = useRecord('salesOrders', id);
  return isOnTheFloor(order) ? (
    <PickTask key={id} order={order} />
  ) : (
    <OrderGone title="Pick" order={order} list="/pick" />
  );
}

function PickTask({ order }: { order: SalesOrder }): ReactNode {
  'use memo';
  const steps = usePick(order.id);
  const { bin, taking, result } = steps;
  const binId = bin?.id ?? null;
  const lines = useRecords((records) => linesInWorkOrder(records, order.id, binId), [order.id, binId]);
  // A scan's verdict does not wait for the rows.
  const rows = useDeferredValue(lines);
  const focused = useIsFocused();
  const picking = order.status !== 'picked';
  const released = order.releasedShortReason !== null;
  const done = linesComplete(lines.map(({ line }) => line));

  return (
    <ListScreen
      title={order.number}
      back="/pick"
      sync
      keepAwake
      rowsInSight={3}
      items={rows}
      keyOf={({ line }) => line.id}
      renderItem={(row) => <PickLine {...row} picking={picking} />}
      header={
        <>
          <OrderWarning orderId={order.id} />
          {picking && <Scanner prompt={bin ? `Scan a pack in ${bin.code}` : 'Scan a bin'} onScan={steps.onScan} />}
          {taking && focused && <QuantityStep taking={taking} steps={steps} />}
          {result && <PickResultNotice soId={order.id} result={result} />}
          {released && <ShortRelease order={order} />}
          {!picking && !released && (
            <Notice title="Order picked" message={`Take ${counted(order.packCount, 'pack')} to dispatch.`} />
          )}
          <SectionHeading title={order.customer} note={`${figure(done)} of ${counted(lines.length, 'line')} done`} />
        </>
      }
      after={
        <>
          <SplitLabelsButton soId={order.id} result={result} />
          {order.packCount > 0 && (
            <Button compact kind="secondary" label="Put a pack back" onPress={() => router.navigate('/put-away')} />
          )}
          {!released && <ShortRelease order={order} />}
        </>
      }
      footer={
        !picking && <Button icon={Truck} label="Verify" onPress={() => router.replace(`/dispatch/${order.id}`)} />
      }
    />
  );
}
