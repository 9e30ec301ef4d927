import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { OrderWarning } from '@/components/attention/order-warning';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Columns } from '@/components/columns';
import { confirm } from '@/components/confirm';
import { FactRow, Facts } from '@/components/fact-row';
import { ShortRelease } from '@/components/floor/short-release';
import { noteHref } from '@/components/links';
import { ListScreen } from '@/components/list-screen';
import { performAndToast } from '@/components/outcomes';
import { SectionHeading } from '@/components/section-heading';
import { useRecord } from '@/lib/live/records';
import { advanceDispatch } from '@/lib/warehouse/actions/dispatching';
import type { NoteLine } from '@/lib/warehouse/entries';
import { nextStatus, noteTotals } from '@/lib/warehouse/queries/shipments';
import type { Dispatch } from '@/lib/warehouse/records';
import { DISPATCH_STATUSES } from '@/lib/warehouse/statuses';
import { counted, figure } from '@/lib/warehouse/wording';

import { ReviseSheet } from './revise-sheet';
import { RevisionList } from './revision-list';
import { ShipmentSteps } from './shipment-steps';

function AdvanceButton({ dispatch }: { dispatch: Dispatch }): ReactNode {
  const next = nextStatus(dispatch);
  if (!next) return null;
  const advance = async (): Promise<void> => {
    const sure = await confirm({
      title: `Has ${dispatch.note.order.number} been ${next}?`,
      message: 'Your name and the time are recorded. This cannot be taken back.',
      confirmLabel: DISPATCH_STATUSES[next].label,
    });
    if (sure) await performAndToast(advanceDispatch(dispatch.id, next));
  };
  return <Button label={`Mark as ${next}`} onPress={advance} />;
}

function SentLine({ line: { sku, name, unit, ordered, sent, packs } }: { line: NoteLine }): ReactNode {
  return (
    <Card
      code={sku}
      title={name}
      detail={counted(packs.length, 'pack')}
      figure={{ value: sent, caption: unit }}
      badge={
        sent < ordered ? { label: `${figure(ordered - sent)} of ${figure(ordered)} not sent`, tone: 'warning' } : []
      }
    />
  );
}

export function ShipmentDetail({ dispatch }: { dispatch: Dispatch }): ReactNode {
  const { id, soId, note } = dispatch;
  const [revising, setRevising] = useState<Dispatch | null>(null);
  const order = useRecord('salesOrders', soId);
  const { tone } = DISPATCH_STATUSES[dispatch.status];
  const revise = (): void => setRevising(dispatch);
  const header = (
    <>
      <OrderWarning orderId={soId} />
      <Card code={note.order.number} title={note.order.customer} detail={note.order.address ?? undefined} tone={tone}>
        <ShipmentSteps dispatch={dispatch} />
      </Card>
      <Facts>
        <FactRow label="Carrier" value={dispatch.carrier} onPress={revise} />
        <FactRow label="Tracking" value={dispatch.trackingRef} code onPress={revise} />
        <FactRow label="Note" value={note.number} code />
        {note.order.reference && <FactRow label="Reference" value={note.order.reference} />}
        {note.remark && <FactRow label="Remark" value={note.remark} />}
      </Facts>
      {order?.releasedShortReason && <ShortRelease order={order} />}
      <RevisionList dispatch={dispatch} />
      <SectionHeading title="Goods" note={counted(noteTotals(note).packs, 'pack')} />
      {revising && <ReviseSheet before={revising} onClose={() => setRevising(null)} />}
    </>
  );
  return (
    <ListScreen
      title="Shipment"
      back="/shipments"
      sync
      header={header}
      items={note.lines}
      keyOf={(line) => line.soLineId}
      renderItem={(line) => <SentLine line={line} />}
      footer={
        <>
          <AdvanceButton dispatch={dispatch} />
          <Columns>
            <Button compact kind="secondary" label="Open note" onPress={() => router.push(noteHref(id))} />
            <Button compact kind="secondary" label="Edit tracking" onPress={revise} />
          </Columns>
        </>
      }
    />
  );
}
