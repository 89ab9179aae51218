import { stemWord } from '@cuebook/core/search/stemming';
import { tokenizeText } from '@cuebook/core/search/tokenizer';
import type { Question } from './question';

export interface SpeakerMentions {
  names: string[];
  /** The question's tokens that spell those names. */
  tokenIndexes: Set<number>;
}

const SPEECH_VERB_PATTERN = /^(?:say|says|said|think|thinks|mention|mean|suggest|ask|s)$/;

/** One word is a name when it is capitalized or when it is the subject of "say", "think" and the like. */
function isUsedAsName({ text, tokens }: Question, index: number): boolean {
  const isCapitalized = index > 0 && /\p{Lu}/u.test(text.charAt(tokens[index]?.start ?? 0));
  return isCapitalized || SPEECH_VERB_PATTERN.test(tokens[index + 1]?.word ?? '');
}

/** Finds two consecutive words of a speaker's name, or one word that no other speaker's name has. */
export function findSpeakerMentions(question: Question, speakerNames: string[]): SpeakerMentions {
  const getStems = (text: string): string[] =>
    tokenizeText(text).map(({ word }) => stemWord(word, question.language));
  const questionStems = getStems(question.text);
  const stemsBySpeaker = speakerNames.map(getStems);
  const mentions: SpeakerMentions = { names: [], tokenIndexes: new Set() };

  speakerNames.forEach((name, speakerIndex) => {
    const nameStems = stemsBySpeaker[speakerIndex] ?? [];
    const tokenIndexes = questionStems.flatMap((stem, index) => {
      const nameIndex = nameStems.indexOf(stem);
      if (nameIndex === -1) return [];
      const nextStem = nameStems[nameIndex + 1];
      if (nextStem && nextStem === questionStems[index + 1]) return [index, index + 1];
      const isUnique = stemsBySpeaker.filter((stems) => stems.includes(stem)).length === 1;
      return isUnique && stem !== 'i' && isUsedAsName(question, index) ? [index] : [];
    });
    if (tokenIndexes.length > 0) mentions.names.push(name);
    for (const index of tokenIndexes) mentions.tokenIndexes.add(index);
  });
  return mentions;
}
