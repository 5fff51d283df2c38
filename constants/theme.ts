import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { sm: 6, md: 10, lg: 14 } as const;

export const MIN_TOUCH_SIZE = 48;
export const CLOCK_BUTTON_HEIGHT = 72;
/** Areas that do not scroll grow only this much with large text, so that content keeps its room. */
export const FIXED_AREA_MAX_FONT_SCALE = 1.4;
export const PRESSED_OPACITY = 0.7;
export const FADE_DURATION_MS = 160;
export const SCRIM_COLOR = 'rgba(10, 14, 20, 0.6)';
export const DOCK_SHADOW = '0 2px 12px rgba(10, 14, 20, 0.14)';

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'IBMPlexMono_500Medium',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  headline: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  numeric: { fontFamily: FONT_FAMILIES.mono, fontSize: 13, lineHeight: 20 },
  numericLarge: { fontFamily: FONT_FAMILIES.mono, fontSize: 28, lineHeight: 34 },
  overline: {
    fontFamily: FONT_FAMILIES.mono,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
