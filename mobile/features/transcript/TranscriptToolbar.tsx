import { getLanguageName } from '@cuebook/core/languages';
import type { Source } from '@cuebook/core/source';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Toggle } from '../../components/ListRow';
import { RoundButton } from '../../components/RoundButton';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../theme/screenSize';
import { openTranslateSheet } from '../navigation/navigation';
import type { TranscriptSearch } from './useTranscriptSearch';

function MatchStepper({ search }: { search: TranscriptSearch }): ReactElement | null {
  if (!search.isCurrent) return null;
  return (
    <>
      <Text
        aria-live="polite"
        variant="footnote"
        color="textTertiary"
        isTabular
        maxFontSizeMultiplier={1.2}
      >
        {search.matchCount === 0
          ? 'No matches'
          : `${search.matchIndex + 1} of ${search.matchCount}`}
      </Text>
      {search.matchCount > 0 && (
        <>
          <RoundButton
            icon="chevronUp"
            label="Previous match"
            variant="plain"
            size={36}
            onPress={() => search.stepMatch(-1)}
          />
          <RoundButton
            icon="chevronDown"
            label="Next match"
            variant="plain"
            size={36}
            onPress={() => search.stepMatch(1)}
          />
        </>
      )}
    </>
  );
}

interface TranscriptToolbarProps {
  source: Source;
  search: TranscriptSearch;
  isBilingual: boolean;
  onBilingualChange(isBilingual: boolean): void;
  onShowSpeakers(): void;
}

export function TranscriptToolbar({
  source,
  search,
  isBilingual,
  onBilingualChange,
  onShowSpeakers,
}: TranscriptToolbarProps): ReactElement {
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isNarrow = useIsNarrowScreen();
  const isSearching = isSearchOpen || search.query !== '';
  const hasActions = source.status === 'ready' && search.query === '';
  const speakersButton = hasActions && (
    <RoundButton icon="speakers" label="Speakers" onPress={onShowSpeakers} />
  );

  if (source.targetLang && source.status === 'ready' && !isSearching) {
    return (
      <View className="flex-row gap-2 px-4 py-3">
        <RoundButton
          icon="search"
          label="Search this transcript"
          onPress={() => setIsSearchOpen(true)}
        />
        <View className="flex-1 flex-row items-center gap-2 rounded-full bg-surface pr-2">
          <Pressable
            role="button"
            aria-label="Change the translation language"
            onPress={() => openTranslateSheet(source.id)}
            className="flex-1 flex-row items-center gap-1 self-stretch pl-3.5 active:opacity-60"
          >
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2} className="shrink">
              {getLanguageName(source.sourceLang)}
            </Text>
            <Icon name="arrowRight" size={14} color="textTertiary" />
            <Text variant="label" color="accent" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {getLanguageName(source.targetLang)}
            </Text>
            {!isNarrow && <Icon name="chevronDown" size={14} color="accent" />}
          </Pressable>
          <Toggle label="Bilingual" isOn={isBilingual} onChange={onBilingualChange} />
        </View>
        {speakersButton}
      </View>
    );
  }
  return (
    <View className="flex-row gap-2 px-4 py-3">
      <SearchField
        placeholder="Search this transcript"
        value={search.query}
        onChangeText={search.setQuery}
        maxLength={200}
        autoFocus={isSearchOpen}
        onBlur={() => setIsSearchOpen(false)}
        accessory={<MatchStepper search={search} />}
      />
      {speakersButton}
      {hasActions && (
        <RoundButton
          icon="translate"
          label="Translate this transcript"
          onPress={() => openTranslateSheet(source.id)}
        />
      )}
    </View>
  );
}
