import { memo, type ReactNode } from 'react';

import { Card } from '@/components/card';
import { openBin, openProduct } from '@/components/links';
import { useRecords } from '@/lib/live/records';
import type { Bin, Product } from '@/lib/warehouse/records';
import { stockOf, type BinStock, type ProductStock } from '@/lib/warehouse/reports/stock-on-hand';
import type { Shown } from '@/lib/warehouse/statuses';
import { counted, figure } from '@/lib/warehouse/wording';

const INACTIVE: Shown = { label: 'Inactive', tone: 'neutral' };

export function stockBadges({ product, receiving, picked }: ProductStock): Shown[] {
  const badges: Shown[] = product.active ? [] : [INACTIVE];
  if (receiving > 0) badges.push({ label: `${figure(receiving)} in receiving`, tone: 'warning' });
  if (picked > 0) badges.push({ label: `${figure(picked)} picked`, tone: 'info' });
  return badges;
}

export const ProductCard = memo(function ProductCard({ product }: { product: Product }): ReactNode {
  const stock = useRecords((records) => stockOf(records, product), [product]);
  return (
    <Card
      code={product.sku}
      title={product.name}
      detail={stock.packs > 0 ? counted(stock.packs, 'pack') : 'None in stock'}
      figure={{ value: stock.qty, caption: product.unit }}
      badge={stockBadges(stock)}
      tone={stock.qty > 0 ? 'info' : 'neutral'}
      onPress={() => openProduct(product.id)}
    />
  );
});

export const BinCard = memo(function BinCard({ bin }: { bin: Bin }): ReactNode {
  const packs = useRecords((records) => records.count('packsByBin', bin.id), [bin.id]);
  return (
    <Card
      location={bin.code}
      detail={packs > 0 ? `Bin with ${counted(packs, 'pack')}` : 'Empty bin'}
      badge={bin.active ? undefined : INACTIVE}
      onPress={() => openBin(bin.id)}
    />
  );
});

/** So much of one product in one bin. `within` is the half that the screen already names. */
export function BinStockCard({ stock, within }: { stock: BinStock; within?: 'bin' | 'product' }): ReactNode {
  const { bin, product, qty, packs } = stock;
  return (
    <Card
      code={within === 'product' ? bin.code : product.sku}
      title={within === 'product' ? undefined : product.name}
      location={within ? undefined : bin.code}
      detail={counted(packs, 'pack')}
      figure={{ value: qty, caption: product.unit }}
      onPress={() => (within === 'bin' ? openProduct(product.id) : openBin(bin.id))}
    />
  );
}
