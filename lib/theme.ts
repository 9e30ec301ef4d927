import { Platform, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import type { Tone } from '@/lib/warehouse/statuses';

export const colors = {
  page: '#FFE4E8',
  homePage: '#FCEEF5',
  red: '#8B0000',
  navy: '#1A237E',
  bar: '#263D7E',
  chip: '#385598',
  white: '#FFFFFF',
  pink: '#FBCFE8',
  lilac: '#E3C4FB',
  border: '#FCE7F3',
  /** The edge of something that can be typed in or ticked, which must stand out from the page. */
  outline: '#8B7F9E',
  navyTint: '#E8EAF6',
  text: '#374151',
  muted: '#475569',
  placeholder: '#64748B',
  success: '#166534',
  warning: '#92400E',
  danger: '#B91C1C',
  disabled: '#E2D5DC',
  ink: '#000000',
  scrim: 'rgba(20, 12, 36, 0.55)',
  onDarkTint: 'rgba(255, 255, 255, 0.14)',
} as const;

/** `ink` reads on `tint`, on white and on the page. `stripe` is for shapes only. */
export const tones: Record<Tone, { ink: string; tint: string; stripe: string }> = {
  neutral: { ink: colors.muted, tint: '#F1F5F9', stripe: '#94A3B8' },
  info: { ink: colors.navy, tint: colors.navyTint, stripe: colors.navy },
  success: { ink: colors.success, tint: '#DCFCE7', stripe: '#15803D' },
  warning: { ink: colors.warning, tint: '#FEF3C7', stripe: '#D97706' },
  danger: { ink: colors.danger, tint: '#FEF2F2', stripe: colors.danger },
};

type ToneStyles = { ink: TextStyle; tint: ViewStyle; stripe: ViewStyle };

/** The tones as ready styles, which a browser turns into classes once. */
export const toned = Object.fromEntries(
  Object.entries(tones).map(([tone, { ink, tint, stripe }]) => [
    tone,
    StyleSheet.create({ ink: { color: ink }, tint: { backgroundColor: tint }, stripe: { backgroundColor: stripe } }),
  ]),
) as Record<Tone, ToneStyles>;

export const radii = { pill: 999, sheet: 30, frame: 44, card: 25, field: 20, chip: 15, badge: 8 } as const;
export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 } as const;
export const sizes = { target: 48, field: 54, pill: 56, bar: 64, column: 720, dialog: 440 } as const;

export const shadows = {
  strong: { boxShadow: '0px 5px 10px rgba(0, 0, 0, 0.3)' },
  light: { boxShadow: '0px 3px 6px rgba(0, 0, 0, 0.15)' },
} as const;

/** How anything looks while a finger is on it. */
export const pressedLook = { opacity: 0.72 } as const;

/** Centres content in a readable column on a wide window. */
export const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' } as const;

const serif: TextStyle = {
  fontFamily: Platform.select({
    ios: 'Times New Roman',
    android: 'serif',
    default: '"Noto Serif", "Times New Roman", serif',
  }),
  fontWeight: '900',
  fontStyle: 'italic',
};
const capitals: TextStyle = { textTransform: 'uppercase', letterSpacing: 1.5 };
/** Codes and quantities are read at arm's length: upright, with even-width digits. */
const figures: TextStyle = { fontWeight: '800', fontVariant: ['tabular-nums'], color: colors.navy };

export const type = {
  header: { ...serif, ...capitals, fontSize: 20, color: colors.white },
  button: { ...serif, ...capitals, fontSize: 16, color: colors.white },
  heading: { ...serif, ...capitals, fontSize: 15, color: colors.navy },
  title: { ...serif, fontSize: 17, letterSpacing: 0.4, color: colors.navy },
  label: { ...capitals, fontSize: 13, fontWeight: '800', letterSpacing: 1, color: colors.navy },
  body: { fontSize: 16, lineHeight: 22, color: colors.text },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700', color: colors.text },
  small: { fontSize: 14, lineHeight: 19, color: colors.muted },
  badge: { fontSize: 13, fontWeight: '700', color: colors.muted },
  input: { fontSize: 17, fontWeight: '700', color: colors.text },
  code: { ...figures, fontSize: 17, letterSpacing: 0.6 },
  codeLarge: { ...figures, fontSize: 26, letterSpacing: 1 },
  quantity: { ...figures, fontSize: 24 },
  quantityLarge: { ...figures, fontSize: 40 },
} satisfies Record<string, TextStyle>;
