import type { ChatSource } from '@dangol/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { AppText, ChannelIcon, useChannelColor } from '../../common';

export function SourceTag({ source }: { source: ChatSource }): ReactElement {
  const color = useChannelColor(source);
  return (
    <View style={styles.tag}>
      <ChannelIcon kind={source} size={12} />
      <AppText variant="pill" weight="medium" style={{ color }}>
        {useStrings().common.channelNames[source]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ tag: { flexDirection: 'row', alignItems: 'center', gap: 3 } });
