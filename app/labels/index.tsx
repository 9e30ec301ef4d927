import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import Ruler from 'lucide-react-native/icons/ruler';
import Tags from 'lucide-react-native/icons/tags';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Segmented } from '@/components/choices';
import { ListScreen } from '@/components/list-screen';
import { openLabels } from '@/components/printing/open-labels';
import { Text } from '@/components/text';
import { useRecord, useRecords } from '@/lib/live/records';
import { sentBatches, waitingBatches, type Batch } from '@/lib/printing/labels/batches';
import { MOST_LABELS } from '@/lib/printing/labels/lay-out';
import { space } from '@/lib/theme';
import type { Pack } from '@/lib/warehouse/records';
import { counted, figure } from '@/lib/warehouse/wording';

const LISTS = {
  waiting: {
    label: 'Labels to print',
    batches: waitingBatches,
    verb: 'Print',
    empty: {
      title: 'Every pack has its label',
      message: 'New and split packs wait here until their labels are sent to print.',
    },
  },
  sent: {
    label: 'Recently sent',
    batches: sentBatches,
    verb: 'Reprint',
    empty: { title: 'Nothing sent yet', message: 'Labels stay here after printing, in case the paper never came out.' },
  },
};
type ListName = keyof typeof LISTS;
const TABS = (['waiting', 'sent'] as const).map((value) => ({ value, label: LISTS[value].label }));

function openPacks(packs: Pack[]): void {
  openLabels({ packIds: packs.slice(0, MOST_LABELS).map(({ id }) => id) });
}

function howMany(packs: Pack[]): string {
  return packs.length > MOST_LABELS ? `first ${figure(MOST_LABELS)}` : figure(packs.length);
}

function PackRow({ pack }: { pack: Pack }): ReactNode {
  const product = useRecord('products', pack.productId);
  const bin = useRecord('bins', pack.binId);
  return (
    <Card
      code={pack.barcode}
      detail={product && `${product.sku} · ${product.name}`}
      location={bin?.code}
      figure={{ value: pack.qty, caption: product?.unit }}
      tone={pack.labelSentAt ? 'neutral' : 'warning'}
      onPress={() => openPacks([pack])}
    />
  );
}

export default function LabelsScreen(): ReactNode {
  const [shown, setShown] = useState<ListName>('waiting');
  const { verb, empty } = LISTS[shown];
  const batches = useRecords((records) => LISTS[shown].batches(records), [shown]);
  const rows = useMemo(() => batches.flatMap((batch): (Batch | Pack)[] => [batch, ...batch.packs]), [batches]);
  const packs = useMemo(() => batches.flatMap((batch) => batch.packs), [batches]);

  return (
    <ListScreen
      title="Labels"
      sync
      action={{ label: 'Label size', icon: Ruler, onPress: () => router.push('/labels/size') }}
      header={<Segmented label="List" hideLabel options={TABS} value={shown} onChange={setShown} />}
      rowsInSight={5}
      items={rows}
      keyOf={(row) => ('packs' in row ? row.key : row.id)}
      renderItem={(row) =>
        'packs' in row ? (
          <View style={styles.batch}>
            <Text variant="heading" role="heading" aria-level={2} style={styles.batchTitle}>
              {row.title}
            </Text>
            <Button
              compact
              kind="secondary"
              label={`${verb} ${howMany(row.packs)}`}
              name={`${verb} ${howMany(row.packs)}: ${row.title}`}
              onPress={() => openPacks(row.packs)}
            />
          </View>
        ) : (
          <PackRow pack={row} />
        )
      }
      empty={{ icon: Tags, ...empty, action: { label: 'Bin labels', onPress: () => router.push('/labels/bins') } }}
      footer={
        shown === 'waiting' &&
        packs.length > 0 && (
          <Button
            icon={Printer}
            label={packs.length > MOST_LABELS ? `Print ${howMany(packs)}` : `Print ${counted(packs.length, 'label')}`}
            onPress={() => openPacks(packs)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  batch: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingLeft: space.sm },
  batchTitle: { flex: 1 },
});
