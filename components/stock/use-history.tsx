import History from 'lucide-react-native/icons/history';
import { useMemo, type ComponentProps, type ReactNode } from 'react';

import type { ListScreen } from '@/components/list-screen';
import { OlderRowsMissing } from '@/components/older-rows-missing';
import { useOlderMovements } from '@/lib/live/older-records';
import { currentRecords, useRecords } from '@/lib/live/records';
import { notHeld } from '@/lib/warehouse/lookups';
import type { MovementFilter } from '@/lib/warehouse/protocol';
import type { Movement } from '@/lib/warehouse/records';
import { heldMovements, olderThan } from '@/lib/warehouse/reports/movement-log';

import { MovementCard } from './movement-card';

type HistoryList = Pick<
  ComponentProps<typeof ListScreen<Movement>>,
  'items' | 'keyOf' | 'renderItem' | 'empty' | 'loading' | 'more'
> & {
  /** Set while the list lacks older rows. It belongs above them, where it is seen. */
  warning: ReactNode;
};

/** A list of the Movements that fit: the device's own, live, and below them the server's older ones. Memoise `filter`. */
export function useHistory(filter: MovementFilter, wanted = true): HistoryList {
  const held = useRecords((records) => (wanted ? heldMovements(records, filter) : []), [filter, wanted]);
  const older = useOlderMovements(olderThan(held, filter), wanted);
  const items = useMemo(
    () => held.concat(notHeld(currentRecords(), 'movements', older.movements)),
    [held, older.movements],
  );
  return {
    items,
    keyOf: (movement) => movement.id,
    renderItem: (movement) => <MovementCard movement={movement} barcodes={older.barcodes} packId={filter.packId} />,
    empty: { icon: History, title: 'No movements', message: 'Receipts, put-aways, picks and dispatches appear here.' },
    loading: older.loading,
    more: older.more ?? undefined,
    warning: older.offline && <OlderRowsMissing rows="movements" />,
  };
}
