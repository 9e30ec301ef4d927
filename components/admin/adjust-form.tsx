import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/button';
import { confirmDiscard } from '@/components/confirm';
import { FormNumber, FormText } from '@/components/form-fields';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { PackCard } from '@/components/stock/pack-card';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { useRecords } from '@/lib/live/records';
import { adjustPack, countedQuantity } from '@/lib/warehouse/actions/storing';
import { reason, typed, typedNumber } from '@/lib/warehouse/fields';
import { isOnHand } from '@/lib/warehouse/indexes';
import { orderPickedFor } from '@/lib/warehouse/queries/floor-words';
import type { Pack } from '@/lib/warehouse/records';
import { figure } from '@/lib/warehouse/wording';

import { useAdminForm } from './use-admin-form';

const schema = z.object({ qty: typed(countedQuantity), reason });

function changeInWords(held: number, counted: number): string | undefined {
  if (!(counted >= 0) || counted === held) return undefined;
  if (counted === 0) return `All ${figure(held)} are written off.`;
  return `${figure(Math.abs(counted - held))} ${counted > held ? 'more' : 'fewer'} than the ${figure(held)} booked.`;
}

type Props = { pack: Pack; onAdjusted: (summary: string) => void; onOtherPack: () => void };

export function AdjustForm({ pack, onAdjusted, onOtherPack }: Props): ReactNode {
  // A count holds for the pack as it was when counted. If a scan overtakes it, the rules refuse it once.
  const [counted, setCounted] = useState(pack);
  const onHand = isOnHand(pack);
  const held = onHand ? pack.qty : 0;
  const form = useAdminForm(schema, { qty: pack.status === 'dispatched' ? String(pack.qty) : '', reason: '' });
  const { unit, order } = useRecords(
    (records) => ({ unit: records.get('products', pack.productId)?.unit, order: orderPickedFor(records, pack) }),
    [pack],
  );
  const hint = changeInWords(held, typedNumber(useWatch({ control: form.control, name: 'qty' })));
  const { isDirty } = form.formState;
  useLeaveGuard(isDirty);

  async function startOver(): Promise<void> {
    if (!isDirty || (await confirmDiscard('Discard this count?'))) onOtherPack();
  }

  async function save(): Promise<void> {
    const saved = await form.save((fields) => adjustPack(counted, fields.qty, fields.reason));
    if (!saved) return setCounted(pack);
    const qty = figure(saved.fields.qty);
    onAdjusted(
      onHand
        ? `${pack.barcode} went from ${figure(held)} to ${qty}.`
        : `${pack.barcode} is back in RECEIVING with ${qty}. Put it away.`,
    );
  }

  return (
    <Screen
      title="Adjust"
      back="/admin"
      sync
      footer={
        <>
          <Notice tone="danger" message={form.problem} />
          <Button label={onHand ? 'Adjust stock' : 'Bring back'} onPress={save} />
        </>
      }
    >
      <PackCard pack={pack} onPress={undefined} />
      {!onHand && <Notice message="This pack is not in the warehouse. What comes back is booked into RECEIVING." />}
      {order && (
        <Notice tone="warning" message={`This pack is picked for ${order.number}, whose line changes with it.`} />
      )}
      <FormNumber
        control={form.control}
        name="qty"
        label={onHand ? 'Counted quantity' : 'Quantity back'}
        suffix={unit}
        hint={onHand ? hint : undefined}
      />
      <FormText
        control={form.control}
        name="reason"
        label="Reason"
        hint="It stays in the pack’s history, with your name."
      />
      <Button compact kind="secondary" label="Another pack" onPress={startOver} />
    </Screen>
  );
}
