import type { Bookmark } from '@cuebook/core/annotations';
import { getTextDirection, type SpokenLanguage } from '@cuebook/core/languages';
import { getSpeakerName, type Segment, type Speaker } from '@cuebook/core/transcript';
import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Highlights } from '../../components/Highlights';
import { SpeakerLabel } from '../../components/SpeakerLabel';
import { Text } from '../../components/Text';
import { TimestampChip } from '../../components/TimestampChip';
import { getPaletteColor } from '../../theme/tokens';
import { BookmarkNote } from '../bookmarks/BookmarkNote';
import { getActiveIndex, usePlayback, usePlaybackState } from '../player/usePlayback';
import type { SegmentMatches } from './useTranscriptSearch';

interface TranscriptRowProps {
  segment: Segment;
  segments: Segment[];
  /** Undefined until speakers are assigned. */
  speaker: Speaker | undefined;
  language: SpokenLanguage;
  /** Null hides the translation. */
  translationLanguage: SpokenLanguage | null;
  hasColumns: boolean;
  matches: SegmentMatches | undefined;
  currentRangeIndex: number | undefined;
  bookmarks: Bookmark[] | undefined;
  onSelectBookmark(bookmark: Bookmark): void;
  onSelectSegment(segment: Segment): void;
  onSelectSpeaker(speaker: Speaker): void;
}

/** Each row watches the playhead itself, so a change of segment renders two rows and not the list. */
export const TranscriptRow = memo(function TranscriptRow({
  segment,
  segments,
  speaker,
  language,
  translationLanguage,
  hasColumns,
  matches,
  currentRangeIndex,
  bookmarks,
  onSelectBookmark,
  onSelectSegment,
  onSelectSpeaker,
}: TranscriptRowProps): ReactElement {
  const { playFrom } = usePlayback();
  const isActive = usePlaybackState((state) => getActiveIndex(segments, state) === segment.index);
  const color = getPaletteColor(speaker?.index ?? 0);
  const textRanges = matches?.textRanges ?? [];
  const isHighlighted = bookmarks?.some(({ segmentId }) => segmentId !== null) ?? false;
  const textColor = isActive || isHighlighted || translationLanguage ? 'text' : 'textSecondary';
  const columnClass = hasColumns ? 'flex-1' : undefined;
  return (
    <View
      className={clsx(
        'bg-surface px-1',
        segment.index === 0 && 'pt-1',
        segment.index === segments.length - 1 && 'rounded-b-card pb-1',
      )}
    >
      <View
        testID="transcript-row"
        className={clsx('gap-1.5 rounded-[14px] p-2.5', isActive && 'bg-activeRow')}
      >
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row">
            {speaker && (
              <Pressable
                role="button"
                aria-label={getSpeakerName(speaker)}
                accessibilityHint="Renames this speaker"
                hitSlop={{ top: 11, bottom: 11 }}
                onPress={() => onSelectSpeaker(speaker)}
                className="shrink active:opacity-60"
              >
                <SpeakerLabel name={getSpeakerName(speaker)} color={color} />
              </Pressable>
            )}
          </View>
          <TimestampChip timeMs={segment.startMs} isActive={isActive} onPress={playFrom} />
        </View>
        <Pressable
          role="button"
          accessibilityHint="Opens options for this line"
          onPress={() => onSelectSegment(segment)}
          className={clsx('active:opacity-60', hasColumns ? 'flex-row gap-4' : 'gap-1.5')}
        >
          <View className={columnClass} style={{ direction: getTextDirection(language) }}>
            <Text style={{ writingDirection: getTextDirection(language) }}>
              <Text color={textColor} className={isHighlighted ? 'bg-warningTint' : undefined}>
                <Highlights
                  text={segment.text}
                  ranges={textRanges}
                  currentRangeIndex={currentRangeIndex}
                />
              </Text>
            </Text>
          </View>
          {translationLanguage && (
            <View
              className={clsx('flex-row gap-2.5', columnClass)}
              style={{ direction: getTextDirection(translationLanguage) }}
            >
              <View className={`w-0.5 rounded-full bg-${color}`} />
              <Text
                variant="callout"
                color={segment.translatedText ? 'textSecondary' : 'textTertiary'}
                className="flex-1"
                style={{ writingDirection: getTextDirection(translationLanguage) }}
              >
                <Highlights
                  text={segment.translatedText ?? '…'}
                  ranges={matches?.translationRanges ?? []}
                  currentRangeIndex={
                    currentRangeIndex === undefined
                      ? undefined
                      : currentRangeIndex - textRanges.length
                  }
                />
              </Text>
            </View>
          )}
        </Pressable>
        {bookmarks?.map((bookmark) => (
          <BookmarkNote key={bookmark.id} bookmark={bookmark} onPress={onSelectBookmark} />
        ))}
      </View>
    </View>
  );
});
