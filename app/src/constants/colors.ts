export const colors = {
  header: '#151D4F',
  heroGradientEnd: '#2D3E8A',
  primary: '#1E2B6B',
  primaryTint: '#EEF1FF',
  accent: '#F97316',
  accentOnDark: '#FDBA74',
  white: '#FFFFFF',
  live: '#DC2626',
  successOnDark: '#4ADE80',
  successSurfaceOnDark: '#14392B',
  textOnHeaderSecondary: '#C7CDF0',
  translucentWhite: 'rgba(255, 255, 255, 0.12)',
  backdrop: 'rgba(6, 9, 28, 0.6)',
  offlineBar: '#374151',
  chartBar: '#C7CDF0',
  dashedBorder: '#A5ADD6',
  transparent: 'transparent',
} as const;

/** Foreground and background pairs for pills, banners and icon tiles. Each pair has a contrast of 4.5 or more. */
export const tones = {
  success: { foreground: '#15803D', background: '#DCFCE7' },
  warning: { foreground: '#B45309', background: '#FEF3C7' },
  danger: { foreground: '#B91C1C', background: '#FEE2E2' },
  info: { foreground: '#1D4ED8', background: '#DBEAFE' },
  neutral: { foreground: '#475569', background: '#F1F5F9' },
  primary: { foreground: colors.primary, background: colors.primaryTint },
  accent: { foreground: '#9A3412', background: '#FFEDD5' },
  violet: { foreground: '#5B4FE0', background: '#F0EDFF' },
  pink: { foreground: '#BE185D', background: '#FCE7F3' },
  live: { foreground: colors.white, background: colors.live },
} as const;

export type Tone = keyof typeof tones;

export const lightTheme = {
  background: '#F7F8FC',
  surface: '#FFFFFF',
  surfaceRaised: '#F1F5F9',
  border: '#E5E7EB',
  inputBorder: '#D1D5DB',
  outline: colors.primary as string,
  skeleton: '#E8EAF3',
  text: '#111827',
  body: '#374151',
  secondary: '#6B7280',
  disabled: '#94A3B8',
  primary: colors.primary as string,
  onPrimary: '#FFFFFF',
  tint: colors.primaryTint as string,
  accent: '#C2410C',
  link: '#5B4FE0',
  success: '#15803D',
  warning: '#B45309',
  danger: '#B91C1C',
  info: '#1D4ED8',
};

export type Theme = typeof lightTheme;

/** The live console's palette, also used on the navy header and hero cards. */
export const darkTheme: Theme = {
  background: '#0E1438',
  surface: '#1A2257',
  surfaceRaised: '#27306B',
  border: '#27306B',
  inputBorder: '#3B4585',
  outline: '#4A5499',
  skeleton: '#27306B',
  text: '#FFFFFF',
  body: '#E4E7FA',
  secondary: '#A5ADD6',
  disabled: '#7780B3',
  primary: '#FFFFFF',
  onPrimary: colors.header,
  tint: '#27306B',
  accent: colors.accentOnDark,
  link: '#C4B5FD',
  success: '#86EFAC',
  warning: '#FCD34D',
  danger: '#FCA5A5',
  info: '#93C5FD',
};
