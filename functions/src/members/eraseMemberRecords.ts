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
    queryByMember('chat_messages').get(),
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
    ...chatMessages.docs.map(async (message) => {
      // Replies go first: once the message is deleted, a retry could no longer find them.
      const replies = await queryStoreDocuments(context, 'chat_messages', storeId)
        .where('reply_to.message_id', '==', message.id)
        .get();
      await Promise.all(replies.docs.map((reply) => reply.ref.update({ 'reply_to.author_name': '' })));
      await message.ref.delete();
    }),
  ]);
}

export const eraseMemberRecordsHandler: OutboxHandler<ErasurePayload> = {
  kind: 'erase_member_records',
  maxAttempts: 20,
  deliver: eraseMemberRecords,
};
