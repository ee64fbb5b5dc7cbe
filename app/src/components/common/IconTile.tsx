import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../../constants';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 44,
  isRound = false,
}: IconTileProps): ReactElement {
  const { foreground, background } = tones[tone];
  const borderRadius = size * (isRound ? 0.5 : 0.3);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: background }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
