import type { ReactNode } from 'react';

import { Segmented, SwitchRow } from '@/components/choices';
import type { DateOrder, ImportOptions } from '@/lib/warehouse/import/report';

import type { Importing } from './use-import';

const DATE_ORDERS: { value: DateOrder | undefined; label: string }[] = [
  { value: 'day-first', label: 'Day first' },
  { value: 'month-first', label: 'Month first' },
];

/** The questions that this file raises, and only those. An answer checks it again. */
export function ImportChoices({ importing, options }: { importing: Importing; options: ImportOptions }): ReactNode {
  const { faults, report, resend } = importing;
  const asks = (option: keyof ImportOptions): boolean =>
    options[option] !== undefined || faults.some((fault) => fault.option === option);
  const leavesStockOut = report?.kind === 'stock' && report.unchanged > 0;
  return (
    <>
      {asks('dates') && (
        <Segmented
          label="Dates in this file"
          hint="03/04/2027 is 3 April with the day first, and 4 March with the month first."
          options={DATE_ORDERS}
          value={options.dates}
          onChange={(dates) => resend({ dates, dryRun: true })}
        />
      )}
      {(asks('again') || leavesStockOut) && (
        <SwitchRow
          label="Add every row again"
          hint="Only for further goods. They are added on top of the stock that is booked."
          value={options.again === true}
          onChange={(again) => resend({ again, dryRun: true })}
        />
      )}
    </>
  );
}
