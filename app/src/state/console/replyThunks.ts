import { getReplyMessageId, REPLY_LIFETIME_MS, SECOND_MS, type ChatMessage } from '@dangol/domain';
import type { UnknownAction } from '@reduxjs/toolkit';
import { getErrorCode, isOutcomeUnknown, type AppErrorCode } from '../../lib/appError';
import { createClientId } from '../../lib/clientId';
import { delay } from '../../lib/delay';
import { readSessionValue, writeSessionValue } from '../../services/deviceStorage';
import type { AppThunk, RootState } from '../appStore';
import { callSellerAction } from '../serverAccess';
import {
  drainingChanged,
  repliesRemoved,
  repliesRestored,
  replyQueued,
  replyUpdated,
  type QueuedReply,
} from './replyQueueSlice';

const STORAGE_KEY = 'queuedReplies';
const RETRY_INTERVAL_MS = SECOND_MS;
/** Short, so that a stalled request leaves time for more attempts within the reply's lifetime. */
const ATTEMPT_TIMEOUT_MS = 10 * SECOND_MS;
/** How long a sent reply stays on screen when the current filter does not include the server's copy. */
const SENT_DISPLAY_MS = 3 * SECOND_MS;

/** Dispatches `action` and mirrors the unsent replies to the device. */
function updateQueue(action: UnknownAction): AppThunk {
  return (dispatch, getState) => {
    dispatch(action);
    const { replies, isRestored } = getState().console.replyQueue;
    const unsentReplies = replies.filter((reply) => reply.status !== 'sent');
    // An earlier write would overwrite the replies of the previous run.
    if (isRestored) void writeSessionValue(STORAGE_KEY, unsentReplies);
  };
}

function selectNextReply(state: RootState): QueuedReply | undefined {
  return state.console.replyQueue.replies.find((reply) => reply.status === 'queued');
}

/** Makes one attempt. Resolves with null on success. */
function sendReply(reply: QueuedReply): AppThunk<Promise<AppErrorCode | null>> {
  return async (dispatch, _getState, { sellerClient }) => {
    const { replyId, broadcastId, body, expiresAtMs } = reply;
    if (sellerClient.getServerNowMs() >= expiresAtMs) return 'reply_expired';
    const input = {
      replyId,
      broadcastId,
      body,
      expiresAtMs,
      replyToMessageId: reply.replyTo?.messageId ?? null,
    };
    const request = dispatch(callSellerAction('sendChatReply', input, { timeoutMs: ATTEMPT_TIMEOUT_MS }));
    return request.then(() => null, getErrorCode);
  };
}

/** Sends the queued replies one at a time, so that viewers read them in the order they were written. */
function drainQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().console.replyQueue.isDraining) return;
    dispatch(drainingChanged(true));
    for (let reply = selectNextReply(getState()); reply; reply = selectNextReply(getState())) {
      const { replyId } = reply;
      const errorCode = await dispatch(sendReply(reply));
      if (errorCode === null) {
        dispatch(updateQueue(replyUpdated({ replyId, status: 'sent' })));
        setTimeout(() => dispatch(repliesRemoved([replyId])), SENT_DISPLAY_MS);
      } else if (errorCode === 'offline' || isOutcomeUnknown(errorCode)) {
        await delay(RETRY_INTERVAL_MS);
      } else {
        dispatch(updateQueue(replyUpdated({ replyId, status: 'failed', errorCode })));
      }
    }
    dispatch(drainingChanged(false));
  };
}

/** Queues a reply and resolves when the queue is empty or another call is already draining it. */
export function queueReply(
  broadcastId: string,
  body: string,
  target: ChatMessage | null,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { sellerClient }) => {
    const reply: QueuedReply = {
      replyId: createClientId(),
      broadcastId,
      body,
      replyTo: target && { messageId: target.id, authorName: target.author_name },
      expiresAtMs: sellerClient.getServerNowMs() + REPLY_LIFETIME_MS,
      status: 'queued',
      errorCode: null,
    };
    dispatch(updateQueue(replyQueued(reply)));
    return dispatch(drainQueue());
  };
}

export function retryQueuedReply(replyId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { sellerClient }) => {
    const expiresAtMs = sellerClient.getServerNowMs() + REPLY_LIFETIME_MS;
    dispatch(updateQueue(replyUpdated({ replyId, expiresAtMs, status: 'queued', errorCode: null })));
    return dispatch(drainQueue());
  };
}

export function discardQueuedReply(replyId: string): AppThunk {
  return updateQueue(repliesRemoved([replyId]));
}

/** Drops the replies that `messages` holds. A failed one is among them when only its response was lost. */
export function removeStoredReplies(messages: readonly ChatMessage[]): AppThunk {
  return (dispatch, getState) => {
    const storedReplies = getState().console.replyQueue.replies.filter(({ broadcastId, replyId }) => {
      const messageId = getReplyMessageId(broadcastId, replyId);
      return messages.some((message) => message.id === messageId);
    });
    if (storedReplies.length > 0)
      dispatch(updateQueue(repliesRemoved(storedReplies.map(({ replyId }) => replyId))));
  };
}

/** Restores the previous run's replies to the live broadcast and sends those that have not expired. */
export function resumeQueuedReplies(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const storedValue = await readSessionValue<QueuedReply[]>(STORAGE_KEY);
    const liveBroadcastId = getState().session.store?.live_broadcast_id;
    const replies = Array.isArray(storedValue) ? storedValue : [];
    dispatch(updateQueue(repliesRestored(replies.filter((reply) => reply.broadcastId === liveBroadcastId))));
    await dispatch(drainQueue());
  };
}
