import { type ReactNode, useMemo, useState } from 'react';

import { useRecords } from '@/lib/live/records';
import type { Tables } from '@/lib/warehouse/records';

import { type CardFace, RecordList } from './record-list';

export type CatalogueTable = 'users' | 'products' | 'bins';

type Props<T extends CatalogueTable> = {
  table: T;
  face: (row: Tables[T]) => CardFace;
};

/** Users, products or bins: the active ones first. */
export function CatalogueList<T extends CatalogueTable>({ table, face }: Props<T>): ReactNode {
  const [search, setSearch] = useState('');
  const all = useRecords((records) => records.inOrder(table), [table]);
  const rows = useMemo(() => all.filter(({ active }) => active).concat(all.filter(({ active }) => !active)), [all]);
  const faceOf = (row: Tables[T]): CardFace => ({
    ...face(row),
    ...(!row.active && { badge: { label: 'Inactive', tone: 'neutral' }, tone: 'neutral' }),
  });
  return <RecordList table={table} rows={rows} face={faceOf} search={search} onSearch={setSearch} />;
}
