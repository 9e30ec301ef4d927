import type { Pack } from '@/lib/warehouse/records';
import type { Action } from './scene';

/** `packs` are as their labels show them. No platform says that paper came out, only that it was sent. */
export function markLabelsSent(packs: readonly Pick<Pack, 'id' | 'qty'>[]): Action<void> {
  return (scene) => {
    if (packs.length > 0) scene.edit({ kind: 'labelsSent', packs: packs.map(({ id, qty }) => ({ id, qty })) });
  };
}
