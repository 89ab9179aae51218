import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_MS } from '../theme/tokens';

/** Animates its height to zero and keeps its children mounted, so that a player keeps playing. */
export function Collapsible({
  isCollapsed,
  children,
}: {
  isCollapsed: boolean;
  children: ReactNode;
}): ReactElement {
  const [contentHeight, setContentHeight] = useState(0);
  const openFraction = useSharedValue(isCollapsed ? 0 : 1);
  useEffect(() => {
    openFraction.set(
      withTiming(isCollapsed ? 0 : 1, {
        duration: MOTION_MS.sheet,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [isCollapsed, openFraction]);
  const style = useAnimatedStyle(() => ({
    height: contentHeight * openFraction.get(),
    opacity: openFraction.get(),
  }));
  return (
    <Animated.View aria-hidden={isCollapsed} style={[{ overflow: 'hidden' }, style]}>
      <View
        className="absolute inset-x-0 top-0"
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </Animated.View>
  );
}
