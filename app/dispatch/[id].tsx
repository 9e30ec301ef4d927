import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useDeferredValue, useState } from 'react';

import { OrderWarning } from '@/components/attention/order-warning';
import { Button } from '@/components/button';
import { confirm } from '@/components/confirm';
import { CarrierStep } from '@/components/floor/carrier-step';
import { OrderGone } from '@/components/floor/order-gone';
import { SplitLabelsButton } from '@/components/floor/pick-result';
import { ShortRelease } from '@/components/floor/short-release';
import { ExpectedPack, MISMATCH_LABELS, MismatchCard, type PackState } from '@/components/floor/verify-rows';
import { ListScreen } from '@/components/list-screen';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Scanner } from '@/components/scanner/scanner';
import type { Verdict } from '@/components/scanner/use-scan-queue';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { useRemembered } from '@/lib/live/device-memory';
import { currentRecords, useRecord, useRecords } from '@/lib/live/records';
import { isOnTheFloor } from '@/lib/warehouse/queries/orders';
import {
  type Mismatch,
  readVerifyScan,
  type Verification,
  verify,
  verifyScansSchema,
  withoutMismatch,
  withScan,
} from '@/lib/warehouse/queries/verification';
import type { Pack, SalesOrder } from '@/lib/warehouse/records';
import { unconfirmedDispatchOf } from '@/lib/warehouse/rules/dispatching';
import { counted, figure } from '@/lib/warehouse/wording';

type Row = { mismatch: Mismatch } | { pack: Pack; state: PackState };

/** What needs a person comes first. A pack counts as missing once scanning has begun. */
function rowsOf({ mismatches, missing, scanned }: Verification): Row[] {
  const unscanned = scanned.length + mismatches.length > 0 ? 'missing' : 'expected';
  return [
    ...mismatches.map((mismatch) => ({ mismatch })),
    ...missing.map((pack): Row => ({ pack, state: unscanned })),
    ...scanned.map((pack): Row => ({ pack, state: 'scanned' })),
  ];
}

function tallyOf({ mismatches, missing, scanned }: Verification): string {
  const tally = `${figure(scanned.length)} of ${counted(scanned.length + missing.length, 'pack')} scanned`;
  return mismatches.length > 0 ? `${tally} · ${figure(mismatches.length)} to clear` : tally;
}

export default function VerifyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const order = useRecord('salesOrders', id);
  if (!isOnTheFloor(order)) return <OrderGone title="Dispatch" order={order} list="/dispatch" />;
  return <Verify key={id} order={order} />;
}

function Verify({ order }: { order: SalesOrder }): ReactNode {
  'use memo';
  const { id } = order;
  const [scans, setScans] = useRemembered(`work/verify/${id}`, verifyScansSchema, []);
  const [confirmed, setConfirmed] = useState(false);
  const state = useRecords((records) => verify(records, id, scans), [id, scans]);
  const blocked = useRecords((records) => unconfirmedDispatchOf(records, id) !== undefined, [id]);
  // A scan's verdict does not wait for the rows.
  const rows = useDeferredValue(rowsOf(state));
  const picked = order.status === 'picked';
  const ready = picked && !blocked && state.matches;
  // A change from another device takes the confirmation back.
  if (confirmed && !ready) setConfirmed(false);

  function onScan(code: string): Verdict {
    const records = currentRecords();
    const scan = readVerifyScan(records, code);
    const next = withScan(scans, scan);
    setScans(next);
    const { mismatches, matches } = verify(records, id, next);
    const wrong = mismatches.find((mismatch) => mismatch.code === scan.code);
    if (wrong) return { ok: false, message: `${MISMATCH_LABELS[wrong.kind]}: ${wrong.code}.` };
    return { ok: true, message: matches ? 'Every pack is here.' : `Scanned ${scan.code}.` };
  }

  async function startOver(): Promise<void> {
    const message = 'Every pack has to be scanned again.';
    if (await confirm({ title: 'Start over?', message, confirmLabel: 'Start over', danger: true })) setScans([]);
  }

  return (
    <ListScreen
      title={order.number}
      back="/dispatch"
      sync
      keepAwake
      rowsInSight={3}
      items={rows}
      // Every scan reorders the rows. Keyed by pack, the list's measurements go stale and it ends up drawing them all.
      keyOf={(_, index) => String(index)}
      renderItem={(row) =>
        'pack' in row ? (
          <ExpectedPack {...row} />
        ) : (
          <MismatchCard mismatch={row.mismatch} onClear={() => setScans((all) => withoutMismatch(all, row.mismatch))} />
        )
      }
      header={
        <>
          {blocked && (
            <Notice
              tone="warning"
              title="An earlier dispatch is not confirmed"
              message={`${order.number} may have left already. It cannot be dispatched until an administrator settles that.`}
            />
          )}
          <OrderWarning orderId={id} />
          {!picked && (
            <Notice tone="warning" title="Not fully picked" message="Finish the pick first. Your scans here are kept.">
              <Button compact kind="secondary" label="Go to the pick" onPress={() => router.replace(`/pick/${id}`)} />
            </Notice>
          )}
          {picked && !blocked && <Scanner prompt="Scan every pack" onScan={onScan} />}
          {order.releasedShortReason !== null && <ShortRelease order={order} />}
          <SectionHeading title={order.customer} note={order.reference ?? undefined} />
          <CarrierStep
            soId={id}
            scanned={state.scanned}
            visible={confirmed}
            onClose={() => setConfirmed(false)}
            onDispatched={() => setScans([])}
          />
        </>
      }
      after={
        <>
          <SplitLabelsButton soId={id} />
          {scans.length > 0 && <Button compact kind="secondary" label="Start over" onPress={startOver} />}
        </>
      }
      footer={
        <>
          <Text variant="strong" center tone={state.mismatches.length > 0 ? 'danger' : undefined}>
            {tallyOf(state)}
          </Text>
          <ProgressBar
            label="Packs scanned"
            value={state.scanned.length}
            max={order.packCount}
            tone={state.mismatches.length > 0 ? 'danger' : undefined}
          />
          <Button icon={Check} label="Confirm" disabled={!ready} onPress={() => setConfirmed(true)} />
        </>
      }
    />
  );
}
