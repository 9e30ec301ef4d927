import { QueryClientProvider } from '@tanstack/react-query';
import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { Button } from '@/components/button';
import { cancelQuestion } from '@/components/confirm';
import { MessageHost } from '@/components/message-host';
import { Notice } from '@/components/notice';
import { AppRoot } from '@/components/shell/app-root';
import { Cover } from '@/components/shell/cover';
import { Gate } from '@/components/shell/gate';
import { RejectionWatch } from '@/components/shell/rejection-watch';
import { clearToast, messageOf } from '@/components/toast';
import { startApp } from '@/lib/live/running-device';
import { queryClient } from '@/lib/live/server-calls';
import { useSession } from '@/lib/live/session';
import { colors } from '@/lib/theme';

export default function RootLayout(): ReactNode {
  const { phase, user } = useSession();
  const userId = user?.id;

  useEffect(() => {
    void startApp();
  }, []);

  // What was said to one person must not stay on the screen for the next.
  useEffect(
    () => () => {
      cancelQuestion();
      clearToast();
    },
    [userId],
  );

  return (
    <AppRoot>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="dark" />
        <Stack
          screenOptions={{
            headerShown: false,
            animation: 'slide_from_right',
            contentStyle: { backgroundColor: colors.page },
          }}
          screenLayout={({ route, children }) => <Gate route={route.name}>{children}</Gate>}
        />
        {phase === 'ready' && userId && <RejectionWatch userId={userId} />}
        <MessageHost />
      </QueryClientProvider>
    </AppRoot>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Cover>
      <Notice tone="danger" title="This screen stopped working" message={messageOf(error)} />
      <Notice message="Every scan that was shown as done is saved on this device." />
      <Button label="Try again" onPress={retry} />
    </Cover>
  );
}
