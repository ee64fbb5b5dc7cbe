import { listTargetKinds, type Broadcast } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { ChannelIcon } from '../common';

export function TargetChannelIcons({ broadcast }: { broadcast: Broadcast }): ReactElement {
  const { channelNames } = useStrings().common;
  const kinds = listTargetKinds(broadcast);
  return (
    <View
      role="img"
      aria-label={kinds.map((kind) => channelNames[kind]).join(', ')}
      accessible
      style={styles.row}
    >
      {kinds.map((kind) => (
        <ChannelIcon key={kind} kind={kind} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm } });
