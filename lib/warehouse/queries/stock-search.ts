import type { Holdings } from '@/lib/warehouse/indexes';
import { byPackAge } from '@/lib/warehouse/ordering';
import type { Bin, Pack, Product } from '@/lib/warehouse/records';
import { matching } from '@/lib/warehouse/search';

export type Found = Product | Bin | Pack;

/** Fewer characters would match nearly every lot. */
const SHORTEST_LOT = 2;

function lotsLike(lots: string[], search: string): string[] {
  const sought = search.trim().toLowerCase();
  return sought.length < SHORTEST_LOT ? [] : lots.filter((lot) => lot.includes(sought));
}

export function hasLotLike({ lot }: Pack, search: string): boolean {
  return lot !== null && lotsLike([lot.toLowerCase()], search).length > 0;
}

/** Products, then bins, then the packs of a lot, also those that have left: a recall asks where they went. */
export function searchStock(records: Holdings, search: string): Found[] {
  const products = matching('products', records.inOrder('products'), search);
  if (search.trim() === '') return products;
  const bins = matching('bins', records.inOrder('bins'), search);
  const packs = lotsLike(records.keys('packsByLot'), search).flatMap((lot) => records.find('packsByLot', lot));
  return (products as Found[]).concat(bins, packs.sort(byPackAge));
}
