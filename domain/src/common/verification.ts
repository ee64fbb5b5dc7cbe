import { MINUTE_MS, SECOND_MS } from './time';

export const VERIFICATION_CODE_LENGTH = 6;
export const VERIFICATION_CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const VERIFICATION_RESEND_INTERVAL_MS = 30 * SECOND_MS;
export const MAX_VERIFICATION_ATTEMPTS = 5;
export const MAX_VERIFICATION_CODES_PER_HOUR = 5;

export type VerificationErrorCode = 'invalid_phone' | 'code_incorrect' | 'code_expired' | 'too_many_attempts';
