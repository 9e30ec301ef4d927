import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { openLabels } from '@/components/printing/open-labels';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { useRecords } from '@/lib/live/records';
import type { ImportReport } from '@/lib/warehouse/import/report';
import { counted, figure } from '@/lib/warehouse/wording';

/** The labels of imported stock, a receipt at a time, once its packs have reached this device. */
export function StockLabels({ report: { receipts, packs } }: { report: ImportReport }): ReactNode {
  const arrived = useRecords(
    (records) => receipts.reduce((sum, { id }) => sum + records.count('packsByReceipt', id), 0),
    [receipts],
  );
  if (arrived < packs) {
    return (
      <>
        <ProgressBar label="Fetching the packs" value={arrived} max={packs} />
        <Text center>Fetching the new packs, to print their labels…</Text>
      </>
    );
  }
  let last = 0;
  return (
    <>
      <Text center>Each pack needs its label. They also wait under Labels to print.</Text>
      {receipts.map(({ id, packs: count }) => {
        const range = `Labels ${figure(last + 1)} to ${figure((last += count))}`;
        const only = receipts.length === 1;
        return (
          <Button
            key={id}
            kind={only ? 'main' : 'secondary'}
            icon={Printer}
            label={only ? `Print ${counted(count, 'label')}` : range}
            onPress={() => openLabels({ receiptId: id })}
          />
        );
      })}
    </>
  );
}
