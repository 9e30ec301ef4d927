import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { MissingRecord } from '@/components/missing-record';
import { HoldingsScreen } from '@/components/stock/holdings-screen';
import { stockBadges } from '@/components/stock/stock-cards';
import { useRecords } from '@/lib/live/records';
import { stockOf } from '@/lib/warehouse/reports/stock-on-hand';

export default function ProductScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const stock = useRecords(
    (records) => {
      const product = records.get('products', id);
      return product && stockOf(records, product);
    },
    [id],
  );
  if (!stock) return <MissingRecord title="Product" back="/stock" />;
  const { sku, name, barcode, unit } = stock.product;
  return (
    <HoldingsScreen of="product" id={id}>
      <Card
        testID="product"
        code={sku}
        title={name}
        detail={barcode ?? undefined}
        figure={{ value: stock.qty, caption: `${unit} on hand` }}
        badge={stockBadges(stock)}
        tone="info"
      />
    </HoldingsScreen>
  );
}
