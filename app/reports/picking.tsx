import { useQuery } from '@tanstack/react-query';
import { subDays } from 'date-fns/subDays';
import Gauge from 'lucide-react-native/icons/gauge';
import { useMemo, useState, type ReactNode } from 'react';

import { Card } from '@/components/card';
import { Columns } from '@/components/columns';
import { ListScreen } from '@/components/list-screen';
import { OlderRowsMissing } from '@/components/older-rows-missing';
import { Box } from '@/components/plain';
import { DayRangeFields } from '@/components/reports/day-range-fields';
import { ExportButton } from '@/components/reports/export-button';
import { Text } from '@/components/text';
import { readAllPages } from '@/lib/live/older-records';
import { useHistoryComplete, useRecords } from '@/lib/live/records';
import { useUser } from '@/lib/live/session';
import { localDay, spanOf, type DayRange, type Span } from '@/lib/warehouse/days';
import { notHeld } from '@/lib/warehouse/lookups';
import type { ArchivePage } from '@/lib/warehouse/protocol';
import type { PickSession } from '@/lib/warehouse/records';
import { PICKING_COLUMNS, pickingEfficiency, type PickerFigures } from '@/lib/warehouse/reports/picking-efficiency';
import { counted } from '@/lib/warehouse/wording';

async function serverSessions(span: Span): Promise<PickSession[]> {
  const pages: PickSession[][] = [];
  await readAllPages<ArchivePage<'pickSessions'>>('/archive/pickSessions', span, ({ rows }) => void pages.push(rows));
  return pages.flat();
}

function Figure({ label, value, unit = '' }: { label: string; value: number | null; unit?: string }): ReactNode {
  return (
    <Box>
      <Text variant="quantity">{value === null ? '–' : `${value.toLocaleString()}${unit}`}</Text>
      <Text variant="small">{label}</Text>
    </Box>
  );
}

function PickerCard({ picker }: { picker: PickerFigures }): ReactNode {
  const { name, linesCompleted, sessions, scansAccepted, scanErrors } = picker;
  const work = `${counted(linesCompleted, 'line')} in ${counted(sessions, 'session')}`;
  return (
    <Card
      testID="picker"
      title={name}
      detail={`${work} · ${counted(scanErrors, 'error')} in ${counted(scansAccepted + scanErrors, 'scan')}`}
    >
      <Columns>
        <Figure label="Lines per hour" value={PICKING_COLUMNS['Lines per hour'](picker)} />
        <Figure label="Error rate" value={PICKING_COLUMNS['Error rate %'](picker)} unit="%" />
      </Columns>
    </Card>
  );
}

function lastThirtyDays(): DayRange {
  return { firstDay: localDay(subDays(new Date(), 29)), lastDay: localDay(new Date()) };
}

export default function PickingEfficiencyScreen(): ReactNode {
  const user = useUser();
  const [days, setDays] = useState(lastThirtyDays);
  const span = useMemo(() => spanOf(days), [days]);
  const enabled = !useHistoryComplete();
  const older = useQuery({ queryKey: ['pick sessions', span], queryFn: () => serverSessions(span), enabled });
  const pickers = useRecords(
    (records) => {
      const dropped = notHeld(records, 'pickSessions', older.data ?? []);
      return pickingEfficiency(records, [...records.all('pickSessions'), ...dropped], span, user);
    },
    [older.data, span, user],
  );
  const incomplete = enabled && older.isError;
  const name = `Picking efficiency${incomplete ? ' incomplete' : ''}`;
  return (
    <ListScreen
      title="Picking"
      back="/reports"
      header={
        <>
          <DayRangeFields value={days} onChange={setDays} />
          {incomplete && <OlderRowsMissing rows="picks" />}
        </>
      }
      rowsInSight={4}
      items={older.isLoading ? [] : pickers}
      loading={older.isLoading}
      keyOf={(picker) => picker.userId}
      renderItem={(picker) => <PickerCard picker={picker} />}
      empty={{ icon: Gauge, title: 'No picks in these days', message: 'Choose other days.' }}
      footer={
        !older.isLoading &&
        pickers.length > 0 && (
          <ExportButton name={name} columns={PICKING_COLUMNS} read={(write) => write(pickers, (picker) => picker)} />
        )
      }
    />
  );
}
