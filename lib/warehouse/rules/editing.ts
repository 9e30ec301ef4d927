import type { z } from 'zod';
import type { EditOf } from '@/lib/warehouse/entries';
import { checked, FIELDS, type EditableTable, type Fields } from '@/lib/warehouse/fields';
import { NOUNS } from '@/lib/warehouse/lookups';
import type { Tables } from '@/lib/warehouse/records';
import { refuse } from '@/lib/warehouse/refusal';
import type { Booking } from './booking';
import { CATALOGUE } from './editing-catalogue';
import { ORDERS } from './editing-orders';

/** What is particular to one kind of record when an admin creates, edits or deletes it. */
export interface Keeping<T extends EditableTable> {
  /** The rest of a new record. Left out where none may be made. */
  fresh?(edit: EditOf<'create'>): Omit<Tables[T], keyof Fields<T> | 'id' | 'seq'>;
  /** Runs once the record is saved. `before` is null for a new one. */
  saved?(booking: Booking, row: Tables[T], before: Tables[T] | null): void;
  /** Runs before the record is deleted. Left out where none may be. */
  deleting?(booking: Booking, row: Tables[T]): void;
}

const KEEPING = { ...CATALOGUE, ...ORDERS } as Record<EditableTable, Keeping<EditableTable>>;

type Saved = Tables[EditableTable];

const SOME_FIELDS = new Map(Object.entries(FIELDS).map(([table, schema]) => [table, schema.partial()]));

function keepingOf(booking: Booking, table: EditableTable): Keeping<EditableTable> {
  booking.requireAdmin(`change a ${NOUNS[table]}`);
  return KEEPING[table];
}

export function createRecord(booking: Booking, edit: EditOf<'create'>): void {
  const { fresh, saved } = keepingOf(booking, edit.table);
  if (!fresh) refuse('invalid', `There is only one ${NOUNS[edit.table]}.`);
  const fields = checked<object>(FIELDS[edit.table], edit.fields);
  const row = booking.insert(edit.table, { id: edit.recordId, ...fields, ...fresh(edit) } as Saved);
  saved?.(booking, row, null);
}

/** Only the fields that the edit names change, so two admins can edit different ones offline. */
export function updateRecord(booking: Booking, edit: EditOf<'update'>): void {
  const { saved } = keepingOf(booking, edit.table);
  const before = booking.need(edit.table, edit.recordId);
  const fields = checked(SOME_FIELDS.get(edit.table) as z.ZodType<Partial<Saved>>, edit.fields);
  const row = booking.update(edit.table, before, fields);
  saved?.(booking, row, before);
}

export function deleteRecord(booking: Booking, edit: EditOf<'delete'>): void {
  const { deleting } = keepingOf(booking, edit.table);
  if (!deleting) refuse('in_use', `A ${NOUNS[edit.table]} cannot be deleted, as history may name it.`);
  deleting(booking, booking.need(edit.table, edit.recordId));
  booking.set(edit.table, edit.recordId, null);
}
