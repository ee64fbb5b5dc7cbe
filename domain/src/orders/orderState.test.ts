import { expect, it } from 'vitest';
import { getRefundOnCancelKrw } from './orderState';

it.each([
  ['pending', 0, 0],
  ['paid', 0, 29_000],
  ['paid', 29_000, 58_000],
] as const)('cancelling a %s order with %i won already due refunds %i won', (state, dueKrw, expectedKrw) => {
  expect(getRefundOnCancelKrw({ state, total_krw: 29_000, refund_due_krw: dueKrw })).toBe(expectedKrw);
});
