import { DAY_MS } from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { findDocument, setDocument } from './documents';
import type { ServerContext } from './serverContext';

export interface IdempotentRequest {
  storeId: string | null;
  /** A document id that is the same for every repeat of the request. */
  idempotencyKey: string;
}

/** Runs a mutation that is not naturally idempotent. A repeat within a day returns the first result. */
export function runTransactionOnce<Result>(
  context: ServerContext,
  request: IdempotentRequest,
  mutate: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return context.firestore.runTransaction(async (transaction) => {
    const receipt = await findDocument(context, 'request_receipts', request.idempotencyKey, transaction);
    if (receipt) return receipt.result as Result;
    const result = await mutate(transaction);
    setDocument(context, transaction, 'request_receipts', {
      id: request.idempotencyKey,
      store_id: request.storeId,
      result: result ?? null,
      expires_at: context.clock.getNowMs() + DAY_MS,
    });
    return result;
  });
}
