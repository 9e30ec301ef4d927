import Boxes from 'lucide-react-native/icons/boxes';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { colors, space, tones } from '@/lib/theme';
import type { Tone } from '@/lib/warehouse/statuses';

type Props = { headline: string; detail?: string; tone?: Tone };

/** What the button beneath it will book. It is pinned with that button, so it stays in sight above the keyboard. */
export function PackPreview({ headline, detail, tone = 'info' }: Props): ReactNode {
  const Icon = tone === 'danger' ? TriangleAlert : Boxes;
  return (
    <View accessible role="status" aria-live="polite" style={styles.preview}>
      <View style={styles.row}>
        <Icon size={22} color={tones[tone].ink} />
        <Text variant={tone === 'info' ? 'code' : 'strong'} tone={tone} numberOfLines={3} style={styles.words}>
          {headline}
        </Text>
      </View>
      {detail ? (
        <Text variant="small" center>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The rule marks the edge that the form scrolls behind.
  preview: { gap: 2, marginTop: -space.md, paddingTop: space.md, borderTopWidth: 1.5, borderColor: colors.pink },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
