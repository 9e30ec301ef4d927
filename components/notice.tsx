import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { radii, space, tones } from '@/lib/theme';
import type { Tone } from '@/lib/warehouse/statuses';

import { Box } from './plain';
import { Text } from './text';

const ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: OctagonX,
};

type Props = { tone?: Tone; title?: string; message?: string | null; icon?: LucideIcon; children?: ReactNode };

/** An icon and words, read out when they appear. Draws nothing without a title or message. */
export function Notice({ tone = 'info', title, message, icon, children }: Props): ReactNode {
  'use memo';
  const spoken = [title, message].filter(Boolean).join('. ');
  useEffect(() => {
    // iOS has no live regions.
    if (spoken && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);
  if (!spoken) return null;

  const Icon = icon ?? ICONS[tone];
  const { ink, tint, stripe } = tones[tone];
  return (
    <Box style={[styles.box, { backgroundColor: tint, borderColor: stripe }]}>
      <View
        accessible
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live={tone === 'danger' ? 'assertive' : 'polite'}
        style={styles.row}
      >
        <Icon size={22} color={ink} />
        <Box style={styles.words}>
          <Text variant="strong" tone={tone}>
            {title || message}
          </Text>
          {title && message ? <Text tone={tone}>{message}</Text> : null}
        </Box>
      </View>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.md, gap: space.md, borderRadius: radii.field, borderWidth: 1.5 },
  row: { flexDirection: 'row', gap: 10 },
  words: { flex: 1, gap: 2 },
});
