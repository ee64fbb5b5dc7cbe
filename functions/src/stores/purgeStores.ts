import { DAY_MS, DELETION_GRACE_PERIOD_MS, getPurgeTimeMs, MINUTE_MS, type Store } from '@dangol/domain';
import type { CollectionReference } from 'firebase-admin/firestore';
import { deleteAuthUser } from '../auth/deleteAccount';
import { revokeStoreTokens } from '../channels/revokeStoreTokens';
import { findDocument, getCollection, listDocuments, queryStoreDocuments } from '../core/documents';
import { processIndependently } from '../core/scheduledJob';
import type { ServerContext } from '../core/serverContext';
import { listMemberships } from '../staff/memberships';

const MAX_STORES_PER_RUN = 20;
const DELETION_PAGE_SIZE = 500;
/** A run yields to the next one, a minute later, instead of overlapping it. */
const MAX_RUN_DURATION_MS = 0.75 * MINUTE_MS;
const REVOCATION_TIMEOUT_MS = DAY_MS;
/** A resumed purge finds its remaining work through these, so they are deleted last. */
const FINAL_COLLECTION_NAMES = ['staff_members', 'store_slugs', 'stores'];

/**
 * Marks the purge as started and ends everyone's access in one transaction, which a cancellation either
 * precedes or loses to. Returns false if the store is no longer due.
 */
function startPurge(context: ServerContext, storeId: string): Promise<boolean> {
  return context.firestore.runTransaction(async (transaction) => {
    const nowMs = context.clock.getNowMs();
    const store = await findDocument(context, 'stores', storeId, transaction);
    if (!store || store.deletion_requested_at === null || getPurgeTimeMs(store.deletion_requested_at) > nowMs)
      return false;
    if (store.purge_started_at !== null) return true;

    for (const staffMember of await listDocuments(
      queryStoreDocuments(context, 'staff_members', storeId),
      transaction,
    )) {
      const reference = getCollection(context, 'staff_members').doc(staffMember.id);
      if (staffMember.user_id === null) transaction.delete(reference);
      else transaction.update(reference, { accepted: false });
    }
    transaction.update(getCollection(context, 'stores').doc(storeId), { purge_started_at: nowMs });
    return true;
  });
}

/** Returns false if `deadlineMs` passed while documents may remain. */
async function deleteStoreDocuments(
  context: ServerContext,
  collection: CollectionReference,
  storeId: string,
  deadlineMs: number,
): Promise<boolean> {
  const query = collection.where('store_id', '==', storeId).select().limit(DELETION_PAGE_SIZE);
  while (context.clock.getNowMs() < deadlineMs) {
    const page = await query.get();
    if (page.empty) return true;
    // Not a batch: deleted index entries count toward a commit's 10 MiB limit, which a page of products exceeds.
    await Promise.all(page.docs.map((document) => document.ref.delete()));
  }
  return false;
}

/** Listing the collections means that one added later needs no change here. Returns false after `deadlineMs`. */
async function deleteFromAllCollections(
  context: ServerContext,
  storeId: string,
  deadlineMs: number,
): Promise<boolean> {
  for (const collection of await context.firestore.listCollections()) {
    if (FINAL_COLLECTION_NAMES.includes(collection.id)) continue;
    if (!(await deleteStoreDocuments(context, collection, storeId, deadlineMs))) return false;
  }
  return true;
}

/**
 * After REVOCATION_TIMEOUT_MS, returns a context without providers, in which tokens are deleted unrevoked.
 * A provider that always fails would otherwise block this purge and occupy one of MAX_STORES_PER_RUN.
 */
function getRevocationContext(context: ServerContext, store: Store): ServerContext {
  const nowMs = context.clock.getNowMs();
  const hasTimedOut = nowMs - (store.purge_started_at ?? nowMs) >= REVOCATION_TIMEOUT_MS;
  return hasTimedOut ? { ...context, socialPlatforms: {}, identityProviders: {} } : context;
}

async function deleteStaffAccounts(context: ServerContext, storeId: string): Promise<void> {
  for (const { id, user_id: userId } of await listDocuments(
    queryStoreDocuments(context, 'staff_members', storeId),
  )) {
    if (userId !== null && (await listMemberships(context, userId)).length === 0)
      await deleteAuthUser(context, userId);
    await getCollection(context, 'staff_members').doc(id).delete();
  }
}

/** The slug stays claimed until the store is gone, so that two stores never share it. */
function deleteStoreAndSlug(context: ServerContext, storeId: string): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const claims = await transaction.get(queryStoreDocuments(context, 'store_slugs', storeId));
    claims.docs.forEach((claim) => transaction.delete(claim.ref));
    transaction.delete(getCollection(context, 'stores').doc(storeId));
  });
}

/** Every step is idempotent, so the next run resumes after a failure or the deadline. */
async function purgeStore(context: ServerContext, store: Store, deadlineMs: number): Promise<void> {
  if (!(await startPurge(context, store.id))) return;
  const revocationContext = getRevocationContext(context, store);
  await revokeStoreTokens(revocationContext, store.id);
  if (!(await deleteFromAllCollections(context, store.id, deadlineMs))) return;
  await context.mediaStore.removeAll(store.id);
  await deleteStaffAccounts(revocationContext, store.id);
  // A concurrent job or webhook may have written to a collection that the first pass had already emptied.
  if (!(await deleteFromAllCollections(context, store.id, deadlineMs))) return;
  await deleteStoreAndSlug(context, store.id);
}

export async function purgeDueStores(context: ServerContext): Promise<void> {
  const nowMs = context.clock.getNowMs();
  const dueStores = await listDocuments(
    getCollection(context, 'stores')
      .where('deletion_requested_at', '<=', nowMs - DELETION_GRACE_PERIOD_MS)
      .limit(MAX_STORES_PER_RUN),
  );
  await processIndependently(dueStores, (store) => purgeStore(context, store, nowMs + MAX_RUN_DURATION_MS));
}
