import type { ReactNode } from 'react';

import { CatalogueList } from '@/components/admin/catalogue-list';
import type { Product } from '@/lib/warehouse/records';

const bySku = ({ sku }: Product): string => sku;

export default function ProductsScreen(): ReactNode {
  return (
    <CatalogueList
      table="products"
      sortKey={bySku}
      face={({ sku, name, barcode }) => ({ code: sku, title: name, detail: barcode ?? undefined })}
    />
  );
}
