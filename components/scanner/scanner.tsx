import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ReactNode, useContext, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/button';
import { FieldBox } from '@/components/field-frame';
import { Input } from '@/components/input';
import { Notice } from '@/components/notice';
import { Box } from '@/components/plain';
import { ScrollToTop } from '@/components/screen';
import { Text } from '@/components/text';
import { colors, radii, space } from '@/lib/theme';

import { KeyCatcher } from './key-catcher';
import { useScanListener } from './scan-listener';
import { type ScanHandler, type ScanResult, useScanQueue } from './use-scan-queue';
import { Viewfinder } from './viewfinder';

/** The header pill and a verdict's own height. */
const OUT_OF_SIGHT_ABOVE = 220;

type Props = {
  /** What to scan next: "Scan a pack". */
  prompt: string;
  onScan: ScanHandler;
};

/** The one scanner: camera, typing and handheld scanners all end in `onScan`, whose verdict it shows. */
export function Scanner({ prompt, onScan }: Props): ReactNode {
  'use memo';
  const [typed, setTyped] = useState('');
  const [focused, setFocused] = useState(false);
  const [result, setResult] = useState<ScanResult | null>(null);
  const box = useRef<View>(null);
  const scrollToTop = useContext(ScrollToTop);
  const enqueue = useScanQueue(onScan, show);
  const active = useScanListener(enqueue);

  function show(next: ScanResult): void {
    setResult(next);
    // A handheld scan also works with the scanner scrolled away, and its verdict has to be seen.
    box.current?.measureInWindow((_x, y, _width, height) => y + height < OUT_OF_SIGHT_ABOVE && scrollToTop());
  }

  function submit(): void {
    enqueue(typed);
    setTyped('');
  }

  return (
    <View ref={box} style={[styles.box, result?.ok === false && styles.refused]}>
      <Box style={styles.prompt}>
        <ScanBarcode size={24} color={colors.navy} />
        <Text variant="title" aria-live="polite" style={styles.words}>
          {prompt}
        </Text>
      </Box>
      <Viewfinder active={active} onCode={enqueue} />
      <FieldBox focused={focused}>
        <Input
          aria-label="Type a code"
          placeholder="Or type a code"
          autoCapitalize="none"
          enterKeyHint="go"
          submitBehavior="submit"
          blurOnSubmit={false}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={typed === '' && styles.empty}
        />
        <IconButton label="Enter code" icon={ArrowRight} onPress={submit} />
      </FieldBox>
      {result && <Notice key={result.id} tone={result.tone} message={result.message} />}
      {active && <KeyCatcher />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: 10,
    padding: space.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.navy,
    backgroundColor: colors.white,
  },
  refused: { borderColor: colors.danger },
  prompt: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: 2 },
  words: { flexShrink: 1, fontSize: 18 },
  empty: { fontWeight: '400' },
});
