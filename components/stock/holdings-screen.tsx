import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { Segmented } from '@/components/choices';
import { ListScreen } from '@/components/list-screen';
import { HandheldScans } from '@/components/scanner/handheld-scans';
import { useRecords } from '@/lib/live/records';
import { byPackAge } from '@/lib/warehouse/ordering';
import type { Movement, Pack } from '@/lib/warehouse/records';
import { totalsByBin, type BinStock } from '@/lib/warehouse/reports/stock-on-hand';

import { openScanned } from './open-scanned';
import { PackCard } from './pack-card';
import { BinStockCard } from './stock-cards';
import { useHistory } from './use-history';

const KINDS = {
  product: { title: 'Product', totals: 'Bins', index: 'packsOnHandByProduct', empty: 'None in stock' },
  bin: { title: 'Bin', totals: 'Products', index: 'packsByBin', empty: 'This bin is empty' },
} as const;

type View = 'totals' | 'packs' | 'history';
type Item = BinStock | Pack | Movement;

/** A product's or a bin's stock: in totals, pack by pack, and its history. `children` say which one it is. */
export function HoldingsScreen({
  of,
  id,
  children,
}: {
  of: keyof typeof KINDS;
  id: string;
  children: ReactNode;
}): ReactNode {
  const kind = KINDS[of];
  const [view, setView] = useState<View>('totals');
  const filter = useMemo(() => (of === 'bin' ? { binId: id } : { productId: id }), [of, id]);
  const history = useHistory(filter, view === 'history');
  const stock = useRecords(
    (records): Item[] => {
      if (view === 'history') return [];
      const packs = records.find(kind.index, id);
      return view === 'packs' ? packs.sort(byPackAge) : totalsByBin(records, packs);
    },
    [kind.index, id, view],
  );

  function renderItem(item: Item, index: number): ReactElement | null {
    if ('bin' in item) return <BinStockCard stock={item} within={of} />;
    return 'barcode' in item ? <PackCard pack={item} /> : history.renderItem(item, index);
  }

  const views = [
    { value: 'totals', label: kind.totals },
    { value: 'packs', label: 'Packs' },
    { value: 'history', label: 'History' },
  ] as const;
  return (
    <ListScreen<Item>
      title={kind.title}
      back="/stock"
      sync
      header={
        <>
          {children}
          <Segmented label="Show" hideLabel options={views} value={view} onChange={setView} />
          {history.warning}
          <HandheldScans onScan={openScanned} />
        </>
      }
      items={view === 'history' ? history.items : stock}
      keyOf={(item) => ('bin' in item ? item.bin.id + item.product.id : item.id)}
      renderItem={renderItem}
      loading={history.loading}
      more={history.more}
      empty={view === 'history' ? history.empty : { title: kind.empty, message: 'History shows what was here before.' }}
    />
  );
}
