import { codeKey } from '@/lib/warehouse/barcodes';
import { LIMITS } from '@/lib/warehouse/limits';

interface Numbered {
  number: string;
  createdAt: string;
}

/** A number's last run of digits and what stands around it. An order for a short one's rest ("-R1") is in no series. */
function partsOf(number: string): { stem: string; digits: string; tail: string } | null {
  const [, stem = '', digits, tail = ''] = /^(.*?)(\d{1,15})(\D*)$/.exec(number) ?? [];
  return digits && !/-R\d+$/.test(number) ? { stem, digits, tail } : null;
}

/** One past the highest in the series that the newest order belongs to: PO-0099 gives PO-0100. */
export function nextOrderNumber(orders: readonly Numbered[], first: string): string {
  const numbered = orders.flatMap(({ number, createdAt }) => {
    const parts = partsOf(number);
    return parts ? { ...parts, createdAt } : [];
  });
  const [oldest] = numbered;
  if (!oldest) return first;
  const { stem, digits, tail } = numbered.reduce((a, b) => (b.createdAt >= a.createdAt ? b : a), oldest);
  const series = numbered.filter(
    (each) => codeKey(each.stem) === codeKey(stem) && codeKey(each.tail) === codeKey(tail),
  );
  const highest = series.reduce((most, each) => Math.max(most, Number(each.digits)), 0);
  const next = stem + String(highest + 1).padStart(digits.length, '0') + tail;
  return next.length > LIMITS.code ? '' : next;
}
