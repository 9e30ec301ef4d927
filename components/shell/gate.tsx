import { Redirect, router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { EmptyState, LoadingState } from '@/components/states';
import { startApp } from '@/lib/live/running-device';
import { useSession } from '@/lib/live/session';
import { syncNow, useSyncStatus } from '@/lib/live/sync-status';
import { figure } from '@/lib/warehouse/wording';

import { Cover } from './cover';
import { confirmSignOut } from './sign-out';

/** Stands before every route, so that a new screen is closed to strangers without being listed anywhere. */
export function Gate({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const { phase, user, problem, otherTab } = useSession();
  if (phase === 'opening') {
    return (
      <Cover>
        <LoadingState message="Opening…" />
      </Cover>
    );
  }
  if (phase === 'failed') {
    return (
      <Cover>
        {otherTab ? (
          <Notice message={problem} />
        ) : (
          <Notice tone="danger" title="The app could not open" message={problem} />
        )}
        <Button label={otherTab ? 'Use it here' : 'Try again'} onPress={() => startApp()} />
      </Cover>
    );
  }
  if (route === 'sign-in') return children;
  if (phase === 'first-sync') return <FirstSync />;
  if (phase !== 'ready') return <Redirect href="/sign-in" />;
  if (route.split('/')[0] === 'admin' && user?.role !== 'admin') return <AdminsOnly />;
  return children;
}

function FirstSync(): ReactNode {
  const { progress, problem } = useSession();
  const { pending } = useSyncStatus();
  return (
    <Cover>
      <LoadingState message={`Fetching the warehouse…${progress ? ` ${figure(progress)} records` : ''}`} />
      {problem ? (
        <>
          <Notice tone="warning" message={problem} />
          <Button label="Try again" onPress={() => syncNow()} />
          <Button kind="secondary" label="Sign out" onPress={() => confirmSignOut(pending)} />
        </>
      ) : null}
    </Cover>
  );
}

function AdminsOnly(): ReactNode {
  return (
    <Screen title="No access">
      <EmptyState
        icon={Lock}
        title="Administrators only"
        message="Ask an administrator if something here needs changing."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
