import { CHAT_MESSAGES, type CitedParagraph } from '@cuebook/core/chat';
import { getSourcePath } from '@cuebook/core/paths';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../../context';
import { readUser, refundUsage } from '../usage/meters';
import {
  getMessageCollection,
  omitParagraphsCiting,
  storedAnswerSchema,
  toAnswerFields,
  type StoredAnswer,
} from './chatStore';

const EXPIRED_ANSWER_BATCH_SIZE = 200;

export interface AnswerAttempt {
  userId: string;
  answerId: string;
  attemptId: string;
}

type AnswerUpdate = (
  transaction: Transaction,
  reference: DocumentReference,
  attempt: NonNullable<StoredAnswer['attempt']>,
) => Promise<void>;

/** Returns false, without calling `update`, when the answer was deleted, finished or started again. */
function updateAnswer(
  context: ServerContext,
  { userId, answerId, attemptId }: AnswerAttempt,
  update: AnswerUpdate,
): Promise<boolean> {
  const reference = getMessageCollection(context, userId).doc(answerId);
  return context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const attempt = snapshot.exists ? storedAnswerSchema.parse(snapshot.data()).attempt : null;
    if (attempt?.id !== attemptId) return false;
    await update(transaction, reference, attempt);
    return true;
  });
}

/** A source can be deleted, and purged from the chats, while an answer that cites it is generated. */
async function omitDeletedSources(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  paragraphs: CitedParagraph[],
): Promise<CitedParagraph[]> {
  const references = toAnswerFields(paragraphs).sourceIds.map((sourceId) =>
    context.firestore.doc(getSourcePath({ userId, sourceId })),
  );
  const sources = references.length > 0 ? await transaction.getAll(...references) : [];
  return omitParagraphsCiting(
    paragraphs,
    sources.filter(({ exists }) => !exists).map(({ id }) => id),
  );
}

/** Returns false when nobody waits for this attempt any more. */
export function savePartialAnswer(
  context: ServerContext,
  attempt: AnswerAttempt,
  paragraphs: CitedParagraph[],
): Promise<boolean> {
  return updateAnswer(context, attempt, async (transaction, reference) => {
    const keptParagraphs = await omitDeletedSources(
      context,
      transaction,
      attempt.userId,
      paragraphs,
    );
    transaction.update(reference, toAnswerFields(keptParagraphs));
  });
}

export async function finishAnswer(
  context: ServerContext,
  attempt: AnswerAttempt,
  paragraphs: CitedParagraph[],
  followUps: string[],
): Promise<void> {
  await updateAnswer(context, attempt, async (transaction, reference) => {
    const keptParagraphs = await omitDeletedSources(
      context,
      transaction,
      attempt.userId,
      paragraphs,
    );
    const emptyStatus = paragraphs.length > 0 ? 'removed' : 'declined';
    transaction.update(reference, {
      ...toAnswerFields(keptParagraphs),
      followUps: keptParagraphs.length === paragraphs.length ? followUps : [],
      status: keptParagraphs.length > 0 ? 'complete' : emptyStatus,
      attempt: null,
    });
  });
}

/** Discards any partial text and refunds the question, once. */
export async function failAnswer(context: ServerContext, attempt: AnswerAttempt): Promise<void> {
  await updateAnswer(context, attempt, async (transaction, reference, { charge }) => {
    refundUsage(context, transaction, await readUser(context, attempt.userId, transaction), charge);
    transaction.update(reference, { ...toAnswerFields([]), status: 'failed', attempt: null });
  });
}

/** For answers whose instance crashed or timed out before it could fail them itself. */
export async function failExpiredAnswers(context: ServerContext): Promise<void> {
  const snapshot = await context.firestore
    .collectionGroup(CHAT_MESSAGES)
    .where('attempt.deadlineAt', '<', context.getNowMs())
    .limit(EXPIRED_ANSWER_BATCH_SIZE)
    .get();
  await Promise.all(
    snapshot.docs.map(async (document) => {
      const userId = document.ref.parent.parent?.id;
      const { attempt } = storedAnswerSchema.parse(document.data());
      if (userId && attempt)
        await failAnswer(context, { userId, answerId: document.id, attemptId: attempt.id });
    }),
  );
}
