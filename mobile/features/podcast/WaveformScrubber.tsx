import { formatTimestamp } from '@cuebook/core/time';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../components/Text';
import { COLORS } from '../../theme/tokens';
import { SeekSlider } from '../player/SeekSlider';
import { usePlaybackState } from '../player/usePlayback';

const HEIGHT = 44;
const BAR_PITCH = 5;
const BAR_WIDTH = 2.6;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 28;

function createBarPath(level: number, index: number): string {
  const height = MIN_BAR_HEIGHT + (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * level ** 2;
  return `M${(index + 0.5) * BAR_PITCH} ${(HEIGHT - height) / 2}v${height}`;
}

/** An invisible slider over the waveform provides dragging and screen-reader steps. */
export function WaveformScrubber({ waveform }: { waveform: number[] }): ReactElement {
  const durationMs = usePlaybackState((state) => state.durationMs);
  const playheadMs = usePlaybackState((state) => state.positionMs);
  const [dragMs, setDragMs] = useState<number | null>(null);
  const positionMs = dragMs ?? playheadMs;
  const bars = waveform.map(createBarPath);
  const playedCount = Math.ceil((bars.length * positionMs) / durationMs);

  return (
    <View>
      <View aria-hidden className="absolute inset-x-0">
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${bars.length * BAR_PITCH} ${HEIGHT}`}
          preserveAspectRatio="none"
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        >
          <Path d={bars.slice(0, playedCount).join('')} stroke={COLORS.dark.green} />
          <Path d={bars.slice(playedCount).join('')} stroke={COLORS.dark.white} opacity={0.35} />
        </Svg>
      </View>
      <SeekSlider
        label="Podcast position"
        dragMs={dragMs}
        onDrag={setDragMs}
        thumbColor="transparent"
        style={{ height: HEIGHT, marginHorizontal: -10 }}
      />
      <View className="flex-row justify-between opacity-80">
        <Text variant="caption" color="white" isTabular>
          {formatTimestamp(positionMs)}
        </Text>
        <Text variant="caption" color="white" isTabular>
          -{formatTimestamp(durationMs - positionMs)}
        </Text>
      </View>
    </View>
  );
}
