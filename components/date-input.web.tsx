import { type CSSProperties, type ReactNode, useState } from 'react';

import { colors, sizes, space } from '@/lib/theme';

import type { DateInputProps } from './date-input-props';
import { FieldBox, FieldFrame } from './field-frame';

export function DateInput({ value, onChange, optional, ...field }: DateInputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const [halfTyped, setHalfTyped] = useState(false);
  // The browser reports a half-typed date as no date, which would otherwise be dropped without a word.
  const error = field.error ?? (halfTyped && value === null ? 'Finish this date, or it is left out.' : null);
  return (
    <FieldFrame {...field} error={error}>
      <FieldBox focused={focused} invalid={Boolean(error)}>
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={Boolean(error)}
          required={!optional}
          max="9999-12-31"
          value={value ?? ''}
          onChange={(event) => onChange(event.target.value || null)}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            setHalfTyped(event.target.validity.badInput);
          }}
          style={{ ...input, color: value ? colors.text : colors.placeholder, fontWeight: value ? 700 : 400 }}
        />
      </FieldBox>
    </FieldFrame>
  );
}

const input: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: sizes.target,
  padding: `0 ${space.sm}px 0 ${space.md}px`,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: 'system-ui, sans-serif',
  fontSize: 16,
};
