import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { spacing } from '../../constants';
import { isAnyModalOpen } from '../../lib/openModals';

/** Leaves room for the hint or error below an input. */
const INPUT_BOTTOM_MARGIN = spacing.xxxl;

/**
 * Scrolls the focused input into view once the keyboard has shrunk the viewport.
 * Android's scroll view does that natively. On iOS a multiline input stays covered.
 */
export function FormScrollView(
  props: Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>,
): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);
  const scrollOffsetRef = useRef(0);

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
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}
