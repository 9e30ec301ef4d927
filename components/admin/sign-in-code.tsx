import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Panel } from '@/components/card';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { callServer } from '@/lib/live/server-calls';
import { UNCONFIRMED_SEQ, type User } from '@/lib/warehouse/records';

/** For a colleague who cannot get the e-mail. */
export function SignInCode({ user }: { user: User }): ReactNode {
  const { data, error, isPending, mutate, reset } = useMutation({
    mutationFn: () => callServer<{ code: string; expiresAt: string }>('POST', `/users/${user.id}/code`),
    gcTime: 0,
  });
  const unsent = user.seq >= UNCONFIRMED_SEQ;
  if (!user.active) return null;
  return (
    <>
      <Button
        kind="secondary"
        compact
        icon={KeyRound}
        label="Issue a sign-in code"
        disabled={unsent}
        busy={isPending}
        onPress={() => mutate()}
      />
      {unsent && <Notice message="A code can be issued once this user has reached the server." />}
      <Notice tone="danger" message={error?.message} />
      {data && (
        <Sheet title="Sign-in code" onClose={reset} footer={<Button label="Done" onPress={reset} />}>
          <Panel>
            <Text variant="title" center>
              {user.displayName}
            </Text>
            <Text variant="quantityLarge" center selectable>
              {data.code}
            </Text>
            <Text variant="small" center>
              Works once, until {format(data.expiresAt, 'HH:mm')}
            </Text>
          </Panel>
          <Text center>On the sign-in screen they enter {user.email}, choose “I have a code”, and type this.</Text>
        </Sheet>
      )}
    </>
  );
}
