import { findTextProblem, type FieldProblems } from './fieldRules';

// firestore.rules repeats these two limits, because the owner's client writes branding directly.
export const MAX_STORE_NAME_LENGTH = 40;
export const MAX_NICKNAME_LENGTH = 20;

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
