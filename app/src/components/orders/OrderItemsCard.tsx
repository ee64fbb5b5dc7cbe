import { formatWon, type Order } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Card, Divider, ListRow, Thumbnail } from '../common';

export function OrderItemsCard({ order }: { order: Order }): ReactElement {
  const { detail } = useStrings().orders;
  return (
    <Card style={styles.card}>
      {order.items.map((item, index) => (
        <ListRow
          key={index}
          leading={<Thumbnail url={item.image_url} size={52} />}
          title={item.name}
          subtitle={[item.option_label, `${formatWon(item.unit_krw)} × ${item.qty}`]
            .filter(Boolean)
            .join(' · ')}
          trailing={<AppText variant="subtitle">{formatWon(item.unit_krw * item.qty)}</AppText>}
        />
      ))}
      <Divider />
      {order.points_used > 0 && (
        <View style={styles.amountRow}>
          <AppText color="body">{detail.pointsUsed}</AppText>
          <AppText variant="subtitle">{formatWon(-order.points_used)}</AppText>
        </View>
      )}
      <View style={styles.amountRow}>
        <AppText variant="subtitle">{detail.total}</AppText>
        <AppText variant="title" weight="bold" color="primary">
          {formatWon(order.total_krw)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: 6 },
  amountRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingTop: 6 },
});
