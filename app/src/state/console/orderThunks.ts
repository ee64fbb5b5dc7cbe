import { MAX_TRANSITION_BATCH_SIZE, type SellerActionInput } from '@dangol/domain';
import { getErrorCode, type AppErrorCode } from '../../lib/appError';
import { delay } from '../../lib/delay';
import { playHaptic } from '../../lib/haptics';
import type { StoreQuery } from '../../services/database/storeQuery';
import type { AppThunk } from '../appStore';
import { callSellerAction } from '../serverAccess';
import { orderFeedClosed, ordersReceived, transitionsChanged } from './orderFeed';
import { subscribeToFeed } from './subscribeToFeed';

/** "Confirm" replaces "Mark paid" in the same position, so the second tap of a double tap must miss it. */
const DOUBLE_TAP_GUARD_MS = 500;

export type OrderTransition = Omit<SellerActionInput<'transitionOrders'>, 'orderIds'>;

interface TransitionFailure {
  orderId: string;
  code: AppErrorCode;
}

/** Keeps the order feed current. Returns the function that stops it and frees its orders. */
export function openOrderFeed(storeId: string, broadcastId: string): AppThunk<() => void> {
  return (dispatch, getState) => {
    const query: StoreQuery<'orders'> = {
      collection: 'orders',
      filters: [['broadcast_id', '==', broadcastId]],
      orderBy: [['number', 'desc']],
    };
    const unsubscribe = dispatch(
      subscribeToFeed(storeId, query, (list) => {
        const { origin, orders } = getState().console.orderFeed;
        if (origin === 'server' && list.documents.length > orders.length) playHaptic('impact');
        dispatch(ordersReceived(list));
      }),
    );
    return () => {
      unsubscribe();
      dispatch(orderFeedClosed());
    };
  };
}

function transitionBatch(
  orderIds: string[],
  transition: OrderTransition,
): AppThunk<Promise<TransitionFailure[]>> {
  return async (dispatch) => {
    const doubleTapGuard = delay(DOUBLE_TAP_GUARD_MS);
    const failures = await dispatch(callSellerAction('transitionOrders', { orderIds, ...transition })).then(
      (output): TransitionFailure[] => output.failures,
      (error: unknown) => orderIds.map((orderId) => ({ orderId, code: getErrorCode(error) })),
    );
    const failedIds = failures.map((failure) => failure.orderId);
    const acceptedIds = orderIds.filter((orderId) => !failedIds.includes(orderId));
    dispatch(transitionsChanged({ orderIds: failedIds, transition: undefined }));
    void doubleTapGuard.then(() =>
      dispatch(
        transitionsChanged({
          orderIds: acceptedIds,
          transition: { toState: transition.toState, isInFlight: false },
        }),
      ),
    );
    return failures;
  };
}

/** Shows the new state at once, and rolls back the orders that the server refuses. Never rejects. */
export function transitionOrders(
  orderIds: readonly string[],
  transition: OrderTransition,
): AppThunk<Promise<TransitionFailure[]>> {
  return async (dispatch) => {
    dispatch(transitionsChanged({ orderIds, transition: { toState: transition.toState, isInFlight: true } }));
    const failures: TransitionFailure[] = [];
    for (let startIndex = 0; startIndex < orderIds.length; startIndex += MAX_TRANSITION_BATCH_SIZE) {
      const batchIds = orderIds.slice(startIndex, startIndex + MAX_TRANSITION_BATCH_SIZE);
      failures.push(...(await dispatch(transitionBatch(batchIds, transition))));
    }
    return failures;
  };
}
