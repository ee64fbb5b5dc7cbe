import {
  SECOND_MS,
  VIEWER_LEASE_RENEWAL_INTERVAL_MS,
  type BuyerLeaseRequest,
  type BuyerLeaseResponse,
} from '@dangol/domain';
import { createRandomId, postJson } from '../api';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** Asks for admission until there is room, renews the lease, and releases it when the buyer leaves. */
export function keepViewerLease(broadcastId: string, handleLease: (lease: BuyerLeaseResponse) => void): void {
  const request: BuyerLeaseRequest = { viewerId: createRandomId(), shardIndex: null };

  async function acquireLease(): Promise<void> {
    const lease = await postJson<BuyerLeaseResponse>(`/live/${broadcastId}/lease`, request).catch(() => null);
    if (lease) {
      request.shardIndex = lease.status === 'admitted' ? lease.shardIndex : null;
      handleLease(lease);
    }
    setTimeout(
      acquireLease,
      lease?.status === 'admitted' ? VIEWER_LEASE_RENEWAL_INTERVAL_MS : RETRY_INTERVAL_MS,
    );
  }

  addEventListener('pagehide', () => {
    // A release that gets lost is harmless, because the lease expires.
    if (request.shardIndex !== null) postJson(`/live/${broadcastId}/release`, request).catch(() => null);
  });
  void acquireLease();
}
