import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { lotBadges } from '@/components/stock/pack-card';
import { Text } from '@/components/text';
import { type LineInDelivery, unitsIn } from '@/lib/warehouse/delivery';
import type { Refusal } from '@/lib/warehouse/refusal';
import { outstanding } from '@/lib/warehouse/rules/receiving';
import { figure } from '@/lib/warehouse/wording';

import { chosenBadges } from './badges';
import { openLine } from './open-line';

/** A line as it is about to be booked. */
export function DeliveredCard({
  line,
  product,
  chosen,
  obstacle,
}: LineInDelivery & { obstacle: Refusal | null }): ReactNode {
  const units = unitsIn(chosen);
  const left = outstanding(line) - units;
  const lots = chosen.rows.flatMap(({ lot = null, expiry = null }) => lotBadges({ lot, expiry }));
  const badges = [
    ...chosenBadges(chosen),
    ...new Map(lots.map((badge) => [badge.label, badge])).values(),
    ...(left > 0 ? [{ label: `${figure(left)} still outstanding`, tone: 'warning' } as const] : []),
  ];
  return (
    <Card
      code={product.sku}
      title={product.name}
      figure={{ value: units, caption: product.unit }}
      tone={obstacle ? 'danger' : 'info'}
      badge={badges}
      onPress={() => openLine(line.id, { ticked: true })}
    >
      {obstacle && (
        <Text variant="strong" tone="danger">
          {obstacle.message}
        </Text>
      )}
    </Card>
  );
}
