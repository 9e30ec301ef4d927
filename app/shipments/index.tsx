import { router } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactNode, useState } from 'react';

import { Segmented } from '@/components/choices';
import { openShipment } from '@/components/links';
import { ListScreen } from '@/components/list-screen';
import { OlderRowsMissing } from '@/components/older-rows-missing';
import type { Verdict } from '@/components/scanner/use-scan-queue';
import { ShipmentCard } from '@/components/shipments/shipment-card';
import { useOlder } from '@/lib/live/older-records';
import { currentRecords, useRecords } from '@/lib/live/records';
import { LIMITS } from '@/lib/warehouse/limits';
import { JOURNEY, listShipments, shipmentScanned } from '@/lib/warehouse/queries/shipments';
import type { DispatchStatus } from '@/lib/warehouse/records';
import { DISPATCH_STATUSES } from '@/lib/warehouse/statuses';

const STATUS_OPTIONS = [
  { value: null, label: 'All' },
  ...JOURNEY.map((status) => ({ value: status, label: DISPATCH_STATUSES[status].label })),
];

export default function ShipmentsScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState<DispatchStatus | null>(null);
  const search = typed.trim().slice(0, LIMITS.name);
  const { rows, loading, offline, more } = useOlder('dispatches', { q: search });
  const shipments = useRecords((records) => listShipments(records, rows, { search, status }), [rows, search, status]);

  function onScan(code: string): Verdict {
    const found = shipmentScanned(currentRecords(), code);
    if (!found.ok) return found;
    if (found.value) openShipment(found.value);
    else {
      setStatus(null);
      setTyped(code);
    }
    return { ok: true };
  }

  return (
    <ListScreen
      title="Shipments"
      sync
      search={{ label: 'Search or scan a note', value: typed, onChange: setTyped, onScan }}
      header={
        <>
          <Segmented label="Status" hideLabel options={STATUS_OPTIONS} value={status} onChange={setStatus} />
          {offline && <OlderRowsMissing rows="shipments" />}
        </>
      }
      rowsInSight={4}
      items={shipments}
      keyOf={(shipment) => ('dispatch' in shipment ? shipment.dispatch.id : shipment.rejection.id)}
      renderItem={(shipment) => <ShipmentCard shipment={shipment} />}
      loading={loading}
      more={more ? { ...more, label: 'Older shipments' } : undefined}
      empty={
        status
          ? {
              icon: Truck,
              title: `No ${status} shipments`,
              action: { label: 'Show all', onPress: () => setStatus(null) },
            }
          : {
              icon: Truck,
              title: 'No shipments yet',
              message: 'Verify a picked order, and it appears here with its note.',
              action: { label: 'Dispatch', onPress: () => router.dismissTo('/dispatch') },
            }
      }
    />
  );
}
