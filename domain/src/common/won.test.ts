import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatWon, MAX_PRICE_KRW, parseWonAmount } from './won';

describe('parseWonAmount', () => {
  it.each([
    ['29000', 29_000],
    ['29,000', 29_000],
    ['₩29,000', 29_000],
    ['￦ 29,000', 29_000],
    ['\\29000', 29_000],
    ['29,000원', 29_000],
    [' 29 000 ', 29_000],
    ['２９０００', 29_000],
    ['KRW 29,000', 29_000],
    ['2만 9천원', 29_000],
    ['2만9000', 29_000],
    ['2.9만', 29_000],
    ['만원', 10_000],
    ['1천5백만', 15_000_000],
    ['1억', 100_000_000],
    ['0', 0],
  ])('parses %j as %i', (amountText, expectedKrw) => {
    expect(parseWonAmount(amountText)).toBe(expectedKrw);
  });

  it.each([
    '',
    ' ',
    '원',
    'abc',
    '-1',
    '29.5',
    '29.000',
    '2,90',
    '1e3',
    '0x10',
    '100,000,001',
    '2만3만',
    '2만 15000',
    '1.5만5천',
  ])('rejects %j', (amountText) => {
    expect(parseWonAmount(amountText)).toBeNull();
  });

  it('reads back every formatted price', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_PRICE_KRW }), (amountKrw) => {
        expect(parseWonAmount(formatWon(amountKrw))).toBe(amountKrw);
      }),
      { seed: 1 },
    );
  });
});

describe('formatWon', () => {
  it('separates thousands', () => {
    expect(formatWon(100_000_000)).toBe('₩100,000,000');
  });

  it('puts the minus sign before the won sign', () => {
    expect(formatWon(-438_000)).toBe('−₩438,000');
  });
});
