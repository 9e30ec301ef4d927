import { type ReactNode, useState } from 'react';

import { Segmented } from '@/components/choices';
import { OlderRowsMissing } from '@/components/older-rows-missing';
import { useOlder } from '@/lib/live/older-records';
import { useRecords } from '@/lib/live/records';
import { dayInWords } from '@/lib/warehouse/days';
import type { Holdings } from '@/lib/warehouse/indexes';
import { LIMITS } from '@/lib/warehouse/limits';
import { notHeld } from '@/lib/warehouse/lookups';
import { byOrderAge } from '@/lib/warehouse/ordering';
import { badgesOf, linesOf, type Order, type OrderTable, partyOf } from '@/lib/warehouse/queries/orders';
import { isLive } from '@/lib/warehouse/retention';
import { counted } from '@/lib/warehouse/wording';

import { LISTS } from './lists';
import { type CardFace, RecordList } from './record-list';

const VIEWS = [
  { value: false, label: 'In progress' },
  { value: true, label: 'All' },
];

/** Purchase or sales orders, newest first. A search looks through finished ones too. */
export function OrderList({ table }: { table: OrderTable }): ReactNode {
  const [search, setSearch] = useState('');
  const [showAll, setShowAll] = useState(false);
  const q = search.trim().slice(0, LIMITS.name);
  const all = showAll || q !== '';
  const older = useOlder(table, { q }, all);
  const olderRows = older.rows;
  const rows = useRecords(
    (records) => {
      const held: Order[] = records.all(table).filter((order) => all || isLive(table, order));
      const dropped = notHeld(records, table, olderRows);
      return [...held, ...dropped].sort(byOrderAge).reverse();
    },
    [table, all, olderRows],
  );

  return (
    <RecordList
      table={table}
      rows={rows}
      rowsInSight={4}
      face={faceOf}
      search={search}
      onSearch={setSearch}
      emptyTitle={all ? undefined : `No ${LISTS[table].title.toLowerCase()} in progress`}
      loading={older.loading}
      more={older.more ?? undefined}
      header={
        <>
          {q === '' && <Segmented label="Show" hideLabel options={VIEWS} value={showAll} onChange={setShowAll} />}
          {older.offline && <OlderRowsMissing rows="orders" />}
        </>
      }
    />
  );
}

function faceOf(order: Order, records: Holdings): CardFace {
  const lines = linesOf(records, order).length;
  return {
    code: order.number,
    title: partyOf(order),
    // An old order that was found on the server has no lines here until it is opened.
    detail: [dayInWords(order.createdAt), ...(lines > 0 ? [counted(lines, 'line')] : [])].join(' · '),
    badge: badgesOf(records, order),
  };
}
