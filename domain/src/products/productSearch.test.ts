import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createProductSearchIndex, listProductSearchKeys, matchesProductSearch } from './productSearch';

it('matches the words of a search in any order', () => {
  expect(matchesProductSearch('블랙 울 니트 가디건', '가디건 블랙')).toBe(true);
});

it('matches across the spaces of a name, regardless of case and composition', () => {
  expect(matchesProductSearch('울 랩 Coat', '랩COAT'.normalize('NFD'))).toBe(true);
});

it('does not match a name that lacks one word', () => {
  expect(matchesProductSearch('블랙 울 니트 가디건', '가디건 화이트')).toBe(false);
});

it('has no keys for a blank search', () => {
  expect(listProductSearchKeys(' \u3000')).toEqual([]);
});

it('limits the keys of a long search', () => {
  expect(listProductSearchKeys('abcdefghijklmnopqrstuvwxyz0123456789')).toHaveLength(20);
});

it('uses only letters and digits in keys', () => {
  expect(Object.keys(createProductSearchIndex('1/2 [특가] a.b `~*')).join('')).toMatch(/^[a-z0-9]+$/);
});

it('indexes every key of a search for any two parts of a name', () => {
  const partArbitrary = fc.string({ unit: fc.constantFrom(...'abAB12. 캐시미어😀'), minLength: 1 });
  fc.assert(
    fc.property(partArbitrary, partArbitrary, partArbitrary, (first, middle, last) => {
      const indexKeys = Object.keys(createProductSearchIndex(first + middle + last));

      expect(indexKeys).toEqual(expect.arrayContaining(listProductSearchKeys(`${last} ${middle}`)));
    }),
    { seed: 1 },
  );
});
