import { callPlatform } from '../channels/credentials';
import { saveDestinationUrl } from '../channels/simulcast';
import { getStore, getStoreDocument } from '../core/documents';
import { getBroadcastUrl } from '../core/publicUrls';
import type { ServerContext } from '../core/serverContext';
import { commitRelayChanges, LEASE_DURATION_MS, type RelayState } from './relayLease';

/** Creates the platform's broadcast and hands its address to the ingest host. Returns null if the lease was lost. */
export async function startRemoteBroadcast(
  context: ServerContext,
  state: RelayState,
): Promise<RelayState | null> {
  const { store_id: storeId, broadcast_id: broadcastId, source } = state.relay;
  const [store, broadcast] = await Promise.all([
    getStore(context, storeId),
    getStoreDocument(context, 'broadcasts', storeId, broadcastId),
  ]);
  const details = {
    title: broadcast.title,
    // Viewers on the platform can buy only in the store.
    description: `${store.name}\n${getBroadcastUrl(context, store, broadcastId)}`,
    nowMs: context.clock.getNowMs(),
  };
  const { remoteBroadcast, destinationUrl } = await callPlatform(
    context,
    storeId,
    source,
    (platform, session) => platform.createBroadcast(session, details),
  );
  const lease = {
    remote_broadcast: remoteBroadcast,
    failure_count: 0,
    available_at: context.clock.getNowMs() + LEASE_DURATION_MS,
  };
  const nextState = await commitRelayChanges(
    context,
    state,
    { relay: { has_remote_broadcast: true }, lease },
    (transaction) => saveDestinationUrl(context, transaction, broadcast, source, destinationUrl),
  );
  if (nextState) return nextState;

  // The broadcast ended during the request, or another invocation took over. Nothing else knows of this copy.
  await callPlatform(context, storeId, source, (platform, session) =>
    platform.endBroadcast(session, remoteBroadcast),
  );
  return null;
}
