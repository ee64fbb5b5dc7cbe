import { queryStoreDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

/** Lists every field that can hold a media URL. A new such field needs a line here. */
export async function isMediaReferenced(
  context: ServerContext,
  storeId: string,
  url: string,
): Promise<boolean> {
  const queries = [
    queryStoreDocuments(context, 'products', storeId).where('images', 'array-contains', url),
    queryStoreDocuments(context, 'orders', storeId).where('image_urls', 'array-contains', url),
    queryStoreDocuments(context, 'short_clips', storeId).where('video_url', '==', url),
    queryStoreDocuments(context, 'short_clips', storeId).where('thumb_url', '==', url),
    queryStoreDocuments(context, 'broadcasts', storeId).where('cover_url', '==', url),
    queryStoreDocuments(context, 'broadcasts', storeId).where('vod_url', '==', url),
    queryStoreDocuments(context, 'stores', storeId).where('logo_url', '==', url),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.select().limit(1).get()));
  return snapshots.some((snapshot) => !snapshot.empty);
}
