import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 12, button: 16, card: 24, sheet: 28, round: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, tabBar: 64 } as const;

export const fonts = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1.5 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 26, letterSpacing: -0.4 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 1.4;

export const motion = {
  fastMs: 180,
  slowMs: 600,
  spring: { damping: 22, stiffness: 280, mass: 0.8 },
} as const;
