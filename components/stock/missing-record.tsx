import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Screen } from '@/components/screen';
import { EmptyState, LoadingState, OfflineState } from '@/components/states';

type Props = { title: string; loading?: boolean; offline?: boolean };

export function MissingRecord({ title, loading, offline }: Props): ReactNode {
  const missing = (
    <EmptyState icon={SearchX} title={`${title} not found`} message="Go back, and search or scan again." />
  );
  return (
    <Screen title={title} back="/stock">
      {loading ? <LoadingState /> : offline ? <OfflineState /> : missing}
    </Screen>
  );
}
