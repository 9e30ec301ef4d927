import { useMemo, useState, type ComponentProps, type ReactNode } from 'react';

import { Columns } from '@/components/columns';
import { ListScreen } from '@/components/list-screen';
import { PickerField } from '@/components/picker';
import { DayRangeFields } from '@/components/reports/day-range-fields';
import { ExportButton } from '@/components/reports/export-button';
import { BinPicker, ProductPicker } from '@/components/stock/record-pickers';
import { useHistory } from '@/components/stock/use-history';
import { readAllPages } from '@/lib/live/older-records';
import { currentRecords, useHistoryComplete } from '@/lib/live/records';
import { spanOf, type DayRange } from '@/lib/warehouse/days';
import { MOVEMENT_TYPES } from '@/lib/warehouse/entries';
import type { MovementFilter, MovementPage } from '@/lib/warehouse/protocol';
import { heldMovements, logRow, MOVEMENT_COLUMNS, olderThan, type LogRow } from '@/lib/warehouse/reports/movement-log';
import { MOVEMENT_KINDS } from '@/lib/warehouse/statuses';

const TYPES = MOVEMENT_TYPES.map((type) => ({ value: type, label: MOVEMENT_KINDS[type].label }));

export default function MovementLogScreen(): ReactNode {
  const [days, setDays] = useState<DayRange>({ firstDay: null, lastDay: null });
  const [chosen, setChosen] = useState<MovementFilter>({});
  const filter = useMemo(() => ({ ...chosen, ...spanOf(days) }), [chosen, days]);
  const { warning, ...history } = useHistory(filter);
  const complete = useHistoryComplete();

  const read: ComponentProps<typeof ExportButton<LogRow>>['read'] = async (write) => {
    const held = heldMovements(currentRecords(), filter);
    await write(held, (movement) => logRow(currentRecords(), movement));
    if (complete) return;
    const written = new Set(held.map(({ id }) => id));
    await readAllPages<MovementPage>('/movements', olderThan(held, filter), ({ movements, barcodes }) => {
      const older = movements.filter(({ id }) => !written.has(id));
      return write(older, (movement) => logRow(currentRecords(), movement, barcodes));
    });
  };

  const choose = (name: keyof MovementFilter) => (value: string | null) =>
    setChosen({ ...chosen, [name]: value ?? undefined });
  return (
    <ListScreen
      title="Movement log"
      back="/reports"
      rowsInSight={2}
      {...history}
      header={
        <>
          <DayRangeFields value={days} onChange={setDays} />
          <ProductPicker
            label="Product"
            placeholder="All products"
            optional
            value={chosen.productId}
            onChange={choose('productId')}
          />
          <Columns>
            <BinPicker label="Bin" placeholder="All" optional value={chosen.binId} onChange={choose('binId')} />
            <PickerField
              label="Type"
              placeholder="All"
              optional
              options={TYPES}
              value={chosen.type}
              onChange={choose('type')}
            />
          </Columns>
          {warning}
        </>
      }
      footer={history.items.length > 0 && <ExportButton name="Movement log" columns={MOVEMENT_COLUMNS} read={read} />}
    />
  );
}
