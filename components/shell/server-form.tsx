import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { ScanSheet } from '@/components/scanner/scan-button';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useSinglePress } from '@/components/use-single-press';
import { setServerUrl } from '@/lib/live/session';
import type { Outcome } from '@/lib/warehouse/refusal';

/** A phone asks once where its warehouse's server is. */
export function ServerForm({ current, onDone }: { current: string | null; onDone: () => void }): ReactNode {
  const [address, setAddress] = useState(current ?? '');
  const [error, setError] = useState<string | null>(null);
  const [scanning, setScanning] = useState(false);

  async function connect(url: string): Promise<Outcome<unknown>> {
    setAddress(url);
    const outcome = await setServerUrl(url);
    setError(outcome.ok ? null : outcome.refusal.message);
    if (outcome.ok) onDone();
    return outcome;
  }
  const submit = useSinglePress(() => connect(address));

  return (
    <>
      <Text center>Scan the set-up code on your administrator’s screen, or type your server’s address.</Text>
      <Button kind="secondary" icon={QrCode} label="Scan set-up code" onPress={() => setScanning(true)} />
      <TextField
        label="Server address"
        placeholder="https://stock.example.com"
        inputMode="url"
        autoCapitalize="none"
        scans="keep"
        value={address}
        error={error}
        onChangeText={setAddress}
        onSubmitEditing={submit.press}
      />
      <Button label="Connect" busy={submit.running} onPress={submit.press} />
      {current ? <Button kind="secondary" label="Keep this server" onPress={onDone} /> : null}
      {scanning && <ScanSheet label="Scan the set-up code" onScan={connect} onClose={() => setScanning(false)} />}
    </>
  );
}
