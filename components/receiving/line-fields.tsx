import { type ReactNode, useState } from 'react';
import type { UseFieldArrayReturn } from 'react-hook-form';

import { Columns } from '@/components/columns';
import { FormNumber, FormScan, FormText } from '@/components/form-fields';
import { type LineForm, MOST_ROWS, nextRow } from '@/lib/warehouse/line-form';
import type { OrderLine } from '@/lib/warehouse/queries/purchase-orders';
import { outstanding } from '@/lib/warehouse/rules/receiving';

import { type Extra, Extras } from './extras';
import { RowFields } from './row-fields';
import type { LineFormHandle } from './use-line-form';

type Part = 'lot' | 'damage' | 'note';

type Props = OrderLine & {
  form: LineFormHandle;
  rows: UseFieldArrayReturn<LineForm, 'rows'>;
  /** Shown beneath the quantities. */
  obstacle: ReactNode;
};

export function LineFields({ line, product, form, rows, obstacle }: Props): ReactNode {
  const { control } = form;
  const typed = form.watch();
  const [shown, setShown] = useState<Part[]>([]);
  const [asked, setAsked] = useState<Part>();

  // A part that holds something is shown, and stays when it is emptied.
  const filled: Record<Part, boolean> = {
    lot: typed.rows.some(({ lot, expiry }) => lot !== '' || expiry !== null),
    damage: typed.damaged !== '',
    note: typed.deliveryNote !== '',
  };
  const due = (['lot', 'damage', 'note'] as const).filter(
    (part) => (filled[part] || part === asked) && !shown.includes(part),
  );
  if (due.length > 0) setShown([...shown, ...due]);

  const offer = (part: Part, label: string): Extra[] =>
    shown.includes(part) ? [] : [{ label, onPress: () => setAsked(part) }];
  const addRow = (): void =>
    rows.append(nextRow(form.getValues(), outstanding(line)), { focusName: `rows.${rows.fields.length}.qty` });
  const extras = [
    ...(rows.fields.length < MOST_ROWS ? [{ label: 'Another row', onPress: addRow }] : []),
    ...offer('lot', 'Lot and expiry'),
    ...offer('damage', 'Damaged units'),
    ...offer('note', 'Delivery note'),
  ];

  return (
    <>
      {rows.fields.map(({ id }, index) => (
        <RowFields
          key={id}
          control={control}
          index={index}
          unit={product.unit}
          withLot={shown.includes('lot')}
          onRemove={rows.fields.length > 1 ? () => rows.remove(index) : undefined}
        />
      ))}
      {obstacle}
      {shown.includes('damage') && (
        <Columns minWidth={150}>
          <FormNumber
            control={control}
            name="damaged"
            label="Damaged units"
            suffix={product.unit}
            autoFocus={asked === 'damage'}
          />
          <FormText control={control} name="damageReason" label="Reason" placeholder="Crushed, wet…" />
        </Columns>
      )}
      {shown.includes('note') && (
        <FormScan control={control} name="deliveryNote" label="Delivery note number" autoFocus={asked === 'note'} />
      )}
      <Extras extras={extras} />
    </>
  );
}
