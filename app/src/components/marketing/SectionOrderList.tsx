import type { MainPageSection } from '@dangol/domain';
import { useState, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  Switch,
  View,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';
import { colors, lightTheme, MIN_TOUCH_SIZE, radius, shadows, spacing } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { playHaptic } from '../../lib/haptics';
import { AppText, Icon, IconButton } from '../common';

const ROW_GAP = spacing.sm;

interface Drag {
  fromIndex: number;
  startY: number;
  offsetY: number;
}

interface SectionOrderListProps {
  sections: readonly MainPageSection[];
  isDisabled: boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
  onVisibleChange: (sectionId: string, visible: boolean) => void;
  /** The enclosing ScrollView must not scroll during a drag, or iOS gives it the gesture. */
  onDraggingChange: (isDragging: boolean) => void;
}

export function SectionOrderList({
  sections,
  isDisabled,
  onMove,
  onVisibleChange,
  onDraggingChange,
}: SectionOrderListProps): ReactElement {
  const strings = useStrings().marketing.mainPage;
  const [drag, setDrag] = useState<Drag | null>(null);
  const [listHeight, setListHeight] = useState(0);
  const lastIndex = sections.length - 1;
  const rowPitch = (listHeight + ROW_GAP) / sections.length;

  function getDropIndex({ fromIndex, offsetY }: Drag): number {
    return Math.min(lastIndex, Math.max(0, fromIndex + Math.round(offsetY / rowPitch)));
  }

  /** The dragged row follows the finger, and the rows that it has passed close the gap. */
  function getRowOffset(index: number): number {
    if (!drag) return 0;
    if (index === drag.fromIndex) return drag.offsetY;
    const dropIndex = getDropIndex(drag);
    if (index > drag.fromIndex && index <= dropIndex) return -rowPitch;
    return index < drag.fromIndex && index >= dropIndex ? rowPitch : 0;
  }

  function moveRow(name: string, fromIndex: number, toIndex: number): void {
    onMove(fromIndex, toIndex);
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(strings.moved(name, toIndex + 1));
  }

  function stopDragging(): void {
    setDrag(null);
    onDraggingChange(false);
  }

  function getHandleProps(name: string, fromIndex: number): ViewProps {
    const followTouch = (currentDrag: Drag, event: GestureResponderEvent): Drag => ({
      ...currentDrag,
      offsetY: event.nativeEvent.pageY - currentDrag.startY,
    });
    return {
      onStartShouldSetResponder: () => !isDisabled,
      onResponderTerminationRequest: () => false,
      onResponderGrant(event) {
        setDrag({ fromIndex, startY: event.nativeEvent.pageY, offsetY: 0 });
        onDraggingChange(true);
        playHaptic('impact');
        // Keeps Android's native ScrollView from taking over the gesture.
        return true;
      },
      onResponderMove: (event) => setDrag(drag && followTouch(drag, event)),
      onResponderRelease(event) {
        const dropIndex = drag ? getDropIndex(followTouch(drag, event)) : fromIndex;
        if (dropIndex !== fromIndex) moveRow(name, fromIndex, dropIndex);
        stopDragging();
      },
      onResponderTerminate: stopDragging,
    };
  }

  return (
    <View style={styles.list} onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}>
      {sections.map(({ id, kind, visible }, index) => {
        const name = strings.sectionNames[kind];
        return (
          <View
            key={id}
            testID="section-row"
            style={[
              styles.row,
              drag?.fromIndex === index && styles.draggedRow,
              { transform: [{ translateY: getRowOffset(index) }] },
            ]}
          >
            <View testID={`drag-handle-${kind}`} style={styles.handle} {...getHandleProps(name, index)}>
              <Icon name="reorder-three" size={24} />
            </View>
            <View style={styles.texts}>
              <AppText
                variant="subtitle"
                color={visible ? 'text' : 'secondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                selectable={false}
              >
                {name}
              </AppText>
              <AppText
                variant="caption"
                color="secondary"
                numberOfLines={1}
                adjustsFontSizeToFit
                selectable={false}
              >
                {visible ? strings.sectionDescriptions[kind] : strings.hidden}
              </AppText>
            </View>
            <IconButton
              icon="chevron-up"
              label={strings.moveUp(name)}
              isDisabled={isDisabled || index === 0}
              onPress={() => moveRow(name, index, index - 1)}
            />
            <IconButton
              icon="chevron-down"
              label={strings.moveDown(name)}
              isDisabled={isDisabled || index === lastIndex}
              onPress={() => moveRow(name, index, index + 1)}
            />
            <View>
              <Switch
                accessibilityLabel={strings.show(name)}
                value={visible}
                disabled={isDisabled}
                onValueChange={(isVisible) => onVisibleChange(id, isVisible)}
                trackColor={{ false: lightTheme.inputBorder, true: colors.heroGradientEnd }}
                thumbColor={colors.white}
              />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: ROW_GAP, zIndex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    borderRadius: radius.card,
    backgroundColor: lightTheme.surface,
    boxShadow: shadows.card,
  },
  draggedRow: { zIndex: 1, boxShadow: shadows.overlay },
  handle: { width: MIN_TOUCH_SIZE, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, paddingVertical: spacing.md },
});
