import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { ICON_PATHS } from '../../components/iconSymbols';
import { useColors } from '../../theme/useColors';
import type { Mark } from '../uploads/upload';
import { isActiveRecording, type LevelSample } from './recorderState';
import { useRecorderState } from './useRecorder';

const BAR_PITCH = 6.5;
const BAR_WIDTH = 3.5;
const FLAG_SIZE = 20;
const PLAYHEAD_SHARE = 0.75;
const FADE_WIDTH = 60;
const NO_LEVELS: LevelSample[] = [];

/** The level meter: recent levels scroll left from the playhead, with a flag at each mark. */
export function LiveWaveform({ marks, isLive }: { marks: Mark[]; isLive: boolean }): ReactElement {
  const colors = useColors();
  const levels = useRecorderState((state) => (isActiveRecording(state) ? state.levels : NO_LEVELS));
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const playheadX = width * PLAYHEAD_SHARE;
  const top = FLAG_SIZE;
  const bottom = height - 6;
  const centerY = (top + bottom) / 2;
  const getBarX = (index: number): number => playheadX - (levels.length - index) * BAR_PITCH;
  const markXs = marks
    .filter(({ startMs }) => startMs >= (levels[0]?.timeMs ?? Infinity))
    .map(({ startMs }) => getBarX(levels.filter(({ timeMs }) => timeMs <= startMs).length - 1));
  const dotProps = {
    y1: centerY,
    y2: centerY,
    stroke: colors.textTertiary,
    strokeWidth: 3,
    strokeDasharray: `0.01 ${BAR_PITCH}`,
    opacity: 0.5,
  };

  return (
    <View
      accessible
      role="img"
      aria-label="Microphone level"
      className="flex-1"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={{ position: 'absolute' }}>
          <G strokeLinecap="round">
            {getBarX(-1) > 0 && <Line {...dotProps} x1={getBarX(-1)} x2={0} />}
            <Line {...dotProps} x1={playheadX + 10} x2={width} />
            {levels.map(({ level }, index) => {
              const x = getBarX(index);
              // Squaring spreads the upper part of the decibel scale, where speech lies.
              const halfHeight = 0.5 + level ** 2 * (centerY - top - 10);
              const stroke = isLive ? colors.record : colors.textTertiary;
              const opacity = Math.min(1, Math.max(0, 0.2 + x / FADE_WIDTH));
              return (
                <Line
                  key={index}
                  x1={x}
                  x2={x}
                  y1={centerY - halfHeight}
                  y2={centerY + halfHeight}
                  stroke={stroke}
                  strokeWidth={BAR_WIDTH}
                  opacity={opacity}
                />
              );
            })}
          </G>
          <Line
            x1={playheadX}
            x2={playheadX}
            y1={top}
            y2={bottom}
            stroke={colors.text}
            strokeWidth={2}
          />
          <Circle cx={playheadX} cy={top} r={4.5} fill={colors.text} />
          <Circle cx={playheadX} cy={bottom} r={4.5} fill={colors.text} />
          {markXs.map((x, index) => (
            <G key={index}>
              <Line
                x1={x}
                x2={x}
                y1={top}
                y2={bottom}
                stroke={colors.progress}
                strokeWidth={1.5}
                strokeDasharray="3 3"
              />
              <Path
                d={ICON_PATHS.bookmarkFilled}
                fill={colors.progress}
                transform={`translate(${x - FLAG_SIZE / 2} 0) scale(${FLAG_SIZE / 24})`}
              />
            </G>
          ))}
        </Svg>
      )}
    </View>
  );
}
