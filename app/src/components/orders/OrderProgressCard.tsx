import { formatWon, isOrderOverdue, type Order } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, lightTheme, radius, spacing } from '../../constants';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Banner, Card, Icon, type IconName } from '../common';
import { OrderStatusPill } from './OrderStatusPill';

const STEPS = [
  { state: 'pending', icon: 'receipt-outline' },
  { state: 'paid', icon: 'wallet-outline' },
  { state: 'confirmed', icon: 'checkmark' },
  { state: 'shipped', icon: 'cube-outline' },
] as const satisfies { state: string; icon: IconName }[];

const STEP_SIZE = 34;

interface OrderProgressProps {
  order: Order;
  nowMs: number;
}

function OrderStepper({ order }: { order: Order }): ReactElement {
  const { steps } = useStrings().orders.detail;
  const currentIndex = STEPS.findIndex(({ state }) => state === order.state);
  return (
    // The pill above it states the same thing for screen readers.
    <View style={styles.stepper} aria-hidden>
      {STEPS.map(({ state, icon }, index) => {
        const isReached = index <= currentIndex;
        return (
          <View key={state} style={styles.step}>
            {index < STEPS.length - 1 && (
              <View style={[styles.connector, index < currentIndex && styles.reached]} />
            )}
            <View style={[styles.circle, isReached && styles.reached]}>
              <Icon name={icon} size={17} color={isReached ? colors.white : undefined} />
            </View>
            <AppText
              variant="caption"
              weight={index === currentIndex ? 'semibold' : 'regular'}
              color={isReached ? 'text' : 'secondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {steps[state]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

function OrderNotice({ order, nowMs }: OrderProgressProps): ReactElement | null {
  const { detail } = useStrings().orders;
  const dueTime = useDateFormat().formatDateTime(order.payment_due_at, nowMs);
  if (order.refund_status === 'due') {
    const isPaidTwice = order.state !== 'cancelled' || order.refund_due_krw > order.total_krw;
    const message = detail.refundOwed(formatWon(order.refund_due_krw));
    return (
      <Banner
        tone="danger"
        title={isPaidTwice ? detail.paidTwice : detail.cancelledTitle}
        message={message}
      />
    );
  }
  if (order.state === 'cancelled') return <Banner tone="neutral" message={detail.cancelledNote} />;
  if (isOrderOverdue(order, nowMs))
    return <Banner tone="danger" icon="time-outline" message={detail.overdueSince(dueTime)} />;
  return order.state === 'pending' ? (
    <Banner tone="warning" icon="time-outline" message={detail.payBy(dueTime)} />
  ) : null;
}

export function OrderProgressCard({ order, nowMs }: OrderProgressProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.totalRow}>
        <AppText variant="metric" color="primary">
          {formatWon(order.total_krw)}
        </AppText>
        <OrderStatusPill order={order} nowMs={nowMs} />
      </View>
      {order.state !== 'cancelled' && <OrderStepper order={order} />}
      <OrderNotice order={order} nowMs={nowMs} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  totalRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stepper: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', gap: spacing.xs },
  connector: {
    position: 'absolute',
    top: STEP_SIZE / 2 - 1,
    left: '50%',
    width: '100%',
    height: 2,
    backgroundColor: lightTheme.border,
  },
  circle: {
    width: STEP_SIZE,
    height: STEP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: lightTheme.surfaceRaised,
  },
  reached: { backgroundColor: lightTheme.primary },
});
