import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecord } from '@/components/missing-record';
import { ReceiptPacks } from '@/components/receiving/receipt-packs';
import { useFetched } from '@/lib/live/older-records';
import { useRecord } from '@/lib/live/records';

export default function ReceiptDetail(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const fetched = useFetched('receipts', id);
  const receipt = useRecord('receipts', id);
  if (!receipt)
    return (
      <MissingRecord
        back="/receive"
        backLabel="Open orders"
        title="Receipt"
        message="If the server refused it, it is under Needs attention."
        {...fetched}
      />
    );
  return <ReceiptPacks key={id} receipt={receipt} />;
}
