import { describe, expect, it } from 'vitest';
import { hashPhoneNumber, maskPhoneNumber, normalizePhoneNumber } from './phoneNumber';

describe('normalizePhoneNumber', () => {
  it.each([
    '010-2345-6789',
    '01023456789',
    '+82 10-2345-6789',
    '+82 010 2345 6789',
    '821023456789',
    ' 010.2345.6789 ',
    '０１０２３４５６７８９',
  ])('normalizes %j', (rawPhoneNumber) => {
    expect(normalizePhoneNumber(rawPhoneNumber)).toBe('+821023456789');
  });

  it.each(['', '02-345-6789', '070-1234-5678', '010-2345', 'call 010-2345-6789'])(
    'rejects %j',
    (rawPhoneNumber) => {
      expect(normalizePhoneNumber(rawPhoneNumber)).toBeNull();
    },
  );
});

it('masks the middle digits', () => {
  expect(maskPhoneNumber('+821023456789')).toBe('010-****-6789');
});

it('hashes one number differently for two stores', () => {
  const context = { settings: { hashKey: 'key' } };

  expect(hashPhoneNumber(context, 'storeA', '+821023456789')).not.toBe(
    hashPhoneNumber(context, 'storeB', '+821023456789'),
  );
});
