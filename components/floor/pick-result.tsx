import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { openLabels } from '@/components/printing/open-labels';
import { useRecords } from '@/lib/live/records';
import { orderPickedFor } from '@/lib/warehouse/queries/floor-words';
import { labelsOwedBy, splitLabelsToPrint } from '@/lib/warehouse/queries/pick-task';
import { counted, figure } from '@/lib/warehouse/wording';

import type { PickResult } from './use-pick';

function PrintButton({ packIds, label }: { packIds: string[]; label: string }): ReactNode {
  if (packIds.length === 0) return null;
  const print = (): void => openLabels({ packIds }, { printAtOnce: true });
  return <Button compact kind="secondary" icon={Printer} label={label} onPress={print} />;
}

/** What a pick came to. After a split it offers both labels, and the next scan carries on without them. */
export function PickResultNotice({ soId, result }: { soId: string; result: PickResult }): ReactNode {
  const picked = useRecords(
    (records) => {
      const child = result.ok ? records.get('packs', result.packId) : undefined;
      if (!result.ok || !child || orderPickedFor(records, child)?.id !== soId) return undefined;
      const parent = result.parentId ? records.get('packs', result.parentId) : undefined;
      return { child, parent, owed: labelsOwedBy(records, child).map(({ id }) => id) };
    },
    [result, soId],
  );
  if (!result.ok) return <Notice tone="danger" message={result.message} />;
  // The pick was rejected or put back since.
  if (!picked) return null;
  const { child, parent, owed } = picked;
  if (!parent) return <Notice tone="success" message={result.message} />;
  return (
    <Notice
      tone="success"
      title={result.message}
      message={`New pack ${child.barcode} goes in the tote: label it, or write the code on it. ${parent.barcode} keeps ${figure(parent.qty)}.`}
    >
      <PrintButton packIds={owed} label={owed.length > 1 ? 'Print both labels' : 'Print label'} />
    </Notice>
  );
}

/** The labels of all the order's splits that were not printed as they happened, unless `result` offers just those. */
export function SplitLabelsButton({ soId, result }: { soId: string; result?: PickResult | null }): ReactNode {
  'use memo';
  const packIds = useRecords((records) => splitLabelsToPrint(records, soId), [soId]);
  if (result?.ok && packIds.every((id) => id === result.packId || id === result.parentId)) return null;
  return <PrintButton packIds={packIds} label={`Print ${counted(packIds.length, 'split label')}`} />;
}
