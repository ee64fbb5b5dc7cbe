import { isBroadcastEditable, type Broadcast, type BroadcastErrorCode } from '@dangol/domain';
import { RequestError } from '../core/requestError';

export function createBroadcastStateError(code: BroadcastErrorCode, broadcast: Broadcast): RequestError {
  return new RequestError(
    code,
    `Action is not allowed in this broadcast state: broadcastId=${broadcast.id}, state=${broadcast.state}`,
  );
}

export function assertBroadcastEditable(broadcast: Broadcast): void {
  if (!isBroadcastEditable(broadcast))
    throw createBroadcastStateError('broadcast_already_started', broadcast);
}

export function assertBroadcastNotEnded(broadcast: Broadcast): void {
  if (broadcast.state === 'ended') throw createBroadcastStateError('broadcast_already_ended', broadcast);
}
