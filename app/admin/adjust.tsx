import { useLocalSearchParams } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';

import { AdjustForm } from '@/components/admin/adjust-form';
import { Button } from '@/components/button';
import { goBack } from '@/components/header';
import { Notice } from '@/components/notice';
import { openLabels } from '@/components/printing/open-labels';
import { Scanner } from '@/components/scanner/scanner';
import { Screen } from '@/components/screen';
import { LoadingState } from '@/components/states';
import { Text } from '@/components/text';
import { resolveOnServer, useFetched } from '@/lib/live/older-records';
import { currentRecords, useHistoryComplete, useRecord } from '@/lib/live/records';
import { requireOnHand } from '@/lib/warehouse/actions/storing';
import { isOnHand } from '@/lib/warehouse/indexes';
import { refuseScan } from '@/lib/warehouse/queries/floor-words';
import { resolveBarcode } from '@/lib/warehouse/resolve-barcode';

export default function AdjustScreen(): ReactNode {
  const asked = useLocalSearchParams<{ packId?: string }>().packId;
  const [packId, setPackId] = useState(asked);
  const [summary, setSummary] = useState<string | null>(null);
  const { loading, offline } = useFetched('packs', packId);
  const pack = useRecord('packs', packId);
  const historyComplete = useHistoryComplete();

  async function takePack(code: string): Promise<void> {
    let scanned = resolveBarcode(currentRecords(), code);
    // Goods can come back long after this device has dropped their pack.
    if (scanned.kind === 'unknown' && scanned.serial && !historyComplete)
      scanned = await resolveOnServer(scanned.serial);
    if (scanned.kind !== 'pack') refuseScan(scanned, 'a pack');
    if (scanned.pack.voided) requireOnHand(scanned.pack);
    setPackId(scanned.pack.id);
    setSummary(null);
  }

  if (pack && summary === null) {
    return <AdjustForm key={pack.id} pack={pack} onAdjusted={setSummary} onOtherPack={() => setPackId(undefined)} />;
  }
  const missing = offline ? 'That pack is not on this device, and you are offline.' : 'That pack was not found.';
  return (
    <Screen title="Adjust" back="/admin" sync footer={pack && <Button label="Done" onPress={() => goBack('/admin')} />}>
      {pack && (
        <Notice tone="success" title="Adjusted" message={summary}>
          {isOnHand(pack) && pack.labelSentAt === null && (
            <Button
              compact
              kind="secondary"
              icon={Printer}
              label="Print its new label"
              onPress={() => openLabels({ packIds: [pack.id] })}
            />
          )}
        </Notice>
      )}
      {packId && !pack && (loading ? <LoadingState /> : <Notice tone="warning" message={missing} />)}
      <Scanner prompt="Scan a pack" onScan={takePack} />
      <Text variant="small" center>
        Correct what a pack holds, or bring back one that was dispatched. If its label is lost, find the pack in Stock.
      </Text>
    </Screen>
  );
}
