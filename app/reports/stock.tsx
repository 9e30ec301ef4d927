import { useState, type ReactNode } from 'react';

import { Segmented } from '@/components/choices';
import { ListScreen } from '@/components/list-screen';
import { ExportButton } from '@/components/reports/export-button';
import { BinStockCard, ProductCard } from '@/components/stock/stock-cards';
import { useRecords } from '@/lib/live/records';
import type { Columns } from '@/lib/warehouse/reports/csv';
import {
  BY_BIN_COLUMNS,
  BY_PRODUCT_COLUMNS,
  stockByBin,
  stockByProduct,
  type BinStock,
  type ProductStock,
} from '@/lib/warehouse/reports/stock-on-hand';

type Line = ProductStock | BinStock;

const GROUPINGS = [
  { value: 'product', label: 'By product' },
  { value: 'bin', label: 'By bin' },
] as const;

export default function StockOnHandScreen(): ReactNode {
  const [by, setBy] = useState<'product' | 'bin'>('product');
  const lines = useRecords((records): Line[] => (by === 'bin' ? stockByBin(records) : stockByProduct(records)), [by]);
  const columns = (by === 'bin' ? BY_BIN_COLUMNS : BY_PRODUCT_COLUMNS) as Columns<Line>;
  return (
    <ListScreen
      title="Stock on hand"
      back="/reports"
      header={<Segmented label="Group" hideLabel options={GROUPINGS} value={by} onChange={setBy} />}
      items={lines}
      keyOf={(line) => ('bin' in line ? line.bin.id : '') + line.product.id}
      renderItem={(line) => ('bin' in line ? <BinStockCard stock={line} /> : <ProductCard product={line.product} />)}
      empty={{ title: 'No stock', message: 'Stock appears here once it is received or imported.' }}
      footer={
        lines.length > 0 && (
          <ExportButton
            key={by}
            name={`Stock by ${by}`}
            columns={columns}
            read={(write) => write(lines, (line) => line)}
          />
        )
      }
    />
  );
}
