import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { space, type } from '@/lib/theme';

import { FieldBox, FieldFrame, type FieldProps } from './field-frame';
import { Input, type InputProps } from './input';
import { Text } from './text';

export type TextFieldProps = FieldProps &
  InputProps & {
    /** A unit, shown after the value. */
    suffix?: string;
    /** A button at the right, inside the field. */
    trailing?: ReactNode;
  };

export function TextField({ label, hint, error, suffix, trailing, style, ...input }: TextFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <FieldBox focused={focused} invalid={Boolean(error)} disabled={input.editable === false}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[input.multiline && styles.multiline, style, input.value === '' && styles.empty]}
        />
        {suffix ? (
          <Text variant="small" numberOfLines={1} style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}

/** Holds what was typed, as text, so that the rules can say what is wrong with "2.5" or "abc". */
export function NumberField(props: TextFieldProps): ReactNode {
  return (
    <TextField inputMode="numeric" scans="never" selectTextOnFocus {...props} style={[styles.number, props.style]} />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
  number: { ...type.quantity, fontSize: 22 },
  empty: { fontSize: type.input.fontSize, fontWeight: '400' },
  suffix: { maxWidth: '40%', marginRight: space.md },
});
