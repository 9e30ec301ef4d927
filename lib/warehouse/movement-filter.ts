import type { MovementFilter } from './protocol';
import type { Movement } from './records';

/** What a filter means, for a device's own history and the server's search alike. */
export function matchesFilter(
  movement: Movement,
  { productId, binId, packId, type, from, to }: MovementFilter,
): boolean {
  return (
    (!productId || movement.productId === productId) &&
    (!binId || movement.fromBinId === binId || movement.toBinId === binId) &&
    (!packId || movement.packId === packId || (movement.type === 'split' && movement.refId === packId)) &&
    (!type || movement.type === type) &&
    (!from || movement.at >= from) &&
    (!to || movement.at < to)
  );
}
