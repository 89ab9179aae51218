import type { SourceContent } from '@cuebook/core/content';
import { CuebookError, hasErrorCode } from '@cuebook/core/errors';
import {
  getResultPath,
  getSourceCollectionPath,
  getUserCollectionPath,
  type SourceAddress,
} from '@cuebook/core/paths';
import { applyTranscriptEdit, type TranscriptEdit } from '@cuebook/core/transcriptEdits';
import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context';
import type { Caller } from '../../runtime/serverModule';
import {
  assertSourceReady,
  markContentChanged,
  readSource,
  readSourceContent,
  runSourceTransaction,
} from '../content/sourceStore';
import { isTranscriptTooLong } from '../pipeline/requirements';
import { indexSource } from '../search/indexSource';
import { startTranslation } from '../translation/startTranslation';
import { propagateCorrectionTask } from './tasks';

/** Writes the documents whose reference differs between `before` and `after`. */
function writeChanges(
  { firestore }: ServerContext,
  transaction: Transaction,
  address: SourceAddress,
  before: SourceContent,
  after: SourceContent,
): void {
  for (const name of ['speakers', 'segmentPages', 'translationPages'] as const) {
    const collection = firestore.collection(getSourceCollectionPath(address, name));
    const unchangedDocuments = new Set<object>(before[name]);
    const remainingIds = new Set(after[name].map(({ id }) => id));
    for (const document of after[name]) {
      if (!unchangedDocuments.has(document)) transaction.set(collection.doc(document.id), document);
    }
    for (const { id } of before[name]) {
      if (!remainingIds.has(id)) transaction.delete(collection.doc(id));
    }
  }
  if (after.notes && after.notes !== before.notes)
    transaction.set(firestore.doc(getResultPath(address, 'notes')), after.notes);
}

/** The user's own versions of action items name an owner too. Reads, so it precedes all writes. */
async function reassignActionItemEdits(
  { firestore }: ServerContext,
  transaction: Transaction,
  { userId, sourceId }: SourceAddress,
  { speakerId, targetSpeakerId }: Extract<TranscriptEdit, { type: 'mergeSpeakers' }>,
): Promise<void> {
  const snapshot = await transaction.get(
    firestore
      .collection(getUserCollectionPath(userId, 'actionItemEdits'))
      .where('sourceId', '==', sourceId)
      .where('ownerSpeakerId', '==', speakerId),
  );
  for (const { ref } of snapshot.docs) transaction.update(ref, { ownerSpeakerId: targetSpeakerId });
}

function assertLengthAllowed({ segmentPages }: SourceContent, durationSec: number): void {
  const segments = segmentPages.flatMap((page) => page.segments);
  if (!isTranscriptTooLong(segments, durationSec)) return;
  throw new CuebookError('invalid_request', `Corrected text is too long for ${durationSec} s`, {
    userMessage: 'That would make the transcript far longer than the recording. Shorten the text.',
  });
}

export async function editTranscript(
  context: ServerContext,
  { userId }: Caller,
  { sourceId, edit }: { sourceId: string; edit: TranscriptEdit },
): Promise<Record<string, never>> {
  const address = { userId, sourceId };
  await runSourceTransaction(context, address, async (transaction, source) => {
    assertSourceReady(source);
    // Every content write also writes the source document, so its lock covers these reads.
    const before = await readSourceContent(context, address);
    const after = applyTranscriptEdit(before, edit);
    if (edit.type === 'correctText') assertLengthAllowed(after, source.durationSec);
    if (edit.type === 'mergeSpeakers' && after !== before)
      await reassignActionItemEdits(context, transaction, address, edit);
    writeChanges(context, transaction, address, before, after);
    markContentChanged(context, transaction, address, {
      speakerCount: after.speakers.length,
      ...(edit.type === 'correctText' && {
        notesUpdate: { status: 'needed', changedAt: context.getNowMs() },
      }),
    });
  });
  await context.taskQueue.enqueueTask(propagateCorrectionTask, address, randomUUID());
  return {};
}

/** Brings the search index and the current translation up to date with the stored transcript. */
export async function propagateCorrection(
  context: ServerContext,
  address: SourceAddress,
): Promise<void> {
  try {
    await indexSource(context, address);
    const { targetLang } = await readSource(context, address);
    if (targetLang) await startTranslation(context, address, targetLang);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}
