import { z } from 'zod';
import { readSerial } from './barcodes';
import { LIMITS } from './limits';
import { refuse } from './refusal';
import { figure } from './wording';

export const id = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Must be a UUID in lower case.');

const UTC_MILLISECONDS = /\.\d{3}Z$/;

/** Kept in one spelling, so that times compare as text. */
export const time = z.iso
  .datetime({ offset: true, error: 'Must be an ISO 8601 time.' })
  .overwrite((at) => (UTC_MILLISECONDS.test(at) ? at : (new Date(at).toJSON() ?? at)));

export const day = z.iso.date('Must be a real date, as YYYY-MM-DD.');

function words(label: string, most: number, allowed: RegExp): z.ZodString {
  return z
    .string(`${label} is required.`)
    .trim()
    .max(most, `${label} can have at most ${most} characters.`)
    .regex(allowed, `${label} cannot contain line breaks or control characters.`);
}

/* eslint-disable no-control-regex -- control characters are what these two refuse */
const ONE_LINE = /^[^\x00-\x1f\x7f]*$/;
const MANY_LINES = /^[^\x00-\x08\x0b\x0c\x0e-\x1f\x7f]*$/;
/* eslint-enable no-control-regex */

export function text(label: string, most: number = LIMITS.name): z.ZodString {
  return words(label, most, ONE_LINE).min(1, `${label} is required.`);
}

type Optional = z.ZodNullable<z.ZodString>;

/** A blank field is no value. */
function orBlank(schema: z.ZodString): Optional {
  return schema.nullable().overwrite((value) => value || null);
}

export function optionalText(label: string, most: number = LIMITS.name): Optional {
  return orBlank(words(label, most, ONE_LINE));
}

export function optionalParagraph(label: string): Optional {
  return orBlank(words(label, LIMITS.address, MANY_LINES));
}

function scannable(label: string, most: number): z.ZodString {
  return words(label, most, ONE_LINE)
    .regex(/^[\x20-\x7e]*$/, `${label} can have only plain letters, digits and punctuation, which scanners can read.`)
    .refine((code) => readSerial(code) === null, `${label} would be taken for a pack label or a dispatch note.`);
}

export function quantity(label: string, least = 1): z.ZodNumber {
  const whole = `${label} must be a whole number, ${least} or more.`;
  return z
    .number(whole)
    .int(whole)
    .min(least, whole)
    .max(LIMITS.unitsPerLine, `${label} can be at most ${figure(LIMITS.unitsPerLine)}.`);
}

/** What a person typed, as a number for `quantity` to judge. Anything but plain digits is NaN: no "1e3" or "0x10". */
export function typedNumber(digits: string): number {
  return /^\s*-?\d+\s*$/.test(digits) ? Number(digits) : NaN;
}

/** A number field holds what was typed, for the field's own rule to judge. */
export function typed<T>(schema: z.ZodType<T, number>): z.ZodType<T, string> {
  return z.string().transform(typedNumber).pipe(schema);
}

export const reason = text('A reason', LIMITS.address);
export const lot = optionalText('Lot', LIMITS.code);
export const carrier = text('Carrier');
export const trackingRef = optionalText('Tracking reference');
export const email = z
  .string('E-mail is required.')
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, 'Enter a valid e-mail address.');

const orderLine = {
  position: z.int().min(0),
  productId: z.string('Choose a product.').pipe(id),
  qtyOrdered: quantity('Quantity'),
};

/** What an admin may set on each kind of record. Forms, imports and the server all check with these. */
export const FIELDS = {
  users: z.strictObject({
    email,
    displayName: text('Name'),
    role: z.enum(['admin', 'staff'], 'Role must be admin or staff.'),
    active: z.boolean(),
  }),
  organisations: z.strictObject({
    name: optionalText('Name'),
    address: optionalParagraph('Address'),
    contact: optionalText('Contact'),
    logoId: id.nullable(),
  }),
  logos: z.strictObject({
    dataUri: z
      .string()
      .max(LIMITS.logoLength, 'The logo is too large.')
      .regex(
        /^data:image\/(png;base64,iVBORw0KGg|jpeg;base64,\/9j\/)[A-Za-z0-9+/]+=*$/,
        'The logo must be a PNG or JPEG picture.',
      ),
    width: z.int().min(1).max(4000),
    height: z.int().min(1).max(4000),
  }),
  products: z.strictObject({
    sku: text('SKU', LIMITS.barcode),
    name: text('Name'),
    barcode: orBlank(scannable('Barcode', LIMITS.barcode)),
    cartonBarcode: orBlank(scannable('Carton barcode', LIMITS.barcode)),
    unit: text('Unit', LIMITS.code),
    packSize: quantity('Pack size').nullable(),
    active: z.boolean(),
  }),
  bins: z.strictObject({
    code: scannable('Bin code', LIMITS.code).min(1, 'Bin code is required.'),
    barcode: scannable('Barcode', LIMITS.barcode).min(1, 'Barcode is required.'),
    zone: words('Zone', LIMITS.name, ONE_LINE),
    kind: z.enum(['storage', 'receiving', 'tote', 'dispatch'], 'Kind must be storage, receiving, tote or dispatch.'),
    active: z.boolean(),
  }),
  purchaseOrders: z.strictObject({
    number: text('Order number', LIMITS.code),
    supplier: text('Supplier'),
    allowOverReceipt: z.boolean(),
  }),
  poLines: z.strictObject({ poId: id, ...orderLine }),
  salesOrders: z.strictObject({
    number: text('Order number', LIMITS.code),
    customer: text('Customer'),
    address: optionalParagraph('Delivery address'),
    reference: optionalText('Customer reference'),
  }),
  soLines: z.strictObject({ soId: id, ...orderLine }),
};

export type EditableTable = keyof typeof FIELDS;
export type Fields<T extends EditableTable> = z.output<(typeof FIELDS)[T]>;

/** The value as the schema reads it, or a refusal that names the first field at fault. */
export function checked<T>(schema: z.ZodType<T>, value: unknown, field?: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issue = result.error.issues[0];
  return refuse('invalid', issue?.message ?? 'Not valid.', field ?? (issue?.path.join('.') || undefined));
}
