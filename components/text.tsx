import type { ReactNode } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';

import { tones, type } from '@/lib/theme';
import type { Tone } from '@/lib/warehouse/statuses';

type Props = TextProps & { variant?: keyof typeof type; tone?: Tone; center?: boolean };

export function Text({ variant = 'body', tone, center, style, ...rest }: Props): ReactNode {
  return (
    <PlainText
      {...rest}
      style={[type[variant], tone && { color: tones[tone].ink }, center && { textAlign: 'center' }, style]}
    />
  );
}
