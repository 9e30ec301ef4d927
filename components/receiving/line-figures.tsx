import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { colors, space } from '@/lib/theme';
import type { POLine } from '@/lib/warehouse/records';
import { outstanding } from '@/lib/warehouse/rules/receiving';
import { figure } from '@/lib/warehouse/wording';

/** Ordered, received and outstanding, side by side. */
export function LineFigures({ line }: { line: POLine }): ReactNode {
  const figures = { Ordered: line.qtyOrdered, Received: line.qtyReceived, Outstanding: outstanding(line) };
  return (
    <View style={styles.row}>
      {Object.entries(figures).map(([caption, value]) => (
        <View key={caption} style={styles.cell}>
          <Text variant="small">{caption}</Text>
          <Text variant="quantity" style={(caption !== 'Outstanding' || value === 0) && styles.quiet}>
            {figure(value)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  cell: { minWidth: '28%' },
  quiet: { color: colors.muted, fontWeight: '500' },
});
