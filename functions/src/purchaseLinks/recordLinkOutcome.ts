import type { LinkClaim } from '@dangol/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { findStoreDocuments, getCollection, setDocument } from '../core/documents';
import { createGroupQueue } from '../core/groupQueue';
import type { ServerContext } from '../core/serverContext';

const MAX_OUTCOMES_PER_COMMIT = 100;

interface LinkOutcome {
  storeId: string;
  claimId: string;
  linkRequestId: string;
  result: 'sent' | 'failed';
}

/** Returns the claim after `outcome`, or null if the outcome no longer matters. */
function applyOutcome(claim: LinkClaim, { linkRequestId, result }: LinkOutcome): LinkClaim | null {
  if (claim.state === 'sent') return null;
  if (result === 'sent')
    return { ...claim, link_request_id: linkRequestId, state: 'sent', is_counted_as_failed: false };
  return claim.link_request_id === linkRequestId
    ? { ...claim, state: 'failed', is_counted_as_failed: true }
    : null;
}

async function commitOutcomes(
  context: ServerContext,
  transaction: Transaction,
  broadcastId: string,
  outcomes: readonly LinkOutcome[],
): Promise<void> {
  const storeId = outcomes[0]?.storeId ?? '';
  const claimIds = outcomes.map(({ claimId }) => claimId);
  const claims = await findStoreDocuments(context, 'link_claims', storeId, claimIds, transaction);
  const linkRequests = getCollection(context, 'link_requests');
  let sentDelta = 0;
  let failedDelta = 0;
  for (const outcome of outcomes) {
    const claim = claims.get(outcome.claimId);
    const nextClaim = claim && applyOutcome(claim, outcome);
    if (!nextClaim) continue;
    claims.set(claim.id, nextClaim);
    setDocument(context, transaction, 'link_claims', nextClaim);
    const sentAt = outcome.result === 'sent' ? context.clock.getNowMs() : null;
    transaction.update(linkRequests.doc(outcome.linkRequestId), { result: outcome.result, sent_at: sentAt });
    // A retry of an earlier text succeeded just as a newer text took the claim, which makes the newer one a repeat.
    if (claim.link_request_id !== outcome.linkRequestId) {
      transaction.update(linkRequests.doc(claim.link_request_id), { result: 'ignored' });
    }
    sentDelta += Number(outcome.result === 'sent');
    failedDelta += Number(nextClaim.is_counted_as_failed) - Number(claim.is_counted_as_failed);
  }
  if (sentDelta === 0 && failedDelta === 0) return;
  transaction.set(
    getCollection(context, 'link_summaries').doc(broadcastId),
    {
      id: broadcastId,
      store_id: storeId,
      sent_count: FieldValue.increment(sentDelta),
      failed_count: FieldValue.increment(failedDelta),
    },
    { merge: true },
  );
}

/** Keyed by broadcast id. Outcomes are grouped because a seller's call to text brings hundreds at once. */
export const recordLinkOutcome = createGroupQueue<LinkOutcome, void>({
  maxGroupSize: MAX_OUTCOMES_PER_COMMIT,
  async processGroup(context, broadcastId, outcomes) {
    await context.firestore.runTransaction((transaction) =>
      commitOutcomes(context, transaction, broadcastId, outcomes),
    );
    return outcomes.map(() => undefined);
  },
});
