import { useState } from 'react';

import { confirm } from '@/components/confirm';
import { goBack } from '@/components/header';
import { openLabels } from '@/components/printing/open-labels';
import { toast } from '@/components/toast';
import { signalAccepted, signalRefusal } from '@/lib/device/haptics';
import { perform } from '@/lib/live/records';
import { type Delivery, receiveDelivery } from '@/lib/warehouse/actions/receiving';
import { MANY_PACKS, packsIn } from '@/lib/warehouse/delivery';
import { counted } from '@/lib/warehouse/wording';

interface Receiver {
  /** `onBooked` is handed the way off the screen, which leads to the labels. */
  receive(delivery: Delivery, onBooked: (moveOn: () => void) => void): Promise<void>;
  /** True from the tap until the screen is gone, while the records already count the delivery as received. */
  booking: boolean;
  problem: string | null;
}

function agreesToMany(packs: number): Promise<boolean> {
  return confirm({
    title: `Make ${counted(packs, 'pack')}?`,
    message: 'Each pack gets a label of its own. If that is more than you expect, check the pack size.',
    confirmLabel: `Make ${counted(packs, 'pack')}`,
    cancelLabel: 'Go back',
  });
}

export function useReceive(): Receiver {
  const [booking, setBooking] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  const receive: Receiver['receive'] = async (delivery, onBooked) => {
    const packs = packsIn(delivery.lines);
    if (packs > MANY_PACKS && !(await agreesToMany(packs))) return;
    setProblem(null);
    setBooking(true);
    const outcome = await perform(receiveDelivery(delivery));
    if (!outcome.ok) {
      signalRefusal();
      setBooking(false);
      return setProblem(outcome.refusal.message);
    }
    signalAccepted();
    onBooked(() => {
      const booked = `${counted(packs, 'pack')} booked into RECEIVING`;
      if (packs > 0)
        return openLabels({ receiptId: outcome.value.receiptId }, { printAtOnce: true, replace: true, booked });
      toast('Damage recorded. Those units stay outstanding.');
      goBack(`/receive/${delivery.poId}`);
    });
  };

  return { receive, booking, problem };
}
