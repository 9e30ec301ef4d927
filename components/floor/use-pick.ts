import { useState } from 'react';
import { z } from 'zod';

import type { Verdict } from '@/components/scanner/use-scan-queue';
import { signalAccepted, signalRefusal } from '@/lib/device/haptics';
import { useRemembered } from '@/lib/live/device-memory';
import { currentRecords, perform, useRecord } from '@/lib/live/records';
import { countScanError, type Picked, pickPack, suggestedQuantity } from '@/lib/warehouse/actions/picking';
import { typedNumber } from '@/lib/warehouse/fields';
import { goodsOf } from '@/lib/warehouse/queries/floor-words';
import { linesServedBy, readPickScan } from '@/lib/warehouse/queries/pick-task';
import type { Bin, Pack } from '@/lib/warehouse/records';
import { attempt, type Refusal } from '@/lib/warehouse/refusal';

const placeSchema = z.object({
  soId: z.string().nullable(),
  binId: z.string().nullable(),
  pack: z.object({ id: z.string(), seenAs: z.string(), lineId: z.string() }).nullable(),
  /** Good scans that no action has carried to the pick session yet. */
  scans: z.number(),
});
type Place = z.output<typeof placeSchema>;

const NOWHERE: Place = { soId: null, binId: null, pack: null, scans: 0 };
const MOST_SCANS_CARRIED = 1000;

/** The scanned pack, as it was then, with the quantity as typed. */
export type Taking = { pack: Pack; lineId: string; typed: string; error?: string };

/** What the last press of Pick came to. */
export type PickResult = ({ ok: true; message: string } & Picked) | { ok: false; message: string };

function takingOf(pack: Pack, lineId: string): Taking | null {
  const line = currentRecords().get('soLines', lineId);
  return line ? { pack, lineId, typed: String(suggestedQuantity(line, pack)) } : null;
}

/** After a restart the pack is still in hand, unless it has moved since: by that very pick, perhaps. */
function resume({ pack: held }: Place): Taking | null {
  const pack = held && currentRecords().get('packs', held.id);
  return held && pack?.lastMovementId === held.seenAs ? takingOf(pack, held.lineId) : null;
}

export type PickSteps = {
  bin: Bin | undefined;
  taking: Taking | null;
  result: PickResult | null;
  onScan: (code: string) => Promise<Verdict>;
  type: (typed: string) => void;
  take: () => Promise<void>;
  cancel: () => void;
};

/** A picker's steps through one order: bin, pack, quantity. A picker stands in one place, so one is remembered. */
export function usePick(soId: string): PickSteps {
  const [remembered, remember] = useRemembered('work/pick', placeSchema, NOWHERE);
  const place = remembered.soId === soId ? remembered : NOWHERE;
  const bin = useRecord('bins', place.binId);
  const [taking, setTaking] = useState(() => resume(place));
  const [result, setResult] = useState<PickResult | null>(null);
  const oneMoreScan = Math.min(place.scans + 1, MOST_SCANS_CARRIED);

  function update(change: Partial<Place>): void {
    remember((current) => ({ ...(current.soId === soId ? current : NOWHERE), ...change, soId }));
  }

  function cancel(): void {
    setTaking(null);
    update({ pack: null });
  }

  async function countError(): Promise<void> {
    if ((await perform(countScanError(soId, place.scans))).ok) update({ scans: 0 });
  }

  async function refuseScan({ message }: { message: string }): Promise<Verdict> {
    await countError();
    return { ok: false, message };
  }

  async function onScan(code: string): Promise<Verdict> {
    const records = currentRecords();
    setResult(null);
    const read = attempt(() => readPickScan(records, soId, code, bin));
    if (!read.ok) return refuseScan(read.refusal);
    const scanned = read.value;
    if ('bin' in scanned ? taking && scanned.bin.id === bin?.id : scanned.pack === taking?.pack) return { ok: true };
    // Moving on would leave goods in the tote that were never booked.
    if (taking) return refuseScan({ message: `Pick or cancel ${taking.pack.barcode} first.` });

    if ('pack' in scanned) {
      const { pack, line } = scanned;
      setTaking(takingOf(pack, line.id));
      update({ pack: { id: pack.id, seenAs: pack.lastMovementId, lineId: line.id }, scans: oneMoreScan });
      return { ok: true };
    }
    if (scanned.bin.id !== bin?.id) update({ binId: scanned.bin.id, pack: null, scans: oneMoreScan });
    if (linesServedBy(records, soId, scanned.bin.id).length > 0) return { ok: true };
    return { ok: true, tone: 'warning', message: `${scanned.bin.code} holds nothing that this order still needs.` };
  }

  async function refusePick(refusal: Refusal): Promise<void> {
    signalRefusal();
    if (refusal.field === 'qty' || refusal.code === 'not_saved') {
      setTaking((current) => current && { ...current, error: refusal.message });
    } else {
      cancel();
      setResult({ ok: false, message: refusal.message });
    }
    if (refusal.code !== 'not_saved') await countError();
  }

  async function take(): Promise<void> {
    if (!taking) return;
    const line = currentRecords().get('soLines', taking.lineId);
    if (!line) return refusePick({ code: 'not_found', message: 'That line was taken off the order.' });
    const { pack } = taking;
    const qty = typedNumber(taking.typed);
    const outcome = await perform(pickPack({ line, pack, qty, scans: place.scans }));
    if (!outcome.ok) return refusePick(outcome.refusal);

    signalAccepted();
    const records = currentRecords();
    const moreHere = bin && linesServedBy(records, soId, bin.id).length > 0;
    remember(moreHere ? { ...NOWHERE, soId, binId: bin.id } : NOWHERE);
    setTaking(null);
    setResult({ ok: true, message: `Picked ${goodsOf(records, { ...pack, qty })}.`, ...outcome.value });
  }

  return {
    bin,
    taking,
    result,
    onScan,
    take,
    cancel,
    type: (typed) => setTaking((current) => current && { ...current, typed, error: undefined }),
  };
}
