import type { EditOf } from '@/lib/warehouse/entries';
import type { Booking } from './booking';

/** A label with a quantity that has changed since does not count. No goods move, so nothing here is refused. */
export function labelsSent(booking: Booking, edit: EditOf<'labelsSent'>): void {
  for (const { id, qty } of edit.packs) {
    const pack = booking.get('packs', id);
    if (pack?.qty === qty) booking.update('packs', pack, { labelSentAt: edit.at });
  }
}
