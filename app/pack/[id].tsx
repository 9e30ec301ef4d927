import { router, useLocalSearchParams } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import { useMemo, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { adjustHref } from '@/components/links';
import { ListScreen } from '@/components/list-screen';
import { MissingRecord } from '@/components/missing-record';
import { Notice } from '@/components/notice';
import { openLabels } from '@/components/printing/open-labels';
import { HandheldScans } from '@/components/scanner/handheld-scans';
import { SectionHeading } from '@/components/section-heading';
import { openScanned } from '@/components/stock/open-scanned';
import { PackFacts } from '@/components/stock/pack-facts';
import { useHistory } from '@/components/stock/use-history';
import { useFetched } from '@/lib/live/older-records';
import { useRecord } from '@/lib/live/records';
import { useIsAdmin } from '@/lib/live/session';
import { isOnHand } from '@/lib/warehouse/indexes';

export default function PackScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isAdmin = useIsAdmin();
  const fetched = useFetched('packs', id);
  const pack = useRecord('packs', id);
  const { warning, ...history } = useHistory(useMemo(() => ({ packId: id }), [id]));
  if (!pack) return <MissingRecord title="Pack" back="/stock" {...fetched} />;
  return (
    <ListScreen
      title="Pack"
      back="/stock"
      sync
      {...history}
      header={
        <>
          {pack.voided && (
            <Notice tone="danger" title="This label is void" message="Its receipt was undone. Take it off the box." />
          )}
          <PackFacts pack={pack} />
          {isOnHand(pack) && (
            <Button label="Reprint label" icon={Printer} onPress={() => openLabels({ packIds: [id] })} />
          )}
          {isAdmin && !pack.voided && (
            <Button
              kind="secondary"
              label={isOnHand(pack) ? 'Adjust quantity' : 'Bring back into stock'}
              onPress={() => router.push(adjustHref(id))}
            />
          )}
          <SectionHeading title="History" note="Newest first" />
          {warning}
          <HandheldScans onScan={openScanned} />
        </>
      }
    />
  );
}
