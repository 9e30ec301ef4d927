import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { Columns } from '@/components/columns';
import { FormNumber } from '@/components/form-fields';
import { customSize } from '@/lib/printing/labels/settings';

/** Some keypads have a decimal comma only. */
const millimetres = z.string().transform((typed) => (typed.trim() ? Number(typed.replace(',', '.')) : NaN));

export const typedSize = z.object({
  width: millimetres.pipe(customSize.shape.width),
  height: millimetres.pipe(customSize.shape.height),
});

type Props = { control: Control<z.input<typeof typedSize>, unknown, z.output<typeof typedSize>> };

export function CustomSizeFields({ control }: Props): ReactNode {
  return (
    <Columns>
      <FormNumber control={control} name="width" label="Width" suffix="mm" inputMode="decimal" maxLength={6} />
      <FormNumber control={control} name="height" label="Height" suffix="mm" inputMode="decimal" maxLength={6} />
    </Columns>
  );
}
