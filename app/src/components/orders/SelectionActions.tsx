import { canTransitionOrder, type Order } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import type { TargetState } from '../../hooks/orders/useOrderActions';
import { useIsOffline } from '../../hooks/useConnection';
import { useStrings } from '../../hooks/useStrings';
import { Button } from '../common';

const TARGET_STATES: readonly TargetState[] = ['cancelled', 'paid', 'confirmed', 'shipped'];

interface SelectionActionsProps {
  selectedOrders: readonly Order[];
  onStart: (toState: TargetState, orders: Order[]) => void;
}

/** One button for each state that some of the selected orders can move to. */
export function SelectionActions({ selectedOrders, onStart }: SelectionActionsProps): ReactElement {
  const { bulk } = useStrings().orders;
  const isOffline = useIsOffline();
  return (
    <View style={styles.buttons}>
      {TARGET_STATES.map((toState) => {
        const orders = selectedOrders.filter((order) => canTransitionOrder(order.state, toState));
        if (orders.length === 0) return null;
        return (
          <Button
            key={toState}
            label={bulk.confirmations[toState](orders.length)}
            variant={toState === 'cancelled' ? 'dangerOutline' : 'primary'}
            size="small"
            isDisabled={isOffline}
            onPress={() => onStart(toState, orders)}
            style={styles.button}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: spacing.sm },
});
