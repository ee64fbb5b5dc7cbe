import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ViewProps } from 'react-native';

/** Within this distance of its newest row, a list still follows new rows. */
const FOLLOW_DISTANCE = 24;

interface ListHold {
  /** While true, the list must neither add, remove nor resize a row. */
  isHeld: boolean;
  isScrolledAway: boolean;
  /** For the list, or any view whose content must stay still. */
  touchHandlers: Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  release: () => void;
}

/**
 * Holds a live list while a finger is on it, for `releaseDelayMs` afterwards so that a series of taps
 * meets the same rows, and for as long as it is scrolled away from its newest row at offset 0.
 */
export function useListHold(releaseDelayMs: number): ListHold {
  const [isTouched, setIsTouched] = useState(false);
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  const releaseTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(releaseTimer.current), []);

  function handleTouchStart(): void {
    clearTimeout(releaseTimer.current);
    setIsTouched(true);
  }

  function handleTouchEnd(): void {
    clearTimeout(releaseTimer.current);
    releaseTimer.current = setTimeout(() => setIsTouched(false), releaseDelayMs);
  }

  return {
    isHeld: isTouched || isScrolledAway,
    isScrolledAway,
    touchHandlers: {
      onTouchStart: handleTouchStart,
      onTouchEnd: handleTouchEnd,
      onTouchCancel: handleTouchEnd,
    },
    onScroll: (event) => setIsScrolledAway(event.nativeEvent.contentOffset.y > FOLLOW_DISTANCE),
    release() {
      setIsTouched(false);
      setIsScrolledAway(false);
    },
  };
}
