import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, pressedLook, radii, sizes, space } from '@/lib/theme';

import { FieldFrame, type FieldProps } from './field-frame';
import { Text } from './text';
import { pressedBy, Tick } from './tick';

export type ChoiceProps<Value> = FieldProps & {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
};

function Choices<Value>(props: ChoiceProps<Value> & { wrap: boolean }): ReactNode {
  const { label, options, value, onChange, hideLabel, wrap } = props;
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, wrap && styles.wrap]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            {...pressedBy(() => onChange(option.value))}
            style={({ pressed }) => [
              styles.option,
              wrap ? styles.chip : styles.segment,
              chosen && styles.chosen,
              pressed && pressedLook,
            ]}
          >
            <Text variant="strong" center style={[styles.optionText, chosen && styles.chosenText]}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
  return hideLabel ? group : <FieldFrame {...props}>{group}</FieldFrame>;
}

/** One of two to four, across the full width. */
export function Segmented<Value>(props: ChoiceProps<Value>): ReactNode {
  return <Choices {...props} wrap={false} />;
}

/** One of many, wrapping onto further lines. */
export function Chips<Value>(props: ChoiceProps<Value>): ReactNode {
  return <Choices {...props} wrap />;
}

export type ToggleProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the target, which a glove can hit. */
function ToggleRow(props: ToggleProps & { role: 'switch' | 'checkbox'; children: ReactNode }): ReactNode {
  const { label, hint, value, onChange, disabled, role, children } = props;
  return (
    <Pressable
      role={role}
      aria-checked={value}
      disabled={disabled}
      {...pressedBy(() => onChange(!value))}
      style={({ pressed }) => [styles.row, role === 'switch' && styles.reversed, (pressed || disabled) && pressedLook]}
    >
      {children}
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </View>
    </Pressable>
  );
}

export function SwitchRow(props: ToggleProps): ReactNode {
  return (
    <ToggleRow {...props} role="switch">
      <View style={[styles.track, props.value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </ToggleRow>
  );
}

export function CheckboxRow(props: ToggleProps): ReactNode {
  return (
    <ToggleRow {...props} role="checkbox">
      <Tick ticked={props.value} />
    </ToggleRow>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 6 },
  wrap: { flexWrap: 'wrap', gap: space.sm },
  option: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    justifyContent: 'center',
    borderRadius: radii.chip,
    borderWidth: 1.5,
    borderColor: colors.pink,
    backgroundColor: colors.white,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
  chip: { maxWidth: '100%', paddingHorizontal: 14 },
  chosen: { backgroundColor: colors.navy, borderColor: colors.navy },
  optionText: { fontSize: 14, lineHeight: 18, color: colors.navy },
  chosenText: { color: colors.white },
  row: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  reversed: { flexDirection: 'row-reverse' },
  words: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.navy },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.white },
});
