import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Box } from '@/components/plain';
import { PackCard } from '@/components/stock/pack-card';
import { Text } from '@/components/text';
import { useRecords } from '@/lib/live/records';
import { colors, radii, space } from '@/lib/theme';
import { orderPickedFor } from '@/lib/warehouse/queries/floor-words';
import { suggestBin, type Suggestion } from '@/lib/warehouse/queries/put-away';
import type { Pack, SalesOrder } from '@/lib/warehouse/records';
import { restOrderOf } from '@/lib/warehouse/rules/sales-orders';

const WHY: Record<Suggestion['why'], string> = {
  holds: 'It holds this product.',
  held: 'It held this product last.',
  empty: 'It is empty.',
};

function putBackWarning({ number, status }: SalesOrder, rest: SalesOrder | undefined): string {
  if (status === 'cancelled') return `${number} was cancelled. Scan a bin to put this pack back.`;
  const takesOff = `Picked for ${number}. Scanning a bin takes it off that order`;
  return rest
    ? `${takesOff}, which stays released short. To send these goods, an administrator adds them to ${rest.number}.`
    : `${takesOff} and reopens its line.`;
}

/** The scanned pack, and where it could go. */
export function PackInHand({ pack, onCancel }: { pack: Pack; onCancel: () => void }): ReactNode {
  const suggestion = useRecords((records) => suggestBin(records, pack), [pack]);
  const order = useRecords((records) => orderPickedFor(records, pack), [pack]);
  const rest = useRecords((records) => order && restOrderOf(records, order), [order]);
  return (
    <>
      {order && <Notice tone="warning" message={putBackWarning(order, rest)} />}
      <PackCard testID="in-hand" pack={pack} tone="info" onPress={undefined}>
        <Box style={styles.suggestion}>
          <Box style={styles.words}>
            <Text variant="label">Suggested bin</Text>
            {suggestion && <Text variant="codeLarge">{suggestion.bin.code}</Text>}
            <Text variant="small">{suggestion ? WHY[suggestion.why] : 'None is empty. Scan any bin with room.'}</Text>
          </Box>
          <Button compact kind="secondary" label="Cancel" onPress={onCancel} />
        </Box>
      </PackCard>
    </>
  );
}

export const WaitingPack = memo(function WaitingPack({ pack }: { pack: Pack }): ReactNode {
  const order = useRecords((records) => orderPickedFor(records, pack), [pack]);
  if (!order) return <PackCard pack={pack} location={undefined} />;
  return <PackCard pack={pack} badge={{ label: `${order.number} cancelled: put back`, tone: 'warning' }} />;
});

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.chip,
    backgroundColor: colors.navyTint,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
