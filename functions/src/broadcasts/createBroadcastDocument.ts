import type { Broadcast } from '@dangol/domain';
import type { ServerContext } from '../core/serverContext';
import { createEncryptedStreamKey } from './streamKey';

export type EditableBroadcastFields = Pick<
  Broadcast,
  'title' | 'cover_url' | 'scheduled_at' | 'target_channel_ids' | 'featured_product_ids'
>;

export function createBroadcastDocument(
  context: ServerContext,
  fields: EditableBroadcastFields & Pick<Broadcast, 'id' | 'store_id'>,
): Broadcast {
  return {
    ...fields,
    state: 'scheduled',
    started_at: null,
    ended_at: null,
    stream_key: createEncryptedStreamKey(context),
    pinned_product_id: null,
    peak_viewers: 0,
    vod_url: null,
    replay_status: 'none',
    replay_attempt: 0,
    replay_requested_at: null,
    latest_statement: null,
    created_at: context.clock.getNowMs(),
  };
}
