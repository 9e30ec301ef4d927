import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Screen } from '@/components/screen';
import { EmptyState, LoadingState, OfflineState } from '@/components/states';

import { type AdminTable, LISTS } from './lists';

export function MissingRecord({
  table,
  loading,
  offline,
}: {
  table: AdminTable;
  loading?: boolean;
  offline?: boolean;
}): ReactNode {
  const { title, formTitle, path } = LISTS[table];
  const action = { label: `All ${title.toLowerCase()}`, onPress: () => router.dismissTo(path) };
  const missing = (
    <EmptyState
      icon={SearchX}
      title={`${formTitle} not found`}
      message="It was deleted, or has not reached this device yet."
      action={action}
    />
  );
  return (
    <Screen title={formTitle} back={path} sync>
      {loading ? <LoadingState /> : offline ? <OfflineState /> : missing}
    </Screen>
  );
}
