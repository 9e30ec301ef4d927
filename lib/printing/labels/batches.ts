import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { isOnHand, LISTED, type Holdings } from '@/lib/warehouse/indexes';
import { salesOrderOf } from '@/lib/warehouse/lookups';
import type { Pack } from '@/lib/warehouse/records';
import { inReceiptOrder } from './subject';

const RECENT_JOBS = 30;

/** Packs whose labels belong together. */
export interface Batch {
  key: string;
  title: string;
  packs: Pack[];
}

function gather(packs: Pack[], keyOf: (pack: Pack) => string): [key: string, packs: Pack[]][] {
  const groups = new Map<string, Pack[]>();
  for (const pack of packs) {
    const key = keyOf(pack);
    const group = groups.get(key);
    if (group) group.push(pack);
    else groups.set(key, [pack]);
  }
  return [...groups];
}

function latestChange(packs: Pack[]): number {
  return packs.reduce((latest, pack) => Math.max(latest, pack.seq), 0);
}

function whyWaiting(records: Holdings, pack: Pack): string {
  const order = salesOrderOf(records, pack);
  if (order) return `Picked for ${order.number}`;
  if (pack.qtyBooked !== pack.qty) return 'Split or adjusted';
  return pack.poNumber ? `Received on ${pack.poNumber}` : 'Opening stock';
}

/** The packs on hand with no label of today's quantity, by the reason that they need one. The newest come first. */
export function waitingBatches(records: Holdings): Batch[] {
  return gather(records.find('packsToLabel', LISTED), (pack) => whyWaiting(records, pack))
    .map(([title, packs]) => ({ title, packs, changed: latestChange(packs) }))
    .sort((a, b) => b.changed - a.changed || a.title.localeCompare(b.title))
    .map(({ title, packs }) => ({ key: title, title, packs: inReceiptOrder(records, packs) }));
}

/** The latest print jobs, from any device. No platform tells of a cancelled dialog, so they stay at hand. */
export function sentBatches(records: Holdings): Batch[] {
  const sent = records.all('packs').filter((pack) => pack.labelSentAt !== null && isOnHand(pack));
  return gather(sent, (pack) => pack.labelSentAt ?? '')
    .sort(([a], [b]) => (a < b ? 1 : -1))
    .slice(0, RECENT_JOBS)
    .map(([at, packs]) => ({
      key: at,
      title: `Sent ${format(parseISO(at), 'd MMM, HH:mm')}`,
      packs: inReceiptOrder(records, packs),
    }));
}
