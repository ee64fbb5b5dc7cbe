import { applyOrderRequests, type Order, type OrderRequest, type OrderResult } from '@dangol/domain';
import { createGroupQueue } from '../core/groupQueue';
import { RequestError } from '../core/requestError';
import type { ServerContext } from '../core/serverContext';
import { readSalesState } from './readSalesState';
import { writeSalesState } from './writeSalesState';

// Keeps a group of orders with MAX_ORDER_LINES lines each under Firestore's 10 MiB request limit.
const MAX_GROUP_SIZE = 250;
// Instances contend for a store's summary document, and a buyer would rather wait than fail.
const MAX_TRANSACTION_ATTEMPTS = 10;

function commitOrderRequests(
  context: ServerContext,
  storeId: string,
  requests: OrderRequest[],
): Promise<OrderResult[]> {
  return context.firestore.runTransaction(
    async (transaction) => {
      const { state: initialState, summary } = await readSalesState(context, transaction, storeId, requests);
      const { state, results } = applyOrderRequests(initialState, requests, context.clock.getNowMs());
      writeSalesState(context, transaction, summary, initialState, state);
      return results;
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
  );
}

/** Resolves after the commit of the transaction that the request shares with others of the same store. */
export const submitOrderRequest = createGroupQueue({
  maxGroupSize: MAX_GROUP_SIZE,
  processGroup: commitOrderRequests,
});

/** Like `submitOrderRequest`, but a rejection becomes a RequestError. */
export async function runOrderRequest(
  context: ServerContext,
  storeId: string,
  request: OrderRequest,
): Promise<Order> {
  const result = await submitOrderRequest(context, storeId, request);
  if (result.errorCode === null) return result.order;
  throw new RequestError(
    result.errorCode,
    `Order request rejected: type=${request.type}, orderId=${request.orderId}, reason=${result.errorCode}`,
  );
}
