import { HOUR_MS, MINUTE_MS } from '@dangol/domain';
import { createDateFormat, formatTimer } from './dateFormat';

const HALF_PAST_MIDNIGHT_IN_SEOUL_MS = Date.parse('2027-01-09T15:30Z');

it.each([
  ['en', '10 Jan 12:30 AM'],
  ['ko', '1월 10일 오전 12:30'],
] as const)('formats the Seoul date and time in %s', (language, expectedText) => {
  const nowMs = Date.parse('2027-03-01T00:00Z');

  expect(createDateFormat(language).formatDateTime(HALF_PAST_MIDNIGHT_IN_SEOUL_MS, nowMs)).toBe(expectedText);
});

it("names the previous day from Seoul's midnight", () => {
  const nowMs = HALF_PAST_MIDNIGHT_IN_SEOUL_MS;

  expect(createDateFormat('en').formatRecentTime(nowMs - HOUR_MS, nowMs)).toBe('Yesterday 11:30 PM');
});

it.each([
  [25 * MINUTE_MS, '25 min'],
  [112 * MINUTE_MS, '1 h 52 min'],
  [2 * HOUR_MS, '2 h'],
  [72 * HOUR_MS, '3 days'],
])('formats a duration of %d ms as %s', (durationMs, expectedText) => {
  expect(createDateFormat('en').formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  [-1, '0:00'],
  [2_538_000, '42:18'],
  [3_725_000, '1:02:05'],
])('formats a timer of %d ms as %s', (durationMs, expectedText) => {
  expect(formatTimer(durationMs)).toBe(expectedText);
});
