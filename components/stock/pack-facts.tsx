import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge } from '@/components/badge';
import { FactRow, Facts } from '@/components/fact-row';
import { openBin, openPack, openProduct, openShipment } from '@/components/links';
import { useRecord, useRecords } from '@/lib/live/records';
import { dayInWords } from '@/lib/warehouse/days';
import { salesOrderOf } from '@/lib/warehouse/lookups';
import type { Pack } from '@/lib/warehouse/records';
import { packStatus } from '@/lib/warehouse/statuses';
import { figure } from '@/lib/warehouse/wording';

import { lotBadges } from './pack-card';

/** What a pack is, with the way to everything that it came from or went to. */
export function PackFacts({ pack }: { pack: Pack }): ReactNode {
  const product = useRecord('products', pack.productId);
  const bin = useRecord('bins', pack.binId);
  const parent = useRecord('packs', pack.parentPackId);
  const order = useRecords((records) => salesOrderOf(records, pack), [pack]);
  const dispatch = useRecord('dispatches', pack.dispatchId);
  const { receiptId, parentPackId, dispatchId } = pack;
  const [expiry] = lotBadges({ lot: null, expiry: pack.expiry });
  const received = `${pack.poNumber ?? 'Opening stock'} · ${dayInWords(pack.receivedAt)}`;
  return (
    <Facts>
      <FactRow label="Barcode" value={pack.barcode} code />
      <FactRow
        label="Product"
        value={product && `${product.sku} · ${product.name}`}
        onPress={() => openProduct(pack.productId)}
      />
      <FactRow label="Quantity" value={`${figure(pack.qty)} ${product?.unit ?? ''}`} code />
      <FactRow label="Status" value={<Badge {...packStatus(pack)} />} />
      {bin && <FactRow label="Bin" value={bin.code} code onPress={() => openBin(bin.id)} />}
      {pack.lot && <FactRow label="Lot" value={pack.lot} code />}
      {expiry && <FactRow label="Expiry" value={<Badge {...expiry} />} />}
      <FactRow
        label="Receipt"
        value={received}
        onPress={receiptId ? () => router.push(`/receipt/${receiptId}`) : undefined}
      />
      {parentPackId && (
        <FactRow
          label="Split from"
          value={parent?.barcode ?? 'An older pack'}
          code
          onPress={() => openPack(parentPackId)}
        />
      )}
      {order && <FactRow label="Sales order" value={`${order.number} · ${order.customer}`} />}
      {dispatchId && (
        <FactRow
          label="Shipment"
          value={dispatch?.note.number ?? 'An older shipment'}
          code
          onPress={() => openShipment(dispatchId)}
        />
      )}
    </Facts>
  );
}
