import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface ErrorStateProps {
  /** The cause, in the seller's words. */
  message: string;
  title?: string;
  icon?: IconName;
  onRetry?: () => void;
}

export function ErrorState({
  message,
  title,
  icon = 'alert-circle-outline',
  onRetry,
}: ErrorStateProps): ReactElement {
  const strings = useStrings();
  return (
    <View style={styles.container} role="alert">
      <IconTile icon={icon} tone="warning" size={72} isRound />
      <AppText variant="heading" role="heading" align="center" style={styles.spaced}>
        {title ?? strings.common.loadFailed}
      </AppText>
      <AppText color="secondary" align="center">
        {message}
      </AppText>
      {onRetry && (
        <Button
          label={strings.common.retry}
          icon="refresh"
          variant="tint"
          onPress={onRetry}
          style={styles.spaced}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  spaced: { marginTop: spacing.sm },
});
