import { MINUTE_MS, type ChannelAuthorization, type SocialChatKind } from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { SocialPlatform } from '../adapters/social/socialPlatform';
import { findDocument } from '../core/documents';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

export const CHANNEL_AUTHORIZATION_LIFETIME_MS = 15 * MINUTE_MS;

/** The redirect URI that the operator registers with both platforms. */
export function getChannelCallbackUrl(context: ServerContext): string {
  return `${context.settings.webhookUrl}/channels/callback`;
}

export function requirePlatform(context: ServerContext, kind: SocialChatKind): SocialPlatform {
  const platform = context.socialPlatforms[kind];
  if (!platform) throw new RequestError('not_configured', `OAUTH_CLIENTS has no client for kind=${kind}`);
  return platform;
}

export async function findAuthorization(
  context: ServerContext,
  transaction: Transaction,
  authorizationId: string,
  stage: ChannelAuthorization['stage'],
): Promise<ChannelAuthorization | null> {
  const authorization = await findDocument(context, 'channel_authorizations', authorizationId, transaction);
  return authorization?.stage === stage && authorization.expires_at > context.clock.getNowMs()
    ? authorization
    : null;
}

/**
 * Only the owner who started a connection can finish it, with the code that the consenting browser
 * received. So a consent link that is forwarded to someone else connects nothing.
 */
export async function requireCallerAuthorization(
  context: ServerContext,
  transaction: Transaction,
  caller: StaffCaller,
  connectionCode: string,
  stage: ChannelAuthorization['stage'],
): Promise<ChannelAuthorization & { payload_enc: string }> {
  const authorization = await findAuthorization(context, transaction, connectionCode, stage);
  if (
    authorization?.payload_enc &&
    authorization.user_id === caller.userId &&
    authorization.store_id === caller.storeId
  ) {
    return { ...authorization, payload_enc: authorization.payload_enc };
  }
  throw new RequestError(
    'connection_expired',
    `connectionCode is not valid: userId=${caller.userId}, stage=${stage}`,
  );
}
