import { day } from '@/lib/warehouse/fields';
import { refuse } from '@/lib/warehouse/refusal';
import { line } from './cells';
import { quoted, Unsettled } from './faults';
import type { DateOrder } from './report';

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
/** A spreadsheet adds this to a day. Any other time could fall on either of two days, depending on the zone. */
const MIDNIGHT = /[ T](0?0:00(:00(\.0+)?)?(Z|\+00:?00)?|12:00(:00)? AM)$/i;

function calendarDay(year: string, month: string | number, date: string): string | undefined {
  return day.safeParse(`${year}-${String(month).padStart(2, '0')}-${date.padStart(2, '0')}`).data;
}

function monthNamed(name: string): number {
  return MONTHS.findIndex((month) => month.startsWith(name.toLowerCase())) + 1;
}

function fromFigures(
  text: string,
  [first = '', second = '', year = '']: string[],
  order?: DateOrder,
): string | undefined {
  const [dayFirst, monthFirst] = [calendarDay(year, second, first), calendarDay(year, first, second)];
  if (order) return order === 'day-first' ? dayFirst : monthFirst;
  if (dayFirst && monthFirst && dayFirst !== monthFirst) {
    const fix = 'Write it as YYYY-MM-DD, or say whether the day or the month comes first.';
    throw new Unsettled('dates', `${quoted(text)} may be ${dayFirst} or ${monthFirst}. ${fix}`);
  }
  return dayFirst ?? monthFirst;
}

function dayOf(text: string, order?: DateOrder): string | undefined {
  const parts = /^20\d{6}$/.test(text) ? [text.slice(0, 4), text.slice(4, 6), text.slice(6)] : text.split(/[ ,./-]+/);
  const [a = '', b = '', c = ''] = parts;
  const shape = parts.map((part) => (/^\d{4}$/.test(part) ? 'Y' : /^[a-z]{3,}$/i.test(part) ? 'M' : 'n')).join('');
  if (shape === 'Ynn') return calendarDay(a, b, c);
  if (shape === 'nMY') return calendarDay(c, monthNamed(b), a);
  if (shape === 'MnY') return calendarDay(c, monthNamed(a), b);
  return shape === 'nnY' ? fromFigures(text, parts, order) : undefined;
}

/** The day as YYYY-MM-DD. It never guesses: not the century, and not which figure is the month. */
export function readDay(cell: string, order?: DateOrder): string {
  const text = line(cell);
  const as = order ? `, read ${order.replace('-', ' ')}` : '';
  return (
    dayOf(text.replace(MIDNIGHT, ''), order) ??
    refuse('invalid', `${quoted(text)} is not a real date with a four-digit year${as}. Write it as YYYY-MM-DD.`)
  );
}
