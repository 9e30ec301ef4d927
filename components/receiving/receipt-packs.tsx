import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CheckboxRow } from '@/components/choices';
import { Columns } from '@/components/columns';
import { FactRow, Facts } from '@/components/fact-row';
import { openPack } from '@/components/links';
import { ListScreen } from '@/components/list-screen';
import { Notice } from '@/components/notice';
import { openLabels } from '@/components/printing/open-labels';
import { HandheldScans } from '@/components/scanner/handheld-scans';
import type { Verdict } from '@/components/scanner/use-scan-queue';
import { SectionHeading } from '@/components/section-heading';
import { PackCard } from '@/components/stock/pack-card';
import { currentRecords, useRecord, useRecords } from '@/lib/live/records';
import { useIsAdmin } from '@/lib/live/session';
import { timeInWords } from '@/lib/warehouse/days';
import { skuOf, userNameOf } from '@/lib/warehouse/lookups';
import { hasLabels, packsOfReceipt, totalsOf } from '@/lib/warehouse/queries/receipts';
import type { Pack, Receipt, ReceiptLine } from '@/lib/warehouse/records';
import { resolveBarcode } from '@/lib/warehouse/resolve-barcode';
import { undoObstacle } from '@/lib/warehouse/rules/receiving';
import { counted, figure } from '@/lib/warehouse/wording';

import { receiptBadges } from './badges';
import { refusedAtDock } from './scans';
import { useUndo } from './use-undo';

type Item = { key: string } & ({ heading: string } | { line: ReceiptLine } | { pack: Pack });

function ReceiptFacts({ receipt }: { receipt: Receipt }): ReactNode {
  const order = useRecord('purchaseOrders', receipt.poId);
  const who = useRecords((records) => userNameOf(records, receipt.userId), [receipt.userId]);
  return (
    <Facts>
      {order && (
        <FactRow
          label="Order"
          value={`${order.number}\n${order.supplier}`}
          onPress={() => router.dismissTo(`/receive/${order.id}`)}
        />
      )}
      {receipt.poId === null && <FactRow label="Source" value="Opening stock" />}
      <FactRow label="Received" value={`${timeInWords(receipt.at)}\n${who}`} />
      {receipt.deliveryNote && <FactRow label="Delivery note" value={receipt.deliveryNote} code />}
    </Facts>
  );
}

function ReceivedLine({ line }: { line: ReceiptLine }): ReactNode {
  const product = useRecord('products', line.productId);
  return (
    <Card
      code={product?.sku}
      title={product?.name}
      detail={line.refusedReason ? `Refused: ${line.refusedReason}` : undefined}
      figure={{ value: line.qty, caption: product?.unit }}
      badge={receiptBadges(line)}
    />
  );
}

/** A receipt: who, when, what and which packs. An admin undoes it here. */
export function ReceiptPacks({ receipt }: { receipt: Receipt }): ReactNode {
  const isAdmin = useIsAdmin();
  const packs = useRecords((records) => packsOfReceipt(records, receipt), [receipt]);
  const { undoable, ticked, setTicked, tick, undo, problem } = useUndo(packs);
  const missing = totalsOf(receipt).packs - packs.length;
  const choosing = ticked !== null;

  const items = useMemo((): Item[] => {
    const packItems = packs.map((pack) => ({ key: pack.id, pack }));
    if (choosing) return packItems;
    const lineItems = receipt.lines.map((line) => ({ key: line.poLineId ?? line.productId, line }));
    return [...lineItems, ...(packs.length > 0 ? [{ key: 'packs', heading: 'Packs' }] : []), ...packItems];
  }, [receipt, packs, choosing]);

  function onScan(code: string): Verdict {
    const scanned = resolveBarcode(currentRecords(), code);
    if (
      scanned.kind !== 'pack' ||
      scanned.pack.receiptId !== receipt.id ||
      scanned.pack.parentPackId ||
      scanned.pack.voided
    )
      return refusedAtDock(scanned, 'Scan a pack of this receipt.');
    const obstacle = choosing && undoObstacle(scanned.pack);
    if (obstacle) return { ok: false, message: obstacle };
    if (choosing) tick(scanned.pack.id, true);
    else openPack(scanned.pack.id);
    return { ok: true };
  }

  function renderPack(pack: Pack): ReactElement {
    const what = [skuOf(currentRecords(), pack.productId), pack.position && `${pack.position} of ${pack.positionOf}`]
      .filter(Boolean)
      .join(' · ');
    if (!ticked) return <PackCard pack={pack} detail={what} />;
    const obstacle = undoObstacle(pack);
    return (
      <CheckboxRow
        label={pack.barcode}
        hint={obstacle ?? `${figure(pack.qty)} × ${what}`}
        value={ticked.has(pack.id)}
        disabled={obstacle !== null && !ticked.has(pack.id)}
        onChange={(on) => tick(pack.id, on)}
      />
    );
  }

  const header = ticked ? (
    <Notice title="Which packs?" message="Tick or scan those that should not have been booked." />
  ) : (
    <>
      <ReceiptFacts receipt={receipt} />
      {isAdmin && undoable.length > 0 && (
        <Columns>
          <Button compact kind="danger" label="Undo receipt" onPress={() => undo('all')} />
          {packs.length > 1 && <Button compact kind="danger" label="Undo packs" onPress={() => setTicked(new Set())} />}
        </Columns>
      )}
      {missing > 0 && (
        <Notice
          message={`This device no longer holds ${counted(missing, 'pack')} of this receipt. It loads them when it is online.`}
        />
      )}
    </>
  );
  const buttons = ticked ? (
    <Columns>
      <Button compact kind="secondary" label="Cancel" onPress={() => setTicked(null)} />
      <Button
        compact
        kind="danger"
        label={`Undo ${counted(ticked.size, 'pack')}`}
        disabled={ticked.size === 0}
        onPress={() => undo('ticked')}
      />
    </Columns>
  ) : (
    hasLabels(receipt) && (
      <Button icon={Printer} label="Print labels" onPress={() => openLabels({ receiptId: receipt.id })} />
    )
  );

  return (
    <ListScreen
      title="Receipt"
      back={receipt.poId ? `/receive/${receipt.poId}` : '/receive'}
      sync
      keepAwake
      header={
        <>
          {header}
          <HandheldScans onScan={onScan} />
        </>
      }
      items={items}
      keyOf={({ key }) => key}
      renderItem={(item) => {
        if ('heading' in item) return <SectionHeading title={item.heading} note={figure(packs.length)} />;
        return 'line' in item ? <ReceivedLine line={item.line} /> : renderPack(item.pack);
      }}
      footer={
        buttons && (
          <>
            <Notice tone="danger" title={problem ? 'Not undone' : undefined} message={problem} />
            {buttons}
          </>
        )
      }
    />
  );
}
