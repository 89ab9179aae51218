import { formatSpokenTime } from '@cuebook/core/time';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { usePlayback, usePlaybackState } from './usePlayback';

interface SeekSliderProps {
  /** Read by screen readers. */
  label: string;
  /** The position under the finger, or null outside a drag. */
  dragMs: number | null;
  onDrag(dragMs: number | null): void;
  thumbColor: string;
  style: ViewStyle;
}

/** Android's default is 128 steps, which are over two minutes apart in a 5-hour source. */
const STEP_COUNT = 1000;
const ACCESSIBILITY_STEP_MS = 15_000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The system slider without a track, for the nearest playback. The caller draws the track. */
export function SeekSlider({
  label,
  dragMs,
  onDrag,
  thumbColor,
  style,
}: SeekSliderProps): ReactElement {
  const playback = usePlayback();
  const maximumMs = usePlaybackState((state) => Math.max(state.durationMs, 1));
  const playheadMs = usePlaybackState((state) => state.positionMs);
  // Screen readers adjust this view: the native slider never reports their changes as complete.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={formatSpokenTime(dragMs ?? playheadMs)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        playback.skipBy(actionName === 'increment' ? ACCESSIBILITY_STEP_MS : -ACCESSIBILITY_STEP_MS)
      }
    >
      <View aria-hidden>
        <Slider
          value={dragMs === null ? playheadMs : undefined}
          maximumValue={maximumMs}
          step={Math.ceil(maximumMs / STEP_COUNT)}
          tapToSeek
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={thumbColor}
          onSlidingStart={onDrag}
          onValueChange={(timeMs) => dragMs !== null && onDrag(timeMs)}
          onSlidingComplete={(timeMs) => {
            playback.seekTo(timeMs);
            onDrag(null);
          }}
          style={style}
        />
      </View>
    </View>
  );
}
