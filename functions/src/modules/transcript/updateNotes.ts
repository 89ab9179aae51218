import { hasErrorCode } from '@cuebook/core/errors';
import { getResultPath, getSourcePath } from '@cuebook/core/paths';
import { getNotesUpdateStatus, type Source } from '@cuebook/core/source';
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
import { countRequest, getLimitReference } from '../usage/requestLimits';
import { updateNotesTask, type NotesRequest } from './tasks';

/** An update costs model time and no minutes. */
const MAX_HOURLY_UPDATE_COUNT = 10;

function isRunning({ notesUpdate }: Source, { requestedAt }: NotesRequest): boolean {
  return notesUpdate?.status === 'running' && notesUpdate.changedAt === requestedAt;
}

/** A correction sets the status to `needed` again; the request's notes are still the newest then. */
function isAwaited(source: Source, request: NotesRequest): boolean {
  return isRunning(source, request) || source.notesUpdate?.status === 'needed';
}

function failNotesUpdate(context: ServerContext, request: NotesRequest): Promise<void> {
  return runSourceTransaction(context, request, (transaction, source) => {
    if (!isRunning(source, request)) return;
    transaction.update(context.firestore.doc(getSourcePath(request)), {
      notesUpdate: { status: 'failed', changedAt: context.getNowMs() },
    });
  });
}

/** A request during a running update joins that update. */
export async function requestNotesUpdate(
  context: ServerContext,
  { userId }: Caller,
  { sourceId }: { sourceId: string },
): Promise<Record<string, never>> {
  const address = { userId, sourceId };
  if (getNotesUpdateStatus(await readSource(context, address), context.getNowMs()) !== 'running') {
    await countRequest(context, {
      reference: getLimitReference(context, userId, 'notesUpdates'),
      maxRequestCount: MAX_HOURLY_UPDATE_COUNT,
      refusalMessage: "You've updated a lot of notes in one hour.",
      // The phone's write queue repeats a `rate_limited` call, which would block later edits.
      refusalCode: 'invalid_request',
    });
  }
  const requestedAt = await runSourceTransaction(context, address, (transaction, source) => {
    assertSourceReady(source);
    const nowMs = context.getNowMs();
    if (source.notesUpdate && getNotesUpdateStatus(source, nowMs) === 'running')
      return source.notesUpdate.changedAt;
    transaction.update(context.firestore.doc(getSourcePath(address)), {
      notesUpdate: { status: 'running', changedAt: nowMs },
    });
    return nowMs;
  });
  const request = { ...address, requestedAt };
  try {
    await context.taskQueue.enqueueTask(updateNotesTask, request, Object.values(request).join(':'));
  } catch (error) {
    await failNotesUpdate(context, request);
    throw error;
  }
  return {};
}

async function rewriteNotes(context: ServerContext, request: NotesRequest): Promise<void> {
  const source = await readSource(context, request);
  if (!isAwaited(source, request)) return;
  const [content, chapters] = await Promise.all([
    readSourceContent(context, request),
    readChapters(context, request),
  ]);
  const notes = await generateNotes(context, {
    source,
    speakers: content.speakers,
    segments: content.segmentPages.flatMap((page) => page.segments),
    frames: content.frames,
    chapters,
  });
  await runSourceTransaction(context, request, (transaction, currentSource) => {
    if (!isAwaited(currentSource, request)) return;
    transaction.set(context.firestore.doc(getResultPath(request, 'notes')), notes);
    const fields = isRunning(currentSource, request) ? { notesUpdate: null } : {};
    markContentChanged(context, transaction, request, fields);
  });
}

/** On failure the earlier notes stay. */
export async function updateNotes(
  context: ServerContext,
  request: NotesRequest,
  attempt: TaskAttempt,
): Promise<void> {
  try {
    await rewriteNotes(context, request);
    await indexSource(context, request);
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return;
    if (attempt.isFinal) await failNotesUpdate(context, request);
    throw error;
  }
}
