import { formatWon, type Member } from '@dangol/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Avatar, Card } from '../common';

export const CustomerRow = memo(function CustomerRow({ member }: { member: Member }): ReactElement {
  const navigation = useNavigation();
  const { customers } = useStrings();
  return (
    <Card onPress={() => navigation.navigate('CustomerDetail', { memberId: member.id })} style={styles.row}>
      <Avatar name={member.name} />
      <View style={styles.texts}>
        <AppText variant="subtitle" numberOfLines={1}>
          {member.name}
        </AppText>

        <AppText
          variant="caption"
          color="secondary"
          numberOfLines={1}
        >{`${member.phone_masked} · ${customers.paidOrderCount(member.paid_order_count)}`}</AppText>
      </View>
      <View>
        <AppText variant="subtitle" weight="bold" color="primary" align="right">
          {formatWon(member.total_spent_krw)}
        </AppText>
        <AppText variant="caption" color={member.points < 0 ? 'danger' : 'secondary'} align="right">
          {customers.points(member.points)}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
