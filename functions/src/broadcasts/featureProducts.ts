import {
  isProductPublic,
  MAX_FEATURED_PRODUCTS,
  type Broadcast,
  type EmptyObject,
  type SellerActionInput,
} from '@dangol/domain';
import { getCollection, getStoreDocument } from '../core/documents';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { assertBroadcastNotEnded } from './assertBroadcastState';

/** Appends, so that the numbers that viewers already know stay the same. */
export function appendFeaturedProduct(broadcast: Broadcast, productId: string): string[] {
  const productIds = broadcast.featured_product_ids;
  if (productIds.includes(productId)) return productIds;
  if (productIds.length < MAX_FEATURED_PRODUCTS) return [...productIds, productId];
  throw new RequestError(
    'featured_product_limit',
    `Too many featured products: broadcastId=${broadcast.id}, maxCount=${MAX_FEATURED_PRODUCTS}`,
  );
}

async function updateFeaturedProducts(
  context: ServerContext,
  storeId: string,
  broadcastId: string,
  getUpdate: (broadcast: Broadcast) => Partial<Pick<Broadcast, 'featured_product_ids' | 'pinned_product_id'>>,
): Promise<EmptyObject> {
  await context.firestore.runTransaction(async (transaction) => {
    const broadcast = await getStoreDocument(context, 'broadcasts', storeId, broadcastId, transaction);
    assertBroadcastNotEnded(broadcast);
    transaction.update(getCollection(context, 'broadcasts').doc(broadcastId), getUpdate(broadcast));
  });
  return {};
}

export async function addFeaturedProduct(
  context: ServerContext,
  { storeId }: StaffCaller,
  { broadcastId, productId }: SellerActionInput<'addFeaturedProduct'>,
): Promise<EmptyObject> {
  await getStoreDocument(context, 'products', storeId, productId);
  return updateFeaturedProducts(context, storeId, broadcastId, (broadcast) => ({
    featured_product_ids: appendFeaturedProduct(broadcast, productId),
  }));
}

export async function pinProduct(
  context: ServerContext,
  { storeId }: StaffCaller,
  { broadcastId, productId }: SellerActionInput<'pinProduct'>,
): Promise<EmptyObject> {
  if (productId === null) {
    return updateFeaturedProducts(context, storeId, broadcastId, () => ({ pinned_product_id: null }));
  }
  // Read outside the transaction, so that a pin never waits for the orders that lock this product.
  const product = await getStoreDocument(context, 'products', storeId, productId);
  if (!isProductPublic(product)) {
    throw new RequestError(
      'product_unavailable',
      `Product is not visible to buyers: productId=${productId}, status=${product.status}`,
    );
  }
  return updateFeaturedProducts(context, storeId, broadcastId, (broadcast) => ({
    featured_product_ids: appendFeaturedProduct(broadcast, productId),
    pinned_product_id: productId,
  }));
}
