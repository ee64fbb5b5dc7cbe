import { normalizeText } from '../common';

const MAX_EMAIL_LENGTH = 254;

export type FieldProblem =
  | 'required'
  | 'too_long'
  | 'invalid_email'
  | 'invalid_color'
  | 'invalid_url'
  | 'invalid_account_number'
  | 'invalid_contact_phone'
  | 'invalid_registration_number';

/** One entry per field, which is null when the field is valid. */
export type FieldProblems<Fields> = Record<keyof Fields, FieldProblem | null>;

export function hasFieldProblems(problems: Record<string, string | null>): boolean {
  return Object.values(problems).some((problem) => problem !== null);
}

/** Counts UTF-16 code units, which is never fewer than firestore.rules counts. */
export function findTextProblem(text: string, maxLength: number): FieldProblem | null {
  if (normalizeText(text) === '') return 'required';
  return cleanText(text).length > maxLength ? 'too_long' : null;
}

/** The form in which typed text is stored. */
export function cleanText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function findEmailProblem(email: string): FieldProblem | null {
  const address = normalizeEmail(email);
  if (address === '') return 'required';
  const isAddress =
    address.length <= MAX_EMAIL_LENGTH && /^[\w.%+'-]+@([a-z0-9-]+\.)+[a-z0-9-]{2,}$/.test(address);
  return isAddress ? null : 'invalid_email';
}
