import { isWithin } from './days';
import type { MovementFilter } from './protocol';
import type { Movement } from './records';

/** What a filter means, for a device's own history and the server's search alike. */
export function matchesFilter(movement: Movement, filter: MovementFilter): boolean {
  const { productId, binId, packId, type } = filter;
  return (
    (!productId || movement.productId === productId) &&
    (!binId || movement.fromBinId === binId || movement.toBinId === binId) &&
    (!packId || movement.packId === packId || (movement.type === 'split' && movement.refId === packId)) &&
    (!type || movement.type === type) &&
    isWithin(movement.at, filter)
  );
}
