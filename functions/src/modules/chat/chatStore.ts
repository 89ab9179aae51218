import {
  chatMessageSchema,
  getChatMessagesPath,
  joinParagraphs,
  type CitedParagraph,
} from '@cuebook/core/chat';
import { getUserCollectionPath } from '@cuebook/core/paths';
import type { CollectionReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { chargeSchema } from '../usage/meters';

/** An assistant message with the fields that only the server uses. */
export const storedAnswerSchema = chatMessageSchema.extend({
  /** The cited sources, for the query that runs when one is deleted. */
  sourceIds: z.array(z.string()),
  /** Set while the answer is being generated. A write with another `id` is from an earlier attempt. */
  attempt: z.object({ id: z.string(), deadlineAt: z.number(), charge: chargeSchema }).nullable(),
});
export type StoredAnswer = z.infer<typeof storedAnswerSchema>;

export function getThreadCollection(context: ServerContext, userId: string): CollectionReference {
  return context.firestore.collection(getUserCollectionPath(userId, 'chatThreads'));
}

export function getMessageCollection(context: ServerContext, userId: string): CollectionReference {
  return context.firestore.collection(getChatMessagesPath(userId));
}

export function toAnswerFields(
  paragraphs: CitedParagraph[],
): Pick<StoredAnswer, 'text' | 'citations' | 'sourceIds'> {
  const body = joinParagraphs(paragraphs);
  return { ...body, sourceIds: [...new Set(body.citations.map(({ sourceId }) => sourceId))] };
}

/** A paragraph that also cites another source goes too, since its text can quote either. */
export function omitParagraphsCiting(
  paragraphs: CitedParagraph[],
  sourceIds: string[],
): CitedParagraph[] {
  return paragraphs.filter(
    ({ citations }) => !citations.some(({ sourceId }) => sourceIds.includes(sourceId)),
  );
}
