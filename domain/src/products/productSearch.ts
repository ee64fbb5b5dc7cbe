import { normalizeText } from '../common';

export const MAX_PRODUCT_SEARCH_RESULTS = 200;
/** Firestore allows 100 filters in a query, and this many leave hardly any false match. */
const MAX_SEARCH_KEY_COUNT = 20;

/** Has a key for each character of a name and for each pair of adjacent characters. */
export type ProductSearchIndex = Record<string, true>;

/** Encodes code points, because a field path cannot hold characters such as `.` or `/`. */
function toSearchKey(characters: readonly string[]): string {
  return characters.map((character) => `u${character.codePointAt(0)?.toString(16)}`).join('');
}

function listPairKeys(characters: readonly string[]): string[] {
  return characters.slice(1).map((_, index) => toSearchKey(characters.slice(index, index + 2)));
}

function listWords(searchText: string): string[] {
  return searchText.split(/\s/).map(normalizeText).filter(Boolean);
}

export function createProductSearchIndex(name: string): ProductSearchIndex {
  const characters = Array.from(normalizeText(name));
  const keys = [...characters.map((character) => toSearchKey([character])), ...listPairKeys(characters)];
  return Object.fromEntries(keys.map((key) => [key, true]));
}

/** The keys that every match of `searchText` has in its index. Filter the result with `matchesProductSearch`. */
export function listProductSearchKeys(searchText: string): string[] {
  const keys = listWords(searchText).flatMap((word) => {
    const characters = Array.from(word);
    return characters.length === 1 ? toSearchKey(characters) : listPairKeys(characters);
  });
  return [...new Set(keys)].slice(0, MAX_SEARCH_KEY_COUNT);
}

/** True if each word of `searchText` is part of `name`, in any order. */
export function matchesProductSearch(name: string, searchText: string): boolean {
  const normalizedName = normalizeText(name);
  return listWords(searchText).every((word) => normalizedName.includes(word));
}
