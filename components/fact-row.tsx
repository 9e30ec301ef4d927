import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, pressedLook, radii, sizes, space } from '@/lib/theme';
import { figure } from '@/lib/warehouse/wording';

import { Box } from './plain';
import { Text } from './text';

type Props = {
  label: string;
  /** Words, a number, or a part such as a Badge. Nothing shows as a dash. */
  value: ReactNode;
  code?: boolean;
  onPress?: () => void;
};

export function FactRow({ label, value, code, onPress }: Props): ReactNode {
  const shown = value === null || value === undefined || value === '' ? '–' : value;
  const face = (
    <>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Box style={styles.value}>
        {typeof shown === 'string' || typeof shown === 'number' ? (
          <Text variant={code || typeof shown === 'number' ? 'code' : 'strong'} style={styles.words}>
            {typeof shown === 'number' ? figure(shown) : shown}
          </Text>
        ) : (
          <Box>{shown}</Box>
        )}
      </Box>
    </>
  );
  if (!onPress) return <Box style={styles.row}>{face}</Box>;
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.row, pressed && pressedLook]}>
      {face}
      <ChevronRight size={20} color={colors.navy} />
    </Pressable>
  );
}

/** Keeps a run of fact rows close together. */
export function Facts({ children }: { children: ReactNode }): ReactNode {
  return <Box style={styles.facts}>{children}</Box>;
}

const styles = StyleSheet.create({
  facts: { gap: space.sm },
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.white,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  label: { maxWidth: '45%' },
  value: { flex: 1, alignItems: 'flex-end' },
  words: { textAlign: 'right', maxWidth: '100%' },
});
