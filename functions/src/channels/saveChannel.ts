import {
  ACCOUNT_NAME_REFRESH_INTERVAL_MS,
  getChannelId,
  type Channel,
  type ConnectableChannelKind,
} from '@dangol/domain';
import { setDocument, type DocumentWriter } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

type ChannelAccount = Pick<Channel, 'external_id' | 'account_name' | 'receiving_number'>;

/** Writes the channel as connected to `account`, or as disconnected when that is null. */
export function saveChannel(
  context: ServerContext,
  writer: DocumentWriter,
  storeId: string,
  kind: ConnectableChannelKind,
  account: ChannelAccount | null,
): void {
  const nowMs = context.clock.getNowMs();
  setDocument(context, writer, 'channels', {
    id: getChannelId(storeId, kind),
    store_id: storeId,
    kind,
    external_id: null,
    account_name: null,
    ...account,
    ...(account && kind === 'video_a' && { account_name_due_at: nowMs + ACCOUNT_NAME_REFRESH_INTERVAL_MS }),
    status: account ? 'connected' : 'disconnected',
    last_error: null,
    updated_at: nowMs,
  });
}
