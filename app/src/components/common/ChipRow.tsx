import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../constants';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  count?: number;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected = false, count, icon }: ChipProps): ReactElement {
  const theme = useTheme();
  const foreground = isSelected ? theme.onPrimary : theme.body;
  const text = count === undefined ? label : `${label} ${count}`;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={text}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          {
            backgroundColor: isSelected ? theme.primary : colors.transparent,
            borderColor: isSelected ? theme.primary : theme.inputBorder,
          },
        ]}
      >
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <AppText variant="caption" weight="medium" numberOfLines={1} style={{ color: foreground }}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ChipRowProps<Value extends string> {
  options: readonly { value: Value; label: string; count?: number; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Overrides the row's side gutters. */
  contentStyle?: StyleProp<ViewStyle>;
}

export function ChipRow<Value extends string>({
  options,
  value,
  onChange,
  contentStyle,
}: ChipRowProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          count={option.count}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 6, paddingHorizontal: spacing.gutter },
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
