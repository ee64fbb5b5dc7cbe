import { describe, expect, it } from 'vitest';
import { parseInvitePoints } from './invitePoints';

describe('parseInvitePoints', () => {
  it.each([
    ['1000', 1000],
    ['1,500 P', 1500],
    ['2천 포인트', 2000],
    ['100,000', 100_000],
  ])('reads %j as %i', (text, expected) => {
    expect(parseInvitePoints(text)).toBe(expected);
  });

  it.each(['', '0', '100,001', '-5', '1.5'])('refuses %j', (text) => {
    expect(parseInvitePoints(text)).toBeNull();
  });
});
