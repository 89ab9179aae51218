import { splitParagraphs } from '@cuebook/core/chat';
import type { SourceAddress } from '@cuebook/core/paths';
import type { ServerContext } from '../../context';
import {
  getMessageCollection,
  getThreadCollection,
  omitParagraphsCiting,
  storedAnswerSchema,
  toAnswerFields,
} from './chatStore';
import { deleteThread } from './deleteThread';

/** Deletes the source's own threads and, in other threads, every paragraph that cites it. Idempotent. */
export async function removeSourceFromChats(
  context: ServerContext,
  { userId, sourceId }: SourceAddress,
): Promise<void> {
  const threads = await getThreadCollection(context, userId)
    .where('sourceId', '==', sourceId)
    .get();
  for (const thread of threads.docs)
    await deleteThread(context, { userId }, { threadId: thread.id });

  await context.firestore.runTransaction(async (transaction) => {
    const answers = await transaction.get(
      getMessageCollection(context, userId).where('sourceIds', 'array-contains', sourceId),
    );
    for (const snapshot of answers.docs) {
      const answer = storedAnswerSchema.parse(snapshot.data());
      const paragraphs = omitParagraphsCiting(splitParagraphs(answer), [sourceId]);
      const isEmptied = paragraphs.length === 0 && answer.status === 'complete';
      transaction.update(snapshot.ref, {
        ...toAnswerFields(paragraphs),
        followUps: [],
        status: isEmptied ? 'removed' : answer.status,
      });
    }
  });
}
