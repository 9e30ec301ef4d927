import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RejectedNote } from '@/components/shipments/rejected-note';
import { ShipmentDetail } from '@/components/shipments/shipment-detail';
import { ShipmentGate } from '@/components/shipments/shipment-gate';

export default function ShipmentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ShipmentGate title="Shipment" id={id}>
      {(shipment) => ('rejection' in shipment ? <RejectedNote {...shipment} /> : <ShipmentDetail {...shipment} />)}
    </ShipmentGate>
  );
}
