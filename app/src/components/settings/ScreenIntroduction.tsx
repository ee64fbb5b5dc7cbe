import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../constants';
import { AppText, IconTile, type IconName } from '../common';

interface ScreenIntroductionProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function ScreenIntroduction({ icon, tone, title, message }: ScreenIntroductionProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} size={56} />
      <View style={styles.texts}>
        <AppText variant="headline" role="heading">
          {title}
        </AppText>
        <AppText variant="bodySmall" color="body">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
  texts: { flex: 1 },
});
