import type { Bookmark } from '@cuebook/core/annotations';
import type { Segment, Speaker } from '@cuebook/core/transcript';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useBottomBarInset } from '../../components/BottomBar';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { groupBookmarksBySegment } from '../bookmarks/bookmarkSegments';
import { getActiveIndex, usePlayback } from '../player/usePlayback';
import type { SourceTabProps } from '../source/sourceTab';
import { TranslationStatus } from '../translation/TranslationStatus';
import { SegmentMenu } from './SegmentMenu';
import { RenameSpeakerSheet, SpeakersSheet } from './SpeakersSheet';
import { TranscriptRow } from './TranscriptRow';
import { TranscriptToolbar } from './TranscriptToolbar';
import { useFollowPlayback } from './useFollowPlayback';
import { useTranscriptSearch } from './useTranscriptSearch';

const MIN_WIDTH_FOR_COLUMNS = 600;
/** The viewport position that a followed row scrolls to; 0 is the top. */
const FOLLOW_POSITION = 0.25;

interface TranscriptTabProps extends SourceTabProps {
  bookmarks: Bookmark[];
  onAddBookmark(startMs: number, segmentId: string): void;
  onEditBookmark(bookmark: Bookmark): void;
}

export function TranscriptTab({
  source,
  content,
  segments,
  bookmarks,
  onAddBookmark,
  onEditBookmark,
  onScroll,
}: TranscriptTabProps): ReactElement {
  const playback = usePlayback();
  const list = useRef<FlashListRef<Segment>>(null);
  const isMotionReduced = useReducedMotion();
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_COLUMNS;
  const paddingBottom = useBottomBarInset();
  const [initialIndex] = useState(() => getActiveIndex(segments, playback.store.getState()));
  const [isBilingual, setIsBilingual] = useState(true);
  const [areSpeakersOpen, setAreSpeakersOpen] = useState(false);
  const segmentSheet = useSheet<Segment>();
  const renameSheet = useSheet<Speaker>();

  const isReady = source.status === 'ready';
  const translationLanguage = isBilingual && isReady ? source.targetLang : null;
  const search = useTranscriptSearch(segments, source.sourceLang, translationLanguage);
  const bookmarksBySegmentId = useMemo(
    () => groupBookmarksBySegment(bookmarks, segments),
    [bookmarks, segments],
  );

  const scrollToIndex = useCallback(
    (index: number) =>
      void list.current?.scrollToIndex({
        index,
        viewPosition: FOLLOW_POSITION,
        animated: !isMotionReduced,
      }),
    [isMotionReduced],
  );
  const manualScrollHandlers = useFollowPlayback(
    segments,
    search.query === '' && !segmentSheet.isOpen,
    scrollToIndex,
  );
  const matchSegmentIndex = search.currentMatch?.segmentIndex;
  useEffect(() => {
    if (matchSegmentIndex !== undefined) scrollToIndex(matchSegmentIndex);
  }, [matchSegmentIndex, scrollToIndex]);

  const openRenameSheet = renameSheet.open;
  const selectSpeaker = useCallback(
    (speaker: Speaker) => isReady && openRenameSheet(speaker),
    [isReady, openRenameSheet],
  );

  function renderSegment({ item: segment }: { item: Segment }): ReactElement {
    return (
      <TranscriptRow
        segment={segment}
        segments={segments}
        speaker={content.speakers.find(({ id }) => id === segment.speakerId)}
        language={source.sourceLang}
        translationLanguage={translationLanguage}
        hasColumns={isWide && translationLanguage !== null}
        matches={search.matchesBySegmentIndex.get(segment.index)}
        currentRangeIndex={
          matchSegmentIndex === segment.index ? search.currentMatch?.rangeIndex : undefined
        }
        bookmarks={bookmarksBySegmentId.get(segment.id)}
        onSelectBookmark={onEditBookmark}
        onSelectSegment={segmentSheet.open}
        onSelectSpeaker={selectSpeaker}
      />
    );
  }

  return (
    <View className="flex-1">
      <TranscriptToolbar
        source={source}
        search={search}
        isBilingual={isBilingual}
        onBilingualChange={setIsBilingual}
        onShowSpeakers={() => setAreSpeakersOpen(true)}
      />
      <TranslationStatus source={source} content={content} />
      <View className="mx-4 flex-1 overflow-hidden rounded-t-card">
        <FlashList
          ref={list}
          testID="transcript-list"
          data={segments}
          renderItem={renderSegment}
          keyExtractor={(segment) => segment.id}
          initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
          onScroll={onScroll}
          scrollEventThrottle={32}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom }}
          ListFooterComponent={
            source.stepsDone.includes('transcript') ? null : (
              <Text variant="footnote" color="textTertiary" className="pt-4 text-center">
                {source.status === 'failed'
                  ? 'This transcript is incomplete.'
                  : 'More appears as it is transcribed.'}
              </Text>
            )
          }
          {...manualScrollHandlers}
        />
      </View>
      <SegmentMenu
        sheet={segmentSheet}
        source={source}
        speakers={content.speakers}
        segments={segments}
        onHighlight={({ startMs, id }) => onAddBookmark(startMs, id)}
      />
      <RenameSpeakerSheet source={source} sheet={renameSheet} />
      <SpeakersSheet
        isOpen={areSpeakersOpen}
        onClose={() => setAreSpeakersOpen(false)}
        source={source}
        speakers={content.speakers}
        segments={segments}
      />
    </View>
  );
}
