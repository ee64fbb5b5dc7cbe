import { expect, it } from 'vitest';
import { decryptText, encryptText } from './encryption';

const FIRST_KEY = Buffer.alloc(32, 1);
const SECOND_KEY = Buffer.alloc(32, 2);

function createKeyContext(...encryptionKeys) {
  return { settings: { encryptionKeys } };
}

it('decrypts text that an older key encrypted', () => {
  const encryptedText = encryptText(createKeyContext(FIRST_KEY), '서울 강남구');

  expect(decryptText(createKeyContext(FIRST_KEY, SECOND_KEY), encryptedText)).toBe('서울 강남구');
});

it('names the key version that is missing', () => {
  const encryptedText = encryptText(createKeyContext(FIRST_KEY, SECOND_KEY), 'text');

  expect(() => decryptText(createKeyContext(FIRST_KEY), encryptedText)).toThrow('keyVersion=2');
});

it('refuses altered ciphertext', () => {
  const context = createKeyContext(FIRST_KEY);
  const [keyVersion, iv, , authTag] = encryptText(context, 'text').split('.');

  expect(() => decryptText(context, [keyVersion, iv, 'AAAAAA', authTag].join('.'))).toThrow('authenticate');
});
