import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/lib/theme';

/** Its children side by side in equal widths, or stacked where each would be narrower than `minWidth`. */
export function Columns({ children, minWidth = 120 }: { children: ReactNode; minWidth?: number }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={[styles.cell, { flexBasis: minWidth }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
