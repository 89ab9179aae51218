import type { ServerContext } from '../../context';
import { runSourceTransaction } from '../content/sourceStore';
import { getSyncReference, readSync, type StoredSync } from './syncStore';
import type { SyncPayload } from './tasks';

/** The run has ended, or a newer run or a later delivery has taken over the page. */
export class SupersededError extends Error {}

/** One delivery's exclusive access to a sync document. */
export interface SyncAttempt {
  /** The document as this attempt last wrote it. */
  getSync(): StoredSync;
  /** Throws `SupersededError` instead of writing once the attempt has lost its access. */
  saveFields(fields: Partial<StoredSync>): Promise<void>;
}

export async function startSyncAttempt(
  context: ServerContext,
  { userId, sourceId, runId }: SyncPayload,
): Promise<SyncAttempt> {
  const address = { userId, sourceId };

  function updateSync(
    getFields: (current: StoredSync) => Partial<StoredSync>,
  ): Promise<StoredSync> {
    return runSourceTransaction(context, address, async (transaction) => {
      const current = await readSync(context, address, transaction);
      if (current?.runId !== runId || current.status !== 'sending') {
        throw new SupersededError(`Run ${runId} is no longer active`);
      }
      const updated = { ...current, ...getFields(current), updatedAt: context.getNowMs() };
      transaction.set(getSyncReference(context, address), updated);
      return updated;
    });
  }

  let sync = await updateSync(({ attemptCount }) => ({ attemptCount: attemptCount + 1 }));
  return {
    getSync: () => sync,
    async saveFields(fields) {
      sync = await updateSync(({ attemptCount }) => {
        if (attemptCount === sync.attemptCount) return fields;
        throw new SupersededError(`Attempt ${attemptCount} replaced attempt ${sync.attemptCount}`);
      });
    },
  };
}
