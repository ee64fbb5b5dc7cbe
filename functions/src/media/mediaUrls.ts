import { z } from 'zod';
import { RequestError } from '../core/requestError';
import type { ServerContext } from '../core/serverContext';

export const mediaUrlSchema = z.url({ protocol: /^https?$/ }).max(1000);

/** Throws `media_url_invalid` unless every non-null URL lies under the store's own prefix. */
export function assertStoreMediaUrls(
  context: ServerContext,
  storeId: string,
  urls: readonly (string | null)[],
): void {
  const foreignUrl = urls.find((url) => url !== null && !context.mediaStore.isStoreUrl(storeId, url));
  if (foreignUrl !== undefined) {
    throw new RequestError(
      'media_url_invalid',
      `Media URL is outside the store's prefix: storeId=${storeId}, url=${foreignUrl}`,
    );
  }
}
