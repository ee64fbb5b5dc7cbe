/** Returns `url` as people read it, without its scheme. */
export function formatAddress(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
