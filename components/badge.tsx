import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, space, toned, tones } from '@/lib/theme';
import type { Tone } from '@/lib/warehouse/statuses';

import { Box } from './plain';
import { Text } from './text';

export type BadgeProps = { label: string; tone?: Tone; icon?: LucideIcon };

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps): ReactNode {
  return (
    <Box style={[styles.badge, toned[tone].tint]}>
      {Icon && <Icon size={14} color={tones[tone].ink} strokeWidth={2.5} />}
      <Text variant="badge" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
