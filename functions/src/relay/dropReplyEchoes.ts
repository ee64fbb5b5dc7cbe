import type { ChatRelay } from '@dangol/domain';
import type { PlatformMessage } from '../adapters/social/socialPlatform';
import { getSocialReplyId } from '../channels/socialReplyHandler';
import { findStoreDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

/**
 * Returns `messages` without the platform's copies of console replies. What the seller typed on the
 * platform itself stays.
 */
export async function dropReplyEchoes(
  context: ServerContext,
  relay: ChatRelay,
  messages: readonly PlatformMessage[],
): Promise<PlatformMessage[]> {
  const getReplyId = (message: PlatformMessage): string => getSocialReplyId(relay.id, message.body);
  const replyIds = messages.filter((message) => message.isFromSeller).map(getReplyId);
  const replies = await findStoreDocuments(context, 'social_replies', relay.store_id, replyIds);
  return messages.filter((message) => !message.isFromSeller || !replies.has(getReplyId(message)));
}
