import { formatSpokenTime } from '@cuebook/core/time';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { GroupedList } from '../../components/GroupedList';
import { SourceCover } from '../../components/SourceCover';
import { Text } from '../../components/Text';
import { TimestampChip } from '../../components/TimestampChip';
import { openSource } from '../navigation/navigation';
import { splitBoldParts, type ShownCitation, type ShownParagraph } from './exchanges';

/** A longer answer, such as a summary, is a list with one heading per source. */
const MAX_PROSE_PARAGRAPH_COUNT = 4;

function openCitation({ source, startMs }: ShownCitation): void {
  openSource(source.id, { timeMs: startMs });
}

function ParagraphText({
  text,
  isInList = false,
}: {
  text: string;
  isInList?: boolean;
}): ReactElement {
  const variant = isInList ? 'callout' : 'body';
  return (
    <Text selectable variant={variant} className={isInList ? 'flex-1' : 'px-1'}>
      {splitBoldParts(text).map((part, index) =>
        index % 2 === 1 ? (
          <Text key={index} variant={variant} weight="bold">
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

function SourceLabel({ source }: Pick<ShownCitation, 'source'>): ReactElement {
  return (
    <>
      <SourceCover source={source} size={28} />
      <Text
        variant="footnote"
        color="textSecondary"
        weight="medium"
        numberOfLines={1}
        className="flex-1"
      >
        {source.title}
      </Text>
    </>
  );
}

function CitationRow({ citation }: { citation: ShownCitation }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${citation.source.title}. Play from ${formatSpokenTime(citation.startMs)}`}
      onPress={() => openCitation(citation)}
      className="min-h-11 flex-row items-center gap-2.5 rounded-thumbnail bg-surface py-1.5 pl-2 pr-2.5 active:opacity-70"
    >
      <SourceLabel source={citation.source} />
      <TimestampChip timeMs={citation.startMs} />
    </Pressable>
  );
}

function ParagraphList({ paragraphs }: { paragraphs: ShownParagraph[] }): ReactElement {
  return (
    <GroupedList separatorInset={14}>
      {paragraphs.map(({ text, citations }, index) => {
        const source = citations[0]?.source;
        const isNewSource = source?.id !== paragraphs[index - 1]?.citations[0]?.source.id;
        return (
          <View key={index} className="gap-2.5 px-3.5 py-3">
            {source && isNewSource && (
              <View className="flex-row items-center gap-2.5">
                <SourceLabel source={source} />
              </View>
            )}
            <View className="flex-row items-start gap-3">
              <ParagraphText text={text} isInList />
              <View className="gap-2">
                {citations.map((citation, citationIndex) => (
                  <TimestampChip
                    key={citationIndex}
                    timeMs={citation.startMs}
                    onPress={() => openCitation(citation)}
                  />
                ))}
              </View>
            </View>
          </View>
        );
      })}
    </GroupedList>
  );
}

export function AnswerParagraphs({ paragraphs }: { paragraphs: ShownParagraph[] }): ReactElement {
  if (paragraphs.length > MAX_PROSE_PARAGRAPH_COUNT)
    return <ParagraphList paragraphs={paragraphs} />;
  return (
    <View className="gap-4">
      {paragraphs.map(({ text, citations }, index) => (
        <View key={index} className="gap-1.5">
          <ParagraphText text={text} />
          {citations.map((citation, citationIndex) => (
            <CitationRow key={citationIndex} citation={citation} />
          ))}
        </View>
      ))}
    </View>
  );
}
