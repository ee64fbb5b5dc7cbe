import { getNextOrderState, type Order, type OrderState } from '@dangol/domain';
import { showToast } from '../../components/common';
import { getErrorMessage } from '../../locales';
import { useSellerAction } from '../useSellerAction';
import { useStrings } from '../useStrings';

export type TargetState = Exclude<OrderState, 'pending'>;

export function getForwardState(state: OrderState): TargetState | null {
  const nextState = getNextOrderState(state);
  return nextState === 'pending' ? null : nextState;
}

export interface OrderAction {
  label: string;
  isLoading: boolean;
  isDisabled: boolean;
  run: () => Promise<void>;
}

interface OrderActions {
  /** The next state, or first a refund that is due. Null when the order is finished. */
  forward: OrderAction | null;
  cancel: OrderAction;
}

/** The buttons of one order. Each reports its result in a toast. */
export function useOrderActions(order: Order): OrderActions {
  const strings = useStrings();
  const forwardRequest = useSellerAction('transitionOrders');
  const cancelRequest = useSellerAction('transitionOrders');
  const refundRequest = useSellerAction('markOrderRefunded');
  const isDisabled = forwardRequest.isDisabled || cancelRequest.isDisabled || refundRequest.isDisabled;

  function createTransition(toState: TargetState, request: typeof forwardRequest): OrderAction {
    async function runOrderAction(): Promise<void> {
      const result = await request.run({ orderIds: [order.id], toState, expectedState: order.state });
      if (!result.isSuccess) return;
      const [failure] = result.output.failures;
      if (failure) showToast(getErrorMessage(strings, failure.code), 'error');
      else showToast(strings.orders.transitioned[toState](order.number));
    }
    return {
      label: strings.orders.actions[toState],
      isLoading: request.isPending,
      isDisabled,
      run: runOrderAction,
    };
  }

  async function markRefunded(): Promise<void> {
    const { isSuccess } = await refundRequest.run({ orderId: order.id, amountKrw: order.refund_due_krw });
    if (isSuccess) showToast(strings.orders.refundRecorded(order.number));
  }

  const forwardState = getForwardState(order.state);
  const refund = {
    label: strings.orders.markRefunded,
    isLoading: refundRequest.isPending,
    isDisabled,
    run: markRefunded,
  };
  const transition = forwardState && createTransition(forwardState, forwardRequest);
  return {
    forward: order.refund_status === 'due' ? refund : transition,
    cancel: createTransition('cancelled', cancelRequest),
  };
}
