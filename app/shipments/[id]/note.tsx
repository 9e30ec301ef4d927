import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BookedNote } from '@/components/shipments/booked-note';
import { RejectedNote } from '@/components/shipments/rejected-note';
import { ShipmentGate } from '@/components/shipments/shipment-gate';

export default function NoteScreen(): ReactNode {
  const { id, revision } = useLocalSearchParams<{ id: string; revision?: string }>();
  return (
    <ShipmentGate title="Dispatch note" id={id}>
      {(shipment) => {
        if ('rejection' in shipment) return <RejectedNote {...shipment} />;
        const { revisions } = shipment.dispatch;
        const shown = revisions[Number(revision) - 1] ?? revisions[revisions.length - 1];
        return shown && <BookedNote dispatch={shipment.dispatch} shown={shown} />;
      }}
    </ShipmentGate>
  );
}
