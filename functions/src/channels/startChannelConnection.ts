import { HOUR_MS, type ChannelActions } from '@dangol/domain';
import { getCollection } from '../core/documents';
import { createRandomToken } from '../core/identifiers';
import { enforceRateLimit } from '../core/rateLimit';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { CHANNEL_AUTHORIZATION_LIFETIME_MS, getChannelCallbackUrl, requirePlatform } from './authorizations';

type Action = ChannelActions['startChannelConnection'];

// Each YouTube connection spends quota that all stores share.
const CONNECTION_RATE_LIMIT = { name: 'channel_connection', maxRequests: 30, windowMs: HOUR_MS };

export async function startChannelConnection(
  context: ServerContext,
  caller: StaffCaller,
  { kind }: Action['input'],
): Promise<Action['output']> {
  const platform = requirePlatform(context, kind);
  await enforceRateLimit(context, CONNECTION_RATE_LIMIT, caller.storeId);
  const state = createRandomToken();
  await getCollection(context, 'channel_authorizations')
    .doc(state)
    .set({
      id: state,
      store_id: caller.storeId,
      user_id: caller.userId,
      kind,
      stage: 'awaiting_consent',
      payload_enc: null,
      expires_at: context.clock.getNowMs() + CHANNEL_AUTHORIZATION_LIFETIME_MS,
    });
  return { authorizationUrl: platform.getAuthorizationUrl(state, getChannelCallbackUrl(context)) };
}
