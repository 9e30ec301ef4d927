import { z } from 'zod';
import { isOnHand, type Holdings } from '@/lib/warehouse/indexes';
import { compareText } from '@/lib/warehouse/ordering';
import type { Pack } from '@/lib/warehouse/records';
import { binLabel, packLabel, type Label, type PackLabel } from './label';

/** What a set of labels is for. */
export const labelSubject = z.union([
  z.object({ packIds: z.array(z.string()) }),
  z.object({ receiptId: z.string() }),
  z.object({ binIds: z.array(z.string()) }),
]);

export type LabelSubject = z.infer<typeof labelSubject>;

export interface SubjectLabels {
  labels: Label[];
  /** The packs that these were split from. Their boxes may still show the quantity before the split. */
  parents: { label: PackLabel; outdated: boolean }[];
  /** How many of the packs or bins asked for are empty, or not on this device. */
  leftOut: number;
}

function present<T>(rows: (T | undefined)[]): T[] {
  return rows.filter((row) => row !== undefined);
}

function packLabels(records: Holdings, packs: Pack[]): PackLabel[] {
  return present(packs.filter((pack) => pack.qty > 0).map((pack) => packLabel(records, pack)));
}

/** As the boxes stand on the dock: line by line, then "1 of 3", "2 of 3". */
export function inReceiptOrder(records: Holdings, packs: Pack[]): Pack[] {
  const line = (pack: Pack): number => (pack.poLineId && records.get('poLines', pack.poLineId)?.position) || 0;
  return packs
    .map((pack) => ({ pack, line: line(pack) }))
    .sort(
      (a, b) =>
        a.line - b.line ||
        compareText(a.pack.productId, b.pack.productId) ||
        compareText(a.pack.receiptId ?? '', b.pack.receiptId ?? '') ||
        (a.pack.position ?? 0) - (b.pack.position ?? 0),
    )
    .map(({ pack }) => pack);
}

function parentsOf(records: Holdings, packs: Pack[]): SubjectLabels['parents'] {
  const ids = new Set(packs.map((pack) => pack.parentPackId));
  for (const pack of packs) ids.delete(pack.id);
  return [...ids].flatMap((id) => {
    const parent = id ? records.get('packs', id) : undefined;
    const label = parent && isOnHand(parent) && packLabel(records, parent);
    return label ? [{ label, outdated: parent.labelSentAt === null }] : [];
  });
}

/** Names a print job and its file. */
export function titleOf(labels: Label[]): string {
  const [first] = labels;
  if (first?.kind === 'bin') return labels.length === 1 ? `Bin ${first.code}` : 'Bin labels';
  if (first && labels.length === 1) return `Label ${first.barcode}`;
  const order = first?.poNumber;
  return order && labels.every((label) => label.kind === 'pack' && label.poNumber === order)
    ? `Labels ${order}`
    : 'Pack labels';
}

export function labelsOf(records: Holdings, subject: LabelSubject): SubjectLabels {
  if ('binIds' in subject) {
    const ids = [...new Set(subject.binIds)];
    const labels = present(ids.map((id) => records.get('bins', id))).map(binLabel);
    return { labels, parents: [], leftOut: ids.length - labels.length };
  }
  if ('receiptId' in subject) {
    const packs = records.find('packsByReceipt', subject.receiptId);
    const labels = packLabels(records, inReceiptOrder(records, packs.filter(isOnHand)));
    return { labels, parents: [], leftOut: packs.length - labels.length };
  }
  const ids = [...new Set(subject.packIds)];
  const packs = present(ids.map((id) => records.get('packs', id)));
  const labels = packLabels(records, packs);
  return { labels, parents: parentsOf(records, packs), leftOut: ids.length - labels.length };
}
