import {
  countCharacters,
  DAY_MS,
  getChatRelayId,
  MAX_CHAT_MESSAGE_LENGTH,
  normalizeText,
  type ReplyDelivery,
  type SocialReplyPayload,
} from '@dangol/domain';
import { PlatformError } from '../adapters/social/platformError';
import { recordReplyDelivery } from '../chat/recordReplyDelivery';
import { findDocument, getCollection } from '../core/documents';
import { deriveDocumentId } from '../core/identifiers';
import type { ServerContext } from '../core/serverContext';
import type { OutboxHandler } from '../outbox/outboxHandler';
import { callPlatform } from './credentials';

type ReplyOutcome = Exclude<ReplyDelivery, { status: 'sending' }>;

/** Derives from the text, because the relay can read a reply back before the platform has returned its id. */
export function getSocialReplyId(relayId: string, body: string): string {
  return deriveDocumentId(relayId, normalizeText(body));
}

/** YouTube's chat has no threads, so a reply to one viewer mentions that viewer when the length allows. */
function getPlatformBody({ source, body, replyTo }: SocialReplyPayload): string {
  if (source !== 'video_a' || !replyTo?.authorName) return body;
  const bodyWithMention = `@${replyTo.authorName.replace(/^@/, '')} ${body}`;
  return countCharacters(bodyWithMention) <= MAX_CHAT_MESSAGE_LENGTH ? bodyWithMention : body;
}

async function sendSocialReply(
  context: ServerContext,
  storeId: string,
  payload: SocialReplyPayload,
): Promise<ReplyOutcome> {
  const nowMs = context.clock.getNowMs();
  if (nowMs > payload.expiresAtMs) return { status: 'failed', reason: 'expired' };
  const relayId = getChatRelayId(payload.broadcastId, payload.source);
  const remoteBroadcast = (await findDocument(context, 'chat_relay_leases', relayId))?.remote_broadcast;
  if (!remoteBroadcast) return { status: 'failed', reason: 'channel_unavailable' };

  const body = getPlatformBody(payload);
  const socialReplyId = getSocialReplyId(relayId, body);
  await getCollection(context, 'social_replies')
    .doc(socialReplyId)
    .set({
      id: socialReplyId,
      store_id: storeId,
      expires_at: nowMs + DAY_MS,
    });
  const reply = { body, replyToExternalId: payload.replyTo?.externalId ?? null };
  try {
    await callPlatform(context, storeId, payload.source, (platform, session) =>
      platform.sendReply(session, remoteBroadcast, reply),
    );
    return { status: 'sent' };
  } catch (error) {
    // After a timeout or a server error the platform may have posted the reply. `recordFailure` reports that.
    if (!(error instanceof PlatformError) || error.kind === 'outage') throw error;
    return { status: 'failed', reason: error.kind === 'rejected' ? 'rejected' : 'channel_unavailable' };
  }
}

export const socialReplyHandler: OutboxHandler<SocialReplyPayload> = {
  kind: 'social_reply',
  maxAttempts: 1,
  async deliver(context, payload, message) {
    await recordReplyDelivery(context, payload, await sendSocialReply(context, message.store_id, payload));
  },
  recordFailure: (context, payload) =>
    recordReplyDelivery(context, payload, { status: 'failed', reason: 'unknown_outcome' }),
};
