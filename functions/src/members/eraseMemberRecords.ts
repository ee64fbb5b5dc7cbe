import {
  createSearchTokens,
  getChatMuteId,
  type CollectionDocuments,
  type OutboxMessage,
} from '@dangol/domain';
import type { Query } from 'firebase-admin/firestore';
import { getCollection, queryStoreDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import type { OutboxHandler } from '../outbox/outboxHandler';

interface ErasurePayload {
  memberId: string;
  phoneHash: string;
}

/** Firestore's limit for the `in` operator. */
const MAX_IDS_PER_QUERY = 30;

/** Deletes each message in the same commit that removes its author's name from the replies to it. */
async function deleteChatMessages(
  context: ServerContext,
  storeId: string,
  messageIds: string[],
): Promise<void> {
  for (let startIndex = 0; startIndex < messageIds.length; startIndex += MAX_IDS_PER_QUERY) {
    const batchIds = messageIds.slice(startIndex, startIndex + MAX_IDS_PER_QUERY);
    const replies = await queryStoreDocuments(context, 'chat_messages', storeId)
      .where('reply_to.message_id', 'in', batchIds)
      .get();
    const batch = context.firestore.batch();
    for (const reply of replies.docs) batch.update(reply.ref, { 'reply_to.author_name': '' });
    for (const messageId of batchIds) batch.delete(getCollection(context, 'chat_messages').doc(messageId));
    await batch.commit();
  }
}

/**
 * Removes the personal data that other documents copied from a member. Items and amounts stay as
 * trade records, and so does the invite claim, which stops the same phone from earning a second award.
 */
async function eraseMemberRecords(
  context: ServerContext,
  { memberId, phoneHash }: ErasurePayload,
  { store_id: storeId }: OutboxMessage,
): Promise<void> {
  function queryByMember<Name extends 'orders' | 'point_ledger' | 'chat_messages'>(
    name: Name,
  ): Query<CollectionDocuments[Name]> {
    return queryStoreDocuments(context, name, storeId).where('member_id', '==', memberId);
  }

  const [orders, ledgerEntries, chatMessages, linkRequests] = await Promise.all([
    queryByMember('orders').get(),
    queryByMember('point_ledger').get(),
    queryByMember('chat_messages').select().get(),
    queryStoreDocuments(context, 'link_requests', storeId).where('phone_hash', '==', phoneHash).get(),
  ]);

  await Promise.all([
    ...orders.docs.map((order) =>
      order.ref.update({
        member_name: '',
        phone_masked: '',
        depositor_name: null,
        address_enc: null,
        tracking_number: null,
        search_tokens: createSearchTokens([String(order.data().number)]),
      }),
    ),
    ...ledgerEntries.docs.map((entry) => entry.ref.update({ note: null })),
    ...linkRequests.docs.map((request) => request.ref.update({ phone_hash: '', text_body: '' })),
    getCollection(context, 'chat_mutes').doc(getChatMuteId(storeId, memberId)).delete(),
    deleteChatMessages(
      context,
      storeId,
      chatMessages.docs.map((message) => message.id),
    ),
  ]);
}

export const eraseMemberRecordsHandler: OutboxHandler<ErasurePayload> = {
  kind: 'erase_member_records',
  maxAttempts: 20,
  deliver: eraseMemberRecords,
};
