import Printer from 'lucide-react-native/icons/printer';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListScreen } from '@/components/list-screen';
import { PickerField, type PickerOption } from '@/components/picker';
import { openLabels } from '@/components/printing/open-labels';
import { useRecords } from '@/lib/live/records';
import type { Bin } from '@/lib/warehouse/records';
import { matching } from '@/lib/warehouse/search';
import { counted } from '@/lib/warehouse/wording';

/** A-2 before A-10, as along the aisle. */
const { compare } = new Intl.Collator('en', { numeric: true });

function zoneOptions(bins: Bin[]): PickerOption[] {
  const counts = new Map<string, number>();
  for (const { zone } of bins) counts.set(zone, (counts.get(zone) ?? 0) + 1);
  return [...counts]
    .sort(([a], [b]) => compare(a, b))
    .map(([zone, count]) => ({ value: zone, label: zone || 'No zone', detail: counted(count, 'bin') }));
}

export default function BinLabelsScreen(): ReactNode {
  const [zone, setZone] = useState<string | null>(null);
  const [search, setSearch] = useState('');
  const sought = useDeferredValue(search);
  const bins = useRecords(
    (records) =>
      records
        .all('bins')
        .filter((bin) => bin.active)
        .sort((a, b) => compare(a.code, b.code)),
    [],
  );
  const zones = useMemo(() => zoneOptions(bins), [bins]);
  const shown = useMemo(
    () => matching('bins', bins, sought).filter((bin) => zone === null || bin.zone === zone),
    [bins, sought, zone],
  );

  return (
    <ListScreen
      title="Bin labels"
      back="/labels"
      search={{ label: 'Search bins', value: search, onChange: setSearch }}
      header={
        <PickerField label="Zone" optional placeholder="All zones" options={zones} value={zone} onChange={setZone} />
      }
      items={shown}
      keyOf={(bin) => bin.id}
      renderItem={(bin) => (
        <Card
          code={bin.code}
          detail={bin.zone && `Zone ${bin.zone}`}
          onPress={() => openLabels({ binIds: [bin.id] })}
        />
      )}
      empty={{ title: 'No bins in this zone', message: 'Choose another zone, or ask an administrator to add bins.' }}
      footer={
        shown.length > 0 && (
          <Button
            icon={Printer}
            label={`Label ${counted(shown.length, 'bin')}`}
            onPress={() => openLabels({ binIds: shown.map(({ id }) => id) })}
          />
        )
      }
    />
  );
}
