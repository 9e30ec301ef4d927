import { isOnHand, type Holdings } from '@/lib/warehouse/indexes';
import { sortedBy } from '@/lib/warehouse/ordering';
import type { Bin, Pack, Product } from '@/lib/warehouse/records';
import type { Columns } from './csv';

export interface ProductStock {
  product: Product;
  /** All that is in the warehouse: the three below together. */
  qty: number;
  stored: number;
  receiving: number;
  picked: number;
  packs: number;
}

function noStock(product: Product): ProductStock {
  return { product, qty: 0, stored: 0, receiving: 0, picked: 0, packs: 0 };
}

function addPack(stock: ProductStock, { qty, status }: Pack): ProductStock {
  stock.qty += qty;
  stock.packs += 1;
  stock[status === 'stored' ? 'stored' : status === 'picked' ? 'picked' : 'receiving'] += qty;
  return stock;
}

export function stockOf(records: Holdings, product: Product): ProductStock {
  return records.find('packsOnHandByProduct', product.id).reduce(addPack, noStock(product));
}

/** Every active product, also with none in stock, and any other that still has some. By SKU. */
export function stockedProducts(records: Holdings): Product[] {
  return records.inOrder('products').filter((product) => product.active || stockOf(records, product).qty > 0);
}

export function stockByProduct(records: Holdings): ProductStock[] {
  return stockedProducts(records).map((product) => stockOf(records, product));
}

export const BY_PRODUCT_COLUMNS: Columns<ProductStock> = {
  SKU: ({ product }) => product.sku,
  Name: ({ product }) => product.name,
  Unit: ({ product }) => product.unit,
  'On hand': ({ qty }) => qty,
  Stored: ({ stored }) => stored,
  Receiving: ({ receiving }) => receiving,
  Picked: ({ picked }) => picked,
  Packs: ({ packs }) => packs,
};

export interface BinStock {
  bin: Bin;
  product: Product;
  qty: number;
  packs: number;
}

/** What those packs come to, for each bin and product. By bin code, then SKU. */
export function totalsByBin(records: Holdings, packs: readonly Pack[]): BinStock[] {
  const bins = new Map<Bin, Map<Product, BinStock>>();
  for (const pack of packs) {
    const bin = isOnHand(pack) ? records.get('bins', pack.binId as string) : undefined;
    const product = records.get('products', pack.productId);
    if (!bin || !product) continue;
    const products = bins.get(bin) ?? new Map<Product, BinStock>();
    const total = products.get(product) ?? { bin, product, qty: 0, packs: 0 };
    total.qty += pack.qty;
    total.packs += 1;
    bins.set(bin, products.set(product, total));
  }
  return sortedBy(Array.from(bins), ([bin]) => bin.code).flatMap(([, products]) => {
    return sortedBy(Array.from(products.values()), ({ product }) => product.sku);
  });
}

export function stockByBin(records: Holdings): BinStock[] {
  return totalsByBin(records, records.all('packs'));
}

export const BY_BIN_COLUMNS: Columns<BinStock> = {
  Bin: ({ bin }) => bin.code,
  Zone: ({ bin }) => bin.zone,
  SKU: ({ product }) => product.sku,
  Name: ({ product }) => product.name,
  Unit: ({ product }) => product.unit,
  Quantity: ({ qty }) => qty,
  Packs: ({ packs }) => packs,
};
