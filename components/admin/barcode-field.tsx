import type { ComponentProps, ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FormScan } from '@/components/form-fields';
import { HandheldScans } from '@/components/scanner/handheld-scans';

/** A form's main barcode. A handheld scan fills it without a tap on it first. */
export function BarcodeField<V extends FieldValues, O>(props: ComponentProps<typeof FormScan<V, O>>): ReactNode {
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <>
      <FormScan {...props} />
      <HandheldScans onScan={(code) => field.onChange(code)} />
    </>
  );
}
