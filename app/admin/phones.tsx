import { useQuery } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { QrCode } from '@/components/admin/qr-code';
import { Panel } from '@/components/card';
import { Screen } from '@/components/screen';
import { EmptyState, ErrorState, LoadingState, OfflineState } from '@/components/states';
import { Text } from '@/components/text';
import { callServer, ServerError } from '@/lib/live/server-calls';

function SetUpCode(): ReactNode {
  const { data, error, refetch } = useQuery({
    queryKey: ['/setup'],
    queryFn: () => callServer<{ url: string | null }>('GET', '/setup'),
  });
  if (!data) {
    if (!error) return <LoadingState />;
    if (error instanceof ServerError && error.status === 0)
      return <OfflineState message="The set-up code comes from the server." onRetry={refetch} />;
    return <ErrorState message={error.message} onRetry={refetch} />;
  }
  if (data.url === null) {
    return (
      <EmptyState
        icon={Smartphone}
        title="Phones cannot reach this server"
        message="It listens only on its own computer. Start it with HOST=0.0.0.0, or set PUBLIC_URL to the address that phones use."
        action={{ label: 'Check again', onPress: refetch }}
      />
    );
  }
  return (
    <>
      <Panel>
        <QrCode text={data.url} label="Set-up code" />
        <Text variant="code" center selectable>
          {data.url}
        </Text>
      </Panel>
      <Text center>Open the app on the phone, choose “Scan set-up code”, and point it at this.</Text>
      <Text variant="small" center>
        The code holds only the address. Each person then signs in with their own e-mail.
      </Text>
    </>
  );
}

export default function PhonesScreen(): ReactNode {
  return (
    <Screen title="Phones" back="/admin">
      <SetUpCode />
    </Screen>
  );
}
