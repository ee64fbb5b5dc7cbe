export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
  listGap: 12,
} as const;

export const radius = { input: 10, button: 12, tile: 13, card: 16, hero: 20, sheet: 26, round: 999 } as const;

export const shadows = {
  card: '0px 2px 8px rgba(21, 29, 79, 0.06)',
  overlay: '0px 8px 24px rgba(21, 29, 79, 0.18)',
} as const;

export const MIN_TOUCH_SIZE = 44;

export const PRESSED_OPACITY = 0.7;
