import { hasErrorCode } from '@cuebook/core/errors';
import { getResultPath, getSourcePath, type SourceAddress } from '@cuebook/core/paths';
import { getNotesUpdateStatus } from '@cuebook/core/source';
import type { ServerContext } from '../../context';
import type { Caller, TaskAttempt } from '../../runtime/serverModule';
import {
  assertSourceReady,
  markContentChanged,
  readSource,
  readSourceContent,
  runSourceTransaction,
} from '../content/sourceStore';
import { generateNotes } from '../notes/generateNotes';
import { readChapters } from '../pipeline/runStore';
import { indexSource } from '../search/indexSource';
import { updateNotesTask } from './tasks';

/** A request during a running update joins that update. */
export async function requestNotesUpdate(
  context: ServerContext,
  { userId }: Caller,
  { sourceId }: { sourceId: string },
): Promise<Record<string, never>> {
  const address = { userId, sourceId };
  const startedAt = await runSourceTransaction(context, address, (transaction, source) => {
    assertSourceReady(source);
    const nowMs = context.getNowMs();
    if (source.notesUpdate && getNotesUpdateStatus(source, nowMs) === 'running')
      return source.notesUpdate.changedAt;
    transaction.update(context.firestore.doc(getSourcePath(address)), {
      notesUpdate: { status: 'running', changedAt: nowMs },
    });
    return nowMs;
  });
  await context.taskQueue.enqueueTask(
    updateNotesTask,
    address,
    `${userId}:${sourceId}:${startedAt}`,
  );
  return {};
}

async function rewriteNotes(context: ServerContext, address: SourceAddress): Promise<void> {
  const [source, content, chapters] = await Promise.all([
    readSource(context, address),
    readSourceContent(context, address),
    readChapters(context, address),
  ]);
  const segments = content.segmentPages.flatMap((page) => page.segments);
  const notes = await generateNotes(context, {
    source,
    speakers: content.speakers,
    segments,
    frames: content.frames,
    chapters,
  });
  await runSourceTransaction(context, address, (transaction, { notesUpdate }) => {
    transaction.set(context.firestore.doc(getResultPath(address, 'notes')), notes);
    // A correction made during generation has set the status to `needed` again.
    const isCurrent =
      notesUpdate?.status === 'running' && notesUpdate.changedAt === source.notesUpdate?.changedAt;
    markContentChanged(context, transaction, address, isCurrent ? { notesUpdate: null } : {});
  });
  await indexSource(context, address);
}

/** On failure the earlier notes stay. */
export async function updateNotes(
  context: ServerContext,
  address: SourceAddress,
  attempt: TaskAttempt,
): Promise<void> {
  try {
    await rewriteNotes(context, address);
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return;
    if (attempt.isFinal) {
      await runSourceTransaction(context, address, (transaction) => {
        transaction.update(context.firestore.doc(getSourcePath(address)), {
          notesUpdate: { status: 'failed', changedAt: context.getNowMs() },
        });
      });
    }
    throw error;
  }
}
