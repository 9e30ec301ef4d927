import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { confirmDiscard } from '@/components/confirm';
import { Notice } from '@/components/notice';
import { HandheldScans } from '@/components/scanner/handheld-scans';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { toast } from '@/components/toast';
import { perform } from '@/lib/live/records';
import { reviseDispatch } from '@/lib/warehouse/actions/dispatching';
import type { Dispatch } from '@/lib/warehouse/records';
import type { Refusal } from '@/lib/warehouse/refusal';

import { type Carriage, CarrierFields } from './carrier-fields';

/** `before` is the shipment as it was when the sheet opened, so that a colleague's change to the other field stays. */
export function ReviseSheet({ before, onClose }: { before: Dispatch; onClose: () => void }): ReactNode {
  const [typed, setTyped] = useState<Carriage>({ carrier: before.carrier, trackingRef: before.trackingRef ?? '' });
  const [refusal, setRefusal] = useState<Refusal>();
  const wanted = { carrier: typed.carrier.trim(), trackingRef: typed.trackingRef.trim() || null };
  const changed = wanted.carrier !== before.carrier || wanted.trackingRef !== before.trackingRef;
  const field = refusal?.field === 'carrier' || refusal?.field === 'trackingRef' ? refusal.field : null;

  function change(next: Carriage): void {
    setTyped(next);
    setRefusal(undefined);
  }

  async function save(): Promise<void> {
    const outcome = await perform(reviseDispatch(before, wanted));
    if (!outcome.ok) return setRefusal(outcome.refusal);
    onClose();
    toast('Saved. The note has a new revision.');
  }

  async function close(): Promise<void> {
    if (!changed || (await confirmDiscard('Discard the change?'))) onClose();
  }

  return (
    <Sheet
      title="Carrier and tracking"
      onClose={close}
      footer={
        <>
          <Notice tone="danger" message={field ? null : refusal?.message} />
          <Button label="Save" disabled={!changed} onPress={save} />
        </>
      }
    >
      <CarrierFields value={typed} onChange={change} errors={field ? { [field]: refusal?.message } : undefined} />
      <HandheldScans onScan={(trackingRef: string) => change({ ...typed, trackingRef })} />
      <Text variant="small" center>
        A change makes a new revision of the note. Earlier ones stay.
      </Text>
    </Sheet>
  );
}
