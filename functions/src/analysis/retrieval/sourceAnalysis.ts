import type { SearchDocument } from '@cuebook/core/search/document';
import { createClauseMatchers } from '@cuebook/core/search/query';
import { sumValues } from '../sumValues';
import { getQuestionClauses, type Question } from './question';
import { findSpeakerMentions } from './speakerMentions';
import {
  buildTracks,
  countWords,
  findTermIndexes,
  locateTerms,
  MAX_PASSAGE_WORD_COUNT,
  type Track,
  type TrackSentence,
} from './tracks';

/** About the time that it takes to say a quote. */
const QUOTE_DURATION_MS = 10_000;

interface TermStatistics {
  occurrenceCount: number;
  /** The number of passage-sized blocks that have the term. */
  blockCount: number;
  isInTitle: boolean;
  /** A name is looked for in the speaker labels instead of the text. */
  isSpeakerName: boolean;
}

/** Where one source has the terms of one question. */
export interface SourceAnalysis {
  document: SearchDocument;
  tracks: (Track & { offsetsByTerm: number[][] })[];
  blockCount: number;
  terms: TermStatistics[];
  namedSpeakers: string[];
}

/** Maps a count to the range from 0 to 1; `halfCount` gives one half. */
export function saturateCount(count: number, halfCount: number): number {
  return count / (count + halfCount);
}

/** The terms of the sentences at `excludedTimesMs` are ignored, so that other sentences are found. */
export function analyzeSource(
  document: SearchDocument,
  question: Question,
  excludedTimesMs: number[],
): SourceAnalysis {
  const clauses = createClauseMatchers(getQuestionClauses(question), document.languages);
  const isExcluded = ({ startMs }: TrackSentence): boolean =>
    excludedTimesMs.some((timeMs) => startMs >= timeMs && startMs < timeMs + QUOTE_DURATION_MS);
  const tracks = buildTracks(document, question, clauses).map(({ kind, sentences }) => {
    const track = {
      kind,
      sentences: sentences.map((sentence) =>
        isExcluded(sentence) ? { ...sentence, termIndexes: [], pairIndexes: [] } : sentence,
      ),
    };
    return { ...track, offsetsByTerm: locateTerms(track, clauses.length) };
  });
  const speakerNames = document.entries.flatMap(({ kind, label }) =>
    kind === 'transcript' && label ? [label] : [],
  );
  const mentions = findSpeakerMentions(question, [...new Set(speakerNames)]);
  const titleTermIndexes = findTermIndexes(document.title, clauses);
  const getBlock = (wordOffset: number): number => Math.floor(wordOffset / MAX_PASSAGE_WORD_COUNT);
  return {
    document,
    tracks,
    blockCount: sumValues(tracks.map((track) => getBlock(countWords(track)) + 1)),
    namedSpeakers: mentions.names,
    terms: question.terms.map(({ tokenIndex }, termIndex) => {
      const offsetsByTrack = tracks.map(({ offsetsByTerm }) => offsetsByTerm[termIndex] ?? []);
      return {
        occurrenceCount: offsetsByTrack.flat().length,
        blockCount: sumValues(offsetsByTrack.map((offsets) => new Set(offsets.map(getBlock)).size)),
        isInTitle: titleTermIndexes.includes(termIndex),
        isSpeakerName: mentions.tokenIndexes.has(tokenIndex),
      };
    }),
  };
}
