import { memo, type ReactNode } from 'react';

import { Card } from '@/components/card';
import { openPack } from '@/components/links';
import { Text } from '@/components/text';
import { useRecords } from '@/lib/live/records';
import { timeInWords } from '@/lib/warehouse/days';
import { UNCONFIRMED_SEQ, type Movement } from '@/lib/warehouse/records';
import { logRow, type LogRow } from '@/lib/warehouse/reports/movement-log';
import { MOVEMENT_KINDS, type Shown } from '@/lib/warehouse/statuses';
import { figure } from '@/lib/warehouse/wording';

const PENDING: Shown = { label: 'Not synced yet', tone: 'warning' };

function route({ movement, from, to }: LogRow): string | undefined {
  if (movement.type === 'dispatch') return `${from} → customer`;
  return from && to && from !== to ? `${from} → ${to}` : (to ?? from ?? undefined);
}

type Props = {
  movement: Movement;
  barcodes: Record<string, string>;
  /** The pack whose history this is. Its own Movements lead nowhere, but a split leads to the other pack. */
  packId?: string;
};

export const MovementCard = memo(function MovementCard({ movement, barcodes, packId }: Props): ReactNode {
  const row = useRecords((records) => logRow(records, movement, barcodes), [movement, barcodes]);
  const { type, qty, reason } = movement;
  const leadsTo = movement.packId !== packId ? movement.packId : type === 'split' ? movement.refId : null;
  const who = row.sentBy ? `${row.user} (sent by ${row.sentBy})` : row.user;
  return (
    <Card
      testID="movement"
      code={row.sku}
      detail={row.barcode}
      location={route(row)}
      badge={movement.seq >= UNCONFIRMED_SEQ ? [MOVEMENT_KINDS[type], PENDING] : MOVEMENT_KINDS[type]}
      figure={{ value: `${type === 'adjust' && qty > 0 ? '+' : ''}${figure(qty)}`, caption: row.unit }}
      onPress={leadsTo ? () => openPack(leadsTo) : undefined}
    >
      {reason ? <Text>{reason}</Text> : null}
      <Text variant="small">{`${timeInWords(movement.at)} · ${who}`}</Text>
    </Card>
  );
});
