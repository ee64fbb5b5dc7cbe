import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../../constants';
import { isAnyModalOpen } from '../../lib/openModals';
import { InvalidFieldContext } from './useInvalidFieldRef';

/** Leaves room for the hint or error below an input. */
const INPUT_BOTTOM_MARGIN = spacing.xxxl;
const FIELD_TOP_MARGIN = spacing.xxxl;

interface FormScrollViewProps {
  children?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  /** Each increase scrolls to the first invalid field. */
  rejectionCount?: number;
}

/**
 * Scrolls the focused input into view once the keyboard has shrunk the viewport.
 * Android's scroll view does that natively. On iOS a multiline input stays covered.
 */
export function FormScrollView({
  children,
  contentStyle,
  rejectionCount = 0,
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);
  const scrollOffsetRef = useRef(0);
  const handledRejectionCountRef = useRef(0);

  const scrollToFirstInvalidField = useCallback(
    (field: View): void => {
      if (handledRejectionCountRef.current === rejectionCount || !contentRef.current) return;
      handledRejectionCountRef.current = rejectionCount;
      field.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FIELD_TOP_MARGIN) }),
      );
    },
    [rejectionCount],
  );

  useEffect(() => {
    function scrollToInput(_left: number, top: number, _width: number, height: number): void {
      const bottomAlignedOffset = top + height + INPUT_BOTTOM_MARGIN - viewportHeightRef.current;
      const targetOffset = Math.min(top, bottomAlignedOffset);
      if (targetOffset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: targetOffset });
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current || isAnyModalOpen()) return;
      // `measureLayout` reports nothing for an input outside this view.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToInput);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <InvalidFieldContext value={scrollToFirstInvalidField}>{children}</InvalidFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
