const ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const ID_LENGTH = 20;

/** Returns a unique id for idempotency keys and list keys. Not a secret: Hermes has no secure random source. */
export function createClientId(): string {
  return Array.from({ length: ID_LENGTH }, () =>
    ID_ALPHABET.charAt(Math.floor(Math.random() * ID_ALPHABET.length)),
  ).join('');
}
