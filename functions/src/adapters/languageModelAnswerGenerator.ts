import { LANGUAGE_CODES } from '@cuebook/core/languages';
import { isStopWord } from '@cuebook/core/search/stopWords';
import { tokenizeText } from '@cuebook/core/search/tokenizer';
import { z } from 'zod';
import type { Passage } from '../analysis/retrieval/passage';
import { estimateTokenCount, splitByTokenBudget } from '../analysis/text/tokenBudget';
import type { AnswerGenerator, Exchange } from '../ports/answerGenerator';
import type { LanguageModel } from '../ports/languageModel';
import { parseCitedParagraphs } from './citedParagraphs';
import { ANSWER_PROMPT, NO_ANSWER, SEARCH_PROMPT } from './prompts/answerPrompts';

const OUTPUT_TOKEN_COUNT = 600;
const HISTORY_CONTEXT_SHARE = 0.15;
const MAX_EARLIER_TEXT_LENGTH = 400;
const MAX_KEYWORD_COUNT = 8;
/** Ends a model that loops. */
const MAX_OUTPUT_LENGTH = 8000;

const searchSchema = z.object({ question: z.string().min(1), keywords: z.array(z.string()) });

/** The latest exchanges that fit their share of the context, oldest first. */
function fitHistory(history: Exchange[], contextTokenCount: number): Exchange[] {
  const latestFirst = history.toReversed().map(({ question, answer }) => ({
    question: question.slice(0, MAX_EARLIER_TEXT_LENGTH),
    answer: answer.slice(0, MAX_EARLIER_TEXT_LENGTH),
  }));
  const budget = contextTokenCount * HISTORY_CONTEXT_SHARE;
  const [exchanges = []] = splitByTokenBudget(
    latestFirst,
    (exchange) => JSON.stringify(exchange),
    budget,
  );
  return exchanges.toReversed();
}

function describePassage({ sourceTitle, kind, sentences }: Passage): Record<string, string> {
  const lines = sentences.map(({ label, text }, index) =>
    label && label !== sentences[index - 1]?.label ? `${label}: ${text}` : text,
  );
  return { source: sourceTitle, kind, text: lines.join(' ') };
}

/** An answer in another language shares no words with the passage that supports it. */
function isInLanguageOf(question: string, passage: Passage): boolean {
  const words = tokenizeText(question).map(({ word }) => word);
  const countStopWords = (language: Passage['language']): number =>
    words.filter((word) => isStopWord(word, language)).length;
  const ownCount = countStopWords(passage.language);
  const hasMatchedTerm = passage.sentences.some(({ termIndexes }) => termIndexes.length > 0);
  return (
    (ownCount > 0 || hasMatchedTerm) &&
    LANGUAGE_CODES.every((code) => countStopWords(code) <= ownCount)
  );
}

export function createLanguageModelAnswerGenerator(model: LanguageModel): AnswerGenerator {
  return {
    async resolveQuestion({ question, history }) {
      const conversation = fitHistory(history, model.contextTokenCount);
      const search = await model.generateJson({
        schemaName: 'search',
        schema: searchSchema,
        messages: [
          { role: 'system', content: SEARCH_PROMPT },
          { role: 'user', content: JSON.stringify({ conversation, question }) },
        ],
      });
      return {
        text: history.length === 0 ? question : search.question,
        relatedText: search.keywords.slice(0, MAX_KEYWORD_COUNT).join(' '),
      };
    },

    async *generateAnswer({ question, history }, retrieval) {
      const conversation = fitHistory(history, model.contextTokenCount);
      const fixedTokenCount = estimateTokenCount(
        ANSWER_PROMPT + JSON.stringify({ conversation, question }),
      );
      const [passages] = splitByTokenBudget(
        retrieval.passages,
        (passage) => JSON.stringify({ number: 10, ...describePassage(passage) }),
        model.contextTokenCount - fixedTokenCount - OUTPUT_TOKEN_COUNT,
      );
      if (!passages) return;

      // JSON keeps a passage from ending its own quotation or posing as another message.
      const content = JSON.stringify({
        conversation,
        passages: passages.map((passage, index) => ({
          number: index + 1,
          ...describePassage(passage),
        })),
        question,
      });
      const sameLanguagePassages = passages.filter((passage) => isInLanguageOf(question, passage));
      const needsSharedTerm = (passage: Passage): boolean => sameLanguagePassages.includes(passage);
      let output = '';
      for await (const delta of model.streamText([
        { role: 'system', content: ANSWER_PROMPT },
        { role: 'user', content },
      ])) {
        output += delta;
        if (output.length > MAX_OUTPUT_LENGTH)
          throw new Error(`Answer exceeds ${MAX_OUTPUT_LENGTH} characters`);
        yield parseCitedParagraphs(output, passages, needsSharedTerm);
      }
      // Reporting this as "nothing found" would be false, and would spend one of the user's questions.
      if (
        !output.includes(NO_ANSWER) &&
        parseCitedParagraphs(output, passages, needsSharedTerm).length === 0
      ) {
        throw new Error(`Answer of ${output.length} characters has no valid citation`);
      }
    },
  };
}
