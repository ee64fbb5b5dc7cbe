export const MAX_STREAM_URL_LENGTH = 300;
export const MAX_STREAM_KEY_LENGTH = 1000;

const INSTAGRAM_INGEST_DOMAINS = ['instagram.com', 'fbcdn.net', 'facebook.com'];
// Stricter than a URL parser: it admits no user name, query or fragment, on which parsers disagree.
const STREAM_URL_PATTERN = /^rtmps?:\/\/([a-z0-9.-]+)(?::(?:80|443|1935))?(?:\/[\w-]+)+\/?$/i;
const STREAM_KEY_PATTERN = /^[\w-][\w.~%?&=+:-]*$/;
const USERNAME_PATTERN = /^[a-z0-9._]{1,30}$/;

export interface InstagramDestination {
  streamUrl: string;
  streamKey: string;
}

export interface InstagramDestinationErrors {
  streamUrl?: 'required' | 'not_rtmp' | 'not_instagram';
  streamKey?: 'required' | 'invalid';
}

function getStreamUrlError(streamUrl: string): InstagramDestinationErrors['streamUrl'] {
  if (streamUrl === '') return 'required';
  const hostname = STREAM_URL_PATTERN.exec(streamUrl)?.[1]?.toLowerCase();
  if (hostname === undefined || streamUrl.length > MAX_STREAM_URL_LENGTH) return 'not_rtmp';
  const isInstagramHost = INSTAGRAM_INGEST_DOMAINS.some((domain) => hostname.endsWith(`.${domain}`));
  return isInstagramHost ? undefined : 'not_instagram';
}

function getStreamKeyError(streamKey: string): InstagramDestinationErrors['streamKey'] {
  if (streamKey === '') return 'required';
  return streamKey.length <= MAX_STREAM_KEY_LENGTH && STREAM_KEY_PATTERN.test(streamKey)
    ? undefined
    : 'invalid';
}

/** Returns an error per invalid field. The host check keeps the ingest host from sending video elsewhere. */
export function validateInstagramDestination(destination: InstagramDestination): InstagramDestinationErrors {
  const streamUrl = getStreamUrlError(destination.streamUrl.trim());
  const streamKey = getStreamKeyError(destination.streamKey.trim());
  return { ...(streamUrl && { streamUrl }), ...(streamKey && { streamKey }) };
}

export function joinStreamUrl({ streamUrl, streamKey }: InstagramDestination): string {
  return `${streamUrl.trim().replace(/\/$/, '')}/${streamKey.trim()}`;
}

/** Accepts `mini.shop`, `@Mini.Shop` or a profile link. Returns the user name, or null if it is not one. */
export function parseInstagramUsername(usernameText: string): string | null {
  const username = usernameText
    .trim()
    .toLowerCase()
    .replace(/^(?:https?:\/\/)?(?:www\.)?instagram\.com\/([^/?]*).*$/, '$1')
    .replace(/^@/, '');
  return USERNAME_PATTERN.test(username) ? username : null;
}
