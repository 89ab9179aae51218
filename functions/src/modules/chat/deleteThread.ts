import type { ServerContext } from '../../context';
import type { Caller } from '../../runtime/serverModule';
import { getMessageCollection, getThreadCollection } from './chatStore';

/** Idempotent. */
export async function deleteThread(
  context: ServerContext,
  { userId }: Caller,
  { threadId }: { threadId: string },
): Promise<Record<string, never>> {
  await context.firestore.runTransaction(async (transaction) => {
    const messages = await transaction.get(
      getMessageCollection(context, userId).where('threadId', '==', threadId).select(),
    );
    for (const message of messages.docs) transaction.delete(message.ref);
    transaction.delete(getThreadCollection(context, userId).doc(threadId));
  });
  return {};
}
