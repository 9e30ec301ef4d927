import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { toast } from '@/components/toast';
import { colors } from '@/lib/theme';

import { Scanner } from './scanner';
import type { ScanHandler, Verdict } from './use-scan-queue';

type Props = { label: string; onScan: ScanHandler };

/** The scanner in a sheet, which closes at the first scan that is accepted. */
export function ScanSheet({ label, onScan, onClose }: Props & { onClose: () => void }): ReactNode {
  async function handle(code: string): Promise<Verdict> {
    const verdict = (await onScan(code)) ?? { ok: true };
    if (verdict.ok) {
      onClose();
      if (verdict.message) toast(verdict.message, verdict.tone);
    }
    return verdict;
  }
  return (
    <Sheet title="Scan" onClose={onClose}>
      <Scanner prompt={label} onScan={handle} />
    </Sheet>
  );
}

export function ScanButton({ label, onScan }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label={label} icon={ScanBarcode} fill={colors.navyTint} onPress={() => setOpen(true)} />
      {open && <ScanSheet label={label} onScan={onScan} onClose={() => setOpen(false)} />}
    </>
  );
}
