import { getChatMuteId, SECOND_MS, type Broadcast, type Member } from '@dangol/domain';
import { findStoreDocuments } from '../core/documents';
import { createGroupQueue } from '../core/groupQueue';
import { createInstanceRateLimiter } from '../core/rateLimit';
import { RequestError } from '../core/requestError';
import type { ServerContext } from '../core/serverContext';
import { appendChatMessages, getChatMessageId, type IncomingChatMessage } from './appendChatMessages';
import { assertChatOpen } from './assertChatOpen';
import { requireChatBody } from './requireChatBody';

const MAX_LOOKUPS_PER_READ = 200;

export interface StoreChatRequest {
  broadcastId: string;
  memberId: string;
  /** The buyer's idempotency key. */
  requestId: string;
  body: string;
}

interface ChatLookup {
  broadcast: Broadcast | undefined;
  member: Member | undefined;
  isMuted: boolean;
}

const enforceChatRateLimit = createInstanceRateLimiter({
  name: 'buyer_chat',
  maxRequests: 10,
  windowMs: 10 * SECOND_MS,
});

// Grouped like the writes, so that a busy chat costs three reads per batch and not three per message.
const lookUpChatRequest = createGroupQueue<StoreChatRequest, ChatLookup>({
  maxGroupSize: MAX_LOOKUPS_PER_READ,
  async processGroup(context, storeId, requests) {
    const broadcastIds = requests.map((request) => request.broadcastId);
    const memberIds = requests.map((request) => request.memberId);
    const muteIds = memberIds.map((memberId) => getChatMuteId(storeId, memberId));
    const [broadcasts, members, mutes] = await Promise.all([
      findStoreDocuments(context, 'broadcasts', storeId, broadcastIds),
      findStoreDocuments(context, 'members', storeId, memberIds),
      findStoreDocuments(context, 'chat_mutes', storeId, muteIds),
    ]);
    return requests.map(({ broadcastId, memberId }) => ({
      broadcast: broadcasts.get(broadcastId),
      member: members.get(memberId),
      isMuted: mutes.has(getChatMuteId(storeId, memberId)),
    }));
  },
});

/** Stores a buyer's message and resolves after its commit. */
export async function postStoreChatMessage(
  context: ServerContext,
  storeId: string,
  request: StoreChatRequest,
): Promise<{ messageId: string }> {
  const { broadcastId, memberId } = request;
  const body = requireChatBody(request.body);
  const nowMs = context.clock.getNowMs();
  enforceChatRateLimit(memberId, nowMs);

  const { broadcast, member, isMuted } = await lookUpChatRequest(context, storeId, request);
  if (!broadcast) throw new RequestError('not_found', `Broadcast not found: broadcastId=${broadcastId}`);
  if (!member || member.erased_at !== null) {
    throw new RequestError('unauthenticated', `Member not found: memberId=${memberId}`);
  }
  assertChatOpen(broadcast);
  if (isMuted) throw new RequestError('chat_muted', `Member is muted: memberId=${memberId}`);

  const message: IncomingChatMessage = {
    broadcastId,
    source: 'store',
    externalId: `${memberId}:${request.requestId}`,
    authorName: member.name,
    body,
    sentAtMs: nowMs,
    buyer: { memberId, isReturning: member.paid_order_count > 0 },
  };
  await appendChatMessages(context, storeId, [message]);
  return { messageId: getChatMessageId(message) };
}
