import type { ChannelKind } from '@dangol/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { AppText, ChannelIcon } from '../common';

interface ChannelHeadingProps {
  kind: ChannelKind;
  title: string;
  description: string;
  trailing?: ReactNode;
}

export function ChannelHeading({ kind, title, description, trailing }: ChannelHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <ChannelIcon kind={kind} isTile />
      <View style={styles.texts}>
        <AppText variant="subtitle" numberOfLines={2}>
          {title}
        </AppText>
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
  texts: { flex: 1, gap: 1 },
});
