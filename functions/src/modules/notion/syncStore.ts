import { notionSyncSchema, type NotionSync } from '@cuebook/core/api/notion';
import { getSourcePath, type SourceAddress } from '@cuebook/core/paths';
import { MINUTE_MS } from '@cuebook/core/time';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../../context';

/** Longer than the longest wait for a `Retry-After`. */
const STALL_TIMEOUT_MS = 10 * MINUTE_MS;

const storedSyncSchema = notionSyncSchema.extend({
  /** Identifies one tap on Send. */
  runId: z.string(),
  /** The deliveries of the run so far. Only the latest one may write. */
  attemptCount: z.number(),
  pageId: z.string().nullable(),
  /** The title that Cuebook last gave the page; any other title is the user's. */
  pageTitle: z.string().nullable(),
  /** Set while a request to create the page under this parent may have succeeded unnoticed. */
  pendingParentId: z.string().nullable(),
  botIds: z.array(z.string()),
  updatedAt: z.number(),
});
export type StoredSync = z.infer<typeof storedSyncSchema>;

export function getSyncReference(
  context: ServerContext,
  address: SourceAddress,
): DocumentReference {
  return context.firestore.doc(`${getSourcePath(address)}/notionSyncs/page`);
}

export async function readSync(
  context: ServerContext,
  address: SourceAddress,
  transaction?: Transaction,
): Promise<StoredSync | null> {
  const reference = getSyncReference(context, address);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? storedSyncSchema.parse(snapshot.data()) : null;
}

/** What the app sees. A run whose task stopped without recording a failure counts as failed. */
export function describeSync(context: ServerContext, sync: StoredSync): NotionSync {
  const isStalled =
    sync.status === 'sending' && context.getNowMs() - sync.updatedAt > STALL_TIMEOUT_MS;
  return notionSyncSchema.parse(
    isStalled ? { ...sync, status: 'failed', failure: 'interrupted' } : sync,
  );
}
