import type { ReactNode } from 'react';

import { MissingRecord } from '@/components/missing-record';
import { useFetched } from '@/lib/live/older-records';
import { useRecords } from '@/lib/live/records';
import { findShipment, type Shipment } from '@/lib/warehouse/queries/shipments';

type Props = { title: string; id: string; children: (shipment: Shipment) => ReactNode };

/** Finds a shipment on the device, or else on the server, and says why if it cannot. */
export function ShipmentGate({ title, id, children }: Props): ReactNode {
  const fetched = useFetched('dispatches', id);
  const shipment = useRecords((records) => findShipment(records, id), [id]);
  if (shipment) return children(shipment);
  return (
    <MissingRecord
      title={title}
      noun="Shipment"
      message="If it was dispatched on another device, it appears here once both have synced."
      back="/shipments"
      backLabel="Shipments"
      {...fetched}
    />
  );
}
