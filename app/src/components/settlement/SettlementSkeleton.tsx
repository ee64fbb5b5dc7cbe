import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { Skeleton } from '../common';

export function SettlementSkeleton(): ReactElement {
  const { common } = useStrings();
  return (
    <View role="progressbar" aria-label={common.loading} accessible style={styles.cards}>
      <Skeleton height={134} borderRadius={radius.hero} />
      <Skeleton height={146} borderRadius={radius.card} />
      <Skeleton height={176} borderRadius={radius.card} />
      <Skeleton height={116} borderRadius={radius.card} />
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.listGap } });
