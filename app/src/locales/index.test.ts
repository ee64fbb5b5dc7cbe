import type { AppErrorCode } from '../lib/appError';
import { CATALOGS, getErrorMessage } from '.';

it("finds an error's message in its feature's catalog", () => {
  expect(getErrorMessage(CATALOGS.en, 'order_is_shipped')).toBe('This order has already shipped.');
});

it('falls back to a generic message for a code from a newer server', () => {
  expect(getErrorMessage(CATALOGS.ko, 'added_later' as AppErrorCode)).toBe(CATALOGS.ko.common.errors.unknown);
});

it('defines each error code in one catalog only', () => {
  const codes = Object.values(CATALOGS.en).flatMap(({ errors }) => Object.keys(errors));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
