import { getUserPath } from '@cuebook/core/paths';
import { DAY_MS } from '@cuebook/core/time';
import { Timestamp, type Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { logError } from '../../runtime/log';
import type { Caller } from '../../runtime/serverModule';
import { queryPurchases } from '../billing/purchases';
import {
  ACCOUNT_TOMBSTONES,
  FINAL_PURGE_DELAY_MS,
  getAccountTombstonePath,
  SOURCE_TOMBSTONES,
  TOMBSTONE_LIFETIME_MS,
} from '../content/tombstones';
import { queryPushDevices } from '../notifications/pushDevices';
import { disconnectNotion } from '../notion/disconnectNotion';
import { purgeAccountTask } from './tasks';
import { deleteAuthUser } from './userAccounts';

/** How long the Notion token is kept for revocation while Notion is unreachable. */
const REVOCATION_RETRY_PERIOD_MS = DAY_MS;

const tombstoneSchema = z.object({ deletedAt: z.number() });

/** Revokes access before it answers; `purgeAccount` removes the data afterwards. */
export async function deleteAccount(
  context: ServerContext,
  { userId }: Caller,
): Promise<Record<string, never>> {
  const { firestore } = context;
  const deletedAt = context.getNowMs();
  await firestore
    .batch()
    .set(firestore.doc(getAccountTombstonePath(userId)), {
      deletedAt,
      isPurged: false,
      expireAt: Timestamp.fromMillis(deletedAt + TOMBSTONE_LIFETIME_MS),
    })
    .delete(firestore.doc(getUserPath(userId)))
    .commit();
  // The deletion is now irreversible and `resumeAccountPurges` completes it, so the call succeeds.
  try {
    await deleteAuthUser(context, userId);
    await context.taskQueue.enqueueTask(purgeAccountTask, { userId }, userId);
  } catch (error) {
    logError('Account purge did not start', error, { userId });
  }
  return {};
}

async function deleteDocuments(query: Query): Promise<void> {
  const snapshot = await query.select().get();
  await Promise.all(snapshot.docs.map((document) => document.ref.delete()));
}

async function deleteNotionConnection(
  context: ServerContext,
  userId: string,
  elapsedMs: number,
): Promise<void> {
  try {
    await disconnectNotion(context, userId);
  } catch (error) {
    if (elapsedMs < REVOCATION_RETRY_PERIOD_MS) throw error;
    logError('Deleting the Notion token without revocation', error, { userId });
    await disconnectNotion({ ...context, notion: null }, userId);
  }
}

/** Idempotent. One failing part does not delay the others. Does nothing without a tombstone. */
export async function purgeAccount(
  context: ServerContext,
  { userId }: { userId: string },
): Promise<void> {
  const { firestore } = context;
  const tombstone = await firestore.doc(getAccountTombstonePath(userId)).get();
  if (!tombstone.exists) return;
  const elapsedMs = context.getNowMs() - tombstoneSchema.parse(tombstone.data()).deletedAt;

  const results = await Promise.allSettled([
    deleteAuthUser(context, userId),
    deleteNotionConnection(context, userId, elapsedMs),
    context.storage.deletePrefix(`${getUserPath(userId)}/`),
    firestore.recursiveDelete(firestore.doc(getUserPath(userId))),
    deleteDocuments(queryPushDevices(context, userId)),
    deleteDocuments(queryPurchases(context, userId)),
    deleteDocuments(firestore.collection(SOURCE_TOMBSTONES).where('userId', '==', userId)),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  if (elapsedMs >= FINAL_PURGE_DELAY_MS) await tombstone.ref.update({ isPurged: true });
}

/** Repeats each purge until one that began after `FINAL_PURGE_DELAY_MS` has succeeded. */
export async function resumeAccountPurges(context: ServerContext): Promise<void> {
  const tombstones = await context.firestore
    .collection(ACCOUNT_TOMBSTONES)
    .where('isPurged', '==', false)
    .get();
  for (const { id: userId } of tombstones.docs) {
    const deduplicationKey = `${userId}:${context.getNowMs()}`;
    await context.taskQueue.enqueueTask(purgeAccountTask, { userId }, deduplicationKey);
  }
}
