import { formatWon, isOrderOverdue, type Order } from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lightTheme, spacing } from '../../constants';
import { useOrderActions } from '../../hooks/orders/useOrderActions';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Card, Divider, Icon, Thumbnail, Touchable } from '../common';
import { OrderActionButton } from './OrderActionButton';
import { OrderStatusPill } from './OrderStatusPill';

interface OrderCardProps {
  order: Order;
  nowMs: number;
  /** Null unless the list is in selection mode. */
  isSelected?: boolean | null;
  onToggle?: (order: Order) => void;
}

function ItemSummary({ order }: { order: Order }): ReactElement {
  const { orders } = useStrings();
  const [firstItem, ...otherItems] = order.items;
  const name = firstItem?.name ?? '';
  return (
    <View style={styles.itemRow}>
      <Thumbnail url={firstItem?.image_url} />
      <View style={styles.flexible}>
        <AppText variant="subtitle" numberOfLines={2}>
          {otherItems.length > 0 ? orders.moreItems(name, otherItems.length) : name}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {firstItem?.option_label
            ? `${firstItem.option_label} × ${firstItem.qty}`
            : orders.quantity(firstItem?.qty ?? 0)}
        </AppText>
      </View>
      <AppText variant="subtitle" weight="bold" color="primary">
        {formatWon(order.total_krw)}
      </AppText>
    </View>
  );
}

export const OrderCard = memo(function OrderCard({
  order,
  nowMs,
  isSelected = null,
  onToggle,
}: OrderCardProps): ReactElement {
  const navigation = useNavigation();
  const { common, orders } = useStrings();
  const { formatRecentTime } = useDateFormat();
  const { forward, cancel } = useOrderActions(order);
  const isSelecting = isSelected !== null;
  const isOverdue = isOrderOverdue(order, nowMs);
  const hasOtherDepositor = order.depositor_name !== null && order.depositor_name !== order.member_name;
  const payment = hasOtherDepositor
    ? orders.depositor(order.depositor_name ?? '')
    : common.payMethods[order.pay_method];

  return (
    <Card style={[styles.card, isSelected && styles.selectedCard]} testID={`order-${order.number}`}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected ?? undefined}
        onPress={() =>
          isSelecting ? onToggle?.(order) : navigation.navigate('OrderDetail', { orderId: order.id })
        }
        onLongPress={onToggle && (() => onToggle(order))}
        style={styles.body}
      >
        <View style={styles.titleRow}>
          {isSelecting && (
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              color={isSelected ? lightTheme.primary : undefined}
            />
          )}
          <AppText variant="subtitle">{`#${order.number}`}</AppText>
          <AppText variant="caption" color="secondary" numberOfLines={1} style={styles.flexible}>
            {formatRecentTime(order.created_at, nowMs)}
          </AppText>
          <OrderStatusPill order={order} nowMs={nowMs} />
        </View>
        <ItemSummary order={order} />
      </Touchable>
      <Divider />
      <View style={styles.footer}>
        <AppText
          variant="bodySmall"
          numberOfLines={2}
          style={styles.flexible}
        >{`${order.member_name || orders.erasedCustomer} · ${payment}`}</AppText>
        {!isSelecting && isOverdue && (
          <OrderActionButton
            action={{ ...cancel, label: common.cancel }}
            variant="dangerOutline"
            size="small"
          />
        )}
        {!isSelecting && forward && <OrderActionButton action={forward} variant="primary" size="small" />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.md, borderWidth: 2, borderColor: lightTheme.surface },
  selectedCard: { borderColor: lightTheme.primary },
  body: { gap: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  itemRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1, minWidth: 0 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
