import type { Passage, Retrieval } from '../analysis/retrieval/passage';
import type { QuestionText } from '../analysis/retrieval/question';

/** An earlier question of the thread with the answer that it got. */
export interface Exchange {
  question: string;
  answer: string;
}

export interface Conversation {
  question: string;
  /** Oldest first. */
  history: Exchange[];
}

export interface AnswerParagraph {
  text: string;
  /** At least one. `startMs` is the moment within the passage that supports the text. */
  citations: { passage: Passage; startMs: number }[];
}

export interface AnswerGenerator {
  /** What to search for: the question, completed from the conversation when it is a follow-up. */
  resolveQuestion(conversation: Conversation): Promise<QuestionText>;
  /**
   * Yields the whole answer so far, each time that it changes. The last value is the answer; no
   * value or no paragraph means that the passages do not answer the question.
   */
  generateAnswer(
    conversation: Conversation,
    retrieval: Retrieval,
  ): AsyncIterable<AnswerParagraph[]>;
}
