import type { ReactNode } from 'react';

import { Columns } from '@/components/columns';
import { DateInput } from '@/components/date-input';
import type { DayRange } from '@/lib/warehouse/days';

export function DayRangeFields({
  value,
  onChange,
}: {
  value: DayRange;
  onChange: (range: DayRange) => void;
}): ReactNode {
  const { firstDay, lastDay } = value;
  const backwards = firstDay !== null && lastDay !== null && lastDay < firstDay;
  return (
    <Columns minWidth={150}>
      <DateInput label="From" optional value={firstDay} onChange={(day) => onChange({ ...value, firstDay: day })} />
      <DateInput
        label="To"
        optional
        value={lastDay}
        error={backwards ? 'This is before the first day.' : undefined}
        onChange={(day) => onChange({ ...value, lastDay: day })}
      />
    </Columns>
  );
}
