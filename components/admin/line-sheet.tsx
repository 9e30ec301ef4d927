import type { ReactNode } from 'react';
import { z } from 'zod';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormNumber } from '@/components/form-fields';
import { Sheet } from '@/components/sheet';
import type { Product } from '@/lib/warehouse/records';
import { quantity, typed } from '@/lib/warehouse/fields';

type Props = {
  product: Product;
  /** Left out for a line that is being added. */
  qtyOrdered?: number;
  /** Units received or picked, and that in words. */
  done: { qty: number; words: string };
  onSave: (qtyOrdered: number) => void;
  onRemove: () => void;
  onClose: () => void;
};

export function LineSheet({ product, qtyOrdered, done, onSave, onRemove, onClose }: Props): ReactNode {
  const isNew = qtyOrdered === undefined;
  // An over-received line may stay as it is.
  const least = Math.max(1, Math.min(done.qty, qtyOrdered ?? 0));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ qty: typed(quantity('Quantity', least)) })),
    defaultValues: { qty: String(qtyOrdered ?? '') },
  });
  const save = handleSubmit(({ qty }) => onSave(qty));
  return (
    <Sheet
      title={isNew ? 'Add a line' : 'Change a line'}
      onClose={onClose}
      footer={<Button label={isNew ? 'Add line' : 'Change line'} onPress={save} />}
    >
      <Card code={product.sku} detail={product.name} />
      <FormNumber
        control={control}
        name="qty"
        label="Quantity"
        suffix={product.unit}
        hint={done.qty > 0 ? `${done.words}, so the line stays on the order.` : undefined}
        autoFocus
        onSubmitEditing={() => void save()}
      />
      {!isNew && done.qty === 0 && <Button compact kind="danger" label="Remove line" onPress={onRemove} />}
    </Sheet>
  );
}
