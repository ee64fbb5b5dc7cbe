import { useMemo } from 'react';
import { Animated, PanResponder, type GestureResponderHandlers } from 'react-native';

const SWIPE_START_DISTANCE = 6;
const DISMISS_DISTANCE = 80;

/** Returns handlers that move `translateY` with a downward swipe and call `onDismiss` after a long one. */
export function useSwipeToDismiss(
  translateY: Animated.Value,
  onDismiss: () => void,
): GestureResponderHandlers {
  return useMemo(() => {
    function resetPosition(): void {
      Animated.timing(translateY, { toValue: 0, duration: 150, useNativeDriver: true }).start();
    }
    return PanResponder.create({
      // A native Modal claims every unclaimed touch at its start, and its descendants are then not asked on a move.
      onStartShouldSetPanResponder: () => true,
      onMoveShouldSetPanResponder: (_event, gesture) => gesture.dy > SWIPE_START_DISTANCE,
      onPanResponderMove: (_event, gesture) => translateY.setValue(Math.max(0, gesture.dy)),
      onPanResponderRelease: (_event, gesture) => {
        if (gesture.dy > DISMISS_DISTANCE) onDismiss();
        // Also after a dismissal, which the owner may decline while a form has edits.
        resetPosition();
      },
      onPanResponderTerminate: resetPosition,
    }).panHandlers;
  }, [translateY, onDismiss]);
}
