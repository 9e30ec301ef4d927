import type { ReactNode } from 'react';

import { unitsIn } from '@/lib/warehouse/delivery';
import { describePacks, type PackRow } from '@/lib/warehouse/pack-plan';
import { type Refusal, REFUSAL_TITLES } from '@/lib/warehouse/refusal';
import { figure } from '@/lib/warehouse/wording';

import { PackPreview } from './pack-preview';

type Props = {
  rows: PackRow[] | null;
  damaged: number;
  /** Null once the line counts these rows as received. */
  outstanding: number | null;
  obstacle: Refusal | null;
};

export function LinePreview({ rows, damaged, outstanding, obstacle }: Props): ReactNode {
  if (obstacle) return <PackPreview tone="danger" headline={REFUSAL_TITLES[obstacle.code]} />;
  if (!rows) return <PackPreview tone="neutral" headline="Enter quantity and pack size" />;
  const left = outstanding === null ? 0 : outstanding - unitsIn({ rows });
  const notes = [
    damaged > 0 && `${figure(damaged)} damaged`,
    left > 0 && `${figure(left)} still outstanding`,
    left < 0 && `${figure(-left)} more than ordered`,
  ];
  return (
    <PackPreview
      headline={rows.length > 0 ? describePacks(rows) : 'No packs'}
      detail={notes.filter(Boolean).join(' · ')}
    />
  );
}
