import { createHash, randomBytes, randomInt } from 'node:crypto';

// Omits 0, 1, I, L and O, which people confuse when they read a code aloud or retype it.
const READABLE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Returns the same document id for the same `parts`, which makes a repeated create idempotent. */
export function deriveDocumentId(...parts: readonly string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 24);
}

/** Returns 192 random bits as hexadecimal text, usable in a URL and as a document id. */
export function createRandomToken(): string {
  return randomBytes(24).toString('hex');
}

export function createReadableCode(length: number): string {
  return Array.from({ length }, () =>
    READABLE_CODE_ALPHABET.charAt(randomInt(READABLE_CODE_ALPHABET.length)),
  ).join('');
}
