import { addDays } from 'date-fns/addDays';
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

/** Days as YYYY-MM-DD, both included. Null leaves that end open. */
export interface DayRange {
  firstDay: string | null;
  lastDay: string | null;
}

/** Times in UTC. `from` is included and `to` is not. */
export interface Span {
  from?: string;
  to?: string;
}

/** From the first day's midnight to the one after the last day, in the device's time zone. */
export function spanOf({ firstDay, lastDay }: DayRange): Span {
  return {
    ...(firstDay && { from: parseISO(firstDay).toISOString() }),
    ...(lastDay && { to: addDays(parseISO(lastDay), 1).toISOString() }),
  };
}

export function isWithin(at: string, { from, to }: Span): boolean {
  return (from === undefined || at >= from) && (to === undefined || at < to);
}
