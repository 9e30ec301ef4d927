import { A4, LETTER, type PageSize } from '@/lib/printing/page';
import type { Note } from '@/lib/warehouse/entries';

export type Paper = Note['paper'];

export const PAPER_SIZES: Record<Paper, PageSize> = { A4, Letter: LETTER };

const LETTER_REGIONS = /-(US|CA|MX|PR|CL|CO|CR|DO|GT|PA|PH|SV|VE|BZ|NI)\b/;
const LETTER_ZONES = /^(America\/|Pacific\/Honolulu|Asia\/Manila)/;

/** Devices all over the world are set to US English, so the time zone has to agree. */
export function usualPaper({ locale, timeZone }: { locale: string; timeZone: string }): Paper {
  return LETTER_REGIONS.test(locale) && LETTER_ZONES.test(timeZone) ? 'Letter' : 'A4';
}
