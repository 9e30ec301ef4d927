import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { BadgeProps } from '@/components/badge';
import { Card } from '@/components/card';
import { pressedBy, Tick } from '@/components/tick';
import { pressedLook, sizes } from '@/lib/theme';
import type { ChosenLine } from '@/lib/warehouse/delivery';
import type { OrderLine } from '@/lib/warehouse/queries/purchase-orders';
import type { POLine } from '@/lib/warehouse/records';
import { outstanding } from '@/lib/warehouse/rules/receiving';
import type { Tone } from '@/lib/warehouse/statuses';
import { figure } from '@/lib/warehouse/wording';

import { chosenBadges } from './badges';
import { LineFigures } from './line-figures';

type Props = OrderLine & {
  chosen?: ChosenLine;
  onPress?: () => void;
  /** Adds the tick that puts the line in the delivery, or takes it out. */
  onTick?: () => void;
};

function toneOf(line: POLine): Tone {
  if (outstanding(line) === 0) return 'success';
  if (line.finished) return 'neutral';
  return line.qtyReceived > 0 ? 'warning' : 'info';
}

function stateBadges({ qtyReceived, qtyOrdered }: POLine): BadgeProps[] {
  if (qtyReceived > qtyOrdered) return [{ label: `${figure(qtyReceived - qtyOrdered)} over`, tone: 'warning' }];
  return qtyReceived === qtyOrdered ? [{ label: 'Complete', tone: 'success', icon: Check }] : [];
}

export function LineCard({ line, product, chosen, onPress, onTick }: Props): ReactNode {
  const tick = onTick && (
    <Pressable
      role="checkbox"
      aria-label={`${product.sku} is in this delivery`}
      aria-checked={Boolean(chosen)}
      {...pressedBy(onTick)}
      style={({ pressed }) => [styles.target, pressed && pressedLook]}
    >
      <Tick ticked={Boolean(chosen)} />
    </Pressable>
  );
  return (
    <Card
      code={product.sku}
      title={product.name}
      tone={toneOf(line)}
      badge={[...stateBadges(line), ...(chosen ? chosenBadges(chosen) : [])]}
      onPress={onPress}
      corner={tick}
    >
      <LineFigures line={line} />
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.target, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
});
