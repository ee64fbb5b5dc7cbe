import type { DnsRecord } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Card, Divider, IconButton, Pill } from '../common';

export function DnsRecordCard({ record }: { record: DnsRecord }): ReactElement {
  const strings = useStrings().customDomain;
  const { shareText } = useDeviceActions();
  const fields = [
    { label: strings.recordName, text: record.name },
    { label: strings.recordValue, text: record.value },
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="title" role="heading" style={styles.grow}>
          {strings.recordTitles[record.type]}
        </AppText>
        <Pill label={record.type} tone="primary" />
      </View>
      <Divider />
      {fields.map(({ label, text }) => (
        <View key={label} style={styles.row}>
          <View style={styles.grow}>
            <AppText variant="caption" color="secondary">
              {label}
            </AppText>
            <AppText weight="medium" selectable>
              {text}
            </AppText>
          </View>
          <IconButton
            icon="share-outline"
            variant="tint"
            label={strings.shareRecord(record.type, label)}
            onPress={() => shareText(text)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grow: { flex: 1 },
});
