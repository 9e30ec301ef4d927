import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { signalRefusal } from '@/lib/device/haptics';
import { colors, radii, shadows, sizes, space } from '@/lib/theme';

import { Button } from './button';
import { Notice } from './notice';
import { Overlay } from './overlay';
import { ScanListener } from './scanner/scan-listener';
import { Text } from './text';
import { TextField } from './text-field';

type Question = { title: string; message?: string; confirmLabel: string; cancelLabel?: string; danger?: boolean };
type Asked = Question & { id: number; needsReason: boolean; answer: (reason: string | null) => void };

const REASON_LIMIT = 200;
const useAsked = create<{ asked: Asked | null }>(() => ({ asked: null }));
let lastId = 0;

function ask(question: Question, needsReason: boolean): Promise<string | null> {
  cancelQuestion();
  return new Promise((resolve) => {
    function answer(reason: string | null): void {
      useAsked.setState({ asked: null });
      resolve(reason);
    }
    useAsked.setState({ asked: { ...question, id: ++lastId, needsReason, answer } });
  });
}

/** Resolves true if the person agrees. */
export async function confirm(question: Question): Promise<boolean> {
  return (await ask(question, false)) !== null;
}

/** Asks before typing is thrown away. */
export function confirmDiscard(title: string, message?: string): Promise<boolean> {
  return confirm({ title, message, confirmLabel: 'Discard', cancelLabel: 'Keep editing', danger: true });
}

/** Resolves with the reason, which is never blank, or with null if the person backs out. */
export function askReason(question: Question): Promise<string | null> {
  return ask(question, true);
}

export function cancelQuestion(): void {
  useAsked.getState().asked?.answer(null);
}

export function DialogHost(): ReactNode {
  const asked = useAsked((state) => state.asked);
  return asked && <Dialog key={asked.id} {...asked} />;
}

function Dialog({ title, message, confirmLabel, cancelLabel, danger, needsReason, answer }: Asked): ReactNode {
  const [reason, setReason] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [scanned, setScanned] = useState(false);

  function agree(): void {
    if (needsReason && !reason.trim()) setError('Give a reason.');
    else answer(reason.trim());
  }

  function refuseScan(): void {
    signalRefusal();
    setScanned(true);
  }

  return (
    // A stray tap beside the dialog must not throw away a typed reason.
    <Overlay label={title} onClose={() => reason === '' && answer(null)} style={styles.place}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text variant="title" role="heading" aria-level={2} center style={styles.title}>
            {title}
          </Text>
          {message ? <Text center>{message}</Text> : null}
          {needsReason && (
            <TextField
              label="Reason"
              autoFocus
              maxLength={REASON_LIMIT}
              value={reason}
              error={reason.trim() ? null : error}
              onChangeText={setReason}
              onSubmitEditing={agree}
            />
          )}
          {scanned && <Notice tone="warning" message="Answer this first, then scan again." />}
          {/* Backing out comes first, so that it is what a stray Enter presses. */}
          <View style={styles.buttons}>
            <Button kind="secondary" label={cancelLabel ?? 'Cancel'} onPress={() => answer(null)} />
            <Button kind={danger ? 'danger' : 'main'} label={confirmLabel} onPress={agree} />
          </View>
        </ScrollView>
        <ScanListener onCode={refuseScan} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  place: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: space.gutter },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialog,
    maxHeight: '85%',
    borderRadius: radii.sheet,
    backgroundColor: colors.homePage,
    ...shadows.strong,
  },
  content: { padding: 24, gap: space.lg },
  title: { fontSize: 21 },
  buttons: { flexDirection: 'column-reverse', gap: space.md },
});
