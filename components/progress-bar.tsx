import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, toned } from '@/lib/theme';
import type { Tone } from '@/lib/warehouse/statuses';

import { Box } from './plain';

type Props = { label: string; value: number; max: number; tone?: Tone };

export function ProgressBar({ label, value, max, tone }: Props): ReactNode {
  const share = max > 0 ? Math.min(1, Math.max(0, value / max)) : 0;
  const fill = toned[tone ?? (share === 1 ? 'success' : 'info')].stripe;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(share * 100)}
      style={styles.track}
    >
      <Box style={[styles.fill, fill, { width: `${share * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, alignSelf: 'stretch', borderRadius: radii.pill, backgroundColor: colors.disabled },
  fill: { height: 8, borderRadius: radii.pill },
});
