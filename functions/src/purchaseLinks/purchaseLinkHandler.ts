import { findDocument, getStore, getStoreDocument } from '../core/documents';
import { decryptText } from '../core/encryption';
import { getBroadcastUrl } from '../core/publicUrls';
import type { ServerContext } from '../core/serverContext';
import type { OutboxHandler } from '../outbox/outboxHandler';
import { recordLinkOutcome } from './recordLinkOutcome';

interface PurchaseLinkPayload {
  broadcastId: string;
  claimId: string;
  linkRequestId: string;
  senderId: string;
  encryptedPhoneNumber: string;
}

async function sendPurchaseLink(
  context: ServerContext,
  storeId: string,
  payload: PurchaseLinkPayload,
): Promise<void> {
  const [store, broadcast] = await Promise.all([
    getStore(context, storeId),
    getStoreDocument(context, 'broadcasts', storeId, payload.broadcastId),
  ]);
  const message = {
    senderId: payload.senderId,
    phoneNumber: decryptText(context, payload.encryptedPhoneNumber),
    language: store.language,
    storeName: store.name,
    broadcastTitle: broadcast.title,
    // The fragment opens the live page with its product list up.
    url: `${getBroadcastUrl(context, store, broadcast.id)}#products`,
  };
  // Every text of one phone shares the key, so the gateway sends one link even when a response was lost.
  await context.messenger.sendPurchaseLink(message, payload.claimId);
}

function recordResult(
  context: ServerContext,
  storeId: string,
  { broadcastId, claimId, linkRequestId }: PurchaseLinkPayload,
  result: 'sent' | 'failed',
): Promise<void> {
  return recordLinkOutcome(context, broadcastId, { storeId, claimId, linkRequestId, result });
}

export const purchaseLinkHandler: OutboxHandler<PurchaseLinkPayload> = {
  kind: 'purchase_link',
  maxAttempts: 6,
  async deliver(context, payload, { store_id: storeId }) {
    const claim = await findDocument(context, 'link_claims', payload.claimId);
    if (claim?.link_request_id !== payload.linkRequestId || claim.state === 'sent') return;
    try {
      await sendPurchaseLink(context, storeId, payload);
    } catch (error) {
      // Recorded at the first failure, so that the console shows it and the viewer's next text tries at once.
      await recordResult(context, storeId, payload, 'failed');
      throw error;
    }
    await recordResult(context, storeId, payload, 'sent');
  },
  recordFailure: (context, payload, message) => recordResult(context, message.store_id, payload, 'failed'),
};
