import { showToast } from '../../components/common';
import { playHaptic } from '../../lib/haptics';
import { getErrorMessage } from '../../locales';
import { transitionOrders, type OrderTransition } from '../../state/console/orderThunks';
import { useAppDispatch } from '../useAppState';
import { useStrings } from '../useStrings';

/** Returns a function that moves orders at once, and says why if the server refuses any of them. */
export function useOrderTransition(): (orderIds: readonly string[], transition: OrderTransition) => void {
  const dispatch = useAppDispatch();
  const strings = useStrings();

  return (orderIds, transition) => {
    playHaptic('success');
    void dispatch(transitionOrders(orderIds, transition)).then((failures) => {
      const [firstFailure] = failures;
      if (!firstFailure) return;
      const reason = getErrorMessage(strings, firstFailure.code);
      showToast(
        orderIds.length === 1 ? reason : strings.console.orders.someFailed(failures.length, reason),
        'error',
      );
    });
  };
}
