import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/button';
import { DOUBLE_TAP_MS } from '@/components/use-single-press';

type Props = Pick<ButtonProps, 'onPress' | 'disabled' | 'busy'> & { makesPacks: boolean };

/** Books a delivery. It is deaf at first, since the second half of a double tap on the screen before can land on it. */
export function ReceiveButton({ makesPacks, ...button }: Props): ReactNode {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  const face = makesPacks ? { label: 'Receive and print', icon: Printer } : { label: 'Record damage' };
  return <Button {...face} {...button} style={!ready && styles.deaf} />;
}

const styles = StyleSheet.create({
  deaf: { pointerEvents: 'none' },
});
