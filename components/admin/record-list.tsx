import { router } from 'expo-router';
import { type ComponentProps, type ReactNode, useMemo } from 'react';

import { Card } from '@/components/card';
import { ListScreen } from '@/components/list-screen';
import type { Verdict } from '@/components/scanner/use-scan-queue';
import { currentRecords, useRecords } from '@/lib/live/records';
import type { Holdings } from '@/lib/warehouse/indexes';
import { NOUNS } from '@/lib/warehouse/lookups';
import type { Tables } from '@/lib/warehouse/records';
import { resolveBarcode, wrongCodeMessage } from '@/lib/warehouse/resolve-barcode';
import { matching } from '@/lib/warehouse/search';

import { type AdminTable, LISTS, NEW } from './lists';

export type CardFace = ComponentProps<typeof Card>;

type Props<T extends AdminTable> = Pick<
  ComponentProps<typeof ListScreen>,
  'header' | 'loading' | 'more' | 'rowsInSight'
> & {
  table: T;
  /** In the order to show them. */
  rows: Tables[T][];
  face: (row: Tables[T], records: Holdings) => CardFace;
  search: string;
  onSearch: (search: string) => void;
  emptyTitle?: string;
};

function recordOfCode(table: AdminTable, code: string): { id: string } | Verdict {
  const scanned = resolveBarcode(currentRecords(), code);
  const found =
    'product' in scanned ? scanned.product : 'bin' in scanned ? scanned.bin : 'order' in scanned ? scanned.order : null;
  if (found && currentRecords().get(table, found.id)) return found;
  return { ok: false, message: wrongCodeMessage(scanned, `Scan a ${NOUNS[table]}.`) };
}

type CardProps<Row> = { row: Row; face: (row: Row, records: Holdings) => CardFace; onPress: () => void };

function RecordCard<Row>({ row, face, onPress }: CardProps<Row>): ReactNode {
  return <Card {...useRecords((records) => face(row, records), [row, face])} onPress={onPress} />;
}

/** A searchable list whose rows open their form. */
export function RecordList<T extends AdminTable>(props: Props<T>): ReactNode {
  const { table, rows, face, search, onSearch, emptyTitle, ...list } = props;
  const { title, path, icon, importKind } = LISTS[table];
  const items = useMemo(() => matching(table, rows, search), [table, rows, search]);
  const open = (id: string): void => router.push(`${path}/${id}`);

  function openScanned(code: string): Verdict | undefined {
    const found = recordOfCode(table, code);
    return 'id' in found ? void open(found.id) : found;
  }

  return (
    <ListScreen
      title={title}
      back="/admin"
      action={{ label: `New ${NOUNS[table]}`, onPress: () => open(NEW) }}
      search={{
        label: `Search ${title.toLowerCase()}`,
        value: search,
        onChange: onSearch,
        onScan: table === 'users' ? undefined : openScanned,
      }}
      items={items}
      keyOf={({ id }) => id}
      renderItem={(row) => <RecordCard row={row} face={face} onPress={() => open(row.id)} />}
      empty={{
        icon,
        title: emptyTitle ?? `No ${title.toLowerCase()} yet`,
        message: 'Add one with the + above, or import a spreadsheet.',
        action: importKind && { label: 'Import', onPress: () => router.push(`/admin/import?kind=${importKind}`) },
      }}
      {...list}
    />
  );
}
