import { expect, it } from 'vitest';
import { maskTextBody } from './maskTextBody';

it.each([
  '010-2345-6789',
  '01023456789',
  '+82 10 2345 6789',
  '010.2345.6789',
  '010 - 2345 - 6789',
  '０１０２３４５６７８９',
])('masks the phone number %s', (phoneNumber) => {
  expect(maskTextBody(`미니샵 ${phoneNumber} 김민지`)).toBe('미니샵 **** 김민지');
});

it('keeps product numbers and prices', () => {
  expect(maskTextBody('미니샵 7번 129,000원 2개')).toBe('미니샵 7번 129,000원 2개');
});

it('masks a number that the length limit would cut', () => {
  expect(maskTextBody(`${'가'.repeat(195)}010-2345-6789 and more`)).toBe(`${'가'.repeat(195)}**** `);
});
