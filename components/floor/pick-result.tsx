import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { openLabels } from '@/components/printing/open-labels';
import { useRecords } from '@/lib/live/records';
import { labelsOwedBy, splitLabelsToPrint } from '@/lib/warehouse/queries/pick-task';
import { counted, figure } from '@/lib/warehouse/wording';

import type { PickResult } from './use-pick';

function PrintButton({ packIds, label }: { packIds: string[]; label: string }): ReactNode {
  if (packIds.length === 0) return null;
  const print = (): void => openLabels({ packIds }, { printAtOnce: true });
  return <Button compact kind="secondary" icon={Printer} label={label} onPress={print} />;
}

/** What a pick came to. After a split it offers both labels, and the next scan carries on without them. */
export function PickResultNotice({ result }: { result: PickResult }): ReactNode {
  const splitId = result.ok ? result.splitId : null;
  const split = useRecords(
    (records) => {
      const child = splitId ? records.get('packs', splitId) : undefined;
      const parent = child?.parentPackId ? records.get('packs', child.parentPackId) : undefined;
      return child && parent && { child, parent, owed: labelsOwedBy(records, child).map(({ id }) => id) };
    },
    [splitId],
  );
  // The server rejected the split, and the order's warning says so.
  if (splitId && !split) return null;
  if (!split) return <Notice tone={result.ok ? 'success' : 'danger'} message={result.message} />;
  const { child, parent, owed } = split;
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

/** The labels of all the order's splits that were not printed as they happened. */
export function SplitLabelsButton({ soId }: { soId: string }): ReactNode {
  const packIds = useRecords((records) => splitLabelsToPrint(records, soId), [soId]);
  return <PrintButton packIds={packIds} label={`Print ${counted(packIds.length, 'split label')}`} />;
}
