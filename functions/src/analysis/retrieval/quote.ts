import { sumValues } from '../sumValues';
import { weighSentence, type Passage, type PassageSentence } from './passage';

const MAX_MATCHED_WORD_COUNT = 45;
/** A quote continues to this length, since the answer usually follows the words that were asked about. */
const MIN_QUOTE_WORD_COUNT = 28;
const MAX_QUOTE_WORD_COUNT = 80;
/** A quote shorter than this continues even into the next turn or a question. */
const MIN_TURN_WORD_COUNT = 11;
const QUESTION_END_PATTERN = /[?？؟]$/;
const DEFINITION_FACTOR = 1.3;
const SUBJECT_FACTOR = 1.15;
/** Such a sentence makes no sense without the one before it. */
const DEPENDENT_OPENING_PATTERN =
  /^(?:this is why|that(?: is|'s) why|that means|it|they|he|she)\b/i;
const PHRASE_BONUS = 0.5;
const OTHER_SPEAKER_FACTOR = 0.4;
/** Of equally good runs of sentences, the shorter one wins. */
const WORD_PENALTY = 0.004;

function countRunWords(run: PassageSentence[]): number {
  return sumValues(run.map(({ wordCount }) => wordCount));
}

function scoreRun(run: PassageSentence[], { termWeights, namedSpeakers }: Passage): number {
  const wordCount = countRunWords(run);
  const termWeight = weighSentence(
    { termIndexes: run.flatMap(({ termIndexes }) => termIndexes) },
    termWeights,
  );
  const isOtherSpeaker = namedSpeakers.length > 0 && !namedSpeakers.includes(run[0]?.label ?? '');
  // Without a term, a full sentence is a better start than "Yeah."
  const lengthScore = 0.01 * (Math.min(run[0]?.wordCount ?? 0, 12) / 12);
  return (
    (termWeight * (1 - WORD_PENALTY * wordCount) + lengthScore) *
    (run[0]?.isDefinition ? DEFINITION_FACTOR : 1) *
    (run[0]?.startsWithTerm ? SUBJECT_FACTOR : 1) *
    (1 + PHRASE_BONUS * (run[0]?.phraseShare ?? 0)) *
    (isOtherSpeaker ? OTHER_SPEAKER_FACTOR : 1)
  );
}

function shouldContinueQuote(quote: PassageSentence[], next: PassageSentence): boolean {
  const wordCount = countRunWords(quote);
  if (wordCount + next.wordCount > MAX_QUOTE_WORD_COUNT) return false;
  const questionIndex = quote.findLastIndex(({ text }) => QUESTION_END_PATTERN.test(text));
  if (questionIndex === quote.length - 1) return true;
  if (next.label !== quote.at(-1)?.label) return wordCount < MIN_TURN_WORD_COUNT;
  if (QUESTION_END_PATTERN.test(next.text)) return wordCount < MIN_TURN_WORD_COUNT;
  return countRunWords(quote.slice(questionIndex + 1)) < MIN_QUOTE_WORD_COUNT;
}

/** The consecutive sentences of `passage` that answer best. Not empty unless the passage is. */
export function selectQuote(passage: Passage): PassageSentence[] {
  const { sentences } = passage;
  const hasTerms = sentences.some((sentence) => weighSentence(sentence, passage.termWeights) > 0);
  let best = { start: 0, end: 1, score: -Infinity };
  for (let start = 0; start < sentences.length; start += 1) {
    if (hasTerms && sentences[start]?.termIndexes.length === 0) continue;
    for (let end = start + 1; end <= sentences.length; end += 1) {
      const run = sentences.slice(start, end);
      if (run.length > 1 && countRunWords(run) > MAX_MATCHED_WORD_COUNT) break;
      const score = scoreRun(run, passage);
      if (score > best.score) best = { start, end, score };
    }
  }

  const needsAntecedent =
    DEPENDENT_OPENING_PATTERN.test(sentences[best.start]?.text ?? '') &&
    (sentences[best.start - 1]?.wordCount ?? Infinity) <= MIN_QUOTE_WORD_COUNT;
  const quote = sentences.slice(best.start - Number(needsAntecedent), best.end);
  for (const next of sentences.slice(best.end)) {
    if (!shouldContinueQuote(quote, next)) break;
    quote.push(next);
  }
  return quote;
}
