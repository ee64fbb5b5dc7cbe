const MAX_SEARCH_TOKEN_LENGTH = 4;

/** Applies NFKC, lower case and removal of all white space, zero-width characters included. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\u200b-\u200d\u2060]/g, '');
}

/** Counts code points after composition, so that a Hangul syllable or a simple emoji counts once. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

/**
 * Returns every substring of up to MAX_SEARCH_TOKEN_LENGTH characters. Stored as `search_tokens`,
 * they let an `array-contains` query match any part of a text.
 */
export function createSearchTokens(texts: readonly string[]): string[] {
  const tokens = new Set<string>();
  for (const text of texts) {
    const characters = Array.from(normalizeText(text));
    for (let startIndex = 0; startIndex < characters.length; startIndex += 1) {
      for (let length = 1; length <= MAX_SEARCH_TOKEN_LENGTH; length += 1) {
        tokens.add(characters.slice(startIndex, startIndex + length).join(''));
      }
    }
  }
  return [...tokens];
}

/** Returns the `search_tokens` entry to query for, or null if `query` is blank. Filter the result with `matchesSearchQuery`. */
export function getSearchToken(query: string): string | null {
  return Array.from(normalizeText(query)).slice(-MAX_SEARCH_TOKEN_LENGTH).join('') || null;
}

export function matchesSearchQuery(texts: readonly string[], query: string): boolean {
  const normalizedQuery = normalizeText(query);
  return texts.some((text) => normalizeText(text).includes(normalizedQuery));
}
