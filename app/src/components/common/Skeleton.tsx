import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';
import { radius, spacing } from '../../constants';
import { useIsReducedMotionEnabled } from '../../hooks/useIsReducedMotionEnabled';
import { useStrings } from '../../hooks/useStrings';
import { Card } from './Card';
import { useTheme } from './ThemeProvider';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function Skeleton({ width = '100%', height = 14, borderRadius = 7 }: SkeletonProps): ReactElement {
  const theme = useTheme();
  const isReducedMotionEnabled = useIsReducedMotionEnabled();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isReducedMotionEnabled) return undefined;
    const animation = Animated.loop(
      Animated.sequence([
        Animated.timing(opacity, { toValue: 0.5, duration: 700, useNativeDriver: true }),
        Animated.timing(opacity, { toValue: 1, duration: 700, useNativeDriver: true }),
      ]),
    );
    animation.start();
    return () => animation.stop();
  }, [opacity, isReducedMotionEnabled]);

  return <Animated.View style={{ width, height, borderRadius, opacity, backgroundColor: theme.skeleton }} />;
}

/** Placeholder cards in the shape of a thumbnail row. */
export function SkeletonList({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const strings = useStrings();
  return (
    <View style={styles.list} role="progressbar" aria-label={strings.common.loading} accessible>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={56} height={56} borderRadius={radius.button} />
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="40%" height={12} />
          </View>
          <Skeleton width={56} height={20} borderRadius={radius.round} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.listGap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
