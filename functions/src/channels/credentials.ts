import {
  getChannelId,
  isChannelFault,
  MINUTE_MS,
  PLATFORM_NAMES,
  type ChannelCredential,
  type ChannelFault,
  type SocialChatKind,
} from '@dangol/domain';
import { isPlatformError, PlatformError } from '../adapters/social/platformError';
import type { PlatformSession, PlatformTokens, SocialPlatform } from '../adapters/social/socialPlatform';
import { raiseAlert } from '../alerts/raiseAlert';
import { findDocument, getCollection, getStore } from '../core/documents';
import { decryptJson, encryptJson } from '../core/encryption';
import type { ServerContext } from '../core/serverContext';

const TOKEN_REFRESH_MARGIN_MS = 2 * MINUTE_MS;

type PlatformCall<Result> = (platform: SocialPlatform, session: PlatformSession) => Promise<Result>;

function recordChannelFault(
  context: ServerContext,
  credential: ChannelCredential,
  fault: ChannelFault,
): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const currentCredential = await findDocument(context, 'channel_credentials', credential.id, transaction);
    const channel = await findDocument(context, 'channels', credential.id, transaction);
    if (currentCredential?.connection_id !== credential.connection_id) return;
    if (channel?.status !== 'connected') return;
    const store = await getStore(context, credential.store_id, transaction);
    transaction.update(getCollection(context, 'channels').doc(channel.id), {
      status: 'error',
      last_error: fault,
      updated_at: context.clock.getNowMs(),
    });
    raiseAlert(context, transaction, {
      storeId: store.id,
      kind: 'channel_error',
      subject: PLATFORM_NAMES[credential.kind],
      broadcastId: store.live_broadcast_id ?? undefined,
    });
  });
}

async function refreshAccessToken(
  context: ServerContext,
  platform: SocialPlatform,
  credential: ChannelCredential,
  tokens: PlatformTokens,
): Promise<string> {
  const newTokens = await platform.refreshTokens(tokens, context.clock.getNowMs());
  await context.firestore.runTransaction(async (transaction) => {
    const currentCredential = await findDocument(context, 'channel_credentials', credential.id, transaction);
    if (currentCredential?.connection_id !== credential.connection_id) return;
    transaction.update(getCollection(context, 'channel_credentials').doc(credential.id), {
      tokens_enc: encryptJson(context, newTokens),
    });
  });
  return newTokens.accessToken;
}

async function callWithFreshToken<Result>(
  context: ServerContext,
  platform: SocialPlatform,
  credential: ChannelCredential,
  call: PlatformCall<Result>,
): Promise<Result> {
  const tokens = decryptJson<PlatformTokens>(context, credential.tokens_enc);
  const accountId = credential.account_id;
  const expiresAtMs = tokens.accessTokenExpiresAtMs ?? Infinity;
  if (expiresAtMs - context.clock.getNowMs() > TOKEN_REFRESH_MARGIN_MS) {
    try {
      return await call(platform, { accountId, accessToken: tokens.accessToken });
    } catch (error) {
      // A request with a refused token had no effect, so repeating it is safe even for a reply.
      if (!isPlatformError(error, 'token_expired')) throw error;
    }
  }
  const accessToken = await refreshAccessToken(context, platform, credential, tokens);
  return call(platform, { accountId, accessToken });
}

/**
 * Runs `call` as the store's connected account, refreshing its token when needed. A fault of the
 * account sets the channel to `error` and raises one alert before it is rethrown.
 */
export async function callPlatform<Result>(
  context: ServerContext,
  storeId: string,
  kind: SocialChatKind,
  call: PlatformCall<Result>,
): Promise<Result> {
  const platform = context.socialPlatforms[kind];
  if (!platform) throw new PlatformError('outage', `Platform is not configured: kind=${kind}`);
  const credential = await findDocument(context, 'channel_credentials', getChannelId(storeId, kind));
  if (!credential) {
    throw new PlatformError('token_expired', `Channel has no tokens: storeId=${storeId}, kind=${kind}`);
  }
  try {
    return await callWithFreshToken(context, platform, credential, call);
  } catch (error) {
    if (error instanceof PlatformError && isChannelFault(error.kind)) {
      await recordChannelFault(context, credential, error.kind);
    }
    throw error;
  }
}
