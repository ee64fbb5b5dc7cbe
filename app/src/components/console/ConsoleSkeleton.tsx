import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants';
import { Skeleton } from '../common';
import { ChatSkeleton } from './chat/ChatSkeleton';

export function ConsoleSkeleton(): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <Skeleton width={72} height={100} borderRadius={radius.input} />
        <View style={styles.lines}>
          <Skeleton width="55%" />
          <Skeleton height={32} />
          <Skeleton width="70%" height={20} />
        </View>
      </View>
      <Skeleton height={76} borderRadius={radius.card} />
      <ChatSkeleton />
      <Skeleton height={44} borderRadius={radius.round} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
  summary: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, justifyContent: 'space-between' },
});
