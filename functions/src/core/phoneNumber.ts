import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { computeKeyedHash } from './encryption';
import { RequestError } from './requestError';
import type { ServerContext } from './serverContext';

/** Returns the E.164 form of a mobile number (default region Korea), or null if it is not one. */
export function normalizePhoneNumber(rawPhoneNumber: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(rawPhoneNumber.normalize('NFKC').trim(), {
    defaultCountry: 'KR',
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function requirePhoneNumber(rawPhoneNumber: string): string {
  const phoneNumber = normalizePhoneNumber(rawPhoneNumber);
  if (phoneNumber === null) throw new RequestError('invalid_phone', 'phoneNumber is not a mobile number');
  return phoneNumber;
}

/** Formats an E.164 number for people: `010-2345-6789` in Korea, the international form elsewhere. */
export function formatPhoneNumber(phoneNumber: string): string {
  const parsedNumber = parsePhoneNumberFromString(phoneNumber);
  if (!parsedNumber) return phoneNumber;
  return parsedNumber.country === 'KR' ? parsedNumber.formatNational() : parsedNumber.formatInternational();
}

/** Returns `010-****-6789` for the E.164 number `+821023456789`. */
export function maskPhoneNumber(phoneNumber: string): string {
  return `${formatPhoneNumber(phoneNumber).slice(0, 3)}-****-${phoneNumber.slice(-4)}`;
}

/** Scoped to the store, so that two stores' members cannot be matched with each other. */
export function hashPhoneNumber(
  context: Pick<ServerContext, 'settings'>,
  storeId: string,
  phoneNumber: string,
): string {
  return computeKeyedHash(context, 'phone', storeId, phoneNumber);
}
