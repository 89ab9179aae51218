import { hasErrorCode } from '@cuebook/core/errors';
import { idSchema } from '@cuebook/core/ids';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { DocumentChange, DocumentTrigger } from '../../runtime/serverModule';
import { readSource } from '../content/sourceStore';
import { indexSource } from './indexSource';

// The phone writes titles and bookmarks directly. Each trigger indexes what is
// stored now, so repeated and unordered deliveries give the same index.

const addressSchema = z.object({ userId: z.string(), sourceId: idSchema });

function hasChanged({ before, after }: DocumentChange, field: string): boolean {
  return before?.[field] !== after?.[field];
}

/** `sourceId` is client input for a bookmark; an ID that names no source is ignored. */
async function updateIndex(
  context: ServerContext,
  change: DocumentChange,
  sourceId: unknown,
): Promise<void> {
  const { data: address } = addressSchema.safeParse({ userId: change.params.userId, sourceId });
  if (!address) return;
  try {
    // The pipeline indexes a source that is not ready yet.
    if ((await readSource(context, address)).status === 'ready')
      await indexSource(context, address);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}

export const sourceTrigger: DocumentTrigger = {
  name: 'indexChangedSource',
  documentPattern: 'users/{userId}/sources/{sourceId}',
  async handle(context, change) {
    if (!change.before || change.after?.status !== 'ready') return;
    // The status covers a client write between the pipeline's indexing and its last step.
    if (['title', 'targetLang', 'status'].some((field) => hasChanged(change, field))) {
      await updateIndex(context, change, change.params.sourceId);
    }
  },
};

export const bookmarkTrigger: DocumentTrigger = {
  name: 'indexBookmarkNote',
  documentPattern: 'users/{userId}/bookmarks/{bookmarkId}',
  async handle(context, change) {
    const { before, after } = change;
    if (before?.note || after?.note)
      await updateIndex(context, change, (after ?? before)?.sourceId);
  },
};
