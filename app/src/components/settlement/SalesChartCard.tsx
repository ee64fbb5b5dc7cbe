import { formatWon, type StatementContent } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStrings } from '../../hooks/useStrings';
import { AppText, BarChart, Card } from '../common';
import { ProductSalesRow } from './ProductSalesRow';

export function SalesChartCard({ statement }: { statement: StatementContent }): ReactElement {
  const strings = useStrings().settlement;
  const { formatTime } = useDateFormat();
  const amountsKrw = statement.sales_over_time.map((interval) => interval.net_krw);
  const peakInterval = statement.sales_over_time[amountsKrw.indexOf(Math.max(...amountsKrw))];
  const bestSeller = statement.sales_by_product[0];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="subtitle" role="heading">
          {strings.labels.salesOverTime}
        </AppText>
        <AppText variant="caption" color="secondary">
          {strings.labels.peakViewers(statement.peak_viewers)}
        </AppText>
      </View>
      {bestSeller && peakInterval ? (
        <View style={styles.chart}>
          <BarChart
            values={amountsKrw}
            height={52}
            startLabel={formatTime(statement.started_at)}
            endLabel={formatTime(statement.ended_at)}
            accessibilityLabel={strings.chartSummary(
              formatTime(peakInterval.started_at),
              formatWon(peakInterval.net_krw),
            )}
          />
          <ProductSalesRow sales={bestSeller} isBestSeller />
        </View>
      ) : (
        <AppText color="secondary">{strings.labels.noSales}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  chart: { marginBottom: -spacing.sm },
});
