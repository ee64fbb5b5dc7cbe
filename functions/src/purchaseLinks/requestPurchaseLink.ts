import type { LinkRequest } from '@dangol/domain';
import { findDocument, setDocument } from '../core/documents';
import { encryptText } from '../core/encryption';
import { deriveDocumentId } from '../core/identifiers';
import { hashPhoneNumber } from '../core/phoneNumber';
import type { ServerContext } from '../core/serverContext';
import { enqueueOutboxMessage } from '../outbox/enqueueOutboxMessage';
import { maskTextBody } from './maskTextBody';
import { purchaseLinkHandler } from './purchaseLinkHandler';

interface NicknameText {
  eventId: string;
  storeId: string;
  broadcastId: string;
  senderId: string;
  /** E.164. */
  phoneNumber: string;
  textBody: string;
}

/** Stores the LinkRequest, and enqueues the link unless the phone has one that is sent or on its way. */
export function requestPurchaseLink(
  context: ServerContext,
  text: NicknameText,
): Promise<LinkRequest['result']> {
  const { storeId, broadcastId } = text;
  const phoneHash = hashPhoneNumber(context, storeId, text.phoneNumber);
  const linkRequestId = deriveDocumentId(storeId, 'inbound_text', text.eventId);
  const claimId = deriveDocumentId(broadcastId, phoneHash);

  return context.firestore.runTransaction(async (transaction) => {
    const [storedRequest, claim] = await Promise.all([
      findDocument(context, 'link_requests', linkRequestId, transaction),
      findDocument(context, 'link_claims', claimId, transaction),
    ]);
    if (storedRequest) return storedRequest.result;
    const result = claim && claim.state !== 'failed' ? 'ignored' : 'pending';
    setDocument(context, transaction, 'link_requests', {
      id: linkRequestId,
      store_id: storeId,
      broadcast_id: broadcastId,
      phone_hash: phoneHash,
      text_body: maskTextBody(text.textBody),
      matched: true,
      sent_at: null,
      result,
      created_at: context.clock.getNowMs(),
    });
    if (result === 'ignored') return result;

    setDocument(context, transaction, 'link_claims', {
      id: claimId,
      store_id: storeId,
      link_request_id: linkRequestId,
      state: 'pending',
      is_counted_as_failed: claim?.is_counted_as_failed ?? false,
    });
    enqueueOutboxMessage(context, transaction, purchaseLinkHandler, storeId, {
      broadcastId,
      claimId,
      linkRequestId,
      senderId: text.senderId,
      encryptedPhoneNumber: encryptText(context, text.phoneNumber),
    });
    return result;
  });
}
