import {
  getChannelId,
  validateBroadcastInput,
  type Broadcast,
  type BroadcastInput,
  type SellerActionInput,
} from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { findDocument, findStoreDocuments, getStoreDocument, setDocument } from '../core/documents';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { enqueueMediaRemoval } from '../media/enqueueMediaRemoval';
import { assertStoreMediaUrls } from '../media/mediaUrls';
import { assertBroadcastEditable } from './assertBroadcastState';
import { createBroadcastDocument, type EditableBroadcastFields } from './createBroadcastDocument';

function assertValidInput(input: BroadcastInput, savedBroadcast: Broadcast | null, nowMs: number): void {
  const errors = validateBroadcastInput(input, savedBroadcast, nowMs);
  if (Object.keys(errors).length === 0) return;
  const code = errors.scheduledAt ? 'broadcast_time_invalid' : 'invalid_request';
  throw new RequestError(code, `Invalid broadcast: errors=${JSON.stringify(errors)}`);
}

/** Checks that everything `input` refers to belongs to the store, and converts it to stored fields. */
async function resolveBroadcastFields(
  context: ServerContext,
  storeId: string,
  input: BroadcastInput,
): Promise<EditableBroadcastFields> {
  assertStoreMediaUrls(context, storeId, input.coverUrl === null ? [] : [input.coverUrl]);
  const productIds = [...new Set(input.featuredProductIds)];
  const channelIds = [...new Set(input.videoChannelKinds)].map((kind) => getChannelId(storeId, kind));
  const [products, channels] = await Promise.all([
    findStoreDocuments(context, 'products', storeId, productIds),
    findStoreDocuments(context, 'channels', storeId, channelIds),
  ]);
  for (const productId of productIds) {
    if (products.has(productId)) continue;
    throw new RequestError('featured_product_missing', `Product not found: productId=${productId}`);
  }
  for (const channelId of channelIds) {
    // A channel in `error` may be reconnected before the broadcast starts.
    if ((channels.get(channelId)?.status ?? 'disconnected') !== 'disconnected') continue;
    throw new RequestError(
      'broadcast_channel_unavailable',
      `Channel is not connected: channelId=${channelId}`,
    );
  }
  return {
    title: input.title.trim(),
    cover_url: input.coverUrl,
    scheduled_at: input.scheduledAt,
    featured_product_ids: productIds,
    target_channel_ids: [getChannelId(storeId, 'store'), ...channelIds],
  };
}

function updateBroadcast(
  context: ServerContext,
  transaction: Transaction,
  broadcast: Broadcast,
  fields: EditableBroadcastFields,
): void {
  const pinnedProductId =
    fields.featured_product_ids.find((id) => id === broadcast.pinned_product_id) ?? null;
  setDocument(context, transaction, 'broadcasts', {
    ...broadcast,
    ...fields,
    state: 'scheduled',
    pinned_product_id: pinnedProductId,
  });
  if (fields.cover_url !== broadcast.cover_url) {
    enqueueMediaRemoval(context, transaction, broadcast.store_id, [broadcast.cover_url]);
  }
}

export async function saveBroadcast(
  context: ServerContext,
  { storeId, idempotencyKey }: StaffCaller,
  input: SellerActionInput<'saveBroadcast'>,
): Promise<{ broadcastId: string }> {
  const fields = await resolveBroadcastFields(context, storeId, input);
  const broadcastId = input.broadcastId ?? idempotencyKey;
  await context.firestore.runTransaction(async (transaction) => {
    // Every save of one form has the same request id, so a repeat updates what the first one created.
    const savedBroadcast =
      input.broadcastId === null
        ? await findDocument(context, 'broadcasts', broadcastId, transaction)
        : await getStoreDocument(context, 'broadcasts', storeId, broadcastId, transaction);
    if (savedBroadcast) assertBroadcastEditable(savedBroadcast);
    assertValidInput(input, savedBroadcast, context.clock.getNowMs());
    if (savedBroadcast) {
      updateBroadcast(context, transaction, savedBroadcast, fields);
    } else {
      const broadcast = createBroadcastDocument(context, { ...fields, id: broadcastId, store_id: storeId });
      setDocument(context, transaction, 'broadcasts', broadcast);
    }
  });
  return { broadcastId };
}
