import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones, type Tone } from '../../constants';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** Keeps its pale background in both themes. The `live` tone adds a dot. */
export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: background }]}>
        {tone === 'live' && <View style={[styles.dot, { backgroundColor: foreground }]} />}
        {icon && <Icon name={icon} size={12} color={foreground} />}
        <AppText variant="pill" numberOfLines={1} style={{ color: foreground }}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The outer row stops a column parent from stretching the pill.
  container: { flexDirection: 'row', alignItems: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round },
});
