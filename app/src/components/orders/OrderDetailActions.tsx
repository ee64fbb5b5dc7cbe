import { canTransitionOrder, formatWon, getRefundOnCancelKrw, type Order } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useOrderActions } from '../../hooks/orders/useOrderActions';
import { useStrings } from '../../hooks/useStrings';
import { Button, ConfirmDialog } from '../common';
import { OrderActionButton } from './OrderActionButton';

export function OrderDetailActions({ order }: { order: Order }): ReactElement {
  const { detail } = useStrings().orders;
  const { forward, cancel } = useOrderActions(order);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const refundKrw = getRefundOnCancelKrw(order);

  return (
    <View style={styles.row}>
      {canTransitionOrder(order.state, 'cancelled') && (
        <Button
          label={cancel.label}
          variant="dangerOutline"
          isDisabled={cancel.isDisabled}
          onPress={() => setIsConfirmingCancel(true)}
        />
      )}
      {forward && <OrderActionButton action={forward} variant="accent" style={styles.forward} />}
      <ConfirmDialog
        isVisible={isConfirmingCancel}
        isDestructive
        title={detail.cancelTitle(order.number)}
        message={refundKrw > 0 ? detail.cancelPaid(formatWon(refundKrw)) : detail.cancelUnpaid}
        cancelLabel={detail.keepOrder}
        confirmLabel={cancel.label}
        isLoading={cancel.isLoading}
        onConfirm={() => void cancel.run().then(() => setIsConfirmingCancel(false))}
        onCancel={() => setIsConfirmingCancel(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm }, forward: { flex: 1 } });
