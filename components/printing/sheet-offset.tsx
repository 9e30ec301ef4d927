import type { ReactNode } from 'react';
import { Columns } from '@/components/columns';
import { LARGEST_OFFSET, type LabelSettings } from '@/lib/printing/labels/settings';
import { Stepper } from './stepper';

type Offset = LabelSettings['offset'];

const RANGE = { min: -LARGEST_OFFSET, max: LARGEST_OFFSET, step: 0.5 };

function inWords(mm: number, negative: string, positive: string): string {
  return mm === 0 ? 'Not moved' : `${Math.abs(mm)} mm ${mm < 0 ? negative : positive}`;
}

export function SheetOffset({ value, onChange }: { value: Offset; onChange: (offset: Offset) => void }): ReactNode {
  return (
    <Columns minWidth={240}>
      <Stepper
        {...RANGE}
        label="Nudge across"
        value={value.right}
        shown={inWords(value.right, 'left', 'right')}
        less="Nudge left"
        more="Nudge right"
        onChange={(right) => onChange({ ...value, right })}
      />
      <Stepper
        {...RANGE}
        label="Nudge down"
        value={value.down}
        shown={inWords(value.down, 'up', 'down')}
        less="Nudge up"
        more="Nudge down"
        onChange={(down) => onChange({ ...value, down })}
      />
    </Columns>
  );
}
