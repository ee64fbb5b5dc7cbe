import {
  getChannelId,
  joinStreamUrl,
  parseInstagramUsername,
  validateInstagramDestination,
  type ChannelActions,
  type EmptyObject,
} from '@dangol/domain';
import { findDocument, getStoreDocument } from '../core/documents';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { saveChannel } from './saveChannel';
import { saveDestinationUrl } from './simulcast';

/** Instagram has no API for live video, so connecting only names the account and offers it as a target. */
export async function connectInstagram(
  context: ServerContext,
  caller: Pick<StaffCaller, 'storeId'>,
  input: ChannelActions['connectInstagram']['input'],
): Promise<EmptyObject> {
  const username = parseInstagramUsername(input.username);
  if (username === null) throw new RequestError('invalid_request', 'username is not an Instagram user name');
  const batch = context.firestore.batch();
  saveChannel(context, batch, caller.storeId, 'video_c', {
    external_id: username,
    account_name: `@${username}`,
  });
  await batch.commit();
  return {};
}

/** Also works during the broadcast, where the ingest host switches to the new key at its next heartbeat. */
export async function saveInstagramDestination(
  context: ServerContext,
  caller: StaffCaller,
  input: ChannelActions['saveInstagramDestination']['input'],
): Promise<ChannelActions['saveInstagramDestination']['output']> {
  const errors = validateInstagramDestination(input);
  if (Object.keys(errors).length > 0) {
    throw new RequestError(
      'invalid_request',
      `Invalid Instagram destination: errors=${JSON.stringify(errors)}`,
    );
  }
  await context.firestore.runTransaction(async (transaction) => {
    const broadcast = await getStoreDocument(
      context,
      'broadcasts',
      caller.storeId,
      input.broadcastId,
      transaction,
    );
    const channel = await findDocument(
      context,
      'channels',
      getChannelId(caller.storeId, 'video_c'),
      transaction,
    );
    if (channel?.status !== 'connected') {
      throw new RequestError(
        'instagram_not_connected',
        `Instagram is not connected: storeId=${caller.storeId}`,
      );
    }
    if (broadcast.state === 'ended') {
      throw new RequestError('invalid_request', `Broadcast has ended: broadcastId=${broadcast.id}`);
    }
    saveDestinationUrl(context, transaction, broadcast, 'video_c', joinStreamUrl(input));
  });
  return { savedAt: context.clock.getNowMs() };
}

export async function getInstagramDestinationStatus(
  context: ServerContext,
  caller: StaffCaller,
  { broadcastId }: ChannelActions['getInstagramDestinationStatus']['input'],
): Promise<ChannelActions['getInstagramDestinationStatus']['output']> {
  const broadcast = await getStoreDocument(context, 'broadcasts', caller.storeId, broadcastId);
  const simulcast = await findDocument(context, 'simulcasts', broadcast.id);
  return { savedAt: simulcast?.destinations.video_c?.saved_at ?? null };
}
