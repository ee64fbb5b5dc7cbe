import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, darkTheme, MIN_TOUCH_SIZE, spacing } from '../../constants';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

/** A selected tab further right than this scrolls towards the middle of the bar. */
const SELECTED_TAB_MAX_OFFSET = 160;

interface TabOption<Value extends string> {
  value: Value;
  label: string;
  /** Shown as plain text after the label. */
  count?: number;
  /** Shown as an orange badge. */
  badgeCount?: number;
}

interface TabsProps<Value extends string> {
  options: readonly TabOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underline tabs. They share the width when they fit, and scroll when they do not. */
export function Tabs<Value extends string>({ options, value, onChange }: TabsProps<Value>): ReactElement {
  const theme = useTheme();
  const isDark = theme === darkTheme;
  const selectedColor = isDark ? 'text' : 'accent';
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = tabOffsets[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_TAB_MAX_OFFSET) });
  }, [selectedOffset]);

  return (
    <View style={[styles.bar, { borderColor: theme.border }, !isDark && { backgroundColor: theme.surface }]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              onLayout={({ nativeEvent: { layout } }) =>
                setTabOffsets((offsets) => ({ ...offsets, [option.value]: layout.x }))
              }
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.tab,
                options.length === 2 && styles.halfWidthTab,
                isSelected && styles.selectedTab,
              ]}
            >
              <AppText
                variant={isDark ? 'subtitle' : 'label'}
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? selectedColor : 'secondary'}
                numberOfLines={1}
              >
                {option.count ? `${option.label} ${option.count}` : option.label}
              </AppText>
              <CountBadge count={option.badgeCount ?? 0} />
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: StyleSheet.hairlineWidth },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE + 2,
    minWidth: 52,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 2,
    borderColor: colors.transparent,
  },
  halfWidthTab: { flexBasis: 0 },
  selectedTab: { borderColor: colors.accent },
});
