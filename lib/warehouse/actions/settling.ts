import type { Settlement } from '@/lib/warehouse/records';
import type { Action } from './scene';

export function settleRejection(rejectionId: string, how: Settlement): Action<void> {
  return (scene) => scene.edit({ kind: 'settle', rejectionId, how });
}
