import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants';
import { useStrings } from '../../../hooks/useStrings';
import { Skeleton } from '../../common';

const BODY_WIDTHS = ['62%', '80%', '45%', '70%'] as const;

export function ChatSkeleton(): ReactElement {
  return (
    <View role="progressbar" aria-label={useStrings().common.loading} accessible style={styles.list}>
      {BODY_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Skeleton width={96} height={10} />
          <Skeleton width={width} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.lg, paddingVertical: spacing.sm },
  row: { gap: spacing.sm },
});
