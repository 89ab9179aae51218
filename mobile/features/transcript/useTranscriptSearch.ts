import type { SpokenLanguage } from '@cuebook/core/languages';
import { createMatchFinder } from '@cuebook/core/search/matchRanges';
import type { TextRange } from '@cuebook/core/search/tokenizer';
import type { Segment } from '@cuebook/core/transcript';
import { useEffect, useMemo, useState } from 'react';

/** A search of five hours of text takes long enough to delay typing. */
const SEARCH_DELAY_MS = 200;

export interface SegmentMatches {
  textRanges: TextRange[];
  translationRanges: TextRange[];
}

interface Match {
  segmentIndex: number;
  /** Counts through the segment's text ranges, then through its translation ranges. */
  rangeIndex: number;
}

export interface TranscriptSearch {
  query: string;
  setQuery(query: string): void;
  /** False while the results belong to an earlier query. */
  isCurrent: boolean;
  matchesBySegmentIndex: Map<number, SegmentMatches>;
  matchCount: number;
  matchIndex: number;
  currentMatch: Match | undefined;
  /** Moves by `offset` matches and wraps around. */
  stepMatch(offset: number): void;
}

/** `translationLanguage` is null while translations are hidden. */
export function useTranscriptSearch(
  segments: Segment[],
  language: SpokenLanguage,
  translationLanguage: SpokenLanguage | null,
): TranscriptSearch {
  const [query, setQuery] = useState('');
  const [search, setSearch] = useState({ query: '', matchIndex: 0 });
  useEffect(() => {
    if (query === search.query) return;
    const timer = setTimeout(() => setSearch({ query, matchIndex: 0 }), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query, search.query]);

  const { matchesBySegmentIndex, matches } = useMemo(() => {
    const result = {
      matchesBySegmentIndex: new Map<number, SegmentMatches>(),
      matches: [] as Match[],
    };
    if (search.query.trim() === '') return result;
    const findInText = createMatchFinder(search.query, language);
    const findInTranslation =
      translationLanguage && createMatchFinder(search.query, translationLanguage);
    for (const { index: segmentIndex, text, translatedText } of segments) {
      const textRanges = findInText(text);
      const translationRanges = findInTranslation?.(translatedText ?? '') ?? [];
      const ranges = [...textRanges, ...translationRanges];
      if (ranges.length > 0)
        result.matchesBySegmentIndex.set(segmentIndex, { textRanges, translationRanges });
      result.matches.push(...ranges.map((_, rangeIndex) => ({ segmentIndex, rangeIndex })));
    }
    return result;
  }, [segments, search.query, language, translationLanguage]);

  const matchIndex = Math.min(search.matchIndex, matches.length - 1);
  return {
    query,
    setQuery,
    isCurrent: query === search.query,
    matchesBySegmentIndex,
    matchCount: matches.length,
    matchIndex,
    currentMatch: matches[matchIndex],
    stepMatch: (offset) =>
      setSearch({ ...search, matchIndex: (matchIndex + offset + matches.length) % matches.length }),
  };
}
