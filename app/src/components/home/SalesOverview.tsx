import { formatInteger, formatWon } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, type Tone } from '../../constants';
import type { RecentSales } from '../../hooks/home/useRecentSales';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStrings } from '../../hooks/useStrings';
import { AppText, BarChart, Card, IconTile, Skeleton, type IconName } from '../common';

const SKELETON_HEIGHTS = [68, 72, 148];

interface MetricCardProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
}

function MetricCard({ icon, tone, label, value }: MetricCardProps): ReactElement {
  return (
    <Card style={styles.metricCard}>
      <IconTile icon={icon} tone={tone} />
      <View accessible>
        <AppText variant="metric">{value}</AppText>
        <AppText variant="caption" color="secondary">
          {label}
        </AppText>
      </View>
    </Card>
  );
}

export function TodayMetrics({ sales }: { sales: RecentSales }): ReactElement {
  const strings = useStrings().home;
  return (
    <View style={styles.metrics}>
      <MetricCard
        icon="wallet-outline"
        tone="success"
        label={strings.revenue}
        value={formatWon(sales.todayRevenueKrw)}
      />
      <MetricCard
        icon="receipt-outline"
        tone="violet"
        label={strings.orders}
        value={formatInteger(sales.todayOrderCount)}
      />
    </View>
  );
}

export function RevenueChart({ sales }: { sales: RecentSales }): ReactElement {
  const strings = useStrings().home;
  const { formatDate } = useDateFormat();
  const dayCount = sales.dailyRevenuesKrw.length;
  const totalText = formatWon(sales.dailyRevenuesKrw.reduce((sumKrw, revenueKrw) => sumKrw + revenueKrw, 0));
  return (
    <Card style={styles.chartCard}>
      <View style={styles.chartHeading}>
        <AppText variant="subtitle" role="heading">
          {strings.chartTitle(dayCount)}
        </AppText>
        <AppText variant="title" color="primary" weight="bold">
          {totalText}
        </AppText>
      </View>
      <BarChart
        values={sales.dailyRevenuesKrw}
        accessibilityLabel={strings.chartSummary(dayCount, totalText)}
        startLabel={formatDate(sales.chartStartMs)}
        endLabel={strings.today}
      />
    </Card>
  );
}

export function SalesSkeleton(): ReactElement {
  return (
    <>
      {SKELETON_HEIGHTS.map((height) => (
        <Skeleton key={height} height={height} borderRadius={radius.card} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // A long amount or large text moves the second card to its own row instead of clipping.
  metrics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.listGap },
  metricCard: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  chartCard: { gap: spacing.md },
  chartHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
