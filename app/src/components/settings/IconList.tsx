import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, tones, type Tone } from '../../constants';
import { AppText, Icon, type IconName } from '../common';

export function IconList({
  icon,
  tone,
  lines,
}: {
  icon: IconName;
  tone: Tone;
  lines: readonly string[];
}): ReactElement {
  return (
    <View style={styles.list} role="list">
      {lines.map((line) => (
        <View key={line} style={styles.line} role="listitem">
          <Icon name={icon} size={18} color={tones[tone].foreground} />
          <AppText variant="bodySmall" color="body" style={styles.text}>
            {line}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
