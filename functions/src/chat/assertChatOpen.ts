import type { Broadcast } from '@dangol/domain';
import { RequestError } from '../core/requestError';

export function assertChatOpen(broadcast: Broadcast): void {
  if (broadcast.state === 'live') return;
  throw new RequestError(
    'chat_closed',
    `Broadcast is not live: broadcastId=${broadcast.id}, state=${broadcast.state}`,
  );
}
