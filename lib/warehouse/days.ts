import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Pack } from './records';

/** The day of that moment in the device's time zone, as YYYY-MM-DD. */
export function localDay(moment: string | number | Date): string {
  return format(new Date(moment), 'yyyy-MM-dd');
}

/** "6 Jan 2027", from a day or a time. The month's name keeps it from being misread in any country. */
export function dayInWords(dayOrTime: string): string {
  return format(parseISO(dayOrTime), 'd MMM yyyy');
}

/** "6 Jan 2027, 14:05". */
export function timeInWords(time: string): string {
  return format(parseISO(time), 'd MMM yyyy, HH:mm');
}

/** Stock is good through its expiry day. */
export function isExpired(pack: Pick<Pack, 'expiry'>, today: string): boolean {
  return pack.expiry !== null && pack.expiry < today;
}
