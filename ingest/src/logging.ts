export type Log = (message: string) => void;

const MIN_SECRET_LENGTH = 4;

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/**
 * ffmpeg prints its URLs in errors, and RTMP servers echo the stream name or a part of it, so each
 * path segment and query value of `secretUrls` is removed as well.
 */
export function redactUrls(text: string, secretUrls: string[]): string {
  const secrets = secretUrls
    .flatMap((url) => url.split(/[/?&=]/).slice(3))
    .filter((secret) => secret.length >= MIN_SECRET_LENGTH);
  let redactedText = text.replace(/rtmps?:\/\/\S+/gi, '[redacted]');
  for (const secret of secrets) redactedText = redactedText.replaceAll(secret, '[redacted]');
  return redactedText;
}
