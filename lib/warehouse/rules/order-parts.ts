import { LIMITS } from '@/lib/warehouse/limits';
import type { Tables } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import { figure } from '@/lib/warehouse/wording';
import type { Booking } from './booking';

export function requireLineCount(count: number): void {
  if (count === 0) refuse('invalid', 'An order needs at least one line.', 'lines');
  if (count > LIMITS.linesPerOrder)
    refuse('too_many', `An order can have at most ${figure(LIMITS.linesPerOrder)} lines.`, 'lines');
}

type PartTable = 'poLines' | 'receipts' | 'soLines';

/** Rewrites every part, changed or not: a device that had dropped the order then gets it whole. */
export function followOrder(booking: Booking, table: PartTable, parts: Tables[PartTable][], finished: boolean): void {
  for (const part of parts) booking.update(table, part, { finished });
}
