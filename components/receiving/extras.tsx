import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { colors, pressedLook, radii, sizes, space } from '@/lib/theme';

export type Extra = { label: string; onPress: () => void };

/** Chips that add the optional fields, which most deliveries do without. */
export function Extras({ extras }: { extras: Extra[] }): ReactNode {
  return (
    <View style={styles.chips}>
      {extras.map(({ label, onPress }) => (
        <Pressable
          key={label}
          role="button"
          onPress={onPress}
          style={({ pressed }) => [styles.chip, pressed && pressedLook]}
        >
          <Plus size={18} color={colors.navy} />
          <Text variant="badge" tone="info" style={styles.label}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexGrow: 1,
    flexBasis: 140,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radii.chip,
    backgroundColor: colors.navyTint,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
