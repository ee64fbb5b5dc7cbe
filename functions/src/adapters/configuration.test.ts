import { expect, it } from 'vitest';
import { parseConfiguration } from './configuration';

it('names every missing variable at once', () => {
  expect(() => parseConfiguration({})).toThrow(/ENCRYPTION_KEYS[^]*SMTP_URL[^]*MEDIA_BASE_URL/);
});

it('explains an encryption key of the wrong length', () => {
  expect(() => parseConfiguration({ ENCRYPTION_KEYS: 'c2hvcnQ=' })).toThrow('base64 keys of 32 bytes');
});

it('keeps the value of a malformed secret out of the error', () => {
  expect(() => parseConfiguration({ OAUTH_CLIENTS: '{"youtube": secret-value' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret-value') }),
  );
});
