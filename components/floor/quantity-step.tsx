import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { Notice } from '@/components/notice';
import { HandheldScans } from '@/components/scanner/handheld-scans';
import { Sheet } from '@/components/sheet';
import { PackCard } from '@/components/stock/pack-card';
import { NumberField } from '@/components/text-field';
import { useSinglePress } from '@/components/use-single-press';
import { useRecord } from '@/lib/live/records';
import { dayInWords, isExpired, localDay } from '@/lib/warehouse/days';
import { typedNumber } from '@/lib/warehouse/fields';
import { remaining } from '@/lib/warehouse/rules/picking';
import { figure } from '@/lib/warehouse/wording';

import type { PickSteps, Taking } from './use-pick';

/** Asks how much of the scanned pack goes into the tote. */
export function QuantityStep({ taking, steps }: { taking: Taking; steps: PickSteps }): ReactNode {
  'use memo';
  const { pack, lineId, typed, error } = taking;
  const line = useRecord('soLines', lineId);
  const unit = useRecord('products', pack.productId)?.unit;
  const take = useSinglePress(steps.take);
  const needed = line ? remaining(line) : 0;
  const qty = typedNumber(typed);
  const splits = qty > 0 && qty < pack.qty && qty <= needed;
  return (
    <Sheet
      title="How many?"
      onClose={steps.cancel}
      footer={
        <Columns>
          <Button kind="secondary" label="Cancel" onPress={steps.cancel} />
          <Button label="Pick" busy={take.running} onPress={take.press} />
        </Columns>
      }
    >
      <PackCard pack={pack} tone="info" onPress={undefined} />
      {pack.expiry && isExpired(pack, localDay(new Date())) && (
        <Notice
          tone="warning"
          title="Expired stock"
          message={`This pack expired on ${dayInWords(pack.expiry)}. Pick it only if the customer takes it.`}
        />
      )}
      <NumberField
        label="Quantity"
        value={typed}
        onChangeText={steps.type}
        suffix={unit}
        error={error}
        hint={`The line needs ${figure(needed)}.${splits ? ` The pack is split, and keeps ${figure(pack.qty - qty)}.` : ''}`}
        enterKeyHint="done"
        onSubmitEditing={take.press}
      />
      <HandheldScans onScan={steps.onScan} />
    </Sheet>
  );
}
