import { CuebookError } from '@cuebook/core/errors';
import { UPLOAD_PART_SIZE_BYTES } from '@cuebook/core/limits';
import type { SourceAddress } from '@cuebook/core/paths';
import { DAY_MS } from '@cuebook/core/time';
import type { ServerContext } from '../../context';
import type { MultipartUpload, UploadedPart } from '../../ports/objectStorage';
import type { Caller } from '../../runtime/serverModule';
import { getOriginalKey, getSourcePrefix } from '../pipeline/objectKeys';
import type { PendingUpload } from '../pipeline/run';
import { admitRuns, createQueuedRun, QUEUED_SOURCE_FIELDS } from '../pipeline/runQueue';
import {
  readSourceState,
  runStateTransaction,
  updateRun,
  updateSource,
} from '../pipeline/runStore';
import { parseMediaKey } from './mediaUrls';

/** An upload counts as abandoned when the phone has not asked for its parts for this long. */
export const UPLOAD_TIMEOUT_MS = 7 * DAY_MS;
const PART_URL_LIFETIME_SEC = 6 * 60 * 60;

const REFUSED_SOURCE_FIELDS = { status: 'failed', errorCode: 'upload_refused' } as const;

interface MediaRequest {
  mediaKey: string;
}

function planParts(sizeBytes: number): UploadedPart[] {
  return Array.from({ length: Math.ceil(sizeBytes / UPLOAD_PART_SIZE_BYTES) }, (_, index) => ({
    partNumber: index + 1,
    sizeBytes: Math.min(UPLOAD_PART_SIZE_BYTES, sizeBytes - index * UPLOAD_PART_SIZE_BYTES),
  }));
}

/** A bucket's lifecycle rule can abort an upload. Without its ID, the next request starts over. */
async function clearExpiredUpload(
  context: ServerContext,
  address: SourceAddress,
  { key, uploadId }: MultipartUpload,
): Promise<void> {
  if ((await context.storage.listKeys(getSourcePrefix(address))).includes(key)) return;
  await runStateTransaction(context, address, (transaction, { run }) => {
    if (run.upload?.uploadId !== uploadId) return;
    updateRun(context, transaction, address, { upload: { ...run.upload, uploadId: null } });
  });
}

async function findMissingParts(
  context: ServerContext,
  address: SourceAddress,
  uploadId: string,
  sizeBytes: number,
): Promise<UploadedPart[]> {
  const upload = { key: getOriginalKey(address), uploadId };
  const storedParts = await context.storage.listParts(upload).catch(async (error: unknown) => {
    await clearExpiredUpload(context, address, upload);
    throw error;
  });
  const storedSizes = new Map(storedParts.map((part) => [part.partNumber, part.sizeBytes]));
  return planParts(sizeBytes).filter((part) => storedSizes.get(part.partNumber) !== part.sizeBytes);
}

/** True when an earlier request joined the parts and then failed before it queued the source. */
async function isFileStored(
  context: ServerContext,
  key: string,
  upload: PendingUpload,
): Promise<boolean> {
  return (await context.storage.getObjectSize(key)) === upload.sizeBytes;
}

/** Returns the source to `uploading`. Resolves to null when the upload has been completed. */
async function reopenUpload(
  context: ServerContext,
  address: SourceAddress,
  uploadId: string,
): Promise<string | null> {
  return runStateTransaction(context, address, (transaction, { source, run }) => {
    if (run.upload === null) return null;
    const upload = { ...run.upload, uploadId: run.upload.uploadId ?? uploadId };
    const deadlineAt = context.getNowMs() + UPLOAD_TIMEOUT_MS;
    updateRun(context, transaction, address, { upload, deadlineAt });
    if (source.status === 'failed') {
      updateSource(context, transaction, address, { ...QUEUED_SOURCE_FIELDS, status: 'uploading' });
    }
    return upload.uploadId;
  });
}

export async function listMissingParts(
  context: ServerContext,
  caller: Caller,
  { mediaKey }: MediaRequest,
): Promise<{ parts: { partNumber: number; url: string }[] }> {
  const { storage } = context;
  const address = parseMediaKey(caller, mediaKey);
  const key = getOriginalKey(address);
  const { source, run } = await readSourceState(context, address);
  if (run.upload === null || (await isFileStored(context, key, run.upload))) return { parts: [] };

  const candidateId =
    run.upload.uploadId ?? (await storage.createUpload(key, source.mimeType)).uploadId;
  const uploadId = await reopenUpload(context, address, candidateId);
  if (uploadId === null) return { parts: [] };
  const missingParts = await findMissingParts(context, address, uploadId, run.upload.sizeBytes);
  const parts = await Promise.all(
    missingParts.map(async (part) => ({
      partNumber: part.partNumber,
      url: await storage.signPartUrl({ key, uploadId }, part, PART_URL_LIFETIME_SEC),
    })),
  );
  return { parts };
}

async function joinParts(
  context: ServerContext,
  address: SourceAddress,
  upload: PendingUpload,
): Promise<void> {
  const key = getOriginalKey(address);
  if (await isFileStored(context, key, upload)) return;
  const { uploadId, sizeBytes } = upload;
  if (
    uploadId === null ||
    (await findMissingParts(context, address, uploadId, sizeBytes)).length > 0
  ) {
    throw new CuebookError('not_ready', `Storage lacks parts of ${key}`, {
      userMessage:
        'Part of this file is missing. Retry on the phone that added it, or add it again.',
    });
  }
  await context.storage.completeUpload({ key, uploadId });
}

/** Idempotent. Throws `not_ready` while storage lacks a part. */
export async function queueUploadedSource(
  context: ServerContext,
  address: SourceAddress,
): Promise<void> {
  const { upload } = (await readSourceState(context, address)).run;
  if (upload !== null) {
    await joinParts(context, address, upload);
    await runStateTransaction(context, address, (transaction, { run }) => {
      if (run.upload === null) return;
      updateRun(context, transaction, address, createQueuedRun(context, { ...run, upload: null }));
      updateSource(context, transaction, address, {
        ...QUEUED_SOURCE_FIELDS,
        stepsDone: ['upload'],
      });
    });
  }
  await admitRuns(context, address.userId);
}

export async function completeUpload(
  context: ServerContext,
  caller: Caller,
  { mediaKey }: MediaRequest,
): Promise<Record<string, never>> {
  await queueUploadedSource(context, parseMediaKey(caller, mediaKey));
  return {};
}

export async function reportRefusedUpload(
  context: ServerContext,
  caller: Caller,
  { mediaKey }: MediaRequest,
): Promise<Record<string, never>> {
  const address = parseMediaKey(caller, mediaKey);
  await runStateTransaction(context, address, (transaction, { run }) => {
    if (run.upload !== null) updateSource(context, transaction, address, REFUSED_SOURCE_FIELDS);
  });
  return {};
}

/** Frees the stored parts. The source remains, so the phone that holds the file can start over. */
export async function abortAbandonedUpload(
  context: ServerContext,
  address: SourceAddress,
): Promise<void> {
  const uploadId = await runStateTransaction(context, address, (transaction, { run }) => {
    if (run.upload === null || (run.deadlineAt ?? Infinity) > context.getNowMs()) return null;
    const upload = { ...run.upload, uploadId: null };
    updateRun(context, transaction, address, { upload, deadlineAt: null });
    updateSource(context, transaction, address, REFUSED_SOURCE_FIELDS);
    return run.upload.uploadId;
  });
  if (uploadId !== null)
    await context.storage.abortUpload({ key: getOriginalKey(address), uploadId });
}
