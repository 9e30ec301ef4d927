import { router } from 'expo-router';

import type { Verdict } from '@/components/scanner/use-scan-queue';
import { requireOnHand } from '@/lib/warehouse/actions/storing';
import { attempt } from '@/lib/warehouse/refusal';
import { type Scanned, wrongCodeMessage } from '@/lib/warehouse/resolve-barcode';

export function refusedAtDock(scanned: Scanned, advice: string): Verdict {
  if (scanned.kind === 'pack' && scanned.pack.voided) return attempt(() => requireOnHand(scanned.pack));
  return { ok: false, message: wrongCodeMessage(scanned, advice) };
}

/** On the lists, an order's number opens the order and a pack's label opens its receipt. */
export function followScan(scanned: Scanned): Verdict {
  if (scanned.kind === 'purchaseOrder') router.navigate(`/receive/${scanned.order.id}`);
  else if (scanned.kind === 'pack' && scanned.pack.receiptId && !scanned.pack.voided)
    router.navigate(`/receipt/${scanned.pack.receiptId}`);
  else return refusedAtDock(scanned, 'Scan a product or its carton.');
  return { ok: true };
}
