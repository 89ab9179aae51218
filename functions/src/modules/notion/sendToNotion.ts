import type { NotionSync } from '@cuebook/core/api/notion';
import { CuebookError } from '@cuebook/core/errors';
import type { ExportOptions } from '@cuebook/core/export/options';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context';
import type { Caller } from '../../runtime/serverModule';
import { assertSourceReady, runSourceTransaction } from '../content/sourceStore';
import { assertFeatureIncluded, readUser } from '../usage/meters';
import { readConnection } from './connectionStore';
import { ConnectionLostError } from './notionClient';
import { describeSync, getSyncReference, readSync, type StoredSync } from './syncStore';
import { syncNotionPageTask } from './tasks';

const NO_PAGE = {
  pageId: null,
  pageUrl: null,
  pageTitle: null,
  pendingParentId: null,
  botIds: [],
  sentAt: null,
};

export async function sendToNotion(
  context: ServerContext,
  { userId }: Caller,
  { sourceId, options }: { sourceId: string; options: ExportOptions },
): Promise<{ sync: NotionSync }> {
  assertFeatureIncluded(context, await readUser(context, userId), 'notion');
  const connection = await readConnection(context, userId);
  if (!connection?.tokens) throw new ConnectionLostError(userId);
  if (!connection.parentPage) {
    throw new CuebookError('not_ready', `User ${userId} has chosen no Notion parent page`, {
      userMessage: 'Choose the Notion page where your notes should go.',
    });
  }

  const address = { userId, sourceId };
  const sync = await runSourceTransaction(context, address, async (transaction, source) => {
    assertSourceReady(source);
    const previous = await readSync(context, address, transaction);
    if (previous && describeSync(context, previous).status === 'sending') return previous;
    const started: StoredSync = {
      ...(previous ?? NO_PAGE),
      status: 'sending',
      progress: 0,
      failure: null,
      runId: randomUUID(),
      attemptCount: 0,
      updatedAt: context.getNowMs(),
    };
    transaction.set(getSyncReference(context, address), started);
    return started;
  });
  // Repeating this for a run in progress is harmless, and repairs an earlier failure to enqueue.
  const { runId } = sync;
  await context.taskQueue.enqueueTask(syncNotionPageTask, { ...address, runId, options }, runId);
  return { sync: describeSync(context, sync) };
}

export async function getSync(
  context: ServerContext,
  { userId }: Caller,
  { sourceId }: { sourceId: string },
): Promise<{ sync: NotionSync | null }> {
  const sync = await readSync(context, { userId, sourceId });
  return { sync: sync && describeSync(context, sync) };
}
