import { ANSWER_TIMEOUT_MS, type AskRequest } from '@cuebook/core/api/chat';
import {
  chatThreadSchema,
  getAnswerId,
  isSameScope,
  toThreadScope,
  type ChatMessage,
  type ChatThread,
  type Citation,
} from '@cuebook/core/chat';
import { CuebookError } from '@cuebook/core/errors';
import { getSourcePath } from '@cuebook/core/paths';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context';
import { chargeUsage, readUser } from '../usage/meters';
import type { AnswerAttempt } from './answerWrites';
import {
  getMessageCollection,
  getThreadCollection,
  storedAnswerSchema,
  type StoredAnswer,
} from './chatStore';

/** Twenty simultaneous questions of one user all wait for the same user document. */
const MAX_TRANSACTION_ATTEMPTS = 12;

export interface StartedAnswer {
  attempt: AnswerAttempt;
  createdAt: number;
  /** What the answer that is being replaced cited. */
  replacedCitations: Citation[];
}

function needsAnswer(
  previous: StoredAnswer,
  { shouldRegenerate }: AskRequest,
  nowMs: number,
): boolean {
  if (previous.attempt) return previous.attempt.deadlineAt <= nowMs;
  return previous.status === 'failed' || shouldRegenerate;
}

/**
 * Charges one message and stores the question with an empty answer, in one transaction. Returns
 * null for a repeated request whose answer is finished or still being generated.
 */
export function startAnswer(
  context: ServerContext,
  userId: string,
  request: AskRequest,
): Promise<StartedAnswer | null> {
  const { firestore } = context;
  const { threadId, questionId, question } = request;
  const scope = toThreadScope(request.scope);
  const threadReference = getThreadCollection(context, userId).doc(threadId);
  const answerReference = getMessageCollection(context, userId).doc(getAnswerId(questionId));

  return firestore.runTransaction(
    async (transaction) => {
      const [threadSnapshot, answerSnapshot, sourceSnapshot] = await transaction.getAll(
        threadReference,
        answerReference,
        // Orders this transaction before the source's deletion, whose purge then finds the thread.
        ...(scope.sourceId
          ? [firestore.doc(getSourcePath({ userId, sourceId: scope.sourceId }))]
          : []),
      );
      if (sourceSnapshot?.exists === false) {
        throw new CuebookError('not_found', `Source ${scope.sourceId} does not exist`);
      }
      const nowMs = context.getNowMs();
      const thread: ChatThread = threadSnapshot?.exists
        ? chatThreadSchema.parse(threadSnapshot.data())
        : { id: threadId, userId, ...scope, title: question, createdAt: nowMs, updatedAt: nowMs };
      const previous = answerSnapshot?.exists
        ? storedAnswerSchema.parse(answerSnapshot.data())
        : null;
      if (!isSameScope(thread, scope) || (previous && previous.threadId !== threadId)) {
        throw new CuebookError(
          'invalid_request',
          `scope or questionId does not belong to thread ${threadId}`,
        );
      }
      if (previous && !needsAnswer(previous, request, nowMs)) return null;

      const user = await readUser(context, userId, transaction);
      // An attempt that crashed was never refunded, so its charge pays for this one.
      const charge =
        previous?.attempt?.charge ?? chargeUsage(context, transaction, user, 'chatMessages', 1);
      // Strictly increasing within a thread, whatever the clocks of two instances say.
      const createdAt = previous?.createdAt ?? Math.max(nowMs, thread.updatedAt + 1);
      const attempt = { id: randomUUID(), deadlineAt: nowMs + ANSWER_TIMEOUT_MS, charge };
      const message = { threadId, citations: [], followUps: [], createdAt };
      const questionMessage: ChatMessage = {
        ...message,
        id: questionId,
        role: 'user',
        text: question,
        status: 'complete',
      };
      const answerMessage: StoredAnswer = {
        ...message,
        id: answerReference.id,
        role: 'assistant',
        text: '',
        status: 'answering',
        sourceIds: [],
        attempt,
      };
      transaction.set(threadReference, {
        ...thread,
        updatedAt: Math.max(nowMs, createdAt, thread.updatedAt),
      });
      transaction.set(getMessageCollection(context, userId).doc(questionId), questionMessage);
      transaction.set(answerReference, answerMessage);
      return {
        attempt: { userId, answerId: answerReference.id, attemptId: attempt.id },
        createdAt,
        replacedCitations: previous?.citations ?? [],
      };
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
  );
}
