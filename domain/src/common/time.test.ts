import { describe, expect, it } from 'vitest';
import { DAY_MS, getDaysUntil, getSeoulDateKey, getSeoulDayStartMs } from './time';

describe('getSeoulDateKey', () => {
  it('starts a new date at 15:00 UTC', () => {
    expect(getSeoulDateKey(Date.parse('2027-01-09T15:00:00Z'))).toBe('2027-01-10');
  });

  it('keeps the date until then', () => {
    expect(getSeoulDateKey(Date.parse('2027-01-09T14:59:59.999Z'))).toBe('2027-01-09');
  });
});

it('finds midnight in Seoul', () => {
  expect(getSeoulDayStartMs(Date.parse('2027-01-10T03:00:00Z'))).toBe(Date.parse('2027-01-09T15:00:00Z'));
});

describe('getDaysUntil', () => {
  it('rounds a partial day up', () => {
    expect(getDaysUntil(14 * DAY_MS + 1, 0)).toBe(15);
  });

  it('is zero after the deadline', () => {
    expect(getDaysUntil(0, 3 * DAY_MS)).toBe(0);
  });
});
