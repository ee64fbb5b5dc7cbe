import { getChannelId, type ChannelActions, type EmptyObject } from '@dangol/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { findDocument, getCollection, getStore, queryStoreDocuments } from '../core/documents';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { enqueueOutboxMessage } from '../outbox/enqueueOutboxMessage';
import { revokeTokensHandler } from './revokeStoreTokens';
import { saveChannel } from './saveChannel';

/** Without its tokens, the platform's copy of a live broadcast could never be ended. */
async function assertChannelNotLive(
  context: ServerContext,
  transaction: Transaction,
  storeId: string,
  channelId: string,
): Promise<void> {
  const { live_broadcast_id: broadcastId } = await getStore(context, storeId, transaction);
  const broadcast =
    broadcastId === null ? null : await findDocument(context, 'broadcasts', broadcastId, transaction);
  if (!broadcast?.target_channel_ids.includes(channelId)) return;
  throw new RequestError(
    'channel_in_use',
    `Channel is live: channelId=${channelId}, broadcastId=${broadcastId}`,
  );
}

async function releaseMessengerClaims(
  context: ServerContext,
  transaction: Transaction,
  storeId: string,
): Promise<void> {
  const claims = await transaction.get(queryStoreDocuments(context, 'messenger_claims', storeId));
  for (const claim of claims.docs) transaction.delete(claim.ref);
}

async function deleteInstagramKeys(
  context: ServerContext,
  transaction: Transaction,
  storeId: string,
): Promise<void> {
  const simulcasts = await transaction.get(queryStoreDocuments(context, 'simulcasts', storeId));
  for (const simulcast of simulcasts.docs) {
    transaction.update(simulcast.ref, 'destinations.video_c', FieldValue.delete());
  }
}

/** The outbox revokes the tokens, so that disconnecting works while the platform is down. */
async function deleteCredential(
  context: ServerContext,
  transaction: Transaction,
  channelId: string,
): Promise<void> {
  const credential = await findDocument(context, 'channel_credentials', channelId, transaction);
  if (!credential) return;
  transaction.delete(getCollection(context, 'channel_credentials').doc(channelId));
  enqueueOutboxMessage(context, transaction, revokeTokensHandler, credential.store_id, credential);
}

export async function disconnectChannel(
  context: ServerContext,
  { storeId }: StaffCaller,
  { kind }: ChannelActions['disconnectChannel']['input'],
): Promise<EmptyObject> {
  const channelId = getChannelId(storeId, kind);
  await context.firestore.runTransaction(async (transaction) => {
    await assertChannelNotLive(context, transaction, storeId, channelId);
    if (kind === 'messenger') await releaseMessengerClaims(context, transaction, storeId);
    else if (kind === 'video_c') await deleteInstagramKeys(context, transaction, storeId);
    else await deleteCredential(context, transaction, channelId);
    saveChannel(context, transaction, storeId, kind, null);
  });
  return {};
}
