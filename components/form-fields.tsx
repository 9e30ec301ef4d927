import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { type ChoiceProps, Segmented, SwitchRow, type ToggleProps } from './choices';
import { DateInput } from './date-input';
import type { DateInputProps } from './date-input-props';
import { ScanField } from './scan-field';
import { NumberField, TextField, type TextFieldProps } from './text-field';

/** A field's own props, with react-hook-form supplying its value and error. */
type Bound<Values extends FieldValues, Output, Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

function useTyped<V extends FieldValues, O>({ control, name, ...rest }: Bound<V, O, TextFieldProps>): TextFieldProps {
  const { field, fieldState } = useController({ control, name });
  return {
    ...rest,
    ref: field.ref,
    value: String(field.value ?? ''),
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

export function FormText<V extends FieldValues, O>(props: Bound<V, O, TextFieldProps>): ReactNode {
  return <TextField {...useTyped(props)} />;
}

export function FormNumber<V extends FieldValues, O>(props: Bound<V, O, TextFieldProps>): ReactNode {
  return <NumberField {...useTyped(props)} />;
}

export function FormScan<V extends FieldValues, O>(props: Bound<V, O, TextFieldProps>): ReactNode {
  return <ScanField {...useTyped(props)} />;
}

export function FormDate<V extends FieldValues, O>(props: Bound<V, O, DateInputProps>): ReactNode {
  const { control, name, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <DateInput {...rest} value={field.value || null} onChange={field.onChange} error={fieldState.error?.message} />
  );
}

export function FormSegmented<V extends FieldValues, O>(props: Bound<V, O, ChoiceProps<string>>): ReactNode {
  const { control, name, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  return <Segmented {...rest} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

export function FormSwitch<V extends FieldValues, O>(props: Bound<V, O, ToggleProps>): ReactNode {
  const { control, name, ...rest } = props;
  const { field } = useController({ control, name });
  return <SwitchRow {...rest} value={Boolean(field.value)} onChange={field.onChange} />;
}
