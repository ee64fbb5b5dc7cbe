import { expect, it } from 'vitest';
import { findSlugProblem, isValidSlug, suggestSlug } from './slug';

it.each([
  ['abc', true],
  ['my-brand-2', true],
  ['a'.repeat(30), true],
  ['ab', false],
  ['a'.repeat(31), false],
  ['My-Brand', false],
  ['미니샵', false],
  ['my-brand\n', false],
])('isValidSlug(%j) is %s', (slug, expected) => {
  expect(isValidSlug(slug)).toBe(expected);
});

it.each([
  ['my-brand', null],
  ['ab', 'slug_length'],
  ['my brand', 'slug_characters'],
  ['-brand', 'slug_hyphen'],
  ['brand-', 'slug_hyphen'],
  ['xn--9t4b', 'slug_hyphen'],
  ['www', 'taken'],
  ['admin', 'taken'],
])('findSlugProblem(%j) is %s', (slug, expected) => {
  expect(findSlugProblem(slug)).toBe(expected);
});

it.each([
  ['Mini Shop', 'mini-shop'],
  ['Mina’s Café & Co.', 'minas-cafe-co'],
  ['미니샵 Seoul', 'seoul'],
  ['미니샵', ''],
  ['Admin', ''],
  [`${'a'.repeat(29)} b`, 'a'.repeat(29)],
])('suggestSlug(%j) is %j', (storeName, expected) => {
  expect(suggestSlug(storeName)).toBe(expected);
});
