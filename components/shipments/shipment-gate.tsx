import { router } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';

import { Screen } from '@/components/screen';
import { EmptyState, LoadingState, OfflineState } from '@/components/states';
import { useFetched } from '@/lib/live/older-records';
import { useRecords } from '@/lib/live/records';
import { findShipment, type Shipment } from '@/lib/warehouse/queries/shipments';

type Props = { title: string; id: string; children: (shipment: Shipment) => ReactNode };

/** Finds a shipment on the device, or else on the server, and says why if it cannot. */
export function ShipmentGate({ title, id, children }: Props): ReactNode {
  const { loading, offline } = useFetched('dispatches', id);
  const shipment = useRecords((records) => findShipment(records, id), [id]);
  if (shipment) return children(shipment);
  return (
    <Screen title={title} back="/shipments">
      {loading ? (
        <LoadingState />
      ) : offline ? (
        <OfflineState />
      ) : (
        <EmptyState
          icon={Truck}
          title="Shipment not found"
          message="If it was dispatched on another device, it appears here once both have synced."
          action={{ label: 'Shipments', onPress: () => router.dismissTo('/shipments') }}
        />
      )}
    </Screen>
  );
}
