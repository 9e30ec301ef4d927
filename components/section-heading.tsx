import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/lib/theme';

import { Box } from './plain';
import { Text } from './text';

export function SectionHeading({ title, note }: { title: string; note?: string }): ReactNode {
  'use memo';
  return (
    <Box style={styles.row}>
      <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {note ? <Text variant="small">{note}</Text> : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
    marginTop: space.sm,
    paddingHorizontal: space.sm,
  },
  title: { flexShrink: 1 },
});
