import { normalizeText } from './text';

export const MAX_PRICE_KRW = 100_000_000;

const DIGITS_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)$/;
const UNIT_MULTIPLIERS = [
  ['억', 100_000_000],
  ['만', 10_000],
  ['천', 1000],
  ['백', 100],
] as const;

/** Formats an integer with thousands separators, without Intl. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatWon(amountKrw: number): string {
  return `${amountKrw < 0 ? '−' : ''}₩${formatInteger(Math.abs(amountKrw))}`;
}

/** Parses a non-negative integer with optional thousands separators. Returns null for anything else. */
export function parseWholeNumber(numberText: string): number | null {
  const digits = normalizeText(numberText);
  return DIGITS_PATTERN.test(digits) ? Number(digits.replace(/,/g, '')) : null;
}

/** Parses the count before a unit, where a decimal is meaningful: the "2.9" of "2.9만". */
function multiplyUnitCount(countText: string, multiplier: number): number | null {
  if (countText === '') return multiplier;
  const decimal = /^(\d+)\.(\d{1,2})$/.exec(countText);
  if (decimal) return Math.round(Number(countText) * multiplier);
  const count = parseKoreanNumber(countText);
  return count === null ? null : count * multiplier;
}

function parseKoreanNumber(numberText: string): number | null {
  const unit = UNIT_MULTIPLIERS.find(([symbol]) => numberText.includes(symbol));
  if (!unit) return parseWholeNumber(numberText);
  const [symbol, multiplier] = unit;
  const [countText = '', remainderText = '', ...extraParts] = numberText.split(symbol);
  // "1.5만5천" gives the thousands twice.
  if (countText.includes('.') && remainderText !== '') return null;
  const unitTotal = multiplyUnitCount(countText, multiplier);
  const remainder = remainderText === '' ? 0 : parseKoreanNumber(remainderText);
  if (extraParts.length > 0 || unitTotal === null || remainder === null || remainder >= multiplier)
    return null;
  return unitTotal + remainder;
}

/**
 * Parses an amount as sellers type it: "29000", "₩29,000", "29,000원", "2만 9천원" or "2.9만".
 * Returns null for fractions of a won, ambiguous separators ("29.000") and amounts above MAX_PRICE_KRW.
 */
export function parseWonAmount(amountText: string): number | null {
  // Korean Windows keyboards type the won sign as a backslash.
  const numberText = normalizeText(amountText)
    .replace(/^(₩|\\|krw)/, '')
    .replace(/(원|won|krw)$/, '');
  const amountKrw = parseKoreanNumber(numberText);
  return amountKrw !== null && amountKrw <= MAX_PRICE_KRW ? amountKrw : null;
}
