import { router } from 'expo-router';

import { openBin, openPack, openProduct, openShipment } from '@/components/links';
import type { Verdict } from '@/components/scanner/use-scan-queue';
import { resolveOnServer } from '@/lib/live/older-records';
import { currentRecords } from '@/lib/live/records';
import { resolveBarcode } from '@/lib/warehouse/resolve-barcode';

/** Opens the screen of whatever the code stands for. */
export async function openScanned(code: string): Promise<Verdict | undefined> {
  let scanned = resolveBarcode(currentRecords(), code);
  if (scanned.kind === 'unknown' && scanned.serial) {
    const { serial } = scanned;
    // An old label's pack may be only on the server.
    const found = await resolveOnServer(serial).catch(() => null);
    if (!found)
      return { ok: false, message: `${serial} is not on this device, and the server cannot be asked just now.` };
    scanned = found;
  }
  switch (scanned.kind) {
    case 'pack':
      return void openPack(scanned.pack.id);
    case 'bin':
      return void openBin(scanned.bin.id);
    case 'product':
      return void openProduct(scanned.product.id);
    case 'dispatch':
      return void openShipment(scanned.dispatch.id);
    case 'purchaseOrder':
      return void router.push(`/receive/${scanned.order.id}`);
    case 'salesOrder':
      return void (scanned.order.dispatchId ? openShipment(scanned.order.dispatchId) : router.push('/pick'));
    case 'unknown':
      return { ok: false, message: `Unknown barcode: nothing here has the code ${scanned.text.slice(0, 60)}.` };
  }
}
