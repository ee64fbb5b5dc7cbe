import { formatInteger, type ExportSummary } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../constants';
import type { QueryState } from '../../hooks/useQuery';
import { useStrings } from '../../hooks/useStrings';
import { AppText, IconTile, QueryErrorBanner, Skeleton, type IconName } from '../common';

const COUNTS: readonly {
  name: Exclude<keyof ExportSummary, 'totalRecordCount'>;
  icon: IconName;
  tone: Tone;
}[] = [
  { name: 'memberCount', icon: 'people-outline', tone: 'pink' },
  { name: 'orderCount', icon: 'receipt-outline', tone: 'violet' },
  { name: 'productCount', icon: 'bag-outline', tone: 'accent' },
  { name: 'broadcastCount', icon: 'videocam-outline', tone: 'info' },
];

export function StoreDataCounts({
  summary,
}: {
  summary: QueryState & { output: ExportSummary | null };
}): ReactElement {
  const { settings } = useStrings();
  if (summary.errorMessage) {
    return <QueryErrorBanner query={summary} />;
  }
  return (
    <View style={styles.grid}>
      {COUNTS.map(({ name, icon, tone }) => (
        <View key={name} style={styles.cell} accessible>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.texts}>
            {summary.output ? (
              <AppText variant="metric">{formatInteger(summary.output[name])}</AppText>
            ) : (
              <Skeleton width={48} height={22} />
            )}
            <AppText variant="caption" color="secondary">
              {settings.countLabels[name]}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
});
