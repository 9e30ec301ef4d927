import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/lib/theme';

import { Box } from './plain';

/** Its children side by side in equal widths, or stacked where each would be narrower than `minWidth`. */
export function Columns({ children, minWidth = 120 }: { children: ReactNode; minWidth?: number }): ReactNode {
  return (
    <Box style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <Box key={isValidElement(child) ? child.key : index} style={[styles.cell, { flexBasis: minWidth }]}>
          {child}
        </Box>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
