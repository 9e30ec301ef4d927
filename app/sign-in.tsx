import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { FactRow } from '@/components/fact-row';
import { Notice } from '@/components/notice';
import { Cover } from '@/components/shell/cover';
import { offerOpenedLink } from '@/components/shell/link-offer';
import { ServerForm } from '@/components/shell/server-form';
import { SignInForm } from '@/components/shell/sign-in-form';
import { usePageTitle } from '@/lib/device/page';
import { useSession } from '@/lib/live/session';

export default function SignInScreen(): ReactNode {
  const { phase, user, notice, serverUrl } = useSession();
  const [changingServer, setChangingServer] = useState(false);
  const signedIn = phase === 'first-sync' || phase === 'ready';
  usePageTitle('Sign in');

  useEffect(() => {
    if (signedIn) router.dismissTo('/');
  }, [signedIn]);

  useEffect(() => {
    if (user) offerOpenedLink(user);
  }, [user]);

  if (signedIn) return null;
  return (
    <Cover>
      <Notice tone="warning" message={notice} />
      {phase === 'needs-server' || changingServer ? (
        <ServerForm current={serverUrl} onDone={() => setChangingServer(false)} />
      ) : (
        <>
          <SignInForm />
          {Platform.OS !== 'web' && (
            <FactRow label="Server" value={serverUrl} onPress={() => setChangingServer(true)} />
          )}
        </>
      )}
    </Cover>
  );
}
