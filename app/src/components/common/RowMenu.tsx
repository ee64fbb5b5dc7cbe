import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu, MenuOption, MenuOptions, MenuTrigger } from 'react-native-popup-menu';
import { lightTheme, MIN_TOUCH_SIZE, radius, shadows, spacing } from '../../constants';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface RowMenuItem {
  label: string;
  icon: IconName;
  onSelect: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface RowMenuProps {
  /** The accessible name of the trigger. */
  label: string;
  items: readonly RowMenuItem[];
}

function getItemColor({ isDisabled, isDestructive }: RowMenuItem): string {
  if (isDisabled) return lightTheme.disabled;
  return isDestructive ? lightTheme.danger : lightTheme.text;
}

/** A row's overflow menu. It opens at the app's root, so it cannot be used inside a Sheet. */
export function RowMenu({ label, items }: RowMenuProps): ReactElement {
  return (
    <Menu>
      <MenuTrigger
        customStyles={{ TriggerTouchableComponent: Touchable, triggerTouchable: { 'aria-label': label } }}
      >
        <View style={styles.trigger}>
          <Icon name="ellipsis-vertical" size={18} />
        </View>
      </MenuTrigger>
      <MenuOptions
        customStyles={{
          optionsContainer: styles.menu,
          optionWrapper: styles.option,
          OptionTouchableComponent: Touchable,
          optionTouchable: { role: 'menuitem' },
        }}
      >
        {items.map((item) => (
          <MenuOption key={item.label} onSelect={() => item.onSelect()} disabled={item.isDisabled}>
            <Icon name={item.icon} size={18} color={getItemColor(item)} />
            <AppText style={[styles.label, { color: getItemColor(item) }]}>{item.label}</AppText>
          </MenuOption>
        ))}
      </MenuOptions>
    </Menu>
  );
}

const styles = StyleSheet.create({
  trigger: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  menu: { width: 220, paddingVertical: 6, borderRadius: radius.card, boxShadow: shadows.overlay },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
});
