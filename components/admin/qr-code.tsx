import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

import { colors } from '@/lib/theme';

export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={colors.white} />
        <Path d={squares.join('')} fill={colors.ink} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { width: '100%', maxWidth: 300, aspectRatio: 1, alignSelf: 'center' },
});
