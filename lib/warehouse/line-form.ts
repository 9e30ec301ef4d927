import { z } from 'zod';
import type { CartonRow, DeliveredLine } from './actions/receiving';
import * as field from './fields';
import { LIMITS } from './limits';
import { packSizeQuantity, receivedQuantity } from './pack-plan';
import type { OrderLine } from './queries/purchase-orders';
import type { Carton } from './resolve-barcode';
import { outstanding } from './rules/receiving';

/** Rows of one line. More than this is several deliveries' worth of typing. */
export const MOST_ROWS = 50;

export const deliveryNoteField = field.optionalText('Delivery note number', LIMITS.barcode);
const typedPackSize = z
  .string()
  .trim()
  .min(1, 'Enter a pack size.')
  .transform(field.typedNumber)
  .pipe(packSizeQuantity);
const damagedQuantity = field.quantity('Damaged units', 0);

const typedRow = z.object({
  qty: z.string(),
  packSize: z.string(),
  lot: z.string(),
  expiry: z.string().nullable(),
  /** A carton code filled it in, so a different carton gets a row of its own. */
  scanned: z.boolean(),
});

const typedLine = z.object({
  rows: z.array(typedRow),
  damaged: z.string(),
  damageReason: z.string(),
  deliveryNote: z.string(),
});

/** A line's form as typed, so that "2.5" or "abc" can be refused in words. */
export type LineForm = z.output<typeof typedLine>;
export type RowForm = z.output<typeof typedRow>;

export interface CountedLine extends Pick<DeliveredLine, 'rows' | 'refused'> {
  deliveryNote: string | null;
}

/** The damaged units so far, taking anything that is not a count as none. */
export function damagedUnits(typed: string): number {
  return damagedQuantity.safeParse(field.typedNumber(typed)).data ?? 0;
}

/** A quantity of 0 makes sense only when all that came was damaged. */
function goodRows({ rows, damaged }: LineForm): RowForm[] {
  return damagedUnits(damaged) > 0 && rows.every(({ qty }) => field.typedNumber(qty) === 0) ? [] : rows;
}

export const lineFormSchema = typedLine.transform((form, context): CountedLine => {
  function read<T>(schema: z.ZodType<T>, value: unknown, ...path: (string | number)[]): T {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    context.addIssue({ code: 'custom', message: result.error.issues[0]?.message, path });
    return z.NEVER;
  }
  const damaged =
    form.damaged.trim() === '' && form.damageReason.trim() === ''
      ? 0
      : read(damagedQuantity, field.typedNumber(form.damaged), 'damaged');
  const refused = damaged > 0 ? { qty: damaged, reason: read(field.reason, form.damageReason, 'damageReason') } : null;
  const rows = goodRows(form).map((row, index) => ({
    qty: read(receivedQuantity, field.typedNumber(row.qty), 'rows', index, 'qty'),
    packSize: read(typedPackSize, row.packSize, 'rows', index, 'packSize'),
    lot: read(field.lot, row.lot, 'rows', index, 'lot'),
    expiry: read(field.day.nullable(), row.expiry, 'rows', index, 'expiry'),
  }));
  return { rows, refused, deliveryNote: read(deliveryNoteField, form.deliveryNote, 'deliveryNote') };
});

/** The packs that the form makes so far, or null while a row lacks a sound quantity or pack size. */
export function rowsSoFar(form: LineForm): CartonRow[] | null {
  const rows = goodRows(form);
  const counted = rows.map((row) => ({ qty: field.typedNumber(row.qty), packSize: field.typedNumber(row.packSize) }));
  const sound = counted.every(
    ({ qty, packSize }) => receivedQuantity.safeParse(qty).success && packSizeQuantity.safeParse(packSize).success,
  );
  return sound ? counted : null;
}

function rowForm({ qty, packSize, lot, expiry }: Partial<CartonRow>): RowForm {
  return {
    qty: String(qty ?? ''),
    packSize: String(packSize ?? ''),
    lot: lot ?? '',
    expiry: expiry ?? null,
    scanned: false,
  };
}

/** What was chosen for the line before, or else what is outstanding at the product's last pack size. */
export function startingForm(
  { line, product }: OrderLine,
  chosen: DeliveredLine | undefined,
  deliveryNote: string,
): LineForm {
  const qty = chosen ? 0 : outstanding(line) || undefined;
  return {
    rows: chosen?.rows.length ? chosen.rows.map(rowForm) : [rowForm({ qty, packSize: product.packSize ?? undefined })],
    damaged: String(chosen?.refused?.qty ?? ''),
    damageReason: chosen?.refused?.reason ?? '',
    deliveryNote,
  };
}

/** A further row starts at what the others leave outstanding, with the lot and expiry of the row before. */
export function nextRow({ rows, damaged }: LineForm, qtyOutstanding: number): RowForm {
  const left = rows.reduce(
    (rest, { qty }) => rest - (field.typedNumber(qty) || 0),
    qtyOutstanding - damagedUnits(damaged),
  );
  const last = rows.at(-1);
  return rowForm({ qty: left > 0 ? left : undefined, lot: last?.lot, expiry: last?.expiry });
}

function fill(row: RowForm, { packSize, lot, expiry }: Carton): RowForm {
  return {
    ...row,
    packSize: String(packSize ?? row.packSize),
    lot: lot ?? row.lot,
    expiry: expiry ?? row.expiry,
    scanned: true,
  };
}

/** A carton code fills in a row and never changes its quantity. A carton unlike those before starts a new row. */
export function withCarton(form: LineForm, carton: Carton, qtyOutstanding: number): LineForm {
  const isLike = (row: RowForm): boolean => {
    const filled = fill(row, carton);
    return filled.packSize === row.packSize && filled.lot === row.lot && filled.expiry === row.expiry;
  };
  const isFree = (row: RowForm): boolean => !row.scanned && row.lot === '' && row.expiry === null;
  const target = form.rows.find(isLike) ?? form.rows.filter(isFree).at(-1);
  if (target) return { ...form, rows: form.rows.map((row) => (row === target ? fill(row, carton) : row)) };
  const qty = nextRow(form, qtyOutstanding).qty || String(carton.packSize ?? '');
  return { ...form, rows: [...form.rows, fill({ ...rowForm({}), qty }, carton)] };
}
