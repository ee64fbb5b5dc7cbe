import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { useTheme } from './ThemeProvider';

interface EmptyStateAction {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

interface EmptyStateProps {
  icon: IconName;
  /** The icons on the two tilted tiles. */
  sideIcons?: readonly [IconName, IconName];
  title: string;
  message: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
}

export function EmptyState({
  icon,
  sideIcons = ['shirt', 'bag-handle'],
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.illustration} aria-hidden>
        <View style={styles.leftTile}>
          <IconTile icon={sideIcons[0]} tone="pink" size={80} />
        </View>
        <View style={[styles.centerTile, { backgroundColor: theme.surface }]}>
          <Icon name={icon} size={38} color={theme.primary} />
        </View>
        <View style={styles.rightTile}>
          <IconTile icon={sideIcons[1]} tone="violet" size={80} />
        </View>
      </View>
      <AppText variant="headline" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {message}
      </AppText>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="tint" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  illustration: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginBottom: spacing.lg,
  },
  leftTile: { marginRight: -14, transform: [{ rotate: '-10deg' }] },
  rightTile: { marginLeft: -14, transform: [{ rotate: '10deg' }] },
  centerTile: {
    zIndex: 1,
    width: 102,
    height: 102,
    marginBottom: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.dashedBorder,
  },
  actions: { gap: spacing.md, marginTop: spacing.md },
});
