import { router } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { noteHref } from '@/components/links';
import { Notice } from '@/components/notice';
import { HandheldScans } from '@/components/scanner/handheld-scans';
import type { Verdict } from '@/components/scanner/use-scan-queue';
import { Sheet } from '@/components/sheet';
import { CarrierFields } from '@/components/shipments/carrier-fields';
import { usePaper } from '@/components/shipments/use-paper';
import { TextField } from '@/components/text-field';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { signalRefusal } from '@/lib/device/haptics';
import { currentRecords, perform } from '@/lib/live/records';
import { dispatchOrder } from '@/lib/warehouse/actions/dispatching';
import type { Pack } from '@/lib/warehouse/records';
import type { Refusal } from '@/lib/warehouse/refusal';
import { resolveBarcode, wrongCodeMessage } from '@/lib/warehouse/resolve-barcode';

const BLANK = { carrier: '', trackingRef: '', remark: '' };

type Props = { soId: string; scanned: Pack[]; visible: boolean; onClose: () => void; onDispatched: () => void };

/** Asks who takes the verified packs, books the dispatch and opens its note. What is typed outlives closing it. */
export function CarrierStep({ soId, scanned, visible, onClose, onDispatched }: Props): ReactNode {
  const [typed, setTyped] = useState(BLANK);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const { paper } = usePaper();
  const leave = useLeaveGuard(Object.values(typed).some(Boolean));
  const field = refusal?.field;
  const errors: Partial<typeof BLANK> = field && field in BLANK ? { [field]: refusal.message } : {};

  function change(values: Partial<typeof BLANK>): void {
    setTyped((current) => ({ ...current, ...values }));
    setRefusal(null);
  }

  function scanTrackingRef(code: string): Verdict {
    const own = resolveBarcode(currentRecords(), code);
    if (own.kind === 'pack') return { ok: false, message: wrongCodeMessage(own, 'Close this to verify it.') };
    change({ trackingRef: code });
    return { ok: true };
  }

  async function dispatch(): Promise<void> {
    const outcome = await perform(
      dispatchOrder({ soId, scannedPackIds: scanned.map(({ id }) => id), paper, ...typed }),
    );
    if (!outcome.ok) {
      signalRefusal();
      return setRefusal(outcome.refusal);
    }
    onDispatched();
    leave(() => router.replace(noteHref(outcome.value)));
  }

  return (
    <Sheet
      title="Who takes it?"
      visible={visible}
      onClose={onClose}
      footer={
        <>
          {Object.keys(errors).length === 0 && <Notice tone="danger" message={refusal?.message} />}
          <Button icon={Truck} label="Dispatch" onPress={dispatch} />
        </>
      }
    >
      <CarrierFields value={typed} onChange={change} errors={errors} />
      <TextField
        label="Remark"
        hint="Optional. It is printed on the note."
        multiline
        value={typed.remark}
        onChangeText={(remark) => change({ remark })}
        error={errors.remark}
      />
      <HandheldScans onScan={scanTrackingRef} />
    </Sheet>
  );
}
