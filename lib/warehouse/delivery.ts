import { z } from 'zod';
import type { DeliveredLine } from './actions/receiving';
import type { Records } from './indexes';
import { packCount } from './pack-plan';
import type { OrderLine } from './queries/purchase-orders';
import type { POLine, PurchaseOrder } from './records';
import { attempt, type Refusal } from './refusal';
import { outstanding, requirePackLimit, requireRoom } from './rules/receiving';

/** More packs than this are more often a mistyped pack size than a delivery. */
export const MANY_PACKS = 100;

const count = z.int().min(1);

const chosenLineSchema = z.object({
  poLineId: z.string(),
  /** What was counted. An admin may give the line another product in the meantime. */
  productId: z.string(),
  rows: z.array(z.object({ qty: count, packSize: count, lot: z.string().nullish(), expiry: z.string().nullish() })),
  packSizeAssumed: z.boolean().optional(),
  refused: z.object({ qty: count, reason: z.string() }).nullish(),
});

/** A delivery that is being put together. Its receipt's id is drawn first, so it can book only once. */
export const deliveryDraftSchema = z.object({
  receiptId: z.string(),
  deliveryNote: z.string(),
  lines: z.array(chosenLineSchema),
});

export type ChosenLine = z.output<typeof chosenLineSchema>;
export type DeliveryDraft = z.output<typeof deliveryDraftSchema>;

/** The draft's lines by their id. It has none if the app died between booking it and forgetting it. */
export function chosenLines(records: Records, draft: DeliveryDraft | null): Map<string, ChosenLine> {
  if (!draft || records.get('receipts', draft.receiptId)) return new Map();
  const standing = draft.lines.filter(
    ({ poLineId, productId }) => records.get('poLines', poLineId)?.productId === productId,
  );
  return new Map(standing.map((line) => [line.poLineId, line]));
}

/** All that is outstanding, at the product's last pack size, or else as one pack. */
export function wholeLine({ line, product }: OrderLine): ChosenLine {
  const qty = outstanding(line);
  return {
    poLineId: line.id,
    productId: product.id,
    rows: [{ qty, packSize: product.packSize ?? qty }],
    packSizeAssumed: product.packSize === null,
  };
}

/** True if a tick would choose the same again, so that taking the line out loses nothing. */
export function isWholeLine({ rows: [row, ...others], refused }: ChosenLine, { line, product }: OrderLine): boolean {
  const plain = !refused && others.length === 0 && !row?.lot && !row?.expiry;
  return plain && row?.qty === outstanding(line) && row.packSize === product.packSize;
}

export interface LineInDelivery extends OrderLine {
  chosen: ChosenLine;
}

/** The chosen lines in the order's sequence. `withTheRest` adds every other line that still waits. */
export function linesInDelivery(
  lines: readonly OrderLine[],
  chosen: ReadonlyMap<string, ChosenLine>,
  withTheRest = false,
): LineInDelivery[] {
  return lines.flatMap((item) => {
    const entry = chosen.get(item.line.id) ?? (withTheRest && outstanding(item.line) > 0 ? wholeLine(item) : undefined);
    return entry ? { ...item, chosen: entry } : [];
  });
}

type Packed = Pick<DeliveredLine, 'rows'>;

export function unitsIn({ rows }: Packed): number {
  return rows.reduce((sum, row) => sum + row.qty, 0);
}

export function packsIn(lines: Iterable<Packed>): number {
  return packCount(Array.from(lines).flatMap(({ rows }) => rows));
}

function refusalOf(check: () => void): Refusal | null {
  const outcome = attempt(check);
  return outcome.ok ? null : outcome.refusal;
}

/** What the rules would say to booking that on the line, so that a form can say it first. */
export function lineObstacle(records: Records, order: PurchaseOrder, line: POLine, delivered: Packed): Refusal | null {
  return refusalOf(() => requireRoom(records, order, line, unitsIn(delivered))) ?? packLimitObstacle([delivered]);
}

export function packLimitObstacle(lines: Iterable<Packed>): Refusal | null {
  return refusalOf(() => requirePackLimit(packsIn(lines)));
}
