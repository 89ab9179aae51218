import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { GroupedList } from './GroupedList';

interface SkeletonListProps {
  rowCount?: number;
  hasThumbnails?: boolean;
}

/** A pulsing card of rows, shown while content loads. */
export function SkeletonList({
  rowCount = 4,
  hasThumbnails = false,
}: SkeletonListProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      <GroupedList separatorInset={hasThumbnails ? 80 : 14}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 p-3.5">
            {hasThumbnails && <View className="h-14 w-14 rounded-thumbnail bg-fill" />}
            <View className="flex-1 gap-2.5 py-1.5">
              <View
                className={`h-3.5 rounded-full bg-fill ${index % 2 === 0 ? 'w-11/12' : 'w-3/4'}`}
              />
              <View className="h-3 w-1/2 rounded-full bg-fill" />
            </View>
          </View>
        ))}
      </GroupedList>
    </Animated.View>
  );
}
