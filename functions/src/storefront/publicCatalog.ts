import { isProductPublic, type Broadcast, type Product } from '@dangol/domain';
import {
  findStoreDocuments,
  getCollection,
  getStoreDocument,
  listDocuments,
  queryStoreDocuments,
} from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import { createOneSecondCache } from './oneSecondCache';

export interface ProductPage {
  products: Product[];
  hasMore: boolean;
}

export interface NumberedProduct {
  /** The number that the seller calls out. It skips products that buyers may not see. */
  number: number;
  product: Product;
}

export interface FeaturedBroadcast {
  broadcast: Broadcast;
  featuredProducts: NumberedProduct[];
}

/** Returns the products in the order of `productIds`, without draft, hidden and deleted ones. */
export async function listPublicProducts(
  context: ServerContext,
  storeId: string,
  productIds: readonly string[],
): Promise<Product[]> {
  const productsById = await findStoreDocuments(context, 'products', storeId, productIds);
  return productIds.flatMap((productId) => productsById.get(productId) ?? []).filter(isProductPublic);
}

/** Newest first, continuing after the product `afterId` if it still exists. */
export async function loadProductPage(
  context: ServerContext,
  storeId: string,
  pageSize: number,
  afterId: string | null,
): Promise<ProductPage> {
  const query = queryStoreDocuments(context, 'products', storeId)
    .where('status', 'in', ['on_sale', 'sold_out'])
    .orderBy('created_at', 'desc')
    .limit(pageSize + 1);
  const cursor = afterId === null ? null : await getCollection(context, 'products').doc(afterId).get();
  const products = await listDocuments(cursor?.exists ? query.startAfter(cursor) : query);
  return { products: products.slice(0, pageSize), hasMore: products.length > pageSize };
}

async function loadFeaturedBroadcast(
  context: ServerContext,
  storeId: string,
  broadcastId: string,
): Promise<FeaturedBroadcast> {
  const broadcast = await getStoreDocument(context, 'broadcasts', storeId, broadcastId);
  const productIds = broadcast.featured_product_ids;
  const products = await listPublicProducts(context, storeId, productIds);
  const featuredProducts = products.map((product) => ({
    number: productIds.indexOf(product.id) + 1,
    product,
  }));
  return { broadcast, featuredProducts };
}

export type GetFeaturedBroadcast = (storeId: string, broadcastId: string) => Promise<FeaturedBroadcast>;

/** Cached, because a whole audience opens a broadcast and its product list at the same moment. */
export function createFeaturedBroadcastReader(context: ServerContext): GetFeaturedBroadcast {
  const cache = createOneSecondCache<FeaturedBroadcast>(context.clock);
  return (storeId, broadcastId) =>
    cache(`${storeId}/${broadcastId}`, () => loadFeaturedBroadcast(context, storeId, broadcastId));
}
