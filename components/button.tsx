import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, pressedLook, radii, shadows, sizes, space } from '@/lib/theme';

import { Text } from './text';
import { useSinglePress } from './use-single-press';

const KINDS = {
  main: { fill: colors.navy, edge: colors.navy, ink: colors.white },
  secondary: { fill: colors.white, edge: colors.navy, ink: colors.navy },
  danger: { fill: colors.white, edge: colors.danger, ink: colors.danger },
};
const DISABLED = { fill: colors.disabled, edge: colors.disabled, ink: colors.muted };

export type ButtonProps = {
  label: string;
  /** While a returned promise is pending, the button is busy and ignores taps. */
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** The spoken name, where the label alone is ambiguous. */
  name?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: ButtonProps): ReactNode {
  'use memo';
  const { label, kind = 'main', icon: Icon, compact, disabled } = props;
  const { press, running } = useSinglePress(props.onPress);
  const busy = running || props.busy === true;
  const { fill, edge, ink } = disabled ? DISABLED : KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-label={props.name ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      style={({ pressed }) => [
        styles.pill,
        compact && styles.compact,
        { backgroundColor: fill, borderColor: edge },
        kind === 'main' && !disabled && (compact ? shadows.light : shadows.strong),
        pressed && pressedLook,
        props.style,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : Icon && <Icon size={compact ? 18 : 20} color={ink} />}
      <Text variant="button" center style={[styles.label, compact && styles.compactLabel, { color: ink }]}>
        {label}
      </Text>
    </Pressable>
  );
}

type IconButtonProps = {
  label: string;
  icon: LucideIcon;
  onPress: () => unknown;
  color?: string;
  fill?: string;
  disabled?: boolean;
};

export function IconButton({ label, icon: Icon, onPress, color, fill, disabled }: IconButtonProps): ReactNode {
  'use memo';
  const { press, running } = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled || running}
      onPress={press}
      style={({ pressed }) => [styles.round, { backgroundColor: fill }, pressed && pressedLook]}
    >
      <Icon size={24} color={disabled ? colors.outline : (color ?? colors.navy)} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 13, letterSpacing: 0.8 },
  round: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
