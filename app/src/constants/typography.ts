import type { TextStyle } from 'react-native';

/** One family with four embedded weights, so that the system's Hangul fallback takes the same weight. */
export const FONT_FAMILY = 'Poppins';

export const fontWeights = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export type FontWeight = keyof typeof fontWeights;

function createTextStyle(fontSize: number, lineHeight: number, weight: FontWeight): TextStyle {
  return { fontFamily: FONT_FAMILY, fontSize, lineHeight, fontWeight: fontWeights[weight] };
}

export const typography = {
  display: createTextStyle(32, 42, 'bold'),
  headline: createTextStyle(20, 28, 'semibold'),
  metric: createTextStyle(19, 26, 'bold'),
  heading: createTextStyle(17, 24, 'semibold'),
  title: createTextStyle(15, 22, 'semibold'),
  subtitle: createTextStyle(14, 20, 'semibold'),
  body: createTextStyle(14, 21, 'regular'),
  bodySmall: createTextStyle(13, 19, 'regular'),
  label: createTextStyle(13, 19, 'medium'),
  caption: createTextStyle(12, 17, 'regular'),
  pill: createTextStyle(11, 16, 'semibold'),
};

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 1.6;
