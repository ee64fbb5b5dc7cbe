import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radius, shadows, spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { AppText, Icon, Touchable } from '../common';

/** Below CHAT_WINDOW_SIZE, above which a burst of messages is no longer counted exactly. */
const MAX_SHOWN_COUNT = 99;

interface NewRowsButtonProps {
  newCount: number;
  /** The edge of the list at which new rows arrive. */
  edge: 'top' | 'bottom';
  onPress: () => void;
}

/** Floats over a held list and returns it to its newest row. */
export function NewRowsButton({ newCount, edge, onPress }: NewRowsButtonProps): ReactElement {
  const strings = useStrings().console;
  const countText = newCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(newCount);
  const label = newCount > 0 ? strings.newCount(countText) : strings.chat.latest;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.target, styles[edge]]}>
      <View style={styles.pill}>
        <Icon name={edge === 'top' ? 'arrow-up' : 'arrow-down'} size={14} color={colors.header} />
        <AppText variant="label" weight="semibold" color="onPrimary">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', alignSelf: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  top: { top: 0 },
  bottom: { bottom: 0 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: colors.white,
    boxShadow: shadows.overlay,
  },
});
