import { parseQuestion, type QuestionText } from './question';

/** A reference to something said before, or the opening of an elliptical question. */
const REFERENCE_PATTERN =
  /\b(?:it|its|that|this|they|them|their|those|these|there|he|his|she|her|then|instead)\b|^(?:and|but|so|what about|how about|y|et|und|e|а|и)\s|[它他她这那呢]|それ|その/i;
/** Asks for more of the same, as in "Tell me more" and "Why?". */
const CONTINUATION_PATTERN =
  /^(?:(?:and|but|so|please|can you|could you|tell me|give me|say|is there|anything|what|more|else|go on|continue|keep going|elaborate|explain|expand|why|how|really|is|was|an?|another|examples?|details?|about|on|that|this|it|not|come)\b\W*)+$/i;
const WHOLE_SOURCE_PATTERN = /^what\W+(?:is|s|was) (?:this|it) about/i;
/** A question with more subject words stands on its own, whatever pronouns it has. */
const MAX_DEPENDENT_TERM_COUNT = 3;

/** True when `question` has no subject of its own and asks for more about the previous one. */
export function isContinuation(question: string): boolean {
  return CONTINUATION_PATTERN.test(question) && !WHOLE_SOURCE_PATTERN.test(question);
}

/** Completes the last of `questions`, which are oldest first, from those before it. */
export function resolveFollowUp(questions: string[]): QuestionText {
  const text = questions.at(-1) ?? '';
  if (questions.length <= 1) return { text, relatedText: '' };
  const previous = resolveFollowUp(questions.slice(0, -1));
  if (isContinuation(text)) return previous;
  const { terms, notesRequest } = parseQuestion({ text, relatedText: '' }, []);
  const isDependent =
    REFERENCE_PATTERN.test(text) && !notesRequest && terms.length <= MAX_DEPENDENT_TERM_COUNT;
  return {
    text,
    relatedText: isDependent ? `${previous.text} ${previous.relatedText}`.trim() : '',
  };
}
