import { formatWon, getRefundOnCancelKrw } from '@dangol/domain';
import type { ReactElement } from 'react';
import { useOrderTransition } from '../../../hooks/console/useOrderTransition';
import { useFeedOrder } from '../../../hooks/console/useOrderFeed';
import { useStrings } from '../../../hooks/useStrings';
import { ConfirmDialog } from '../../common';

/** Reads the live order, so that a payment that arrives while the dialog is open changes its warning. */
export function CancelOrderDialog({
  orderId,
  onClose,
}: {
  orderId: string;
  onClose: () => void;
}): ReactElement | null {
  const { orders } = useStrings().console;
  const transitionOrders = useOrderTransition();
  const { order } = useFeedOrder(orderId);
  if (!order) return null;
  const refundKrw = getRefundOnCancelKrw(order);

  function cancelOrder(): void {
    onClose();
    // Refused if the order is paid before the request arrives, because the seller saw no refund warning.
    transitionOrders([orderId], { toState: 'cancelled', expectedState: order?.state });
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={orders.cancelTitle(order.number)}
      message={
        refundKrw > 0
          ? orders.cancelPaid(order.member_name, formatWon(refundKrw))
          : orders.cancelUnpaid(order.member_name)
      }
      confirmLabel={orders.cancelConfirm}
      cancelLabel={orders.cancelKeep}
      onConfirm={cancelOrder}
      onCancel={onClose}
    />
  );
}
