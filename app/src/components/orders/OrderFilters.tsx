import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import type { OrderScope } from '../../hooks/orders/orderQueries';
import type { OrderCounts } from '../../hooks/orders/useOrderCounts';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useDocument, useQuery } from '../../hooks/useQuery';
import { useStrings } from '../../hooks/useStrings';
import { Chip, Select } from '../common';

const RECENT_BROADCAST_COUNT = 30;
const ALL_BROADCASTS = 'all';

/** Each of these narrows one state's tab. */
export const PARENT_STATES = { overdue: 'pending', refund_due: 'cancelled' } as const;

interface OrderFiltersProps {
  scope: OrderScope;
  counts: OrderCounts;
  onChange: (scope: OrderScope) => void;
}

export function OrderFilters({ scope, counts, onChange }: OrderFiltersProps): ReactElement | null {
  const { orders } = useStrings();
  const { formatDate } = useDateFormat();
  const recentBroadcasts = useQuery({
    collection: 'broadcasts',
    filters: [['state', 'in', ['live', 'ended']]],
    orderBy: [['scheduled_at', 'desc']],
    limit: RECENT_BROADCAST_COUNT,
  }).documents;
  const isSelectedRecent = recentBroadcasts.some(({ id }) => id === scope.broadcastId);
  const olderBroadcast = useDocument('broadcasts', isSelectedRecent ? null : scope.broadcastId).document;
  const broadcastOptions = [...recentBroadcasts, ...(olderBroadcast ? [olderBroadcast] : [])].map(
    (broadcast) => ({
      value: broadcast.id,
      label: `${broadcast.title} · ${formatDate(broadcast.started_at ?? broadcast.scheduled_at)}`,
    }),
  );

  function renderChip(filter: keyof typeof PARENT_STATES, label: string): ReactElement | null {
    const isSelected = scope.filter === filter;
    const isRelevant = scope.filter === 'all' || scope.filter === PARENT_STATES[filter];
    if (!isSelected && !(isRelevant && counts[filter])) return null;
    return (
      <Chip
        label={label}
        count={counts[filter]}
        isSelected={isSelected}
        onPress={() => onChange({ ...scope, filter: isSelected ? PARENT_STATES[filter] : filter })}
      />
    );
  }

  const overdueChip = renderChip('overdue', orders.overdue);
  const refundChip = renderChip('refund_due', orders.refundDue);
  if (broadcastOptions.length === 0 && !overdueChip && !refundChip) return null;

  return (
    <View style={styles.row}>
      <Select
        label={orders.broadcastFilter}
        isLabelHidden
        options={[{ value: ALL_BROADCASTS, label: orders.allBroadcasts }, ...broadcastOptions]}
        value={scope.broadcastId ?? ALL_BROADCASTS}
        onChange={(value) => onChange({ ...scope, broadcastId: value === ALL_BROADCASTS ? null : value })}
        style={styles.select}
      />
      {overdueChip}
      {refundChip}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  select: { flexGrow: 1, flexBasis: 160 },
});
