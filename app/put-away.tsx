import PackageCheck from 'lucide-react-native/icons/package-check';
import { type ReactNode, useDeferredValue, useState } from 'react';

import { PackInHand, WaitingPack } from '@/components/floor/put-away-packs';
import { ListScreen } from '@/components/list-screen';
import { Scanner } from '@/components/scanner/scanner';
import type { Verdict } from '@/components/scanner/use-scan-queue';
import { SectionHeading } from '@/components/section-heading';
import { currentRecords, perform, useRecords } from '@/lib/live/records';
import { putAway } from '@/lib/warehouse/actions/storing';
import { goodsOf, orderPickedFor } from '@/lib/warehouse/queries/floor-words';
import { packsToPutAway, readPutAwayScan } from '@/lib/warehouse/queries/put-away';
import type { Pack } from '@/lib/warehouse/records';
import { attempt } from '@/lib/warehouse/refusal';
import { counted } from '@/lib/warehouse/wording';

const NOTHING_WAITS = {
  icon: PackageCheck,
  title: 'Nothing to put away',
  message: 'Received packs appear here. To move a stored pack, or put a picked one back, scan it.',
};

export default function PutAwayScreen(): ReactNode {
  'use memo';
  const [inHand, setInHand] = useState<Pack | null>(null);
  const waiting = useRecords(packsToPutAway, []);
  // A scan's verdict does not wait for the rows.
  const others = useDeferredValue(inHand ? waiting.filter(({ id }) => id !== inHand.id) : waiting);

  async function onScan(code: string): Promise<Verdict> {
    const read = attempt(() => readPutAwayScan(currentRecords(), code, inHand));
    if (!read.ok) {
      // The next bin must not take the earlier pack, when the one in the hand is another.
      if (read.refusal.code === 'wrong_pack') setInHand(null);
      return read;
    }
    const { pack, bin } = read.value;
    if (!bin) {
      setInHand(pack);
      return { ok: true };
    }
    const order = orderPickedFor(currentRecords(), pack);
    const outcome = await perform(putAway(pack, bin));
    if (outcome.ok || outcome.refusal.code === 'pack_already_used') setInHand(null);
    if (!outcome.ok) return outcome;
    const goods = goodsOf(currentRecords(), pack);
    // The bin starts a new line, or its code would break at a hyphen.
    if (order) return { ok: true, message: `${goods} taken off ${order.number} and\nput back in ${bin.code}.` };
    return { ok: true, message: `${goods}\n${pack.status === 'stored' ? 'moved to' : 'stored in'} ${bin.code}.` };
  }

  return (
    <ListScreen
      title="Put-away"
      sync
      keepAwake
      rowsInSight={4}
      items={others}
      keyOf={(pack) => pack.id}
      renderItem={(pack) => <WaitingPack pack={pack} />}
      empty={inHand ? undefined : NOTHING_WAITS}
      header={
        <>
          <Scanner prompt={inHand ? 'Scan a bin' : 'Scan a pack'} onScan={onScan} />
          {inHand && <PackInHand pack={inHand} onCancel={() => setInHand(null)} />}
          {others.length > 0 && <SectionHeading title="Waiting" note={counted(others.length, 'pack')} />}
        </>
      }
    />
  );
}
