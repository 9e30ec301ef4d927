import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, sizes, space, type } from '@/lib/theme';

import type { FieldScans } from './scanner/listeners';
import { useFieldScans } from './scanner/use-field-scans';

export type InputProps = TextInputProps & { value: string; scans?: FieldScans; ref?: Ref<TextInput> };

/** The bare text input inside every field. It tells a handheld scanner's keys from a person's. */
export function Input({ scans = 'pass-on', style, ...props }: InputProps): ReactNode {
  return (
    <TextInput
      autoCorrect={false}
      autoComplete="off"
      placeholderTextColor={colors.placeholder}
      {...props}
      {...useFieldScans(scans, props)}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: space.lg,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
