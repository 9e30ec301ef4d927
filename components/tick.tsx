import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Platform, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radii } from '@/lib/theme';

import { Box } from './plain';

/** The browser presses only buttons with the space bar, though people expect it of ticks and switches too. */
export function pressedBy(onPress: () => void): Pick<PressableProps, 'onPress'> {
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  }
  return { onPress, ...(Platform.OS === 'web' && { onKeyDown }) };
}

/** The box alone. Whatever holds it is the target, and says whether it is ticked. */
export function Tick({ ticked, style }: { ticked: boolean; style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <Box style={[styles.box, ticked && styles.ticked, style]}>
      {ticked && <Check size={18} strokeWidth={3} color={colors.white} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.white,
  },
  ticked: { borderColor: colors.navy, backgroundColor: colors.navy },
});
