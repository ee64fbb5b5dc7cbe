import { normalizeText } from '../common';

export const MAX_PRODUCT_SEARCH_RESULTS = 200;
/** Firestore allows 100 filters in a query, and this many leave hardly any false match. */
const MAX_SEARCH_KEY_COUNT = 20;
const KEY_LENGTHS = [1, 2, 3];
const MAX_KEY_LENGTH = Math.max(...KEY_LENGTHS);

/** Has a key for each substring of a name that has up to three characters. */
export type ProductSearchIndex = Record<string, true>;

/** Encodes code points, because a field path cannot hold characters such as `.` or `/`. */
function toSearchKey(characters: readonly string[]): string {
  return characters.map((character) => `u${character.codePointAt(0)?.toString(16)}`).join('');
}

function listSubstringKeys(characters: readonly string[], keyLength: number): string[] {
  return characters
    .slice(keyLength - 1)
    .map((_, index) => toSearchKey(characters.slice(index, index + keyLength)));
}

function listWords(searchText: string): string[] {
  return searchText.split(/\s/).map(normalizeText).filter(Boolean);
}

export function createProductSearchIndex(name: string): ProductSearchIndex {
  const characters = Array.from(normalizeText(name));
  const keys = KEY_LENGTHS.flatMap((keyLength) => listSubstringKeys(characters, keyLength));
  return Object.fromEntries(keys.map((key) => [key, true]));
}

/** The keys that every match of `searchText` has in its index. Filter the result with `matchesProductSearch`. */
export function listProductSearchKeys(searchText: string): string[] {
  const keys = listWords(searchText).flatMap((word) => {
    const characters = Array.from(word);
    return listSubstringKeys(characters, Math.min(characters.length, MAX_KEY_LENGTH));
  });
  return [...new Set(keys)].slice(0, MAX_SEARCH_KEY_COUNT);
}

/** True if each word of `searchText` is part of `name`, in any order. */
export function matchesProductSearch(name: string, searchText: string): boolean {
  const normalizedName = normalizeText(name);
  return listWords(searchText).every((word) => normalizedName.includes(word));
}
