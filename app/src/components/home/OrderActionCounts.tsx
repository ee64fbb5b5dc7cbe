import { formatInteger, type OrderSummary } from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { lightTheme, MIN_TOUCH_SIZE, spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import type { OrderListFilter } from '../../navigation/routes';
import { AppText, Banner, Card, Touchable } from '../common';

const OPEN_STATES = [
  { state: 'pending', color: 'warning' },
  { state: 'paid', color: 'info' },
  { state: 'confirmed', color: 'link' },
] as const;

/** The orders that wait for the seller. Each count opens its list. */
export function OrderActionCounts({ summary }: { summary: OrderSummary }): ReactElement {
  const strings = useStrings().home;
  const navigation = useNavigation();

  function openOrders(state: OrderListFilter): void {
    navigation.navigate('Tabs', { screen: 'Orders', params: { state } });
  }

  return (
    <>
      <Card style={styles.card}>
        {OPEN_STATES.map(({ state, color }, index) => (
          <Touchable
            key={state}
            onPress={() => openOrders(state)}
            style={[styles.count, index > 0 && styles.dividedCount]}
          >
            <AppText variant="metric" color={color}>
              {formatInteger(summary.state_counts[state])}
            </AppText>
            <AppText variant="caption" color="secondary" align="center">
              {strings.pendingActions[state]}
            </AppText>
          </Touchable>
        ))}
      </Card>
      {summary.refund_due_count > 0 && (
        <Banner
          tone="warning"
          icon="arrow-undo-outline"
          message={strings.refundsDue(summary.refund_due_count)}
          action={{ label: strings.review, onPress: () => openOrders('refund_due') }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: spacing.md },
  count: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  dividedCount: { borderLeftWidth: 1, borderLeftColor: lightTheme.border },
});
