import type { DocumentWriter } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import { enqueueOutboxMessage } from '../outbox/enqueueOutboxMessage';
import type { OutboxHandler } from '../outbox/outboxHandler';
import { isMediaReferenced } from './isMediaReferenced';

export const removeMediaHandler: OutboxHandler<{ urls: string[] }> = {
  kind: 'remove_media',
  maxAttempts: 8,
  async deliver(context, { urls }, { store_id: storeId }) {
    for (const url of urls) {
      if (!(await isMediaReferenced(context, storeId, url))) await context.mediaStore.remove(storeId, url);
    }
  },
};

/**
 * Call it with the URLs that a document held before a change. After the commit, those that nothing
 * refers to are removed. URLs outside the store's prefix, such as a supplier's images, are left alone.
 */
export function enqueueMediaRemoval(
  context: ServerContext,
  writer: DocumentWriter,
  storeId: string,
  candidateUrls: readonly (string | null)[],
): void {
  const urls = candidateUrls.filter(
    (url): url is string => url !== null && context.mediaStore.isStoreUrl(storeId, url),
  );
  if (urls.length > 0) enqueueOutboxMessage(context, writer, removeMediaHandler, storeId, { urls });
}
