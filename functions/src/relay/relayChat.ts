import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@dangol/domain';
import { findDocument } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import { claimRelayLease, commitRelayChanges, LEASE_DURATION_MS, type RelayState } from './relayLease';
import { MAX_INVOCATION_WAIT_MS, runRelayStep } from './runRelayStep';

export const RELAY_TIMEOUT_SECONDS = 540;
/** Leaves time for one more step and its wait before the function timeout. */
export const RELAY_HANDOVER_AFTER_MS =
  RELAY_TIMEOUT_SECONDS * SECOND_MS - LEASE_DURATION_MS - MAX_INVOCATION_WAIT_MS;

/** Releases the lease and writes the relay, which invokes the successor. */
function handOverRelay(context: ServerContext, state: RelayState): Promise<unknown> {
  return commitRelayChanges(context, state, {
    relay: { restart_count: state.relay.restart_count + 1 },
    lease: { holder_id: null, available_at: 0 },
  });
}

/** Runs on every write of a ChatRelay, and returns at once unless it can take the relay's lease. */
export async function relayChat(context: ServerContext, relayId: string): Promise<void> {
  const handoverAtMs = context.clock.getNowMs() + RELAY_HANDOVER_AFTER_MS;
  // Most invocations find the lease taken. Reading first keeps them from locking it against its holder.
  const availableAtMs = (await findDocument(context, 'chat_relay_leases', relayId))?.available_at ?? Infinity;
  if (availableAtMs > context.clock.getNowMs()) return;

  let state = await claimRelayLease(context, relayId);
  while (state && context.clock.getNowMs() < handoverAtMs) {
    const step = await runRelayStep(context, state);
    if (!step) return;
    await sleep(step.delayMs);
    state = step.state;
  }
  if (state) await handOverRelay(context, state);
}
