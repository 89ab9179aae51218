import {
  getSourcePath,
  getUserCollectionPath,
  type SourceAddress,
  type UserCollection,
} from '@cuebook/core/paths';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { logError } from '../../runtime/log';
import type { Caller } from '../../runtime/serverModule';
import { removeSourceFromChats } from '../chat/removeSourceFromChats';
import {
  FINAL_PURGE_DELAY_MS,
  getSourceTombstonePath,
  SOURCE_TOMBSTONES,
  TOMBSTONE_LIFETIME_MS,
} from '../content/tombstones';
import { getSourcePrefix } from '../pipeline/objectKeys';
import { admitRuns } from '../pipeline/runQueue';
import { getRunReference } from '../pipeline/runStore';
import { removeSourceFromIndex } from '../search/indexSource';

const PURGE_BATCH_SIZE = 500;

/** The owner's collections whose documents have a `sourceId`. */
const DEPENDENT_COLLECTIONS: UserCollection[] = [
  'bookmarks',
  'actionItemEdits',
  'cardEdits',
  'reviews',
  'decks',
];

const tombstoneSchema = z.object({ userId: z.string(), sourceId: z.string() });

/** From this commit on, every source transaction fails. A charge stays: text is readable early. */
async function markSourceDeleted(context: ServerContext, address: SourceAddress): Promise<void> {
  const { firestore } = context;
  const nowMs = context.getNowMs();
  await firestore
    .batch()
    .set(firestore.doc(getSourceTombstonePath(address)), {
      ...address,
      purgeAt: nowMs + FINAL_PURGE_DELAY_MS,
      expireAt: Timestamp.fromMillis(nowMs + TOMBSTONE_LIFETIME_MS),
    })
    .delete(firestore.doc(getSourcePath(address)))
    .delete(getRunReference(context, address))
    .commit();
}

async function deleteDependentDocuments(
  context: ServerContext,
  { userId, sourceId }: SourceAddress,
  collection: UserCollection,
): Promise<void> {
  const snapshot = await context.firestore
    .collection(getUserCollectionPath(userId, collection))
    .where('sourceId', '==', sourceId)
    .select()
    .get();
  await Promise.all(snapshot.docs.map((document) => document.ref.delete()));
}

/** Idempotent. One failing part does not block the others. */
async function purgeSource(context: ServerContext, address: SourceAddress): Promise<void> {
  const { firestore } = context;
  const results = await Promise.allSettled([
    context.storage.deletePrefix(getSourcePrefix(address)),
    removeSourceFromIndex(context, address),
    removeSourceFromChats(context, address),
    firestore.recursiveDelete(firestore.doc(getSourcePath(address))),
    ...DEPENDENT_COLLECTIONS.map((name) => deleteDependentDocuments(context, address, name)),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** Purges before it answers, so the files are unreachable once the call has returned. */
export async function deleteSource(
  context: ServerContext,
  { userId }: Caller,
  { sourceId }: { sourceId: string },
): Promise<Record<string, never>> {
  const address = { userId, sourceId };
  await markSourceDeleted(context, address);
  // The deletion is now irreversible and the sweeper completes it, so the call succeeds.
  try {
    await purgeSource(context, address);
    await admitRuns(context, userId);
  } catch (error) {
    logError('Source purge is incomplete', error, address);
  }
  return {};
}

/** Repeats each purge until one that began after `FINAL_PURGE_DELAY_MS` has succeeded. */
export async function repeatSourcePurges(context: ServerContext): Promise<void> {
  const tombstones = await context.firestore
    .collection(SOURCE_TOMBSTONES)
    .where('purgeAt', '<=', context.getNowMs())
    .limit(PURGE_BATCH_SIZE)
    .get();
  for (const tombstone of tombstones.docs) {
    try {
      await purgeSource(context, tombstoneSchema.parse(tombstone.data()));
      await tombstone.ref.update({ purgeAt: null });
    } catch (error) {
      logError('Source purge is incomplete', error, { tombstoneId: tombstone.id });
    }
  }
}
