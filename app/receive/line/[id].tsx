import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecord } from '@/components/missing-record';
import { LineReceiver } from '@/components/receiving/line-receiver';
import { useRecords } from '@/lib/live/records';

export default function LineToReceive(): ReactNode {
  const { id, ticked } = useLocalSearchParams<{ id: string; ticked?: string }>();
  const found = useRecords(
    (records) => {
      const line = records.get('poLines', id);
      const order = line && records.get('purchaseOrders', line.poId);
      const product = line && records.get('products', line.productId);
      return line && order && product && { line, order, product };
    },
    [id],
  );
  if (!found)
    return (
      <MissingRecord
        back="/receive"
        backLabel="Open orders"
        title="Line"
        message="It may have been taken off its order."
      />
    );
  // A count of one product must not carry over if an admin gives the line another.
  return <LineReceiver key={id + found.product.id} {...found} ticked={ticked === '1'} />;
}
