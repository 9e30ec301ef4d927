import type { Pack, Product } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import type { Booking } from './booking';

export function requireActiveProduct(product: Product): void {
  if (!product.active) refuse('inactive_product', `${product.sku} is inactive.`, 'productId');
}

/** Notes where a stored pack left from, to suggest that bin once none holds the product. */
export function rememberBin(booking: Booking, pack: Pack): void {
  const product = booking.need('products', pack.productId);
  if (product.lastBinId !== pack.binId) booking.update('products', product, { lastBinId: pack.binId });
}
