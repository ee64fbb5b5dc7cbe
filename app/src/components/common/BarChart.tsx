import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { AppText } from './AppText';

const MIN_BAR_HEIGHT = 3;

interface BarChartProps {
  values: readonly number[];
  /** A summary of the chart for screen readers. */
  accessibilityLabel: string;
  height?: number;
  startLabel?: string;
  endLabel?: string;
}

/** Bars scaled to the largest value, which is highlighted. */
export function BarChart({
  values,
  accessibilityLabel,
  height = 64,
  startLabel,
  endLabel,
}: BarChartProps): ReactElement {
  const maxValue = Math.max(0, ...values);
  const peakIndex = maxValue > 0 ? values.indexOf(maxValue) : -1;
  return (
    <View role="img" aria-label={accessibilityLabel} accessible style={styles.chart}>
      <View style={[styles.bars, { height }]}>
        {values.map((value, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              index === peakIndex && styles.peakBar,
              { height: Math.max(MIN_BAR_HEIGHT, maxValue > 0 ? (value / maxValue) * height : 0) },
            ]}
          />
        ))}
      </View>
      {(startLabel ?? endLabel) ? (
        <View style={styles.labels}>
          <AppText variant="caption" color="secondary">
            {startLabel}
          </AppText>
          <AppText variant="caption" color="secondary">
            {endLabel}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, borderRadius: spacing.xs, backgroundColor: colors.chartBar },
  peakBar: { backgroundColor: colors.accent },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
