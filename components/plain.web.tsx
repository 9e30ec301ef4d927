import type { CSSProperties, ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { BoxProps } from './plain';

/*
 * A phone flattens what only lays out. react-native-web gives every View and Text a dozen hooks and a paint layer,
 * which was most of the time that a list took to open. These take the same styles, and are one element each.
 */

const resolve = StyleSheet as unknown as (styles: unknown[]) => [className: string, inline: CSSProperties | null];

export function Box({ style, testID, children }: BoxProps): ReactNode {
  const [className, inline] = resolve([style]);
  return (
    <div className={`box ${className}`} style={inline ?? undefined} data-testid={testID}>
      {children}
    </div>
  );
}

export function PlainText(props: TextProps): ReactNode {
  const { style, children, maxFontSizeMultiplier, ...more } = props;
  if (Object.keys(more).length > 0) return <Text {...props} />;
  const [className, inline] = resolve([style]);
  return (
    <div dir="auto" className={`words ${className}`} style={inline ?? undefined}>
      {children}
    </div>
  );
}
