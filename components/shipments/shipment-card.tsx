import type { ReactNode } from 'react';

import type { BadgeProps } from '@/components/badge';
import { Card } from '@/components/card';
import { openShipment } from '@/components/links';
import { dayInWords } from '@/lib/warehouse/days';
import { type Shipment, noteTotals } from '@/lib/warehouse/queries/shipments';
import { DISPATCH_STATUSES } from '@/lib/warehouse/statuses';
import { counted } from '@/lib/warehouse/wording';

const NOT_CONFIRMED: BadgeProps = { label: 'Not confirmed', tone: 'danger' };
const PART_DELIVERY: BadgeProps = { label: 'Part delivery' };

export function ShipmentCard({ shipment }: { shipment: Shipment }): ReactNode {
  const { id, note, carrier, trackingRef, badge } =
    'dispatch' in shipment
      ? { ...shipment.dispatch, badge: DISPATCH_STATUSES[shipment.dispatch.status] }
      : { ...shipment.edit, id: shipment.edit.dispatchId, badge: NOT_CONFIRMED };
  const { packs, shortLines } = noteTotals(note);
  const carriage = [carrier, trackingRef].filter(Boolean).join(' · ');
  return (
    <Card
      code={note.order.number}
      title={note.order.customer}
      detail={`${dayInWords(note.date)} · ${counted(packs, 'pack')}\n${carriage}`}
      badge={shortLines > 0 ? [badge, PART_DELIVERY] : badge}
      onPress={() => openShipment(id)}
    />
  );
}
