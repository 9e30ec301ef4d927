import { type Href, router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Screen } from './screen';
import { EmptyState, LoadingState, OfflineState } from './states';

export type MissingRecordProps = {
  title: string;
  /** What is missing, where the title does not say. */
  noun?: string;
  message?: string;
  back: Href;
  /** Adds a button that leads to `back`. */
  backLabel?: string;
  loading?: boolean;
  offline?: boolean;
};

/** Stands in for a screen whose record is not on the device. */
export function MissingRecord(props: MissingRecordProps): ReactNode {
  const {
    title,
    noun = title,
    message = 'Go back, and search or scan again.',
    back,
    backLabel,
    loading,
    offline,
  } = props;
  const action = backLabel ? { label: backLabel, onPress: () => router.dismissTo(back) } : undefined;
  const missing = <EmptyState icon={SearchX} title={`${noun} not found`} message={message} action={action} />;

  return (
    <Screen title={title} back={back} sync>
      {loading ? <LoadingState /> : offline ? <OfflineState /> : missing}
    </Screen>
  );
}
