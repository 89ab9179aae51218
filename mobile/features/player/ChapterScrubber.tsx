import type { Section } from '@cuebook/core/notes';
import { findIndexAtTime, formatTimestamp } from '@cuebook/core/time';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { playHaptic } from '../../theme/haptics';
import { useColors } from '../../theme/useColors';
import type { TimeRange } from './playback';
import { SeekSlider } from './SeekSlider';
import { usePlaybackState } from './usePlayback';

/** With more chapters than this, gaps would take up most of the track. */
const MAX_MARKED_CHAPTER_COUNT = 24;

interface ChapterTrackProps {
  sections: Section[];
  positionMs: number;
  durationMs: number;
  height: number;
}

/** A progress track whose gaps mark chapters. */
export function ChapterTrack({
  sections,
  positionMs,
  durationMs,
  height,
}: ChapterTrackProps): ReactElement {
  const hasMarks = sections.length > 0 && sections.length <= MAX_MARKED_CHAPTER_COUNT;
  const ranges: TimeRange[] = hasMarks
    ? sections
    : [{ startMs: 0, endMs: Math.max(durationMs, 1) }];
  return (
    <View className="flex-row" style={{ height }}>
      {ranges.map(({ startMs, endMs }, index) => (
        <View key={startMs} className="basis-0" style={{ flexGrow: endMs - startMs }}>
          <View
            className="flex-1 overflow-hidden rounded-full bg-track"
            style={{ marginRight: index < ranges.length - 1 ? height * 0.6 : 0 }}
          >
            <View
              className="h-full bg-progress"
              style={{
                width: `${Math.min(1, Math.max(0, (positionMs - startMs) / (endMs - startMs))) * 100}%`,
              }}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

interface ChapterScrubberProps {
  sections: Section[];
  bookmarkTimesMs: number[];
}

export function ChapterScrubber({ sections, bookmarkTimesMs }: ChapterScrubberProps): ReactElement {
  const colors = useColors();
  const durationMs = usePlaybackState((state) => state.durationMs);
  const playheadMs = usePlaybackState((state) => state.positionMs);
  const [dragMs, setDragMs] = useState<number | null>(null);
  const positionMs = dragMs ?? playheadMs;
  const sectionIndex = findIndexAtTime(sections, positionMs);
  const section = sections[sectionIndex];

  function setDragTime(timeMs: number | null): void {
    if (timeMs !== null && findIndexAtTime(sections, timeMs) !== sectionIndex)
      playHaptic('selection');
    setDragMs(timeMs);
  }

  return (
    <View>
      <View className="h-11 justify-center">
        <View pointerEvents="none" className="absolute inset-x-3.5">
          <ChapterTrack
            sections={sections}
            positionMs={positionMs}
            durationMs={durationMs}
            height={5}
          />
          {bookmarkTimesMs.map((timeMs, index) => (
            <View
              key={index}
              className="absolute -top-2 -ml-0.5 h-[5px] w-[5px] rounded-full bg-currentMatch"
              style={{ left: `${(timeMs / durationMs) * 100}%` }}
            />
          ))}
        </View>
        <SeekSlider
          label="Playback position"
          dragMs={dragMs}
          onDrag={setDragTime}
          thumbColor={colors.progress}
          style={{ height: 44, marginHorizontal: 4 }}
        />
      </View>
      <View className="-mt-2 flex-row items-center gap-2 px-3.5">
        <Text variant="caption" color="textTertiary" isTabular>
          {formatTimestamp(positionMs)}
        </Text>
        <Text variant="caption" weight="semibold" numberOfLines={1} className="flex-1 text-center">
          {section && sections.length > 1 ? `Chapter ${sectionIndex + 1} · ${section.title}` : ''}
        </Text>
        <Text variant="caption" color="textTertiary" isTabular>
          -{formatTimestamp(durationMs - positionMs)}
        </Text>
      </View>
    </View>
  );
}
