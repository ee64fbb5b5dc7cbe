import { MINUTE_MS, type ChatRelay, type ChatRelayLease } from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { findDocument, getCollection } from '../core/documents';
import { createRandomToken } from '../core/identifiers';
import type { ServerContext } from '../core/serverContext';

/** Longer than a step's platform requests take to time out, so that a running invocation keeps its lease. */
export const LEASE_DURATION_MS = MINUTE_MS;

/** The two documents of a relay, as the invocation that holds the lease last committed them. */
export interface RelayState {
  relay: ChatRelay;
  lease: ChatRelayLease;
}

export interface RelayChanges {
  relay?: Partial<ChatRelay>;
  lease: Partial<ChatRelayLease>;
}

/** Returns null if the relay has stopped, is backing off or is leased to another invocation. */
export function claimRelayLease(context: ServerContext, relayId: string): Promise<RelayState | null> {
  return context.firestore.runTransaction(async (transaction) => {
    const nowMs = context.clock.getNowMs();
    const lease = await findDocument(context, 'chat_relay_leases', relayId, transaction);
    if (!lease || lease.available_at === null || lease.available_at > nowMs) return null;
    const relay = await findDocument(context, 'chat_relays', relayId, transaction);
    if (!relay) return null;
    const claim = { holder_id: createRandomToken(), available_at: nowMs + LEASE_DURATION_MS };
    transaction.update(getCollection(context, 'chat_relay_leases').doc(relayId), claim);
    return { relay, lease: { ...lease, ...claim } };
  });
}

function hasChanges(relay: ChatRelay, changes: Partial<ChatRelay>): boolean {
  return (Object.keys(changes) as (keyof ChatRelay)[]).some((field) => changes[field] !== relay[field]);
}

/**
 * Commits `changes` together with the writes of `addWrites`, unless the lease has been lost, in which
 * case nothing is written and the result is null. The ChatRelay is written only when it changes.
 */
export function commitRelayChanges(
  context: ServerContext,
  { relay, lease }: RelayState,
  changes: RelayChanges,
  addWrites?: (transaction: Transaction) => Promise<void> | void,
): Promise<RelayState | null> {
  return context.firestore.runTransaction(async (transaction) => {
    const storedLease = await findDocument(context, 'chat_relay_leases', lease.id, transaction);
    if (storedLease?.holder_id !== lease.holder_id) return null;
    await addWrites?.(transaction);
    transaction.update(getCollection(context, 'chat_relay_leases').doc(lease.id), changes.lease);
    if (changes.relay && hasChanges(relay, changes.relay)) {
      transaction.update(getCollection(context, 'chat_relays').doc(relay.id), changes.relay);
    }
    return { relay: { ...relay, ...changes.relay }, lease: { ...lease, ...changes.lease } };
  });
}

/**
 * Makes a new invocation continue from the saved cursor, and takes the lease from the current one,
 * which may still be using replaced tokens.
 */
export function resumeRelay(context: ServerContext, transaction: Transaction, relay: ChatRelay): void {
  if (relay.status === 'ended') return;
  transaction.update(getCollection(context, 'chat_relay_leases').doc(relay.id), {
    holder_id: null,
    available_at: 0,
    failure_count: 0,
  });
  transaction.update(getCollection(context, 'chat_relays').doc(relay.id), {
    status: 'connecting',
    pause_reason: null,
    paused_at: null,
    restart_count: relay.restart_count + 1,
  });
}
