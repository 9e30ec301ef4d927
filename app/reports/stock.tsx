import { useState, type ReactNode } from 'react';

import { Segmented } from '@/components/choices';
import { ListScreen } from '@/components/list-screen';
import { ExportButton } from '@/components/reports/export-button';
import { BinStockCard, ProductCard } from '@/components/stock/stock-cards';
import { currentRecords, useRecords } from '@/lib/live/records';
import type { Product } from '@/lib/warehouse/records';
import {
  BY_BIN_COLUMNS,
  BY_PRODUCT_COLUMNS,
  stockByBin,
  stockByProduct,
  stockedProducts,
  type BinStock,
} from '@/lib/warehouse/reports/stock-on-hand';

/** A product's card adds up its own stock, so only those in sight are added up. */
type Line = Product | BinStock;

const GROUPINGS = [
  { value: 'product', label: 'By product' },
  { value: 'bin', label: 'By bin' },
] as const;

export default function StockOnHandScreen(): ReactNode {
  const [by, setBy] = useState<'product' | 'bin'>('product');
  const lines = useRecords((records): Line[] => (by === 'bin' ? stockByBin(records) : stockedProducts(records)), [by]);
  const exportButton =
    by === 'bin' ? (
      <ExportButton
        key={by}
        name="Stock by bin"
        columns={BY_BIN_COLUMNS}
        read={(write) => write(stockByBin(currentRecords()), (line) => line)}
      />
    ) : (
      <ExportButton
        key={by}
        name="Stock by product"
        columns={BY_PRODUCT_COLUMNS}
        read={(write) => write(stockByProduct(currentRecords()), (line) => line)}
      />
    );
  return (
    <ListScreen
      title="Stock on hand"
      back="/reports"
      header={<Segmented label="Group" hideLabel options={GROUPINGS} value={by} onChange={setBy} />}
      rowsInSight={5}
      items={lines}
      keyOf={(line) => ('bin' in line ? line.bin.id + line.product.id : line.id)}
      renderItem={(line) => ('bin' in line ? <BinStockCard stock={line} /> : <ProductCard product={line} />)}
      empty={{ title: 'No stock', message: 'Stock appears here once it is received or imported.' }}
      footer={lines.length > 0 && exportButton}
    />
  );
}
