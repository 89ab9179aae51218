import { getTextDirection } from '@cuebook/core/languages';
import { findIndexAtTime, formatTimestamp, SECOND_MS } from '@cuebook/core/time';
import type { StoredSegment } from '@cuebook/core/transcript';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { GroupedList } from '../../components/GroupedList';
import { BottomSheet } from '../../components/Sheet';
import { openSource } from '../navigation/navigation';
import { createPlayback } from '../player/playback';
import { PlayButton, SkipButton } from '../player/PlayerButtons';
import { SourceMedia } from '../player/SourceMedia';
import { PlaybackContext, useActiveIndex, usePlayback } from '../player/usePlayback';
import { useSourceContent } from '../source/queries';
import { MOMENT_ROW_INSET, MomentRow } from '../summary/MomentRow';
import type { StudyCard } from './studyCards';

/** The card's segment and its neighbors. They come from the cache, so they also show offline. */
function MomentTranscript({ card: { source, startMs } }: { card: StudyCard }): ReactElement {
  const content = useSourceContent(source).data;
  const { playFrom } = usePlayback();
  const segments = useMemo((): StoredSegment[] => {
    const allSegments = content?.segmentPages.flatMap((page) => page.segments) ?? [];
    const index = findIndexAtTime(allSegments, startMs);
    return allSegments.slice(Math.max(0, index - 1), index + 2);
  }, [content, startMs]);
  const activeIndex = useActiveIndex(segments);
  return (
    <View style={{ direction: getTextDirection(source.sourceLang) }}>
      <GroupedList separatorInset={MOMENT_ROW_INSET}>
        {segments.map((segment, index) => (
          <MomentRow
            key={segment.id}
            text={segment.text}
            startMs={segment.startMs}
            isActive={index === activeIndex}
            onPlay={playFrom}
          />
        ))}
      </GroupedList>
    </View>
  );
}

interface ReplaySheetProps {
  card: StudyCard;
  onClosed(): void;
}

/** Plays the card's moment without leaving the session. */
export function ReplaySheet({ card, onClosed }: ReplaySheetProps): ReactElement {
  const { source, startMs } = card;
  const [isOpen, setIsOpen] = useState(true);
  const [playback] = useState(() => createPlayback(source.durationSec * SECOND_MS));
  const opensSource = useRef(false);
  useEffect(() => playback.playFrom(startMs), [playback, startMs]);

  function closeSheet(): void {
    playback.pause();
    setIsOpen(false);
  }

  return (
    <PlaybackContext value={playback}>
      <BottomSheet
        isOpen={isOpen}
        onClose={closeSheet}
        onClosed={() => {
          onClosed();
          if (opensSource.current) openSource(source.id, { timeMs: startMs });
        }}
        title={`Replay ${formatTimestamp(startMs)}`}
        subtitle={source.title}
        footer={
          <Button
            label="Open in transcript"
            variant="secondary"
            onPress={() => {
              opensSource.current = true;
              closeSheet();
            }}
          />
        }
      >
        <View className="overflow-hidden rounded-card bg-surface">
          <SourceMedia source={source} />
          <View className="flex-row items-center justify-center gap-4 py-2.5">
            <SkipButton direction="back" />
            <PlayButton />
            <SkipButton direction="forward" />
          </View>
        </View>
        <MomentTranscript card={card} />
      </BottomSheet>
    </PlaybackContext>
  );
}
