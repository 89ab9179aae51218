import type { Section } from '@cuebook/core/notes';
import type { Source } from '@cuebook/core/source';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Collapsible } from '../../components/Collapsible';
import { RoundButton } from '../../components/RoundButton';
import { BottomSheet } from '../../components/Sheet';
import { useIsNarrowScreen } from '../../theme/screenSize';
import { ChapterList } from '../summary/ChapterList';
import { ChapterScrubber } from './ChapterScrubber';
import { PlayButton, SkipButton, SpeedButton } from './PlayerButtons';
import { SourceMedia } from './SourceMedia';
import { usePlayback, usePlaybackState } from './usePlayback';

interface HeaderPlayerProps {
  source: Source;
  sections: Section[];
  bookmarkTimesMs: number[];
  isCollapsed: boolean;
  onBookmark(): void;
}

export function HeaderPlayer({
  source,
  sections,
  bookmarkTimesMs,
  isCollapsed,
  onBookmark,
}: HeaderPlayerProps): ReactElement {
  const playback = usePlayback();
  const [isChapterListOpen, setIsChapterListOpen] = useState(false);
  // The video sites require their player to stay visible while it plays. After a failed attempt to play, the notice shows.
  const isMediaPinned = usePlaybackState(
    (state) => (source.video !== null && state.isPlaying) || state.isPlayRefused,
  );
  const hasFailed = usePlaybackState((state) => state.hasFailed);
  const isNarrow = useIsNarrowScreen();
  return (
    <View className="mx-4 overflow-hidden rounded-card bg-surface">
      <Collapsible isCollapsed={isCollapsed && !isMediaPinned}>
        <SourceMedia source={source} />
      </Collapsible>
      <Collapsible isCollapsed={isCollapsed}>
        <View className="pb-2">
          <ChapterScrubber sections={sections} bookmarkTimesMs={bookmarkTimesMs} />
          <View className="mt-1.5 flex-row items-center px-1.5">
            <View className="flex-1 flex-row">
              <SpeedButton />
            </View>
            <View
              pointerEvents={hasFailed ? 'none' : 'auto'}
              className={clsx(
                'flex-row items-center',
                !isNarrow && 'gap-1.5',
                hasFailed && 'opacity-40',
              )}
            >
              <SkipButton direction="back" />
              <PlayButton />
              <SkipButton direction="forward" />
            </View>
            <View className="flex-1 flex-row justify-end">
              <RoundButton
                icon="bookmarkAdd"
                label="Bookmark this moment"
                variant="plain"
                size={36}
                iconSize={22}
                onPress={onBookmark}
              />
              {sections.length > 1 && (
                <RoundButton
                  icon="chapters"
                  label="Chapters"
                  variant="plain"
                  size={36}
                  iconSize={22}
                  onPress={() => setIsChapterListOpen(true)}
                />
              )}
            </View>
          </View>
        </View>
      </Collapsible>
      <BottomSheet
        isOpen={isChapterListOpen}
        onClose={() => setIsChapterListOpen(false)}
        title="Chapters"
      >
        <ChapterList
          sections={sections}
          onSelect={(startMs) => {
            setIsChapterListOpen(false);
            playback.playFrom(startMs);
          }}
        />
      </BottomSheet>
    </View>
  );
}
