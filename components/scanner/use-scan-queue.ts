import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { messageOf } from '@/components/toast';
import { signalAccepted, signalRefusal } from '@/lib/device/haptics';
import type { Tone } from '@/lib/warehouse/statuses';

/** What became of a scan. A refused Outcome will do as it is. */
export type Verdict =
  | { ok: true; message?: string; tone?: Tone }
  | { ok: false; message: string }
  | { ok: false; refusal: { message: string } };

type Answer = Verdict | undefined;

/** Returning nothing accepts the scan without a word. */
export type ScanHandler = ((code: string) => Answer | Promise<Answer>) | ((code: string) => void);

export type ScanResult = { id: number; ok: boolean; tone: Tone; message?: string };

async function judge(code: string, onScan: ScanHandler): Promise<Omit<ScanResult, 'id'>> {
  const refuse = (message: string): Omit<ScanResult, 'id'> => ({ ok: false, tone: 'danger', message });
  if (code === '') return refuse('Scan a barcode, or type its code first.');
  try {
    const verdict = (await onScan(code)) ?? { ok: true };
    if (verdict.ok) return { ok: true, tone: verdict.tone ?? 'success', message: verdict.message };
    return refuse('refusal' in verdict ? verdict.refusal.message : verdict.message);
  } catch (error) {
    return refuse(messageOf(error));
  }
}

/**
 * Hands scans to `onScan` one at a time, in order. Each waits for the render that follows the one before, so a bin
 * scanned right after a pack meets a handler that knows of the pack.
 */
export function useScanQueue(onScan: ScanHandler, onResult: (result: ScanResult) => void): (code: string) => void {
  // A store's change is rendered before the next frame, and brings the handler's own state along. State might miss it.
  const [waiting] = useState(() => createStore<{ id: number; code: string }[]>(() => []));
  const counts = useRef({ queued: 0, begun: 0 });
  const next = useStore(waiting, (scans) => scans[0]);

  const handle = useEffectEvent(async (id: number, code: string) => {
    const result = await judge(code, onScan);
    if (result.ok) signalAccepted();
    else signalRefusal();
    onResult({ id, ...result });
    waiting.setState((scans) => scans.slice(1), true);
  });

  useEffect(() => {
    if (!next || next.id <= counts.current.begun) return;
    counts.current.begun = next.id;
    void handle(next.id, next.code);
  }, [next]);

  return useCallback(
    (code) => {
      const scan = { id: ++counts.current.queued, code: code.trim() };
      waiting.setState((scans) => [...scans, scan], true);
    },
    [waiting],
  );
}
