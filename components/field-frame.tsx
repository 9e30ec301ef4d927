import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, pressedLook, radii, sizes, space } from '@/lib/theme';

import { Box } from './plain';
import { Text } from './text';

export type FieldProps = { label: string; hint?: string; error?: string | null };

/** A navy label above a control, and its error or hint beneath. */
export function FieldFrame({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Box style={styles.frame}>
      <Text variant="label" style={styles.inset}>
        {label}
      </Text>
      {children}
      {error ? (
        <View accessible role="alert" aria-live="assertive" style={[styles.inset, styles.error]}>
          <CircleAlert size={18} color={colors.danger} />
          <Text variant="small" tone="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : hint ? (
        <Text variant="small" style={styles.inset}>
          {hint}
        </Text>
      ) : null}
    </Box>
  );
}

type BoxProps = { focused?: boolean; invalid?: boolean; disabled?: boolean; children: ReactNode };

export function FieldBox({ focused, invalid, disabled, children }: BoxProps): ReactNode {
  const edge = invalid ? colors.danger : focused ? colors.navy : colors.pink;
  return (
    <Box
      style={[
        styles.box,
        { borderColor: edge },
        focused && { boxShadow: `0px 0px 0px 1px ${edge}` },
        disabled && styles.disabled,
      ]}
    >
      {children}
    </Box>
  );
}

type OpenerProps = {
  label: string;
  shown: string | undefined;
  placeholder: string;
  icon?: LucideIcon;
  disabled?: boolean;
  onPress: () => void;
};

/** The inside of a field whose value is chosen elsewhere. */
export function FieldOpener({ label, shown, placeholder, icon: Icon, disabled, onPress }: OpenerProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shown ?? placeholder}`}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.opener, pressed && pressedLook]}
    >
      <Text variant="input" numberOfLines={2} style={[styles.shown, shown === undefined && styles.placeholder]}>
        {shown ?? placeholder}
      </Text>
      {Icon && <Icon size={20} color={colors.navy} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  inset: { marginHorizontal: 10 },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1, fontWeight: '700' },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
    borderRadius: radii.field,
    borderWidth: 1.5,
    backgroundColor: colors.white,
  },
  disabled: { backgroundColor: colors.homePage },
  opener: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderRadius: radii.field,
  },
  shown: { flex: 1 },
  placeholder: { color: colors.placeholder, fontWeight: '400' },
});
