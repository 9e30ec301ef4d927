import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { ListScreen } from '@/components/list-screen';
import { OlderRowsMissing } from '@/components/older-rows-missing';
import { openScanned } from '@/components/stock/open-scanned';
import { PackCard } from '@/components/stock/pack-card';
import { BinCard, ProductCard } from '@/components/stock/stock-cards';
import { toast } from '@/components/toast';
import { useOlder } from '@/lib/live/older-records';
import { currentRecords, useRecords } from '@/lib/live/records';
import { readSerial } from '@/lib/warehouse/barcodes';
import { notHeld } from '@/lib/warehouse/lookups';
import { hasLotLike, searchStock, type Found } from '@/lib/warehouse/queries/stock-search';
import { resolveBarcode } from '@/lib/warehouse/resolve-barcode';

function renderFound(found: Found): ReactElement {
  if ('sku' in found) return <ProductCard product={found} />;
  return 'code' in found ? <BinCard bin={found} /> : <PackCard pack={found} />;
}

/** Typed text that is a whole code opens its record, as a scan would. False for any other text. */
function openIfCode(text: string): boolean {
  if (!readSerial(text) && resolveBarcode(currentRecords(), text).kind === 'unknown') return false;
  void openScanned(text).then(
    (verdict) => verdict?.ok === false && 'message' in verdict && toast(verdict.message, 'danger'),
  );
  return true;
}

export default function StockScreen(): ReactNode {
  'use memo';
  const [q] = [useLocalSearchParams().q].flat();
  const [search, setSearch] = useState('');
  const held = useRecords((records) => searchStock(records, search), [search]);
  // Older packs matter only to a search for a lot, so the server is spared the others.
  const older = useOlder('packs', { q: search }, search.trim() !== '' && held.every((found) => 'lot' in found));
  const items = useMemo(
    () => held.concat(notHeld(currentRecords(), 'packs', older.rows).filter((pack) => hasLotLike(pack, search))),
    [held, older.rows, search],
  );

  useEffect(() => {
    if (!q) return;
    router.setParams({ q: undefined });
    setSearch(openIfCode(q) ? '' : q);
  }, [q]);

  return (
    <ListScreen
      title="Stock"
      sync
      search={{
        label: 'Product, lot or bin',
        value: search,
        onChange: setSearch,
        onSubmit: () => openIfCode(search),
        onScan: openScanned,
      }}
      header={older.offline && <OlderRowsMissing rows="packs" />}
      rowsInSight={6}
      items={items}
      keyOf={(found) => found.id}
      renderItem={renderFound}
      loading={older.loading}
      more={older.more ?? undefined}
      empty={{ title: 'No products yet', message: 'An administrator adds or imports them under Admin.' }}
    />
  );
}
