import { z } from 'zod';
import { chatScopeSchema, MAX_QUESTION_LENGTH } from '../chat';
import { idSchema } from '../ids';
import { defineEndpoint, emptySchema } from './endpoint';

/** An answer that takes longer fails, and its question is refunded. */
export const ANSWER_TIMEOUT_MS = 150_000;

const askRequestSchema = z.object({
  /** Chosen by the phone. The first question creates the thread and fixes its scope. */
  threadId: idSchema,
  /** Chosen by the phone, so that a repeated request is not charged twice. */
  questionId: idSchema,
  scope: chatScopeSchema,
  question: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
  /** Replaces a finished answer to the same `questionId`. A failed one is always replaced. */
  shouldRegenerate: z.boolean().default(false),
});
export type AskRequest = z.infer<typeof askRequestSchema>;

/** Responds when the answer is final. The phone watches the message document for its text. */
export const askEndpoint = defineEndpoint('/chat/ask', askRequestSchema, emptySchema);

export const deleteThreadEndpoint = defineEndpoint(
  '/chat/delete',
  z.object({ threadId: idSchema }),
  emptySchema,
);
