import {
  isSpeechKind,
  SUMMARY_LABELS,
  type EntryKind,
  type SearchDocument,
  type SearchEntry,
} from '@cuebook/core/search/document';
import type { ClauseMatcher } from '@cuebook/core/search/query';
import { tokenizeText } from '@cuebook/core/search/tokenizer';
import type { PassageSentence } from './passage';
import type { Question } from './question';

export const MAX_PASSAGE_WORD_COUNT = 120;
/** Unpunctuated speech is cut at this length so that a passage can start inside it. */
const MAX_SENTENCE_WORD_COUNT = 60;
const WINDOW_STRIDE_WORD_COUNT = 25;
const MAX_PAIR_DISTANCE = 3;
const SUBJECT_WORD_COUNT = 3;
const DEFINITION_PATTERN = /^(?:(?:is|are|was|being) (?:a|an|the|when|truly)$|means |refers to)/;
/** The notes are left out: a line of them repeats a moment that the transcript has in full. */
const PASSAGE_KINDS: EntryKind[] = ['transcript', 'translation', 'slide', 'bookmark'];

export interface TrackSentence extends PassageSentence {
  /** The number of words of the track before this sentence. */
  wordOffset: number;
  /** The terms that the question's next term closely follows in the text too. */
  pairIndexes: number[];
}

/** Continuous text: a transcript, a translation, one slide or one bookmark. */
export interface Track {
  kind: EntryKind;
  sentences: TrackSentence[];
}

/** Consecutive sentences of a track with the word offsets that they span; `end` is exclusive. */
export interface Window {
  sentences: TrackSentence[];
  start: number;
  end: number;
}

function matchWords(words: string[], clauses: ClauseMatcher[]): number[] {
  return words.map((word) => clauses.findIndex(({ wordMatchers }) => wordMatchers[0]?.(word)));
}

/** The indexes of the question's terms that `text` has. */
export function findTermIndexes(text: string, clauses: ClauseMatcher[]): number[] {
  const words = tokenizeText(text).map(({ word }) => word);
  return matchWords(words, clauses).filter((termIndex) => termIndex >= 0);
}

export function countWords({ sentences }: Track): number {
  const lastSentence = sentences.at(-1);
  return lastSentence ? lastSentence.wordOffset + lastSentence.wordCount : 0;
}

function getWordPairs(words: string[]): string[] {
  return words.slice(1).map((word, index) => `${words[index]} ${word}`);
}

function measurePhraseShare(words: string[], question: Question): number {
  const questionPairs = getWordPairs(question.tokens.map(({ word }) => word));
  const pairs = new Set(getWordPairs(words));
  return questionPairs.filter((pair) => pairs.has(pair)).length / Math.max(1, questionPairs.length);
}

function appendEntry(
  track: Track,
  entry: SearchEntry,
  question: Question,
  clauses: ClauseMatcher[],
): void {
  const tokens = tokenizeText(entry.text);
  for (let start = 0; start < tokens.length; start += MAX_SENTENCE_WORD_COUNT) {
    const end = start + MAX_SENTENCE_WORD_COUNT;
    const text = entry.text
      .slice(start === 0 ? 0 : tokens[start]?.start, tokens[end]?.start)
      .trim();
    const words = tokens.slice(start, end).map(({ word }) => word);
    const termByWord = matchWords(words, clauses);
    const termIndexes = termByWord.filter((termIndex) => termIndex >= 0);
    track.sentences.push({
      text,
      startMs: entry.startMs,
      label: entry.label,
      wordOffset: countWords(track),
      // Symbols between spaces count as words too.
      wordCount: Math.min(MAX_PASSAGE_WORD_COUNT, Math.max(words.length, text.split(/\s+/).length)),
      isDefinition:
        question.asksForDefinition &&
        termByWord.some(
          (termIndex, index) =>
            termIndex >= 0 && DEFINITION_PATTERN.test(words.slice(index + 1, index + 3).join(' ')),
        ),
      startsWithTerm: termByWord.slice(0, SUBJECT_WORD_COUNT).some((termIndex) => termIndex >= 0),
      phraseShare: termIndexes.length > 0 ? measurePhraseShare(words, question) : 0,
      termIndexes,
      pairIndexes: termByWord.filter(
        (termIndex, index) =>
          termIndex >= 0 &&
          termByWord.slice(index + 1, index + 1 + MAX_PAIR_DISTANCE).includes(termIndex + 1),
      ),
    });
  }
}

export function buildTracks(
  document: SearchDocument,
  question: Question,
  clauses: ClauseMatcher[],
): Track[] {
  const tracks: Track[] = [];
  for (const entry of document.entries.filter(({ kind }) => PASSAGE_KINDS.includes(kind))) {
    let track = tracks.at(-1);
    if (track?.kind !== entry.kind || !isSpeechKind(entry.kind)) {
      track = { kind: entry.kind, sentences: [] };
      tracks.push(track);
    }
    appendEntry(track, entry, question, clauses);
  }
  // A chapter's title can use words that nobody says, so its first sentence stands in for it.
  const transcript = tracks.find(({ kind }) => kind === 'transcript');
  for (const { kind, label, text, startMs } of document.entries) {
    if (kind !== 'summary' || label !== SUMMARY_LABELS.chapter) continue;
    const sentence = transcript?.sentences.find((candidate) => candidate.startMs >= startMs);
    sentence?.termIndexes.push(...findTermIndexes(text, clauses));
  }
  return tracks;
}

/** Overlapping windows of at most `MAX_PASSAGE_WORD_COUNT` words that cover the track. */
export function splitIntoWindows({ sentences }: Track): Window[] {
  const windows: Window[] = [];
  let endIndex = 0;
  sentences.forEach(({ wordOffset: start }, startIndex) => {
    const previous = windows.at(-1);
    if (previous && start < Math.min(previous.end, previous.start + WINDOW_STRIDE_WORD_COUNT))
      return;
    let end = Math.max(start, previous?.end ?? 0);
    for (let next = sentences[endIndex]; next; next = sentences[endIndex]) {
      if (end + next.wordCount - start > MAX_PASSAGE_WORD_COUNT) break;
      end += next.wordCount;
      endIndex += 1;
    }
    windows.push({ sentences: sentences.slice(startIndex, endIndex), start, end });
  });
  return windows;
}

/** The word offsets of the sentences that have each term, once per occurrence. */
export function locateTerms({ sentences }: Track, termCount: number): number[][] {
  const offsetsByTerm = Array.from({ length: termCount }, (): number[] => []);
  for (const { termIndexes, wordOffset } of sentences) {
    for (const termIndex of termIndexes) offsetsByTerm[termIndex]?.push(wordOffset);
  }
  return offsetsByTerm;
}
