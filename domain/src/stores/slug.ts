export const MIN_SLUG_LENGTH = 3;
export const MAX_SLUG_LENGTH = 30;

/** Host names that the platform uses, or that a buyer would take for the platform's own. */
const RESERVED_SLUGS = new Set(
  (
    'account admin api app assets auth autoconfig autodiscover billing blog cdn dangol dev docs ftp help imap ' +
    'ingest live localhost login mail media ns1 ns2 official pay pop rtmp shop smtp staging static status store ' +
    'support test webhook wpad www'
  ).split(' '),
);

export type SlugProblem = 'slug_length' | 'slug_characters' | 'slug_hyphen' | 'taken';

export function isValidSlug(slug: string): boolean {
  return new RegExp(`^[a-z0-9-]{${MIN_SLUG_LENGTH},${MAX_SLUG_LENGTH}}$`).test(slug);
}

/** A DNS label cannot start or end with a hyphen, and `??--` is reserved for encodings such as punycode. */
function isDnsLabel(slug: string): boolean {
  return !/^-|-$|^..--/.test(slug);
}

/** Returns why `slug` cannot be claimed, as far as that is known without the server. */
export function findSlugProblem(slug: string): SlugProblem | null {
  if (/[^a-z0-9-]/.test(slug)) return 'slug_characters';
  if (!isValidSlug(slug)) return 'slug_length';
  if (!isDnsLabel(slug)) return 'slug_hyphen';
  return RESERVED_SLUGS.has(slug) ? 'taken' : null;
}

/** Derives a slug from the Latin letters and digits of `storeName`. Returns '' if they make no usable one. */
export function suggestSlug(storeName: string): string {
  const words =
    storeName
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f'’]/g, '')
      .match(/[a-z0-9]+/g) ?? [];
  const slug = words.join('-').slice(0, MAX_SLUG_LENGTH).replace(/-$/, '');
  return findSlugProblem(slug) === null ? slug : '';
}
