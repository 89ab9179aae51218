import { getTextDirection } from '@cuebook/core/languages';
import type { CitedText } from '@cuebook/core/notes';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomBarInset } from '../../components/BottomBar';
import { GroupedList } from '../../components/GroupedList';
import { SectionHeader } from '../../components/Headers';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TimestampChip } from '../../components/TimestampChip';
import { ActionItemList } from '../actionItems/ActionItemList';
import { BookmarkList } from '../bookmarks/BookmarkList';
import { useActiveIndex, usePlayback } from '../player/usePlayback';
import type { SourceTabProps } from '../source/sourceTab';
import { ChapterList } from './ChapterList';
import { MOMENT_ROW_INSET, MomentRow } from './MomentRow';
import { NotesUpdateNotice } from './NotesUpdateNotice';

function KeyPointList({ keyPoints }: { keyPoints: CitedText[] }): ReactElement {
  const { playFrom } = usePlayback();
  const activeIndex = useActiveIndex(keyPoints);
  return (
    <GroupedList separatorInset={MOMENT_ROW_INSET}>
      {keyPoints.map(({ text, startMs }, index) => (
        <MomentRow
          key={index}
          text={text}
          startMs={startMs}
          isActive={index === activeIndex}
          onPlay={playFrom}
        />
      ))}
    </GroupedList>
  );
}

function InsightCard({ insight }: { insight: CitedText }): ReactElement {
  const { playFrom } = usePlayback();
  return (
    <View className="flex-row gap-3 rounded-card bg-surface p-3.5">
      <View className="h-8 w-8 items-center justify-center rounded-[9px] bg-warningTint">
        <Icon name="insight" size={18} color="warning" />
      </View>
      <View className="flex-1 items-start gap-2">
        <Text className="self-stretch">{insight.text}</Text>
        <TimestampChip timeMs={insight.startMs} onPress={playFrom} />
      </View>
    </View>
  );
}

export function SummaryTab({
  source,
  content,
  segments,
  onScroll,
}: SourceTabProps): ReactElement | null {
  const { playFrom } = usePlayback();
  const paddingBottom = useBottomBarInset();
  if (!content.notes) return null;
  const { summary, sections } = content.notes;
  return (
    <ScrollView
      onScroll={onScroll}
      scrollEventThrottle={32}
      // Without this, the first tap in a sheet rendered below only dismisses the keyboard.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: 16, paddingBottom }}
    >
      <NotesUpdateNotice source={source} />
      <View style={{ direction: getTextDirection(summary.lang) }}>
        <Text selectable className="px-1">
          {summary.overview}
        </Text>
        {summary.keyPoints.length > 0 && (
          <>
            <SectionHeader title="Key points" />
            <KeyPointList keyPoints={summary.keyPoints} />
          </>
        )}
        {summary.insights.length > 0 && (
          <>
            <SectionHeader title="Insights" />
            <View className="gap-2.5">
              {summary.insights.map((insight, index) => (
                <InsightCard key={index} insight={insight} />
              ))}
            </View>
          </>
        )}
        <ActionItemList sourceTitle={source.title} summary={summary} speakers={content.speakers} />
        <BookmarkList sourceId={source.id} segments={segments} />
        {sections.length > 1 && (
          <>
            <SectionHeader title="Chapters" />
            <ChapterList sections={sections} onSelect={playFrom} />
          </>
        )}
      </View>
      <View className="mt-5 flex-row items-center justify-center gap-1.5">
        <Icon
          name={summary.generator === 'extractive' ? 'quote' : 'sparkles'}
          size={14}
          color="textTertiary"
        />
        <Text variant="caption" color="textTertiary" className="shrink">
          {summary.generator === 'extractive'
            ? 'Taken from the transcript'
            : 'Written by AI. Tap a time to check it.'}
        </Text>
      </View>
    </ScrollView>
  );
}
