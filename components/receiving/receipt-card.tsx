import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { openLabels } from '@/components/printing/open-labels';
import { Text } from '@/components/text';
import { useRecords } from '@/lib/live/records';
import { timeInWords } from '@/lib/warehouse/days';
import { skuOf, userNameOf } from '@/lib/warehouse/lookups';
import { hasLabels, totalsOf } from '@/lib/warehouse/queries/receipts';
import type { Receipt } from '@/lib/warehouse/records';
import { counted, figure } from '@/lib/warehouse/wording';

import { receiptBadges } from './badges';

const LINES_NAMED = 3;

export function ReceiptCard({ receipt }: { receipt: Receipt }): ReactNode {
  const { who, what } = useRecords(
    (records) => ({
      who: userNameOf(records, receipt.userId),
      what: receipt.lines
        .slice(0, LINES_NAMED)
        .map(({ qty, productId }) => `${figure(qty)} × ${skuOf(records, productId)}`),
    }),
    [receipt],
  );
  const unnamed = receipt.lines.length - what.length;
  return (
    <Card
      title={timeInWords(receipt.at)}
      detail={receipt.deliveryNote ? `${who} · Delivery note ${receipt.deliveryNote}` : who}
      badge={receiptBadges(totalsOf(receipt))}
      onPress={() => router.navigate(`/receipt/${receipt.id}`)}
      actions={
        hasLabels(receipt) && (
          <Button
            compact
            kind="secondary"
            icon={Printer}
            label="Labels"
            onPress={() => openLabels({ receiptId: receipt.id })}
          />
        )
      }
    >
      <Text variant="strong">
        {[...what, ...(unnamed > 0 ? [`and ${counted(unnamed, 'more line')}`] : [])].join('\n')}
      </Text>
    </Card>
  );
}
