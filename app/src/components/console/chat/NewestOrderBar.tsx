import { formatWon } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, darkTheme, MIN_TOUCH_SIZE, spacing } from '../../../constants';
import { useHeldValue } from '../../../hooks/console/useHeldValue';
import { useListHold } from '../../../hooks/console/useListHold';
import { useOrderTransition } from '../../../hooks/console/useOrderTransition';
import { useFeedOrder, useNewestOrderId } from '../../../hooks/console/useOrderFeed';
import { useIsOffline } from '../../../hooks/useConnection';
import { useStrings } from '../../../hooks/useStrings';
import { AppText, Icon, OrderStatePill, Touchable } from '../../common';
import { getForwardTransition } from '../orders/getForwardTransition';
import { ActionBar } from './ActionBar';

const HOLD_RELEASE_DELAY_MS = 1500;

/** The newest order, over the chat. A touch holds it, so that a newer order cannot take the tap. */
export function NewestOrderBar(): ReactElement {
  const { orders } = useStrings().console;
  const isOffline = useIsOffline();
  const transitionOrders = useOrderTransition();
  const hold = useListHold(HOLD_RELEASE_DELAY_MS);
  const orderId = useHeldValue(useNewestOrderId(), hold.isHeld);
  const { order, isInFlight } = useFeedOrder(orderId);

  if (!order) {
    return (
      <ActionBar>
        <Icon name="receipt-outline" size={16} />
        <AppText variant="bodySmall" color="secondary">
          {orders.newestPlaceholder}
        </AppText>
      </ActionBar>
    );
  }

  const toState = getForwardTransition(order.state);
  const isDisabled = isOffline || isInFlight;
  return (
    <ActionBar testID="newest-order" style={toState && styles.actionable} {...hold.touchHandlers}>
      <Icon name="receipt" size={16} color={toState ? darkTheme.success : darkTheme.secondary} />
      <View style={styles.sentence} accessible>
        <AppText variant="label" weight="semibold" numberOfLines={1} style={styles.name}>
          {order.member_name}
        </AppText>
        <AppText
          variant="bodySmall"
          color="body"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.amount}
        >{`${orders.newest[order.state]} ${formatWon(order.total_krw)}`}</AppText>
      </View>
      {toState ? (
        <Touchable
          disabled={isDisabled}
          onPress={() => transitionOrders([order.id], { toState })}
          style={styles.trailing}
        >
          <AppText variant="label" weight="semibold" color={isDisabled ? 'disabled' : 'success'}>
            {orders.actions[toState]}
          </AppText>
        </Touchable>
      ) : (
        <View style={styles.trailing}>
          <OrderStatePill state={order.state} />
        </View>
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  actionable: { backgroundColor: colors.successSurfaceOnDark },
  sentence: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, overflow: 'hidden' },
  name: { flexShrink: 1 },
  amount: { flexShrink: 0, maxWidth: '100%' },
  trailing: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
});
