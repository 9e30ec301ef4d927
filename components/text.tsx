import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import { toned, type } from '@/lib/theme';
import type { Tone } from '@/lib/warehouse/statuses';

import { PlainText } from './plain';

type Props = TextProps & { variant?: keyof typeof type; tone?: Tone; center?: boolean };

export function Text({ variant = 'body', tone, center, style, ...rest }: Props): ReactNode {
  return <PlainText {...rest} style={[styles[variant], tone && toned[tone].ink, center && styles.center, style]} />;
}

// A browser turns these into classes once. A plain object would be worked through again for each text.
const styles = StyleSheet.create({ ...type, center: { textAlign: 'center' } });
