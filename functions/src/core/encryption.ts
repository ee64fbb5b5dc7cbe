import { createCipheriv, createDecipheriv, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { ServerContext } from './serverContext';

type KeyContext = Pick<ServerContext, 'settings'>;

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

function getEncryptionKey(context: KeyContext, keyVersion: number): Buffer {
  const key = context.settings.encryptionKeys[keyVersion - 1];
  if (!key) throw new Error(`ENCRYPTION_KEYS has no key for keyVersion=${keyVersion}`);
  return key;
}

/** Returns `<key version>.<iv>.<ciphertext>.<tag>`, encrypted under the newest key. */
export function encryptText(context: KeyContext, plaintext: string): string {
  const keyVersion = context.settings.encryptionKeys.length;
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, getEncryptionKey(context, keyVersion), iv);
  const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
  const parts = [iv, ciphertext, cipher.getAuthTag()].map((part) => part.toString('base64url'));
  return [keyVersion, ...parts].join('.');
}

export function decryptText(context: KeyContext, encryptedText: string): string {
  const [keyVersion = '', iv = '', ciphertext = '', authTag = ''] = encryptedText.split('.');
  const key = getEncryptionKey(context, Number(keyVersion));
  const decipher = createDecipheriv(ALGORITHM, key, Buffer.from(iv, 'base64url'), {
    authTagLength: AUTH_TAG_BYTES,
  });
  decipher.setAuthTag(Buffer.from(authTag, 'base64url'));
  return decipher.update(ciphertext, 'base64url', 'utf8') + decipher.final('utf8');
}

export function encryptJson(context: KeyContext, value: unknown): string {
  return encryptText(context, JSON.stringify(value));
}

/** The ciphertext is authenticated, so the value has the type that `encryptJson` was given. */
export function decryptJson<Value>(context: KeyContext, encryptedText: string): Value {
  return JSON.parse(decryptText(context, encryptedText)) as Value;
}

/** Returns an HMAC of `parts` under the server's hash key. The first part names the purpose. */
export function computeKeyedHash(context: KeyContext, ...parts: readonly string[]): string {
  return createHmac('sha256', context.settings.hashKey).update(JSON.stringify(parts)).digest('hex');
}

/** Compares two secrets in constant time. */
export function areSecretsEqual(firstSecret: string, secondSecret: string): boolean {
  const firstBytes = Buffer.from(firstSecret);
  const secondBytes = Buffer.from(secondSecret);
  return firstBytes.length === secondBytes.length && timingSafeEqual(firstBytes, secondBytes);
}
