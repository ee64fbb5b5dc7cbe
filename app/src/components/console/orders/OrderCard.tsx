import { formatWon, type Order } from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkTheme, radius, spacing } from '../../../constants';
import { useOrderTransition } from '../../../hooks/console/useOrderTransition';
import { useFeedOrder } from '../../../hooks/console/useOrderFeed';
import { useIsOffline } from '../../../hooks/useConnection';
import { useStrings } from '../../../hooks/useStrings';
import type { Strings } from '../../../locales';
import { AppText, Button, OrderStatePill, Thumbnail, Touchable } from '../../common';
import { getForwardTransition } from './getForwardTransition';

function describeItems({ items }: Order, strings: Strings): string {
  const [firstItem] = items;
  if (!firstItem) return '';
  const name = [firstItem.name, firstItem.option_label].filter(Boolean).join(' · ');
  const line = firstItem.qty > 1 ? `${name} × ${firstItem.qty}` : name;
  return items.length > 1 ? `${line} ${strings.console.orders.moreItems(items.length - 1)}` : line;
}

function describePayment(order: Order, strings: Strings): string {
  const depositor = order.depositor_name && strings.console.orders.depositor(order.depositor_name);
  return `#${order.number} · ${depositor ?? strings.common.payMethods[order.pay_method]}`;
}

interface OrderCardProps {
  orderId: string;
  /** Set by the list, which keeps the button row of a finished order until the seller's finger has left. */
  hasButtons: boolean;
  onCancel: (orderId: string) => void;
}

export const OrderCard = memo(function OrderCard({
  orderId,
  hasButtons,
  onCancel,
}: OrderCardProps): ReactElement | null {
  const navigation = useNavigation();
  const strings = useStrings();
  const transitionOrders = useOrderTransition();
  const { order, isInFlight } = useFeedOrder(orderId);
  const isDisabled = useIsOffline() || isInFlight;
  if (!order) return null;

  const toState = getForwardTransition(order.state);
  const openDetails = (): void => navigation.navigate('OrderDetail', { orderId });
  return (
    <View testID={`console-order-${order.number}`} style={styles.card}>
      <Touchable onPress={openDetails} style={styles.summary}>
        <Thumbnail url={order.items[0]?.image_url} size={48} />
        <View style={styles.texts}>
          <AppText variant="subtitle" numberOfLines={1}>
            {order.member_name}
          </AppText>
          <AppText variant="caption" color="body" numberOfLines={1}>
            {describeItems(order, strings)}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {describePayment(order, strings)}
          </AppText>
        </View>
        <View style={styles.amount}>
          <AppText variant="subtitle" style={order.state === 'cancelled' && styles.cancelledAmount}>
            {formatWon(order.total_krw)}
          </AppText>
          <OrderStatePill state={order.state} />
        </View>
      </Touchable>
      {hasButtons && toState && (
        <View style={styles.buttons}>
          <Button
            label={strings.common.cancel}
            variant="outline"
            size="small"
            isDisabled={isDisabled}
            onPress={() => onCancel(orderId)}
            style={styles.cancelButton}
          />
          <Button
            label={strings.console.orders.actions[toState]}
            variant="accent"
            size="small"
            isDisabled={isDisabled}
            onPress={() => transitionOrders([orderId], { toState })}
            style={styles.forwardButton}
          />
        </View>
      )}
      {hasButtons && !toState && (
        <Button
          label={strings.console.orders.details}
          variant="tint"
          size="small"
          isDisabled={isInFlight}
          onPress={openDetails}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.md, borderRadius: radius.card, backgroundColor: darkTheme.surface },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
  amount: { alignItems: 'flex-end', gap: spacing.xs },
  cancelledAmount: { color: darkTheme.secondary, textDecorationLine: 'line-through' },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  cancelButton: { flex: 1 },
  forwardButton: { flex: 2 },
});
