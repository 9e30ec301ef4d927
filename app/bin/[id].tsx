import { useLocalSearchParams } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { FactRow, Facts } from '@/components/fact-row';
import { MissingRecord } from '@/components/missing-record';
import { openLabels } from '@/components/printing/open-labels';
import { HoldingsScreen } from '@/components/stock/holdings-screen';
import { useRecord, useRecords } from '@/lib/live/records';

export default function BinScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const bin = useRecord('bins', id);
  const packs = useRecords((records) => records.count('packsByBin', id), [id]);
  if (!bin) return <MissingRecord title="Bin" back="/stock" />;
  return (
    <HoldingsScreen of="bin" id={id}>
      <Facts>
        <FactRow label="Bin" value={bin.code} code />
        {bin.barcode !== bin.code && <FactRow label="Barcode" value={bin.barcode} code />}
        {bin.zone !== '' && <FactRow label="Zone" value={bin.zone} />}
        {!bin.active && <FactRow label="Status" value="Inactive" />}
        <FactRow label="Packs" value={packs} />
      </Facts>
      <Button label="Reprint label" icon={Printer} onPress={() => openLabels({ binIds: [id] })} />
    </HoldingsScreen>
  );
}
