import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { PackCard } from '@/components/stock/pack-card';
import { Text } from '@/components/text';
import type { Mismatch } from '@/lib/warehouse/queries/verification';
import type { Pack } from '@/lib/warehouse/records';

export const MISMATCH_LABELS: Record<Mismatch['kind'], string> = {
  unknown: 'Unknown pack',
  otherOrder: 'Other order',
  notPicked: 'Not picked',
  duplicate: 'Duplicate scan',
};

const STATES = {
  expected: { label: 'Expected', tone: 'neutral', icon: CircleDashed },
  missing: { label: 'Missing', tone: 'danger', icon: TriangleAlert },
  scanned: { label: 'Scanned', tone: 'success', icon: CircleCheck },
} as const;

export type PackState = keyof typeof STATES;

/** It cannot be pressed: only a scan verifies a pack. */
export const ExpectedPack = memo(function ExpectedPack({ pack, state }: { pack: Pack; state: PackState }): ReactNode {
  return <PackCard testID="verify-row" pack={pack} badge={STATES[state]} location={undefined} onPress={undefined} />;
});

export function MismatchCard({ mismatch, onClear }: { mismatch: Mismatch; onClear: () => void }): ReactNode {
  const { kind, code, why } = mismatch;
  return (
    <Card
      testID="verify-row"
      code={code}
      badge={{ label: MISMATCH_LABELS[kind], tone: 'danger', icon: OctagonX }}
      actions={<Button compact kind="danger" label="Clear" name={`Clear ${code}`} onPress={onClear} />}
    >
      <Text tone="danger">It {why}</Text>
    </Card>
  );
}
