/** Google's front end appends the connecting address to `X-Forwarded-For`. Earlier entries come from the client. */
export function getClientAddress(forwardedForHeader: string | undefined): string {
  return forwardedForHeader?.split(',').at(-1)?.trim() ?? 'unknown';
}
