import { applyProductInput, createBlankProduct, type Product, type ProductInput } from '@dangol/domain';
import { getCollection, queryStoreDocuments } from '../core/documents';
import { createReadableCode } from '../core/identifiers';
import { RequestError } from '../core/requestError';
import type { ServerContext } from '../core/serverContext';

const VARIANT_ID_LENGTH = 12;

/** Allows the store's own uploads, and a supplier's image that one of its products already shows. */
export async function assertProductImages(
  context: ServerContext,
  storeId: string,
  images: readonly string[],
): Promise<void> {
  for (const url of images.filter((image) => !context.mediaStore.isStoreUrl(storeId, image))) {
    const query = queryStoreDocuments(context, 'products', storeId).where('images', 'array-contains', url);
    if ((await query.select().limit(1).get()).empty) {
      throw new RequestError(
        'media_url_invalid',
        `Product image is not the store's: storeId=${storeId}, url=${url}`,
      );
    }
  }
}

export function buildUpdatedProduct(product: Product, input: ProductInput): Product {
  return applyProductInput(product, input, () => createReadableCode(VARIANT_ID_LENGTH));
}

export function buildBlankProduct(context: ServerContext, storeId: string): Product {
  const identity = { id: getCollection(context, 'products').doc().id, store_id: storeId };
  return createBlankProduct(identity, context.clock.getNowMs());
}
