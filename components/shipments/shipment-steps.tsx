import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { useRecords } from '@/lib/live/records';
import { colors, radii, space } from '@/lib/theme';
import { timeInWords } from '@/lib/warehouse/days';
import { userNameOf } from '@/lib/warehouse/lookups';
import { JOURNEY } from '@/lib/warehouse/queries/shipments';
import type { Dispatch } from '@/lib/warehouse/records';
import { DISPATCH_STATUSES } from '@/lib/warehouse/statuses';

const DOT = 24;

/** Verified, shipped and delivered down a line, each with who and when. */
export function ShipmentSteps({ dispatch }: { dispatch: Dispatch }): ReactNode {
  const reached = JOURNEY.indexOf(dispatch.status);
  const stamps = useRecords(
    (records) =>
      new Map(
        dispatch.steps.map(({ status, userId, at }) => [status, `${userNameOf(records, userId)} · ${timeInWords(at)}`]),
      ),
    [dispatch],
  );
  return (
    <View role="list" style={styles.steps}>
      {JOURNEY.map((status, index) => {
        const done = index <= reached;
        const last = index === JOURNEY.length - 1;
        return (
          <View key={status} role="listitem" accessible style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.dot, done && styles.done]}>
                {done && <Check size={14} strokeWidth={3.5} color={colors.white} />}
              </View>
              {!last && <View style={[styles.line, index < reached && styles.done]} />}
            </View>
            <View style={[styles.words, !last && styles.spaced]}>
              <Text variant="strong" tone={done ? 'info' : 'neutral'}>
                {DISPATCH_STATUSES[status].label}
              </Text>
              <Text variant="small">{stamps.get(status) ?? (done ? 'Not recorded' : 'Not yet')}</Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.border },
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  dot: {
    width: DOT,
    height: DOT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.disabled },
  done: { borderColor: colors.navy, backgroundColor: colors.navy },
  words: { flex: 1 },
  spaced: { paddingBottom: space.md },
});
