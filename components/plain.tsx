import type { ComponentType, ReactNode } from 'react';
import { type StyleProp, Text, type TextProps, View, type ViewStyle } from 'react-native';

export type BoxProps = { style?: StyleProp<ViewStyle>; testID?: string; children?: ReactNode };

/** A View that only lays out and paints, for parts that repeat. To hold an absolute child it needs a `position`. */
export const Box: ComponentType<BoxProps> = View;

export const PlainText: ComponentType<TextProps> = Text;
