import type { SourceAddress } from '@cuebook/core/paths';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerContext } from '../../context';
import { logError } from '../../runtime/log';

/** Later invocations take the rest. */
const SWEEP_BATCH_SIZE = 500;

/**
 * Calls `sweepDocument` for each document whose `deadlineAt` has passed, in every source's
 * collection named `collectionId`. One failing document does not block the others.
 */
export async function sweepOverdueDocuments(
  context: ServerContext,
  collectionId: string,
  sweepDocument: (address: SourceAddress, document: QueryDocumentSnapshot) => Promise<void>,
): Promise<void> {
  const snapshot = await context.firestore
    .collectionGroup(collectionId)
    .where('deadlineAt', '<=', context.getNowMs())
    .limit(SWEEP_BATCH_SIZE)
    .get();
  for (const document of snapshot.docs) {
    const [, userId = '', , sourceId = ''] = document.ref.path.split('/');
    try {
      await sweepDocument({ userId, sourceId }, document);
    } catch (error) {
      logError('Overdue document was not swept', error, { path: document.ref.path });
    }
  }
}
