import { useEffect, useRef, useState } from 'react';
import { Keyboard, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

const COLLAPSE_OFFSET = 32;
/** Shorter content would fit once the header is gone, scroll back to the top and expand it again. */
const MIN_SCROLLABLE_HEIGHT = 380;

interface HeaderCollapse {
  isCollapsed: boolean;
  setIsCollapsed(isCollapsed: boolean): void;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Scrolling away from the top, or the keyboard, collapses the header. With `expandsAtTop`, scrolling back expands it. */
export function useHeaderCollapse(
  isInitiallyCollapsed: boolean,
  expandsAtTop: boolean,
): HeaderCollapse {
  const [isCollapsed, setIsCollapsed] = useState(isInitiallyCollapsed);
  const wasAtTop = useRef(true);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => setIsCollapsed(true));
    return () => subscription.remove();
  }, []);
  return {
    isCollapsed,
    setIsCollapsed,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      // Only crossing the threshold counts, so a header that the user expanded stays while the list follows playback.
      const isAtTop = contentOffset.y < (wasAtTop.current ? COLLAPSE_OFFSET : 1);
      if (isAtTop === wasAtTop.current) return;
      wasAtTop.current = isAtTop;
      if (isAtTop && expandsAtTop) setIsCollapsed(false);
      if (!isAtTop && contentSize.height - layoutMeasurement.height > MIN_SCROLLABLE_HEIGHT)
        setIsCollapsed(true);
    },
  };
}
