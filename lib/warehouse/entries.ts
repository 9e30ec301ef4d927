import { z } from 'zod';
import { NOTE_NUMBER, PACK_BARCODE } from './barcodes';
import * as field from './fields';
import { FIELDS, id, type EditableTable } from './fields';
import { LIMITS } from './limits';
import { REFUSAL_TITLES, type RefusalCode } from './refusal';

export const MOVEMENT_TYPES = ['receive', 'putaway', 'move', 'pick', 'split', 'dispatch', 'adjust'] as const;

const authored = { id, userId: id, at: field.time };

const movementSchema = z.object({
  ...authored,
  type: z.enum(MOVEMENT_TYPES),
  packId: id,
  productId: id,
  qty: field.quantity('Quantity', -LIMITS.unitsPerLine),
  fromBinId: id.nullable().default(null),
  toBinId: id.nullable().default(null),
  refId: id.nullable().default(null),
  reason: field.optionalText('The reason', LIMITS.address).default(null),
});

/** What only the device knows of a pack that a receive or a split makes. The rules work out the rest. */
const newPackSchema = z.object({
  barcode: z.string().regex(PACK_BARCODE, 'Must be PK and 10 characters of Crockford base-32.'),
  poLineId: id.nullish(),
  lot: field.lot.optional(),
  expiry: field.day.nullish(),
  position: z.int().min(1).max(LIMITS.packsPerReceipt).optional(),
  positionOf: z.int().min(1).max(LIMITS.packsPerReceipt).optional(),
});

export const PAPERS = ['A4', 'Letter'] as const;

const { sku, name, unit } = FIELDS.products.shape;

/** All that a dispatch note says, frozen at dispatch. Carrier and tracking reference belong to its revisions. */
const noteSchema = z.object({
  number: z.string().regex(NOTE_NUMBER),
  /** The day in the warehouse's own time zone, so that every device prints the same one. */
  date: field.day,
  paper: z.enum(PAPERS),
  sender: FIELDS.organisations,
  order: FIELDS.salesOrders,
  verifiedBy: FIELDS.users.shape.displayName,
  remark: field.optionalParagraph('Remark'),
  lines: z
    .array(
      z.object({
        soLineId: id,
        sku,
        name,
        unit,
        ordered: field.quantity('Ordered'),
        sent: field.quantity('Sent', 0),
        packs: z
          .array(
            z.object({
              barcode: newPackSchema.shape.barcode,
              qty: field.quantity('Quantity'),
              lot: field.lot,
              expiry: field.day.nullable(),
            }),
          )
          .max(LIMITS.packsPerOrder),
      }),
    )
    .max(LIMITS.linesPerOrder),
});

const record = { table: z.enum(Object.keys(FIELDS) as [EditableTable, ...EditableTable[]]), recordId: id };
/** Checked against FIELDS by the rule, which knows the table. */
const fields = z.record(z.string().max(40), z.union([z.string(), z.number(), z.boolean(), z.null()]));
const scans = z.int().min(0).max(1000);

const editSchema = z.discriminatedUnion('kind', [
  z.object({ ...authored, kind: z.literal('create'), ...record, fields }),
  z.object({ ...authored, kind: z.literal('update'), ...record, fields }),
  z.object({ ...authored, kind: z.literal('delete'), ...record }),
  z.object({
    ...authored,
    kind: z.literal('receipt'),
    receiptId: id,
    poId: id.nullable(),
    deliveryNote: field.optionalText('Delivery note number', LIMITS.barcode),
    packSizes: z.array(z.object({ poLineId: id, packSize: field.quantity('Pack size') })).max(LIMITS.linesPerOrder),
    refused: z
      .array(z.object({ poLineId: id, qty: field.quantity('Damaged'), reason: field.reason }))
      .max(LIMITS.linesPerOrder),
  }),
  z.object({ ...authored, kind: z.literal('closeShort'), poId: id, reason: field.reason }),
  z.object({ ...authored, kind: z.literal('reopenPurchaseOrder'), poId: id }),
  z.object({ ...authored, kind: z.literal('cancelPurchaseOrder'), poId: id }),
  z.object({ ...authored, kind: z.literal('cancelSalesOrder'), soId: id }),
  z.object({ ...authored, kind: z.literal('releaseShort'), soId: id, reason: field.reason }),
  z.object({ ...authored, kind: z.literal('orderRest'), soId: id, restOrderId: id }),
  z.object({ ...authored, kind: z.literal('resumePicking'), soId: id }),
  z.object({ ...authored, kind: z.literal('pickScans'), soId: id, accepted: scans, errors: scans }),
  z.object({
    ...authored,
    kind: z.literal('dispatch'),
    dispatchId: id,
    soId: id,
    carrier: field.carrier,
    trackingRef: field.trackingRef,
    note: noteSchema,
  }),
  z.object({
    ...authored,
    kind: z.literal('reviseDispatch'),
    dispatchId: id,
    carrier: field.carrier.optional(),
    trackingRef: field.trackingRef.optional(),
  }),
  z.object({
    ...authored,
    kind: z.literal('advanceDispatch'),
    dispatchId: id,
    status: z.enum(['shipped', 'delivered']),
  }),
  z.object({
    ...authored,
    kind: z.literal('labelsSent'),
    packs: z.array(z.object({ id, qty: field.quantity('Quantity') })).max(LIMITS.pushEntries),
  }),
  z.object({
    ...authored,
    kind: z.literal('settle'),
    rejectionId: id,
    how: z.enum(['putBack', 'tryAgain', 'bookAsDone', 'adjusted']),
  }),
]);

const envelope = {
  deviceId: field.text('deviceId', 64),
  /** Neighbours that share it stand or fall together. */
  actionId: z.string().max(64).optional(),
  /** An admin is sending another user's work. */
  onBehalf: z.boolean().optional(),
  /** Set when resending after a restore: the answer that the action had. */
  answeredBefore: z.enum(['applied', ...(Object.keys(REFUSAL_TITLES) as RefusalCode[])]).optional(),
};

export const movementEntrySchema = z.object({
  ...envelope,
  movement: movementSchema,
  /** The pack's last Movement as the device knew it. */
  basedOn: id.optional(),
  pack: newPackSchema.optional(),
});

export const editEntrySchema = z.object({ ...envelope, edit: editSchema });

export type MovementFacts = z.output<typeof movementSchema>;
export type NewPack = z.output<typeof newPackSchema>;
export type Note = z.output<typeof noteSchema>;
export type NoteLine = Note['lines'][number];
export type Edit = z.output<typeof editSchema>;
export type EditOf<K extends Edit['kind']> = Extract<Edit, { kind: K }>;
export type MovementEntry = z.output<typeof movementEntrySchema>;
export type EditEntry = z.output<typeof editEntrySchema>;
export type Entry = MovementEntry | EditEntry;

/** An entry's Movement or edit, for the id, author and time that both have. */
export function bodyOf(entry: Entry): MovementFacts | Edit {
  return 'movement' in entry ? entry.movement : entry.edit;
}

export function schemaFor(entry: object): z.ZodType<Entry> {
  return 'edit' in entry && !('movement' in entry) ? editEntrySchema : movementEntrySchema;
}

/** The first edit of that kind among an action's entries. */
export function editIn<K extends Edit['kind']>(entries: readonly Entry[], kind: K): EditOf<K> | undefined {
  return entries.map(bodyOf).find((body): body is EditOf<K> => 'kind' in body && body.kind === kind);
}
