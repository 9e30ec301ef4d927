import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  type CountedLine,
  damagedUnits,
  type LineForm,
  lineFormSchema,
  startingForm,
  withCarton,
} from '@/lib/warehouse/line-form';
import type { OrderLine } from '@/lib/warehouse/queries/purchase-orders';
import { outstanding } from '@/lib/warehouse/rules/receiving';

import { useCartonHandover } from './open-line';
import type { DeliveryInHand } from './use-delivery';

export type LineFormHandle = UseFormReturn<LineForm, unknown, CountedLine>;

/** A line's form, filled in from the delivery in hand and from the carton whose scan opened it. */
export function useLineForm(item: OrderLine, delivery: DeliveryInHand): LineFormHandle {
  const [start] = useState(() => {
    const chosen = delivery.chosen.get(item.line.id);
    const values = startingForm(item, chosen, delivery.draft?.deliveryNote ?? '');
    const { carton } = useCartonHandover.getState();
    const waiting = outstanding(item.line);
    return { values: carton ? withCarton(values, carton, waiting) : values, suggested: chosen ? 0 : waiting };
  });
  const form = useForm({ defaultValues: start.values, resolver: zodResolver(lineFormSchema) });
  const { watch, setValue } = form;

  useEffect(() => useCartonHandover.setState({ carton: undefined }), []);

  // Until a quantity is typed it leaves out the damaged units, which would otherwise be booked as stock.
  useEffect(() => {
    let follows = start.suggested > 0;
    const { unsubscribe } = watch(({ damaged = '', rows = [] }, { name, type }) => {
      if (rows.length > 1 || (name === 'rows.0.qty' && type === 'change')) follows = false;
      if (follows && name === 'damaged')
        setValue('rows.0.qty', String(Math.max(0, start.suggested - damagedUnits(damaged))));
    });
    return unsubscribe;
  }, [start, watch, setValue]);

  return form;
}
