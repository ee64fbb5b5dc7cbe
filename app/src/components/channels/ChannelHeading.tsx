import type { ChannelKind } from '@dangol/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { AppText, ChannelIcon } from '../common';

interface ChannelHeadingProps {
  kind: ChannelKind;
  title: string;
  description: string;
  /** Shares the title's line, which leaves the description the full width. */
  badge?: ReactNode;
  trailing?: ReactNode;
}

export function ChannelHeading({
  kind,
  title,
  description,
  badge,
  trailing,
}: ChannelHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <ChannelIcon kind={kind} isTile />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="subtitle" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {badge}
        </View>
        <AppText variant="caption" color="secondary" numberOfLines={3}>
          {description}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexShrink: 1 },
});
