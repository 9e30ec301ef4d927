import type { ComponentProps, ReactNode } from 'react';

import { Card } from '@/components/card';
import { openPack } from '@/components/links';
import { useRecord, useRecords } from '@/lib/live/records';
import { dayInWords, isExpired, localDay } from '@/lib/warehouse/days';
import { binCodeOf } from '@/lib/warehouse/lookups';
import type { Pack } from '@/lib/warehouse/records';
import { packStatus, type Shown } from '@/lib/warehouse/statuses';

/** Lot and expiry, which show wherever a pack does. */
export function lotBadges(pack: Pick<Pack, 'lot' | 'expiry'>): Shown[] {
  const lot: Shown[] = pack.lot ? [{ label: `Lot ${pack.lot}`, tone: 'neutral' }] : [];
  if (!pack.expiry) return lot;
  const expired = isExpired(pack, localDay(new Date()));
  return [
    ...lot,
    { label: `${expired ? 'Expired' : 'Expires'} ${dayInWords(pack.expiry)}`, tone: expired ? 'danger' : 'neutral' },
  ];
}

type Props = Omit<ComponentProps<typeof Card>, 'badge'> & {
  pack: Pack;
  /** Takes the place of the pack's status. */
  badge?: Shown;
};

/** Opens Pack detail. Any of the card's props overrides what the pack gives; `onPress={undefined}` makes it plain. */
export function PackCard({ pack, badge = packStatus(pack), ...card }: Props): ReactNode {
  const product = useRecord('products', pack.productId);
  const bin = useRecords((records) => (pack.binId ? binCodeOf(records, pack.binId) : undefined), [pack.binId]);
  return (
    <Card
      code={pack.barcode}
      detail={product && `${product.sku} · ${product.name}`}
      location={bin}
      figure={{ value: pack.qty, caption: product?.unit }}
      badge={[badge, ...lotBadges(pack)]}
      onPress={() => openPack(pack.id)}
      {...card}
    />
  );
}
