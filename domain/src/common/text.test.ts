import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countCharacters, createSearchTokens, getSearchToken, matchesSearchQuery } from './text';

it('counts a decomposed Hangul syllable once', () => {
  expect(countCharacters('미니샵'.normalize('NFD'))).toBe(3);
});

it('matches a query regardless of case, spaces and composition', () => {
  expect(matchesSearchQuery(['울 랩 Coat'], '랩COAT'.normalize('NFD'))).toBe(true);
});

it('has no search token for a blank query', () => {
  expect(getSearchToken(' \u3000')).toBeNull();
});

it('stores the search token of every part of a text', () => {
  const partArbitrary = fc.string({ unit: fc.constantFrom(...'abAB12캐시미어😀'), minLength: 1 });
  fc.assert(
    fc.property(partArbitrary, partArbitrary, partArbitrary, (prefix, query, suffix) => {
      expect(createSearchTokens([`${prefix} ${query}${suffix}`])).toContain(getSearchToken(query));
    }),
    { seed: 1 },
  );
});
