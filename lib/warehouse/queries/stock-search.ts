import type { Holdings } from '@/lib/warehouse/indexes';
import { byPackAge, sortedBy } from '@/lib/warehouse/ordering';
import type { Bin, Pack, Product } from '@/lib/warehouse/records';
import { matching } from '@/lib/warehouse/search';

export type Found = Product | Bin | Pack;

/** Fewer characters would match nearly every lot. */
const SHORTEST_LOT = 2;

export function hasLotLike(pack: Pack, search: string): boolean {
  const sought = search.trim().toLowerCase();
  return pack.lot !== null && sought.length >= SHORTEST_LOT && pack.lot.toLowerCase().includes(sought);
}

/** Products, then bins, then the packs of a lot, also those that have left: a recall asks where they went. */
export function searchStock(records: Holdings, search: string): Found[] {
  const products = sortedBy(matching('products', records.all('products'), search), (product) => product.sku);
  if (search.trim() === '') return products;
  const bins = sortedBy(matching('bins', records.all('bins'), search), (bin) => bin.code);
  const packs = records.all('packs').filter((pack) => hasLotLike(pack, search));
  return [...products, ...bins, ...packs.sort(byPackAge)];
}
