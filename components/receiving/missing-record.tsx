import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Screen } from '@/components/screen';
import { EmptyState, LoadingState, OfflineState } from '@/components/states';

type Props = { noun: string; message: string; loading?: boolean; offline?: boolean };

/** Stands in for a receiving screen whose order, line or receipt is not on the device. */
export function MissingRecord({ noun, message, loading, offline }: Props): ReactNode {
  const action = { label: 'Open orders', onPress: () => router.dismissTo('/receive') };
  return (
    <Screen title={noun} back="/receive" sync>
      {loading ? (
        <LoadingState />
      ) : offline ? (
        <OfflineState />
      ) : (
        <EmptyState icon={SearchX} title={`${noun} not found`} message={message} action={action} />
      )}
    </Screen>
  );
}
