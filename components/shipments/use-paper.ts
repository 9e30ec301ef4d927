import { z } from 'zod';

import { useRemembered } from '@/lib/live/device-memory';
import { type Paper, usualPaper } from '@/lib/printing/note/paper';
import { PAPERS } from '@/lib/warehouse/entries';

const choice = z.enum(PAPERS).nullable();
const regional = usualPaper(Intl.DateTimeFormat().resolvedOptions());

/** The paper that was chosen on this device. Until one is, it is `fallback`, or else the region's. */
export function usePaper(fallback: Paper = regional): { paper: Paper; choosePaper: (paper: Paper) => void } {
  const [chosen, choosePaper] = useRemembered('note-paper', choice, null);
  return { paper: chosen ?? fallback, choosePaper };
}
