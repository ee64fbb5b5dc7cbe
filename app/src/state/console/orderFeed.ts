import type { Order, OrderState } from '@dangol/domain';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { LiveListState } from '../../services/database/liveList';
import { EMPTY_FEED_SOURCE, toFeedSource, type FeedSource } from './feedSource';

/** A tap that the row shows before the listener reports it. */
export interface OptimisticTransition {
  toState: OrderState;
  /** While true, the row's buttons are disabled. */
  isInFlight: boolean;
}

export interface OrderFeedState extends FeedSource {
  /** Every order of the broadcast, newest first, because the totals cover them all. */
  orders: Order[];
  /** False until the orders have loaded, and for a truncated cached list, whose totals would be too low. */
  hasAllOrders: boolean;
  transitions: Partial<Record<string, OptimisticTransition>>;
}

const INITIAL_STATE: OrderFeedState = {
  ...EMPTY_FEED_SOURCE,
  orders: [],
  hasAllOrders: false,
  transitions: {},
};

export const ordersReceived = createAction<LiveListState<Order>>('orderFeed/received');
export const orderFeedClosed = createAction('orderFeed/closed');
/** An undefined `transition` rolls the orders back. */
export const transitionsChanged = createAction<{
  orderIds: readonly string[];
  transition: OptimisticTransition | undefined;
}>('orderFeed/transitionsChanged');

/** A plain reducer, like the chat feed's, so that no update drafts or freezes the whole list. */
export function orderFeedReducer(
  state: OrderFeedState = INITIAL_STATE,
  action: UnknownAction,
): OrderFeedState {
  if (ordersReceived.match(action)) {
    const { documents, origin, isTruncated } = action.payload;
    const hasAllOrders = origin !== 'none' && !isTruncated;
    return { ...state, ...toFeedSource(action.payload), orders: documents, hasAllOrders };
  }
  if (transitionsChanged.match(action)) {
    const { orderIds, transition } = action.payload;
    const changedTransitions = Object.fromEntries(orderIds.map((orderId) => [orderId, transition]));
    return { ...state, transitions: { ...state.transitions, ...changedTransitions } };
  }
  return orderFeedClosed.match(action) ? INITIAL_STATE : state;
}
