import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import type { Label, PackLabel } from '@/lib/printing/labels/label';
import type { Media } from '@/lib/printing/labels/stocks';
import { counted, figure } from '@/lib/warehouse/wording';

/** Offers the labels of split parents whose boxes still show the old quantity. */
export function ParentOffer({ parents, onAdd }: { parents: PackLabel[]; onAdd: () => void }): ReactNode {
  const [first] = parents;
  if (!first) return null;
  const message =
    parents.length === 1
      ? `The pack that was split, ${first.barcode}, now holds ${figure(first.qty)}\u00a0${first.unit}.`
      : `${counted(parents.length, 'pack')} that were split now hold less than their labels say.`;
  return (
    <Notice tone="warning" message={message}>
      <Button
        compact
        kind="secondary"
        label={parents.length === 1 ? 'Add its new label' : 'Add their new labels'}
        onPress={onAdd}
      />
    </Notice>
  );
}

export function TooLongNotice({ labels, media }: { labels: Label[]; media: Media }): ReactNode {
  const [first] = labels;
  if (first?.kind !== 'bin') return null;
  const others = labels.length > 1 ? ` and ${counted(labels.length - 1, 'other bin')}` : '';
  return (
    <Notice
      tone="warning"
      title={`${first.code}${others} cannot go on ${media.name}`}
      message="The bars would be too thin to scan. Choose a wider label, or give the bin a shorter barcode."
    />
  );
}
