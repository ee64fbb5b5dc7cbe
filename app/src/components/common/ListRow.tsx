import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../constants';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with a Thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  value?: string;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Truncates the title and the subtitle, for an e-mail address, which would wrap mid-word. */
  isSingleLine?: boolean;
  testID?: string;
}

/** A row for use inside a Card, which supplies the side padding. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  value,
  onPress,
  isDestructive = false,
  isDisabled = false,
  isSingleLine = false,
  testID,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} size={40} />)}
      <View style={styles.texts}>
        <AppText
          variant="subtitle"
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={isSingleLine ? 1 : undefined}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondary" numberOfLines={isSingleLine ? 1 : undefined}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="bodySmall" color="secondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      testID={testID}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '45%' },
  disabled: { opacity: 0.5 },
});
