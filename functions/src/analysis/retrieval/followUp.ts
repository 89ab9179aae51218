import { getNamingTerms } from './notePassages';
import { parseQuestion, type QuestionText } from './question';

/** A pronoun that stands for the previous subject, but not as in "did they say" or "is it safe to". */
const PRONOUN_PATTERN =
  /\b(?:it|they)\b(?! (?:say|said|mention|talk|discuss|decide|think|\w+ (?:to|that)\b))|\b(?:its|them|their|those)\b|\b(?:that|this)(?: \w+)?\W*$|它|それ/i;
/** Depends on the conversation without needing its subject, as in "And caffeine?". */
const ELLIPSIS_PATTERN =
  /^(?:and|but|so|what about|how about|y|et|und|e|а|и)\s|\b(?:he|his|she|her|then|instead)\b|呢/i;
/** Asks for more of the same, as in "Tell me more" and "Why?". */
const CONTINUATION_PATTERN =
  /^(?:(?:and|but|so|please|can you|could you|tell me|give me|say|is there|anything|what|more|else|go on|continue|keep going|elaborate|explain|expand|why|how|really|is|was|an?|another|examples?|details?|about|on|that|this|it|not|come)\b\W*)+$/i;
const WHOLE_SOURCE_PATTERN = /^what\W+(?:is|s|was) (?:this|it) about/i;
/** A question with more subject words is standalone, whatever pronouns it has. */
const MAX_DEPENDENT_TERM_COUNT = 3;
const SUBJECT_TERM_COUNT = 2;

/** True when `question` has no subject of its own and asks for more about the previous one. */
export function isContinuation(question: string): boolean {
  return CONTINUATION_PATTERN.test(question) && !WHOLE_SOURCE_PATTERN.test(question);
}

interface ResolvedQuestion extends QuestionText {
  /** What a pronoun in the next question refers to. */
  subject: string;
}

function resolveQuestion(previous: ResolvedQuestion | null, text: string): ResolvedQuestion {
  if (previous && isContinuation(text)) return previous;
  const { terms, notesRequest } = parseQuestion({ text, relatedText: '' }, []);
  if (notesRequest && getNamingTerms({ terms, notesRequest }).length === 0)
    return { text, relatedText: '', subject: '' };
  const rarestTerms = terms
    .toSorted((first, second) => second.specificity - first.specificity)
    .slice(0, SUBJECT_TERM_COUNT);
  const subject = terms
    .filter((term) => rarestTerms.includes(term))
    .map(({ word }) => word)
    .join(' ');
  if (!previous || terms.length > MAX_DEPENDENT_TERM_COUNT)
    return { text, relatedText: '', subject };
  if (PRONOUN_PATTERN.test(text)) {
    return {
      text: `${text} ${previous.subject}`,
      relatedText: previous.text,
      subject: previous.subject || subject,
    };
  }
  return { text, relatedText: ELLIPSIS_PATTERN.test(text) ? previous.text : '', subject };
}

/** Completes `question` from the earlier ones of its thread, which are oldest first. */
export function resolveFollowUp(question: string, earlierQuestions: string[]): QuestionText {
  return resolveQuestion(
    earlierQuestions.reduce<ResolvedQuestion | null>(resolveQuestion, null),
    question,
  );
}
