import { router } from 'expo-router';

import type { Verdict } from '@/components/scanner/use-scan-queue';
import { borrowRecord } from '@/lib/live/older-records';
import { currentRecords } from '@/lib/live/records';
import { resolveBarcode } from '@/lib/warehouse/resolve-barcode';

export function openProduct(id: string): void {
  router.push({ pathname: '/product/[id]', params: { id } });
}

export function openBin(id: string): void {
  router.push({ pathname: '/bin/[id]', params: { id } });
}

export function openShipment(id: string): void {
  router.push({ pathname: '/shipments/[id]', params: { id } });
}

/** Opens the screen of whatever the code stands for. */
export async function openScanned(code: string): Promise<Verdict | undefined> {
  let scanned = resolveBarcode(currentRecords(), code);
  if (scanned.kind === 'unknown' && scanned.serial) {
    const { serial } = scanned;
    // An old label's pack may be only on the server.
    const asked = await borrowRecord(serial.startsWith('PK') ? 'packs' : 'dispatches', serial).catch(() => null);
    if (asked === null)
      return { ok: false, message: `${serial} is not on this device, and the server cannot be asked just now.` };
    scanned = resolveBarcode(currentRecords(), code);
  }
  switch (scanned.kind) {
    case 'pack':
      return void router.push({ pathname: '/pack/[id]', params: { id: scanned.pack.id } });
    case 'bin':
      return void openBin(scanned.bin.id);
    case 'product':
      return void openProduct(scanned.product.id);
    case 'dispatch':
      return void openShipment(scanned.dispatch.id);
    case 'purchaseOrder':
      return void router.push({ pathname: '/receive/[id]', params: { id: scanned.order.id } });
    case 'salesOrder':
      return void (scanned.order.dispatchId ? openShipment(scanned.order.dispatchId) : router.push('/pick'));
    case 'unknown':
      return { ok: false, message: `Unknown barcode: nothing here has the code ${scanned.text.slice(0, 60)}.` };
  }
}
