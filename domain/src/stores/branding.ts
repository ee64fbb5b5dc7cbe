import { findTextProblem, type FieldProblems } from './fieldRules';

// firestore.rules repeats these two limits, because the owner's client writes branding directly.
export const MAX_STORE_NAME_LENGTH = 40;
export const MAX_NICKNAME_LENGTH = 20;

/** Each has a contrast of 4.5 or more with white. */
export const BRAND_COLOR_PRESETS = {
  orange: '#C2410C',
  rose: '#BE185D',
  violet: '#6D28D9',
  blue: '#1D4ED8',
  teal: '#0F766E',
  black: '#1F2937',
} as const;

export interface BrandingFields {
  name: string;
  brandColor: string;
  senderNickname: string;
}

export function isHexColor(color: string): boolean {
  return /^#[0-9A-Fa-f]{6}$/.test(color);
}

export function validateBranding(branding: BrandingFields): FieldProblems<BrandingFields> {
  return {
    name: findTextProblem(branding.name, MAX_STORE_NAME_LENGTH),
    brandColor: isHexColor(branding.brandColor) ? null : 'invalid_color',
    senderNickname: findTextProblem(branding.senderNickname, MAX_NICKNAME_LENGTH),
  };
}
