import type { CollectionName } from '@dangol/domain';
import { getCollection } from './documents';
import { processIndependently } from './scheduledJob';
import type { ServerContext } from './serverContext';

const EXPIRING_COLLECTIONS: readonly CollectionName[] = [
  'alerts',
  'channel_authorizations',
  'chat_messages',
  'outbox',
  'rate_limits',
  'request_receipts',
  'sign_in_requests',
  'social_replies',
  'staff_invite_codes',
  'verification_codes',
  'viewer_shards',
];

const MAX_DELETIONS_PER_RUN = 5000;

export function deleteExpiredDocuments(context: ServerContext): Promise<void> {
  return processIndependently(EXPIRING_COLLECTIONS, async (collectionName) => {
    const expiredDocuments = await getCollection(context, collectionName)
      .where('expires_at', '<=', context.clock.getNowMs())
      .select()
      .limit(MAX_DELETIONS_PER_RUN)
      .get();
    const writer = context.firestore.bulkWriter();
    // The precondition spares a document that was renewed after the query, and its failure needs no handling.
    const deletions = expiredDocuments.docs.map((document) =>
      writer.delete(document.ref, { lastUpdateTime: document.updateTime }),
    );
    await Promise.allSettled([...deletions, writer.close()]);
  });
}
