import { getSentenceSeparator, type LanguageCode } from '@cuebook/core/languages';
import type { StoredSegment } from '@cuebook/core/transcript';
import { createSentenceCleaner, SENTENCE_END_PATTERN } from './cleanSentence';
import { getCuePattern } from './cues';
import { loadEnglishTagger } from './englishWords';
import { createStopWordTagger, type Word } from './words';

/** A cleaned sentence of the transcript. */
export interface Sentence {
  text: string;
  words: Word[];
  /** The weight of each distinct content word, by term. */
  termWeights: Map<string, number>;
  /** The share of the spoken text that cleaning kept; low for hesitant speech. */
  fluency: number;
  speakerId: string | null;
  startMs: number;
  segmentIds: string[];
}

interface SpokenSentence {
  text: string;
  segments: StoredSegment[];
}

const ABBREVIATION_END_PATTERN = /(?:^|\s)(?:Mrs?|Ms|Dr|Prof|St|Sra?|vs|\p{Lu})\.$/u;
const MAX_JOINED_PAUSE_MS = 2000;
/** In UTF-8 bytes, which measure content more evenly across scripts than characters do. */
const MAX_JOINED_SIZE = 400;
const MAX_SENTENCE_WORD_COUNT = 45;
const MIN_CLAUSE_WORD_COUNT = 10;

function isSentenceComplete(text: string): boolean {
  return SENTENCE_END_PATTERN.test(text) && !ABBREVIATION_END_PATTERN.test(text);
}

/** Splits segments that hold several sentences and joins sentences that span segments. */
function findSpokenSentences(segments: StoredSegment[], language: LanguageCode): SpokenSentence[] {
  const segmenter = new Intl.Segmenter(language, { granularity: 'sentence' });
  const completeCount = segments.filter(({ text }) => isSentenceComplete(text.trim())).length;
  // Without punctuation, the recognizer's pauses are the only sentence boundaries.
  const isPunctuated = completeCount >= segments.length / 4;
  const sentences: SpokenSentence[] = [];
  for (const segment of segments) {
    for (const part of segmenter.segment(segment.text)) {
      const text = part.segment.trim();
      const previous = sentences.at(-1);
      const previousSegment = previous?.segments.at(-1);
      const continuesPrevious =
        isPunctuated &&
        previous &&
        previousSegment?.speakerId === segment.speakerId &&
        segment.startMs - previousSegment.endMs <= MAX_JOINED_PAUSE_MS &&
        !isSentenceComplete(previous.text) &&
        Buffer.byteLength(previous.text + text) <= MAX_JOINED_SIZE;
      if (continuesPrevious) {
        previous.text += getSentenceSeparator(language) + text;
        if (previousSegment !== segment) previous.segments.push(segment);
      } else {
        sentences.push({ text, segments: [segment] });
      }
    }
  }
  return sentences;
}

/** Cuts an overlong sentence, preferably before a discourse marker, otherwise at a comma. */
function splitIntoClauses(text: string, words: Word[], openerPattern: RegExp): string[] {
  const clauses: string[] = [];
  let firstIndex = 0;
  let offset = 0;
  while (words.length - firstIndex > MAX_SENTENCE_WORD_COUNT) {
    const lastIndex = Math.min(
      firstIndex + MAX_SENTENCE_WORD_COUNT,
      words.length - MIN_CLAUSE_WORD_COUNT,
    );
    const candidates = words.slice(firstIndex + MIN_CLAUSE_WORD_COUNT, lastIndex);
    const isOpener = (word: Word): boolean => openerPattern.test(word.text);
    const followsComma = (word: Word): boolean =>
      /[,;，、،] ?$/.test(text.slice(word.start - 2, word.start));
    const nextWord =
      candidates.findLast((word) => isOpener(word) && followsComma(word)) ??
      candidates.findLast(isOpener) ??
      candidates.findLast(followsComma) ??
      candidates.at(-1);
    if (!nextWord) break;
    clauses.push(text.slice(offset, nextWord.start));
    offset = nextWord.start;
    firstIndex = words.indexOf(nextWord, firstIndex);
  }
  return [...clauses, text.slice(offset)];
}

/** Specific words and nouns say the most about a sentence's subject. */
function weighTerms(words: Word[]): Map<string, number> {
  return new Map(
    words
      .filter(({ specificity }) => specificity > 0)
      .map(({ term, specificity, partOfSpeech }) => [
        term,
        (0.3 + 0.7 * specificity) * (partOfSpeech === 'noun' ? 1 : 0.5),
      ]),
  );
}

/** Returns a function that turns consecutive segments into cleaned, tagged sentences. */
export async function loadSentenceParser(
  language: LanguageCode,
): Promise<(segments: StoredSegment[]) => Sentence[]> {
  const tagWords = language === 'en' ? await loadEnglishTagger() : createStopWordTagger(language);
  const cleanSentence = createSentenceCleaner(language);
  const openerPattern = getCuePattern('opener', language);

  function analyzeText(text: string): Pick<Sentence, 'text' | 'words' | 'termWeights'> {
    const words = tagWords(text);
    return { text, words, termWeights: weighTerms(words) };
  }

  function parseSentence({ text: spokenText, segments }: SpokenSentence): Sentence[] {
    const text = cleanSentence(spokenText);
    const sentence = {
      ...analyzeText(text),
      fluency: text.length / spokenText.length,
      speakerId: segments[0]?.speakerId ?? null,
      startMs: segments[0]?.startMs ?? 0,
      segmentIds: segments.map(({ id }) => id),
    };
    if (sentence.words.length <= MAX_SENTENCE_WORD_COUNT) return [sentence];
    return splitIntoClauses(text, sentence.words, openerPattern)
      .map(cleanSentence)
      .map((clause) => ({ ...sentence, ...analyzeText(clause) }));
  }

  return (segments) =>
    findSpokenSentences(segments, language)
      .flatMap(parseSentence)
      .filter(({ words }) => words.length > 0);
}
