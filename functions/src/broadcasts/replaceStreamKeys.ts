import type { EmptyObject } from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection, getStoreDocument, queryStoreDocuments } from '../core/documents';
import { runTransactionOnce } from '../core/runTransactionOnce';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { assertBroadcastNotEnded } from './assertBroadcastState';
import { createEncryptedStreamKey } from './streamKey';

/** While live, a connected encoder keeps streaming, and only a reconnect needs the new key. */
export function replaceStreamKey(
  context: ServerContext,
  caller: StaffCaller,
  { broadcastId }: { broadcastId: string },
): Promise<EmptyObject> {
  return runTransactionOnce(context, caller, async (transaction) => {
    assertBroadcastNotEnded(
      await getStoreDocument(context, 'broadcasts', caller.storeId, broadcastId, transaction),
    );
    transaction.update(getCollection(context, 'broadcasts').doc(broadcastId), {
      stream_key: createEncryptedStreamKey(context),
    });
    return {};
  });
}

/** Includes failed broadcasts, which keep their key when rescheduled. Reads, then writes. */
export async function replaceScheduledStreamKeys(
  context: ServerContext,
  transaction: Transaction,
  storeId: string,
): Promise<void> {
  const broadcasts = await transaction.get(
    queryStoreDocuments(context, 'broadcasts', storeId).where('state', 'in', ['scheduled', 'failed']),
  );
  for (const { ref } of broadcasts.docs)
    transaction.update(ref, { stream_key: createEncryptedStreamKey(context) });
}
