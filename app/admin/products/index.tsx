import type { ReactNode } from 'react';

import { CatalogueList } from '@/components/admin/catalogue-list';

export default function ProductsScreen(): ReactNode {
  return (
    <CatalogueList
      table="products"
      face={({ sku, name, barcode }) => ({ code: sku, title: name, detail: barcode ?? undefined })}
    />
  );
}
