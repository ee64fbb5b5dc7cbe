import type { EncoderSettings } from '@dangol/domain';
import { getStore, getStoreDocument } from '../core/documents';
import { getBroadcastUrl } from '../core/publicUrls';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { assertBroadcastNotEnded } from './assertBroadcastState';
import { getStreamSecret } from './streamKey';

export async function getEncoderSettings(
  context: ServerContext,
  { storeId }: StaffCaller,
  { broadcastId }: { broadcastId: string },
): Promise<EncoderSettings> {
  const [store, broadcast] = await Promise.all([
    getStore(context, storeId),
    getStoreDocument(context, 'broadcasts', storeId, broadcastId),
  ]);
  assertBroadcastNotEnded(broadcast);
  return {
    ingestUrl: context.settings.ingestUrl,
    streamKey: `${broadcastId}?key=${getStreamSecret(context, broadcast)}`,
    watchUrl: getBroadcastUrl(context, store, broadcastId),
  };
}
