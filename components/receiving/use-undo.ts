import { useState } from 'react';

import { askReason } from '@/components/confirm';
import { toast } from '@/components/toast';
import { signalRefusal } from '@/lib/device/haptics';
import { perform } from '@/lib/live/records';
import { undoReceipt } from '@/lib/warehouse/actions/receiving';
import type { Pack } from '@/lib/warehouse/records';
import { undoObstacle } from '@/lib/warehouse/rules/receiving';
import { counted } from '@/lib/warehouse/wording';

interface Undo {
  undoable: Pack[];
  /** The ids of the packs ticked so far, or null while none are being chosen. */
  ticked: ReadonlySet<string> | null;
  setTicked(ticked: ReadonlySet<string> | null): void;
  tick(packId: string, on: boolean): void;
  undo(which: 'all' | 'ticked'): Promise<void>;
  problem: string | null;
}

/** Undoing a receipt's packs, all at once or some that are ticked. */
export function useUndo(packs: Pack[]): Undo {
  const [ticked, setTicked] = useState<Undo['ticked']>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const undoable = packs.filter((pack) => undoObstacle(pack) === null);

  function tick(packId: string, on: boolean): void {
    setTicked((before) => new Set([...(before ?? []), packId].filter((id) => on || id !== packId)));
  }

  async function undo(which: 'all' | 'ticked'): Promise<void> {
    const chosen = which === 'all' ? undoable : packs.filter(({ id }) => ticked?.has(id));
    const units = chosen.reduce((sum, pack) => sum + pack.qty, 0);
    const kept = which === 'all' ? packs.filter((pack) => !pack.voided).length - chosen.length : 0;
    const reason = await askReason({
      title: `Undo ${counted(chosen.length, 'pack')}?`,
      message: [
        `This takes ${counted(units, 'unit')} out of stock and off the order, and makes the labels void.`,
        ...(kept > 0 ? [`It leaves ${counted(kept, 'pack')} already picked, split or adjusted.`] : []),
      ].join(' '),
      confirmLabel: 'Undo',
      danger: true,
    });
    if (reason === null) return;
    const outcome = await perform(undoReceipt(chosen, reason));
    setProblem(outcome.ok ? null : outcome.refusal.message);
    if (!outcome.ok) return signalRefusal();
    setTicked(null);
    toast(`${counted(chosen.length, 'pack')} undone. Take the labels off.`);
  }

  return { undoable, ticked, setTicked, tick, undo, problem };
}
