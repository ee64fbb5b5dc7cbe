import {
  canGoLive,
  canTransitionBroadcast,
  type Broadcast,
  type IngestRequest,
  type IngestResponse,
  type Store,
} from '@dangol/domain';
import { getStreamSecret } from '../broadcasts/streamKey';
import { findDocument, getStore } from '../core/documents';
import { areSecretsEqual } from '../core/encryption';
import type { ServerContext } from '../core/serverContext';

export function canStartBroadcast(store: Store, broadcast: Broadcast, nowMs: number): boolean {
  return (
    canTransitionBroadcast(broadcast.state, 'live') &&
    store.live_broadcast_id === null &&
    canGoLive(store, nowMs)
  );
}

export async function authorizePublish(
  context: ServerContext,
  { broadcastId, streamSecret }: IngestRequest<'authorize_publish'>,
): Promise<IngestResponse<'authorize_publish'>> {
  const broadcast = await findDocument(context, 'broadcasts', broadcastId);
  if (!broadcast || !areSecretsEqual(streamSecret, getStreamSecret(context, broadcast))) {
    return { isAuthorized: false };
  }
  // Suspension never cuts a live broadcast, so its encoder may always reconnect.
  if (broadcast.state === 'live') return { isAuthorized: true };
  const store = await getStore(context, broadcast.store_id);
  return { isAuthorized: canStartBroadcast(store, broadcast, context.clock.getNowMs()) };
}
