import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { AppText } from './AppText';
import { Button } from './Button';

interface SectionTitleProps {
  title: string;
  action?: { label: string; onPress: () => void; isDisabled?: boolean };
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button {...action} variant="link" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  title: { flex: 1 },
  action: { marginVertical: -10 },
});
