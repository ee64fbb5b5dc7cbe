import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { OrderScope } from '../../hooks/orders/orderQueries';
import { useStrings } from '../../hooks/useStrings';
import { EmptyState } from '../common';

interface EmptyOrderListProps {
  scope: OrderScope;
  isSearching: boolean;
  onClearScope: () => void;
}

export function EmptyOrderList({ scope, isSearching, onClearScope }: EmptyOrderListProps): ReactElement {
  const navigation = useNavigation();
  const { orders } = useStrings();
  const clearAction =
    scope.filter !== 'all' || scope.broadcastId
      ? { label: orders.showAll, onPress: onClearScope }
      : undefined;
  if (isSearching)
    return (
      <EmptyState
        icon="search-outline"
        sideIcons={['receipt', 'person']}
        {...orders.noMatches}
        secondaryAction={clearAction}
      />
    );
  return (
    <EmptyState
      icon={clearAction ? 'checkmark-done-outline' : 'receipt-outline'}
      sideIcons={['wallet', 'cube']}
      {...orders.empty[scope.filter]}
      action={
        clearAction
          ? undefined
          : { label: orders.planBroadcast, onPress: () => navigation.navigate('BroadcastForm') }
      }
      secondaryAction={clearAction}
    />
  );
}
