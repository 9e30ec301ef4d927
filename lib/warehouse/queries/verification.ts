import { z } from 'zod';
import { pickedPacks } from '@/lib/warehouse/actions/dispatching';
import type { Holdings, Records } from '@/lib/warehouse/indexes';
import type { Pack } from '@/lib/warehouse/records';
import { describeScanned, resolveBarcode } from '@/lib/warehouse/resolve-barcode';
import { orderPickedFor, whereabouts } from './floor-words';

/** `seenAs` is the pack's last Movement at the scan. If it moves again, that scan no longer vouches for it. */
export const verifyScansSchema = z.array(z.object({ code: z.string(), seenAs: z.string().nullable() }));
export type VerifyScan = z.output<typeof verifyScansSchema>[number];

export interface Mismatch {
  kind: 'unknown' | 'otherOrder' | 'notPicked' | 'duplicate';
  code: string;
  /** Follows the code in a sentence, and says what to do. */
  why: string;
  pack?: Pack;
}

export interface Verification {
  /** Both of these list the newest scan first. */
  mismatches: Mismatch[];
  scanned: Pack[];
  missing: Pack[];
  /** The scanned set is exactly the picked set. */
  matches: boolean;
}

const LONGEST_CODE_KEPT = 60;

function strayOf(records: Records, code: string, expected: Pack[]): Mismatch {
  const scanned = resolveBarcode(records, code);
  if (scanned.kind === 'unknown') return { kind: 'unknown', code, why: 'is no known pack. Take it off the shipment.' };
  if (scanned.kind !== 'pack')
    return { kind: 'unknown', code, why: `is ${describeScanned(scanned)}, not a pack. Scan the pack's own label.` };
  const { pack } = scanned;
  const child = expected.find(({ parentPackId }) => parentPackId === pack.id);
  const todo = child ? `The part picked from it is ${child.barcode}.` : 'Take it off the shipment.';
  const kind = orderPickedFor(records, pack) ? 'otherOrder' : 'notPicked';
  return { kind, code, pack, why: `${whereabouts(records, pack)}. ${todo}` };
}

/** Worked out afresh from the scans, so a pack that is put back or picked meanwhile changes the result. */
export function verify(records: Holdings, soId: string, scans: readonly VerifyScan[]): Verification {
  const expected = pickedPacks(records, soId);
  const byBarcode = new Map(expected.map((pack) => [pack.barcode, pack]));
  const scanned = new Set<Pack>();
  const mismatches = new Map<string, Mismatch>();
  for (const { code, seenAs } of scans) {
    const pack = byBarcode.get(code);
    if (!pack) mismatches.set(code, strayOf(records, code, expected));
    else if (pack.lastMovementId !== seenAs) continue;
    else if (!scanned.has(pack)) scanned.add(pack);
    else {
      const why = 'was scanned twice. Check that no second box carries this label.';
      mismatches.set(code, { kind: 'duplicate', code, pack, why });
    }
  }
  const missing = expected.filter((pack) => !scanned.has(pack));
  return {
    mismatches: Array.from(mismatches.values()).reverse(),
    scanned: Array.from(scanned).reverse(),
    missing,
    matches: expected.length > 0 && missing.length === 0 && mismatches.size === 0,
  };
}

export function readVerifyScan(records: Records, text: string): VerifyScan {
  const scanned = resolveBarcode(records, text);
  if (scanned.kind === 'pack') return { code: scanned.pack.barcode, seenAs: scanned.pack.lastMovementId };
  const serial = scanned.kind === 'unknown' ? scanned.serial : null;
  return { code: serial ?? text.slice(0, LONGEST_CODE_KEPT), seenAs: null };
}

/** A third scan of one label says no more than the second, so the list stays bounded. */
export function withScan(scans: readonly VerifyScan[], scan: VerifyScan): VerifyScan[] {
  const current = scans.filter(({ code, seenAs }) => code !== scan.code || seenAs === scan.seenAs);
  return current.filter(({ code }) => code === scan.code).length < 2 ? [...current, scan] : current;
}

/** Clearing a duplicate keeps the pack's first scan. */
export function withoutMismatch(scans: readonly VerifyScan[], { kind, code }: Mismatch): VerifyScan[] {
  const kept = kind === 'duplicate' ? scans.find((scan) => scan.code === code) : undefined;
  return scans.filter((scan) => scan.code !== code || scan === kept);
}
