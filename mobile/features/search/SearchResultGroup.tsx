import type { SearchHit } from '@cuebook/core/search/results';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { GroupedList } from '../../components/GroupedList';
import { Highlights } from '../../components/Highlights';
import { Icon } from '../../components/Icon';
import { SourceCover } from '../../components/SourceCover';
import { Text } from '../../components/Text';
import { openSource } from '../navigation/navigation';
import { KIND_DISPLAYS } from './entryKinds';
import type { ResultGroup } from './queries';
import { SearchHitRow } from './SearchHitRow';

const COLLAPSED_HIT_COUNT = 3;

interface SearchResultGroupProps {
  group: ResultGroup;
  /** Called before the source opens. */
  onOpen(): void;
}

export function SearchResultGroup({ group, onOpen }: SearchResultGroupProps): ReactElement {
  const { source, title, hits, hitCount } = group;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [hits]);
  // The best hits are chosen by score and then read in the order in which they were said.
  const shownHits = hits
    .slice(0, isExpanded ? undefined : COLLAPSED_HIT_COUNT)
    .sort((first, second) => first.startMs - second.startMs);
  const hiddenCount = hits.length - COLLAPSED_HIT_COUNT;

  function openHit(hit?: SearchHit): void {
    onOpen();
    openSource(source.id, hit && { timeMs: hit.startMs, tab: KIND_DISPLAYS[hit.kind].tab });
  }

  return (
    <GroupedList separatorInset={14} className="mb-3">
      <Pressable
        role="button"
        aria-label={hitCount > 0 ? `${source.title}, ${hitCount} found` : source.title}
        onPress={() => openHit()}
        className="min-h-[52px] flex-row items-center gap-2.5 py-2 pl-3.5 pr-3 active:bg-fill"
      >
        <SourceCover source={source} size={32} />
        <Text variant="headline" weight="bold" numberOfLines={2} className="flex-1">
          <Highlights
            text={source.title}
            ranges={title.text === source.title ? title.ranges : []}
          />
        </Text>
        {hitCount > 0 && (
          <Text variant="footnote" color="textTertiary" isTabular className="-mr-1.5">
            {hitCount}
          </Text>
        )}
        <Icon name="chevronRight" size={17} color="textTertiary" />
      </Pressable>
      {shownHits.map((hit) => (
        <SearchHitRow
          key={`${hit.kind}${hit.startMs}${hit.snippet.text}`}
          hit={hit}
          onPress={() => openHit(hit)}
        />
      ))}
      {hiddenCount > 0 && (
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="min-h-11 flex-row items-center gap-1 px-3.5 active:bg-fill"
        >
          <Text variant="label" color="accent">
            {isExpanded ? 'Show fewer' : `Show ${hiddenCount} more`}
          </Text>
          <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={15} color="accent" />
        </Pressable>
      )}
    </GroupedList>
  );
}
