import { z } from 'zod';
import { idSchema } from './ids';
import { getUserPath } from './paths';

export const MAX_QUESTION_LENGTH = 1000;

export const chatScopeSchema = z.discriminatedUnion('scope', [
  z.object({ scope: z.literal('library') }),
  z.object({ scope: z.literal('source'), sourceId: idSchema }),
  z.object({ scope: z.literal('collection'), collectionId: idSchema }),
]);
export type ChatScope = z.infer<typeof chatScopeSchema>;

export const chatThreadSchema = z.object({
  id: z.string(),
  userId: z.string(),
  scope: z.enum(['library', 'source', 'collection']),
  sourceId: z.string().nullable(),
  collectionId: z.string().nullable(),
  /** The first question. */
  title: z.string(),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type ChatThread = z.infer<typeof chatThreadSchema>;

export type ThreadScope = Pick<ChatThread, 'scope' | 'sourceId' | 'collectionId'>;

export function toThreadScope(scope: ChatScope): ThreadScope {
  return { sourceId: null, collectionId: null, ...scope };
}

export function isSameScope(first: ThreadScope, second: ThreadScope): boolean {
  return first.sourceId === second.sourceId && first.collectionId === second.collectionId;
}

/** `paragraphIndex` is the line of the message's text that the citation supports. */
const citationSchema = z.object({
  sourceId: z.string(),
  startMs: z.number(),
  paragraphIndex: z.number(),
});
export type Citation = z.infer<typeof citationSchema>;

export const chatMessageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  role: z.enum(['user', 'assistant']),
  /** An answer has one line per paragraph, in which `**` marks bold text. */
  text: z.string(),
  citations: z.array(citationSchema),
  /**
   * A question is always `complete`. `declined`: nothing in scope answers it. `removed`: every
   * source that the answer cited was deleted.
   */
  status: z.enum(['answering', 'complete', 'declined', 'failed', 'removed']),
  followUps: z.array(z.string()),
  createdAt: z.number(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const CHAT_MESSAGES = 'chatMessages';

/** The messages of all threads share one collection, so one query finds those that cite a source. */
export function getChatMessagesPath(userId: string): string {
  return `${getUserPath(userId)}/${CHAT_MESSAGES}`;
}

export function getAnswerId(questionId: string): string {
  return `${questionId}:answer`;
}

export interface CitedParagraph {
  text: string;
  citations: Omit<Citation, 'paragraphIndex'>[];
}

export type AnswerBody = Pick<ChatMessage, 'text' | 'citations'>;

export function splitParagraphs({ text, citations }: AnswerBody): CitedParagraph[] {
  if (text === '') return [];
  return text.split('\n').map((line, index) => ({
    text: line,
    citations: citations.filter(({ paragraphIndex }) => paragraphIndex === index),
  }));
}

export function joinParagraphs(paragraphs: CitedParagraph[]): AnswerBody {
  return {
    text: paragraphs.map(({ text }) => text.replace(/\s+/g, ' ')).join('\n'),
    citations: paragraphs.flatMap(({ citations }, paragraphIndex) =>
      citations.map(({ sourceId, startMs }) => ({ sourceId, startMs, paragraphIndex })),
    ),
  };
}
