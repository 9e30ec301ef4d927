import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Box } from '@/components/plain';
import { lotBadges } from '@/components/stock/pack-card';
import { Text } from '@/components/text';
import { useRecord, useRecords } from '@/lib/live/records';
import { colors, radii, space } from '@/lib/theme';
import { type LineToPick, type PickSource, stockToPick } from '@/lib/warehouse/queries/pick-task';
import { remaining } from '@/lib/warehouse/rules/picking';
import { counted, figure } from '@/lib/warehouse/wording';

const BINS_AT_FIRST = 3;
const BINS_A_STEP = 20;
const TOTE_PACKS_NAMED = 4;

type Props = LineToPick & { picking: boolean };

export const PickLine = memo(function PickLine({ line, binId, picking }: Props): ReactNode {
  const product = useRecord('products', line.productId);
  const inTote = useRecords(
    (records) => records.find('packsBySoLine', line.id).filter(({ status }) => status === 'picked'),
    [line.id],
  );
  const left = remaining(line);
  const named = inTote.slice(0, TOTE_PACKS_NAMED).map(({ barcode, qty }) => `${barcode} (${figure(qty)})`);
  if (inTote.length > named.length) named.push(`and ${figure(inTote.length - named.length)} more`);
  return (
    <Card
      testID="pick-line"
      code={product?.sku}
      title={product?.name}
      detail={`${figure(line.qtyPicked)} of ${figure(line.qtyOrdered)} ${product?.unit ?? ''} picked`}
      {...(left === 0
        ? { icon: CircleCheck, badge: { label: 'Complete', tone: 'success' } }
        : { figure: { value: left, caption: picking ? 'to pick' : 'short' }, tone: picking ? 'info' : 'warning' })}
    >
      {left > 0 && picking && <Sources productId={line.productId} left={left} binId={binId} />}
      {named.length > 0 && <Text variant="small">In the tote: {named.join(', ')}</Text>}
    </Card>
  );
});

function Sources({ productId, left, binId }: { productId: string; left: number; binId: string | null }): ReactNode {
  const { sources, stored, inReceiving } = useRecords((records) => stockToPick(records, productId), [productId]);
  const [most, setMost] = useState(BINS_AT_FIRST);
  const shown = sources.filter(({ bin }, index) => index < most || bin.id === binId);
  const inBins = stored > 0 ? `Only ${figure(stored)} in the bins.` : 'None in the bins.';
  return (
    <>
      {shown.map((source) => (
        <Source key={source.bin.id} {...source} here={source.bin.id === binId} />
      ))}
      {shown.length < sources.length && (
        <Button
          compact
          kind="secondary"
          label={counted(sources.length - shown.length, 'more bin')}
          onPress={() => setMost(most + BINS_A_STEP)}
        />
      )}
      {stored < left && inReceiving > 0 && (
        <Notice tone="warning" message={`${inBins} ${figure(inReceiving)} still in RECEIVING: put it away first.`}>
          <Button compact kind="secondary" label="Put-away" onPress={() => router.navigate('/put-away')} />
        </Notice>
      )}
      {stored < left && inReceiving === 0 && (
        <Notice tone="warning" message={`${inBins} An administrator can release the order short.`} />
      )}
    </>
  );
}

const Source = memo(function Source({ bin, qty, packs, oldest, here }: PickSource & { here: boolean }): ReactNode {
  const badges = lotBadges(oldest);
  return (
    <Box testID="pick-source" style={[styles.source, here && styles.here]}>
      <Box style={styles.row}>
        <MapPin size={18} color={colors.navy} />
        <Text variant="quantity" style={styles.grow}>
          {bin.code}
        </Text>
        <Text variant="small">{here ? 'You are here' : `${figure(qty)} in ${counted(packs, 'pack')}`}</Text>
      </Box>
      <Box style={styles.row}>
        <Text variant="code" style={styles.grow}>
          {oldest.barcode}
        </Text>
        <Text variant="small">holds {figure(oldest.qty)}</Text>
      </Box>
      {badges.length > 0 && (
        <Box style={styles.row}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Box>
      )}
    </Box>
  );
});

const styles = StyleSheet.create({
  source: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.chip,
    borderWidth: 2,
    borderColor: colors.navyTint,
  },
  here: { borderColor: colors.navy, backgroundColor: colors.navyTint },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  grow: { flexGrow: 1, flexShrink: 1 },
});
