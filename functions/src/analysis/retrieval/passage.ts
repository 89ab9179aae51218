import type { SpokenLanguage } from '@cuebook/core/languages';
import type { EntryKind } from '@cuebook/core/search/document';

export interface PassageSentence {
  text: string;
  startMs: number;
  wordCount: number;
  /** The speaker's name, or the kind of a line of the notes. */
  label?: string;
  /** True when the question asks what a term is and the text says so: "Rubisco is the enzyme that…". */
  isDefinition?: boolean;
  /** True when a term is among its first words, where it is usually the grammatical subject. */
  startsWithTerm?: boolean;
  /** The share of the question's word pairs, stop words included, that the text has verbatim. */
  phraseShare?: number;
  /** The index of the question's term for each word of the text that matches one. */
  termIndexes: number[];
}

/** Consecutive sentences of one source. */
export interface Passage {
  sourceId: string;
  sourceTitle: string;
  language: SpokenLanguage;
  kind: EntryKind;
  sentences: PassageSentence[];
  /** The speakers of this source that the question names. */
  namedSpeakers: string[];
  /** The question's rare words that the source lacks altogether. */
  missingWords: string[];
  /** The importance of each term of the question in this source. */
  termWeights: number[];
  /** The estimated probability that the passage and its surroundings are about the question. */
  relevance: number;
}

export interface Retrieval {
  /**
   * What the question asks for: one `fact`, the `discussion` of a subject, or the `notes`, in which
   * case each passage is one line of a summary.
   */
  intent: 'fact' | 'discussion' | 'notes';
  /** Best first. */
  passages: Passage[];
}

/** The total weight of the distinct terms that `sentence` has. */
export function weighSentence(
  sentence: Pick<PassageSentence, 'termIndexes'>,
  termWeights: number[],
): number {
  return [...new Set(sentence.termIndexes)].reduce(
    (sum, index) => sum + (termWeights[index] ?? 0),
    0,
  );
}
