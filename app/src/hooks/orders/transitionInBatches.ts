import {
  MAX_TRANSITION_BATCH_SIZE,
  ORDER_STATES,
  type Order,
  type OrderActions,
  type OrderState,
} from '@dangol/domain';
import { getErrorCode, type AppErrorCode } from '../../lib/appError';

type Action = OrderActions['transitionOrders'];

export interface BulkOutcome {
  changedCount: number;
  /** The orders that the server refused, each with its reason. */
  refusals: { order: Order; code: AppErrorCode }[];
  /** Set when a request failed. Sending its orders again is harmless. */
  interruption: { code: AppErrorCode; remainingOrders: Order[] } | null;
}

/** Each batch holds orders of one state, which the server then expects them to still be in. */
function splitIntoBatches(orders: readonly Order[]): { expectedState: OrderState; orders: Order[] }[] {
  return ORDER_STATES.flatMap((expectedState) => {
    const ordersInState = orders.filter((order) => order.state === expectedState);
    return Array.from(
      { length: Math.ceil(ordersInState.length / MAX_TRANSITION_BATCH_SIZE) },
      (_, batchIndex) => ({
        expectedState,
        orders: ordersInState.slice(
          batchIndex * MAX_TRANSITION_BATCH_SIZE,
          (batchIndex + 1) * MAX_TRANSITION_BATCH_SIZE,
        ),
      }),
    );
  });
}

/** Moves any number of orders to `toState`, one request at a time. Stops at the first failed request, and never rejects. */
export async function transitionInBatches(
  orders: readonly Order[],
  toState: OrderState,
  sendBatch: (input: Action['input']) => Promise<Action['output']>,
  onProgress: (doneCount: number) => void,
): Promise<BulkOutcome> {
  const outcome: BulkOutcome = { changedCount: 0, refusals: [], interruption: null };
  const batches = splitIntoBatches(orders);
  for (const [batchIndex, batch] of batches.entries()) {
    try {
      const { failures } = await sendBatch({
        orderIds: batch.orders.map(({ id }) => id),
        toState,
        expectedState: batch.expectedState,
      });
      const codesByOrderId = new Map(failures.map(({ orderId, code }) => [orderId, code]));
      for (const order of batch.orders) {
        const code = codesByOrderId.get(order.id);
        if (code) outcome.refusals.push({ order, code });
        else outcome.changedCount += 1;
      }
    } catch (error) {
      const remainingOrders = batches.slice(batchIndex).flatMap((remainingBatch) => remainingBatch.orders);
      return { ...outcome, interruption: { code: getErrorCode(error), remainingOrders } };
    }
    onProgress(outcome.changedCount + outcome.refusals.length);
  }
  return outcome;
}
