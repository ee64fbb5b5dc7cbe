import { SECOND_MS, type ChatRelayLease, type RemoteBroadcast } from '@dangol/domain';
import * as logger from 'firebase-functions/logger';
import { PlatformError } from '../adapters/social/platformError';
import { callPlatform } from '../channels/credentials';
import { appendChatMessagesInTransaction, MAX_MESSAGES_PER_COMMIT } from '../chat/appendChatMessages';
import type { ServerContext } from '../core/serverContext';
import { dropReplyEchoes } from './dropReplyEchoes';
import { commitRelayChanges, LEASE_DURATION_MS, type RelayState } from './relayLease';
import { getRetryDelayMs } from './retryDelay';
import { startRemoteBroadcast } from './startRemoteBroadcast';

const VIEWER_COUNT_INTERVAL_MS = 30 * SECOND_MS;
/** A longer wait is left to the scheduled job, so that no invocation idles through it. */
export const MAX_INVOCATION_WAIT_MS = 30 * SECOND_MS;

/** What to do next. Null tells the invocation to return. */
export type RelayStep = { state: RelayState; delayMs: number } | null;

/** Keeps the lease through a short wait, releases it for a long one, and stops the relay for a null one. */
function getLeaseChanges(nowMs: number, delayMs: number | null): Partial<ChatRelayLease> {
  if (delayMs === null) return { holder_id: null, available_at: null };
  if (delayMs > MAX_INVOCATION_WAIT_MS) return { holder_id: null, available_at: nowMs + delayMs };
  return { available_at: nowMs + delayMs + LEASE_DURATION_MS };
}

function toRelayStep(state: RelayState | null, delayMs: number | null): RelayStep {
  return state?.lease.holder_id && delayMs !== null ? { state, delayMs } : null;
}

/** The count is optional, so a failure keeps the previous value. The chat read reports any lasting fault. */
async function readViewerCount(
  context: ServerContext,
  { relay }: RelayState,
  remoteBroadcast: RemoteBroadcast,
): Promise<number | null> {
  try {
    return await callPlatform(context, relay.store_id, relay.source, (platform, session) =>
      platform.readViewerCount(session, remoteBroadcast),
    );
  } catch (error) {
    if (error instanceof PlatformError) return relay.viewer_count;
    throw error;
  }
}

async function pollChat(
  context: ServerContext,
  state: RelayState,
  remoteBroadcast: RemoteBroadcast,
): Promise<RelayStep> {
  const { relay, lease } = state;
  const page = await callPlatform(context, relay.store_id, relay.source, (platform, session) =>
    platform.readChat(session, remoteBroadcast, lease.cursor),
  );
  const readAtMs = context.clock.getNowMs();
  const isViewerCountDue = readAtMs >= lease.viewer_count_due_at;
  const [messages, viewerCount] = await Promise.all([
    dropReplyEchoes(context, relay, page.messages),
    isViewerCountDue ? readViewerCount(context, state, remoteBroadcast) : relay.viewer_count,
  ]);
  const incomingMessages = messages.map(({ externalId, authorName, body, sentAtMs }) => ({
    broadcastId: relay.broadcast_id,
    source: relay.source,
    externalId,
    authorName: authorName ?? '',
    body,
    sentAtMs,
  }));
  while (incomingMessages.length > MAX_MESSAGES_PER_COMMIT) {
    const backlog = incomingMessages.splice(0, MAX_MESSAGES_PER_COMMIT);
    await context.firestore.runTransaction((transaction) =>
      appendChatMessagesInTransaction(context, transaction, relay.store_id, backlog),
    );
  }
  // The cursor commits with the last messages, and a stored message is skipped, so a crash loses and repeats none.
  const nextState = await commitRelayChanges(
    context,
    state,
    {
      relay: { status: 'active', pause_reason: null, paused_at: null, viewer_count: viewerCount },
      lease: {
        ...getLeaseChanges(context.clock.getNowMs(), page.pollIntervalMs),
        cursor: page.nextCursor,
        failure_count: 0,
        viewer_count_due_at: isViewerCountDue
          ? readAtMs + VIEWER_COUNT_INTERVAL_MS
          : lease.viewer_count_due_at,
      },
    },
    (transaction) => appendChatMessagesInTransaction(context, transaction, relay.store_id, incomingMessages),
  );
  // The interval runs from the platform's answer, so the commit's duration adds no delay.
  const elapsedMs = context.clock.getNowMs() - readAtMs;
  return toRelayStep(nextState, Math.max(0, page.pollIntervalMs - elapsedMs));
}

async function pauseRelay(
  context: ServerContext,
  state: RelayState,
  error: PlatformError,
): Promise<RelayStep> {
  const nowMs = context.clock.getNowMs();
  const failureCount = state.lease.failure_count + 1;
  const delayMs = getRetryDelayMs(error, failureCount);
  logger.warn(`Relay paused: relayId=${state.relay.id}, retryDelayMs=${delayMs}, error=${error.message}`);
  const nextState = await commitRelayChanges(context, state, {
    relay: {
      status: 'paused',
      pause_reason: error.kind === 'rejected' ? 'outage' : error.kind,
      paused_at: state.relay.paused_at ?? nowMs,
    },
    lease: { ...getLeaseChanges(nowMs, delayMs), failure_count: failureCount },
  });
  return toRelayStep(nextState, delayMs);
}

/** Creates the platform's broadcast if there is none yet, and otherwise relays one page of its chat. */
export async function runRelayStep(context: ServerContext, state: RelayState): Promise<RelayStep> {
  const remoteBroadcast = state.lease.remote_broadcast;
  try {
    if (remoteBroadcast) return await pollChat(context, state, remoteBroadcast);
    return toRelayStep(await startRemoteBroadcast(context, state), 0);
  } catch (error) {
    if (error instanceof PlatformError) return pauseRelay(context, state, error);
    throw error;
  }
}
