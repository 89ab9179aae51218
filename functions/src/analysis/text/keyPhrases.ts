import type { LanguageCode } from '@cuebook/core/languages';
import type { TextRange } from '@cuebook/core/search/tokenizer';
import { getCuePattern } from './cues';
import type { Sentence } from './sentences';
import type { Word } from './words';

export interface PhraseOccurrence extends TextRange {
  sentence: Sentence;
  /** False when the phrase is only a part of a longer noun phrase here. */
  isComplete: boolean;
}

/** A noun phrase with its occurrences in one section. */
export interface KeyPhrase {
  /** The most frequent spelling. */
  text: string;
  terms: string[];
  occurrences: PhraseOccurrence[];
  /** The number of occurrences in the whole source. */
  sourceCount: number;
  /** That of its most specific word. */
  specificity: number;
  /** High for phrases that are specific, frequent in the section and rare outside it. */
  score: number;
}

const MAX_PHRASE_WORD_COUNT = 3;
const MAX_PHRASE_LENGTH = 40;
/** Joins the nouns of a compound in Romance languages, as in "ciclo de Calvin". */
const CONNECTOR_PATTERN = /^(?:de|del|du|di|da|do)$/;
const ROMANCE_LANGUAGES: LanguageCode[] = ['es', 'fr', 'it', 'pt'];

function isNominal({ partOfSpeech, specificity }: Word): boolean {
  return specificity > 0 && (partOfSpeech === 'noun' || partOfSpeech === 'adjective');
}

/** The runs of adjacent adjectives and nouns, without adjectives at their end. */
function findNounPhrases({ text, words }: Sentence, language: LanguageCode): Word[][] {
  const runs: Word[][] = [[]];
  for (const word of words) {
    const run = runs.at(-1) ?? [];
    const previous = run.at(-1);
    const isConnector = ROMANCE_LANGUAGES.includes(language) && CONNECTOR_PATTERN.test(word.text);
    if (!isNominal(word) && !(isConnector && previous)) continue;
    const continuesRun =
      previous &&
      text.slice(previous.end, word.start).trim() === '' &&
      !(previous.partOfSpeech === 'noun' && word.partOfSpeech === 'adjective');
    if (continuesRun) run.push(word);
    else if (!isConnector) runs.push([word]);
  }
  return runs.map((run) =>
    run.slice(0, run.findLastIndex(({ partOfSpeech }) => partOfSpeech === 'noun') + 1),
  );
}

interface Candidate {
  words: Word[];
  occurrences: PhraseOccurrence[];
}

function collectCandidates(sentences: Sentence[], language: LanguageCode): Map<string, Candidate> {
  const candidates = new Map<string, Candidate>();
  for (const sentence of sentences) {
    for (const run of findNounPhrases(sentence, language)) {
      for (const [firstIndex, first] of run.entries()) {
        const followingWords = run.slice(firstIndex, firstIndex + MAX_PHRASE_WORD_COUNT);
        for (const [index, last] of followingWords.entries()) {
          if (!isNominal(first) || last.partOfSpeech !== 'noun') continue;
          if (last.end - first.start > MAX_PHRASE_LENGTH) continue;
          const words = followingWords.slice(0, index + 1);
          const key = words.map(({ term }) => term).join(' ');
          const candidate = candidates.get(key) ?? { words, occurrences: [] };
          const isComplete = words.length === run.length;
          candidate.occurrences.push({ sentence, start: first.start, end: last.end, isComplete });
          candidates.set(key, candidate);
        }
      }
    }
  }
  return candidates;
}

/** A capital at the start of a sentence says little about the spelling, so it counts less. */
function findCommonSpelling(occurrences: PhraseOccurrence[]): string {
  const votes = new Map<string, number>();
  for (const { sentence, start, end } of occurrences) {
    const spelling = sentence.text.slice(start, end);
    votes.set(spelling, (votes.get(spelling) ?? 0) + (start === 0 ? 0.1 : 1));
  }
  return [...votes].reduce((best, entry) => (entry[1] > best[1] ? entry : best))[0];
}

function scoreCandidate(
  { words, occurrences }: Candidate,
  sourceCount: number,
  transitionPattern: RegExp,
): number {
  const sentences = new Set(occurrences.map(({ sentence }) => sentence));
  const completeShare =
    occurrences.filter(({ isComplete }) => isComplete).length / occurrences.length;
  const specificity = words.reduce((sum, word) => sum + word.specificity, 0);
  // Words that are adjacent once can be an accident; a repeated sequence is a term.
  const isCompound = words.length > 1 && sourceCount > 1;
  const phraseWeight = isCompound ? specificity + 0.3 : specificity / words.length;
  const isAnnounced = [...sentences].some(({ text }) => transitionPattern.test(text));
  return (
    phraseWeight *
    (sentences.size - 0.5) ** 0.8 *
    (occurrences.length / sourceCount) ** 0.7 *
    (0.3 + 0.7 * completeShare) *
    (isAnnounced ? 1.8 : 1)
  );
}

/** The noun phrases of each section, best first. */
export function rankKeyPhrases(sections: Sentence[][], language: LanguageCode): KeyPhrase[][] {
  const transitionPattern = getCuePattern('transition', language);
  const candidatesBySection = sections.map((sentences) => collectCandidates(sentences, language));
  const sourceCounts = new Map<string, number>();
  for (const [key, { occurrences }] of candidatesBySection.flatMap((entries) => [...entries])) {
    sourceCounts.set(key, (sourceCounts.get(key) ?? 0) + occurrences.length);
  }
  return candidatesBySection.map((candidates) =>
    Array.from(candidates, ([key, candidate]) => {
      const sourceCount = sourceCounts.get(key) ?? 1;
      return {
        text: findCommonSpelling(candidate.occurrences),
        terms: candidate.words.filter(isNominal).map(({ term }) => term),
        occurrences: candidate.occurrences,
        sourceCount,
        specificity: Math.max(...candidate.words.map((word) => word.specificity)),
        score: scoreCandidate(candidate, sourceCount, transitionPattern),
      };
    }).sort((first, second) => second.score - first.score),
  );
}

/** The first `count` phrases that share no word with each other. */
export function selectDistinctPhrases(phrases: KeyPhrase[], count: number): KeyPhrase[] {
  const selectedPhrases: KeyPhrase[] = [];
  const usedTerms = new Set<string>();
  for (const phrase of phrases) {
    if (selectedPhrases.length >= count) break;
    if (phrase.terms.some((term) => usedTerms.has(term))) continue;
    selectedPhrases.push(phrase);
    for (const term of phrase.terms) usedTerms.add(term);
  }
  return selectedPhrases;
}
